import { areasOf, byName, ledBy, matchingRows, rowTagged } from './board';

/** Gives the rows directly inside a location or an area, by its id. */
function childrenAmong(rows) {
  // A device may keep only part of a large plant, so a parent can be missing.
  const ids = new Set(rows.map(({ id }) => id));
  const children = new Map();
  for (const row of rows) {
    const holderId = ids.has(row.parentId) ? row.parentId : row.areaId;
    if (!children.has(holderId)) children.set(holderId, []);
    children.get(holderId).push(row);
  }
  return (id) => children.get(id) ?? [];
}

/** The lines of the tree that are in sight, from the areas down. A location's line has its `row`. */
export function treeLines(rows, isOpen) {
  const childrenOf = childrenAmong(rows);
  function linesOf({ id, name, locations }, depth, row) {
    const children = childrenOf(id);
    const line = { id, name, depth, row, locations, holds: children.length, open: isOpen(id) };
    return [
      line,
      ...(line.open ? byName(children) : []).flatMap((child) => linesOf(child, depth + 1, child)),
    ];
  }
  return areasOf(rows)
    .sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }))
    .flatMap((area) => linesOf(area, 0));
}

/** The locations that the board's search finds, as lines with nothing to unfold. */
export function foundLines(rows, search) {
  const matches = matchingRows(rows, { search });
  return ledBy(rowTagged(matches, search), byName(matches)).map((row) => ({ id: row.id, row, found: true }));
}
