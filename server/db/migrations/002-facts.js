import { noteUpgrade } from '../noteUpgrade.js';

const NEW_COLUMNS = {
  permits: { heldAt: 'text', tightenedSerial: 'integer' },
  checkIns: {
    serial: 'integer',
    joinedId: 'text',
    timeUnconfirmed: 'boolean',
    unauthorisedFrom: 'text',
    leaveCause: 'text',
    leaveWhy: 'text',
    tickedAt: 'text',
  },
  alerts: { facts: 'text', endedAt: 'text', notes: 'text', hadCause: 'boolean' },
  notices: { kind: 'text', endedAt: 'text' },
};

async function addColumns(db) {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const [name, type] of Object.entries(columns))
      await db.raw(`alter table ?? add column ?? ${type}`, [table, name]);
  }
  await db.schema.alterTable('checkIns', (table) => table.index(['userId', 'outAt']));
  // With the nulls in it, SQLite would walk this index through the whole history to find a few visits.
  await db.raw('create index joined_check_ins on "checkIns" ("joinedId") where "joinedId" is not null');
}

/** Each visit that has ended gets the check-out that ended it. */
async function addCheckOuts(db) {
  await db.schema.createTable('checkOuts', (table) => {
    table.text('id').primary();
    table.text('at').notNullable();
    table.text('receivedAt').notNullable();
    table.integer('serial');
    table.text('reason');
    table.text('checkInId').index();
    table.text('permitId').references('id').inTable('permits');
    table.text('userId').references('id').inTable('users');
    table.text('byId').references('id').inTable('users');
    table.index(['userId', 'receivedAt']);
  });
  await db.raw(
    `insert into "checkOuts" (id, at, "receivedAt", reason, "checkInId", "permitId", "userId", "byId")
     select id, "outAt", coalesce("outReceivedAt", "receivedAt"), "outReason", id, "permitId", "userId", "outById"
     from "checkIns" where "outAt" is not null`,
  );
}

const dateTicks = (db) =>
  db('checkIns')
    .whereNotNull('countedAt')
    .update({ tickedAt: db.ref('countedAt') });

const addObstacles = (db) =>
  db.schema.createTable('obstacles', (table) => {
    table.text('id').primary();
    table.text('code').notNullable();
    table.text('since').notNullable();
    table.text('until');
    table.text('permitId').notNullable().references('id').inTable('permits');
    table.text('userId').references('id').inTable('users');
    table.index(['permitId', 'until']);
  });

/** SQLite can't drop a NOT NULL. It rebuilds this table, to which nothing refers and which has no trigger. */
async function freeGasTestsOfPermits(db) {
  await db.schema.alterTable('gasTests', (table) => table.setNullable('permitId'));
  await db.schema.alterTable('gasTests', (table) => table.index(['passed', 'locationId']));
}

function causeOf({ kind, severity, message }) {
  const isAttempt = message.includes(' tried to check in at ');
  const stayed = message.includes(' while offline, and ') ? 'unauthorised' : 'overstayed';
  const causes = {
    expired_qualification: 'ineligible',
    gas_test: message.includes(' ran out at ') ? 'gas_stale' : 'gas_failed',
    geofence: severity === 'critical' ? 'mocked' : 'too_far',
    outside_hours: isAttempt ? 'tried_outside_hours' : 'past_hours',
    no_permit: isAttempt ? 'tried_without_permit' : stayed,
  };
  return causes[kind] ?? kind;
}

/** An unresolved alert is found by its key, which now begins with its cause and names no person. */
async function keyAlertsByCause(db) {
  for (const alert of await db('alerts').whereNot({ state: 'resolved' })) {
    if (['overtime', 'over_capacity', 'conflict'].includes(alert.kind)) continue;
    const key = [causeOf(alert), alert.locationId, alert.permitId].join(':');
    await db('alerts').where({ id: alert.id }).update({ key });
  }
}

export async function up(db) {
  await addColumns(db);
  await addCheckOuts(db);
  await dateTicks(db);
  await addObstacles(db);
  await freeGasTestsOfPermits(db);
  await keyAlertsByCause(db);
  await noteUpgrade(db, { migration: '002-facts', tables: ['alerts', 'checkIns', 'gasTests'] });
}

export { down } from './001-plant.js';
