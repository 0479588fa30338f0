import { checkOutRefusal, enforce, isTimed, judgedAt, toIso } from '#rules';
import { notFound, positionFor, visible } from '../access/visibility.js';
import { recordIdFor, writeOnce } from '../core/receipts.js';
import { loadVisit } from './load.js';
import { addCheckOut } from './visits.js';

async function findCheckIn(db, id) {
  const withId = (checkInId) => db('checkIns').where({ id: checkInId }).first();
  // The first release stored nothing under the id of a check-in that joined a visit.
  return (await withId(id)) ?? withId((await recordIdFor(db, id)) ?? id);
}

async function storeCheckOut(tx, request) {
  const { db, user, now } = tx;
  const { id, checkInId, queued, reason } = request;
  const at = judgedAt(request, request.at, now);
  const checkIn = await findCheckIn(db, checkInId);
  if (!checkIn) {
    if (!queued) throw notFound('check-in');
    await addCheckOut(tx, { id, checkInId, at, reason });
    return { id: checkInId, outAt: toIso(at) };
  }

  if (![checkIn.userId, checkIn.byId].includes(user.id)) visible(user, checkIn, 'check-in');
  const permit = await db('permits').where({ id: checkIn.permitId }).first();
  const versions = await db('permitVersions').where({ permitId: permit.id, version: checkIn.version });
  enforce(checkOutRefusal({ permit: { ...permit, versions }, user, checkIn, reason }));
  if (at < now && isTimed({ at, checkedInAt: checkIn.inAt, receivedAt: now }))
    tx.noteLate({ at, userId: checkIn.userId });
  await addCheckOut(tx, { id, checkIn, at, reason });
  return loadVisit(db, checkIn.id);
}

export const checkOut = (core, user, request) =>
  writeOnce(core, user, {
    kind: 'check-out',
    request,
    apply: (tx) => storeCheckOut(tx, request),
    present: (_tx, visit) => positionFor(user, visit),
  });
