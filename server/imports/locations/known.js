import { searchKey } from '#rules';
import { indexById } from '../../db/rows.js';
import { locationsQuery } from '../../locations/routes.js';
import { mapInTurn, rowsInTurn } from '../inTurn.js';
import { listCell } from '../sheets/cells.js';

/** Every location by id, with its `parent` as a sheet names it: by tag, or else by name. */
export async function loadKnownLocations(db) {
  const known = indexById(await rowsInTurn(locationsQuery(db), 'locations.id'));
  for (const location of known.values()) {
    const parent = known.get(location.parentId);
    location.parent = parent ? (parent.tag ?? parent.name) : null;
  }
  return known;
}

/** The locations in use, of the plant or of one area, as the records of a sheet. */
export async function exportedLocations(db, areaId) {
  const inUse = [...(await loadKnownLocations(db)).values()].filter(
    (location) => !location.archived && (!areaId || location.areaId === areaId),
  );
  const records = await mapInTurn(inUse, (location) => ({
    ...location,
    hazards: listCell(location.hazards) || null,
    order: `${searchKey(location.area)}\t${location.searchText}`,
  }));
  return records.sort((a, b) => (a.order < b.order ? -1 : 1));
}
