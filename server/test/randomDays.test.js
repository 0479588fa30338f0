import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { playDay } from './support/days/day.js';

// Each seed is a day. PROPERTY_RUNS adds that many, and PROPERTY_SEED plays only those from it onwards. A failure tells
// its day's story, and PROPERTY_SHRINK=1 spends some minutes on making that short.
const { PROPERTY_SEED, PROPERTY_RUNS = PROPERTY_SEED ? 1 : 0, PROPERTY_SHRINK } = process.env;

/** Few days that between them meet all the CASES. A change to the moves calls for others. */
const SEEDS = [1006, 3006, 3008, 4015, 5009];

const HOW_OFTEN = {
  ...{ checkIn: 22, checkOut: 10, loseSignal: 6, reconnect: 16, setClock: 3, signOff: 1, stopWork: 1 },
  ...{ issue: 4, revise: 4, approve: 6, suspend: 1, resume: 5, cancel: 1, handBack: 3, override: 2 },
  ...{ testGas: 3, testGasAtPlace: 2, stopArea: 1, suspendContractor: 1, bar: 1, lift: 6 },
  ...{ checkOutAtDesk: 1, clearAlerts: 3, wait: 3 },
};

const CASES = [
  ...['unauthorised', 'overstayed', 'overtime', 'pastHours', 'barred', 'overCapacity', 'conflict'],
  ...['failedGasTest', 'foulAir', 'gasNearby', 'staleGasTest'],
  'a check-in by a lead',
  'a check-in on a shared phone',
  'a check-in that is sent twice',
  'a queued check-in that is admitted',
  'a check-in that is days late',
  'a check-in whose clock is not believed',
  'a check-in that arrives after a later one',
  'a check-out that arrives before its check-in',
  'somebody inside after a change of type',
  'somebody inside after a change of place',
  'somebody inside after a change of crew',
  'blocked work with people on both sides, alerted',
  'blocked work with people on both sides, overridden',
  'work that its crew stops',
  'a stop with people inside',
  'a suspended company with people inside',
];

const numbers = fc.noShrink(fc.array(fc.nat(9999), { minLength: 4, maxLength: 4 }));
const stepOf = (move) => fc.record({ move, numbers });
const anyMove = fc.constantFrom(
  ...Object.entries(HOW_OFTEN).flatMap(([move, weight]) => Array(weight).fill(move)),
);

const morning = fc.array(stepOf(fc.constant('issue')), { minLength: 3, maxLength: 3 });
const steps = fc.array(stepOf(fc.noShrink(anyMove)), { maxLength: 160, size: 'max' });

test('through random days nobody inside is missing, no danger is silent and no alert lacks a cause', async (t) => {
  const more = Array.from({ length: PROPERTY_RUNS }, (_, index) => Number(PROPERTY_SEED ?? 1) + index);
  const missed = new Set(CASES);

  for (const seed of PROPERTY_SEED ? more : [...SEEDS, ...more]) {
    const reached = new Set();
    await fc.assert(
      fc.asyncProperty(morning, steps, (first, rest) => playDay([...first, ...rest], reached)),
      { seed, numRuns: 1, unbiased: true, endOnFailure: !PROPERTY_SHRINK },
    );
    if (PROPERTY_SEED) t.diagnostic(`Day ${seed} met: ${[...reached].join('; ')}`);
    for (const name of reached) missed.delete(name);
  }

  if (!PROPERTY_SEED) assert.deepEqual([...missed], []);
});
