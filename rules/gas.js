import { nearness } from './conflicts.js';
import { precedesTightening } from './demands.js';
import { MINUTE } from './limits.js';
import { hasRole, isAuthorityAt, onlyFor } from './people.js';
import { contentInForce } from './permit.js';
import { liesIn } from './place.js';
import { timeInWords, toMs } from './plantTime.js';
import { CLOCK_SLACK_MS } from './queued.js';
import { Refusal } from './refusal.js';
import { inWords } from './text.js';

const FLAMMABLE = 'flammable gas';
const GASES = { oxygen: 'oxygen', lel: FLAMMABLE, h2s: 'H2S', co: 'CO' };

const typeFault = (lel, { maxLel }) =>
  maxLel != null && lel > maxLel && `${FLAMMABLE} ${lel} % LEL (at most ${maxLel} % allowed)`;

/** The readings that are missing or out of bounds, in words. None means that the test passes. */
export function gasFaults(readings, settings, demands = {}) {
  const missing = Object.keys(GASES).filter((gas) => !Number.isFinite(readings[gas]));
  if (missing.length > 0) return missing.map((gas) => `no reading of ${GASES[gas]}`);
  const { oxygen, lel, h2s, co } = readings;
  return [
    (oxygen < settings.minOxygen || oxygen > settings.maxOxygen) &&
      `oxygen ${oxygen} % (safe from ${settings.minOxygen} to ${settings.maxOxygen} %)`,
    typeFault(lel, demands) ||
      (lel >= settings.lelBelow && `${FLAMMABLE} ${lel} % LEL (below ${settings.lelBelow} % allowed)`),
    h2s > settings.maxH2s && `H2S ${h2s} ppm (at most ${settings.maxH2s})`,
    co > settings.maxCo && `CO ${co} ppm (at most ${settings.maxCo})`,
  ].filter(Boolean);
}

export const gasTesterRefusal = (user, place) =>
  isAuthorityAt(place, user) || hasRole(user, 'safety_officer', 'issuer')
    ? null
    : onlyFor("the location's area authority, a safety officer or an issuer");

/**
 * What the latest test of some location means for a permit: { stops, faults }, or null if nothing. The air is the
 * same for everybody at a location and inside it, where a reading that passed still stops stricter work. A failure
 * warns work near its `place`, and flammable gas stops that too if it has an LEL limit of its own.
 */
export function gasEffect(test, { place, demands }, settings) {
  if (liesIn(place, test.locationId)) {
    const faults = test.passed ? [typeFault(test.lel, demands)].filter(Boolean) : test.faults;
    return faults.length > 0 ? { stops: true, faults } : null;
  }
  if (test.passed || !nearness(place, test.place, settings)) return null;
  const isFlammable = test.faults.some((fault) => fault.startsWith(FLAMMABLE));
  return { stops: isFlammable && demands.maxLel != null, faults: test.faults };
}

/** Of the latest tests of several locations, newest first: the one that stops a permit, and one that only warns it. */
export function gasAround(permit, tests, settings) {
  const reaching = tests.flatMap((test) => {
    const { place, ...record } = test;
    const effect = gasEffect(test, permit, settings);
    return effect ? { ...record, ...effect } : [];
  });
  return {
    failedGasTest: reaching.find(({ stops }) => stops) ?? null,
    nearbyGasTest: reaching.find(({ stops }) => !stops) ?? null,
  };
}

/** The failure that must get people out now. A limit that was tightened since the test only bars the next entry. */
export function pressingFailure(permit) {
  const test = permit.failedGasTest;
  const isExcused =
    test?.passed &&
    precedesTightening(permit, test.revision) &&
    !typeFault(test.lel, contentInForce(permit).type);
  return isExcused ? null : test;
}

export const failureInWords = ({ locationName, faults }) =>
  `The gas test at ${locationName} failed: ${inWords(faults)}.`;

export const goesStaleAt = (test, settings) => toMs(test.testedAt) + settings.gasTestMinutes * MINUTE;

/** The tests that were recorded for this permit, newest first. It also lists those of others that stopped it. */
export const ownGasTests = ({ id, gasTests }) => gasTests.filter(({ permitId }) => permitId === id);

/** When the gas test ran out for someone who is checked in, or null if it hasn't. */
export function gasRanOutAt(permit, checkIn, { now, plant }) {
  const [latest] = ownGasTests(permit);
  const demands = precedesTightening(permit, checkIn.serial) ? contentInForce(permit) : permit.demands;
  const staleAt = demands.gasTestRequired && latest && goesStaleAt(latest, plant.settings);
  return staleAt && now > staleAt ? staleAt : null;
}

export function gasTestRefusal({ permit, plant, at }) {
  const refuse = (why) => new Refusal('gas_test', `${why} Ask the area authority for a new gas test.`);
  const when = (test) => timeInWords(test.testedAt, { now: at, plant });

  const failed = permit.failedGasTest;
  if (failed) {
    return new Refusal(
      'gas_test',
      `${failureInWords(failed)} Ask the area authority for a new gas test there.`,
    );
  }
  if (!permit.demands.gasTestRequired) return null;

  const tests = ownGasTests(permit);
  const latestThen = tests.find((test) => toMs(test.testedAt) <= at + CLOCK_SLACK_MS);
  if (!latestThen) {
    return new Refusal(
      'gas_test',
      'This permit needs a gas test first. Ask the area authority to record one.',
    );
  }
  for (const test of [tests[0], latestThen]) {
    const faults = test.passed ? gasFaults(test, plant.settings, permit.demands) : test.faults;
    if (faults.length > 0) return refuse(`The gas test at ${when(test)} failed: ${inWords(faults)}.`);
  }
  return at > goesStaleAt(latestThen, plant.settings)
    ? refuse(`The gas test at ${when(latestThen)} is more than ${plant.settings.gasTestMinutes} minutes old.`)
    : null;
}
