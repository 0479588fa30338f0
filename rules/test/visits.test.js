import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isTimed, MINUTE, toIso, visitsOf } from '../index.js';

const { PROPERTY_RUNS = 1, PROPERTY_SEED = 20270614 } = process.env;

const minute = (count) => toIso(Date.UTC(2027, 5, 14, 8) + count * MINUTE);

// So few minutes that many facts share one, or lie within the slack of each other.
const anyFact = fc.record({
  isCheckIn: fc.boolean(),
  permitId: fc.constantFrom('tank', 'pump'),
  version: fc.constantFrom(1, 1, 2),
  unauthorised: fc.boolean(),
  isClockBelieved: fc.constantFrom(true, true, false),
  claimed: fc.integer({ min: -3, max: 20 }),
  pause: fc.nat(4),
  names: fc.option(fc.nat(9)),
});

/** The facts as the server stores them when they arrive in this order. A check-out may come before its check-in. */
function stored(drawn) {
  let now = 0;
  const arrived = drawn.map((fact, serial) => ({ ...fact, serial, arrival: (now += fact.pause) }));
  const checkIns = arrived
    .filter(({ isCheckIn }) => isCheckIn)
    .map(({ permitId, version, unauthorised, isClockBelieved, claimed, arrival, serial }) => ({
      ...{ id: `in ${serial}`, permitId, version, serial, receivedAt: minute(arrival) },
      inAt: minute(isClockBelieved ? Math.min(claimed, arrival) : arrival),
      unauthorised: unauthorised || !isClockBelieved,
      timeUnconfirmed: !isClockBelieved,
    }));
  const checkOuts = arrived
    .filter(({ isCheckIn }) => !isCheckIn)
    .map(({ permitId, names, claimed, arrival, serial }) => {
      const named = names === null ? null : checkIns[names % checkIns.length];
      return {
        ...{ permitId, serial, at: minute(claimed), receivedAt: minute(arrival), byId: `sender ${serial}` },
        ...(named && { checkInId: named.id, checkedInAt: named.inAt, permitId: named.permitId }),
      };
    });
  return { checkIns, checkOuts };
}

const anyFacts = fc.array(anyFact, { maxLength: 10 }).map(stored);

const holdsFor = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: Number(PROPERTY_SEED), numRuns: 2000 * PROPERTY_RUNS });

/** The visits, without the check-ins that only joined one. */
function visitsFrom(facts) {
  const answers = visitsOf(facts);
  return facts.checkIns
    .map((checkIn) => ({ ...checkIn, ...answers.get(checkIn.id) }))
    .filter(({ joinedId }) => !joinedId);
}

test('visits are the same in any order of the facts', () => {
  const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
  const withShuffled = (facts) =>
    fc.tuple(
      fc.constant(facts),
      fc.record({ checkIns: shuffled(facts.checkIns), checkOuts: shuffled(facts.checkOuts) }),
    );

  holdsFor(anyFacts.chain(withShuffled), ([facts, reordered]) =>
    assert.deepEqual(visitsOf(reordered), visitsOf(facts)),
  );
});

test('at most one visit is open, and none ends before it began', () => {
  holdsFor(anyFacts, (facts) => {
    const visits = visitsFrom(facts);
    assert.ok(visits.filter(({ outAt }) => !outAt).length <= 1);
    assert.deepEqual(
      visits.filter(({ inAt, outAt }) => outAt && outAt < inAt),
      [],
    );
  });
});

test('no two visits overlap, unless one has only the times at which its facts arrived', () => {
  holdsFor(anyFacts, (facts) => {
    const hasOwnTime = ({ id, timeUnconfirmed, outAt }) =>
      !timeUnconfirmed || !outAt || facts.checkOuts.every((each) => each.checkInId !== id || isTimed(each));
    const visits = visitsFrom(facts).filter((visit) => hasOwnTime(visit) && visit.inAt !== visit.outAt);
    const beginsBeforeEnd = (one, other) => !other.outAt || one.inAt < other.outAt;
    const overlap = (a, b) => a !== b && beginsBeforeEnd(a, b) && beginsBeforeEnd(b, a);
    assert.deepEqual(
      visits.filter((one) => visits.some((other) => overlap(one, other))),
      [],
    );
  });
});

test('a check-out always ends the check-in that it names', () => {
  holdsFor(anyFacts, (facts) => {
    const answers = visitsOf(facts);
    for (const { checkInId } of facts.checkOuts.filter((checkOut) => checkOut.checkInId))
      assert.ok(answers.get(answers.get(checkInId).joinedId ?? checkInId).outAt);
  });
});
