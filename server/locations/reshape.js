import { enforce, placeChanges, stopEvasionRefusal } from '#rules';
import { redirectMuster } from '../areas/muster.js';
import { reviewConflicts } from '../conflicts/announce.js';
import { busyNear } from '../conflicts/neighbours.js';
import { columnOf, rowsWhereIn } from '../db/rows.js';
import { standingFailures } from '../gas/load.js';
import { notify } from '../notices/notify.js';
import { crewsOf } from '../permits/crews.js';
import { unfinishedPermits } from '../permits/load.js';
import { loadPlaces } from './places.js';

/**
 * Runs a change that can alter what these locations are or inherit. If one gains a hazard, moves or gets another
 * muster point while permits are open there, their crews, issuers and authorities are told.
 */
export async function reshapeLocations(tx, locationIds, change) {
  const { db } = tx;
  const permits = await rowsWhereIn(unfinishedPermits(db), 'locationId', locationIds);
  const busyIds = columnOf(permits, 'locationId');
  const reshaped = new Set(locationIds);
  const foulIds = columnOf(await standingFailures(db), 'locationId').filter((id) => reshaped.has(id));
  // Work and bad air reach their neighbours, both the old ones and the new.
  const loadAndTouchNear = async () => {
    const places = await loadPlaces(db, [...busyIds, ...foulIds]);
    for (const id of await busyNear(tx, [...places.values()])) tx.touch(id);
    return places;
  };
  const before = await loadAndTouchNear();
  await change();
  const after = await loadAndTouchNear();

  const crewOf = await crewsOf(db, permits);
  for (const permit of permits) {
    const { id, number, locationId, issuerId } = permit;
    const place = after.get(locationId);
    const was = before.get(locationId);
    enforce(stopEvasionRefusal(was, place));
    const news = placeChanges(was.areaId === place.areaId ? { ...was, area: place.area } : was, place);
    if (news.length === 0) continue;
    notify(tx, [issuerId, ...place.areaAuthorityIds, ...crewOf(permit)], {
      permitId: id,
      urgent: true,
      message: `${news.join(' ')} Check that ${number} is still safe.`,
    });
  }
  const redirected = [...after.values()].filter(
    ({ id, stop, musterPoint }) => stop && musterPoint !== before.get(id).musterPoint,
  );
  for (const areaId of new Set(columnOf(redirected, 'areaId'))) await redirectMuster(tx, areaId);
  for (const id of locationIds) tx.touch(id);
  await reviewConflicts(tx, (query) => query.whereIn('locationId', [...new Set(busyIds)]));
}
