import { MINUTE } from '../limits.js';
import { isCheckedInProperly, openCheckIns } from '../permit.js';
import { toMs } from '../plantTime.js';
import { finding, personOf } from './finding.js';

const MINUTES_TO_LEAVE = 10;

export default function noPermit(permit, { now }) {
  const mustBeOutAt = toMs(permit.stoppedAt) + MINUTES_TO_LEAVE * MINUTE;
  const mayStay = (checkIn) =>
    permit.state === 'handback' || (permit.state === 'active' && isCheckedInProperly(permit, checkIn));

  return openCheckIns(permit).flatMap((checkIn) => {
    const found = (since, message) =>
      finding('no_permit', 'critical', {
        permit,
        person: personOf(checkIn),
        since,
        message,
        remedy: `Make sure that ${checkIn.name} has left, and check them out.`,
      });
    if (checkIn.unauthorised) {
      return found(
        checkIn.receivedAt,
        `${checkIn.name} checked in at ${permit.place.name} while offline, and ${permit.number} did not allow it. They may be inside.`,
      );
    }
    return !mayStay(checkIn) && now >= mustBeOutAt
      ? found(
          mustBeOutAt,
          `${checkIn.name} is still checked in at ${permit.place.name}, more than ${MINUTES_TO_LEAVE} minutes after ${permit.number} was stopped.`,
        )
      : [];
  });
}
