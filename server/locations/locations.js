import { allowedHoursRefusal, bareTag, coordinatesRefusal, enforce, LIMITS, nameKey, Refusal } from '#rules';
import { areaNamed, checkAuthorities } from '../areas/areas.js';
import { differences } from '../core/audit.js';
import { referenced, requireUnique } from '../core/references.js';
import { columnOf, insertRecord, updateRecord } from '../db/rows.js';
import { searchTextOf } from '../db/search.js';
import { unfinishedPermits } from '../permits/load.js';
import { loadPlace, subtreesOf, touchOccupancy } from './places.js';
import { reshapeLocations } from './reshape.js';

export const locationRowOf = ({ area, ...location }, areaId) => ({
  ...location,
  areaId,
  tagKey: location.tag ? nameKey(location.tag) : null,
  searchText: searchTextOf(location.name, location.tag, location.tag && bareTag(location.tag)),
});

/** `levels` is how deep the tree would be where the location, with what lies below it, is put. */
export function nestingRefusal(location, parent, { isInsideItself, isInOtherArea, levels }) {
  const refusal = (code, message) => Refusal.ofField(code, 'parentId', message);
  if (isInsideItself) return refusal('bad_reference', 'A location cannot lie inside itself.');
  if (isInOtherArea)
    return refusal(
      'bad_reference',
      `${parent.name} is in ${parent.area}, so what lies inside it must be too.`,
    );
  if (parent.archived && !location.archived) return refusal('archived', `${parent.name} is archived.`);
  return levels > LIMITS.treeDepth
    ? refusal('bad_reference', `Locations can be nested at most ${LIMITS.treeDepth} deep.`)
    : null;
}

/** `subtree` is the location and what lies below it, as rows of { id, depth }. */
async function checkParent(db, location, areaId, subtree) {
  const { parentId } = location;
  if (!parentId) return;
  await referenced(db('locations'), parentId, 'parentId', 'parent location');
  const parent = await loadPlace(db, parentId);
  const height = subtree.reduce((deepest, { depth }) => Math.max(deepest, depth), 0) + 1;
  enforce(
    nestingRefusal(location, parent, {
      isInsideItself: subtree.some(({ id }) => id === parentId),
      isInOtherArea: parent.areaId !== areaId,
      levels: parent.ancestors.length + 1 + height,
    }),
  );
}

async function checkLocation({ db }, location, before) {
  enforce(allowedHoursRefusal(location));
  enforce(coordinatesRefusal(location, before));
  await checkAuthorities(db, location, before);
  await referenced(
    db('locations').whereNot({ id: before?.id ?? '' }),
    location.connectedIds,
    'connectedIds',
    'other location',
  );
  if (location.tag) {
    const message = `Another location already has the tag ${location.tag}.`;
    await requireUnique(db('locations'), {
      where: { tagKey: nameKey(location.tag) },
      ownId: before?.id,
      fieldName: 'tag',
      message,
    });
  }
}

async function checkArchivable(db, { id, name }) {
  const permit = await unfinishedPermits(db).where({ locationId: id }).first();
  if (permit)
    throw new Refusal('in_use', `${name} cannot be archived until ${permit.number} is closed or cancelled.`);
  const child = await db('locations').where({ parentId: id, archived: false }).first();
  if (child)
    throw new Refusal(
      'in_use',
      `${name} cannot be archived while ${child.name} lies inside it. Archive or move that first.`,
    );
}

/** A pipe or a drain has two ends, so both locations list each other. */
async function mirrorConnections(tx, id, before, after) {
  const changedIds = [...before, ...after].filter(
    (otherId) => before.includes(otherId) !== after.includes(otherId),
  );
  for (const other of await tx.db('locations').whereIn('id', changedIds)) {
    const rest = other.connectedIds.filter((connectedId) => connectedId !== id);
    await updateRecord(tx.db, 'locations', other.id, {
      connectedIds: after.includes(other.id) ? [...rest, id] : rest,
    });
    tx.touch(other.id);
  }
}

export async function createLocation(tx, location) {
  await checkLocation(tx, location);
  const area = await areaNamed(tx, location.area);
  await checkParent(tx.db, location, area.id, []);
  const { id } = await insertRecord(tx.db, 'locations', locationRowOf(location, area.id));
  await mirrorConnections(tx, id, [], location.connectedIds);
  tx.audit('location.created', { subjectId: id, ...location });
  tx.touch(id);
  return id;
}

/** `before` is the location's row with its `area` by name. What lies below it moves with it. */
export async function updateLocation(tx, before, changes) {
  const { db } = tx;
  const { id } = before;
  const after = { ...before, ...changes };
  // Moving under a new parent is moving into the parent's area.
  if (changes.parentId && !changes.area)
    after.area = (await loadPlace(db, changes.parentId))?.area ?? after.area;

  await checkLocation(tx, after, before);
  if (after.archived && !before.archived) await checkArchivable(db, before);
  const area = await areaNamed(tx, after.area);
  const subtree = await subtreesOf(db, [id]);
  await checkParent(db, after, area.id, subtree);

  await touchOccupancy(tx, await loadPlace(db, id));
  await reshapeLocations(tx, columnOf(subtree, 'id'), async () => {
    await updateRecord(db, 'locations', id, locationRowOf(after, area.id));
    await db('locations').whereIn('id', columnOf(subtree, 'id')).update({ areaId: area.id });
    await mirrorConnections(tx, id, before.connectedIds, after.connectedIds);
  });
  await touchOccupancy(tx, await loadPlace(db, id));
  tx.audit('location.changed', { subjectId: id, changes: differences(before, changes) });
}
