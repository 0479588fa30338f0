import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPlant, refused } from './support/index.js';

const gapsOf = (shortfalls) => shortfalls.map(({ name, item }) => `${name}: ${item}`).sort();

async function openWeldingPlant(t) {
  const plant = await openPlant(t);
  plant.type = await plant.addType('Hot work', { requiredQualIds: ['hot work'] });
  return plant;
}

test('all that is missing is shown while drafting, and listed at submit by person and item', async (t) => {
  const plant = await openPlant(t);
  const type = await plant.addType('Tank welding', { requiredQualIds: ['hot work', 'confined space'] });
  const crew = [plant.performer, await plant.addPerformer('Mina Mate', { holds: ['hot work'] })];
  const missing = [
    'Mina Mate: confined space',
    'Pavel Performer: confined space',
    'Pavel Performer: hot work',
  ];

  const preview = await plant.issuer.post('/permits/preview', await plant.permitFields({ type, crew }));
  const draft = await plant.draft({ type, crew });
  const refusal = await refused(plant.issuer.act('submit', draft), 'not_eligible', /Pavel.*hot work.*Mina/);

  for (const { shortfalls } of [preview, draft, refusal.details])
    assert.deepEqual(gapsOf(shortfalls), missing);
  assert.equal(await plant.stateOf(draft), 'draft');
});

test("a kind's letter case and outer spaces do not matter, and the latest date counts", async (t) => {
  const plant = await openWeldingPlant(t);
  await plant.qualify(plant.performer, '  HOT Work ', '2028-01-01');
  await plant.qualify(plant.performer, 'hot work', '2020-01-01');

  assert.equal((await plant.submitted()).state, 'pending_signatures');
  assert.equal((await plant.issuer.list('/qualification-kinds')).length, 1);
});

test('a qualification covers the whole of its last day in plant time, and no longer', async (t) => {
  const plant = await openWeldingPlant(t);
  await plant.qualify(plant.performer, 'hot work', '2027-06-14');
  const ending = (plannedEnd) => plant.submitted({ plannedStart: '2027-06-14T20:00:00+02:00', plannedEnd });

  await ending('2027-06-14T23:59:00+02:00');
  await refused(ending('2027-06-15T00:01:00+02:00'), 'not_eligible', /only until 2027-06-14/);
});

test('eligibility is checked again at the last approval', async (t) => {
  const plant = await openWeldingPlant(t);
  const held = await plant.qualify(plant.performer, 'hot work');
  const permit = await plant.submitted();

  await plant.safety.patch(`/qualifications/${held.id}`, { archived: true });

  await plant.issuer.sign(permit, 'issue');
  await refused(plant.authority.sign(permit, 'area'), 'not_eligible', /hot work/);
  await plant.qualify(plant.performer, 'hot work');
  await plant.authority.sign(permit, 'area');
});

test('at check-in an ineligible person is barred alone', async (t) => {
  const plant = await openWeldingPlant(t);
  const held = await plant.qualify(plant.performer, 'hot work');
  const mate = await plant.addPerformer('Mina Mate', { holds: ['hot work'] });
  const permit = await plant.accepted({ crew: [plant.performer, mate] });

  await plant.safety.patch(`/qualifications/${held.id}`, { validUntil: '2027-06-13' });

  await refused(plant.performer.checkIn(permit), 'not_eligible', /Pavel Performer/);
  await mate.checkIn(permit);
  assert.deepEqual(await plant.inside(permit), ['Mina Mate']);
});

test('a deactivated performer, or one without the role, blocks submit', async (t) => {
  const plant = await openPlant(t);
  const clerk = await plant.addPerson('Cleo Clerk', []);
  await plant.admin.patch(`/users/${plant.performer.id}`, { active: false });

  await refused(plant.submitted({ crew: [plant.performer, clerk] }), 'not_eligible', /deactivated.*Cleo/);
});

test("performers belong to the permit's company", async (t) => {
  const plant = await openPlant(t);
  const { worker } = await plant.addContractor('Alpha');

  await refused(plant.draft({ crew: [plant.performer, worker] }), 'not_eligible', /Alpha Worker/);

  const permit = await plant.accepted();
  await plant.admin.patch(`/users/${plant.performer.id}`, { companyId: worker.companyId });
  await refused(plant.performer.checkIn(permit, { seen: permit }), 'not_found');
  assert.match((await plant.issuer.read(permit)).shortfalls[0].message, /does not belong/);
});
