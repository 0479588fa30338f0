import { clashesOf, clashInWords } from '../conflicts.js';
import { finding } from './finding.js';

/** A block refuses a start, but cannot keep apart work that is already running, or people who have not left. */
export default function conflict(permit) {
  return clashesOf(permit).map((other) =>
    finding('conflict', 'critical', {
      permit,
      variant: other.permitId,
      since: permit.startedAt ?? other.startedAt,
      message: `Nobody should be at ${permit.place.name} under ${permit.number} while ${clashInWords(other)}.`,
      remedy: 'Suspend one of the two and check its people out, or record an override.',
    }),
  );
}
