import { failureInWords, gasRanOutAt, pressingFailure } from '../gas.js';
import { isFinished, isUnderWay, openCheckIns } from '../permit.js';
import { inWords } from '../text.js';
import { about, finding, personOf } from './finding.js';

const factsOf = ({ id, locationName, faults, testedAt }) => ({
  since: testedAt,
  marks: [id],
  test: { locationName, faults },
});

const failedOnce = ({ test }) => `A gas test at ${test.locationName} failed: ${inWords(test.faults)}.`;

const GAS_TEST = { kind: 'gas_test', title: 'Gas test', isHeardByCrew: true };

/** A failure is raised where it was measured, for as long as it stands, and on each other job that it interrupts. */
export const gasFailed = {
  ...GAS_TEST,
  name: 'gas_failed',
  findAt({ failedGasTest: test, permits }) {
    if (!test) return [];
    const { permitId, locationId, locationName } = test;
    const tested = permits.find(({ id, leftBehind }) => id === permitId && !leftBehind);
    const subject = { companyId: null, ...(tested && about(tested)), permitId, locationId, locationName };
    return finding(gasFailed, 'critical', { ...subject, ...factsOf(test), isHere: true });
  },
  find(permit) {
    const test = pressingFailure(permit);
    const isRaisedThere =
      test &&
      !test.passed &&
      test.permitId === permit.id &&
      test.locationId === permit.place.id &&
      !permit.leftBehind;
    const isInterrupted =
      isUnderWay(permit) || (permit.startedAt && !isFinished(permit) && permit.state !== 'handback');
    return test && !isRaisedThere && isInterrupted
      ? finding(gasFailed, 'critical', { ...about(permit), ...factsOf(test) })
      : [];
  },
  holds: ({ test, permitNumber, isHere }) =>
    `${failureInWords(test)} ${isHere ? 'Nobody may work there' : `Work under ${permitNumber} may not go on`}.`,
  ended: failedOnce,
  remedy: 'Record a gas test that passes where it failed.',
};

export const gasNearby = {
  ...GAS_TEST,
  name: 'gas_nearby',
  title: 'Gas nearby',
  find: (permit) =>
    permit.nearbyGasTest && !permit.failedGasTest && isUnderWay(permit)
      ? finding(gasNearby, 'warning', { ...about(permit), ...factsOf(permit.nearbyGasTest) })
      : [],
  holds: ({ test, permitNumber, locationName }) =>
    `${failureInWords(test)} That is near the work under ${permitNumber} at ${locationName}. Check that it is still safe.`,
  ended: (facts) => `${failedOnce(facts)} That was near the work under ${facts.permitNumber}.`,
  remedy: gasFailed.remedy,
};

export const gasStale = {
  ...GAS_TEST,
  name: 'gas_stale',
  restsOnPeople: true,
  find(permit, context) {
    const inside = openCheckIns(permit).filter((checkIn) => gasRanOutAt(permit, checkIn, context));
    if (inside.length === 0 || pressingFailure(permit)) return [];
    const staleAt = gasRanOutAt(permit, inside[0], context);
    return finding(gasStale, 'warning', {
      ...about(permit),
      people: inside.map(personOf),
      since: staleAt,
      marks: [staleAt],
      staleAt,
    });
  },
  holds: ({ permitNumber, locationName, staleAt }, { who, are, when }) =>
    `The gas test for ${permitNumber} at ${locationName} ran out at ${when(staleAt)}, and ${who} ${are} still inside.`,
  ended: ({ permitNumber, locationName, staleAt }, { who, when }) =>
    `The gas test for ${permitNumber} at ${locationName} ran out at ${when(staleAt)}, with ${who} checked in.`,
  remedy: 'Record a new gas test, or check everyone out.',
};
