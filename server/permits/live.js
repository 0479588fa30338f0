import { columnOf, indexById, rowsWhereIn } from '../db/rows.js';
import { unfinishedPermits } from './load.js';

// A check-in that was refused from a queue can put someone inside under a permit that has since ended or moved. Every
// other visit is where its permit is, because started work can't move.

/** Visits with their permit's row and, for such a one, the content that its person went in under. */
const visitsWithPermits = (db) =>
  db('checkIns')
    .join('permits', 'permits.id', 'checkIns.permitId')
    .leftJoin('permitVersions', (on) =>
      on
        .on('permitVersions.permitId', 'checkIns.permitId')
        .on('permitVersions.version', 'checkIns.version')
        .onVal('checkIns.unauthorised', true),
    )
    .select('permits.locationId', 'permitVersions.content');

const locate = ({ content, ...visit }) => ({
  ...visit,
  locationId: content?.location.id ?? visit.locationId,
});

export const locationIdOfVisit = async (db, id) =>
  locate(await visitsWithPermits(db).where('checkIns.id', id).first()).locationId;

/** The visits without authorisation at these locations, as { permitId, locationId }: open, or ended `since` then. */
export async function unauthorisedAt(db, locationIds, since) {
  const query = () => visitsWithPermits(db).where({ unauthorised: true }).select('checkIns.permitId');
  const visits = [
    ...(await query().whereNull('outAt')),
    ...(since ? await query().where('outAt', '>=', since) : []),
  ];
  return visits.map(locate).filter(({ locationId }) => locationIds.includes(locationId));
}

/** Those of these locations that have an unfinished permit or somebody inside. */
export async function busyAmong(db, locationIds) {
  const permits = await rowsWhereIn(unfinishedPermits(db).distinct('locationId'), 'locationId', locationIds);
  return [...new Set(columnOf([...permits, ...(await unauthorisedAt(db, locationIds))], 'locationId'))];
}

/** The rows of the permits that are unfinished at these locations, or under which someone is there, or was `since` then. */
export const livePermitsAt = async (db, locationIds, since) => [
  ...indexById([
    ...(await rowsWhereIn(unfinishedPermits(db), 'locationId', locationIds)),
    ...(await rowsWhereIn(
      db('permits'),
      'id',
      columnOf(await unauthorisedAt(db, locationIds, since), 'permitId'),
    )),
  ]).values(),
];

/** The open visits at these locations. It reads no history and no other place. */
export async function visitsAt(db, locationIds) {
  const visits = visitsWithPermits(db)
    .join('users', 'users.id', 'checkIns.userId')
    .whereNull('checkIns.outAt')
    .select('checkIns.*', 'users.name', 'permits.issuerId', 'permits.companyId as permitCompanyId');
  const permitIds = columnOf(await livePermitsAt(db, locationIds), 'id');
  const wanted = new Set(locationIds);
  return (await rowsWhereIn(visits, 'checkIns.permitId', permitIds))
    .map(locate)
    .filter(({ locationId }) => wanted.has(locationId));
}
