import { selectSimulation } from '../src/redux/sessionSlice';
import { goOffline, launchApp, startShift } from './support/app';
import { addFingerprint, phone } from './support/phone';
import plantForTests from './support/plant';

const plant = plantForTests();

const acceptances = async (permit) =>
  (await plant.office.read(permit)).signatures.filter(({ step }) => step === 'accept');

async function expectRefusal({ app, permit }, code, details) {
  await expect(app.sign(permit, 'accept', details)).rejects.toMatchObject({ code });
  expect(app.waiting()).toEqual([]);
  expect(await acceptances(permit)).toEqual([]);
}

test('a signature takes one biometric prompt, and the server verifies it', async () => {
  const { app, permit } = await startShift(plant);
  expect(phone.prompts).toBe(1);

  expect(await app.sign(permit, 'accept')).toBe('confirmed');

  expect(phone.prompts).toBe(2);
  expect(await acceptances(permit)).toMatchObject([
    { name: 'Łukasz Żółć', method: 'device_biometrics', distanceM: 0 },
  ]);
});

test('neither the token nor the key is kept outside the secure store', async () => {
  await startShift(plant);
  const [session, key] = [false, true].map((guarded) =>
    [...phone.keychain.values()].find((item) => item.guarded === guarded),
  );
  const plainStorage = [...phone.storage.values()].join();

  expect(plainStorage).not.toContain(JSON.parse(session.value).token);
  expect(plainStorage).not.toContain(key.value);
});

test('a rooted device can neither sign nor enrol', async () => {
  const shift = await startShift(plant);
  phone.rooted = true;
  await expectRefusal(shift, 'device_untrusted');
  await expect(shift.app.enrol()).rejects.toMatchObject({ code: 'device_untrusted' });
});

test('failed biometrics sign nothing, online or offline', async () => {
  const shift = await startShift(plant);
  phone.fingerMatches = false;
  await expectRefusal(shift, 'biometrics_failed');
  await goOffline(shift.app, plant.network);
  await expectRefusal(shift, 'biometrics_failed');
});

test.each(['NONE', 'SECRET', 'BIOMETRIC_WEAK'])('a phone secured at level %s cannot enrol', async (level) => {
  const app = await launchApp();
  await app.signIn(plant.network, await plant.office.hire('Олена'));
  phone.biometrics = level;
  await expect(app.enrol()).rejects.toMatchObject({ code: 'biometrics_missing' });
});

test('denied location blocks signing, also without a position', async () => {
  const shift = await startShift(plant);
  phone.locationAllowed = false;
  await expectRefusal(shift, 'location_denied');
  await expectRefusal(shift, 'location_denied', { withoutPosition: true });
});

test('an empty pad and a dot are refused before any prompt', async () => {
  const shift = await startShift(plant);
  const dot = [Array.from({ length: 12 }, (_, t) => ({ x: 50, y: 50, t }))];
  await expectRefusal(shift, 'empty_signature', { strokes: [] });
  await expectRefusal(shift, 'empty_signature', { strokes: dot });
  expect(phone.prompts).toBe(1);
});

test('changed biometrics lead to enrolling again', async () => {
  const shift = await startShift(plant);
  addFingerprint();
  await expectRefusal(shift, 'key_lost');
  expect(shift.app.state().session.keys).toEqual({});

  await shift.app.enrol();
  expect(await shift.app.sign(shift.permit, 'accept')).toBe('confirmed');
});

test('a key revoked from another device is dropped', async () => {
  const shift = await startShift(plant);
  await shift.worker.post(`/signing-keys/${shift.app.state().session.keys.device_biometrics.id}/revoke`);
  await expectRefusal(shift, 'bad_proof');
  expect(shift.app.state().session.keys).toEqual({});
});

test('a signature is for the version that was read, not one that arrived meanwhile', async () => {
  const { office } = plant;
  const shift = await startShift(plant);
  const seen = shift.app.shown(shift.permit);
  await office.issuer.post(`/permits/${seen.id}/new-version`, { reason: 'More work was found.' });
  await office.issuer.post(`/permits/${seen.id}/submit`);
  await office.approve(seen);
  await shift.app.sync();

  await expectRefusal(shift, 'permit_changed', { seen });
});

test('the demo signs without a prompt, and records that it was simulated', async () => {
  const { app, permit } = await startShift(plant);
  await app.simulate({ position: 'far', biometrics: true });
  await app.sync();

  await app.sign(permit, 'accept');

  expect(phone.prompts).toBe(1);
  expect(await acceptances(permit)).toMatchObject([{ method: 'simulated', distanceM: 400 }]);
});

test('nothing is simulated against a real plant, whatever the device has stored', () => {
  const session = { plant: { standIn: false }, simulation: { position: 'near', biometrics: true } };
  expect(selectSimulation({ session })).toEqual({ position: 'real', biometrics: false });
});
