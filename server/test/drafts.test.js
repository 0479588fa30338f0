import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openPlant, refused } from './support/index.js';

test('a new draft that is saved again under its id stays one draft, with the latest text', async (t) => {
  const plant = await openPlant(t);
  const fields = { ...(await plant.permitFields()), draftId: randomUUID() };
  const save = (description) => plant.issuer.post('/permits', { ...fields, description });

  const [first] = await Promise.all([save('Change the seal'), save('Change the seal')]);
  const last = await save('Change both seals');

  assert.deepEqual([last.id, last.number, last.description], [first.id, first.number, 'Change both seals']);
  assert.equal((await plant.issuer.list('/permits')).length, 1);
});

test("a draft's id gives no way round the lock, or into another company's permit", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, worker } = await plant.addContractor('Alpha');
  const [draft, approved] = [await plant.draft(), await plant.approved()];

  const ours = await plant.permitFields();
  await refused(plant.issuer.post('/permits', { ...ours, draftId: approved.id }), 'locked');
  await refused(plant.issuer.post('/permits', { ...ours, draftId: 'counts' }), 'malformed');
  const theirs = await plant.permitFields({ crew: [worker] });
  await refused(supervisor.post('/permits', { ...theirs, draftId: draft.id }), 'not_found');
});
