import { MINUTE } from '../limits.js';
import { isCheckedInProperly, openCheckIns } from '../permit.js';
import { toMs } from '../plantTime.js';
import { finding, personOf } from './finding.js';

const MINUTES_TO_LEAVE = 10;

const mustLeave = (permit, person, since, message) =>
  finding('no_permit', 'critical', {
    permit,
    person,
    since,
    message,
    remedy: `Make sure that ${person.name} has left, and check them out.`,
  });

export const unauthorisedFinding = (permit, person, since) =>
  mustLeave(
    permit,
    person,
    since,
    `${person.name} checked in at ${permit.place.name} while offline, and ${permit.number} did not allow it. They may be inside until they check out.`,
  );

export default function noPermit(permit, { now }) {
  const mustBeOutAt = toMs(permit.stoppedAt) + MINUTES_TO_LEAVE * MINUTE;
  const mayStay = (checkIn) =>
    permit.state === 'handback' || (permit.state === 'active' && isCheckedInProperly(permit, checkIn));

  return openCheckIns(permit).flatMap((checkIn) => {
    if (checkIn.unauthorised) return unauthorisedFinding(permit, personOf(checkIn), checkIn.receivedAt);
    if (mayStay(checkIn) || now < mustBeOutAt) return [];
    return mustLeave(
      permit,
      personOf(checkIn),
      mustBeOutAt,
      `${checkIn.name} is still checked in at ${permit.place.name}, more than ${MINUTES_TO_LEAVE} minutes after ${permit.number} was stopped.`,
    );
  });
}
