import { contentInForce, isOnBoard, isPlannedWork, locationStatus, openCheckIns, workStatus } from '#rules';

function personOf({ id, userId, name, phone, companyId, companyName, inAt, unauthorised, ...checkIn }) {
  const { countedAt, countedByName, tickedAt, leaveCause } = checkIn;
  return {
    ...{ checkInId: id, userId, name, phone, companyId, companyName, inAt, unauthorised, countedAt },
    ...(tickedAt && { tickedAt }),
    ...(countedAt && { countedByName }),
    ...(leaveCause && { mustLeave: true }),
  };
}

export function workOf(permit) {
  const { type, company, hazards, plannedStart, plannedEnd } = contentInForce(permit);
  const people = openCheckIns(permit).map(personOf);
  return {
    id: permit.id,
    number: permit.number,
    state: permit.state,
    formerVersion: permit.leftBehind && permit.version,
    status: workStatus(permit),
    typeId: type.id,
    typeName: type.name,
    typeIcon: type.icon,
    hazards,
    companyId: company.id,
    companyName: company.name,
    plannedStart,
    plannedEnd,
    startedAt: permit.startedAt,
    headcount: people.length,
    people,
    checkedOut: permit.checkedOut?.map((checkIn) => ({ ...personOf(checkIn), outAt: checkIn.outAt })),
  };
}

const mostUrgentFirst = (a, b) =>
  Boolean(a.endedAt) - Boolean(b.endedAt) ||
  a.severity.localeCompare(b.severity) ||
  b.createdAt.localeCompare(a.createdAt) ||
  a.id.localeCompare(b.id);

const plannedAmong = (permits) =>
  permits
    .filter((permit) => isPlannedWork(permit) && !isOnBoard(permit))
    .map(({ number, state }) => ({ number, state }));

const unlessEmpty = (items) => (items.length > 0 ? items : undefined);

const writeRow = ({ place, permits, alerts, revision }) => ({
  id: place.id,
  name: place.name,
  tag: place.tag,
  area: place.area,
  areaId: place.areaId,
  parentId: place.ancestors.at(-1)?.id ?? null,
  lat: place.lat,
  lng: place.lng,
  areaAuthorityIds: place.areaAuthorityIds,
  revision,
  status: locationStatus(permits, alerts),
  stopped: Boolean(place.stop),
  alerts: alerts.toSorted(mostUrgentFirst).map(({ id, kind, severity, endedAt, words, companyId }) => ({
    id,
    kind,
    severity,
    endedAt,
    ...words,
    companyId,
  })),
  permits: permits.filter(isOnBoard).map(workOf),
  // Most rows have no use for the rest, and are spared the bytes.
  within: unlessEmpty(place.within),
  ancestorIds: permits.length + alerts.length > 0 ? place.ancestors.map(({ id }) => id) : undefined,
  planned: unlessEmpty(plannedAmong(permits)),
  musterPoint: permits.some(isOnBoard) ? place.musterPoint : undefined,
});

const rows = new WeakMap();

/** A site as the board shows it, before anything is hidden from the viewer. A site never changes, so nor does its row. */
export function boardRowOf(site) {
  if (!rows.has(site)) rows.set(site, writeRow(site));
  return rows.get(site);
}
