import { toIso, toMs } from './plantTime.js';
import { CLOCK_SLACK_MS, clampTime } from './queued.js';

// Presence is worked out from facts, each with its own time and a `serial` that orders those of one instant.
//   check-in:  { id, permitId, version, inAt, receivedAt, serial, byId, unauthorised, timeUnconfirmed }
//   check-out: { checkInId?, checkedInAt?, permitId, at, receivedAt, serial, byId, reason }
// A check-out that names a check-in also carries that one's time. A sign-off may name none.

/** A check-in whose clock can't be believed is stored at the time when it arrived, and so counts as the latest. */
const hasNoOwnTime = (checkIn) => Boolean(checkIn.timeUnconfirmed) && checkIn.inAt === checkIn.receivedAt;

/** Whether a check-out's time is fit to end more than the check-in that it names. */
export const isTimed = ({ at, checkedInAt, receivedAt }) =>
  toMs(at) >= toMs(checkedInAt ?? at) && toMs(at) <= toMs(receivedAt) + CLOCK_SLACK_MS;

const timeOut = ({ at, checkedInAt, receivedAt }) =>
  clampTime(toMs(at), checkedInAt ? toMs(checkedInAt) : -Infinity, toMs(receivedAt));

const byPlace = (a, b) => a.place.map((value, index) => value - b.place[index]).find(Boolean) ?? 0;

/** The facts in the order in which they happened. A check-out with no usable time follows its check-in directly. */
function inOrder(checkIns, checkOuts) {
  const placeOf = ({ inAt, serial }) => [toMs(inAt), serial ?? 0];
  const leavings = checkOuts.flatMap((checkOut) => {
    const named = checkIns.find(({ id }) => id === checkOut.checkInId);
    const own = [timeOut(checkOut), checkOut.serial ?? 0];
    const isAfterNamed = !named || byPlace({ place: own }, { place: placeOf(named) }) > 0;
    if (isTimed(checkOut) && isAfterNamed) return { checkOut, place: [...own, 1, 0] };
    return named ? { checkOut, place: [...placeOf(named), 1, own[1]] } : [];
  });
  return [...checkIns.map((checkIn) => ({ checkIn, place: [...placeOf(checkIn), 0, 0] })), ...leavings].sort(
    byPlace,
  );
}

/** `namedId` is the visit that the check-in which it names began or joined. */
const ends = (checkOut, visit, namedId) =>
  namedId === visit.id || (isTimed(checkOut) && checkOut.permitId === visit.permitId);

/** Checking in again adds nothing, unless it puts right a stay that was unauthorised or under another version. */
const continues = (visit, checkIn) =>
  checkIn.permitId === visit.permitId &&
  checkIn.version === visit.version &&
  (checkIn.unauthorised || !visit.unauthorised);

const endedBy = ({ receivedAt, byId, reason }, at) => ({
  outAt: toIso(at),
  outReceivedAt: receivedAt,
  outById: byId,
  outReason: reason ?? null,
});

const OPEN = { joinedId: null, outAt: null, outReceivedAt: null, outById: null, outReason: null };

function follow(checkIns, checkOuts) {
  const visits = new Map();
  let current = null;
  let last = null;
  for (const { checkIn, checkOut } of inOrder(checkIns, checkOuts)) {
    if (checkOut) {
      const namedId = visits.get(checkOut.checkInId)?.joinedId ?? checkOut.checkInId;
      if (!current || !ends(checkOut, current, namedId)) continue;
      Object.assign(last, endedBy(checkOut, timeOut(checkOut)));
      current = null;
    } else if (current && continues(current, checkIn)) {
      visits.set(checkIn.id, { ...OPEN, joinedId: current.id, outAt: checkIn.inAt });
    } else {
      const reason = current?.permitId === checkIn.permitId ? 'Checked in again' : 'Checked in elsewhere';
      if (current) Object.assign(last, endedBy({ ...checkIn, reason }, checkIn.inAt));
      else if (last?.outAt > checkIn.inAt) last.outAt = checkIn.inAt;
      [current, last] = [checkIn, { ...OPEN }];
      visits.set(checkIn.id, last);
    }
  }
  return visits;
}

/**
 * One person's visits, whatever the order in which their facts arrived. For each check-in, by id, it gives how its
 * visit ended, or in `joinedId` the check-in whose visit it is part of. At most one visit is open.
 */
export function visitsOf({ checkIns, checkOuts }) {
  // A stay with no usable time at either end could lie anywhere in the day, so it ends no other.
  const isAdrift = (checkIn) => {
    const own = checkOuts.filter(({ checkInId }) => checkInId === checkIn.id);
    return hasNoOwnTime(checkIn) && own.length > 0 && !own.some(isTimed);
  };
  const placed = checkIns.filter((checkIn) => !isAdrift(checkIn));
  const groups = [placed, ...checkIns.filter(isAdrift).map((checkIn) => [checkIn])];
  return new Map(groups.flatMap((group) => [...follow(group, checkOuts)]));
}
