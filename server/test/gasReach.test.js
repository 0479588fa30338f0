import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SETTINGS, gasFaults } from '#rules';
import { idsOf, MINUTE, northOf, openPlant, refused } from './support/index.js';
import { CLEAN_AIR } from './support/person.js';
import { openMailingPlant } from './support/postOffice.js';

/** A unit, with active work on its equipment, beside it and far from it. */
async function openUnit(t) {
  const { plant, mailOf } = await openMailingPlant(t);
  const unit = plant.location;
  const hotWork = await plant.addType('Welding', { maxLel: 0 });
  const shed = await plant.addLocation('Shed', northOf(unit, 20));
  const start = async (name, location, type) => {
    const worker = await plant.addPerformer(name);
    return { ...(await plant.active({ location, type, crew: [worker] })), worker };
  };
  const jobs = {
    inside: await start('Ines Inside', await plant.addLocation('Pump', { parentId: unit.id }), plant.type),
    hotNear: await start('Hana Hot', shed, hotWork),
    coldNear: await start('Carl Cold', shed, plant.type),
    far: await start('Fred Far', await plant.addLocation('Jetty'), hotWork),
  };
  const states = () => Promise.all(Object.values(jobs).map((job) => plant.stateOf(job)));
  await plant.wait(MINUTE);
  return { plant, mailOf, unit, shed, states, ...jobs };
}

test('flammable gas at a unit stops the work inside it and near work with a limit, and warns the rest', async (t) => {
  const { plant, mailOf, unit, states, inside, hotNear, coldNear, far } = await openUnit(t);

  const { id } = await plant.authority.testGasAt(unit, { lel: 60 });

  assert.deepEqual(await states(), ['suspended', 'suspended', 'active', 'active']);
  for (const { worker, ...permit } of [inside, hotNear]) {
    assert.deepEqual(idsOf((await worker.read(permit)).gasTests), [id]);
    assert.match((await worker.orders()).join(), /^Stop work.*Pump house failed: flammable gas 60/);
    assert.match(await mailOf(worker), /Urgent: Stop work/);
  }
  assert.match(await mailOf(coldNear.worker), /Warning alert: gas nearby/);
  assert.deepEqual(await coldNear.worker.orders(), []);
  assert.deepEqual((await far.worker.inbox()).alerts, []);
});

test('toxic gas stops the work inside, and only warns near work', async (t) => {
  const { plant, unit, states, hotNear } = await openUnit(t);

  await plant.authority.testGasAt(unit, { h2s: 50 });

  assert.deepEqual(await states(), ['suspended', 'active', 'active', 'active']);
  assert.equal((await hotNear.worker.inbox()).alerts[0].title, 'Gas nearby');
});

test('stopped work neither starts nor resumes until a test passes where it failed', async (t) => {
  const { plant, unit, inside, hotNear } = await openUnit(t);
  const { authority, issuer, performer } = plant;
  const { id } = await authority.testGasAt(unit, { lel: 60 });
  await plant.wait(MINUTE);
  const later = await plant.accepted({ location: inside.place });
  for (const permit of [inside, hotNear]) await authority.testGas(permit);

  for (const permit of [inside, hotNear])
    await refused(issuer.act('resume', permit), 'gas_test', /Pump house/);
  await refused(performer.checkIn(later), 'gas_test', /Pump house/);

  await plant.wait(MINUTE);
  await authority.testGasAt(unit);
  for (const permit of [inside, hotNear]) await issuer.act('resume', permit);
  await performer.checkIn(later);
  assert.deepEqual(await plant.liveAlerts(), []);
  assert.ok(idsOf((await issuer.read(hotNear)).gasTests).includes(id));
});

test('the preview names the work that a reading would stop or warn, and changes nothing', async (t) => {
  const { plant, unit, states, inside, hotNear, coldNear } = await openUnit(t);

  const { passed, work } = await plant.authority.post(`/locations/${unit.id}/gas-tests/preview`, {
    ...CLEAN_AIR,
    lel: 60,
  });

  assert.equal(passed, false);
  assert.deepEqual(Object.fromEntries(work.map(({ number, stops }) => [number, stops])), {
    [inside.number]: true,
    [hotNear.number]: true,
    [coldNear.number]: false,
  });
  assert.deepEqual([new Set(await states()), await plant.alerts()], [new Set(['active']), []]);
});

test('a failure outlasts the permit that it was taken for', async (t) => {
  const plant = await openPlant(t);
  const tested = await plant.approved();
  await plant.authority.testGas(tested, { oxygen: 15 });
  await plant.issuer.act('cancel', tested);

  assert.deepEqual(await plant.liveAlerts(), ['critical gas_test']);
  await refused(plant.performer.checkIn(await plant.accepted()), 'gas_test');
});

test('a missing reading never passes, and only those in charge test a location', async (t) => {
  const plant = await openPlant(t);
  const { supervisor } = await plant.addContractor('Alder');

  assert.equal(gasFaults({}, DEFAULT_SETTINGS).length, 4);
  for (const co of [undefined, null, '', '1,200'])
    await refused(plant.authority.testGasAt(plant.location, { co }), 'malformed');
  for (const person of [plant.performer, supervisor, plant.admin]) {
    await refused(person.testGasAt(plant.location), 'forbidden');
    await refused(person.post(`/locations/${plant.location.id}/gas-tests/preview`, CLEAN_AIR), 'forbidden');
  }
});

test("a contractor learns of another's failed test that stopped it, and nothing of whose it was", async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const [alder, birch] = [await plant.addContractor('Alder'), await plant.addContractor('Birch')];
  const [tested, other] = [
    await plant.active({ crew: [alder.worker] }),
    await plant.active({ crew: [birch.worker] }),
  ];

  await plant.authority.testGas(tested, { co: 90 });
  await plant.wait(15 * MINUTE);

  assert.equal((await birch.worker.read(other)).gasTests[0].co, 90);
  for (const person of [birch.worker, birch.supervisor]) {
    assert.ok((await person.inbox()).alerts.some(({ kind }) => kind === 'gas_test'));
    assert.doesNotMatch((await person.everything()) + (await mailOf(person)), /Alder/);
  }
});
