import { openCheckIns } from '../permit.js';
import { isWithinHours, lastTimeOfDay } from '../plantTime.js';
import { about, finding, personOf } from './finding.js';

export const pastHours = {
  name: 'past_hours',
  kind: 'outside_hours',
  title: 'Outside allowed hours',
  restsOnPeople: true,
  find(permit, { now, plant }) {
    const { place } = permit;
    const inside = openCheckIns(permit);
    if (inside.length === 0 || isWithinHours(place, now, plant.utcOffsets)) return [];
    return finding(pastHours, 'warning', {
      ...about(permit),
      people: inside.map(personOf),
      since: lastTimeOfDay(place.allowedTo, now, plant.utcOffsets),
      allowedTo: place.allowedTo,
    });
  },
  holds: ({ locationName, allowedTo }, { who, are }) =>
    `${who} ${are} still checked in at ${locationName}, where work must end at ${allowedTo}.`,
  ended: ({ locationName, allowedTo }, { who }) =>
    `${who} stayed at ${locationName} after ${allowedTo}, when work must end there.`,
  remedy: 'Make sure that they have left, and check them out.',
};
