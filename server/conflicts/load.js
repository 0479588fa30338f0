import { conflictLevel, forbidsBoth, isFinished, isUnderWay, nearness } from '#rules';
import { eachInTurn } from '../core/turns.js';
import { chunksOf, columnOf, groupBy } from '../db/rows.js';
import { loadPlaces } from '../locations/places.js';
import { neighboursOf } from './neighbours.js';
import { ownVersionsOf, workAt } from './versions.js';

const PERMITS_PER_BATCH = 100;

/** An override covers the two submitted versions that the safety officer saw, from either side. */
async function overridesOf(db, permitIds) {
  const rows = await db('conflictOverrides')
    .join('users', 'users.id', 'conflictOverrides.byId')
    .whereIn('permitId', permitIds)
    .orWhereIn('otherPermitId', permitIds)
    .select('conflictOverrides.*', 'users.name as byName');
  const covers = (row, one, other) =>
    row.permitId === one.id &&
    row.version === one.version &&
    row.otherPermitId === other.id &&
    row.otherVersion === other.version &&
    [one, other].every(({ submittedAt }) => submittedAt && submittedAt <= row.createdAt);
  return (own, other) => {
    const found = rows.find((row) => covers(row, own, other) || covers(row, other, own));
    return found ? { reason: found.reason, byName: found.byName, at: found.createdAt } : null;
  };
}

/** Each { permit, own, other, level } whose two versions conflict by type and time, at locations that could be near. */
async function candidatesOf(scope, permits, rules, ownVersions) {
  const neighbours = await neighboursOf(scope, columnOf(permits, 'place'));
  const versionsAt = groupBy(await workAt(scope.db, [...neighbours.values()].flat()), 'locationId');
  return permits.flatMap((permit) => {
    const others = neighbours.get(permit.place.id).flatMap(versionsAt);
    return ownVersions(permit)
      .flatMap((own) =>
        others.map((other) => ({ permit, own, other, level: conflictLevel(own, other, rules) })),
      )
      .filter(({ level }) => level);
  });
}

async function loadBatch(scope, permits, rules, ownVersions) {
  const { db, plant } = scope;
  const candidates = await candidatesOf(scope, permits, rules, ownVersions);
  if (candidates.length === 0) return [];

  const places = await loadPlaces(db, columnOf(columnOf(candidates, 'other'), 'locationId'));
  const overrideOf = await overridesOf(db, columnOf(permits, 'id'));
  return candidates
    .map(({ permit, own, other, level }) => {
      const { id, typeId, approvedVersion, submittedAt, ...work } = other;
      const place = places.get(other.locationId);
      const conflict = {
        permitId: id,
        level,
        ...work,
        ownVersion: own.version,
        areSubmitted: Boolean(own.submittedAt && submittedAt),
        locationName: place.name,
        nearness: nearness(permit.place, place, plant.settings),
        override: overrideOf(own, other),
      };
      return { permit, conflict };
    })
    .filter(({ conflict }) => conflict.nearness);
}

/** Two permits can conflict in several pairs of versions. The gravest stands for them, and of equals the latest. */
function gravestWithEach(permit, conflicts) {
  const hasPeople = permit.checkIns?.length > 0;
  const gravity = (conflict) =>
    4 * forbidsBoth(conflict) +
    2 * isUnderWay(conflict) +
    (hasPeople && conflict.ownVersion !== permit.version);
  const mildestFirst = conflicts.sort(
    (a, b) => gravity(a) - gravity(b) || a.ownVersion - b.ownVersion || a.version - b.version,
  );
  const gravest = new Map(mildestFirst.map((conflict) => [conflict.permitId, conflict]));
  return [...gravest.values()].sort((a, b) => a.number.localeCompare(b.number));
}

/**
 * Adds to each permit its `conflicts` with other work, under the rules that match `where`. A permit needs its row's
 * fields and its `place`.
 */
export async function withConflicts(scope, permits, where = {}) {
  const rules = permits.every(isFinished) ? [] : await scope.db('conflictRules').where(where);
  const open = rules.length === 0 ? [] : permits.filter((permit) => !isFinished(permit));
  const ownVersions = await ownVersionsOf(scope.db, open);
  const isRuled = ({ typeId }) => rules.some(({ typeIds }) => typeIds.includes(typeId));
  // Sorted so that a batch covers a narrow strip of the plant.
  const ruled = open
    .filter((permit) => ownVersions(permit).some(isRuled))
    .sort((a, b) => a.place.lat - b.place.lat);
  const batches = [];
  await eachInTurn(chunksOf(ruled, PERMITS_PER_BATCH), async (batch) =>
    batches.push(await loadBatch(scope, batch, rules, ownVersions)),
  );

  const foundFor = groupBy(batches.flat(), 'permit');
  return permits.map((permit) => ({
    ...permit,
    conflicts: gravestWithEach(permit, columnOf(foundFor(permit), 'conflict')),
  }));
}

/** Marks a change to a permit, which the work that it conflicts with shows too. */
export const touchWithConflicts = (tx, { locationId, conflicts }) =>
  tx.touch(locationId, ...columnOf(conflicts, 'locationId'));
