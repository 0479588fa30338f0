import { FENCE_M } from './position.js';
import { nameKey } from './text.js';

/**
 * A location as the rules see it, with what it takes from its area and from the locations above it.
 * `ancestors` runs from the top of the tree down to the parent. `sources` names where each value was set.
 */
export function placeOf(location, ancestors, area) {
  const lineage = [area, ...ancestors, location];
  const sourceOf = (holder) =>
    holder ? { id: holder.id, name: holder.name, kind: holder === area ? 'area' : 'location' } : null;

  const addUp = (field, keyOf) => {
    const found = new Map();
    for (const holder of lineage) {
      for (const value of holder[field]) {
        if (!found.has(keyOf(value))) found.set(keyOf(value), { value, source: sourceOf(holder) });
      }
    }
    return [...found.values()];
  };
  const hazards = addUp('hazards', nameKey);
  const authorities = addUp('areaAuthorityIds', (id) => id);
  const hoursHolder = lineage.findLast((holder) => holder.allowedFrom);
  const musterHolder = lineage.findLast((holder) => holder.musterPoint);

  return {
    id: location.id,
    name: location.name,
    tag: location.tag,
    area: area.name,
    areaId: area.id,
    ancestors: ancestors.map(({ id, name }) => ({ id, name })),
    // Without a tag, only what it lies in tells one "Pump" from another.
    within: location.tag ? [] : ancestors.map(({ name }) => name),
    connectedIds: location.connectedIds,
    // A connection reaches what lies inside both of its ends.
    linkedIds: [...ancestors, location].flatMap(({ connectedIds }) => connectedIds),
    lat: location.lat,
    lng: location.lng,
    radiusM: location.radiusM ?? FENCE_M,
    maxPersons: location.maxPersons,
    hazards: hazards.map(({ value }) => value),
    areaAuthorityIds: authorities.map(({ value }) => value),
    allowedFrom: hoursHolder?.allowedFrom ?? null,
    allowedTo: hoursHolder?.allowedTo ?? null,
    musterPoint: musterHolder?.musterPoint ?? null,
    archived: location.archived,
    stop: area.stop,
    sources: {
      hazards,
      areaAuthorityIds: authorities,
      allowedHours: sourceOf(hoursHolder),
      musterPoint: sourceOf(musterHolder),
    },
  };
}

/** Whether a place is the location with this id, or lies inside it. */
export const liesIn = (place, id) => place.id === id || place.ancestors.some((above) => above.id === id);

/** Where to find a location, such as "Tank farm › Unit 1 › Level 2". */
export const pathOf = ({ area, within = [] }) => [area, ...within].join(' › ');

/** What tells a location from others of its name, where its area goes without saying. */
export const markOf = ({ tag, within = [] }) => tag ?? within.join(' › ');
