import { hashOf } from '../core/hashes.js';

const sealed = (table, columns) => ({ table, columns: ['id', ...columns.split(/\s+/)] });

/**
 * An event about one of these records holds a seal: the hash of the record as that event left it. The columns
 * are part of the stored format. Changing a list would break every seal made before.
 */
export const SEALED_RECORDS = {
  permit: sealed(
    'permits',
    `number version epoch state stateReason typeId locationId companyId issuerId requestedById description
    plannedStart plannedEnd performerIds crewLeadId hazards precautions gasTestRequired attachmentIds safetyHold
    approvedVersion createdAt submittedAt approvedAt startedAt stoppedAt closedAt`,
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
  ),
  gas_test: sealed(
    'gasTests',
    'permitId locationId oxygen lel h2s co instrument passed faults testedAt testedById testedByName',
  ),
  alert: sealed(
    'alerts',
    `kind severity state message locationId permitId userId count note createdAt acknowledgedBy acknowledgedAt
    resolvedBy resolvedAt`,
  ),
  conflict_override: sealed(
    'conflictOverrides',
    'permitId version otherPermitId otherVersion reason byId createdAt',
  ),
  file: sealed('files', 'name mediaType size sha256 uploadedById createdAt'),
};

/** An event's type is the kind of its record, a dot, and what happened. */
export const kindOf = (event) => event.type.split('.')[0];

export const sealOf = (kind, record) =>
  hashOf(SEALED_RECORDS[kind].columns.map((column) => record[column] ?? null));

export const sealedRows = (db, kind) => db(SEALED_RECORDS[kind].table).select(SEALED_RECORDS[kind].columns);
