import { MINUTE } from './limits.js';
import { timeInWords, toMs } from './plantTime.js';
import { CLOCK_SLACK_MS } from './queued.js';
import { Refusal } from './refusal.js';
import { inWords } from './text.js';

const typeFault = (lel, { maxLel }) =>
  maxLel != null && lel > maxLel && `flammable gas ${lel} % LEL (at most ${maxLel} % allowed)`;

/** The readings that are out of bounds, in words. None means that the test passes. */
export function gasFaults({ oxygen, lel, h2s, co }, settings, type) {
  return [
    (oxygen < settings.minOxygen || oxygen > settings.maxOxygen) &&
      `oxygen ${oxygen} % (safe from ${settings.minOxygen} to ${settings.maxOxygen} %)`,
    typeFault(lel, type) ||
      (lel >= settings.lelBelow && `flammable gas ${lel} % LEL (below ${settings.lelBelow} % allowed)`),
    h2s > settings.maxH2s && `H2S ${h2s} ppm (at most ${settings.maxH2s})`,
    co > settings.maxCo && `CO ${co} ppm (at most ${settings.maxCo})`,
  ].filter(Boolean);
}

/**
 * The air is the same for everybody at a location. Its latest test, under whichever permit, is a failure for all
 * work there if it failed, and for work of a stricter type if it would have failed under that.
 */
export function failureFor(type, latestTest) {
  if (!latestTest) return null;
  const { permitId, testedAt, passed, lel } = latestTest;
  const faults = passed ? [typeFault(lel, type)].filter(Boolean) : latestTest.faults;
  return faults.length > 0 ? { permitId, testedAt, faults, passedForOtherWork: passed } : null;
}

export const goesStaleAt = (test, settings) => toMs(test.testedAt) + settings.gasTestMinutes * MINUTE;

/** `permit.gasTests` runs from the newest, and `permit.failedGasTest` comes from `failureFor`. */
export function gasTestRefusal({ permit, plant, at }) {
  const refuse = (why) => new Refusal('gas_test', `${why} Ask the area authority for a new gas test.`);
  const when = (test) => timeInWords(test.testedAt, { now: at, plant });

  const failed = permit.failedGasTest;
  if (failed) return refuse(`The gas test here at ${when(failed)} failed: ${inWords(failed.faults)}.`);
  if (!permit.content.gasTestRequired) return null;

  const latest = permit.gasTests[0];
  const latestThen = permit.gasTests.find((test) => toMs(test.testedAt) <= at + CLOCK_SLACK_MS);
  if (!latestThen) {
    return new Refusal(
      'gas_test',
      'This permit needs a gas test first. Ask the area authority to record one.',
    );
  }
  for (const test of [latest, latestThen]) {
    const faults = test.passed ? gasFaults(test, plant.settings, permit.content.type) : test.faults;
    if (faults.length > 0) return refuse(`The gas test at ${when(test)} failed: ${inWords(faults)}.`);
  }
  return at > goesStaleAt(latestThen, plant.settings)
    ? refuse(`The gas test at ${when(latestThen)} is more than ${plant.settings.gasTestMinutes} minutes old.`)
    : null;
}
