import { closeSync, openSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import knex from 'knex';
import { decodeResult } from './columns.js';

export const IN_MEMORY = ':memory:';

const common = {
  postProcessResponse: decodeResult,
  migrations: { directory: fileURLToPath(new URL('migrations', import.meta.url)) },
};

function connectEmbedded(filename) {
  // SQLite gives its side files the permissions of the main one.
  if (filename !== IN_MEMORY) closeSync(openSync(filename, 'a', 0o600));
  return knex({
    ...common,
    client: 'better-sqlite3',
    connection: { filename },
    useNullAsDefault: true,
    pool: {
      min: 1,
      max: 1,
      afterCreate(connection, done) {
        connection.pragma('journal_mode = WAL');
        // Without FULL, a commit that was acknowledged can vanish in a power cut.
        connection.pragma('synchronous = FULL');
        connection.pragma('foreign_keys = ON');
        done(null, connection);
      },
    },
  });
}

/** Opens the PostgreSQL at `url` if there is one, and otherwise the SQLite `file`. */
export const connect = ({ url, file = IN_MEMORY }) =>
  url ? knex({ ...common, client: 'pg', connection: url, pool: { min: 0, max: 10 } }) : connectEmbedded(file);

export const isPostgres = (db) => db.client.dialect === 'postgresql';
