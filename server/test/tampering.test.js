import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connect, isPostgres } from '../db/connect.js';
import { encodeRow } from '../db/columns.js';
import { BadRecord } from '../evidence/checks.js';
import { verifyEvidence } from '../evidence/file.js';
import { verifyPlant } from '../evidence/verifyPlant.js';
import { openPlant, refusalOf } from './support/index.js';
import { releasedDatabase } from './support/released.js';

/** What `verify` doesn't check, as a table, a column of any table, or `table.column`, and why that is safe. */
const DECIDES_NOTHING = {
  notices: 'Messages about what was decided.',
  outbox: 'Mail that waits to be sent.',
  announcedConflicts: 'Which conflicts have been told. Conflicts themselves are worked out anew.',
  deviceRegistrations: 'Where to send a push.',
  receipts: 'Answers to repeat. No record follows from one.',
  signInCodes: 'A code only opens a session, which is an event and is sealed.',
  tryCounts: 'Rate limits.',
  permitCounters: 'The next number. The database refuses one that is taken.',
  namesBorne: 'Only finds a record by its other names.',
  '*.searchText': 'Only finds and sorts.',
  'plant.generation': "Voids boards' cursors.",
  'plant.revision': "The boards' cursor. Setting it back behind a gas test is found, and tested below.",
  'plant.settingsRevision': 'A cursor.',
  'plant.expiryNoteDate': 'When the daily mail last went out.',
  'users.revision': 'A cursor.',
  'locations.revision': 'A cursor.',
  'qualifications.revision': 'A cursor.',
  'papers.revision': 'A cursor.',
  'users.phone': 'A contact, which must stay erasable.',
  'companies.contactName': 'A contact.',
  'companies.contactPhone': 'A contact.',
  'companies.contactEmail': 'A contact.',
  'signingKeys.label': "The device's name.",
  'sessions.label': "The device's name.",
  'sessions.passkeyChallenge': 'Only enrols a key, which is an event and is sealed.',
  'permits.endWarnedVersion': 'Whether the reminder of its end went out.',
  'checkIns.leaveCause': 'Which order to leave went out. The reason to leave is worked out anew.',
  'checkIns.leaveWhy': 'The words of that order.',
  'permitVersions.areaId': "Only filters the register. The signed content has the area's name.",
};

/** Those of Knex, the engines and the search index, and what a write leaves for itself. */
const NOT_RECORDS = /^(knex_|sqlite_|searchedRecords$|formerRows$)|Search(_|$)/;

async function tablesOf(db) {
  const names = await (isPostgres(db)
    ? db('pg_tables').where({ schemaname: 'public' }).pluck('tablename')
    : db('sqlite_master').where({ type: 'table' }).pluck('name'));
  return names.filter((name) => !NOT_RECORDS.test(name)).sort();
}

/** The type of each of a table's columns. */
async function columnsOf(db, table) {
  const columns = await (isPostgres(db)
    ? db('information_schema.columns')
        .where({ table_schema: 'public', table_name: table })
        .select('column_name as name', 'data_type as type')
    : db.fromRaw('pragma_table_info(?)', [table]));
  return Object.fromEntries(columns.map(({ name, type }) => [name, type.toLowerCase()]));
}

/** A connection of someone who owns the database. */
async function ownerOf(t, database) {
  const db = connect(database);
  t.after(() => db.destroy());
  if (!isPostgres(db)) await db.raw('pragma foreign_keys = off');
  return db;
}

async function withoutGuards(db, change) {
  if (isPostgres(db)) {
    await db.raw('set local session_replication_role = replica');
    return change(db);
  }
  const guards = await db('sqlite_master').where({ type: 'trigger', tbl_name: 'events' });
  for (const { name } of guards) await db.raw('drop trigger ??', [name]);
  await change(db);
  for (const { sql } of guards) await db.raw(sql);
}

/** What `verify` says after a change, which is then undone. */
async function verdictAfter(db, change) {
  const undone = await db.transaction();
  try {
    await change(undone);
    return await verifyPlant(undone).then(
      () => 'Intact',
      (error) => (error instanceof BadRecord ? error.message : Promise.reject(error)),
    );
  } finally {
    await undone.rollback();
  }
}

const SHIFT = 1000;

function forged(value, type) {
  if (type === 'boolean') return !value;
  if (/integer|float|double/.test(type)) return (value ?? 0) + SHIFT;
  if (Buffer.isBuffer(value)) return Buffer.from('forged');
  if (Array.isArray(value)) return [...value, 'forged'];
  return value && typeof value === 'object' ? { ...value, forged: true } : `${value ?? ''}forged`;
}

const isPlain = (value) => ['string', 'number'].includes(typeof value);
const plainPartOf = (row) => Object.entries(row).filter(([, value]) => isPlain(value));

/** Each way to tamper with a table, as [what, row, change]: any column where it is filled and where it is empty. */
function* tamperingsOf(table, columns, rows) {
  const only = (db, row) => db(table).where(Object.fromEntries(plainPartOf(row)));
  const forgedPart = (entries) =>
    Object.fromEntries(entries.map(([name, value]) => [name, forged(value, columns[name])]));

  for (const name of Object.keys(columns)) {
    if (DECIDES_NOTHING[`${table}.${name}`] || DECIDES_NOTHING[`*.${name}`]) continue;
    for (const isEmpty of [false, true]) {
      const row = rows.findLast((each) => (each[name] === null) === isEmpty);
      if (!row) continue;
      const change = (db) => only(db, row).update(encodeRow(forgedPart([[name, row[name]]])));
      yield [`${isEmpty ? 'filling' : 'changing'} ${name}`, row, change];
    }
  }
  const row = rows.at(-1);
  const copy = encodeRow({ ...row, ...forgedPart(plainPartOf(row)) });
  yield ['adding a row', row, (db) => db(table).insert(copy)];
  yield ['removing a row', row, (db) => only(db, row).delete()];
}

function nameOf(table, { id, permitId, seq }) {
  if (table === 'events') return new RegExp(`Event (${seq}|${seq + SHIFT}) `);
  return new RegExp(table === 'plant' ? `${id}|table plant` : (id ?? permitId));
}

async function tamperWithEverything(t, db, { mayBeEmpty = [] } = {}) {
  assert.equal(await verdictAfter(db, () => {}), 'Intact');
  for (const table of await tablesOf(db)) {
    if (DECIDES_NOTHING[table] || mayBeEmpty.includes(table)) continue;
    await t.test(table, async () => {
      const [columns, rows] = [await columnsOf(db, table), await db(table)];
      assert.ok(rows.length > 0, `Give the plant a row in ${table}, or say why it decides nothing.`);
      const missed = [];
      for (const [what, row, change] of tamperingsOf(table, columns, rows)) {
        const verdict = await verdictAfter(db, (undone) => withoutGuards(undone, change));
        if (!nameOf(table, row).test(verdict)) missed.push(`${what}: ${verdict}`);
      }
      assert.deepEqual(missed, []);
    });
  }
}

/** A plant and a connection to its database that goes round the server. */
async function openOwnedPlant(t) {
  const plant = await openPlant(t, { lasting: true });
  return { plant, db: await ownerOf(t, plant.database) };
}

async function fillEveryTable(plant) {
  const { issuer, safety, performer } = plant;
  const { worker } = await plant.addContractor('Alder');
  const file = await issuer.post('/files?name=plan.pdf', Buffer.from('%PDF-1.7'), {
    type: 'application/pdf',
  });
  const permit = await plant.active({ gasTestRequired: true, attachmentIds: [file.id] });
  await safety.post('/conflict-rules', { typeIds: [permit.typeId, permit.typeId], level: 'warn' });
  const other = await plant.approved({ crew: [worker] });
  await safety.post(`/permits/${other.id}/conflict-overrides`, { permitId: permit.id, reason: 'Blinded.' });
  await refusalOf(performer.checkIn(permit, { mocked: true }));
  await safety.testGas(permit, { lel: 50 });
  await safety.post(`/areas/${plant.location.areaId}/stop`, { reason: 'Leak.' });
  await safety.post('/muster/count', { checkInId: permit.checkIns[0].id, counted: true });
  await performer.checkOut(permit.checkIns[0]);
  await plant.admin.patch(`/permit-types/${permit.typeId}`, { requiredQualIds: ['welding'] });
  await plant.admin.post(`/users/${performer.id}/cut-off`);
  return permit;
}

const ON_SQLITE = [
  // Queries for failed tests would miss this one.
  [`update gasTests set passed = '' where not passed`, 'gas test .* was changed'],
  ['drop trigger events_no_update', 'events_no_update on events was dropped'],
  ['drop trigger users_search_insert', 'users_search_insert on users was dropped'],
  [
    [
      'drop trigger events_no_delete',
      'create trigger events_no_delete before delete on events begin select 1; end',
    ],
    'events_no_delete on events was changed',
  ],
  ['create trigger extra after update on areas begin select 1; end', 'extra on areas is not'],
];

const ON_POSTGRES = [
  ['drop trigger events_append_only on events', 'events_append_only on events was dropped'],
  ['drop trigger note_former_row on users', 'note_former_row on users was dropped'],
  ['alter table events disable trigger events_append_only', 'events_append_only .* disabled'],
  [
    'create or replace function refuse_event_change() returns trigger language plpgsql as $$ begin return new; end $$',
    'events_append_only on events was changed',
  ],
  [
    'create trigger extra after update on areas for each row execute function refuse_event_change()',
    'extra on areas is not',
  ],
];

test('verify names any row that was changed, added or removed by hand', async (t) => {
  const { plant, db } = await openOwnedPlant(t);
  const permit = await fillEveryTable(plant);

  await tamperWithEverything(t, db);

  await t.test('and nothing is excused that does not exist', async () => {
    const known = new Set();
    for (const table of await tablesOf(db)) {
      known.add(table);
      for (const name of Object.keys(await columnsOf(db, table)))
        known.add(`${table}.${name}`).add(`*.${name}`);
    }
    assert.deepEqual(
      Object.keys(DECIDES_NOTHING).filter((name) => !known.has(name)),
      [],
    );
  });

  const cases = [
    [
      `insert into "permitPerformers" values ('${plant.safety.id}', '${permit.id}')`,
      'its performers are not',
    ],
    ['update "gasTests" set revision = 1 where not passed', 'gas test .* was changed'],
    ['update plant set revision = 1', 'revision .* was set back'],
    ...(isPostgres(db) ? ON_POSTGRES : ON_SQLITE),
  ];
  for (const [statements, saying] of cases) {
    const change = async (undone) => {
      for (const statement of [statements].flat()) await undone.raw(statement);
    };
    await t.test(saying, async () => assert.match(await verdictAfter(db, change), new RegExp(saying)));
  }

  await t.test('the evidence file holds what was sealed outside its story', async () => {
    const evidence = await plant.safety.get(`/permits/${permit.id}/evidence`);
    await verifyEvidence(JSON.stringify(evidence));
    assert.equal(evidence.checkIns[0].countedByName, plant.safety.name);
    evidence.checkIns[0].countedAt = null;
    await assert.rejects(verifyEvidence(JSON.stringify(evidence)), /check in .* was changed/);
  });
});

test('a later change through the server does not hide one made by hand', async (t) => {
  const { plant, db } = await openOwnedPlant(t);
  const { admin, performer, issuer, location, type } = plant;
  await db('users')
    .where({ id: performer.id })
    .update(encodeRow({ roles: ['performer', 'safety_officer'] }));
  await db('locations').update({ maxPersons: 99 });
  await db('permitTypes').update({ maxDurationHours: 99 });

  await admin.patch(`/users/${performer.id}`, { badge: '7' });
  await admin.patch(`/locations/${location.id}`, { maxPersons: null });
  await admin.patch(`/permit-types/${type.id}`, {});

  const verdict = await verdictAfter(db, () => {});
  for (const { id } of [performer, location, type])
    assert.match(verdict, new RegExp(`${id} was changed outside Work Permit before event \\d+`));
  assert.match(
    await verdictAfter(db, (undone) => undone('users').where({ id: issuer.id }).update({ barred: true })),
    /Iris Issuer\) was changed after event/,
  );
});

test('a row that the server removed is intact only while it stays removed', async (t) => {
  const { plant, db } = await openOwnedPlant(t);
  const typeIds = [plant.type.id, plant.type.id];
  const rule = await plant.safety.post('/conflict-rules', { typeIds, level: 'warn' });
  await plant.safety.post(`/conflict-rules/${rule.id}/remove`);
  const adding = (id) => (undone) =>
    undone('conflictRules').insert(encodeRow({ id, typeIds, level: 'warn' }));

  assert.equal(await verdictAfter(db, () => {}), 'Intact');
  assert.match(await verdictAfter(db, adding(rule.id)), /conflict rule .* was changed/);
  assert.match(await verdictAfter(db, adding('forged')), /conflict rule forged has no event/);

  await plant.safety.post('/conflict-rules', { typeIds, level: 'block' });
  assert.equal(await verdictAfter(db, () => {}), 'Intact');
});

test('a write that fails, wholly or in part, leaves nothing to seal', async (t) => {
  const { plant, db } = await openOwnedPlant(t);
  const failing = async (tx) => {
    await tx.db('areas').update({ musterPoint: 'Nowhere' });
    throw new Error('Failed');
  };
  await plant.restart();
  const { head } = await verifyPlant(db);

  await assert.rejects(plant.core.write(null, failing), /Failed/);
  await plant.core.write(null, (tx) => assert.rejects(tx.attempt(failing), /Failed/));
  assert.deepEqual((await verifyPlant(db)).head, head);

  await plant.core.write(null, (tx) => tx.db('areas').update({ musterPoint: 'Gate' }));
  const last = await db('events')
    .where((await verifyPlant(db)).head)
    .first();
  assert.deepEqual([last.type, last.data.changed], ['area.sealed', ['musterPoint']]);
});

const releasedPlant = (t) => ownerOf(t, { file: releasedDatabase(t) });

test('a plant of the first release verifies before its upgrade, and is wholly sealed by it', async (t) => {
  const db = await releasedPlant(t);
  const { head } = await verifyPlant(db);

  await db.migrate.latest();

  await verifyPlant(db, { earlierHead: head.hash });
  const added = await db('events').where('seq', '>', head.seq);
  assert.ok(added.every(({ data }) => data.migration));
  await tamperWithEverything(t, db, { mayBeEmpty: ['conflictRules', 'conflictOverrides', 'obstacles'] });
});

test('an upgrade does not hide what was changed, added or removed before it', async (t) => {
  const tamperings = {
    gasTests: (rows) => rows.update({ lel: 1 }),
    alerts: (rows) => rows.update({ severity: 'forged' }),
    checkIns: (rows) => rows.update({ lat: 1, countedAt: '2027-01-01T00:00:00.000Z' }),
    permits: (rows) => rows.update({ description: 'Weld.' }),
    files: (rows) => rows.delete(),
  };
  for (const [table, tamper] of Object.entries(tamperings)) {
    const db = await releasedPlant(t);
    const { id } = await db(table).first();
    await tamper(db(table).where({ id }));

    await db.migrate.latest();

    await assert.rejects(verifyPlant(db), new RegExp(id));
  }

  const db = await releasedPlant(t);
  await db('gasTests').insert(encodeRow({ ...(await db('gasTests').first()), id: 'forged' }));
  await db.migrate.latest();
  await assert.rejects(verifyPlant(db), /gas test forged was changed outside/);
});
