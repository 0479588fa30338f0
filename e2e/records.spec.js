import { readFile } from 'node:fs/promises';
import { runCommand } from '../server/test/support/command.js';
import { refusalOf } from '../server/test/support/index.js';
import { expect, test } from './support/test.js';

async function downloaded(tab, button) {
  const [download] = await Promise.all([tab.page.waitForEvent('download'), tab.press(button)]);
  return download.path();
}

test('a copy keeps the place, work, hazards and crew, and its precautions are ticked afresh', async ({
  plant,
  signedIn,
}) => {
  const original = await plant.active({
    hazards: ['Hot oil'],
    precautions: ['Drain the pump', 'Lock the breaker'],
  });
  const issuer = await signedIn(plant.issuer);
  await issuer.openPermit(original);

  await issuer.card('Copy as new permit').click();
  await expect(issuer.role('checkbox', /^Hot oil/)).toBeChecked();
  await expect(issuer.role('checkbox', /^Lock the breaker/)).not.toBeChecked();
  await issuer.press('Submit');
  await expect(issuer.dialog.text('Go on with no precautions?')).toBeVisible();
  await issuer.dialog.press('Keep editing');
  await issuer.tick(/^Drain the pump/);
  await issuer.press('Save draft');
  await issuer.expectState('Draft');

  const [copy] = await plant.issuer.list('/permits', { state: 'draft' });
  const { typeId, locationId, description, performerIds, hazards } = original;
  expect(copy).toMatchObject({
    typeId,
    locationId,
    description,
    performerIds,
    hazards,
    precautions: ['Drain the pump'],
  });
  expect(copy.number).not.toBe(original.number);
});

test('a safety officer prints a permit, and takes an evidence file that verifies', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.active();
  const safety = await signedIn(plant.safety);
  await safety.openPermit(permit);

  expect(await readFile(await downloaded(safety, 'Print as PDF'), 'latin1')).toMatch(/^%PDF-/);
  const { code, output } = await runCommand(['verify', await downloaded(safety, 'Evidence file as JSON')]);
  expect([code, output]).toEqual([0, expect.stringContaining(permit.number)]);
});

test('the register holds the permits that its filters choose', async ({ plant, signedIn }) => {
  const [draft, active] = [await plant.draft(), await plant.active()];
  const safety = await signedIn(plant.safety);
  await safety.openFromMore('Register');

  await safety.choose('Area', 'Process');
  await safety.tick('Active');
  const csv = await readFile(await downloaded(safety, 'Register as CSV'), 'utf8');

  expect(csv).toContain(active.number);
  expect(csv).not.toContain(draft.number);
});

test("a permit's history tells of its check-ins and alerts too", async ({ plant, signedIn }) => {
  const permit = await plant.active();
  await refusalOf(plant.performer.checkIn(permit, { metresAway: 400 }));
  const [alert] = await plant.alerts();
  await plant.safety.post(`/alerts/${alert.id}/ack`, { note: 'Rang the crew.' });
  await plant.issuer.checkOut(permit.checkIns[0], { reason: 'Left for lunch.' });
  const issuer = await signedIn(plant.issuer);
  await issuer.openPermit(permit);

  await issuer.page.getByText(/^Show all \d+ events$/).click();

  const { name } = plant.performer;
  const latestFirst = [
    `${name} checked out`,
    'Left for lunch',
    'Alert acknowledged: Geofence',
    'Rang the crew',
    'Alert raised: Geofence',
    'from 400 m away',
    'Work started',
    `${name} checked in`,
    'Drafted',
  ];
  await expect(issuer.role('group', 'History')).toHaveText(new RegExp(latestFirst.join('.*')));
});

test('saving a draft again after its answer was lost makes no second draft', async ({ plant, signedIn }) => {
  const original = await plant.active();
  const issuer = await signedIn(plant.issuer);
  await issuer.openPermit(original);
  await issuer.card('Copy as new permit').click();
  const answerWithLoginPage = async (route) => {
    await route.fetch();
    await route.fulfill({ contentType: 'text/html', body: 'Sign in to the Wi-Fi' });
  };
  await issuer.page.route('**/permits', answerWithLoginPage, { times: 1 });

  await issuer.press('Save draft');
  await expect.poll(() => plant.issuer.list('/permits', { state: 'draft' })).toHaveLength(1);
  await issuer.press('Save draft');

  await issuer.expectState('Draft');
  expect(await plant.issuer.list('/permits', { state: 'draft' })).toHaveLength(1);
});

test('a draft drops the gas test of its type when it gets another type', async ({ plant, signedIn }) => {
  const draft = await plant.draft({ type: await plant.addType('Hot work', { gasTestRequired: true }) });
  const issuer = await signedIn(plant.issuer);
  await issuer.visit(`permit-editor/${draft.id}`);

  await issuer.select('General work');
  await issuer.press('Save draft');

  await issuer.expectState('Draft');
  expect((await plant.issuer.read(draft)).gasTestRequired).toBe(false);
});
