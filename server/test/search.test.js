import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPlant } from './support/index.js';

test('permits are found by their issuer and by the authority who signed', async (t) => {
  const plant = await openPlant(t);
  const colleague = await plant.addPerson('Żaneta Łoś', ['issuer']);
  const signed = await plant.approved({ description: 'Change the gasket.' });
  const draft = await colleague.post('/permits', await plant.permitFields());
  const found = async (q) => (await plant.safety.list('/permits', { q })).map(({ number }) => number).sort();

  assert.deepEqual(await found('zaneta los'), [draft.number]);
  assert.deepEqual(await found('Arno'), [signed.number]);
  assert.deepEqual(await found('iris gasket arno'), [signed.number]);
  assert.deepEqual(await found('zaneta gasket'), []);
  assert.deepEqual(await found('pavel'), [signed.number, draft.number]);
  assert.deepEqual(await found(colleague.email), []);

  await plant.admin.patch(`/users/${colleague.id}`, { roles: ['performer'] });
  assert.deepEqual(await found('zaneta'), [draft.number]);
});

test('a list can hold archived records beside the current ones', async (t) => {
  const plant = await openPlant(t);
  const { admin } = plant;
  await plant.addType('Radiography', { archived: true });
  await admin.post('/companies', { name: 'Gone Ltd', type: 'external', active: false });

  for (const path of ['/permit-types', '/companies']) {
    const counts = [];
    for (const archived of [false, true, 'any']) counts.push((await admin.list(path, { archived })).length);
    assert.deepEqual(counts, [1, 1, 2]);
  }
});

test('the register names a state as the screens do', async (t) => {
  const plant = await openPlant(t);
  await plant.submitted();

  assert.match(String(await plant.safety.get('/register.csv')), /,1,Awaiting signatures,/);
});

test('time zones are listed by their present names, and the server can use every one', async (t) => {
  const { items } = await (await openPlant(t)).anyone.get('/time-zones');

  for (const name of ['Europe/Kyiv', 'Asia/Kolkata']) assert.ok(items.includes(name), name);
  for (const timeZone of items) assert.doesNotThrow(() => new Intl.DateTimeFormat('en', { timeZone }));
});
