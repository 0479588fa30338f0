import { alertsQuery, unresolved } from '../alerts/load.js';
import { withConflicts } from '../conflicts/load.js';
import { eachInTurn } from '../core/turns.js';
import { chunksOf, columnOf, groupBy } from '../db/rows.js';
import { loadPlaces, subtreesOf } from '../locations/places.js';
import { insideAt, livePermitsAt } from '../permits/live.js';
import { completePermits } from '../permits/load.js';
import { withCheckOutsSinceStop } from '../presence/load.js';

const SITES_PER_BATCH = 100;

/** For each of these places that has a limit, the people at it and below it. */
async function occupantsOf(db, places) {
  const limitedIds = columnOf(
    places.filter(({ maxPersons }) => maxPersons != null),
    'id',
  );
  if (limitedIds.length === 0) return () => [];
  const subtrees = await subtreesOf(db, limitedIds);
  const inside = await insideAt(
    db,
    db('checkIns')
      .join('permits', 'permits.id', 'checkIns.permitId')
      .join('users', 'users.id', 'checkIns.userId')
      .select('checkIns.*', 'users.name', 'permits.locationId', 'permits.companyId as permitCompanyId'),
    columnOf(subtrees, 'id'),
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
  const rows = (await livePermitsAt(db, locationIds)).sort((a, b) => a.number.localeCompare(b.number));
  const permits = await withCheckOutsSinceStop(db, await completePermits(scope, rows, places));
  const permitsAt = groupBy(await withConflicts(scope, permits, { level: 'block' }), 'locationId');
  const alertsAt = groupBy(
    await alertsQuery(db).modify(unresolved).whereIn('alerts.locationId', locationIds),
    'locationId',
  );
  const occupantsAt = await occupantsOf(db, [...places.values()]);
  return [...places.values()].map((place) => ({
    id: place.id,
    revision: place.revision,
    place,
    permits: permitsAt(place.id),
    alerts: alertsAt(place.id),
    occupants: occupantsAt(place.id),
  }));
}

/**
 * A site is a location with everything that is live there: unfinished permits, people and unresolved alerts. Of
 * their conflicts, its permits have only the blocks.
 */
export async function loadSites(scope, locationIds) {
  const batches = [];
  await eachInTurn(chunksOf([...new Set(locationIds)], SITES_PER_BATCH), async (ids) =>
    batches.push(await loadBatch(scope, ids)),
  );
  return batches.flat();
}
