import { toIso, visitsOf } from '#rules';
import { touchWithConflicts, withConflicts } from '../conflicts/load.js';
import { busyNear } from '../conflicts/neighbours.js';
import { columnOf, insertRecord, updateRecord } from '../db/rows.js';
import { loadPlace, touchOccupancy } from '../locations/places.js';
import { withdrawLetters } from '../mail/outbox.js';
import { endOrders } from '../notices/notify.js';
import { locationIdOfVisit } from '../permits/live.js';
import { auditPermit } from '../permits/transition.js';

// Every check-in and check-out is stored as a fact. A check-in's row also holds what follows for it: how its visit
// ended, or whose visit it joined.

/** A person's facts from the visit that was open at `from` onwards. Nothing later can change an earlier visit. */
async function factsSince(db, userId, from) {
  const visits = await db('checkIns')
    .where({ joinedId: null })
    .where((recent) =>
      recent
        .where({ userId, outAt: null })
        .orWhere((ended) => ended.where({ userId }).where('outAt', '>=', from)),
    );
  if (visits.length === 0) return { checkIns: [], checkOuts: [] };
  const checkIns = [...visits, ...(await db('checkIns').whereIn('joinedId', columnOf(visits, 'id')))];
  const checkOuts = await db('checkOuts')
    .leftJoin('checkIns', 'checkIns.id', 'checkOuts.checkInId')
    .where('checkOuts.userId', userId)
    .where((bearing) =>
      bearing
        .where('checkOuts.receivedAt', '>=', columnOf(visits, 'inAt').sort()[0])
        .orWhereIn('checkOuts.checkInId', columnOf(checkIns, 'id')),
    )
    .select('checkOuts.*', 'checkIns.inAt as checkedInAt');
  return { checkIns, checkOuts };
}

/** Marks a change to a visit, and returns its permit's row. */
async function touchVisit(tx, checkIn) {
  const { db } = tx;
  const row = await db('permits').where({ id: checkIn.permitId }).first();
  const place = await loadPlace(db, await locationIdOfVisit(db, checkIn.id));
  await touchOccupancy(tx, place);
  // The permit's own conflicts don't show whom a visit under other terms concerns.
  if (checkIn.unauthorised || checkIn.version !== row.version)
    tx.touch(row.locationId, ...(await busyNear(tx, [place])));
  else touchWithConflicts(tx, (await withConflicts(tx, [{ ...row, place }]))[0]);
  return row;
}

function eventOf(before, after, isNew) {
  const { inAt, unauthorised, outAt, outReason } = { ...before, ...after };
  if (isNew)
    return [
      after.joinedId ? 'check_in.renewed' : 'check_in.added',
      { inAt, unauthorised: unauthorised && !after.joinedId },
    ];
  return !before.outAt && !after.joinedId
    ? ['check_in.ended', { outAt, reason: outReason }]
    : ['check_in.revised'];
}

async function storeVisit(tx, before, after, isNew) {
  const { id, userId, countedAt, countedByName, tickedAt } = before;
  await updateRecord(tx.db, 'checkIns', id, { ...after, leaveCause: null, leaveWhy: null });
  if (after.joinedId && countedAt)
    await updateRecord(tx.db, 'checkIns', after.joinedId, { countedAt, countedByName, tickedAt });
  if (before.leaveCause) {
    // Nobody is written to about an order that came after they had left.
    if (after.outAt < toIso(tx.now)) await withdrawLetters(tx, [id]);
    await endOrders(tx, [id]);
  }
  const [type, details] = eventOf(before, after, isNew);
  auditPermit(tx, type, await touchVisit(tx, before), {
    ...details,
    subjectId: id,
    userId,
    version: before.version,
  });
}

/** Works out a person's visits anew after a fact that dates `from` then, and stores what has changed. */
async function settle(tx, userId, from, newId) {
  const facts = await factsSince(tx.db, userId, from);
  const visits = visitsOf(facts);
  const changed = facts.checkIns
    .map((before) => ({ before, after: visits.get(before.id) }))
    .filter(
      ({ before, after }) =>
        before.id === newId || before.outAt !== after.outAt || before.joinedId !== after.joinedId,
    );
  // The database allows a person one open visit, so the one that ends goes first.
  for (const { before, after } of changed.sort((a, b) => !a.after.outAt - !b.after.outAt))
    await storeVisit(tx, before, after, before.id === newId);
}

/** A check-out that got here first counts now, if it came from the person, whoever checked them in, or their lead. */
export async function addCheckIn(tx, { crewLeadId, ...fact }) {
  const { db, user, revision: serial } = tx;
  const { id, userId, permitId, inAt } = fact;
  await insertRecord(db, 'checkIns', {
    ...fact,
    serial,
    byId: user.id,
    receivedAt: toIso(tx.now),
    outAt: inAt,
  });
  await db('checkOuts')
    .where({ checkInId: id })
    .whereIn('byId', [userId, user.id, crewLeadId].filter(Boolean))
    .update({ userId, permitId });
  await settle(tx, userId, inAt, id);
}

/** `checkIn` is the one that it names, if any. One whose check-in has yet to arrive has no `userId`, and waits for it. */
export async function addCheckOut(tx, { checkIn, at, ...fact }) {
  const { db, user, revision: serial } = tx;
  const named = checkIn && { checkInId: checkIn.id, permitId: checkIn.permitId, userId: checkIn.userId };
  const times = { at: toIso(at), receivedAt: toIso(tx.now) };
  const { id, receivedAt, ...stored } = await insertRecord(db, 'checkOuts', {
    ...fact,
    ...named,
    ...times,
    serial,
    byId: user.id,
  });
  tx.audit('check_out.added', { subjectId: id, checkOut: stored });
  if (stored.userId) await settle(tx, stored.userId, checkIn?.inAt ?? stored.at);
}
