import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { openPlant, refusalOf } from '../support/index.js';
import { eventually, servePlant, succeeds } from '../support/servedPlant.js';

async function assertDiskFull(call) {
  const { status, code, message } = await refusalOf(call);
  assert.deepEqual([status, code], [507, 'disk_full']);
  assert.match(message, /disk is full, so this was not saved/);
}

test('when no file can grow, a write is refused in words, reading goes on, and work resumes', async (t) => {
  const plant = await servePlant(t);
  const permit = await plant.accepted();
  const request = await plant.performer.checkInRequest(permit);
  const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${plant.server.pid}`, `--fsize=${bytes}:`]);

  limitFiles(0);
  await assertDiskFull(plant.performer.post('/checkins', request));
  assert.equal(await plant.stateOf(permit), 'approved');
  assert.equal((await plant.issuer.boardRow(plant.location)).status, 'idle');
  await eventually(() => /disk is full/.test(plant.server.log()));

  limitFiles('unlimited');
  await plant.performer.post('/checkins', request);
  assert.deepEqual(await plant.inside(permit), ['Pavel Performer']);
  await succeeds(['verify', '--data', plant.data]);
});

test('running out of room in the middle of a write undoes all of it', async (t) => {
  const plant = await openPlant(t, { lasting: true });
  const permit = await plant.submitted();
  const strokes = [Array.from({ length: 1500 }, (_, step) => ({ x: step % 300, y: step % 70, t: step }))];
  const request = await plant.issuer.signatureRequest(permit, 'issue', { strokes });
  const limitPages = (pages) => plant.core.read(null, ({ db }) => db.raw(`pragma max_page_count = ${pages}`));

  // SQLite takes a limit below the present size to mean the present size.
  await limitPages(1);
  await assertDiskFull(plant.issuer.sendSignature(permit, request));
  assert.deepEqual((await plant.issuer.read(permit)).signatures, []);

  await limitPages(1e9);
  assert.equal((await plant.issuer.sendSignature(permit, request)).id, request.id);
});
