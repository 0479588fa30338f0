import {
  alertInWords,
  companyIdsOf,
  distanceM,
  hasCoordinates,
  hasRole,
  ORGANISER_ROLES,
  Refusal,
  REGISTRAR_ROLES,
  supervises,
} from '#rules';

// The one place that decides what a user may read. Plant staff see the whole plant. A contractor's people see
// their own company in full, and of other work only where it is, what kind, its hazards, times and headcount.
// A plain performer, of either, gets no positions but their own, and only the contacts of colleagues.js.

export const notFound = (what) => new Refusal('not_found', `There is no such ${what}.`);

export const seesCompany = (user, companyId) => !user.external || user.companyId === companyId;

/** Users with the same view get the same board. */
export const viewOf = (user) => (user.external ? user.companyId : 'plant');

/** Narrows a query to the rows that the user may read, by the column that names their company. */
export function visibleRows(query, user, companyColumn) {
  if (user.external) query.where(companyColumn, user.companyId);
}

export function found(record, what) {
  if (!record) throw notFound(what);
  return record;
}

/** Another company's record is answered exactly like one that doesn't exist. */
export const visible = (user, record, what, companyField = 'companyId') =>
  found(record && seesCompany(user, record[companyField]) ? record : null, what);

const isRegistrar = (user) => hasRole(user, ...REGISTRAR_ROLES);

export const isOrganiser = (user) => hasRole(user, ...ORGANISER_ROLES);

/** A signature or check-in, without its position if that is someone else's and the user doesn't run the plant. */
export function positionFor(user, record) {
  const { lat, lng, ...withoutPosition } = record;
  const isOwn = [record.userId, record.byId].includes(user.id);
  return isOwn || (!user.external && isOrganiser(user)) ? record : withoutPosition;
}

/** Timed strokes are biometric data. */
function signatureFor(user, signature) {
  const { strokes, ...shapeOnly } = signature;
  return positionFor(user, signature.userId === user.id || isRegistrar(user) ? signature : shapeOnly);
}

export function personFor(user, person) {
  if (!isOrganiser(user) && user.id !== person.id) {
    const { id, name, companyId, companyName, roles, phone, email } = person;
    return { id, name, companyId, companyName, roles, phone, email };
  }
  const { barredReason, ...withoutReason } = person;
  return isRegistrar(user) || supervises(user, person.companyId) || user.id === person.id
    ? person
    : withoutReason;
}

/** A permit's attachment goes with the permit. A scan of a certificate is for its holder and its keepers. */
export function seesFile(user, file) {
  if (file.uploadedById === user.id) return true;
  if (file.permitId) return seesCompany(user, file.companyId);
  return (
    Boolean(file.companyId) &&
    (isRegistrar(user) || supervises(user, file.companyId) || file.holderId === user.id)
  );
}

const stopFor = (user, stop) => (stop && user.external ? { at: stop.at } : stop);

export const areaFor = (user, area) => ({ ...area, stop: stopFor(user, area.stop) });

export const placeFor = areaFor;

export const companyFor = (user, company) =>
  isOrganiser(user) || user.companyId === company.id
    ? company
    : { ...company, contactName: null, contactPhone: null, contactEmail: null, sponsor: null };

export function conflictFor(user, conflict) {
  if (!user.external) return { ...conflict, own: true };
  const { companyId, companyName, override, ...work } = conflict;
  const own = seesCompany(user, companyId);
  return { ...work, ...(own && { companyId, companyName }), override: override && { at: override.at }, own };
}

export const seesAlert = (user, alert) => companyIdsOf(alert).some((id) => seesCompany(user, id));

export const alertWordsFor = (user, alert, context) =>
  alertInWords(alert, context, ({ companyId }) => seesCompany(user, companyId));

const A_STRANGER = 'Someone from another company';

const seesCheckIn = (user, checkIn) => seesCompany(user, checkIn.companyId) || checkIn.userId === user.id;

function checkInFor(user, checkIn, permit) {
  const { id, inAt, outAt, unauthorised } = checkIn;
  if (!seesCheckIn(user, checkIn)) return { id, name: A_STRANGER, inAt, outAt, unauthorised };
  const { content } = permit.versions.find(({ version }) => version === checkIn.version) ?? permit;
  const seesPhone = isOrganiser(user) || [checkIn.userId, ...permit.performerIds].includes(user.id);
  return positionFor(user, {
    ...checkIn,
    phone: seesPhone ? checkIn.phone : null,
    distanceM: hasCoordinates(checkIn) ? Math.round(distanceM(checkIn, content.location)) : null,
  });
}

/** An event shows no more than its record does. */
function historyFor(user, { history, checkIns, alerts }, seesVersion) {
  return history.flatMap((event) => {
    const subjectIn = (records) => records.find(({ id }) => id === event.subjectId);
    if (event.kind === 'alert') return seesCompany(user, subjectIn(alerts)?.companyId) ? event : [];
    if (!seesVersion(event.version) || !seesCompany(user, event.companyId)) return [];
    const isAStrangers = event.kind === 'check_in' && !seesCheckIn(user, subjectIn(checkIns));
    return isAStrangers ? { ...event, personName: A_STRANGER, byName: null, reason: null } : event;
  });
}

/** An earlier version may have been written for another company. */
export function permitFor(user, permit) {
  const versions = permit.versions.filter(({ content }) => seesCompany(user, content.company.id));
  const seesVersion = (number) =>
    number === permit.version || versions.some(({ version }) => version === number);
  const signaturesFor = (signatures) => signatures.map((signature) => signatureFor(user, signature));
  const seesEarlier = versions.length === permit.versions.length;
  return {
    ...permit,
    place: placeFor(user, permit.place),
    signatures: signaturesFor(permit.signatures),
    checkIns: permit.checkIns
      .filter(({ joinedId }) => !joinedId)
      .map((checkIn) => checkInFor(user, checkIn, permit)),
    conflicts: permit.conflicts.map((conflict) => conflictFor(user, conflict)),
    versions: versions.map((version) => ({ ...version, signatures: signaturesFor(version.signatures) })),
    history: historyFor(user, permit, seesVersion),
    ...(!seesEarlier && { changes: [], changedSince: null, stateReason: null }),
  };
}

/** A permit in brief, as the board and the day plan show it. */
export function workFor(user, { companyId, companyName, description, people, checkedOut, ...work }) {
  if (!seesCompany(user, companyId)) return { ...work, people: [], own: false };
  const known = (crew) => crew?.filter((person) => seesCompany(user, person.companyId));
  return {
    ...work,
    companyId,
    companyName,
    description,
    people: known(people),
    checkedOut: known(checkedOut),
    own: true,
  };
}

/** Users with the same view of some rows get the same rows, as do all contractors who have no part in them. */
export function rowsViewOf(user, rows) {
  const hasAny = (test) => rows.some(({ permits, alerts }) => permits.some(test) || alerts.some(test));
  if (!user.external || !hasAny(() => true)) return 'plant';
  return hasAny(({ companyId }) => companyId === user.companyId) ? user.companyId : 'outsider';
}

export const boardRowFor = (user, row) => ({
  ...row,
  alerts: row.alerts.map(({ companyId, message, ...alert }) =>
    seesCompany(user, companyId) ? { ...alert, message } : alert,
  ),
  permits: row.permits.map((work) => workFor(user, work)),
});
