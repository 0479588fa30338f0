// Both engines store lists and objects as JSON text, and SQLite stores flags as numbers. A column's name means
// the same in every table, so rows are converted by name as they come and go.

const JSON_COLUMNS = new Set([
  'answer',
  'areaAuthorityIds',
  'areaIds',
  'attachmentIds',
  'connectedIds',
  'content',
  'data',
  'declared',
  'facts',
  'faults',
  'hazards',
  'notes',
  'passkey',
  'performerIds',
  'permitTypeIds',
  'picture',
  'precautions',
  'requiredQualIds',
  'requiredSignerRoles',
  'roles',
  'settings',
  'signed',
  'stop',
  'typeIds',
  'usualHazards',
  'usualPrecautions',
]);

const FLAG_COLUMNS = new Set([
  'active',
  'archived',
  'barred',
  'gasTestRequired',
  'hadCause',
  'openedByCode',
  'passed',
  'queued',
  'refused',
  'safetyHold',
  'standIn',
  'timeUnconfirmed',
  'unauthorised',
  'urgent',
]);

/** A `validUntil` of null is stored as a word, which both engines sort and compare as later than every date. */
const NEVER = 'never';

function decodeRow(row) {
  if (row === null || typeof row !== 'object') return row;
  for (const column in row) {
    if (row[column] === null) continue;
    if (JSON_COLUMNS.has(column)) row[column] = JSON.parse(row[column]);
    // SQL takes no other value for true or false, so a seal must not either.
    else if (FLAG_COLUMNS.has(column) && [0, 1].includes(row[column])) row[column] = Boolean(row[column]);
  }
  if (row.validUntil === NEVER) row.validUntil = null;
  return row;
}

export const decodeResult = (result) => (Array.isArray(result) ? result.map(decodeRow) : decodeRow(result));

export function encodeValue(column, value) {
  if (value === null) return column === 'validUntil' ? NEVER : null;
  return JSON_COLUMNS.has(column) ? JSON.stringify(value) : value;
}

export const encodeRow = (row) =>
  Object.fromEntries(
    Object.entries(row)
      .filter(([, value]) => value !== undefined)
      .map(([column, value]) => [column, encodeValue(column, value)]),
  );
