import { inWords } from '../text.js';

/** `occupants` are the open check-ins at the location and below it, oldest first. A person has only one. */
export default function overCapacity({ place, occupants }) {
  if (place.maxPersons == null || occupants.length <= place.maxPersons) return [];
  const newest = occupants.at(-1);
  const isOneCrew = occupants.every(
    ({ companyId, permitCompanyId }) => companyId === newest.companyId && permitCompanyId === companyId,
  );
  return [
    {
      key: `over_capacity:${place.id}`,
      kind: 'over_capacity',
      severity: 'warning',
      locationId: place.id,
      permitId: newest.permitId,
      userId: newest.userId,
      companyId: isOneCrew ? newest.companyId : null,
      since: newest.receivedAt,
      message: `${occupants.length} people are checked in at ${place.name}, where the limit is ${place.maxPersons}: ${inWords(occupants.map(({ name }) => name))}.`,
      remedy: `Check people out until no more than ${place.maxPersons} remain.`,
    },
  ];
}
