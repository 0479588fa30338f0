import { hasRole, Refusal, toIso } from '#rules';
import { eachInTurn } from '../core/turns.js';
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

const safetyOfficerIds = async (db) => columnOf(await activeHoldersOf(db, 'safety_officer'), 'id');

/** Everyone with a part in the area's work: its crews, their issuers and supervisors, and its authorities. */
async function peopleOf(db, area) {
  const permits = await unfinishedPermits(db)
    .modify(inArea(db, area))
    .whereNotNull('approvedVersion')
    .select('performerIds', 'issuerId', 'companyId');
  const contractors = db('companies')
    .where({ type: 'external' })
    .whereIn('id', [...new Set(columnOf(permits, 'companyId'))]);
  const supervisors = await activeHoldersOf(db, 'contractor_supervisor').whereIn(
    'companyId',
    contractors.select('id'),
  );
  const locations = await db('locations').where({ areaId: area.id }).select('id', 'areaAuthorityIds');
  const inside = await insideAt(db, db('checkIns').select('userId'), columnOf(locations, 'id'));
  return [
    ...permits.flatMap(({ performerIds, issuerId }) => [...performerIds, issuerId]),
    ...columnOf(supervisors, 'id'),
    ...columnOf(inside, 'userId'),
    ...columnOf([area, ...locations], 'areaAuthorityIds').flat(),
  ];
}

async function setStop(tx, area, stop) {
  await updateRecord(tx.db, 'areas', area.id, { stop });
  for (const id of await locationIdsIn(tx.db, area.id)) tx.touch(id);
}

/** A new epoch voids the check-ins that are waiting in a queue. */
async function holdApproved(tx, area, reason) {
  const { db } = tx;
  const approved = db('permits').where({ state: 'approved' }).modify(inArea(db, area));
  for (const permit of await approved.increment('epoch', 1).returning('*'))
    auditPermit(tx, 'permit.held', permit, { reason });
}

async function haltWork(tx, area, { reason, ofPlant = false, alsoTold = [] }) {
  const { db, user } = tx;
  const bySafety = hasRole(user, 'safety_officer');
  // Where work is stopped already, the roll call that began then goes on.
  await setStop(tx, area, {
    reason,
    bySafety,
    ofPlant,
    byName: user.name,
    at: area.stop?.at ?? toIso(tx.now),
  });
  if (!area.stop) await restartRollCall(tx, area.id);
  tx.audit('area.stopped', { subjectId: area.id, reason });

  // The reason can name a contractor, and every crew in the area reads what its own permit says.
  const forCrews = `All work in ${area.name} was stopped.`;
  const suspendedIds = await suspendAll(tx, inArea(db, area), forCrews, { safetyHold: bySafety });
  await holdApproved(tx, area, forCrews);

  // Suspension has already sent these people to their own location's muster point.
  const inside = await db('checkIns')
    .whereNull('outAt')
    .whereIn('permitId', suspendedIds)
    .select('userId', 'unauthorised');
  const sentOut = columnOf(
    inside.filter(({ unauthorised }) => !unauthorised),
    'userId',
  );
  const others = [...(await peopleOf(db, area)), ...alsoTold].filter((id) => !sentOut.includes(id));
  const muster = area.musterPoint ? `the muster point: ${area.musterPoint}` : 'their muster point';
  notify(tx, others, {
    urgent: true,
    orderAboutId: area.id,
    message: `All work in ${area.name} is stopped. Anyone there must go to ${muster}.`,
  });
}

async function liftStop(tx, area, reason, alsoTold = []) {
  await setStop(tx, area, null);
  tx.audit('area.cleared', { subjectId: area.id, reason });
  for (const { id } of [area, tx.plant]) await endOrders(tx, id);
  notify(tx, [...(await peopleOf(tx.db, area)), ...alsoTold], {
    message: `All-clear in ${area.name}. Suspended permits stay suspended until each is resumed.`,
  });
}

export const stopArea = async (tx, area, reason) =>
  haltWork(tx, area, { reason, alsoTold: await safetyOfficerIds(tx.db) });

export const clearArea = async (tx, area, reason) =>
  liftStop(tx, area, reason, await safetyOfficerIds(tx.db));

export async function stopPlant(tx, reason) {
  await eachInTurn(await tx.db('areas'), (area) => haltWork(tx, area, { reason, ofPlant: true }));
  notify(tx, await safetyOfficerIds(tx.db), {
    urgent: true,
    orderAboutId: tx.plant.id,
    message: 'All work in the plant is stopped. Every crew must go to its muster point.',
  });
}

export async function clearPlant(tx, reason) {
  const areas = await tx.db('areas').whereNotNull('stop');
  if (areas.length === 0) throw new Refusal('wrong_state', 'No area is stopped.');
  await eachInTurn(areas, (area) => liftStop(tx, area, reason));
  notify(tx, await safetyOfficerIds(tx.db), {
    message: 'All-clear in the whole plant. Suspended permits stay suspended until each is resumed.',
  });
}
