import { appendEvents, headOf } from '../core/audit.js';
import { lastSealsOf, markUnless } from '../core/sealing.js';
import { fitsOwnVersion, SEALED_RECORDS, sealedColumns, sealOf } from '../evidence/seals.js';
import { isPostgres } from './connect.js';
import { addPostgresTrigger } from './formerRows.js';
import { pagesOf } from './paging.js';
import { columnOf } from './rows.js';

const append = async (db, events) =>
  appendEvents({ db, now: Date.now() }, headOf(await db('plant').first()), events);

/** A migration that rewrites rows which the audit chain speaks of says so there. A new database has none. */
export async function noteUpgrade(db, details) {
  const plant = await db('plant').first();
  if (plant) await append(db, [{ type: 'plant.upgraded', subjectId: plant.id, ...details }]);
}

/**
 * Brings a kind to this version of its seal. The first version seals every row as it is found. A later one seals the
 * rows that have anything in its columns, and marks those that no longer fit their older seal.
 */
export async function upgradeSeals(db, kind, version, migration) {
  if (isPostgres(db)) await addPostgresTrigger(db, kind, version);
  const { table, versions } = SEALED_RECORDS[kind];
  const affected = db(table)
    .select(sealedColumns(kind, version))
    .where((any) => versions[version - 1].forEach((column) => any.orWhereNotNull(column)));

  for await (const rows of pagesOf(affected, 'id')) {
    const lastSealOf = await lastSealsOf(db, kind, columnOf(rows, 'id'));
    const isFirstSeal = ({ id }) => version === 1 && lastSealOf(id).seal === null;
    const eventOf = (row) => ({
      type: `${kind}.sealed`,
      subjectId: row.id,
      migration,
      ...sealOf(kind, row, version),
      ...markUnless(isFirstSeal(row) || fitsOwnVersion(kind, row, lastSealOf(row.id))),
    });
    await append(db, rows.map(eventOf));
  }
}
