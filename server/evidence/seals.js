import { hashOf } from '../core/hashes.js';

const namesIn = (text) => text.split(/\s+/);

/** The columns of the first version of a seal, and then those that each later version adds. */
const sealed = (table, first, ...added) => ({ table, versions: [`id ${first}`, ...added].map(namesIn) });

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
    'heldAt',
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
    'serial joinedId timeUnconfirmed unauthorisedFrom',
  ),
  gas_test: sealed(
    'gasTests',
    'permitId locationId oxygen lel h2s co instrument passed faults testedAt testedById testedByName',
  ),
  alert: sealed(
    'alerts',
    `kind severity state message locationId permitId userId count note createdAt acknowledgedBy acknowledgedAt
    resolvedBy resolvedAt`,
    'facts endedAt notes',
  ),
  conflict_override: sealed(
    'conflictOverrides',
    'permitId version otherPermitId otherVersion reason byId createdAt',
  ),
  file: sealed('files', 'name mediaType size sha256 uploadedById createdAt'),
};

/** An event's type is the kind of its record, a dot, and what happened. */
export const kindOf = (event) => event.type.split('.')[0];

const valuesOf = (record, versions) => versions.flat().map((column) => record[column] ?? null);

/** What an event says of its record. A seal that states no version has the first. */
export function sealOf(kind, record) {
  const { versions } = SEALED_RECORDS[kind];
  return {
    seal: hashOf(valuesOf(record, versions)),
    ...(versions.length > 1 && { sealVersion: versions.length }),
  };
}

/** A record that was sealed before a column existed has nothing in it. */
export function fitsSeal(kind, record, { seal, sealVersion = 1 }) {
  const { versions } = SEALED_RECORDS[kind];
  return (
    seal === hashOf(valuesOf(record, versions.slice(0, sealVersion))) &&
    valuesOf(record, versions.slice(sealVersion)).every((value) => value === null)
  );
}

/** A database is checked as it stands, so one that has yet to be upgraded lacks the later columns. */
export function sealedRows(db, kind) {
  const { table, versions } = SEALED_RECORDS[kind];
  return db(table).select(versions.length > 1 ? '*' : versions[0]);
}

/** A query for only the sealed columns of an upgraded database. */
export const sealedParts = (db, kind) =>
  db(SEALED_RECORDS[kind].table).select(SEALED_RECORDS[kind].versions.flat());
