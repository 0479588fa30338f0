import { isWorkable, openCheckIns, raisesEpoch, STATE_PHRASES, toIso } from '#rules';
import { announceConflicts } from '../conflicts/announce.js';
import { touchWithConflicts } from '../conflicts/load.js';
import { columnOf, insertRows, updateRecord } from '../db/rows.js';
import { endOrders, notify } from '../notices/notify.js';
import { mailThoseAwaited } from './mail.js';

export const auditPermit = (tx, type, permit, details) =>
  tx.audit(type, {
    subjectId: permit.id,
    permitId: permit.id,
    version: permit.version,
    companyId: permit.companyId,
    ...details,
  });

/** Fixes what the current version says, for good. */
export async function freezeVersion(tx, permit, details) {
  if (permit.versions.some(({ version }) => version === permit.version)) return;
  const { id: permitId, version, content, contentHash } = permit;
  await insertRows(tx.db, 'permitVersions', [{ permitId, version, content, contentHash, ...details }]);
}

/** The states in which a permit starts to wait for somebody. */
const AWAITING_STATES = ['draft', 'pending_signatures', 'approved', 'handback'];

/** An order to stop holds until the permit is closed, or may be worked under again. */
const liftsOrders = ({ startedAt, place }, state) =>
  startedAt && (state === 'closed' || isWorkable({ state, place }));

/** What the issuer and the crew hear after each move. */
const NEWS = {
  approved: 'is approved. Its crew can now accept it and check in.',
  suspended: 'is suspended.',
  resumed: 'is resumed. Work may go on.',
  rejected: 'was rejected, and is a draft again.',
  new_version: 'is being changed. It must be approved and accepted again.',
  cancelled: 'is cancelled.',
  declined: 'was declined.',
  closed: 'is closed.',
};

function tellThoseConcerned(tx, permit, { event, state, reason }) {
  const why = reason ? ` Reason: ${reason}` : '';
  const stopsWork = permit.state === 'active';
  const inside = stopsWork
    ? columnOf(
        openCheckIns(permit).filter(({ companyId }) => companyId === permit.companyId),
        'userId',
      )
    : [];
  const toldToLeave = event === 'handed_back' ? inside.filter((id) => id !== tx.user.id) : inside;
  const { name, stop, musterPoint } = permit.place;
  const order = stop
    ? `Stop work, leave ${name} and go to the muster point${musterPoint ? ` (${musterPoint})` : ''}`
    : `Stop work, leave ${name} and check out`;
  notify(tx, toldToLeave, {
    permitId: permit.id,
    urgent: true,
    orderAboutId: permit.id,
    message: `${order}: ${permit.number} is now ${STATE_PHRASES[state]}.${why}`,
  });

  if (!NEWS[event]) return;
  const crew = permit.approvedVersion || event === 'approved' ? permit.performerIds : [];
  const told = [permit.issuerId, permit.requestedById, ...crew].filter((id) => !inside.includes(id));
  notify(tx, told, {
    permitId: permit.id,
    message: `${permit.number} at ${permit.place.name} ${NEWS[event]}${why}`,
  });
}

/** The one way in which a permit changes state. The caller has checked that it may. */
export async function movePermit(tx, permit, { event, state, reason = null, changes }) {
  const row = await updateRecord(tx.db, 'permits', permit.id, {
    state,
    stateReason: reason,
    epoch: permit.epoch + Number(raisesEpoch(permit.state, state)),
    ...(permit.state === 'active' && { stoppedAt: toIso(tx.now) }),
    ...changes,
  });
  auditPermit(tx, `permit.${event}`, permit, {
    from: permit.state,
    to: state,
    reason,
    contentHash: permit.contentHash,
  });
  touchWithConflicts(tx, permit);
  if (liftsOrders(permit, state)) await endOrders(tx, permit.id);
  tellThoseConcerned(tx, permit, { event, state, reason });
  if (AWAITING_STATES.includes(state)) await mailThoseAwaited(tx, row);
  // Suspended work runs on as it did, so it has no new conflict, and a stop need not wait for the search.
  if (state !== 'suspended') await announceConflicts(tx, [{ ...row, place: permit.place }]);
}
