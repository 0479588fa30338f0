import { actionRefusal, enforce, hasRole, isFinished, LIFECYCLE, partyRefusal, toIso, toMs } from '#rules';
import { writeOnce } from '../core/receipts.js';
import { eachInTurn } from '../core/turns.js';
import { updateRecord } from '../db/rows.js';
import { loadPermit, permitsOf } from './load.js';
import { tellThoseConcerned } from './news.js';
import { auditPermit, movePermit } from './transition.js';

const INTERRUPTED_STATES = ['suspended', 'draft', 'pending_signatures'];

export const suspend = (tx, permit, reason, { safetyHold = false, ...move } = {}) =>
  movePermit(tx, permit, {
    ...move,
    event: 'suspended',
    state: LIFECYCLE.suspend.to,
    reason,
    changes: { safetyHold },
  });

/**
 * Suspends the active permits matching `where`, and voids the check-ins that wait in a queue for the approved
 * ones. It returns the rows of those.
 */
export async function haltAll(tx, where, reason, { safetyHold }) {
  const inState = (state) => tx.db('permits').where({ state }).modify(where);
  await eachInTurn(await permitsOf(tx, await inState('active')), (permit) =>
    suspend(tx, permit, reason, { safetyHold }),
  );
  const approved = await inState('approved').increment('epoch', 1).returning('*');
  for (const { epoch, state, ...permit } of approved)
    auditPermit(tx, 'permit.held', permit, { reason, from: state, to: state, epoch: epoch - 1 });
  return approved;
}

/** From now on only a safety officer resumes the stopped permits matching `where`. */
export async function holdForSafety(tx, where, reason) {
  const isStopped = (either) =>
    either
      .whereNotNull('heldAt')
      .orWhere((started) => started.whereNotNull('startedAt').whereIn('state', INTERRUPTED_STATES));
  const stopped = tx.db('permits').where({ safetyHold: false }).where(isStopped).modify(where);
  for (const permit of await stopped.update({ safetyHold: true }).returning('*')) {
    auditPermit(tx, 'permit.safety_hold', permit, { reason });
    tx.touch(permit.locationId);
  }
}

async function stop(tx, id, { reason, at, queued }) {
  const permit = await loadPermit(tx, id);
  const context = { ...tx, permit };
  const canRun = LIFECYCLE.stop_work.from.includes(permit.state);
  // What waited in a queue is recorded and told, whatever has become of the permit.
  enforce(canRun || queued ? partyRefusal('stop_work', context) : actionRefusal('stop_work', context));

  const bySafety = hasRole(tx.user, 'safety_officer');
  const move = {
    reason,
    isFromTheField: !bySafety && permit.issuerId !== tx.user.id,
    doneAt: queued && at && toMs(at) < tx.now ? toIso(at) : undefined,
  };
  if (permit.state === 'active') return suspend(tx, permit, reason, { ...move, safetyHold: bySafety });
  if (permit.state === 'approved' && !permit.heldAt) {
    const changes = { heldAt: toIso(tx.now), epoch: permit.epoch + 1, safetyHold: bySafety };
    return movePermit(tx, permit, { ...move, event: 'stopped', state: permit.state, changes });
  }

  const addsHold = bySafety && !permit.safetyHold && !isFinished(permit);
  const event = addsHold ? 'safety_hold' : 'stopped_again';
  // A new epoch turns down a resume that was decided on before this reason was known.
  await updateRecord(tx.db, 'permits', id, {
    safetyHold: permit.safetyHold || addsHold,
    epoch: permit.epoch + Number(canRun),
  });
  const { state, epoch } = permit;
  auditPermit(tx, `permit.${event}`, permit, { reason, doneAt: move.doneAt, from: state, to: state, epoch });
  tx.touch(permit.locationId);
  tellThoseConcerned(tx, permit, { ...move, event });
}

/** Anyone on the job can stop it. With an id the request is judged once, and may have waited in a queue. */
export function stopWork(core, user, permitId, request, present) {
  const apply = (tx) => stop(tx, permitId, request).then(() => ({ id: permitId }));
  return request.id
    ? writeOnce(core, user, { kind: 'stop-work', request: { ...request, permitId }, apply, present })
    : core.write(user, apply, present);
}
