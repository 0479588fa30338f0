import { conflictLevel, isFinished, nearness, UNFINISHED_STATES } from '#rules';
import { eachInTurn } from '../core/turns.js';
import { chunksOf, columnOf, groupBy, rowsWhereIn } from '../db/rows.js';
import { loadPlaces } from '../locations/places.js';
import { neighboursOf } from './neighbours.js';

const PERMITS_PER_BATCH = 100;

const unfinishedWork = (db) =>
  db('permits')
    .join('permitTypes', 'permitTypes.id', 'permits.typeId')
    .join('companies', 'companies.id', 'permits.companyId')
    .whereIn('state', UNFINISHED_STATES)
    .select('permits.id', 'typeId', 'number', 'version', 'state', 'companyId', 'locationId')
    .select('plannedStart', 'plannedEnd', 'startedAt')
    .select('permitTypes.name as typeName', 'icon as typeIcon', 'companies.name as companyName')
    .select({
      headcount: db('checkIns')
        .where({ permitId: db.ref('permits.id'), outAt: null })
        .count(),
    });

/** An override covers the two versions that the safety officer saw, from either side. */
async function overridesOf(db, permitIds) {
  const rows = await db('conflictOverrides')
    .join('users', 'users.id', 'conflictOverrides.byId')
    .whereIn('permitId', permitIds)
    .orWhereIn('otherPermitId', permitIds)
    .select('conflictOverrides.*', 'users.name as byName');
  const covers = (row, permit, other) =>
    row.permitId === permit.id &&
    row.version === permit.version &&
    row.otherPermitId === other.id &&
    row.otherVersion === other.version;
  return (permit, other) => {
    const found = rows.find((row) => covers(row, permit, other) || covers(row, other, permit));
    return found ? { reason: found.reason, byName: found.byName, at: found.createdAt } : null;
  };
}

/** Pairs of { permit, other, level } whose types and times conflict, at locations that could be near. */
async function rivalriesOf(scope, permits, rules) {
  const neighbours = await neighboursOf(scope, columnOf(permits, 'place'));
  const workAt = groupBy(
    await rowsWhereIn(unfinishedWork(scope.db), 'locationId', [...neighbours.values()].flat()),
    'locationId',
  );
  return permits.flatMap((permit) =>
    neighbours
      .get(permit.place.id)
      .flatMap(workAt)
      .map((other) => ({ permit, other, level: conflictLevel(permit, other, rules) }))
      .filter(({ level }) => level),
  );
}

async function loadBatch(scope, permits, rules) {
  const { db, plant } = scope;
  const rivalries = await rivalriesOf(scope, permits, rules);
  if (rivalries.length === 0) return [];

  const places = await loadPlaces(db, columnOf(columnOf(rivalries, 'other'), 'locationId'));
  const overrideOf = await overridesOf(db, columnOf(permits, 'id'));
  return rivalries
    .map(({ permit, other, level }) => {
      const { id, typeId, ...work } = other;
      const place = places.get(other.locationId);
      const conflict = {
        permitId: id,
        level,
        ...work,
        headcount: Number(work.headcount),
        locationName: place.name,
        nearness: nearness(permit.place, place, plant.settings),
        override: overrideOf(permit, other),
      };
      return { permit, conflict };
    })
    .filter(({ conflict }) => conflict.nearness);
}

/**
 * Adds to each permit its `conflicts` with other work, under the rules that match `where`. A permit needs its row's
 * fields and its `place`.
 */
export async function withConflicts(scope, permits, where = {}) {
  const rules = permits.every(isFinished) ? [] : await scope.db('conflictRules').where(where);
  // Sorted so that a batch covers a narrow strip of the plant.
  const ruled = permits
    .filter((permit) => !isFinished(permit) && rules.some(({ typeIds }) => typeIds.includes(permit.typeId)))
    .sort((a, b) => a.place.lat - b.place.lat);
  const batches = [];
  await eachInTurn(chunksOf(ruled, PERMITS_PER_BATCH), async (batch) =>
    batches.push(await loadBatch(scope, batch, rules)),
  );

  const foundFor = groupBy(batches.flat(), 'permit');
  return permits.map((permit) => ({
    ...permit,
    conflicts: columnOf(foundFor(permit), 'conflict').sort((a, b) => a.number.localeCompare(b.number)),
  }));
}

/** Marks a change to a permit, which the work that it conflicts with shows too. */
export const touchWithConflicts = (tx, { locationId, conflicts }) =>
  tx.touch(locationId, ...columnOf(conflicts, 'locationId'));
