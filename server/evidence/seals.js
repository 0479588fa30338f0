import { hashOf } from '../core/hashes.js';

const namesIn = (text) => text.split(/\s+/);

/** The columns of the first version of a seal, and then those that each later version adds. */
const sealed = (table, first, ...added) => ({ table, versions: [`id ${first}`, ...added].map(namesIn) });

const removable = (kind) => ({ ...kind, isRemovable: true });

const DOCUMENT = `kind validUntil status companyId fileId archived recordedById createdAt reviewedById reviewedAt
  returnReason`;

/**
 * An event about one of these records holds a seal: the hash of the record as that event left it. The columns
 * are part of the stored format, so a released list never changes. New columns make a new version.
 */
export const SEALED_RECORDS = {
  permit: sealed(
    'permits',
    `number version epoch state stateReason typeId locationId companyId issuerId requestedById description
    plannedStart plannedEnd performerIds crewLeadId hazards precautions gasTestRequired attachmentIds safetyHold
    approvedVersion createdAt submittedAt approvedAt startedAt stoppedAt closedAt`,
    'heldAt tightenedSerial',
  ),
  signature: sealed(
    'signatures',
    `permitId version step role userId name forUserId forName declared keyId method signed hash proof passkey
    picture distanceM queued at receivedAt`,
  ),
  signing_key: sealed(
    'signingKeys',
    'userId deviceId method publicKey credentialId origin createdAt revokedAt',
  ),
  check_in: sealed(
    'checkIns',
    `permitId version userId companyId byId lat lng accuracy queued unauthorised inAt claimedAt receivedAt outAt
    outReceivedAt outById outReason`,
    'serial joinedId timeUnconfirmed unauthorisedFrom countedAt countedByName tickedAt',
  ),
  gas_test: sealed(
    'gasTests',
    'permitId locationId oxygen lel h2s co instrument passed faults testedAt testedById testedByName',
    'revision',
  ),
  alert: sealed(
    'alerts',
    `kind severity state message locationId permitId userId count note createdAt acknowledgedBy acknowledgedAt
    resolvedBy resolvedAt`,
    'facts endedAt notes key since companyId hadCause deliveredAt',
  ),
  conflict_override: sealed(
    'conflictOverrides',
    'permitId version otherPermitId otherVersion reason byId createdAt',
  ),
  file: sealed('files', 'name mediaType size sha256 uploadedById createdAt', 'companyId permitId holderId'),
  check_out: sealed('checkOuts', 'at receivedAt serial reason checkInId permitId userId byId'),
  obstacle: sealed('obstacles', 'code since until permitId userId'),
  plant: sealed('plant', 'name timeZone settings standIn createdAt setUpAt setUpTokenHash'),
  company: sealed(
    'companies',
    'name nameKey type status statusReason active parentId contractUntil permitTypeIds areaIds sponsorId',
  ),
  // The random `authId` is in no event, so an e-mail address can't be guessed from the seal.
  user: sealed(
    'users',
    'authId name companyId roles badge email passwordHash active barred barredReason cutOffAt',
  ),
  session: removable(sealed('sessions', 'userId tokenHash openedByCode createdAt expiresAt')),
  qualification_kind: sealed('qualificationKinds', 'name'),
  qualification: sealed('qualifications', `userId ${DOCUMENT}`),
  paper: sealed('papers', DOCUMENT),
  area: sealed(
    'areas',
    'name nameKey hazards areaAuthorityIds allowedFrom allowedTo musterPoint stop countedFrom archived',
  ),
  location: sealed(
    'locations',
    `name tag tagKey areaId parentId connectedIds lat lng radiusM maxPersons hazards areaAuthorityIds allowedFrom
    allowedTo musterPoint archived`,
  ),
  permit_type: sealed(
    'permitTypes',
    `name icon requiredQualIds requiredSignerRoles usualHazards usualPrecautions maxDurationHours maxLel
    gasTestRequired archived`,
  ),
  conflict_rule: removable(sealed('conflictRules', 'typeIds level')),
};

/** The kinds that the first release sealed. */
export const FIRST_SEALED_KINDS = namesIn(
  'permit signature signing_key check_in gas_test alert conflict_override file',
);

/** An event's type is the kind of its record, a dot, and what happened. */
export const kindOf = (event) => event.type.split('.')[0];

export const isSealing = (event) => event.data.seal !== undefined;

export const eventsOfKind = (db, kind) =>
  db('events').whereRaw('substr(type, 1, ?) = ?', [kind.length + 1, `${kind}.`]);

/** Events from before their kind was sealed hold no seal. */
export const sealingEvents = (db, kind) => eventsOfKind(db, kind).where('data', 'like', '%"seal":%');

/** The columns of a seal, in its latest version unless another is given. */
export const sealedColumns = (kind, version) => SEALED_RECORDS[kind].versions.slice(0, version).flat();

const valuesOf = (record, columns) => columns.map((column) => record[column] ?? null);

/** What an event says of its record. A removed one has a null seal. A seal that states no version has the first. */
export const sealOf = (kind, record, version = SEALED_RECORDS[kind].versions.length) => ({
  seal: record ? hashOf(valuesOf(record, sealedColumns(kind, version))) : null,
  ...(version > 1 && { sealVersion: version }),
});

/** Whether the columns that the seal covers are as they were. */
export const fitsOwnVersion = (kind, record, { seal, sealVersion = 1 }) =>
  seal === sealOf(kind, record, sealVersion).seal;

/** An upgrade seals anew each record that has anything in the columns it adds, so any other has nothing there. */
export function fitsSeal(kind, record, stated) {
  const later = SEALED_RECORDS[kind].versions.slice(stated.sealVersion ?? 1).flat();
  return (
    fitsOwnVersion(kind, record, stated) && valuesOf(record ?? {}, later).every((value) => value === null)
  );
}

/** A query for only the sealed columns of an upgraded database. */
export const sealedParts = (db, kind) => db(SEALED_RECORDS[kind].table).select(sealedColumns(kind));

/**
 * A database is checked as it stands, so one that has yet to be upgraded lacks some later columns. Files have always
 * had theirs, and are too large to read whole.
 */
export function sealedRows(db, kind) {
  const { table, versions } = SEALED_RECORDS[kind];
  return versions.length > 1 && kind !== 'file' ? db(table) : sealedParts(db, kind);
}
