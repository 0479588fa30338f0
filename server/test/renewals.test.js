import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPlant, refused } from './support/index.js';

test('a list of qualifications can leave out those that were renewed', async (t) => {
  const plant = await openPlant(t);
  const { admin, performer } = plant;
  const first = await plant.qualify(performer, 'rigging', '2030-01-01');
  const other = await plant.qualify(performer, 'scaffolding', '2030-02-01');
  const renewal = await plant.qualify(performer, 'Rigging', '2031-01-01');
  const listed = async (renewed) =>
    (await admin.list('/qualifications', { renewed, validUntilBefore: '2032-01-01' })).map(({ id }) => id);

  assert.deepEqual(await listed(false), [other.id, renewal.id]);
  assert.deepEqual(await listed(true), [first.id]);
});

test('a qualification that never expires counts for any date, renews others and is listed last', async (t) => {
  const plant = await openPlant(t);
  const { admin, performer } = plant;
  const add = (kind, validUntil) => admin.post('/qualifications', { userId: performer.id, kind, validUntil });
  const type = await plant.addType('Lifting', { requiredQualIds: ['rigging'] });
  const forGood = await add('rigging', null);
  await add('rigging', '2020-01-01');
  await add('first aid', null);
  const datesOf = async (query) =>
    (await admin.list('/qualifications', query)).map(({ validUntil }) => validUntil);

  assert.deepEqual((await plant.draft({ type, plannedStart: '2090-01-01T08:00:00Z' })).shortfalls, []);
  assert.deepEqual(await datesOf({ renewed: false, validUntilBefore: '9999-12-31' }), []);
  const { items, next } = await admin.get('/qualifications', { limit: 2 });
  const rest = await admin.get('/qualifications', { after: next });
  assert.deepEqual(
    [...items, ...rest.items].map(({ validUntil }) => validUntil),
    ['2020-01-01', null, null],
  );

  const changed = async (changes) => (await admin.patch(`/qualifications/${forGood.id}`, changes)).validUntil;
  assert.equal(await changed({ kind: 'slinging' }), null);
  assert.equal(await changed({ validUntil: '2030-01-01' }), '2030-01-01');
  assert.equal(await changed({ validUntil: null }), null);
  for (const unsaid of [undefined, ''])
    await refused(add('rigging', unsaid), 'malformed', /Valid until is required/);
});

test("a contractor's paper that is changed to never expire counts only once it is verified", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, worker, insurance } = await plant.addContractor('Alder');
  const shortfalls = async () =>
    (await plant.draft({ crew: [worker] })).shortfalls.map(({ message }) => message);

  await supervisor.patch(`/papers/${insurance.id}`, { validUntil: null });
  assert.match((await shortfalls()).join(), /has not been verified yet/);
  assert.equal((await plant.safety.post(`/papers/${insurance.id}/verify`)).validUntil, null);
  assert.deepEqual(await shortfalls(), []);
});
