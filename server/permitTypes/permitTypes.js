import { nameKey, Refusal } from '#rules';
import { differences } from '../core/audit.js';
import { insertRecord, updateRecord } from '../db/rows.js';
import { searchTextOf } from '../db/search.js';
import { kindsNamed } from '../documents/kinds.js';
import { touchPermits } from '../permits/load.js';

const rowOf = async (tx, type) => ({
  ...type,
  requiredQualIds: await kindsNamed(tx, type.requiredQualIds),
  searchText: searchTextOf(type.name),
});

/** Only a new name is checked, so that two types which already share one can still be edited. */
async function checkName(db, { name }, before) {
  if (!name || (before && nameKey(name) === nameKey(before.name))) return;
  const other = (await db('permitTypes')).find((type) => nameKey(type.name) === nameKey(name));
  if (!other) return;
  const message = other.archived
    ? 'An archived permit type has this name. Restore it, or choose another name.'
    : 'Another permit type already has this name.';
  throw Refusal.ofField('duplicate', 'name', message);
}

export async function createPermitType(tx, type) {
  await checkName(tx.db, type);
  const { id } = await insertRecord(tx.db, 'permitTypes', await rowOf(tx, type));
  tx.audit('permit_type.created', { subjectId: id, ...type });
  return id;
}

export async function updatePermitType(tx, before, changes) {
  await checkName(tx.db, changes, before);
  await updateRecord(tx.db, 'permitTypes', before.id, await rowOf(tx, { ...before, ...changes }));
  tx.audit('permit_type.changed', { subjectId: before.id, changes: differences(before, changes) });
  await touchPermits(tx, (permits) => permits.where({ typeId: before.id }));
}
