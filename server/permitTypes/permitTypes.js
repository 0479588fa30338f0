import { addedDemands, nameKey, Refusal, signedDemands, stricterOf } from '#rules';
import { differences } from '../core/audit.js';
import { insertRecord, updateRecord } from '../db/rows.js';
import { searchTextOf } from '../db/search.js';
import { kindsNamed } from '../documents/kinds.js';
import { notify } from '../notices/notify.js';
import { touchPermits, unfinishedPermits } from '../permits/load.js';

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

/** What was signed stays as signed, and the issuer hears what the type now demands beyond it. */
async function announceTightening(tx, before, after) {
  const submitted = await unfinishedPermits(tx.db)
    .where({ typeId: before.id })
    .join('permitVersions', (on) =>
      on.on('permitId', 'permits.id').on('permitVersions.version', 'permits.version'),
    )
    .select('id', 'number', 'issuerId', 'content');
  for (const { id, number, issuerId, content } of submitted) {
    const added = addedDemands(...[before, after].map((type) => stricterOf(signedDemands(content), type)));
    if (added.length === 0) continue;
    await updateRecord(tx.db, 'permits', id, { tightenedSerial: tx.revision });
    notify(tx, [issuerId], {
      permitId: id,
      mailed: true,
      message: `${after.name} has stricter rules, which apply to ${number} from its next check-in or resume. ${added.join(' ')}`,
    });
  }
}

export async function updatePermitType(tx, before, changes) {
  await checkName(tx.db, changes, before);
  const after = await updateRecord(
    tx.db,
    'permitTypes',
    before.id,
    await rowOf(tx, { ...before, ...changes }),
  );
  await announceTightening(tx, before, after);
  tx.audit('permit_type.changed', { subjectId: before.id, changes: differences(before, changes) });
  await touchPermits(tx, (permits) => permits.where({ typeId: before.id }));
}
