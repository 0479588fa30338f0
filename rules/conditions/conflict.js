import { isDangerNow } from '../conflicts.js';
import { finding } from './finding.js';

/** A block refuses a start, but cannot keep apart work that is already running, or people who have not left. */
export default function conflict(permit) {
  if (permit.state !== 'active') return [];
  return permit.conflicts.filter(isDangerNow).map(({ permitId, number, typeName, locationName, state }) =>
    finding('conflict', 'critical', {
      permit,
      variant: permitId,
      since: permit.startedAt,
      message: `${permit.number} at ${permit.place.name} must not run alongside ${number} (${typeName}) at ${locationName}, ${state === 'active' ? 'and both are active' : 'where people are still checked in'}.`,
      remedy: 'Suspend one of the two and check its people out, or record an override.',
    }),
  );
}
