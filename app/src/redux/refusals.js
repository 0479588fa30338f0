import { createSelector } from '@reduxjs/toolkit';
import { hasSigned, isCheckedInProperly, openCheckInOf, toMs } from '@work-permit/rules';
import { withQueue } from './overlay';
import { selectRefused, selectWaiting } from './queueSlice';

/** Whether what was refused has been put right since: signed again, or followed by a proper check-in or a check-out. */
export function isSettled({ id, kind, person, body, refusedAt }, permit) {
  if (kind === 'signature') return Boolean(permit) && hasSigned(permit, body.step, person.id);
  if (kind !== 'check_in' || !permit) return false;
  const open = openCheckInOf(permit, person.id);
  const refusedVisit = permit.checkIns.find((visit) => visit.id === id);
  return open ? isCheckedInProperly(permit, open) : toMs(refusedVisit?.outAt) > refusedAt;
}

function mayBeInside({ kind, person }, permit, strayVisits) {
  if (kind !== 'check_in') return false;
  return permit
    ? Boolean(openCheckInOf(permit, person.id))
    : strayVisits.some(({ userId }) => userId === person.id);
}

/** A refused check-in whose person has left is only a matter of record. */
export const isPressing = (item) => item.kind !== 'check_in' || item.mayBeInside;

/** The refused items that still matter. That of a check-in says whether its person `mayBeInside`. */
export const selectRefusals = createSelector(
  [selectRefused, selectWaiting, ({ permits }) => permits, ({ session }) => session.inbox.strayVisits],
  (refused, waiting, entries, strayVisits) =>
    refused.flatMap((item) => {
      const cached = entries[item.permitId]?.permit;
      const permit = cached && withQueue(cached, waiting);
      return isSettled(item, cached) ? [] : { ...item, mayBeInside: mayBeInside(item, permit, strayVisits) };
    }),
);
