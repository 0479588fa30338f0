import assert from 'node:assert/strict';
import { test } from 'node:test';
import { iso, MINUTE, openPlant, refused, START } from './support/index.js';
import { openMailingPlant } from './support/postOffice.js';

const order = (plant, action) =>
  plant.safety.post(`/areas/${plant.location.areaId}/${action}`, { reason: 'Alder hit a pipe.' });

const bannersOf = async (person) =>
  (await person.inbox()).notices.filter(({ kind }) => kind).map(({ kind }) => kind);

/** One person in each position that a stop can find them in, at a location with a muster point of its own. */
async function openBusyArea(t) {
  const { plant, mailOf } = await openMailingPlant(t);
  const { admin, issuer } = plant;
  await admin.patch(`/areas/${plant.location.areaId}`, { musterPoint: 'Main gate' });
  const location = await plant.addLocation('Tank', { musterPoint: 'East gate' });
  const positions = {
    working: (crew) => plant.active({ location, crew }),
    suspended: async (crew) => issuer.act('suspend', await plant.active({ location, crew })),
    handedBack: async (crew) => issuer.sign(await plant.active({ location, crew }), 'close'),
    notCheckedIn: (crew) => plant.approved({ location, crew }),
    async unauthorised(crew) {
      const permit = await plant.approved({ location, crew });
      await refused(crew[0].checkIn(permit, { queued: true }), 'not_accepted');
    },
  };
  const people = [];
  for (const [name, take] of Object.entries(positions)) {
    people.push(await plant.addPerformer(`Worker ${name}`));
    await take(people.slice(-1));
  }
  await plant.wait(MINUTE);
  return { plant, mailOf, people, location };
}

for (const scope of ['an area', 'the plant']) {
  test(`a stop of ${scope} sends everyone to their own location's muster point, until the all-clear`, async (t) => {
    const { plant, mailOf, people } = await openBusyArea(t);
    const give = (action) =>
      scope === 'an area' ? order(plant, action) : plant.safety.post(`/plant/${action}`, { reason: 'Fire.' });

    await give('stop');
    for (const person of people) {
      assert.deepEqual(await bannersOf(person), ['muster'], person.name);
      for (const text of [(await person.orders()).join(), await mailOf(person)]) {
        assert.match(text, /muster point: East gate/, person.name);
        assert.doesNotMatch(text, /Main gate/);
      }
    }

    await plant.wait(5 * MINUTE);
    await give('all-clear');
    for (const person of [...people, plant.issuer, plant.authority]) {
      assert.ok((await bannersOf(person)).includes('all_clear'), person.name);
      assert.doesNotMatch((await person.orders()).join(), /muster point/, person.name);
      assert.match(await mailOf(person), /All-clear in Process/);
    }

    await give('stop');
    for (const person of people) assert.deepEqual(await bannersOf(person), ['muster'], person.name);
  });
}

test('a muster point that changes during a stop replaces the order', async (t) => {
  const { plant, people, location } = await openBusyArea(t);
  await order(plant, 'stop');
  await plant.wait(MINUTE);

  await plant.admin.patch(`/locations/${location.id}`, { musterPoint: 'West gate' });

  for (const person of people) {
    const orders = (await person.inbox()).notices.filter(({ kind }) => kind === 'muster');
    assert.equal(orders.length, 1, person.name);
    assert.match(orders[0].message, /muster point: West gate/);
  }
});

test("a check-out during a stop ends neither the order nor the roll call, and a contractor isn't told the reason", async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { worker, supervisor } = await plant.addContractor('Birch');
  const permit = await plant.active({ crew: [worker] });
  await order(plant, 'stop');
  await plant.wait(MINUTE);

  await worker.checkOut(permit.checkIns[0]);

  assert.deepEqual(await bannersOf(worker), ['muster']);
  assert.equal((await plant.safety.get('/muster')).checkedOut[0].name, 'Birch Worker');
  for (const person of [worker, supervisor])
    assert.doesNotMatch((await person.everything()) + (await mailOf(person)), /Alder/);
});

async function openRollCall(t) {
  const plant = await openPlant(t);
  const { checkIns } = await plant.active();
  await order(plant, 'stop');
  await plant.wait(10 * MINUTE);
  return {
    plant,
    tick: (person, counted, minutes) =>
      person.post('/muster/count', { checkInId: checkIns[0].id, counted, at: iso(START, minutes * MINUTE) }),
    async shown() {
      const [{ countedAt, countedByName }] = (await plant.safety.get('/muster')).people;
      return countedAt && [countedAt, countedByName];
    },
  };
}

test('a tick shows its time and who made it, and an older one from a queue does not overwrite it', async (t) => {
  const { plant, tick, shown } = await openRollCall(t);

  await tick(plant.authority, true, 5);
  await tick(plant.safety, false, 3);
  assert.deepEqual(await shown(), [iso(START, 5 * MINUTE), 'Arno Authority']);

  await tick(plant.safety, false, 7);
  await tick(plant.authority, true, 6);
  assert.equal(await shown(), null);
});

test('the ticks of a stop end with it, also one that arrives later', async (t) => {
  const { plant, tick, shown } = await openRollCall(t);
  await tick(plant.authority, true, 5);

  await order(plant, 'all-clear');

  assert.equal(await shown(), null);
  await refused(tick(plant.authority, true, 6), 'wrong_state');
  assert.equal(await shown(), null);
});

test('someone who is ticked off stays so when a queued check-in moves the start of their visit', async (t) => {
  const plant = await openPlant(t);
  const { performer, safety } = plant;
  const seen = await plant.accepted();
  const offline = await performer.checkInRequest(seen, { seen, queued: true });
  await plant.wait(MINUTE);
  const { id } = await performer.checkIn(seen);
  await plant.wait(MINUTE);
  await safety.post('/muster/count', { checkInId: id });

  await performer.post('/checkins', offline);

  const [{ inAt, countedAt }] = (await safety.get('/muster')).people;
  assert.deepEqual([inAt, countedAt], [START, iso(START, 2 * MINUTE)]);
});
