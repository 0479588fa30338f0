import { hasRole, inWords, musterInWords, Refusal, toIso } from '#rules';
import { eachInTurn } from '../core/turns.js';
import { columnOf, groupBy, updateRecord } from '../db/rows.js';
import { loadPlaces } from '../locations/places.js';
import { endOrders, notify } from '../notices/notify.js';
import { activeHoldersOf } from '../people/load.js';
import { visitsAt } from '../permits/live.js';
import { unfinishedPermits } from '../permits/load.js';
import { haltAll, holdForSafety } from '../permits/stopping.js';
import { restartRollCall } from '../rollCall/count.js';
import { locationIdsIn } from './areas.js';

const inArea = (db, area) => (permits) =>
  permits.whereIn('locationId', db('locations').where({ areaId: area.id }).select('id'));

const safetyOfficerIds = async (db) => columnOf(await activeHoldersOf(db, 'safety_officer'), 'id');

/** Everyone with a part in the area's work: who is inside, its crews with their places, and those in charge. */
async function peopleOf(db, area) {
  const permits = await unfinishedPermits(db)
    .modify(inArea(db, area))
    .whereNotNull('approvedVersion')
    .select('performerIds', 'issuerId', 'companyId', 'locationId');
  const contractors = db('companies')
    .where({ type: 'external' })
    .whereIn('id', [...new Set(columnOf(permits, 'companyId'))]);
  const supervisors = await activeHoldersOf(db, 'contractor_supervisor').whereIn(
    'companyId',
    contractors.select('id'),
  );
  const locations = await db('locations').where({ areaId: area.id }).select('id', 'areaAuthorityIds');
  const places = await loadPlaces(db, columnOf(permits, 'locationId'));
  return {
    insideIds: columnOf(await visitsAt(db, columnOf(locations, 'id')), 'userId'),
    crews: permits.flatMap(({ performerIds, locationId }) =>
      performerIds.map((userId) => ({ userId, place: places.get(locationId) })),
    ),
    inChargeIds: [
      ...columnOf(permits, 'issuerId'),
      ...columnOf(supervisors, 'id'),
      ...columnOf([area, ...locations], 'areaAuthorityIds').flat(),
    ],
  };
}

/** Whoever is checked in gets the order for their own visit. The rest are told here. */
async function sendToMuster(tx, area, alsoTold) {
  const { insideIds, crews, inChargeIds } = await peopleOf(tx.db, area);
  const order = (userIds, advice) =>
    notify(tx, userIds, {
      urgent: true,
      kind: 'muster',
      orderAboutId: area.id,
      message: `All work in ${area.name} is stopped. ${advice}`,
    });
  const told = new Set(insideIds);
  const jobsOf = groupBy(crews, 'userId');
  for (const { userId } of crews) {
    if (told.has(userId)) continue;
    told.add(userId);
    const places = [...new Set(columnOf(jobsOf(userId), 'place'))];
    const ways = [...new Set(places.map(musterInWords))].map((way) => {
      const from = places.filter((place) => musterInWords(place) === way);
      return `If you are at ${inWords(columnOf(from, 'name'), 'or')}, go to ${way}.`;
    });
    order([userId], ways.join(' '));
  }
  const usual = area.musterPoint ? ` Where a location names none, that is ${area.musterPoint}.` : '';
  order(
    [...inChargeIds, ...alsoTold].filter((id) => !told.has(id)),
    `Anyone there must go to the muster point of their location.${usual}`,
  );
}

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
  const { insideIds, crews, inChargeIds } = await peopleOf(db, area);
  const ordered = await db('notices')
    .where({ orderAboutId: area.id, endedAt: null })
    .whereNotNull('kind')
    .pluck('userId');
  await setStop(tx, area, null);
  tx.audit('area.cleared', { subjectId: area.id, reason });
  await endOrders(tx, [area.id, tx.plant.id]);
  await restartRollCall(tx, area.id);
  giveAllClear(
    tx,
    [...ordered, ...insideIds, ...columnOf(crews, 'userId'), ...inChargeIds, ...alsoTold],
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
