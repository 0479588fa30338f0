import { finding, personOf } from './finding.js';

export const overCapacity = {
  name: 'over_capacity',
  kind: 'over_capacity',
  title: 'Over capacity',
  /** `occupants` are the open check-ins at the location and below it, oldest first. */
  findAt({ place, occupants }) {
    const { id, name, maxPersons } = place;
    if (maxPersons == null || occupants.length <= maxPersons) return [];
    const newest = occupants.at(-1);
    const isOneCrew = occupants.every(({ permitCompanyId }) => permitCompanyId === newest.permitCompanyId);
    return finding(overCapacity, 'warning', {
      key: `${overCapacity.name}:${id}`,
      locationId: id,
      locationName: name,
      permitId: newest.permitId,
      companyId: isOneCrew ? newest.permitCompanyId : null,
      people: occupants.map(personOf),
      since: occupants[maxPersons].inAt,
      issuerIds: [...new Set(occupants.map(({ issuerId }) => issuerId))],
      maxPersons,
    });
  },
  holds: ({ people, locationName, maxPersons }, { who }) =>
    `${people.length} people are checked in at ${locationName}, where the limit is ${maxPersons}: ${who}.`,
  ended: ({ people, locationName, maxPersons }, { who }) =>
    `${locationName} held ${people.length} people, where the limit is ${maxPersons}: ${who}.`,
  remedy: 'Check people out until the limit is kept.',
};
