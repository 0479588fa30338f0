import { columnOf } from '../db/rows.js';
import { loadPlaces } from '../locations/places.js';
import { contactsOf } from '../people/load.js';
import { unfinishedPermitsOf } from '../permits/load.js';
import { isOrganiser } from './visibility.js';

/**
 * The ids of those whose contacts a plain performer may read: themselves, and the crews, issuers, requesters and
 * authorities of their unfinished permits. For anyone else it is null, which sets no limit.
 */
export async function colleagueIdsOf({ db, user }) {
  if (isOrganiser(user)) return null;
  const permits = await unfinishedPermitsOf(db, user.id);
  const places = await loadPlaces(db, columnOf(permits, 'locationId'));
  const ids = permits.flatMap(({ performerIds, issuerId, requestedById, locationId }) => [
    ...performerIds,
    issuerId,
    requestedById,
    ...places.get(locationId).areaAuthorityIds,
  ]);
  return [...new Set([user.id, ...ids])].filter(Boolean);
}

/** A place's authorities, each with a phone number if the user may read it. */
export async function authoritiesFor(scope, { areaAuthorityIds }) {
  if (scope.user.external) return [];
  const colleagueIds = await colleagueIdsOf(scope);
  return (await contactsOf(scope.db, areaAuthorityIds)).map((person) =>
    !colleagueIds || colleagueIds.includes(person.id) ? person : { ...person, phone: null },
  );
}
