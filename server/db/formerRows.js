import { SEALED_RECORDS, sealedColumns } from '../evidence/seals.js';
import { decodeResult } from './columns.js';
import { isPostgres } from './connect.js';

// The database itself reports each sealed row that a write adds, changes or removes, so no command can forget to.

const notesOfConnections = new WeakMap();

const quoted = (columns, prefix = '') => columns.map((column) => `${prefix}"${column}"`).join(', ');

/** Temporary triggers belong to their connection, so what another program changes is never reported. */
function addSqliteTriggers(connection, notes) {
  connection.function('note_former_row', { varargs: true }, (kind, id, ...values) => {
    const entries = values.length > 0 && sealedColumns(kind).map((column, index) => [column, values[index]]);
    notes.push({ kind, id, was: entries ? Object.fromEntries(entries) : null });
  });
  for (const [kind, { table }] of Object.entries(SEALED_RECORDS)) {
    const columns = sealedColumns(kind);
    const former = `old.id, ${quoted(columns, 'old.')}`;
    const trigger = (name, change, values) =>
      connection.exec(
        `create temp trigger ${table}_${name} after ${change} on ${table}
         begin select note_former_row('${kind}', ${values}); end`,
      );
    trigger('added', 'insert', 'new.id');
    trigger('changed', `update of ${quoted(columns)}`, former);
    trigger('removed', 'delete', former);
  }
}

async function watchSqlite(db) {
  const connection = await db.client.acquireConnection();
  if (!notesOfConnections.has(connection)) notesOfConnections.set(connection, []);
  const notes = notesOfConnections.get(connection);
  // A write that is rolled back takes along the triggers that it made, and leaves its notes behind.
  if (!connection.prepare('select 1 from sqlite_temp_master').get()) addSqliteTriggers(connection, notes);
  notes.length = 0;
  return () => notes.splice(0);
}

/** PostgreSQL has no temporary triggers. A migration makes these, and they report to the table `formerRows`. */
export async function addPostgresTrigger(db, kind, version) {
  const { table } = SEALED_RECORDS[kind];
  await db.raw('drop trigger if exists note_former_row on ??', [table]);
  await db.raw(
    `create trigger note_former_row after insert or delete or update of ${quoted(sealedColumns(kind, version))}
     on ?? for each row execute function note_former_row('${kind}')`,
    [table],
  );
}

async function takeFromPostgres(db) {
  const { rows } = await db.raw(
    `with taken as (delete from "formerRows" returning *)
     select kind, id, was from taken where writer = txid_current() order by serial`,
  );
  return rows;
}

/**
 * Call it as a transaction begins. It returns a function that gives, by kind and then by id, the sealed rows that the
 * transaction has written since, as they were before it. A new row was null.
 */
export async function watchRows(db) {
  const take = isPostgres(db) ? () => takeFromPostgres(db) : await watchSqlite(db);
  return async () => {
    const formerRows = new Map();
    for (const { kind, id, was } of await take()) {
      if (!formerRows.has(kind)) formerRows.set(kind, new Map());
      if (!formerRows.get(kind).has(id)) formerRows.get(kind).set(id, decodeResult(was));
    }
    return formerRows;
  };
}
