// Checks the product against public files that are not part of it. docs/imports.md says where they come from.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { canonicalJson } from '#rules';
import { openEmptyPlant } from '../server/test/support/index.js';
import { outcomeOf, store } from '../server/test/support/sheets.js';

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Name the folder that holds the files: npm run test:public-data -- <folder>');
  process.exit(2);
}

const pathOf = (...parts) => resolve(process.env.INIT_CWD ?? '', folder, ...parts);

test('the list of Polish power plants imports, but for its one row without coordinates', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const file = readFileSync(pathOf('wri-plants-poland.csv'));
  const error = '3: Latitude is missing. Longitude is missing.';

  assert.deepEqual(outcomeOf(await store(admin, 'locations', file)), [0, 0, 0, error]);
  const report = await store(admin, 'locations', file, { skipInvalid: true });
  assert.deepEqual(outcomeOf(report), [193, 0, 0, error]);
  assert.ok(report.ignoredColumns.includes('Capacity (MW)'));

  const locations = await admin.list('/locations');
  assert.deepEqual(new Set(locations.map(({ area }) => area)), new Set(['Unassigned']));
  assert.equal(
    new Set(locations.map(({ name }) => name)).size,
    192,
    'Two plants share a name, and both are kept.',
  );

  assert.deepEqual(outcomeOf(await store(admin, 'locations', file, { skipInvalid: true })), [
    0,
    0,
    193,
    error,
  ]);
  assert.deepEqual(
    outcomeOf(await store(admin, 'locations', await admin.get('/locations.xlsx'))),
    [0, 0, 193],
  );
});

test('the RFC 8785 vectors canonicalise to their outputs', () => {
  const names = readdirSync(pathOf('rfc8785', 'input'));
  assert.notEqual(names.length, 0);
  for (const name of names) {
    const read = (side) => readFileSync(pathOf('rfc8785', side, name), 'utf8');
    assert.equal(canonicalJson(JSON.parse(read('input'))), read('output'), name);
  }
});
