import { toIso } from '../plantTime.js';

/**
 * Something that calls for an alert. Findings with one `key` are one condition and share an alert, which counts
 * up when `since` moves on. `remedy` says what would end the condition. `companyId` is the one contractor that
 * may read the message, and null if it concerns more than one.
 */
export function finding(kind, severity, { permit, person, variant, since, message, remedy }) {
  const namesAStranger = person && person.companyId !== permit.companyId;
  return {
    key: [kind, permit.locationId, permit.id, person?.id, variant].filter(Boolean).join(':'),
    kind,
    severity,
    locationId: permit.locationId,
    permitId: permit.id,
    userId: person?.id ?? null,
    companyId: namesAStranger ? null : permit.companyId,
    since: toIso(since),
    message,
    remedy,
  };
}

export const personOf = ({ userId, name, companyId }) => ({ id: userId, name, companyId });
