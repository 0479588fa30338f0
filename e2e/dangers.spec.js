import { HOUR, iso, MINUTE, northOf } from '../server/test/support/measures.js';
import { DESK } from './support/settings.js';
import { expect, test } from './support/test.js';

const BAR = { reason: 'No helmet.' };

async function onMyWork(signedIn, person, options) {
  const tab = await signedIn(person, options);
  await tab.openTab('My work');
  return tab;
}

test('someone inside is told to leave for as long as a bar, a stale gas test or the closing hour holds', async ({
  plant,
  signedIn,
}) => {
  const location = await plant.addLocation('Yard', { allowedFrom: '06:00', allowedTo: '13:00' });
  const permit = await plant.active({ location, gasTestRequired: true });
  const worker = await onMyWork(signedIn, plant.performer);
  const expectOrder = async (why) => {
    await expect(worker.text('Must leave')).toBeVisible();
    await expect(worker.banner).toContainText(why);
  };
  const expectNone = async () => {
    await expect(worker.text('Active')).toBeVisible();
    await expect(worker.banner).toBeHidden();
  };
  await expect(worker.text('Work here only from 06:00 to 13:00')).toBeVisible();

  await plant.safety.post(`/users/${plant.performer.id}/bar`, BAR);
  await expectOrder(/leave Yard.*barred/);
  await plant.safety.post(`/users/${plant.performer.id}/unbar`);
  await expectNone();

  await plant.wait(2 * HOUR + MINUTE);
  await expectOrder(/gas test ran out/);
  await plant.authority.testGas(permit);
  await expectNone();

  await plant.wait(HOUR);
  await expectOrder(/must end at 13:00/);
});

test('the overtime banner takes over from the warning of the end', async ({ plant, signedIn }) => {
  await plant.active({ plannedEnd: iso(await plant.now(), 14 * MINUTE) });
  const worker = await onMyWork(signedIn, plant.performer);
  await expect(worker.banner).toContainText('Finish and sign off');

  await plant.wait(15 * MINUTE);

  await expect(worker.banner).toContainText('Overtime');
});

test('an alert says when it has ended, reopens with its notes, and ended ones are resolved together', async ({
  plant,
  signedIn,
}) => {
  const mate = await plant.addPerformer('Mina Mate');
  const permit = await plant.active({
    location: await plant.addLocation('Tank', { maxPersons: 1 }),
    crew: [plant.performer, mate],
  });
  const safety = await signedIn(plant.safety, { viewport: DESK });
  const setBar = (action) => plant.safety.post(`/users/${plant.performer.id}/${action}`, BAR);
  await safety.openTab('Alerts');
  await setBar('bar');
  const barred = safety.within('group', 'Not cleared to work alert');
  await barred.press('Acknowledge');
  await safety.giveReason('Acknowledge', 'Rang him.');
  await expect(barred.text(/Acknowledged 10:0\d/)).toBeVisible();

  await setBar('unbar');
  await expect(barred.text('Ended')).toBeVisible();
  await expect(barred.text('Can’t be resolved yet')).toBeHidden();
  await setBar('bar');
  await expect(safety.banner).toContainText('is barred');
  await expect(barred.text('Rang him.')).toBeVisible();

  await setBar('unbar');
  await mate.checkOut(permit.checkIns.find(({ userId }) => userId === mate.id));
  await expect(safety.banner).toBeHidden();
  await safety.press('Resolve 2 ended');
  await safety.dialog.press('Resolve');
  await expect(safety.text('No open alerts')).toBeVisible();
});

test('a drawing, a rejection and an override that were begun on one version never land on the next', async ({
  plant,
  signedIn,
}) => {
  const { issuer } = plant;
  await plant.safety.post('/conflict-rules', { typeIds: [plant.type.id, plant.type.id], level: 'block' });
  const permit = await plant.approved();
  const revise = async (changes) => {
    await issuer.act('new-version', permit);
    await issuer.edit(permit, changes);
    await issuer.act('submit', permit);
  };
  await revise({ hazards: ['Benzene'] });
  const authority = await signedIn(plant.authority, { at: plant.location });
  await authority.openPermit(permit);

  await test.step('the pad is cleared, and the sheet shows all that is new since the approval', async () => {
    await authority.press('Sign');
    await authority.drawSignature();
    await revise({ description: 'Torch-cut the shell.' });
    await expect(authority.dialog.text(/now version 3\. The pad has been cleared/)).toBeVisible();
    await expect(authority.dialog.role('group', 'Changes')).toContainText(/Torch-cut.*Added: Benzene/s);
    await authority.press('I have read the new version');
    await authority.press('Confirm with passkey');
    await expect(authority.dialog.text(/^Draw your signature on the pad first/)).toBeVisible();
    await authority.dialog.press('Close');
  });

  await test.step('a rejection is refused', async () => {
    await authority.press('Reject');
    await revise({ description: 'Unbolt the shell.' });
    authority.device.expectRefusal(412, '/reject');
    await authority.giveReason('Reject', 'No torch here.');
    await expect(authority.toast('has changed')).toBeVisible();
    expect(await plant.stateOf(permit)).toBe('pending_signatures');
  });

  await test.step('and so is an override', async () => {
    const other = await plant.submitted();
    const safety = await signedIn(plant.safety, { viewport: DESK });
    await safety.openPermit(other);
    await safety.text('Override').click();
    await revise({ description: 'Torch-cut the shell.' });
    safety.device.expectRefusal(409, '/conflict-overrides');
    await safety.giveReason('Record override', 'Only bolts.');
    await expect(safety.dialog.text(/has changed/)).toBeVisible();
    expect((await issuer.read(other)).conflicts).toMatchObject([{ override: null }]);
  });
});

test('a gas test for a location says beforehand what it will stop, and the stopped permit lists it', async ({
  plant,
  signedIn,
}) => {
  const unit = await plant.addLocation('Unit 1');
  const pump = await plant.addLocation('Pump', { parentId: unit.id });
  const yard = await plant.addLocation('Yard', northOf(unit, 20));
  const inside = await plant.active({ location: pump });
  const near = await plant.active({ location: yard, crew: [await plant.addPerformer('Mina Mate')] });
  const authority = await signedIn(plant.authority);
  await authority.visit(`locations/${unit.id}`);

  await authority.press('Record a gas test here');
  await authority.dialog.fill({
    'Oxygen (%)': '20,9',
    'LEL (%)': 60,
    'H2S (ppm)': 0,
    'CO (ppm)': 0,
    Instrument: 'Meter 7',
  });
  await expect(authority.dialog.role('alert')).toContainText(
    new RegExp(`stops:\\s+${inside.number}.*warns:\\s+${near.number}`, 's'),
  );
  await authority.press('Record and stop work');
  await expect.poll(() => plant.stateOf(inside)).toBe('suspended');

  await authority.openPermit(inside);
  await expect(authority.role('group', 'Gas test')).toContainText(/Failed.*At Unit 1/s);
  expect(await plant.stateOf(near)).toBe('active');
});

test('a performer stops the work in two taps, and with no signal is told to use the radio', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.active();
  const worker = await onMyWork(signedIn, plant.performer);
  await expect(worker.button('Stop work')).toBeVisible();
  await worker.device.goOffline();

  await worker.press('Stop work');
  await worker.giveReason('Stop work', 'The scaffold sways.');
  await expect(worker.role('main')).toContainText(/Must leave.*by radio/s);
  await worker.device.goOnline();

  await expect.poll(() => plant.stateOf(permit)).toBe('suspended');
  await expect(worker.role('main')).toContainText('Reason: The scaffold sways.');
  expect(await plant.issuer.notices()).toMatch(/Pavel Performer: The scaffold sways/);
});

test('a changed muster point, a new hazard and a stricter type reach the crew’s screen', async ({
  plant,
  signedIn,
}) => {
  await plant.active();
  const worker = await onMyWork(signedIn, plant.performer);

  await plant.admin.patch(`/locations/${plant.location.id}`, {
    musterPoint: 'East gate',
    hazards: ['Chlorine'],
  });
  await plant.admin.patch(`/permit-types/${plant.type.id}`, { gasTestRequired: true });

  await expect(worker.banner).toContainText('Chlorine');
  await expect(worker.role('main')).toContainText(
    /A gas test is now required.*Chlorine.*Muster point: East gate/s,
  );
  await expect(worker.text('Active')).toBeVisible();
});
