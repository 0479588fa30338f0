import { enforce, placeChanges, stopEvasionRefusal } from '#rules';
import { reviewConflicts } from '../conflicts/announce.js';
import { columnOf, rowsWhereIn } from '../db/rows.js';
import { notify } from '../notices/notify.js';
import { unfinishedPermits } from '../permits/load.js';
import { loadPlaces } from './places.js';

/**
 * Runs a change that can alter what these locations are or inherit. If one gains a hazard or moves while
 * permits are open there, their issuers and authorities are told.
 */
export async function reshapeLocations(tx, locationIds, change) {
  const { db } = tx;
  const permits = await rowsWhereIn(unfinishedPermits(db), 'locationId', locationIds);
  const busyIds = columnOf(permits, 'locationId');
  const before = await loadPlaces(db, busyIds);
  await change();
  const after = await loadPlaces(db, busyIds);

  for (const { id, number, locationId, issuerId } of permits) {
    const place = after.get(locationId);
    const was = before.get(locationId);
    enforce(stopEvasionRefusal(was, place));
    const news = placeChanges(was.areaId === place.areaId ? { ...was, area: place.area } : was, place);
    if (news.length === 0) continue;
    notify(tx, [issuerId, ...place.areaAuthorityIds], {
      permitId: id,
      urgent: true,
      message: `${news.join(' ')} Check that ${number} is still safe.`,
    });
  }
  for (const id of locationIds) tx.touch(id);
  await reviewConflicts(tx, (query) => query.whereIn('locationId', [...new Set(busyIds)]));
}
