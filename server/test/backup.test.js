import assert from 'node:assert/strict';
import { cpSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import knex from 'knex';
import { connect } from '../db/connect.js';
import { prepareDatabase } from '../db/prepare.js';
import { settleRestore } from '../plant/afterRestore.js';
import { DAY, openPlant, refused, SET_UP } from './support/index.js';
import { fails, folderFor, servePlant, succeeds } from './support/servedPlant.js';

const isOwnersAlone = (path) => (statSync(path).mode & 0o077) === 0;

test('a backup made during work restores whole, and phones get a full board from it', async (t) => {
  const plant = await servePlant(t);
  const permit = await plant.active();
  const folder = folderFor(t);
  const [file, restored] = [join(folder, 'backup.sqlite'), join(folder, 'restored')];

  // The restored plant knows this cursor's revision, so the number alone would look right.
  const { cursor } = await plant.issuer.get('/board');

  let report;
  const backingUp = succeeds(['backup', file, '--data', plant.data]).then((output) => (report = output));
  while (!report) await Promise.race([backingUp, plant.approved()]);
  assert.match(report, /Intact: \d+ permits/);
  await plant.issuer.act('suspend', permit);

  await fails(['backup', file, '--data', plant.data], /exists already/);
  await fails(['restore', file, '--data', plant.data], /holds a plant already/);
  await succeeds(['restore', file, '--data', restored]);
  plant.data = restored;
  await plant.start();
  const admin = await plant.signIn(SET_UP.email, { password: SET_UP.password });

  assert.equal((await admin.read(permit)).state, 'active');
  assert.equal((await admin.get('/board', { since: cursor })).full, true);
  for (const path of [file, restored, ...readdirSync(restored).map((name) => join(restored, name))])
    assert.ok(isOwnersAlone(path), `Others can read ${path}.`);
});

const serialOf = ({ number }) => Number(number.split('-').at(-1));

test('a restore ends every session and code, cuts off whom it is told to, and gives no number twice', async (t) => {
  const plant = await servePlant(t);
  const { issuer, authority, performer } = plant;
  const folder = folderFor(t);
  const [file, restored] = [join(folder, 'backup.sqlite'), join(folder, 'restored')];
  const secret = { password: 'remembered by the phone' };
  for (const person of [issuer, performer]) await person.post('/me/password', secret);
  const { code } = await plant.admin.post(`/users/${authority.id}/invitation`);
  await plant.draft();
  await succeeds(['backup', file, '--data', plant.data]);
  const lost = await plant.draft();

  const restore = ['restore', file, '--data', restored, '--cut-off'];
  await assert.rejects(succeeds([...restore, 'typo@example.com']), /Nobody in this backup/);
  assert.deepEqual(readdirSync(restored), []);
  const report = await succeeds([...restore, performer.email]);
  plant.data = restored;
  await plant.start();

  assert.match(report, /Every session.* has ended.*\n100\d permit numbers are skipped/);
  for (const person of [plant.admin, issuer, performer]) await refused(person.get('/me'), 'not_signed_in');
  await refused(plant.signIn(authority.email, { code }), 'bad_credentials');
  await refused(plant.signIn(performer.email, secret), 'bad_credentials');
  plant.issuer = await plant.signIn(issuer.email, secret);
  assert.ok(serialOf(await plant.draft()) >= serialOf(lost) + 1000);

  assert.match(await succeeds(['after-restore', '--data', restored]), /numbers are skipped/);
  await succeeds(['verify', '--data', restored]);
});

test('the older the backup, the more numbers are skipped', async (t) => {
  const plant = await openPlant(t);
  await plant.draft();
  await plant.wait(10 * DAY);

  await plant.core.write(null, (tx) => settleRestore(tx, []));

  plant.issuer = await plant.signIn(plant.issuer.email);
  assert.equal(serialOf(await plant.draft()), 11_002);
});

async function openedOnce(t) {
  const data = folderFor(t);
  const file = join(data, 'plant.sqlite');
  const db = connect({ file });
  await prepareDatabase(db, { standIn: false, now: 0 }).finally(() => db.destroy());
  return { data, file, config: db.client.config };
}

function withFile(file, work) {
  const db = new Database(file);
  try {
    return work(db);
  } finally {
    db.close();
  }
}

/** Starts a make-believe next release, which has one more migration. */
async function upgrade(t, { config }, migration) {
  const release = folderFor(t);
  const directory = join(release, 'migrations');
  writeFileSync(join(release, 'package.json'), '{ "type": "module" }');
  cpSync(config.migrations.directory, directory, { recursive: true });
  writeFileSync(
    join(directory, '999-next.js'),
    `export async function up(db) { ${migration} }; export function down() {}`,
  );
  const db = knex({ ...config, migrations: { directory } });
  await prepareDatabase(db, { standIn: false, now: 0 }).finally(() => db.destroy());
}

const nameIn = (file) => withFile(file, (db) => db.prepare('select name from plant').pluck().get());

test('an upgrade copies the database first, and this release then opens only the copy', async (t) => {
  const plant = await openedOnce(t);

  await upgrade(t, plant, `await db('plant').update({ name: 'Upgraded' })`);

  const copy = `${plant.file}.before-999-next`;
  assert.deepEqual([nameIn(copy), nameIn(plant.file)], ['New plant', 'Upgraded']);
  await fails(['serve', '--port', '0', '--data', plant.data], /newer release/);
  await fails(['verify', '--data', plant.data], /newer release/);
  await succeeds(['restore', copy, '--data', folderFor(t)]);
});

test('an upgrade that fails changes nothing, and leaves one copy however often it is tried', async (t) => {
  const plant = await openedOnce(t);
  const broken = `await db('plant').update({ name: 'Upgraded' }); throw new Error('Broken')`;

  for (let tries = 0; tries < 2; tries++) await assert.rejects(upgrade(t, plant, broken), /Broken/);

  assert.equal(nameIn(plant.file), 'New plant');
  assert.deepEqual(readdirSync(plant.data), ['plant.sqlite', 'plant.sqlite.before-999-next']);
});

test('a backup that fails the check is restored only on request', async (t) => {
  const { file } = await openedOnce(t);
  withFile(file, (db) => db.exec(`update plant set headSeq = 1, headHash = 'gone'`));
  const data = folderFor(t);

  await fails(['restore', file, '--data', data], /^Not intact/);
  assert.deepEqual(readdirSync(data), []);
  await succeeds(['restore', file, '--data', data, '--unverified']);
});
