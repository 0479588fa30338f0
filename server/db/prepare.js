import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { toIso } from '#rules';
import { appendEvents, CHAIN_START } from '../core/audit.js';
import { OperatorError } from '../core/operatorError.js';
import { sealOf } from '../evidence/seals.js';
import { IN_MEMORY, isPostgres } from './connect.js';
import { copyDatabase } from './copy.js';
import { insertRecord, updateRecord } from './rows.js';

// Any number will do, as long as every process uses the same.
const START_UP_LOCK = 7_001;

/** The migrations that this database has had and has yet to have. It throws if a newer release made it. */
export async function migrationsOf(db) {
  const known = readdirSync(db.client.config.migrations.directory)
    .filter((name) => name.endsWith('.js'))
    .sort();
  const done = (await db.schema.hasTable('knex_migrations')) ? await db('knex_migrations').pluck('name') : [];
  if (done.some((name) => !known.includes(name))) {
    throw new OperatorError(
      'This database was made by a newer release of Work Permit. Install that release to open it.',
    );
  }
  return { done, pending: known.filter((name) => !done.includes(name)) };
}

async function migrate(db) {
  const { done, pending } = await migrationsOf(db);
  const { filename = IN_MEMORY } = db.client.config.connection;
  if (done.length > 0 && pending.length > 0 && filename !== IN_MEMORY) {
    // The name has no time in it, so that an upgrade which fails at every start doesn't fill the disk.
    await copyDatabase(db, `${filename}.before-${basename(pending[0], '.js')}`);
  }
  await db.migrate.latest();
}

async function claimPlant(db, { standIn, now }) {
  // Cursors from before a start are void, because the database may have been restored in between.
  const generation = randomBytes(4).toString('hex');
  const plant = await db('plant').first();
  if (!plant) {
    const founding = {
      id: randomUUID(),
      name: 'New plant',
      timeZone: 'UTC',
      settings: {},
      createdAt: toIso(now),
    };
    return db.transaction(async (trx) => {
      const row = await insertRecord(trx, 'plant', { ...founding, generation, standIn });
      const event = { type: 'plant.created', subjectId: row.id, ...sealOf('plant', row) };
      await appendEvents({ db: trx, now }, CHAIN_START, [event]);
      return row;
    });
  }
  if (plant.standIn === standIn) return updateRecord(db, 'plant', plant.id, { generation });
  throw new OperatorError(
    plant.standIn
      ? 'This database belongs to the demo, where anyone can sign in. A real plant needs one of its own.'
      : 'This database belongs to a real plant. The demo will not open it.',
  );
}

/** Brings a database up to date and returns its plant's row. Processes that start together take turns. */
export function prepareDatabase(db, options) {
  const prepare = () => migrate(db).then(() => claimPlant(db, options));
  if (!isPostgres(db)) return prepare();
  return db.transaction(async (lock) => {
    await lock.raw('set local idle_in_transaction_session_timeout = 0');
    await lock.raw('select pg_advisory_xact_lock(?)', [START_UP_LOCK]);
    return prepare();
  });
}
