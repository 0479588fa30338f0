import { checkOutRefusal, clampTime, enforce, judgedAt, toIso, toMs } from '#rules';
import { found, visible } from '../access/visibility.js';
import { touchWithConflicts, withConflicts } from '../conflicts/load.js';
import { recordIdFor, writeOnce } from '../core/receipts.js';
import { updateRecord } from '../db/rows.js';
import { loadPlace, touchOccupancy } from '../locations/places.js';
import { auditPermit } from '../permits/transition.js';
import { loadCheckIn } from './load.js';

/** The permit that a check-in is on, with just enough to end the check-in. */
export async function permitOfCheckIn(tx, checkIn) {
  const row = await tx.db('permits').where({ id: checkIn.permitId }).first();
  const [permit] = await withConflicts(tx, [{ ...row, place: await loadPlace(tx.db, row.locationId) }]);
  return permit;
}

export async function endCheckIn(tx, permit, checkIn, { at, reason }) {
  const outAt = toIso(clampTime(at, toMs(checkIn.inAt), tx.now));
  await updateRecord(tx.db, 'checkIns', checkIn.id, {
    outAt,
    outReceivedAt: toIso(tx.now),
    outById: tx.user.id,
    outReason: reason,
  });
  auditPermit(tx, 'check_in.ended', permit, { subjectId: checkIn.id, userId: checkIn.userId, outAt, reason });
  await touchOccupancy(tx, permit.place);
  touchWithConflicts(tx, permit);
}

async function storeCheckOut(tx, request) {
  const { db, user } = tx;
  const id = await recordIdFor(db, request.checkInId);
  const checkIn = found(id && (await loadCheckIn(db, id)), 'check-in');
  if (checkIn.userId !== user.id) visible(user, checkIn, 'check-in');
  const permit = await permitOfCheckIn(tx, checkIn);
  enforce(checkOutRefusal({ permit, user, checkIn, reason: request.reason }));

  if (checkIn.outAt) return checkIn;
  await endCheckIn(tx, permit, checkIn, {
    at: judgedAt(request, request.at, tx.now),
    reason: request.reason,
  });
  return loadCheckIn(db, id);
}

export const checkOut = (core, user, request) =>
  writeOnce(core, user, { kind: 'check-out', request, apply: (tx) => storeCheckOut(tx, request) });
