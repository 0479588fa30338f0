import { columnOf, indexById, rowsWhereIn } from '../db/rows.js';
import { placesOf } from '../locations/places.js';
import { unfinishedPermits } from '../permits/load.js';
import { activeHoldersOf } from './load.js';

/**
 * What is stranded without this person: where they are named, and nobody else who is named can sign. `leavingIds` are
 * others who are about to lose the role.
 */
export async function soleAuthorityOf(db, person, leavingIds = []) {
  const naming = (table) => db(table).where('areaAuthorityIds', 'like', `%"${person.id}"%`);
  const nearby = await db('locations')
    .where({ archived: false })
    .whereIn('areaId', naming('areas').select('id').union(naming('locations').select('areaId')))
    .orderBy('searchText');
  const others = indexById(
    await activeHoldersOf(db, 'area_authority').whereNotIn('id', [person.id, ...leavingIds]),
  );
  const places = await placesOf(db, nearby);
  const locations = [...places.values()]
    .filter(({ areaAuthorityIds: ids }) => ids.includes(person.id) && !ids.some((id) => others.has(id)))
    .map(({ id, name }) => ({ id, name }));
  const permits = await rowsWhereIn(
    unfinishedPermits(db).select('id', 'number', 'state', 'locationId').orderBy('createdAt'),
    'locationId',
    columnOf(locations, 'id'),
  );
  return {
    locations,
    permits: permits.map((permit) => ({ ...permit, locationName: places.get(permit.locationId).name })),
  };
}
