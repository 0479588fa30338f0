import { isFinished, isLapsed, UNFINISHED_STATES } from '#rules';
import { visibleRows } from '../access/visibility.js';
import { pageOf, whereGiven } from '../db/paging.js';
import { columnOf, indexById, rowsWhereIn } from '../db/rows.js';
import { loadPlaces } from '../locations/places.js';
import { searchPermits } from './search.js';

const summariesQuery = (db) =>
  db('permits')
    .join('permitTypes', 'permitTypes.id', 'permits.typeId')
    .join('locations', 'locations.id', 'permits.locationId')
    .join('areas', 'areas.id', 'locations.areaId')
    .join('companies', 'companies.id', 'permits.companyId')
    .select(
      'permits.*',
      'permitTypes.name as typeName',
      'permitTypes.icon as typeIcon',
      'locations.name as locationName',
      'locations.tag as locationTag',
      'areas.name as areaName',
      'companies.name as companyName',
    );

const summaryOf = (
  { searchText, typeName, typeIcon, locationName, locationTag, areaName, companyName, ...permit },
  within = [],
) => ({
  ...permit,
  type: { id: permit.typeId, name: typeName, icon: typeIcon },
  location: { id: permit.locationId, name: locationName, tag: locationTag, area: areaName, within },
  company: { id: permit.companyId, name: companyName },
});

/** Gives the type, location and company of each finished permit as its last version names them. */
async function namesOfFinished(db, rows) {
  const lastVersions = db('permits')
    .join('permitVersions', (on) =>
      on.on('permitId', 'permits.id').on('permitVersions.version', 'permits.version'),
    )
    .select('id', 'content');
  const contents = indexById(await rowsWhereIn(lastVersions, 'id', columnOf(rows.filter(isFinished), 'id')));
  return (permitId) => {
    if (!contents.has(permitId)) return {};
    const { type, location, company } = contents.get(permitId).content;
    const { id, name, tag, area, within } = location;
    return {
      type: { id: type.id, name: type.name, icon: type.icon },
      location: { id, name, tag, area, within: tag ? [] : within },
      company: { id: company.id, name: company.name },
    };
  };
}

/** `awaited` maps the id of each permit that waits for this user to the action that it waits for. */
export async function listPermits({ db, user, now }, filters, awaited) {
  const query = db('permits')
    .select('id', 'createdAt')
    .modify(visibleRows, user, 'permits.companyId')
    .modify(whereGiven, {
      'permits.locationId': filters.locationId,
      'permits.companyId': filters.companyId,
      'permits.typeId': filters.typeId,
    });
  await searchPermits(db, query, filters.q);
  if (filters.state) query.whereIn('permits.state', filters.state);
  if (filters.view === 'waiting') query.whereIn('permits.id', [...awaited.keys()]);
  if (filters.view === 'mine') {
    const performed = db('permitPerformers').where({ userId: user.id }).select('permitId');
    query.where((mine) => mine.whereIn('permits.id', performed).orWhere('permits.issuerId', user.id));
  }

  const { items, next } = await pageOf(query, filters, {
    table: 'permits',
    by: 'createdAt',
    direction: 'desc',
  });
  // The page is chosen from an index alone, and only its rows are read whole.
  const rows = indexById(await summariesQuery(db).whereIn('permits.id', columnOf(items, 'id')));
  const untagged = [...rows.values()].filter(({ locationTag }) => !locationTag);
  const places = await loadPlaces(db, columnOf(untagged, 'locationId'));
  const namesOf = await namesOfFinished(db, [...rows.values()]);
  return {
    items: items
      .map(({ id }) => rows.get(id))
      .map((row) => ({
        ...summaryOf(row, places.get(row.locationId)?.within),
        ...namesOf(row.id),
        lapsed: isLapsed(row, now),
        waitingFor: awaited.get(row.id) ?? null,
      })),
    next,
  };
}

export async function countPermits({ db, user }, awaited) {
  const rows = await db('permits')
    .modify(visibleRows, user, 'companyId')
    .whereIn('state', UNFINISHED_STATES)
    .groupBy('state')
    .select('state')
    .count({ count: '*' });
  const countOf = (state) => Number(rows.find((row) => row.state === state)?.count ?? 0);
  return {
    waiting: awaited.size,
    ...Object.fromEntries(UNFINISHED_STATES.map((state) => [state, countOf(state)])),
  };
}
