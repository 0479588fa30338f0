import { isPlannedWork } from '#rules';
import { eachInTurn } from '../core/turns.js';
import { columnOf } from '../db/rows.js';
import { loadPlace, loadPlaces } from '../locations/places.js';
import { notify } from '../notices/notify.js';
import { unfinishedPermits } from '../permits/load.js';
import { loadConflicts } from './load.js';

export const pairKey = (...ids) => ids.sort().join(':');

/** Tells the authorities on both sides of each conflict of this permit that they haven't heard of. */
export async function announceConflicts(tx, permit) {
  if (!isPlannedWork(permit)) return;
  for (const conflict of await loadConflicts(tx, permit)) {
    tx.touch(permit.locationId, conflict.locationId);
    const id = pairKey(`${permit.id}/${permit.version}`, `${conflict.permitId}/${conflict.version}`);
    const added = await tx.db('announcedConflicts').insert({ id }).onConflict().ignore().returning('id');
    if (added.length === 0) continue;

    const otherPlace = await loadPlace(tx.db, conflict.locationId);
    await notify(tx, [...permit.place.areaAuthorityIds, ...otherPlace.areaAuthorityIds], {
      permitId: permit.id,
      message: `Conflicting work: ${permit.number} at ${permit.place.name} overlaps ${conflict.number} (${conflict.typeName}) at ${conflict.locationName}.`,
    });
  }
}

/** After a change of rules or of geography, looks again at the unfinished permits matching `where`. */
export async function reviewConflicts(tx, where) {
  const permits = await unfinishedPermits(tx.db).modify(where);
  const places = await loadPlaces(tx.db, columnOf(permits, 'locationId'));
  await eachInTurn(permits, async (permit) => {
    tx.touch(permit.locationId);
    await announceConflicts(tx, { ...permit, place: places.get(permit.locationId) });
  });
}
