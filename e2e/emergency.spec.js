import { expect, test } from './support/test.js';

const REASON = { reason: 'Gas alarm.' };

test('the order to muster shows above a sheet and a dialog, and gives way to the all-clear', async ({
  plant,
  signedIn,
}) => {
  const { areaId } = plant.location;
  await plant.admin.patch(`/areas/${areaId}`, { musterPoint: 'North gate' });
  await plant.approved({ location: await plant.addLocation('Tank', { musterPoint: 'East gate' }) });
  const worker = await signedIn(plant.performer, { at: plant.location });
  await worker.openTab('My work');
  await worker.press('Read and accept');
  await worker.drawSignature();

  await plant.safety.post(`/areas/${areaId}/stop`, REASON);

  await expect(worker.dialog.role('alert', 'New alert')).toContainText('go to the muster point: East gate');
  await worker.dialog.press('Close');
  await expect(worker.dialog.text('Leave without signing?')).toBeVisible();
  await expect(worker.dialog.role('alert', 'New alert')).toContainText('East gate');
  await worker.dialog.press('Leave');
  await expect(worker.banner).toContainText('East gate');

  await plant.safety.post(`/areas/${areaId}/all-clear`, REASON);
  await expect(worker.role('status', 'All-clear')).toContainText('All-clear in Process');
  await expect(worker.text(/go to the muster point/)).toHaveCount(0);
});

test('the roll call keeps a ticked row in place, says who ticked, and names the uncounted before the all-clear', async ({
  plant,
  signedIn,
}) => {
  const { areaId } = plant.location;
  const crew = [await plant.addPerformer('Ana First'), await plant.addPerformer('Bo Second')];
  await plant.active({ crew });
  await plant.active({ location: await plant.addLocation('Flare stack') });
  await plant.safety.post(`/areas/${areaId}/stop`, REASON);
  const safety = await signedIn(plant.safety);
  const counted = async () =>
    (await plant.safety.get('/muster')).people.filter(({ countedAt }) => countedAt).map(({ name }) => name);
  await safety.openFromMore('Roll call');

  await safety.press('Not counted');
  await safety.role('checkbox', /^Ana First/).dblclick({ delay: 100 });
  await expect(safety.role('checkbox', /^Ana First/)).toBeHidden();
  expect(await counted()).toEqual(['Ana First']);
  await safety.press('Not counted');
  await expect(safety.role('checkbox', /^Ana First/)).toContainText(/Counted 10:0\d · Sana Safety/);

  await safety.role('searchbox').fill('flare');
  await expect(safety.role('checkbox')).toContainText(['Pavel Performer']);

  await safety.visit(`areas/${areaId}`);
  await safety.press('All-clear');
  await expect(safety.dialog.text('2 people are not counted')).toBeVisible();
  await expect(safety.dialog.text(/Bo Second · Pump house\s+Pavel Performer · Flare stack/)).toBeVisible();
  await safety.giveReason('Give all-clear', 'Both answered the radio.');
  await expect.poll(counted).toEqual([]);
});

test('a subcontractor’s page says who must leave, for as long as they must', async ({ plant, signedIn }) => {
  const main = await plant.addContractor('Alder');
  const sub = await plant.addContractor('Birch', { parentId: main.id });
  const permit = await plant.active({ crew: [sub.worker] });
  const supervisor = await signedIn(sub.supervisor);
  await supervisor.openFromMore('My company');

  await plant.admin.patch(`/companies/${main.id}`, { status: 'suspended' });
  await expect(supervisor.banner).toContainText('Your main contractor is suspended');
  await expect(supervisor.text('Must leave')).toBeVisible();

  await plant.admin.patch(`/companies/${main.id}`, { status: 'approved' });
  await expect(supervisor.banner).toBeHidden();
  await expect(supervisor.text('Must leave')).toBeVisible();
  await plant.issuer.act('resume', permit);
  await expect(supervisor.text('Must leave')).toBeHidden();
});
