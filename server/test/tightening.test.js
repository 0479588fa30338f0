import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, openPlant, refused } from './support/index.js';
import { openMailingPlant } from './support/postOffice.js';

const TIGHTENINGS = {
  'a qualification': {
    change: { requiredQualIds: ['rigging'] },
    code: 'not_eligible',
    told: /now needs "rigging"/,
    meet: (plant) => plant.qualify(plant.performer, 'rigging'),
  },
  'a gas test': {
    change: { gasTestRequired: true },
    code: 'gas_test',
    told: /gas test is now required/,
    meet: (plant, permit) => plant.authority.testGas(permit),
  },
  'a lower LEL limit': {
    before: (plant, permit) => plant.authority.testGas(permit, { lel: 4 }),
    change: { maxLel: 2 },
    code: 'gas_test',
    told: /at most 2 % LEL/,
    meet: (plant, permit) => plant.authority.testGas(permit),
  },
};

for (const [name, { before, change, code, told, meet }] of Object.entries(TIGHTENINGS)) {
  async function tighten(plant, permit) {
    await before?.(plant, permit);
    await plant.wait(MINUTE);
    await plant.admin.patch(`/permit-types/${plant.type.id}`, change);
    await plant.wait(MINUTE);
  }

  test(`${name} that a type gains applies from the next check-in, and the issuer is told`, async (t) => {
    const { plant, mailOf } = await openMailingPlant(t);
    const { performer, issuer } = plant;
    const permit = await plant.active();

    await tighten(plant, permit);

    const { state, contentHash, typeChanges } = await issuer.read(permit);
    assert.deepEqual([state, contentHash], ['active', permit.contentHash]);
    for (const text of [typeChanges.join(), await mailOf(issuer)]) assert.match(text, told);
    assert.deepEqual([await plant.alerts(), await performer.orders()], [[], []]);
    await performer.checkOut(permit.checkIns[0]);
    await refused(performer.checkIn(permit), code);
    await meet(plant, permit);
    await performer.checkIn(permit);
  });

  test(`${name} that a type gains applies to a resume`, async (t) => {
    const plant = await openPlant(t);
    const permit = await plant.active();
    await plant.issuer.act('suspend', permit);

    await tighten(plant, permit);

    await refused(plant.issuer.act('resume', permit), code);
    await meet(plant, permit);
    await plant.issuer.act('resume', permit);
  });
}

test('a type that is loosened changes nothing that was signed', async (t) => {
  const plant = await openPlant(t);
  const type = await plant.addType('Welding', { gasTestRequired: true, maxLel: 0 });
  const permit = await plant.approved({ type });

  await plant.admin.patch(`/permit-types/${type.id}`, { gasTestRequired: false, maxLel: null });

  await refused(plant.performer.startWork(permit), 'gas_test');
  assert.equal((await plant.authority.testGas(permit, { lel: 3 })).passed, false);
});

test('a new muster point, instruction or hazard reaches an open permit, its crew and its print', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { admin, performer } = plant;
  const permit = await plant.active();
  const changes = [
    [`/areas/${permit.place.areaId}`, { musterPoint: 'West gate' }, /West gate/],
    [`/locations/${plant.location.id}`, { musterPoint: 'North gate' }, /North gate/],
    [`/locations/${plant.location.id}`, { hazards: ['Benzene'] }, /Benzene/],
    ['/settings', { emergencyInstructions: 'Walk upwind.' }, /Walk upwind/],
  ];

  for (const [path, change, news] of changes) {
    await admin.patch(path, change);

    const { contentHash, placeChanges } = await performer.read(permit);
    assert.equal(contentHash, permit.contentHash);
    const texts = [performer.notices(), mailOf(performer), performer.printOf(permit), placeChanges.join()];
    for (const text of await Promise.all(texts)) assert.match(text, news);
  }
});
