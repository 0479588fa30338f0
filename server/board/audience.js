import { hasRole, REGISTRAR_ROLES, rolesAwaitedBy } from '#rules';
import { columnOf } from '../db/rows.js';

// News is filed under keys: a user's id, a role, a company for its supervisors, or one of those below.

export const EVERYONE = 'everyone';

export const REVIEWS = 'reviews';

export const noticesFor = (userId) => `notices for ${userId}`;

const supervisorsOf = (companyId) => `supervisors of ${companyId}`;

/** The news that changes the part of an inbox that is read from the database. */
export const storedKeysOf = (user) => [
  noticesFor(user.id),
  ...(hasRole(user, ...REGISTRAR_ROLES) ? [REVIEWS] : []),
];

export const audienceKeysOf = (user) => [
  EVERYONE,
  ...storedKeysOf(user),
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
          permit.issuerId,
          ...rolesAwaitedBy(permit),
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
