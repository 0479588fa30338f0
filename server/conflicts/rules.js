import { found } from '../access/visibility.js';
import { referenced } from '../core/references.js';
import { insertRecord } from '../db/rows.js';
import { pairKey, reviewConflicts } from './announce.js';

/** The version that a revised permit has in force may be of another type than its latest. */
const reviewPermitsOf = (tx, typeIds) =>
  reviewConflicts(tx, (permits) =>
    permits.where((any) => any.whereIn('typeId', typeIds).orWhere('version', '>', 1)),
  );

/** A pair of types has one rule, so setting it again changes its level. */
export async function setConflictRule(tx, { typeIds, level }) {
  await referenced(tx.db('permitTypes'), [...new Set(typeIds)], 'typeIds', 'permit type');
  const id = pairKey(...typeIds);
  await tx.db('conflictRules').where({ id }).delete();
  const rule = await insertRecord(tx.db, 'conflictRules', { id, typeIds, level });
  tx.audit('conflict_rule.set', { subjectId: id, level });
  await reviewPermitsOf(tx, typeIds);
  return rule;
}

export async function removeConflictRule(tx, id) {
  const rule = found(await tx.db('conflictRules').where({ id }).first(), 'conflict rule');
  await tx.db('conflictRules').where({ id }).delete();
  tx.audit('conflict_rule.removed', { subjectId: id, level: rule.level });
  await reviewPermitsOf(tx, rule.typeIds);
  return rule;
}
