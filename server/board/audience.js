import { companyIdsOf, crewHearing, hasRole, issuerIdsOf, REGISTRAR_ROLES, rolesAwaitedBy } from '#rules';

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
          ...permit.checkIns.flatMap(({ userId, byId }) => [userId, byId]),
        ]),
        ...alerts.flatMap((alert) => [
          'safety_officer',
          ...issuerIdsOf(alert),
          ...companyIdsOf(alert).map(supervisorsOf),
          ...crewHearing(alert),
        ]),
      ].filter(Boolean);
