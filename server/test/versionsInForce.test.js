import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, iso, MINUTE, northOf, openPlant, refused, START } from './support/index.js';

const SIGNERS = ['issuer', 'area_authority', 'safety_officer'];

/** A confined-space entry with a man inside, and a welder whose work it blocks. */
async function openVessel(t) {
  const plant = await openPlant(t);
  const hotWork = await plant.addType('Welding');
  const confined = await plant.addType('Vessel entry');
  await plant.block(hotWork, confined);
  const welder = await plant.addPerformer('Wanda Welder');
  const entry = await plant.active({ type: confined });
  await plant.wait(MINUTE);
  const override = (permit, seen) =>
    plant.safety.post(`/permits/${permit.id}/conflict-overrides`, {
      permitId: entry.id,
      reason: 'Screened off.',
      ...seen,
    });
  return { plant, entry, welder, override, welding: { type: hotWork, crew: [welder] } };
}

test('a man inside a vessel blocks hot work, whatever its next version says, until he is out', async (t) => {
  const { plant, entry, welder, welding } = await openVessel(t);
  const { issuer, safety } = plant;
  const hot = await plant.accepted(welding);
  await issuer.act('suspend', entry);
  const steps = [
    () =>
      plant.revise(entry, {
        typeId: plant.type.id,
        plannedStart: iso(START, 8 * HOUR),
        plannedEnd: iso(START, 9 * HOUR),
      }),
    () => issuer.act('submit', entry),
    () => plant.approve(entry),
  ];

  for (const step of steps) {
    await plant.wait(MINUTE).then(step);
    await refused(welder.checkIn(hot), 'conflict', /Vessel entry/);
    const inside = (await safety.boardRow(plant.location)).permits.filter(({ headcount }) => headcount > 0);
    assert.deepEqual(
      inside.map(({ typeName }) => typeName),
      ['Vessel entry'],
    );
  }
  await plant.performer.checkOut(entry.checkIns[0]);
  await welder.checkIn(hot);
});

test('hot work that went in regardless raises a critical alert on both sides, also beside an unsigned draft', async (t) => {
  const { plant, entry, welder, welding } = await openVessel(t);
  const hot = await plant.accepted(welding);
  await plant.issuer.act('suspend', entry);
  await plant.revise(entry, { typeId: plant.type.id });

  await refused(welder.checkIn(hot, { queued: true }), 'conflict');

  for (const person of [welder, plant.performer])
    assert.ok((await person.inbox()).alerts.some(({ kind, endedAt }) => kind === 'conflict' && !endedAt));
});

test('a permit has the version in force and perhaps a proposed one', async (t) => {
  const plant = await openPlant(t);
  const shapeOf = ({ inForce, proposed }) => [inForce?.version, proposed?.version];
  const submitted = await plant.submitted();
  assert.deepEqual(shapeOf(submitted), [undefined, 1]);
  assert.deepEqual(shapeOf(await plant.approve(submitted)), [1, undefined]);
  await plant.performer.startWork(submitted);
  await plant.issuer.act('suspend', submitted);

  assert.deepEqual(shapeOf(await plant.revise(submitted, { description: 'More.' })), [1, 2]);
});

test('an override is for two submitted contents: a draft gets none, and a new version loses it', async (t) => {
  const { plant, welder, welding, override } = await openVessel(t);
  const { issuer } = plant;
  const pump = await plant.addLocation('Pump', northOf(plant.location, 20));
  const hot = await plant.draft({ ...welding, location: pump, description: 'Solder one lug' });
  await refused(override(hot), 'wrong_state', /draft/);
  await issuer.act('submit', hot);
  await override(hot);
  await plant.wait(MINUTE);

  await plant.revise(hot, { locationId: plant.location.id, description: 'Torch-cut the shell' });
  await plant.approve(await issuer.act('submit', hot));

  await refused(welder.startWork(hot), 'conflict');
  await refused(override(hot, { version: 1, otherVersion: 1 }), 'permit_changed');
  await override(hot, { version: 2, otherVersion: 1 });
  await welder.checkIn(hot);
  assert.deepEqual(await plant.alerts(), []);
});

test('started work keeps its signers, its gas test and its limit in a version of a milder type', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority, performer } = plant;
  const type = await plant.addType('Welding', {
    requiredSignerRoles: SIGNERS,
    gasTestRequired: true,
    maxLel: 0,
  });
  const permit = await plant.active({ type });
  await performer.checkOut(permit.checkIns[0]);
  await issuer.act('suspend', permit);
  await plant.wait(121 * MINUTE);

  await plant.revise(permit, { typeId: plant.type.id, gasTestRequired: false });
  await issuer.act('submit', permit);
  await issuer.sign(permit, 'issue');
  await authority.sign(permit, 'area');

  assert.equal(await plant.stateOf(permit), 'pending_signatures');
  await plant.safety.sign(permit, 'safety');
  await refused(performer.startWork(permit), 'gas_test');
  assert.equal((await authority.testGas(permit, { lel: 3 })).passed, false);
});

test('changes are shown since the last approved version, also those that came with a rejected one', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority } = plant;
  const permit = await plant.approved({ description: 'Replace the seal' });
  await issuer.act('submit', await plant.revise(permit, { hazards: ['Benzene'] }));
  await authority.act('reject', permit);
  await issuer.edit(permit, { description: 'Replace the seal.' });
  await issuer.act('submit', permit);

  const { changes, changedSince } = await authority.read(permit);

  assert.deepEqual([changedSince, changes.map(({ field }) => field)], [1, ['description', 'hazards']]);
});

test('a signature or a rejection that was begun on version 1 does not land on version 2', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority } = plant;
  const seen = await plant.submitted();
  await issuer.act('submit', await plant.revise(seen, { hazards: ['Benzene'] }));

  await refused(authority.sign(seen, 'area', { seen }), 'permit_changed');
  await refused(
    authority.post(`/permits/${seen.id}/reject`, { reason: 'No.' }, { headers: { 'if-match': seen.etag } }),
    'stale',
  );

  assert.equal(await plant.stateOf(seen), 'pending_signatures');
});

test('a connection reaches what lies inside both of its ends', async (t) => {
  const plant = await openPlant(t);
  const drain = await plant.addLocation('Drain unit');
  const tank = await plant.addLocation('Tank unit', { connectedIds: [drain.id] });
  await plant.block(plant.type, plant.type);
  const inside = async ({ id }, name) => ({
    location: await plant.addLocation(name, { parentId: id }),
    crew: [await plant.addPerformer(name)],
  });
  const [sump, nozzle] = [await inside(drain, 'Sump'), await inside(tank, 'Nozzle')];
  await plant.active(sump);

  await refused(nozzle.crew[0].checkIn(await plant.accepted(nozzle)), 'conflict', /Sump/);
});

test('a crew that an unsigned version leaves out still hears of a hazard, an instruction and a stop', async (t) => {
  const plant = await openPlant(t);
  const { admin, safety, location } = plant;
  const crew = [plant.performer, await plant.addPerformer('Mina Mate')];
  const permit = await plant.active({ crew });
  await crew[1].checkOut(permit.checkIns[1]);
  await plant.issuer.act('suspend', permit);
  await plant.revise(permit, { performerIds: [] });

  await admin.patch(`/locations/${location.id}`, { hazards: ['Benzene'] });
  await admin.patch('/settings', { emergencyInstructions: 'Walk upwind.' });
  await safety.post(`/areas/${location.areaId}/stop`, { reason: 'A leak.' });

  for (const person of crew) {
    const notices = await person.notices();
    for (const news of [/Benzene/, /Walk upwind/, /muster point/]) assert.match(notices, news, person.name);
  }
});
