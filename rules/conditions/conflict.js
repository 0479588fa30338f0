import { clashesOf, clashInWords } from '../conflicts.js';
import { openCheckIns } from '../permit.js';
import { about, finding, latest } from './finding.js';

/** A block refuses a start, but cannot keep apart work that is already running, or people who went in regardless. */
export const conflict = {
  name: 'conflict',
  kind: 'conflict',
  title: 'Conflicting work',
  isHeardByCrew: true,
  find: (permit) =>
    clashesOf(permit).map(({ permitId, number, typeName, locationName, state, ...other }) =>
      finding(conflict, 'critical', {
        ...about(permit),
        variant: permitId,
        since: latest([permit.startedAt ?? openCheckIns(permit)[0].inAt, other.startedAt ?? other.enteredAt]),
        other: { number, typeName, locationName, state },
      }),
    ),
  holds: ({ locationName, permitNumber, other }) =>
    `Nobody should be at ${locationName} under ${permitNumber} while ${clashInWords(other)}.`,
  ended: ({ locationName, permitNumber, other }) =>
    `Work under ${permitNumber} at ${locationName} went on beside ${other.number} (${other.typeName}), which blocks it.`,
  remedy: 'Suspend one of the two and check its people out, or record an override.',
};
