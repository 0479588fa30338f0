import { alertInWords, isFinished, isOnBoard, termsOf } from '#rules';
import { alertsQuery, unresolved } from '../alerts/load.js';
import { withConflicts } from '../conflicts/load.js';
import { eachInTurn } from '../core/turns.js';
import { chunksOf, columnOf, groupBy } from '../db/rows.js';
import { standingFailures } from '../gas/load.js';
import { loadPlaces, subtreesOf } from '../locations/places.js';
import { livePermitsAt, visitsAt } from '../permits/live.js';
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
  const inside = await visitsAt(db, columnOf(subtrees, 'id'));
  const [below, at] = [groupBy(subtrees, 'rootId'), groupBy(inside, 'locationId')];
  return (rootId) =>
    below(rootId)
      .flatMap(({ id }) => at(id))
      .sort((a, b) => a.inAt.localeCompare(b.inAt) || a.serial - b.serial);
}

/** The earlier versions under which people are still inside, each as a permit of its own that allows no work. */
async function formerVersionsOf(scope, rows, permits, failures) {
  const former = permits.flatMap((permit, index) => {
    const left = permit.checkIns.filter(({ leftBehind }) => leftBehind);
    return permit.versions
      .filter(({ version }) => columnOf(left, 'version').includes(version))
      .map(({ version, content }) => ({
        ...rows[index],
        ...termsOf(content),
        ...{ version, approvedVersion: version, stateReason: null, leftBehind: true },
        state: isFinished(permit) ? permit.state : 'suspended',
      }));
  });
  return (await completePermits(scope, former, { failures })).map((permit) => ({
    ...permit,
    conflicts: [],
    checkIns: permit.checkIns.filter(({ version }) => version === permit.version),
  }));
}

async function permitsAmong(scope, knownPlaces, failures) {
  const { db } = scope;
  const [stoppedSince] = [...knownPlaces.values()].flatMap(({ stop }) => stop?.at ?? []).sort();
  const rows = await livePermitsAt(db, [...knownPlaces.keys()], stoppedSince);
  const elsewhere = columnOf(rows, 'locationId').filter((id) => !knownPlaces.has(id));
  const places = new Map([...knownPlaces, ...(await loadPlaces(db, elsewhere))]);
  const permits = await completePermits(scope, rows, { places, failures });
  const present = (await withCheckOutsSinceStop(db, permits))
    .map((permit) => ({ ...permit, checkIns: permit.checkIns.filter(({ leftBehind }) => !leftBehind) }))
    .filter((permit) => !isFinished(permit) || isOnBoard(permit));
  return [
    ...(await withConflicts(scope, present, { level: 'block' })),
    ...(await formerVersionsOf(scope, rows, permits, failures)),
  ].sort((a, b) => a.number.localeCompare(b.number));
}

/** The unresolved alerts at these locations, each with its `words` as plant staff read them. */
export async function alertsAt(scope, locationIds) {
  const alerts = await alertsQuery(scope.db).modify(unresolved).whereIn('alerts.locationId', locationIds);
  return alerts.map((alert) => ({ ...alert, words: alertInWords(alert, scope) }));
}

async function loadBatch(scope, locationIds, failures) {
  const { db } = scope;
  const places = await loadPlaces(db, locationIds);
  const permitsAt = groupBy(await permitsAmong(scope, places, failures), 'locationId');
  const alertsOf = groupBy(await alertsAt(scope, locationIds), 'locationId');
  const occupantsAt = await occupantsOf(db, [...places.values()]);
  return [...places.values()].map((place) => ({
    id: place.id,
    revision: place.revision,
    place,
    permits: permitsAt(place.id),
    alerts: alertsOf(place.id),
    occupants: occupantsAt(place.id),
    failedGasTest: failures.find(({ locationId }) => locationId === place.id),
  }));
}

/**
 * A site is a location with everything that is live there: unfinished permits, people, unresolved alerts and a gas
 * test that failed. Of their conflicts, its permits have only the blocks.
 */
export async function loadSites(scope, locationIds) {
  if (locationIds.length === 0) return [];
  const failures = await standingFailures(scope.db);
  const batches = [];
  await eachInTurn(chunksOf([...new Set(locationIds)], SITES_PER_BATCH), async (ids) =>
    batches.push(await loadBatch(scope, ids, failures)),
  );
  return batches.flat();
}
