import { PERMIT_STATE_LOOK } from '../constants/permits';
import { joinParts } from './text';

/** The other work in a line. Its state matters, since work that has started runs on past its planned end. */
export default function conflictFacts(conflict, time) {
  const { number, locationName, state, headcount, plannedStart, plannedEnd } = conflict;
  return joinParts(
    number,
    locationName,
    PERMIT_STATE_LOOK[state].label,
    headcount > 0 && `${headcount} checked in`,
    time.span(plannedStart, plannedEnd),
  );
}
