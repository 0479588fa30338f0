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

export async function createPermitType(tx, type) {
  const { id } = await insertRecord(tx.db, 'permitTypes', await rowOf(tx, type));
  tx.audit('permit_type.created', { subjectId: id, ...type });
  return id;
}

export async function updatePermitType(tx, before, changes) {
  await updateRecord(tx.db, 'permitTypes', before.id, await rowOf(tx, { ...before, ...changes }));
  tx.audit('permit_type.changed', { subjectId: before.id, changes: differences(before, changes) });
  await touchPermits(tx, (permits) => permits.where({ typeId: before.id }));
}
