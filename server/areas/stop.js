import { hasRole, Refusal, toIso } from '#rules';
import { eachInTurn } from '../core/turns.js';
import { columnOf, updateRecord } from '../db/rows.js';
import { endOrders, notify } from '../notices/notify.js';
import { activeHoldersOf } from '../people/load.js';
import { haltAll, holdForSafety } from '../permits/stopping.js';
import { restartRollCall } from '../rollCall/count.js';
import { locationIdsIn } from './areas.js';
import { inArea, orderedToMuster, peopleOf, sendToMuster } from './muster.js';

const safetyOfficerIds = async (db) => columnOf(await activeHoldersOf(db, 'safety_officer'), 'id');

async function setStop(tx, area, stop) {
  await updateRecord(tx.db, 'areas', area.id, { stop });
  for (const id of await locationIdsIn(tx.db, area.id)) tx.touch(id);
}

async function haltWork(tx, area, { reason, ofPlant = false, alsoTold = [] }) {
  const { db, user } = tx;
  const bySafety = hasRole(user, 'safety_officer');
  const at = area.stop?.at ?? toIso(tx.now);
  await setStop(tx, area, { reason, bySafety, ofPlant, byName: user.name, at });
  tx.audit('area.stopped', { subjectId: area.id, reason });

  // The reason can name a contractor, and every crew in the area reads what its own permit says.
  const forCrews = `All work in ${area.name} was stopped.`;
  if (area.stop) {
    // A safety officer takes the stop over. Its orders and its roll call go on.
    await holdForSafety(tx, (permits) => inArea(db, area)(permits).where('stoppedAt', '>=', at), forCrews);
    return;
  }
  await endOrders(tx, [area.id]);
  await restartRollCall(tx, area.id);
  await haltAll(tx, inArea(db, area), forCrews, { safetyHold: bySafety });
  await sendToMuster(tx, area, alsoTold);
}

const giveAllClear = (tx, userIds, { id, name }) =>
  notify(tx, userIds, {
    kind: 'all_clear',
    mailed: true,
    orderAboutId: id,
    message: `All-clear in ${name}. Suspended permits stay suspended until each is resumed.`,
  });

async function liftStop(tx, area, reason, alsoTold = []) {
  const { db } = tx;
  const { visits, crews, inChargeIds } = await peopleOf(db, area);
  const ordered = await orderedToMuster(db, area);
  await setStop(tx, area, null);
  tx.audit('area.cleared', { subjectId: area.id, reason });
  await endOrders(tx, [area.id, tx.plant.id]);
  await restartRollCall(tx, area.id);
  giveAllClear(
    tx,
    [...ordered, ...columnOf([...visits, ...crews], 'userId'), ...inChargeIds, ...alsoTold],
    area,
  );
}

export const stopArea = async (tx, area, reason) =>
  haltWork(tx, area, { reason, alsoTold: await safetyOfficerIds(tx.db) });

export const clearArea = async (tx, area, reason) =>
  liftStop(tx, area, reason, await safetyOfficerIds(tx.db));

export async function stopPlant(tx, reason) {
  await eachInTurn(await tx.db('areas'), (area) => haltWork(tx, area, { reason, ofPlant: true }));
  await endOrders(tx, [tx.plant.id]);
  notify(tx, await safetyOfficerIds(tx.db), {
    urgent: true,
    kind: 'muster',
    orderAboutId: tx.plant.id,
    message: 'All work in the plant is stopped. Every crew must go to its muster point.',
  });
}

export async function clearPlant(tx, reason) {
  const areas = await tx.db('areas').whereNotNull('stop');
  if (areas.length === 0) throw new Refusal('wrong_state', 'No area is stopped.');
  await eachInTurn(areas, (area) => liftStop(tx, area, reason));
  giveAllClear(tx, await safetyOfficerIds(tx.db), { id: tx.plant.id, name: 'the whole plant' });
}
