import { inWords, LIMITS, searchKey } from '#rules';
import { tidy } from './cells.js';
import { quoted, tooManyColumns, unreadable } from './faults.js';

/** How far down a sheet its headings may be, below a title and notes. */
export const HEADING_ROWS = 50;

/** "Max. persons", "max_persons" and "Max Persons (optional)" are one heading. */
const headingKey = (cell) =>
  searchKey(String(cell ?? '').slice(0, 100)).replace(/\(.*\)|\[.*\]|[^\p{L}\d]/gu, '');

/** "First aid (basic)" is not "First aid (advanced)", nor "Class C+" "Class C". */
export const exactKey = (cell) =>
  searchKey(tidy(String(cell ?? '').slice(0, 2 * LIMITS.name))).replace(/[\s_():-]/g, '');

/** Where each column is among the cells. If it has several of its headings there, the one listed first wins. */
function placesIn(cells, columns) {
  const exactKeys = cells.slice(0, LIMITS.importColumns).map(exactKey);
  const taken = new Set(columns.flatMap(({ isExact, headings }) => (isExact ? headings.map(exactKey) : [])));
  const looseKeys = exactKeys.map((key, index) => (taken.has(key) ? null : headingKey(cells[index])));
  return columns.flatMap((column) => {
    const [keys, keyOf] = column.isExact ? [exactKeys, exactKey] : [looseKeys, headingKey];
    const key = column.headings.map(keyOf).find((heading) => keys.includes(heading));
    return key
      ? [{ column, index: keys.indexOf(key), isRepeated: keys.lastIndexOf(key) > keys.indexOf(key) }]
      : [];
  });
}

/** Of a sheet's first rows, the one that names the most columns: { row, cells, places }. */
export const likeliestHeadings = (grid, columns) =>
  grid
    .slice(0, HEADING_ROWS)
    .map((cells, index) => ({ row: index + 1, cells, places: placesIn(cells, columns) }))
    .reduce((best, next) => (next.places.length > best.places.length ? next : best), { places: [] });

const missingFrom = ({ places }, columns) =>
  columns.filter((column) => column.required && !places.some((place) => place.column === column));

export const areComplete = (headings, columns) =>
  headings.places.length > 1 && missingFrom(headings, columns).length === 0;

export function checkHeadings(headings, columns) {
  const named = (some) => inWords(some.map((column) => quoted(column.headings[0])));
  const missing = missingFrom(headings, columns);
  if (headings.places.length === 0) {
    throw unreadable(
      `No row of headings was found. Put one above the data, as in the template, with at least ${named(missing)}.`,
    );
  }
  if (missing.length > 0) {
    throw unreadable(
      `The headings in row ${headings.row} lack ${named(missing)}. Compare them with the template.`,
    );
  }
  if (headings.cells.slice(LIMITS.importColumns).some(Boolean)) throw tooManyColumns();
  const repeated = headings.places.find(({ isRepeated }) => isRepeated);
  if (repeated) {
    throw unreadable(
      `Two columns are headed ${quoted(headings.cells[repeated.index])}. Remove or rename one.`,
    );
  }
}

/** Pasted lists and printed reports repeat their headings further down. */
export const repeatsHeadings = (cells, headings) =>
  headings.places.every(({ index }) => headingKey(cells[index]) === headingKey(headings.cells[index]));

export const ignoredHeadings = ({ cells, places }) =>
  cells
    .slice(0, LIMITS.importColumns)
    .filter((_cell, index) => !places.some((place) => place.index === index))
    .map((cell) => tidy(String(cell ?? '').slice(0, 100)))
    .filter(Boolean);
