import { MINUTE } from '../limits.js';
import { isCheckedInProperly, openCheckIns } from '../permit.js';
import { toMs } from '../plantTime.js';
import { about, earliest, finding, personOf } from './finding.js';

const MINUTES_TO_LEAVE = 10;

const NO_PERMIT = {
  kind: 'no_permit',
  title: 'No valid permit',
  restsOnPeople: true,
  remedy: 'Make sure that they have left, and check them out.',
};

export const unauthorised = {
  ...NO_PERMIT,
  name: 'unauthorised',
  find(permit) {
    const inside = openCheckIns(permit).filter((checkIn) => checkIn.unauthorised);
    if (inside.length === 0) return [];
    return finding(unauthorised, 'critical', {
      ...about(permit),
      people: inside.map(personOf),
      since: earliest(inside.map(({ unauthorisedFrom, inAt }) => unauthorisedFrom ?? inAt)),
    });
  },
  holds: (facts, words) => `${unauthorised.ended(facts, words)} They may be inside until they check out.`,
  ended: ({ locationName, permitNumber }, { who }) =>
    `${who} checked in at ${locationName} while offline, and ${permitNumber} did not allow it.`,
};

export const overstayed = {
  ...NO_PERMIT,
  name: 'overstayed',
  find(permit, { now }) {
    const mustBeOutAt = toMs(permit.stoppedAt) + MINUTES_TO_LEAVE * MINUTE;
    const mayStay = (checkIn) =>
      permit.state === 'handback' || (permit.state === 'active' && isCheckedInProperly(permit, checkIn));
    const inside = openCheckIns(permit).filter((checkIn) => !checkIn.unauthorised && !mayStay(checkIn));
    return inside.length > 0 && now >= mustBeOutAt
      ? finding(overstayed, 'critical', {
          ...about(permit),
          people: inside.map(personOf),
          since: mustBeOutAt,
        })
      : [];
  },
  holds: ({ locationName, permitNumber }, { who, are }) =>
    `${who} ${are} still checked in at ${locationName}, more than ${MINUTES_TO_LEAVE} minutes after ${permitNumber} was stopped.`,
  ended: ({ locationName, permitNumber }, { who }) =>
    `${who} stayed at ${locationName} for more than ${MINUTES_TO_LEAVE} minutes after ${permitNumber} was stopped.`,
};
