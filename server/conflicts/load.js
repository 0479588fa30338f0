import { boxAround, conflictLevel, isFinished, nearness, UNFINISHED_STATES } from '#rules';
import { columnOf, rowsWhereIn } from '../db/rows.js';
import { loadPlaces, subtreesOf } from '../locations/places.js';

async function locationsNear({ db, plant }, place) {
  const { lat, lng } = boxAround(place, plant.settings.conflictDistanceM);
  const inBox = await db('locations').whereBetween('lat', lat).whereBetween('lng', lng).pluck('id');
  const below = await subtreesOf(db, [place.id]).pluck('id');
  return [...inBox, ...below, ...columnOf(place.ancestors, 'id'), ...place.connectedIds];
}

/** An override covers the two versions that the safety officer saw, from either side. */
export async function overridesOf(db, permit) {
  const rows = await db('conflictOverrides')
    .join('users', 'users.id', 'conflictOverrides.byId')
    .where({ permitId: permit.id, version: permit.version })
    .orWhere({ otherPermitId: permit.id, otherVersion: permit.version })
    .select('conflictOverrides.*', 'users.name as byName');
  return (other) => {
    const row = rows.find(
      (override) =>
        (override.otherPermitId === other.id && override.otherVersion === other.version) ||
        (override.permitId === other.id && override.version === other.version),
    );
    return row ? { reason: row.reason, byName: row.byName, at: row.createdAt } : null;
  };
}

/** The other work that conflicts with a permit, which needs its row's fields and its `place`. */
export async function loadConflicts(scope, permit) {
  const { db, plant } = scope;
  if (isFinished(permit)) return [];
  const rules = (await db('conflictRules')).filter(({ typeIds }) => typeIds.includes(permit.typeId));
  if (rules.length === 0) return [];

  const nearby = await rowsWhereIn(
    db('permits')
      .join('permitTypes', 'permitTypes.id', 'permits.typeId')
      .join('companies', 'companies.id', 'permits.companyId')
      .whereIn('permits.state', UNFINISHED_STATES)
      .select(
        'permits.*',
        'permitTypes.name as typeName',
        'permitTypes.icon',
        'companies.name as companyName',
      ),
    'permits.locationId',
    await locationsNear(scope, permit.place),
  );
  const rivals = nearby.filter((other) => conflictLevel(permit, other, rules));
  if (rivals.length === 0) return [];

  const places = await loadPlaces(db, columnOf(rivals, 'locationId'));
  const overrideWith = await overridesOf(db, permit);
  return rivals
    .map((other) => ({
      permitId: other.id,
      level: conflictLevel(permit, other, rules),
      number: other.number,
      version: other.version,
      state: other.state,
      typeName: other.typeName,
      typeIcon: other.icon,
      companyId: other.companyId,
      companyName: other.companyName,
      locationId: other.locationId,
      locationName: places.get(other.locationId).name,
      nearness: nearness(permit.place, places.get(other.locationId), plant.settings),
      plannedStart: other.plannedStart,
      plannedEnd: other.plannedEnd,
      startedAt: other.startedAt,
      override: overrideWith(other),
    }))
    .filter((conflict) => conflict.nearness)
    .sort((a, b) => a.number.localeCompare(b.number));
}
