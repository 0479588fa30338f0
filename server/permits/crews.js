import { columnOf, groupBy, rowsWhereIn } from '../db/rows.js';

/**
 * Gives, for each of these permit rows, the ids of those who may be at its work. A version that has yet to be signed
 * takes nobody off, so they are the listed performers, the last approved ones and whoever is checked in.
 */
export async function crewsOf(db, permits) {
  const ofPermits = async (query, some) =>
    groupBy(await rowsWhereIn(query, 'permitId', columnOf(some, 'id')), 'permitId');
  const revised = permits.filter(
    ({ version, approvedVersion }) => approvedVersion && approvedVersion !== version,
  );
  const versionsOf = await ofPermits(db('permitVersions'), revised);
  const visitsOf = await ofPermits(
    db('checkIns').whereNull('outAt').select('permitId', 'userId', 'companyId'),
    permits,
  );
  return ({ id, approvedVersion, performerIds, companyId }) => {
    const approved = versionsOf(id).find(({ version }) => version === approvedVersion)?.content;
    const earlier = approved?.company.id === companyId ? columnOf(approved.performers, 'id') : [];
    const inside = visitsOf(id).filter((visit) => visit.companyId === companyId);
    return [
      ...new Set([...(approvedVersion ? performerIds : []), ...earlier, ...columnOf(inside, 'userId')]),
    ];
  };
}
