import { inWords, musterInWords } from '#rules';
import { columnOf, groupBy } from '../db/rows.js';
import { loadPlaces } from '../locations/places.js';
import { endOrders, notify } from '../notices/notify.js';
import { activeHoldersOf } from '../people/load.js';
import { crewsOf } from '../permits/crews.js';
import { visitsAt } from '../permits/live.js';
import { unfinishedPermits } from '../permits/load.js';

export const inArea = (db, area) => (permits) =>
  permits.whereIn('locationId', db('locations').where({ areaId: area.id }).select('id'));

/** Everyone with a part in the area's work: who is inside, its crews with their places, and those in charge. */
export async function peopleOf(db, area) {
  const permits = await unfinishedPermits(db).modify(inArea(db, area)).whereNotNull('approvedVersion');
  const crewOf = await crewsOf(db, permits);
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
    visits: await visitsAt(db, columnOf(locations, 'id')),
    crews: permits.flatMap((permit) =>
      crewOf(permit).map((userId) => ({ userId, place: places.get(permit.locationId) })),
    ),
    inChargeIds: [
      ...columnOf(permits, 'issuerId'),
      ...columnOf(supervisors, 'id'),
      ...columnOf([area, ...locations], 'areaAuthorityIds').flat(),
    ],
  };
}

/** Whoever is checked in gets the order for their own visit. The rest are told here. */
export async function sendToMuster(tx, area, alsoTold) {
  const { visits, crews, inChargeIds } = await peopleOf(tx.db, area);
  const order = (userIds, advice) =>
    notify(tx, userIds, {
      urgent: true,
      kind: 'muster',
      orderAboutId: area.id,
      message: `All work in ${area.name} is stopped. ${advice}`,
    });
  const told = new Set(columnOf(visits, 'userId'));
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

export const orderedToMuster = (db, area) =>
  db('notices').where({ orderAboutId: area.id, endedAt: null }).whereNotNull('kind').pluck('userId');

/** Replaces the orders of a stop during which a muster point has changed. */
export async function redirectMuster(tx, areaId) {
  const { db } = tx;
  const area = await db('areas').where({ id: areaId }).first();
  const ordered = await orderedToMuster(db, area);
  await endOrders(tx, [areaId]);
  await sendToMuster(tx, area, ordered);
  for (const { id, locationId } of (await peopleOf(db, area)).visits) {
    await db('checkIns').where({ id }).update({ leaveCause: null });
    tx.touch(locationId);
  }
}
