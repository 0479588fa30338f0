import { isFinished } from '#rules';
import { alertsQuery, unresolved } from '../alerts/load.js';
import { eachInTurn } from '../core/turns.js';
import { chunksOf, columnOf, groupBy, indexById, rowsWhereIn } from '../db/rows.js';
import { loadPlaces, subtreesOf } from '../locations/places.js';
import { completePermits, unfinishedPermits } from '../permits/load.js';

const SITES_PER_BATCH = 1000;

/** A check-in that was refused from a queue can put someone inside under a permit that has already ended. */
async function endedButOccupied(db) {
  const rows = await db('checkIns')
    .where({ unauthorised: true, outAt: null })
    .join('permits', 'permits.id', 'checkIns.permitId')
    .select('permits.*');
  return [...indexById(rows.filter(isFinished)).values()];
}

const livePermitsAt = async (db, locationIds, ended) => [
  ...(await rowsWhereIn(unfinishedPermits(db), 'locationId', locationIds)),
  ...ended.filter(({ locationId }) => locationIds.includes(locationId)),
];

/** For each of these places that has a limit, the people at it and below it. */
async function occupantsOf(db, places, ended) {
  const limitedIds = columnOf(
    places.filter(({ maxPersons }) => maxPersons != null),
    'id',
  );
  if (limitedIds.length === 0) return () => [];
  const subtrees = await subtreesOf(db, limitedIds);
  const inside = await rowsWhereIn(
    db('checkIns')
      .whereNull('checkIns.outAt')
      .join('permits', 'permits.id', 'checkIns.permitId')
      .join('users', 'users.id', 'checkIns.userId')
      .select('checkIns.*', 'users.name', 'permits.locationId', 'permits.companyId as permitCompanyId'),
    'checkIns.permitId',
    columnOf(await livePermitsAt(db, columnOf(subtrees, 'id'), ended), 'id'),
  );
  const [below, at] = [groupBy(subtrees, 'rootId'), groupBy(inside, 'locationId')];
  return (rootId) =>
    below(rootId)
      .flatMap(({ id }) => at(id))
      .sort((a, b) => a.receivedAt.localeCompare(b.receivedAt));
}

async function loadBatch(scope, locationIds) {
  const { db } = scope;
  const places = await loadPlaces(db, locationIds);
  const ended = await endedButOccupied(db);
  const rows = (await livePermitsAt(db, locationIds, ended)).sort((a, b) => a.number.localeCompare(b.number));
  const permitsAt = groupBy(await completePermits(scope, rows, places), 'locationId');
  const alertsAt = groupBy(
    await alertsQuery(db).modify(unresolved).whereIn('alerts.locationId', locationIds),
    'locationId',
  );
  const occupantsAt = await occupantsOf(db, [...places.values()], ended);
  return [...places.values()].map((place) => ({
    id: place.id,
    revision: place.revision,
    place,
    permits: permitsAt(place.id),
    alerts: alertsAt(place.id),
    occupants: occupantsAt(place.id),
  }));
}

/** A site is a location with everything that is live there: unfinished permits, people and unresolved alerts. */
export async function loadSites(scope, locationIds) {
  const batches = [];
  await eachInTurn(chunksOf([...new Set(locationIds)], SITES_PER_BATCH), async (ids) =>
    batches.push(await loadBatch(scope, ids)),
  );
  return batches.flat();
}
