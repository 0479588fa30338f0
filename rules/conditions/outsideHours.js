import { openCheckIns } from '../permit.js';
import { isWithinHours, lastTimeOfDay } from '../plantTime.js';
import { finding, personOf } from './finding.js';

export default function outsideHours(permit, { now, plant }) {
  const { place } = permit;
  if (isWithinHours(place, now, plant.utcOffsets)) return [];
  return openCheckIns(permit).map((checkIn) =>
    finding('outside_hours', 'warning', {
      permit,
      person: personOf(checkIn),
      since: lastTimeOfDay(place.allowedTo, now, plant.utcOffsets),
      message: `${checkIn.name} is still checked in at ${place.name}, where work must end at ${place.allowedTo}.`,
      remedy: `Check ${checkIn.name} out.`,
    }),
  );
}
