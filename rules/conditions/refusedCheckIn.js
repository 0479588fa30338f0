import { isTriedWithoutPermit } from '../checkIn.js';
import { about, finding } from './finding.js';

const attemptCause = (name, kind, title, how) => ({
  name,
  kind,
  title,
  isAttempt: true,
  holds: (facts, { who }) =>
    `${who} tried to check in at ${facts.locationName} on ${facts.permitNumber} ${how(facts)}.`,
});

export const mocked = attemptCause('mocked', 'geofence', 'Faked position', () => 'with a faked position');

export const tooFar = attemptCause(
  'too_far',
  'geofence',
  'Geofence',
  ({ distanceM }) => `from ${distanceM} m away`,
);

export const triedOutsideHours = attemptCause(
  'tried_outside_hours',
  'outside_hours',
  'Outside allowed hours',
  ({ allowedFrom, allowedTo }) => `outside the allowed hours, ${allowedFrom} to ${allowedTo}`,
);

export const triedWithoutPermit = attemptCause(
  'tried_without_permit',
  'no_permit',
  'No valid permit',
  ({ isListed }) => (isListed ? 'while it did not allow work' : 'without being listed on it'),
);

/** What a refused check-in by `person` gives away. */
export function attemptFindings(context, person, refusal) {
  const { permit, attempt } = context;
  const { allowedFrom, allowedTo } = permit.place;
  const isListed = permit.performerIds.includes(person.id);
  const tried = (cause, severity, facts) =>
    finding(cause, severity, {
      ...about(permit),
      ...facts,
      people: [person],
      // One alert names a crew. Whoever isn't of it gets one of their own.
      variant: isListed ? null : person.id,
    });

  return [
    attempt.mocked && tried(mocked, 'critical'),
    refusal?.code === 'too_far' && tried(tooFar, 'warning', { distanceM: refusal.details.distanceM }),
    refusal?.code === 'outside_hours' && tried(triedOutsideHours, 'warning', { allowedFrom, allowedTo }),
    isTriedWithoutPermit(context) && tried(triedWithoutPermit, 'critical', { isListed }),
  ].filter(Boolean);
}
