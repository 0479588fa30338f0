import { nameKey, uniqueNames } from './text.js';

// What was signed stays as signed, but a permit is worked under the stricter of that and its type as it is today.

export function strictestLel(...holders) {
  const limits = holders.map((holder) => holder?.maxLel).filter((limit) => limit != null);
  return limits.length > 0 ? Math.min(...limits) : null;
}

export const signedDemands = ({ type, gasTestRequired }) => ({
  requiredQualIds: type.requiredQualIds,
  gasTestRequired,
  maxLel: type.maxLel,
});

export const stricterOf = (demands, type) => ({
  requiredQualIds: uniqueNames([...demands.requiredQualIds, ...type.requiredQualIds]),
  gasTestRequired: demands.gasTestRequired || type.gasTestRequired,
  maxLel: strictestLel(demands, type),
});

export const isAmong = (kinds, kind) => kinds.some((each) => nameKey(each) === nameKey(kind));

/** What `later` demands and `earlier` didn't, in sentences. */
export const addedDemands = (earlier, later) =>
  [
    ...later.requiredQualIds
      .filter((kind) => !isAmong(earlier.requiredQualIds, kind))
      .map((kind) => `Each performer now needs "${kind}".`),
    later.gasTestRequired && !earlier.gasTestRequired && 'A gas test is now required.',
    strictestLel(earlier, later) !== strictestLel(earlier) &&
      `Flammable gas may now be at most ${later.maxLel} % LEL.`,
  ].filter(Boolean);

/** A tightening applies from the next check-in or resume, so not to a check-in or a gas test that came before it. */
export const precedesTightening = ({ tightenedSerial }, serial) =>
  tightenedSerial != null && (serial ?? 0) < tightenedSerial;
