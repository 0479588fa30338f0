import { Refusal } from '#rules';
import { rowsWhereIn } from '../db/rows.js';

const unknownReference = (fieldName, what) =>
  Refusal.ofField('bad_reference', fieldName, `There is no such ${what}.`);

/** The records that a field names. It throws if one of them doesn't exist. */
export async function referenced(query, ids, fieldName, what) {
  const wanted = [ids].flat().filter(Boolean);
  const rows = await rowsWhereIn(query, 'id', wanted);
  if (rows.length < wanted.length) throw unknownReference(fieldName, what);
  return rows;
}

/** Throws if a record other than `ownId` matches `where`. */
export async function requireUnique(query, { where, ownId, fieldName, message }) {
  const other = await query.where(where).first('id');
  if (other && other.id !== ownId) throw Refusal.ofField('duplicate', fieldName, message);
}
