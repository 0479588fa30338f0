import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { VERSION } from '../version.js';
import { SET_UP } from './support/index.js';
import { folderFor, ServedPlant, succeeds } from './support/servedPlant.js';

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));
const names = readdirSync(FIXTURES).filter((name) => name.endsWith('.sqlite.gz'));

function factsOf(file) {
  const db = new Database(file);
  const idsIn = (table) => db.prepare(`select id from ${table} order by id`).pluck().all();
  const facts = {
    head: db.prepare('select headHash from plant').pluck().get(),
    permits: db.prepare('select id, number, state from permits').all(),
    lists: { '/users': idsIn('users'), '/companies': idsIn('companies'), '/locations': idsIn('locations') },
  };
  db.close();
  return facts;
}

test('this release has left a database for later ones to open', () => {
  assert.ok(names.includes(`${VERSION}.sqlite.gz`), 'Run `npm run fixture`.');
});

for (const name of names) {
  test(`the plant in ${name} opens whole, and work goes on`, async (t) => {
    const plant = new ServedPlant(t, {});
    const file = join(plant.data, 'plant.sqlite');
    writeFileSync(file, gunzipSync(readFileSync(join(FIXTURES, name))));
    const { head, permits, lists } = factsOf(file);

    await plant.start();
    plant.admin = await plant.signIn(SET_UP.email, { password: SET_UP.password });

    for (const [path, ids] of Object.entries(lists))
      assert.deepEqual((await plant.admin.list(path)).map(({ id }) => id).sort(), ids);
    for (const { id, number, state } of permits) {
      const [found] = await plant.admin.list('/permits', { q: number });
      assert.deepEqual([found.id, found.state], [id, state]);
      for (const part of ['', '/pdf', '/evidence']) await plant.admin.get(`/permits/${id}${part}`);
    }
    plant.authority = await plant.addPerson('Nadia Newcomer', ['area_authority'], {
      email: 'nadia@example.com',
    });
    plant.issuer = await plant.addPerson('Nils Newcomer', ['issuer'], { email: 'nils@example.com' });
    const [location, type] = [await plant.addLocation('New shed'), await plant.addType('New work')];
    await plant.active({
      location,
      type,
      crew: [await plant.addPerformer('Noor Newcomer', { email: 'noor@example.com' })],
    });
    await succeeds(['verify', '--data', plant.data, '--head', head]);
  });
}

test('a backup made by the first release restores, with nobody cut off and no area archived', async (t) => {
  const plant = new ServedPlant(t, {});
  const file = join(folderFor(t), 'backup.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(join(FIXTURES, '0.1.0.sqlite.gz'))));
  const { head } = factsOf(file);

  await succeeds(['restore', file, '--data', plant.data]);
  await plant.start();

  const admin = await plant.signIn(SET_UP.email, { password: SET_UP.password });
  const valuesOf = async (path, field) => [...new Set((await admin.list(path)).map((row) => row[field]))];
  assert.deepEqual(await valuesOf('/users', 'cutOffAt'), [null]);
  assert.deepEqual(await valuesOf('/areas', 'archived'), [false]);
  await succeeds(['verify', '--data', plant.data, '--head', head]);
});
