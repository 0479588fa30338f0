import { locationSchema } from '#rules';
import { contactsFor, found, placeFor } from '../access/visibility.js';
import { filter, whereGiven } from '../db/paging.js';
import { rowsWhereIn } from '../db/rows.js';
import { archivedFilter, registryRoutes } from '../http/registry.js';
import { contactsOf } from '../people/load.js';
import { createLocation, updateLocation } from './locations.js';
import { loadPlace } from './places.js';

export const locationsQuery = (db) =>
  db('locations').join('areas', 'areas.id', 'locations.areaId').select('locations.*', 'areas.name as area');

async function detail({ db, user }, { id, connectedIds }) {
  const place = await loadPlace(db, id);
  return {
    place: placeFor(user, place),
    authorities: contactsFor(user, await contactsOf(db, place.areaAuthorityIds)),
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
      locationsQuery(db).modify(whereGiven, { archived, areaId, parentId }),
    find: async ({ db }, id) => found(await locationsQuery(db).where('locations.id', id).first(), 'location'),
    present: (_scope, rows) => rows.map(({ searchText, tagKey, ...location }) => location),
    detail,
    create: createLocation,
    update: updateLocation,
  });
}
