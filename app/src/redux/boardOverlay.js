import { contentInForce, openCheckIns } from '@work-permit/rules';
import { withQueue } from './overlay';

function workOf(permit) {
  const { type, company, hazards, plannedStart, plannedEnd } = contentInForce(permit);
  const { id, number, state, startedAt } = permit;
  return {
    ...{ id, number, state, startedAt, hazards, plannedStart, plannedEnd },
    ...{ typeName: type.name, typeIcon: type.icon, companyId: company.id, companyName: company.name },
    ...{ status: 'work_active', own: true, headcount: 0, people: [] },
  };
}

function withArrivals(row, permit) {
  const known = row.permits.find(({ id }) => id === permit.id);
  const work = known ?? workOf(permit);
  const arrived = openCheckIns(permit)
    .filter(
      ({ unconfirmed, userId }) => unconfirmed && !work.people.some((person) => person.userId === userId),
    )
    .map(({ id, userId, name, inAt }) => ({
      ...{ checkInId: id, userId, name, inAt },
      ...{ companyId: work.companyId, companyName: work.companyName },
    }));
  if (arrived.length === 0) return row;
  const manned = {
    ...work,
    headcount: work.headcount + arrived.length,
    people: [...work.people, ...arrived],
  };
  return {
    ...row,
    musterPoint: permit.place.musterPoint,
    permits: [...row.permits.filter((each) => each !== known), manned],
  };
}

/** The rows that this device's queued check-ins put people on. A queued check-out takes nobody off until it counts. */
export default function rowsWithArrivals(rowOf, entries, waiting) {
  const rows = new Map();
  for (const id of new Set(
    waiting.filter(({ kind }) => kind === 'check_in').map(({ permitId }) => permitId),
  )) {
    const permit = entries[id] && withQueue(entries[id].permit, waiting);
    const row = permit && (rows.get(permit.locationId) ?? rowOf(permit.locationId));
    if (row) rows.set(row.id, withArrivals(row, permit));
  }
  return [...rows.values()];
}
