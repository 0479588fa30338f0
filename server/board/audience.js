import { columnOf } from '../db/rows.js';

// News is filed under keys: a user's id, a role, or a company for its supervisors.

export const EVERYONE = 'everyone';

const supervisorsOf = (companyId) => `supervisors of ${companyId}`;

export const audienceKeysOf = (user) => [
  EVERYONE,
  user.id,
  ...user.roles.map((role) => (role === 'contractor_supervisor' ? supervisorsOf(user.companyId) : role)),
];

/** Whose inbox this site has a part in. */
export const audienceOf = ({ place, permits, alerts }) =>
  permits.length + alerts.length === 0
    ? []
    : [
        ...place.areaAuthorityIds,
        ...permits.flatMap((permit) => [
          permit.issuerId ?? 'issuer',
          permit.state === 'pending_signatures' && 'safety_officer',
          ...permit.performerIds,
          ...columnOf(permit.checkIns, 'userId'),
        ]),
        ...alerts.flatMap((alert) => [
          'safety_officer',
          alert.issuerId,
          supervisorsOf(alert.companyId),
          ...(alert.performerIds ?? []),
        ]),
      ].filter(Boolean);
