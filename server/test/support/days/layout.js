import { northOf } from '../measures.js';

// The plant in which the days are played. The model knows it from these tables, and computes no distance.

export const PLACES = {
  unit: { metres: 0, limit: 2 },
  tank: { metres: 100, within: 'unit', limit: 1 },
  pump: { metres: 200, within: 'unit' },
  drain: { metres: 115 },
  yard: { metres: 1000, area: 'Stores', hours: ['06:00', '12:00'] },
};

const SIDE_BY_SIDE = ['tank', 'drain'];

export const TYPES = {
  hot: { gasTestRequired: true, maxLel: 0, requiredSignerRoles: ['safety_officer'] },
  confined: { gasTestRequired: true },
  general: {},
};

const BLOCKING = ['hot', 'confined'];

/** The first of each crew is its lead. */
export const CREWS = { own: ['Lena', 'Max', 'Nia'], hired: ['Cora', 'Dan'] };

export const PERFORMERS = Object.values(CREWS).flat();

const arePair = (pair, a, b) => a !== b && pair.includes(a) && pair.includes(b);

export const liesIn = (place, outer) => place === outer || PLACES[place].within === outer;

export const areNear = (a, b) => liesIn(a, b) || liesIn(b, a) || arePair(SIDE_BY_SIDE, a, b);

export const block = (a, b) => arePair(BLOCKING, a.type, b.type) && areNear(a.place, b.place);

export const areaOf = (place) => PLACES[place].area ?? 'Process';

const plantClock = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/Warsaw', timeStyle: 'short' });

export const timeOfDay = (time) => plantClock.format(time);

export function isClosed(place, time) {
  const { hours } = PLACES[place];
  return Boolean(hours) && (timeOfDay(time) < hours[0] || timeOfDay(time) >= hours[1]);
}

/** Enters all this in a furnished plant, and gives its records by name. */
export async function layOut(plant) {
  const [places, types] = [{}, {}];
  for (const [name, { metres, within, limit, hours = [] }] of Object.entries(PLACES)) {
    places[name] = await plant.addLocation(name, {
      ...northOf(plant.location, 5000 + metres),
      area: areaOf(name),
      parentId: places[within]?.id,
      maxPersons: limit,
      allowedFrom: hours[0],
      allowedTo: hours[1],
    });
  }
  for (const [name, fields] of Object.entries(TYPES)) types[name] = await plant.addType(name, fields);
  await plant.safety.post('/conflict-rules', {
    typeIds: BLOCKING.map((name) => types[name].id),
    level: 'block',
  });

  const contractor = await plant.addContractor('Alpha');
  const { issuer, authority, safety } = plant;
  const people = { issuer, authority, safety, supervisor: contractor.supervisor };
  for (const name of CREWS.own) people[name] = await plant.addPerformer(name);
  for (const name of CREWS.hired)
    people[name] = await plant.addPerformer(name, { company: contractor, holds: ['site induction'] });
  return { places, types, contractor, people };
}
