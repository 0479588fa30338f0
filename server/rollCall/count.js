import { enforce, onlyFor, Refusal, rollCallOf, toIso, toMs } from '#rules';
import { boardRowFor, found } from '../access/visibility.js';
import { locationIdsIn } from '../areas/areas.js';
import { boardRowOf } from '../board/row.js';
import { whereGiven } from '../db/paging.js';
import { columnOf, rowsWhereIn, updateRecord } from '../db/rows.js';
import { livePermitsAt, locationIdOfVisit } from '../permits/live.js';
import { loadVisit } from '../presence/load.js';

/** The roll as the user may see it, in one area or of some companies if those are given. */
export function rollCallFor(mirror, user, { areaId, companyIds }) {
  const isOfCompanies = ({ companyId }) => !companyIds || companyIds.includes(companyId);
  const hasAny = ({ checkIns, checkedOut }) =>
    checkIns.some(isOfCompanies) || checkedOut?.some(isOfCompanies);
  const sites = [...mirror.busySites()].filter(
    ({ permits, place }) => (!areaId || place.areaId === areaId) && permits.some(hasAny),
  );
  const roll = rollCallOf(sites.map((site) => boardRowFor(user, boardRowOf(site)))).filter(isOfCompanies);
  return { people: roll.filter(({ outAt }) => !outAt), checkedOut: roll.filter(({ outAt }) => outAt) };
}

async function storeTick(tx, { id, userId }, { counted, tickedAt }) {
  const tick = counted
    ? { countedAt: tickedAt, countedByName: tx.user.name }
    : { countedAt: null, countedByName: null };
  await updateRecord(tx.db, 'checkIns', id, { ...tick, tickedAt });
  tx.audit(counted ? 'roll_call.counted' : 'roll_call.uncounted', { subjectId: id, userId, tickedAt });
  tx.touch(await locationIdOfVisit(tx.db, id));
  return tick;
}

/**
 * Ticks a person off at the muster point, or takes the tick back. It doesn't check them out. `at` is when the tick
 * was made, for one that may have waited on a device, and the one that was made last stands.
 */
export async function countPerson(tx, { checkInId, counted, at }) {
  const { db, user, now } = tx;
  enforce(user.external && onlyFor('plant staff'));
  const visit = found(await loadVisit(db, checkInId), 'check-in');
  const { countedFrom } = await db('locations')
    .join('areas', 'areas.id', 'locations.areaId')
    .where('locations.id', await locationIdOfVisit(db, visit.id))
    .first('countedFrom');
  const tickedAt = toIso(Math.min(toMs(at ?? now), now));
  if (at && tickedAt < countedFrom)
    throw new Refusal('wrong_state', `The count has started again since your tick for ${visit.name}.`);
  const { countedAt, countedByName } =
    at && tickedAt < visit.tickedAt ? visit : await storeTick(tx, visit, { counted, tickedAt });
  return { checkInId, countedAt, countedByName };
}

/** Clears the ticks in one area or, without one, everywhere. */
export async function restartRollCall(tx, areaId) {
  const { db } = tx;
  await db('areas')
    .modify(whereGiven, { id: areaId })
    .update({ countedFrom: toIso(tx.now) });
  const withTick = db('checkIns').whereNotNull('countedAt').select('id', 'userId');
  const locationIds = await (areaId ? locationIdsIn(db, areaId) : db('locations').pluck('id'));
  const ticked = await rowsWhereIn(
    withTick,
    'permitId',
    columnOf(await livePermitsAt(db, locationIds), 'id'),
  );
  for (const visit of ticked) await storeTick(tx, visit, { counted: false, tickedAt: toIso(tx.now) });
  return { cleared: ticked.length };
}
