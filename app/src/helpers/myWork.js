import {
  HOUR,
  isLapsed,
  openCheckIns,
  toMs,
  toPlantTime,
  UNFINISHED_STATES,
  WORKABLE_STATES,
} from '@work-permit/rules';

// Long enough for a break, and too short for yesterday's job to hide today's.
const AT_HAND_AFTER_LEAVING_MS = 2 * HOUR;

/** Sorts a performer's permits into the one at hand, the rest of today's and those still to come. */
export default function arrangeWork(permits, { user, now, utcOffsets }) {
  // A visit that a later version has left behind is shown apart from the permit.
  const isInside = (permit) =>
    openCheckIns(permit).some(({ userId, leftBehind }) => userId === user.id && !leftBehind);
  const hasCrewInside = (permit) => permit.crewLeadId === user.id && openCheckIns(permit).length > 0;
  const isIssued = (permit) =>
    UNFINISHED_STATES.includes(permit.state) && (permit.state !== 'draft' || permit.startedAt);
  const dayOf = (instant) => toPlantTime(instant, utcOffsets).date;
  // A night shift that began yesterday is still today's work.
  const isForToday = (permit) => isInside(permit) || dayOf(permit.plannedStart) <= dayOf(now);

  const leftAt = ({ checkIns }) =>
    Math.max(
      0,
      ...checkIns.filter(({ userId, outAt }) => userId === user.id && outAt).map(({ outAt }) => toMs(outAt)),
    );
  const lastLeftAt = Math.max(now - AT_HAND_AFTER_LEAVING_MS, ...permits.map(leftAt));

  function urgency(permit) {
    if (isInside(permit)) return 0;
    if (hasCrewInside(permit)) return 1;
    if (permit.state === 'handback') return 5;
    if (leftAt(permit) === lastLeftAt) return 2;
    if (isLapsed(permit, now)) return 5;
    return WORKABLE_STATES.includes(permit.state) ? 3 : 4;
  }

  const byStart = permits
    .filter((permit) => isInside(permit) || isIssued(permit))
    .sort((a, b) => toMs(a.plannedStart) - toMs(b.plannedStart));
  const [current, ...today] = byStart.filter(isForToday).sort((a, b) => urgency(a) - urgency(b));
  return { current, today, upcoming: byStart.filter((permit) => !isForToday(permit)) };
}
