import { isDangerNow, shortfallsBarring, STATE_PHRASES, WORKABLE_STATES } from '#rules';

/** Why nobody may work under a permit, in few enough words to stamp across a page, or null if they may. */
export function whyNotValid(permit) {
  const { state, lapsed, place, failedGasTest, conflicts } = permit;
  if (!WORKABLE_STATES.includes(state)) return `This permit is ${STATE_PHRASES[state]}`;
  if (lapsed) return 'This permit has run out';
  if (place.stop) return 'All work in this area is stopped';
  if (permit.heldAt) return 'This work has been stopped';
  if (failedGasTest) return 'A gas test here or nearby failed';
  if (shortfallsBarring(permit).length > 0) return 'The company is not cleared for this work';
  return conflicts.some(isDangerNow) ? 'Conflicting work is under way' : null;
}
