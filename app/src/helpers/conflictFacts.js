import { PERMIT_STATE_LOOK } from '../constants/permits';
import { joinParts } from './text';

/** The other work in a line. Its state matters, since work that has started runs on past its planned end. */
export default function conflictFacts({ number, locationName, state, plannedStart, plannedEnd }, time) {
  return joinParts(number, locationName, PERMIT_STATE_LOOK[state].label, time.span(plannedStart, plannedEnd));
}
