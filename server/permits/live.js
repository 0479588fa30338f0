import { isFinished } from '#rules';
import { columnOf, indexById, rowsWhereIn } from '../db/rows.js';
import { unfinishedPermits } from './load.js';

/** A check-in that was refused from a queue can put someone inside under a permit that has already ended. */
async function endedButOccupied(db) {
  const rows = await db('checkIns')
    .where({ unauthorised: true, outAt: null })
    .join('permits', 'permits.id', 'checkIns.permitId')
    .select('permits.*');
  return [...indexById(rows.filter(isFinished)).values()];
}

/** The rows of the permits at these locations that are unfinished, or that someone is still inside under. */
export const livePermitsAt = async (db, locationIds) => [
  ...(await rowsWhereIn(unfinishedPermits(db), 'locationId', locationIds)),
  ...(await endedButOccupied(db)).filter(({ locationId }) => locationIds.includes(locationId)),
];

/** The rows of a query on check-ins that are open at these locations. It reads no history and no other place. */
export const insideAt = async (db, checkIns, locationIds) =>
  rowsWhereIn(
    checkIns.whereNull('checkIns.outAt'),
    'checkIns.permitId',
    columnOf(await livePermitsAt(db, locationIds), 'id'),
  );
