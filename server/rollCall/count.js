import { enforce, onlyFor, Refusal, rollCallOf, toIso, toMs } from '#rules';
import { boardRowFor, found } from '../access/visibility.js';
import { locationIdsIn } from '../areas/areas.js';
import { boardRowOf } from '../board/row.js';
import { whereGiven } from '../db/paging.js';
import { columnOf, rowsWhereIn, updateRecord } from '../db/rows.js';
import { livePermitsAt } from '../permits/live.js';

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

const checkInsWithPlace = (db) =>
  db('checkIns')
    .join('users', 'users.id', 'checkIns.userId')
    .join('permits', 'permits.id', 'checkIns.permitId')
    .join('locations', 'locations.id', 'permits.locationId')
    .join('areas', 'areas.id', 'locations.areaId')
    .select('checkIns.id', 'userId', 'users.name', 'locationId', 'countedFrom');

/**
 * Ticks a person off at the muster point, or takes the tick back. It doesn't check them out. `at` is when the tick
 * was made, for one that may have waited on a device.
 */
export async function countPerson(tx, { checkInId, counted, at }) {
  const { db, user } = tx;
  enforce(user.external && onlyFor('plant staff'));
  const { id, userId, name, locationId, countedFrom } = found(
    await checkInsWithPlace(db).where('checkIns.id', checkInId).first(),
    'check-in',
  );
  if (at && countedFrom && toMs(at) < toMs(countedFrom))
    throw new Refusal('wrong_state', `The count has started again since your tick for ${name}.`);
  const tick = counted
    ? { countedAt: toIso(tx.now), countedByName: user.name }
    : { countedAt: null, countedByName: null };
  await updateRecord(db, 'checkIns', id, tick);
  tx.audit(counted ? 'roll_call.counted' : 'roll_call.uncounted', { subjectId: id, userId });
  tx.touch(locationId);
  return { checkInId, ...tick };
}

/** Clears the ticks in one area or, without one, everywhere. */
export async function restartRollCall(tx, areaId) {
  const { db } = tx;
  await db('areas')
    .modify(whereGiven, { id: areaId })
    .update({ countedFrom: toIso(tx.now) });
  const withTick = db('checkIns').whereNotNull('countedAt').select('id');
  const locationIds = await (areaId ? locationIdsIn(db, areaId) : db('locations').pluck('id'));
  const ticked = await rowsWhereIn(
    withTick,
    'permitId',
    columnOf(await livePermitsAt(db, locationIds), 'id'),
  );
  for (const { id } of ticked) await countPerson(tx, { checkInId: id, counted: false });
  return { cleared: ticked.length };
}
