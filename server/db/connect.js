import { closeSync, openSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import knex from 'knex';
import { LRUCache } from 'lru-cache';
import { decodeResult } from './columns.js';

export const IN_MEMORY = ':memory:';
const STATEMENT_CHARACTERS_KEPT = 200_000;

const POSTGRES_TIMEOUTS = {
  connectionTimeoutMillis: 5000,
  // A process whose machine dies in the middle of a write would otherwise keep all the others waiting.
  idle_in_transaction_session_timeout: 60_000,
};

const common = {
  // Otherwise an error quotes its statement's values, and every lost connection prints a stack trace.
  compileSqlOnError: false,
  log: { warn() {} },
  postProcessResponse: decodeResult,
  migrations: { directory: fileURLToPath(new URL('migrations', import.meta.url)) },
};

const embedded = { ...common, client: 'better-sqlite3', useNullAsDefault: true };

/** Knex prepares each statement anew, which takes longer than running it. */
function reuseStatements(connection) {
  const prepare = connection.prepare.bind(connection);
  const statements = new LRUCache({
    maxSize: STATEMENT_CHARACTERS_KEPT,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => prepare(sql),
  });
  connection.prepare = (sql) => statements.memo(sql);
}

/** SQLite rolls back by itself when the disk is full. Knex's own rollback would then fail and hide the cause. */
function skipNeedlessRollbacks(connection) {
  const prepare = connection.prepare.bind(connection);
  connection.prepare = (sql) =>
    prepare(sql.startsWith('ROLLBACK') && !connection.inTransaction ? 'select 1' : sql);
}

function connectEmbedded(filename) {
  // SQLite gives its side files the permissions of the main one.
  if (filename !== IN_MEMORY) closeSync(openSync(filename, 'a', 0o600));
  return knex({
    ...embedded,
    connection: { filename },
    pool: {
      min: 1,
      max: 1,
      afterCreate(connection, done) {
        connection.pragma('journal_mode = WAL');
        // Without FULL, a commit that was acknowledged can vanish in a power cut.
        connection.pragma('synchronous = FULL');
        connection.pragma('foreign_keys = ON');
        reuseStatements(connection);
        skipNeedlessRollbacks(connection);
        done(null, connection);
      },
    },
  });
}

const connectPostgres = (connectionString) =>
  knex({
    ...common,
    client: 'pg',
    connection: { connectionString, ...POSTGRES_TIMEOUTS },
    pool: { min: 0, max: 10 },
  });

/** Opens the PostgreSQL at `url` if there is one, and otherwise the SQLite `file`. */
export const connect = ({ url, file = IN_MEMORY }) => (url ? connectPostgres(url) : connectEmbedded(file));

export const isPostgres = (db) => db.client.dialect === 'postgresql';

/** A connection that cannot change the database. */
export const connectToRead = ({ url, file }) =>
  url
    ? connectPostgres(url)
    : knex({ ...embedded, connection: { filename: file, options: { readonly: true } } });

/** The options of a transaction that sees one instant throughout, as every SQLite transaction does. */
export const snapshotOf = (db) =>
  isPostgres(db) ? { isolationLevel: 'repeatable read', readOnly: true } : undefined;
