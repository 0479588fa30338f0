import { csv, store } from '../server/test/support/sheets.js';
import { DESK } from './support/settings.js';
import { expect, test } from './support/test.js';

const MORE_THAN_A_DEVICE_KEEPS = 1_600;

async function reloadOffline(tab) {
  await tab.untilKeptForOffline();
  await tab.device.goOffline();
  await tab.page.reload();
}

async function filterBy(tab, label, choice) {
  await tab.press(/^Filters/);
  await tab.choose(label, choice);
  await tab.press(/^Show \d+ location/);
}

async function workInsideAUnit(plant) {
  const unit = await plant.addLocation('Unit 1');
  const level = await plant.addLocation('Level 2', { parentId: unit.id });
  const permit = await plant.active({ location: await plant.addLocation('Filter', { parentId: level.id }) });
  return { unit, permit };
}

test('a unit does not read Idle while work goes on inside it', async ({ plant, signedIn }) => {
  const { unit, permit } = await workInsideAUnit(plant);
  const admin = await signedIn(plant.admin, { viewport: DESK });
  const unitCard = admin.card('Unit 1, Process');

  await test.step('on the board, the plot and in a search', async () => {
    await expect(unitCard).toContainText('Work inside');
    await expect(admin.title('1 idle location')).toBeVisible();
    await admin.press('Plot');
    await expect(admin.role('link', 'Work inside: Unit 1')).toBeVisible();
    await admin.role('searchbox').fill('unit');
    await expect(unitCard).toContainText('Work inside');
    await admin.press('Clear search');
  });

  await test.step('under the status filter', async () => {
    await filterBy(admin, 'Status', 'Idle');
    await expect(admin.card('Pump house')).toBeVisible();
    await expect(unitCard).toBeHidden();
    await filterBy(admin, 'Status', 'Work active');
    await expect(unitCard).toBeVisible();
    await expect(admin.card('Pump house')).toBeHidden();
  });

  await test.step('in the tree and on its page, offline too', async () => {
    await admin.visit('admin/locations');
    await expect(admin.card('Unit 1')).toContainText('Work inside');
    await admin.visit(`locations/${unit.id}`);
    await expect(admin.card('Level 2')).toContainText('Work inside');
    await reloadOffline(admin);
    await expect(admin.text('Work inside')).toBeVisible();
    await expect(admin.title('People present · 1')).toBeVisible();
  });

  await test.step('until the work is handed back', async () => {
    await admin.device.goOnline();
    await plant.performer.sign(permit, 'close');
    await expect(admin.text('Handback inside').first()).toBeVisible();
    await plant.authority.sign(permit, 'handback', { declared: { confirmedOut: [plant.performer.id] } });
    await expect(admin.text('Idle')).toBeVisible();
  });
});

test('a location in a stopped area does not read Idle, offline too', async ({ plant, signedIn }) => {
  await plant.addLocation('Jetty', { area: 'Harbour' });
  const issuer = await signedIn(plant.issuer);
  await plant.safety.post(`/areas/${plant.location.areaId}/stop`, { reason: 'Gas alarm.' });
  await expect(issuer.card('Pump house')).toContainText('Area stopped');

  await reloadOffline(issuer);
  await expect(issuer.card('Pump house')).toHaveAccessibleName('Pump house, Process, Area stopped');
  await issuer.card('Pump house').click();
  await expect(issuer.text('Work in this area is stopped')).toBeVisible();
  await expect(issuer.text('Idle')).toBeHidden();
  await issuer.press('Back');
  await filterBy(issuer, 'Status', 'Idle');
  await expect(issuer.card('Jetty')).toBeVisible();
  await expect(issuer.card('Pump house')).toBeHidden();

  await issuer.device.goOnline();
  await plant.safety.post(`/areas/${plant.location.areaId}/all-clear`, { reason: 'A false alarm.' });
  await expect(issuer.card('Pump house')).toContainText('Idle');
});

test('a plant too large for the device keeps its stops and its working units offline', async ({
  plant,
  signedIn,
}) => {
  const valves = Array.from({ length: MORE_THAN_A_DEVICE_KEEPS }, (_, n) => `Valve ${n},Harbour,52.58,19.68`);
  await store(plant.admin, 'locations', csv('Name,Area,Latitude,Longitude', ...valves));
  const { unit } = await workInsideAUnit(plant);
  const last = await plant.addLocation('Last valve', { area: 'Harbour' });
  await plant.safety.post(`/areas/${last.areaId}/stop`, { reason: 'A spill.' });
  const issuer = await signedIn(plant.issuer);
  await expect(issuer.text('All work in Harbour is stopped')).toBeVisible();
  const { locations } = await plant.issuer.get('/board');
  const notKept = locations.findLast(({ areaId }) => areaId === last.areaId);
  await reloadOffline(issuer);

  await issuer.visit(`locations/${unit.id}`);
  await expect(issuer.text('Work inside')).toBeVisible();
  await issuer.visit(`locations/${notKept.id}`);
  await expect(issuer.text('No connection')).toBeVisible();
  await expect(issuer.text('All work in Harbour is stopped')).toBeVisible();
  await expect(issuer.text('Idle')).toBeHidden();
});

test('the figures agree with the list of permits, and follow the filters', async ({ plant, signedIn }) => {
  const hotWork = await plant.addType('Hot work');
  const start = async (name, fields) => plant.active({ crew: [await plant.addPerformer(name)], ...fields });
  await plant.issuer.sign(await start('Hana Handback'), 'close');
  const reopened = await start('Dora Draft');
  await plant.issuer.act('suspend', reopened);
  await plant.issuer.act('new-version', reopened);
  await start('Abe Active');
  const welding = await start('Wanda Welder', { type: hotWork });
  const issuer = await signedIn(plant.issuer, { viewport: DESK });

  expect(await plant.issuer.get('/permits/counts')).toMatchObject({ active: 2, suspended: 0 });
  await expect(issuer.button('Active: 2')).toBeVisible();
  await expect(issuer.button('Stopped: 0')).toBeVisible();
  await expect(issuer.card('Pump house')).not.toContainText(welding.number);

  await issuer.role('searchbox').fill('wanda');
  await expect(issuer.card('Pump house')).toContainText(welding.number);
  await issuer.press('Clear search');
  await filterBy(issuer, 'Permit type', 'Hot work');
  await expect(issuer.card('Pump house')).toContainText(/Wanda Welder.*3 more permits/s);
  await expect(issuer.button('Active: 1')).toBeVisible();
  await expect(issuer.button('People: 1')).toBeVisible();
});

test('a day plan that is left open turns over at midnight', async ({ plant, signedIn }) => {
  await plant.approved({ description: 'Monday’s job.' });
  await plant.approved({ description: 'Wednesday’s job.', plannedStart: '2027-06-16T08:00:00.000Z' });
  await plant.setClock('2027-06-14T21:58:00.000Z');
  const authority = await signedIn(plant.authority);
  await authority.visit(`areas/${plant.location.areaId}`);
  await expect(authority.role('tab', 'Today, 1')).toBeVisible();

  await plant.setClock('2027-06-14T22:00:01.000Z');

  await expect(authority.role('tab', 'Tomorrow, 1')).toBeVisible();
  await expect(authority.text('Monday’s job.')).toBeHidden();
});

test('More > Locations searches as the board does, and its labels warn of localhost', async ({
  plant,
  signedIn,
}) => {
  await plant.addLocation('Air dryer', { tag: 'X-120', area: 'Harbour' });
  await plant.addLocation('Zinc bath', { tag: 'X-12', area: 'Harbour' });
  const admin = await signedIn(plant.admin);
  await admin.visit('admin/locations');
  const results = admin.button(/^(Air dryer|Zinc bath|Pump house)/);
  const topOf = async (name) => (await admin.card(name).boundingBox()).y;

  await admin.role('searchbox').fill('harbour dryer');
  await expect(results).toHaveText([/Air dryer/]);
  await admin.role('searchbox').fill('x12');
  await expect(results).toHaveCount(2);
  expect(await topOf('Zinc bath')).toBeLessThan(await topOf('Air dryer'));

  await admin.card('Zinc bath').click();
  await expect(admin.text('Labels printed now won’t open on a phone')).toBeVisible();
});
