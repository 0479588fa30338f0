import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, iso, northOf, openPlant, refusalOf, refused, START } from './support/index.js';

/** A plant in which `welding` conflicts with the plant's usual type of work. */
async function openWithRule(t, level) {
  const plant = await openPlant(t);
  const [type, welder] = [await plant.addType('Hot work'), await plant.addPerformer('Wanda Welder')];
  await plant.safety.post('/conflict-rules', { typeIds: [type.id, plant.type.id], level });
  return Object.assign(plant, { welder, welding: { type, crew: [welder] } });
}

test('work conflicts at, inside, around, connected to or within 25 m of a location', async (t) => {
  const plant = await openWithRule(t, 'warn');
  const unit = await plant.addLocation('Unit');
  const tank = await plant.addLocation('Tank', { parentId: unit.id });
  const entry = await plant.submitted({ location: tank });
  const conflictsAt = async (location) => (await plant.draft({ ...plant.welding, location })).conflicts;
  const near = [{ parentId: tank.id }, { connectedIds: [tank.id] }, northOf(tank, 25)];
  const apart = [{ parentId: unit.id }, northOf(tank, 26)];

  for (const location of [
    tank,
    unit,
    ...(await Promise.all(near.map((at) => plant.addLocation('Near', at)))),
  ]) {
    const [{ permitId, level }] = await conflictsAt(location);
    assert.deepEqual([permitId, level], [entry.id, 'warn']);
  }
  for (const at of apart) assert.deepEqual(await conflictsAt(await plant.addLocation('Apart', at)), []);
});

test('times must overlap, and work that is not handed back runs on', async (t) => {
  const plant = await openWithRule(t, 'warn');
  const first = await plant.accepted();
  const next = await plant.submitted({ ...plant.welding, plannedStart: iso(START, 4 * HOUR) });
  const conflictCount = async () => (await plant.issuer.read(next)).conflicts.length;
  assert.equal(await conflictCount(), 0);

  await plant.performer.checkIn(first);
  await plant.performer.sign(first, 'close');
  assert.equal(await conflictCount(), 1);
  await plant.authority.sign(first, 'handback');
  assert.equal(await conflictCount(), 0);
});

test('the area signature acknowledges each conflict, and a later one is told to both authorities', async (t) => {
  const plant = await openWithRule(t, 'warn');
  const neighbour = await plant.addPerson('Nia Neighbour', ['area_authority']);
  const location = await plant.addLocation('Drain', {
    connectedIds: [plant.location.id],
    areaAuthorityIds: [neighbour.id],
  });
  const first = await plant.active();

  const later = await plant.submitted({ ...plant.welding, location });

  for (const person of [plant.authority, neighbour]) assert.match(await person.notices(), /Conflicting work/);
  assert.equal((await plant.performer.read(first)).conflicts[0].permitId, later.id);
  await refused(neighbour.sign(later, 'area'), 'conflict', new RegExp(first.number));
  await neighbour.sign(later, 'area', { declared: { conflicts: [first.id] } });
  await plant.issuer.sign(later, 'issue');
  await plant.welder.startWork(later);
});

test('under a block nothing starts or resumes beside active work, until a safety officer overrides it', async (t) => {
  const plant = await openWithRule(t, 'block');
  const { issuer, safety, welder } = plant;
  const entry = await plant.active();
  const welding = await plant.accepted(plant.welding);
  const override = (by) =>
    by.post(`/permits/${welding.id}/conflict-overrides`, { permitId: entry.id, reason: 'Blinded.' });
  const overriddenOnPlan = async () =>
    (await safety.get(`/areas/${plant.location.areaId}/plan`)).permits.map(
      ({ conflicts }) => conflicts[0].overridden,
    );

  await refused(welder.checkIn(welding), 'conflict');
  await issuer.act('suspend', entry);
  await plant.performer.checkOut(entry.checkIns[0]);
  await welder.checkIn(welding);
  await refused(issuer.act('resume', entry), 'conflict');

  await refused(override(issuer), 'forbidden');
  assert.deepEqual(await overriddenOnPlan(), [false, false]);
  await override(safety);
  assert.deepEqual(await overriddenOnPlan(), [true, true]);
  await issuer.act('resume', entry);

  await issuer.act('suspend', welding);
  await issuer.act('new-version', welding);
  await refused(welder.startWork(await plant.approve(await issuer.act('submit', welding))), 'conflict');
});

test('two crews that check in at the same instant cannot both get through a block', async (t) => {
  const plant = await openWithRule(t, 'block');
  const [entry, welding] = [await plant.accepted(), await plant.accepted(plant.welding)];

  const refusals = await Promise.all([
    refusalOf(plant.performer.checkIn(entry, { seen: entry })),
    refusalOf(plant.welder.checkIn(welding, { seen: welding })),
  ]);

  assert.deepEqual(refusals.map((refusal) => refusal?.code ?? 'admitted').sort(), ['admitted', 'conflict']);
});

test('a block holds while anybody is checked in under the other permit, whatever its state', async (t) => {
  const plant = await openWithRule(t, 'block');
  const { issuer, performer, welder } = plant;
  const entry = await plant.active();
  const welding = await plant.accepted({
    ...plant.welding,
    location: await plant.addLocation('Drain', { connectedIds: [entry.locationId] }),
  });

  await issuer.act('suspend', entry);
  await refused(welder.checkIn(welding), 'conflict', /at Pump house still has people checked in/);
  await issuer.sign(entry, 'close');
  await refused(welder.checkIn(welding), 'conflict');

  await performer.checkOut(entry.checkIns[0]);
  await welder.checkIn(welding);
  assert.deepEqual(await plant.alerts(), []);
});

test('a block that arises between two active permits is told, and raises an alert on each until overridden', async (t) => {
  const plant = await openWithRule(t, 'warn');
  const { safety } = plant;
  const [entry, welding] = [await plant.active(), await plant.active(plant.welding)];
  assert.deepEqual(await plant.alerts(), []);

  await safety.post('/conflict-rules', { typeIds: [entry.typeId, welding.typeId], level: 'block' });

  const alerts = await plant.alerts('conflict');
  assert.deepEqual(alerts.map(({ permitId }) => permitId).sort(), [entry.id, welding.id].sort());
  assert.match(await plant.authority.notices(), /cannot run alongside/);
  await safety.post(`/permits/${welding.id}/conflict-overrides`, { permitId: entry.id, reason: 'Blinded.' });
  for (const { id } of alerts) await safety.post(`/alerts/${id}/resolve`);
  assert.deepEqual(await plant.alerts(), []);
});
