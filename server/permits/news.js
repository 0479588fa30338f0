import { openCheckIns } from '#rules';
import { columnOf } from '../db/rows.js';
import { notify } from '../notices/notify.js';

/** What the issuer and the crew hear after each move. */
const NEWS = {
  approved: 'is approved. Its crew can now accept it and check in.',
  suspended: 'is suspended.',
  stopped: 'was stopped, and may not start until it is resumed.',
  stopped_again: 'was stopped while no work was allowed under it.',
  safety_hold: 'can now be resumed only by a safety officer.',
  resumed: 'is resumed. Work may go on.',
  rejected: 'was rejected, and is a draft again.',
  new_version: 'is being changed. It must be approved and accepted again.',
  cancelled: 'is cancelled.',
  declined: 'was declined.',
  closed: 'is closed.',
};

function approvalNews({ stop, area }, isHeld) {
  if (stop) return `is approved, but all work in ${area} is stopped. Wait for the all-clear.`;
  return isHeld ? 'is approved, but may not start until a safety officer resumes it.' : NEWS.approved;
}

/** These change whether a crew may work, so they must also reach a phone that is locked. */
const MAILED_TO_CREW = ['suspended', 'stopped', 'resumed', 'rejected', 'new_version', 'cancelled'];

/** A stop that `isFromTheField` is news to those in charge of the work, who must look into it. */
export function tellThoseConcerned(tx, permit, { event, reason, isFromTheField, isHeld }) {
  if (!NEWS[event]) return;
  const { id, number, place, issuerId, requestedById } = permit;
  const why = reason ? ` ${isFromTheField ? `Reason given by ${tx.user.name}` : 'Reason'}: ${reason}` : '';
  const news = {
    permitId: id,
    message: `${number} at ${place.name} ${event === 'approved' ? approvalNews(place, isHeld) : NEWS[event]}${why}`,
  };
  const crew = permit.approvedVersion || event === 'approved' ? permit.performerIds : [];
  const inCharge = [issuerId, requestedById, ...(isFromTheField ? place.areaAuthorityIds : [])];
  // Those who are inside when work stops are ordered out instead.
  const ordered = permit.state === 'active' ? columnOf(openCheckIns(permit), 'userId') : [];

  notify(
    tx,
    inCharge.filter((userId) => !crew.includes(userId) && userId !== tx.user?.id),
    isFromTheField ? { ...news, urgent: true, orderAboutId: id } : news,
  );
  notify(
    tx,
    crew.filter((userId) => !ordered.includes(userId)),
    { ...news, mailed: MAILED_TO_CREW.includes(event) },
  );
}
