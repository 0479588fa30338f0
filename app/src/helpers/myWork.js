import {
  isLapsed,
  openCheckInOf,
  openCheckIns,
  toMs,
  toPlantTime,
  UNFINISHED_STATES,
  WORKABLE_STATES,
} from '@work-permit/rules';

/** Sorts a performer's permits into the one at hand, the rest of today's and those still to come. */
export default function arrangeWork(permits, { user, now, utcOffsets }) {
  const isInside = (permit) => Boolean(openCheckInOf(permit, user.id));
  const hasCrewInside = (permit) => permit.crewLeadId === user.id && openCheckIns(permit).length > 0;
  const isIssued = (permit) =>
    UNFINISHED_STATES.includes(permit.state) && (permit.state !== 'draft' || permit.startedAt);
  const dayOf = (instant) => toPlantTime(instant, utcOffsets).date;
  // A night shift that began yesterday is still today's work.
  const isForToday = (permit) => isInside(permit) || dayOf(permit.plannedStart) <= dayOf(now);

  function urgency(permit) {
    if (isInside(permit)) return 0;
    if (hasCrewInside(permit)) return 1;
    if (isLapsed(permit, now) || permit.state === 'handback') return 4;
    return WORKABLE_STATES.includes(permit.state) ? 2 : 3;
  }

  const byStart = permits
    .filter((permit) => isInside(permit) || isIssued(permit))
    .sort((a, b) => toMs(a.plannedStart) - toMs(b.plannedStart));
  const [current, ...today] = byStart.filter(isForToday).sort((a, b) => urgency(a) - urgency(b));
  return { current, today, upcoming: byStart.filter((permit) => !isForToday(permit)) };
}
