import { conflict } from './conflict.js';
import { gasFailed, gasNearby, gasStale } from './gasTest.js';
import { ineligible } from './ineligible.js';
import { overstayed, unauthorised } from './noPermit.js';
import { pastHours } from './outsideHours.js';
import { overCapacity } from './overCapacity.js';
import { overtime } from './overtime.js';
import { mocked, tooFar, triedOutsideHours, triedWithoutPermit } from './refusedCheckIn.js';

export const CAUSES = [
  ...[
    overtime,
    pastHours,
    ineligible,
    unauthorised,
    overstayed,
    gasFailed,
    gasNearby,
    gasStale,
    conflict,
    overCapacity,
  ],
  ...[mocked, tooFar, triedOutsideHours, triedWithoutPermit],
];

/** An alert that the first release resolved has no facts, and is known only by its kind. */
export function causeOf({ facts, key, kind }) {
  const wanted = facts?.cause ?? key.split(':')[0];
  return CAUSES.find(({ name }) => name === wanted) ?? CAUSES.findLast((cause) => cause.kind === kind);
}
