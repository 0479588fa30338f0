import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { connect, isPostgres } from '../db/connect.js';
import { insertRows } from '../db/rows.js';
import { idsOf, iso, MINUTE, openNewPlant, refused } from './support/index.js';
import { Person } from './support/person.js';
import { openPostOffice } from './support/postOffice.js';
import { folderFor, succeeds } from './support/servedPlant.js';

// Release 0.1.0 made this plant, and left it in mid-shift at START. `facts` are what its API then answered, its
// people's sessions, and a queue that it would have taken whole.
const unpacked = (name) =>
  gunzipSync(readFileSync(new URL(`fixtures/0.1.0-mid-shift/${name}.gz`, import.meta.url)));
const facts = JSON.parse(unpacked('facts.json'));
const { permits } = facts;

const unpackTo = (file, name) => (writeFileSync(file, unpacked(name)), file);

/** Gives a PostgreSQL the first release's schema, and the rows of its SQLite file. */
async function copyToPostgres(file, url) {
  const [from, to] = [connect({ file }), connect({ url })];
  await to.migrate.up({ name: '001-plant.js' });
  await to.transaction(async (db) => {
    await db.raw('set local session_replication_role = replica');
    const tables = db('pg_tables').where({ schemaname: 'public' }).whereNot('tablename', 'like', 'knex%');
    for (const table of await tables.pluck('tablename')) await insertRows(db, table, await from(table));
  });
  await Promise.all([from.destroy(), to.destroy()]);
}

const verify = ({ file, url }) =>
  succeeds(
    ['verify', '--head', facts.head, ...(url ? [] : ['--data', dirname(file)])],
    url && { DATABASE_URL: url },
  );

async function openUpgraded(t, { beforehand, ...options } = {}) {
  let database;
  async function fill(empty) {
    database = empty;
    const file = unpackTo(database.file ?? join(folderFor(t), 'plant.sqlite'), 'plant.sqlite');
    if (database.url) await copyToPostgres(file, database.url);
    await beforehand?.(database);
  }
  const plant = await openNewPlant(t, { ...options, lasting: true, fill });
  for (const [part, session] of Object.entries(facts.people)) plant[part] = new Person(plant, session);
  return { plant, database };
}

/** As much of `actual` as `expected` speaks of. */
function cutTo(expected, actual) {
  if (Array.isArray(actual)) return actual.map((item) => cutTo(expected[0], item));
  if (!expected || !actual || typeof expected !== 'object') return actual;
  return Object.fromEntries(Object.keys(expected).map((key) => [key, cutTo(expected[key], actual[key])]));
}

const assertReads = (actual, expected) => assert.deepEqual(cutTo(expected, actual), expected);

/** The release gave no order to check-ins of one instant. */
const withVisitsByName = (permit) => ({
  ...permit,
  checkIns: permit.checkIns.toSorted((a, b) => a.name.localeCompare(b.name)),
});

const SCHEMA_QUERIES = {
  sqlite: ['select type, name, sql from sqlite_master order by 1, 2'],
  postgres: [
    `select table_name, column_name, data_type, is_nullable, column_default from information_schema.columns
     where table_schema = 'public' order by 1, 2`,
    `select indexdef from pg_indexes where schemaname = 'public' order by 1`,
    `select conname, pg_get_constraintdef(oid) from pg_constraint
     where connamespace = 'public'::regnamespace order by 1`,
    'select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal order by 1',
  ],
};

async function schemaOf(db) {
  const parts = [];
  for (const sql of SCHEMA_QUERIES[isPostgres(db) ? 'postgres' : 'sqlite']) parts.push(await db.raw(sql));
  return parts.flatMap((part) => part.rows ?? part);
}

test("an upgraded plant has a new one's schema, and has lost no index, trigger or reference", async (t) => {
  let released;
  async function beforehand(database) {
    const db = connect(database);
    released = await schemaOf(db).finally(() => db.destroy());
  }
  const plants = [(await openUpgraded(t, { beforehand })).plant, await openNewPlant(t)];

  const [upgraded, fresh] = await Promise.all(
    plants.map(({ core }) => core.read(null, ({ db }) => schemaOf(db))),
  );

  assert.deepEqual(upgraded, fresh);
  const guardsIn = (schema) =>
    schema.flatMap(({ type, name, sql, column_name: column, ...definition }) => {
      if (type === 'table')
        return (sql.match(/foreign key ?\(.*?\)/gi) ?? []).map(
          (key) => `${name} ${key.toLowerCase().replace(/[ `"]/g, '')}`,
        );
      return column ? [] : (name ?? Object.values(definition).join());
    });
  const kept = new Set(guardsIn(upgraded));
  assert.deepEqual(
    guardsIn(released).filter((guard) => !kept.has(guard)),
    [],
  );
});

test('a plant in mid-shift verifies before and after its upgrade, and reads the same', async (t) => {
  const { plant, database } = await openUpgraded(t, { beforehand: verify });
  const { safety } = plant;

  await verify(database);

  for (const permit of Object.values(permits)) {
    assertReads(withVisitsByName(await safety.read(permit)), withVisitsByName(permit));
    await safety.get(`/permits/${permit.id}/pdf`);
  }
  assertReads((await safety.get('/muster')).people, facts.rollCall);
});

test('the upgrade repeats no alert, reopens none, and mails none', async (t) => {
  const office = await openPostOffice(t);
  const { plant } = await openUpgraded(t, { smtpUrl: office.url, publicUrl: 'https://permits.example.com' });

  await plant.wait(MINUTE);
  await plant.core.sendMail();

  const alerts = await plant.safety.list('/alerts');
  assertReads(alerts, facts.alerts);
  assert.deepEqual(
    office.received.filter(({ subject, text }) => / alert: /.test(subject + text)),
    [],
  );
  const isAcknowledgedAttempt = ({ state, message }) =>
    state === 'acknowledged' && message.includes(' tried ');
  assert.deepEqual(
    idsOf(alerts.filter(({ endedAt }) => endedAt)),
    idsOf(alerts.filter(isAcknowledgedAttempt)),
  );
});

test("the evidence file that the release wrote verifies, as does today's of the same permit", async (t) => {
  const { plant } = await openUpgraded(t);
  const file = unpackTo(join(folderFor(t), 'evidence.json'), 'evidence.json');
  assert.match(await succeeds(['verify', file]), /^Intact/);

  for (const { id } of [permits.failedGas, permits.renewed, permits.pastHours]) {
    writeFileSync(file, (await plant.safety.send('GET', `/permits/${id}/evidence`)).bytes);
    assert.match(await succeeds(['verify', file]), /^Intact/);
  }
});

test('what phones had queued before the upgrade is taken after it', async (t) => {
  const { plant, database } = await openUpgraded(t);
  await plant.wait(MINUTE);

  for (const { by, path, body } of facts.queue) await plant[by].post(path, body);

  const insideOf = (...names) => Promise.all(names.map((name) => plant.inside(permits[name])));
  assert.deepEqual(await insideOf('waiting', 'resumed', 'renewed', 'overridden'), [
    ['Olga Offline'],
    ['Max Miller'],
    [],
    [],
  ]);
  await verify(database);
});

test('what the release had stopped stays stopped, and its alerts end with their causes', async (t) => {
  const { plant, database } = await openUpgraded(t);
  const { safety, authority, issuer } = plant;
  await plant.wait(MINUTE);
  await refused(issuer.act('resume', permits.failedGas), 'gas_test');
  await refused(issuer.act('resume', permits.stopped), 'not_workable');
  await refused(plant.rival.checkIn(permits.clashing), 'conflict');
  assert.match((await plant.missing.orders()).join(), /East gate/);
  const { people } = await safety.get('/muster');
  const { checkInId, countedAt } = people.find((person) => person.countedAt);
  const older = { checkInId, counted: false, at: iso(countedAt, -MINUTE) };
  assert.equal((await safety.post('/muster/count', older)).countedAt, countedAt);

  await authority.testGas(permits.failedGas);
  await safety.post(`/users/${plant.barred.id}/unbar`);
  await safety.post('/plant/all-clear', { reason: 'Sealed.' });
  for (const { checkInId: id } of people) await safety.checkOut({ id }, { reason: 'End of shift.' });
  await plant.contractor.sign(permits.overtime, 'close');
  for (const { id, actions, endedAt } of await plant.alerts())
    if (!endedAt && actions.includes('resolve')) await safety.post(`/alerts/${id}/resolve`);
  await safety.post('/alerts/resolve', { ids: idsOf(await plant.alerts()) });

  assert.deepEqual([await plant.alerts(), await plant.rollCall()], [[], []]);
  for (const permit of [permits.failedGas, permits.stopped]) await safety.act('resume', permit);
  for (const part of ['gassed', 'missing', 'barred', 'late'])
    assert.deepEqual(await plant[part].orders(), [], part);
  await plant.gassed.checkIn(permits.failedGas);
  await verify(database);
});

test('each visit that had ended has its check-out, and the chain says that rows were rewritten', async (t) => {
  const { plant } = await openUpgraded(t);
  const ended = (await plant.rowsOf('checkIns')).filter(({ outAt }) => outAt);

  assert.ok(ended.length > 0);
  assertReads(
    await plant.rowsOf('checkOuts'),
    ended.map(({ id, outAt, userId }) => ({ checkInId: id, at: outAt, userId })),
  );
  const upgrades = (await plant.rowsOf('events')).filter(({ type }) => type === 'plant.upgraded');
  assert.ok(upgrades.some(({ data }) => data.migration === '002-facts'));
});
