import { HOUR, iso } from '../server/test/support/measures.js';
import { expect, test } from './support/test.js';

/** A performer who has accepted a permit and then lost the signal, on My work. */
async function offlineAtWork(plant, signedIn, { crew = [plant.performer], ...fields } = {}) {
  const permit = await plant.accepted({ crew, ...fields });
  const worker = await signedIn(crew[0], { at: plant.location });
  await worker.openTab('My work');
  await expect(worker.button('Check in')).toBeVisible();
  await worker.device.goOffline();
  await expect(worker.text(/^Offline since/)).toBeVisible();
  return { permit, worker };
}

async function queueCheckIn(worker) {
  await worker.press('Check in');
  await expect(worker.text(/1 queued$/)).toBeVisible();
}

test('a refusal goes with a proper check-in, and the unauthorised stretch stays on record', async ({
  plant,
  signedIn,
}) => {
  const { permit, worker } = await offlineAtWork(plant, signedIn);
  await queueCheckIn(worker);
  await plant.authority.act('stop-work', permit);
  worker.device.expectRefusal(409, '/checkins');
  await worker.device.goOnline();
  await expect(worker.role('main')).toContainText('you are not authorised');

  await plant.issuer.act('resume', permit);
  await worker.press('Check in');

  await expect(worker.text(/^Checked in at/)).toBeVisible();
  await expect(worker.text(/not authorised|was refused/i)).toHaveCount(0);
  await expect(worker.banner).toBeHidden();
  await worker.openPermit(permit);
  await expect(worker.role('group', 'Earlier check-ins')).toContainText('Not authorised');
});

test('someone who went in under a permit that then went to another company and place can check out', async ({
  plant,
  signedIn,
}) => {
  const [alder, birch] = [await plant.addContractor('Alder'), await plant.addContractor('Birch')];
  const { permit, worker } = await offlineAtWork(plant, signedIn, { crew: [alder.worker] });
  await queueCheckIn(worker);
  await plant.issuer.act('new-version', permit);
  const { id: locationId } = await plant.addLocation('Jetty');
  await plant.issuer.edit(permit, { locationId, companyId: birch.id, performerIds: [birch.worker.id] });
  for (const path of ['/checkins', permit.id]) worker.device.expectRefusal(404, path);
  await worker.device.goOnline();

  await expect(worker.text('Stop work, leave Pump house and check out')).toBeVisible();
  expect((await plant.safety.get('/muster')).people).toMatchObject([{ locationName: 'Pump house' }]);
  await worker.press('Check out of Pump house');

  await expect(worker.button('Check out of Pump house')).toBeHidden();
  expect((await plant.safety.get('/muster')).people).toEqual([]);
});

test('a clock that is moved an hour while the app is in view and offline leaves the check-in its true time', async ({
  plant,
  signedIn,
}) => {
  const { permit, worker } = await offlineAtWork(plant, signedIn);
  await worker.page.evaluate((by) => {
    const { now } = Date;
    Date.now = () => now() + by;
  }, HOUR);
  await queueCheckIn(worker);
  await worker.device.goOnline();

  await expect.poll(() => plant.stateOf(permit)).toBe('active');
  const [{ inAt }] = (await plant.issuer.read(permit)).checkIns;
  expect(inAt <= iso(await plant.now())).toBe(true);
});

test('an item on which the server keeps failing shows as stuck, and the check-out behind it goes', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.active();
  const worker = await signedIn(plant.performer, { at: plant.location });
  const headers = { 'x-work-permit': (await plant.anyone.get('/plant')).id };
  worker.device.expectRefusal(500, '/stop-work');
  await worker.device.context.route('**/stop-work', (route) =>
    route.fulfill({ status: 500, headers, json: {} }),
  );
  await worker.openTab('My work');

  await worker.press('Stop work');
  await worker.giveReason('Stop work', 'A smell of gas.');
  await worker.press('Check out');

  await expect.poll(() => plant.inside(permit)).toEqual([]);
  await worker.press('1 queued item is stuck');
  await expect(worker.card('Stop of work')).toContainText('Stuck');
});

test('signing out is warned of while a check-in hangs, and offline while checked in', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.accepted();
  const worker = await signedIn(plant.performer, { at: plant.location });
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await worker.device.context.route('**/checkins', (route) => released.then(() => route.continue()));
  await worker.openTab('My work');
  await worker.press('Check in');
  await worker.openTab('More');

  await worker.press('Sign out');
  await expect(worker.dialog.text('Sign out with 1 item not sent?')).toBeVisible();
  await worker.dialog.press('Cancel');

  release();
  await expect.poll(() => plant.stateOf(permit)).toBe('active');
  await worker.device.goOffline();
  await expect(worker.text(/^Offline since \S+$/)).toBeVisible();
  await worker.press('Sign out');
  await expect(worker.dialog.text('Sign out while checked in?')).toBeVisible();
});

test('a crew row’s refusal goes with its cause, and a barred lead can only check people out', async ({
  plant,
  signedIn,
}) => {
  const hand = await plant.addPerformer('Hana Hand');
  const permit = await plant.accepted({ crew: [plant.performer, hand], crewLeadId: plant.performer.id });
  await plant.authority.testGas(permit, { h2s: 30 });
  const lead = await signedIn(plant.performer, { at: plant.location });
  await lead.openTab('My work');
  lead.device.expectRefusal(422, '/checkins');
  await lead.press('Check in: Hana Hand');
  await expect(lead.text('Accepted, not inside')).toHaveCount(1);

  await plant.authority.testGas(permit);
  await expect(lead.text('Accepted, not inside')).toHaveCount(2);

  await hand.checkIn(permit);
  await plant.safety.post(`/users/${plant.performer.id}/bar`, { reason: 'No helmet.' });
  await expect(lead.button(/^Check in: /)).toHaveCount(0);
  await lead.press('Check out: Hana Hand');
  await expect.poll(() => plant.inside(permit)).toEqual([]);
});
