import { markOf } from './place.js';

const collator = new Intl.Collator();
const compare = (a, b) => (a === b ? 0 : collator.compare(a, b));

const entriesOf = (boardRows, list) =>
  boardRows.flatMap((row) =>
    row.permits.flatMap((work) =>
      (work[list] ?? []).map((person) => ({
        permitId: work.id,
        permitNumber: work.number,
        locationId: row.id,
        locationName: row.name,
        locationMark: markOf(row),
        areaId: row.areaId,
        area: row.area,
        musterPoint: row.musterPoint,
        ...person,
      })),
    ),
  );

/**
 * Everyone who is checked in, from the board's rows, so that a device can call the roll without a connection.
 * Checking out during a stop doesn't show that a person reached the muster point, so they stay on it, with `outAt`.
 */
export function rollCallOf(boardRows) {
  const entries = [...entriesOf(boardRows, 'checkedOut'), ...entriesOf(boardRows, 'people')];
  return [...new Map(entries.map((entry) => [entry.userId, entry])).values()].sort(
    (a, b) => compare(a.area, b.area) || compare(a.companyName, b.companyName) || compare(a.name, b.name),
  );
}
