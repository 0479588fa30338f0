import { allowedHoursRefusal, enforce, hasRole, nameKey, Refusal } from '#rules';
import { differences } from '../core/audit.js';
import { referenced, requireUnique } from '../core/references.js';
import { columnOf, insertRecord, updateRecord } from '../db/rows.js';
import { searchTextOf } from '../db/search.js';
import { reshapeLocations } from '../locations/reshape.js';

const keysOf = (name) => ({ nameKey: nameKey(name), searchText: searchTextOf(name) });

export const locationIdsIn = (db, areaId) => db('locations').where({ areaId }).pluck('id');

async function stopOfPlant(db) {
  const stops = columnOf(await db('areas').select('stop'), 'stop');
  return stops.every((stop) => stop?.ofPlant) ? stops[0] : null;
}

/** An area comes into being, or back from the archive, when a location names it. */
export async function areaNamed(tx, name) {
  const known = await tx
    .db('areas')
    .where({ nameKey: nameKey(name) })
    .first();
  if (known?.archived) await updateArea(tx, known, { archived: false });
  if (known) return known;
  const area = await insertRecord(tx.db, 'areas', {
    name,
    ...keysOf(name),
    hazards: [],
    areaAuthorityIds: [],
    stop: await stopOfPlant(tx.db),
  });
  tx.audit('area.created', { subjectId: area.id, name });
  return area;
}

/** Only newly named people are checked, so that one who has since lost the role doesn't block other edits. */
export async function checkAuthorities(db, { areaAuthorityIds }, before) {
  const addedIds = areaAuthorityIds.filter((id) => !before?.areaAuthorityIds.includes(id));
  const added = await referenced(db('users'), addedIds, 'areaAuthorityIds', 'person');
  const unfit = added.find((person) => !hasRole(person, 'area_authority'));
  if (unfit)
    throw Refusal.ofField(
      'bad_reference',
      'areaAuthorityIds',
      `${unfit.name} does not have the area authority role.`,
    );
}

async function checkArchivable(db, { id, name, stop }) {
  if (stop) throw new Refusal('in_use', `${name} cannot be archived until its all-clear.`);
  const location = await db('locations').where({ areaId: id, archived: false }).first('name');
  if (location)
    throw new Refusal(
      'in_use',
      `${name} cannot be archived while ${location.name} lies in it. Archive or move that first.`,
    );
}

export async function updateArea(tx, before, changes) {
  const { db } = tx;
  const after = { ...before, ...changes };
  enforce(allowedHoursRefusal(after));
  await checkAuthorities(db, after, before);
  if (after.archived && !before.archived) await checkArchivable(db, before);
  await requireUnique(db('areas'), {
    where: { nameKey: nameKey(after.name) },
    ownId: before.id,
    fieldName: 'name',
    message: 'Another area already has this name.',
  });
  await reshapeLocations(tx, await locationIdsIn(db, before.id), () =>
    updateRecord(db, 'areas', before.id, { ...changes, ...keysOf(after.name) }),
  );
  tx.audit('area.changed', { subjectId: before.id, changes: differences(before, changes) });
}
