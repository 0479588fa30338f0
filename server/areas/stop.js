import { hasRole, toIso } from '#rules';
import { columnOf, updateRecord } from '../db/rows.js';
import { endOrders, notify } from '../notices/notify.js';
import { activeHoldersOf } from '../people/load.js';
import { suspendAll } from '../permits/lifecycle.js';
import { insideAt } from '../permits/live.js';
import { unfinishedPermits } from '../permits/load.js';
import { auditPermit } from '../permits/transition.js';
import { restartRollCall } from '../rollCall/count.js';
import { locationIdsIn } from './areas.js';

const inArea = (db, area) => (permits) =>
  permits.whereIn('locationId', db('locations').where({ areaId: area.id }).select('id'));

/** Everyone with a part in the area's work: its crews, their issuers, its authorities and the safety officers. */
async function peopleOf(db, area) {
  const permits = await unfinishedPermits(db).modify(inArea(db, area)).whereNotNull('approvedVersion');
  const inside = await insideAt(db, db('checkIns').select('userId'), await locationIdsIn(db, area.id));
  return [
    ...permits.flatMap(({ performerIds, issuerId }) => [...performerIds, issuerId]),
    ...columnOf(inside, 'userId'),
    ...area.areaAuthorityIds,
    ...columnOf(await activeHoldersOf(db, 'safety_officer'), 'id'),
  ];
}

async function setStop(tx, area, stop) {
  await updateRecord(tx.db, 'areas', area.id, { stop });
  for (const id of await locationIdsIn(tx.db, area.id)) tx.touch(id);
}

export async function stopArea(tx, area, reason) {
  const { db, user } = tx;
  const bySafety = hasRole(user, 'safety_officer');
  await setStop(tx, area, { reason, bySafety, byName: user.name, at: toIso(tx.now) });
  tx.audit('area.stopped', { subjectId: area.id, reason });

  // The reason can name a contractor, and every crew in the area reads what its own permit says.
  const suspendedIds = await suspendAll(tx, inArea(db, area), `All work in ${area.name} was stopped.`, {
    safetyHold: bySafety,
  });
  // A new epoch voids the check-ins that are waiting in a queue.
  const waiting = await db('permits')
    .where({ state: 'approved' })
    .modify(inArea(db, area))
    .increment('epoch', 1)
    .returning('*');
  for (const permit of waiting)
    auditPermit(tx, 'permit.held', permit, { reason: `All work in ${area.name} was stopped.` });

  await restartRollCall(tx, area.id);

  // Suspension has already sent these people to their own location's muster point.
  const sentOut = await db('checkIns')
    .whereNull('outAt')
    .where({ unauthorised: false })
    .whereIn('permitId', suspendedIds)
    .pluck('userId');
  const others = (await peopleOf(db, area)).filter((id) => !sentOut.includes(id));
  const muster = area.musterPoint ? `the muster point: ${area.musterPoint}` : 'your muster point';
  await notify(tx, others, {
    urgent: true,
    orderAboutId: area.id,
    message: `All work in ${area.name} is stopped. Anyone there must go to ${muster}.`,
  });
}

export async function giveAllClear(tx, area, reason) {
  await setStop(tx, area, null);
  tx.audit('area.cleared', { subjectId: area.id, reason });
  await endOrders(tx, area.id);
  await notify(tx, await peopleOf(tx.db, area), {
    message: `All-clear in ${area.name}. Suspended permits stay suspended until each is resumed.`,
  });
}
