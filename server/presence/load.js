import { columnOf, groupBy, rowsWhereIn } from '../db/rows.js';

export const checkInsQuery = (db) =>
  db('checkIns')
    .join('users', 'users.id', 'checkIns.userId')
    .join('companies', 'companies.id', 'checkIns.companyId')
    .join('users as witness', 'witness.id', 'checkIns.byId')
    .leftJoin('users as closer', 'closer.id', 'checkIns.outById')
    .select(
      'checkIns.*',
      'users.name',
      'users.phone',
      'companies.name as companyName',
      'witness.name as byName',
      'closer.name as outByName',
    )
    .orderBy(['checkIns.inAt', 'checkIns.receivedAt', 'checkIns.serial']);

/** The names in a row of `checkInsQuery`, for `withNamesOfTheDay`. */
export const CHECK_IN_NAMES = {
  name: ['userId'],
  byName: ['byId'],
  companyName: ['companyId'],
  outByName: ['outById', 'check_in.ended'],
};

export const openCheckInsQuery = (db) => checkInsQuery(db).whereNull('checkIns.outAt');

/** The visit that a check-in began or joined. */
export async function loadVisit(db, id) {
  const checkIn = await checkInsQuery(db).where('checkIns.id', id).first();
  return checkIn?.joinedId ? loadVisit(db, checkIn.joinedId) : checkIn;
}

/** Adds `checkedOut` to each permit whose people have checked out since its area was stopped. */
export async function withCheckOutsSinceStop(db, permits) {
  const stopped = permits.filter(({ place }) => place.stop);
  const ended = checkInsQuery(db).whereNotNull('checkIns.outAt').whereNull('checkIns.joinedId');
  const endedOn = groupBy(await rowsWhereIn(ended, 'checkIns.permitId', columnOf(stopped, 'id')), 'permitId');
  return permits.map((permit) => {
    const checkedOut = endedOn(permit.id).filter(({ outAt }) => outAt >= permit.place.stop.at);
    return checkedOut.length > 0 ? { ...permit, checkedOut } : permit;
  });
}

/** Visits that a check-in with an unconfirmed time has ended. Each opens again if that turns out to lie elsewhere in the day. */
export const doubtfullyEnded = (db, permitId) =>
  db('checkIns')
    .where({ permitId, joinedId: null })
    .whereExists(
      db('checkIns as next')
        .where({ 'next.timeUnconfirmed': true, 'next.userId': db.ref('checkIns.userId') })
        .where('next.inAt', db.ref('checkIns.outAt'))
        .whereNot('next.permitId', permitId),
    );
