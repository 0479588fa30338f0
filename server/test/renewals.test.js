import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPlant } from './support/index.js';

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
