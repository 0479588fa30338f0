import { isTriedWithoutPermit } from '../checkIn.js';
import { finding } from './finding.js';

/** What a refused check-in by `person` gives away. These are events: they hold for no longer than the attempt. */
export default function refusedCheckIn(context, person, refusal) {
  const { permit, attempt, now } = context;
  const { place } = permit;
  const tried = (kind, severity, how, variant) =>
    finding(kind, severity, {
      permit,
      person,
      variant,
      since: now,
      message: `${person.name} tried to check in at ${place.name} on ${permit.number} ${how}.`,
    });

  return [
    attempt.mocked && tried('geofence', 'critical', 'with a faked position', 'mocked'),
    refusal.code === 'too_far' && tried('geofence', 'warning', `from ${refusal.details.distanceM} m away`),
    refusal.code === 'outside_hours' &&
      tried(
        'outside_hours',
        'warning',
        `outside the allowed hours, ${place.allowedFrom} to ${place.allowedTo}`,
      ),
    isTriedWithoutPermit(context, person.id) &&
      tried(
        'no_permit',
        'critical',
        permit.performerIds.includes(person.id)
          ? 'while it does not allow work'
          : 'without being listed on it',
      ),
  ].filter(Boolean);
}
