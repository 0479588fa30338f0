import { placeOf } from '#rules';
import { columnOf, indexById, recordsById, rowsWhereIn } from '../db/rows.js';

/** The location rows with all their ancestors, by id. */
async function withAncestors(db, locations) {
  const known = indexById(locations);
  for (let level = locations; level.length > 0;) {
    const missing = columnOf(level, 'parentId').filter((id) => !known.has(id));
    level = await rowsWhereIn(db('locations'), 'id', missing);
    for (const location of level) known.set(location.id, location);
  }
  return known;
}

/** The places of these location rows, by id. */
export async function placesOf(db, locations) {
  const known = await withAncestors(db, locations);
  const areas = await recordsById(db, 'areas', columnOf(locations, 'areaId'));
  const ancestorsOf = ({ parentId }) =>
    parentId ? [...ancestorsOf(known.get(parentId)), known.get(parentId)] : [];
  return indexById(
    locations.map((location) => ({
      ...placeOf(location, ancestorsOf(location), areas.get(location.areaId)),
      revision: location.revision,
    })),
  );
}

export const loadPlaces = async (db, ids) => placesOf(db, await rowsWhereIn(db('locations'), 'id', ids));

export const loadPlace = async (db, id) => (await loadPlaces(db, [id])).get(id);

/** The locations and everything below them, as rows of { rootId, id, depth }. */
export const subtreesOf = (db, rootIds) =>
  db
    .withRecursive('subtree', ['rootId', 'id', 'depth'], (tree) =>
      tree
        .select('id', 'id', db.raw('0'))
        .from('locations')
        .whereIn('id', rootIds)
        .unionAll((below) =>
          below
            .select('subtree.rootId', 'locations.id', db.raw('subtree.depth + 1'))
            .from('subtree')
            .join('locations', 'locations.parentId', 'subtree.id'),
        ),
    )
    .from('subtree');

/** Marks a change in who is at a place, which also counts towards the limits of the locations above it. */
export async function touchOccupancy(tx, place) {
  const limited = tx.db('locations').whereNotNull('maxPersons').select('id');
  tx.touch(place.id, ...columnOf(await rowsWhereIn(limited, 'id', columnOf(place.ancestors, 'id')), 'id'));
}

/** A location as it was signed, under its area's present name if the area has only been renamed since. */
export async function allowingForRename(db, signed, place) {
  if (signed.area === place.area) return signed;
  const events = await db('events').where({ subjectId: place.areaId, type: 'area.changed' }).select('data');
  return events.some(({ data }) => data.changes.name?.from === signed.area)
    ? { ...signed, area: place.area }
    : signed;
}
