import { liesIn, locationSchema } from '#rules';
import { authoritiesFor } from '../access/colleagues.js';
import { found, placeFor } from '../access/visibility.js';
import { filter, whereGiven } from '../db/paging.js';
import { rowsWhereIn } from '../db/rows.js';
import { standingFailures } from '../gas/load.js';
import { archivedFilter, registryRoutes } from '../http/registry.js';
import { createLocation, updateLocation } from './locations.js';
import { loadPlace } from './places.js';

export const locationsQuery = (db) =>
  db('locations').join('areas', 'areas.id', 'locations.areaId').select('locations.*', 'areas.name as area');

async function detail(scope, { id, connectedIds }) {
  const { db, user } = scope;
  const place = await loadPlace(db, id);
  const failure = (await standingFailures(db)).find(({ locationId }) => liesIn(place, locationId));
  return {
    failedGasTest: failure && {
      locationId: failure.locationId,
      locationName: failure.locationName,
      faults: failure.faults,
    },
    place: placeFor(user, place),
    authorities: await authoritiesFor(scope, place),
    connected: await rowsWhereIn(db('locations').select('id', 'name', 'tag'), 'id', connectedIds),
  };
}

export default function locationRoutes(route, core) {
  registryRoutes(route, core, {
    path: '/locations',
    noun: 'a location',
    schema: locationSchema,
    keepers: ['administrator'],
    filters: { ...archivedFilter, areaId: filter.id('area'), parentId: filter.id('parent location') },
    order: { table: 'locations', by: 'searchText' },
    list: ({ db }, { areaId, parentId, archived = false }) =>
      locationsQuery(db).modify(whereGiven, { 'locations.archived': archived, areaId, parentId }),
    find: async ({ db }, id) => found(await locationsQuery(db).where('locations.id', id).first(), 'location'),
    present: (_scope, rows) => rows.map(({ searchText, tagKey, ...location }) => location),
    detail,
    create: createLocation,
    update: updateLocation,
  });
}
