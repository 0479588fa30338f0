import { sha256 } from '../core/hashes.js';
import { isPostgres } from '../db/connect.js';
import { expectThat } from './checks.js';
import { SEALED_RECORDS } from './seals.js';

// A missing trigger leaves events open to change, and a strange one could make changes inside the server's own writes,
// which would then be sealed. Each is known by the start of the hash of its definition.

const ON_SQLITE = {
  'events_no_update on events': '84325682c2745cbaef1ec91f',
  'events_no_delete on events': '38418dd6f988c6023131c1ad',
  'permits_search_insert on permits': '33f58738a954a778d0c63db2',
  'permits_search_update on permits': '8b802b3126ad61f075c48c6d',
  'users_search_insert on users': '5ed8cca2d25f5f64310d68a4',
  'users_search_update on users': 'aa292b077eb1760feff7246c',
  'locations_search_insert on locations': '38601b6485c16bea3cbf3b51',
  'locations_search_update on locations': 'd0daa41eeedc051b4c4b7c1a',
};

const onPostgres = (isUpgraded) => ({
  'events_append_only on events': 'e6c6de4d06b11a85e3df85e5',
  ...Object.fromEntries(
    Object.values(isUpgraded ? SEALED_RECORDS : {}).map(({ table }) => [
      `note_former_row on ${table}`,
      'bd39b5217e2b7bd0ca3760f8',
    ]),
  ),
});

const sqliteTriggers = (db) =>
  db('sqlite_master').where({ type: 'trigger' }).select('name', 'tbl_name as table', 'sql as definition');

const postgresTriggers = (db) =>
  db('pg_trigger')
    .join('pg_class', 'pg_class.oid', 'tgrelid')
    .join('pg_proc', 'pg_proc.oid', 'tgfoid')
    .whereRaw('not tgisinternal and pg_table_is_visible(tgrelid)')
    .select(
      'tgname as name',
      'relname as table',
      db.raw(`concat_ws(' ', tgenabled, tgtype, tgqual is null, prosrc) as definition`),
    );

export async function checkTriggers(db, { isUpgraded }) {
  const [expected, triggers] = isPostgres(db)
    ? [onPostgres(isUpgraded), await postgresTriggers(db)]
    : [ON_SQLITE, await sqliteTriggers(db)];
  const present = new Map(triggers.map(({ name, table, definition }) => [`${name} on ${table}`, definition]));
  for (const [name, definition] of present) {
    expectThat(name in expected, `The trigger ${name} is not one of Work Permit's.`);
    expectThat(
      sha256(definition.replace(/\s+/g, ' ')).startsWith(expected[name]),
      `The trigger ${name} was changed or disabled.`,
    );
  }
  for (const name of Object.keys(expected)) expectThat(present.has(name), `The trigger ${name} was dropped.`);
}
