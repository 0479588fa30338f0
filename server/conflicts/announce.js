import { isPlannedWork } from '#rules';
import { columnOf, insertRows, rowsWhereIn } from '../db/rows.js';
import { loadPlaces } from '../locations/places.js';
import { notify } from '../notices/notify.js';
import { unfinishedPermits } from '../permits/load.js';
import { touchWithConflicts, withConflicts } from './load.js';

export const pairKey = (...ids) => ids.sort().join(':');

/** Tells the authorities on both sides of each conflict of these permits that they haven't heard of. */
export async function announceConflicts(tx, permits) {
  const { db } = tx;
  const pairs = new Map();
  for (const permit of await withConflicts(tx, permits.filter(isPlannedWork))) {
    touchWithConflicts(tx, permit);
    for (const conflict of permit.conflicts.filter(({ areSubmitted }) => areSubmitted)) {
      const id = pairKey(
        `${permit.id}/${conflict.ownVersion}`,
        `${conflict.permitId}/${conflict.version}`,
        conflict.level,
      );
      pairs.set(id, { id, permit, conflict });
    }
  }
  for (const { id } of await rowsWhereIn(db('announcedConflicts'), 'id', pairs.keys())) pairs.delete(id);

  const news = [...pairs.values()];
  await insertRows(
    db,
    'announcedConflicts',
    news.map(({ id }) => ({ id })),
  );
  const places = await loadPlaces(db, columnOf(columnOf(news, 'conflict'), 'locationId'));
  for (const { permit, conflict } of news) {
    notify(tx, [...permit.place.areaAuthorityIds, ...places.get(conflict.locationId).areaAuthorityIds], {
      permitId: permit.id,
      message: `Conflicting work: ${permit.number} at ${permit.place.name} ${conflict.level === 'block' ? 'cannot run alongside' : 'overlaps'} ${conflict.number} (${conflict.typeName}) at ${conflict.locationName}.`,
    });
  }
}

/** After a change of rules or of geography, looks again at the unfinished permits matching `where`. */
export async function reviewConflicts(tx, where) {
  const permits = await unfinishedPermits(tx.db).modify(where);
  const places = await loadPlaces(tx.db, columnOf(permits, 'locationId'));
  for (const id of places.keys()) tx.touch(id);
  await announceConflicts(
    tx,
    permits.map((permit) => ({ ...permit, place: places.get(permit.locationId) })),
  );
}
