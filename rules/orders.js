import { clashesOf, clashInWords } from './conflicts.js';
import { pressingShortfalls, shortfallsBarring } from './eligibility.js';
import { failureInWords, gasRanOutAt, pressingFailure } from './gas.js';
import { isLapsed, STATE_PHRASES, UNAPPROVED_STATES } from './permit.js';
import { isWithinHours, timeInWords } from './plantTime.js';

export function whyStopped({ number, state, heldAt, stateReason }) {
  if (UNAPPROVED_STATES.includes(state) && !stateReason) {
    return `${number} has a new version, which is not approved yet.`;
  }
  const stop = heldAt ? `Work under ${number} was stopped.` : `${number} is now ${STATE_PHRASES[state]}.`;
  return stateReason ? `${stop} Reason: ${stateReason}` : stop;
}

/** Why someone who is checked in must leave, the most pressing first. Each gives a sentence if it holds. */
const REASONS = {
  area_stop: ({ place }) => place.stop && `All work in ${place.area} is stopped.`,
  unauthorised: ({ number }, { unauthorised }) => unauthorised && `${number} did not allow this check-in.`,
  stopped(permit, { version }) {
    if (permit.state !== 'active' && permit.state !== 'approved') return whyStopped(permit);
    return version !== permit.version && `${permit.number} has a new version, which must be accepted first.`;
  },
  gas_failed: (permit) => pressingFailure(permit) && failureInWords(permit.failedGasTest),
  conflict(permit) {
    const [clash] = clashesOf(permit);
    return clash && `This work must not go on while ${clashInWords(clash)}.`;
  },
  ineligible: (permit, { userId }, context) =>
    shortfallsBarring({ shortfalls: pressingShortfalls(permit, context) }, userId)
      .map(({ message }) => message)
      .join(' '),
  past_hours: ({ place }, _checkIn, { now, plant }) =>
    !isWithinHours(place, now, plant.utcOffsets) && `Work at ${place.name} must end at ${place.allowedTo}.`,
  gas_stale(permit, checkIn, context) {
    const staleAt = gasRanOutAt(permit, checkIn, context);
    return (
      staleAt && `The gas test ran out at ${timeInWords(staleAt, context)}. Stay out until a new one passes.`
    );
  },
  overtime: (permit, _checkIn, { now }) =>
    isLapsed(permit, now) && `${permit.number} has run past its planned end.`,
};

/** Why the person of an open check-in must leave, as { cause, why }, or null if they may work. */
export function reasonToLeave(permit, checkIn, context) {
  for (const cause in REASONS) {
    const why = REASONS[cause](permit, checkIn, context);
    if (why) return { cause, why };
  }
  return null;
}

export const musterInWords = ({ musterPoint }) =>
  musterPoint ? `the muster point: ${musterPoint}` : 'the muster point';

export const orderAt = (place) =>
  `Stop work, leave ${place.name} and ${place.stop ? `go to ${musterInWords(place)}` : 'check out'}`;
