import { bareTag, pathOf, searchKey, searchWords } from '@work-permit/rules';
import { hasStatus, isQuiet, ownStatuses, permitStatus, rankOf, statusOf, worstOf } from './locationStatus';

const isCritical = (alert) => alert.severity === 'critical';
const hasPeople = (row) => row.permits.some((permit) => permit.headcount > 0);

/** The permits that each figure above the board counts. They go by state, as the list of permits does. */
const COUNTED = {
  active: ({ state }) => state === 'active',
  people: ({ headcount }) => headcount > 0,
  stopped: ({ state }) => state === 'suspended',
};

// A poll replaces only the rows that changed, so the costly text work is done once for each row.
function onceForEach(compute) {
  const results = new WeakMap();
  return (row) => results.get(row) ?? results.set(row, compute(row)).get(row);
}

const bareTagOf = onceForEach((row) => row.tag && bareTag(row.tag));

const placeWordsOf = (row) => searchKey([row.name, row.tag, bareTagOf(row), pathOf(row)].join(' '));

const permitWordsOf = ({ number, typeName, companyName, people = [] }) =>
  searchKey([number, typeName, companyName, ...people.map(({ name }) => name)].join(' '));

const wordsOf = onceForEach((row) =>
  [placeWordsOf(row), ...[...row.permits, ...(row.planned ?? [])].map(permitWordsOf)].join(' '),
);

// Looking up each row's words anew at every letter would cost more than searching them.
const wordsOfAll = onceForEach((rows) => rows.map(wordsOf));

const nameOrder = onceForEach((row) =>
  searchKey(`${pathOf(row)} › ${row.name}`).replace(/\d+/g, (digits) => digits.padStart(8, '0')),
);

const urgencyOrder = onceForEach((row) => {
  const rank = `${rankOf(statusOf(row))}${row.alerts.some(isCritical) ? 0 : 1}`;
  return `${rank} ${nameOrder(row)} ${row.id}`;
});

export const isOnRoll = (row) => hasPeople(row) || row.permits.some((permit) => permit.checkedOut);

const sortedBy = (orderOf) => (rows) =>
  rows
    .map((row) => ({ row, order: orderOf(row) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ row }) => row);

export const exceptionsFirst = sortedBy(urgencyOrder);
export const byName = sortedBy(nameOrder);

function searchRows(rows, search) {
  const words = searchWords(search);
  if (words.length === 0) return rows;
  const texts = wordsOfAll(rows);
  return rows.filter((_row, index) => words.every((word) => texts[index].includes(word)));
}

/** A trial search leaves the rows' words ready, and its own code compiled. */
export const prepareSearch = (rows) => searchRows(rows, 'any words');

/** The permits that answer for the words which the location itself doesn't, with the people who do so first. */
function permitsFound(row, search) {
  const place = placeWordsOf(row);
  const words = searchWords(search).filter((word) => !place.includes(word));
  if (words.length === 0) return row.permits;
  const hits = (text) => words.filter((word) => text.includes(word)).length;
  const scores = row.permits.map((permit) => hits(permitWordsOf(permit)));
  const least = scores.includes(words.length) ? words.length : 1;
  const namedFirst = (a, b) => hits(searchKey(b.name)) - hits(searchKey(a.name));
  return row.permits
    .filter((_permit, index) => scores[index] >= least)
    .map((permit) => ({ ...permit, people: [...permit.people].sort(namedFirst) }));
}

/** The permits that a row was matched for, and so shows and counts. */
export const wantedAt = (row) => row.wanted ?? row.permits;

/** The rows that pass the filters. One whose permits don't all pass gets those that do as `wanted`. */
export function matchingRows(rows, { search, focus, status, areaId, type, company, authorityId }, inside) {
  const permitTests = [
    type && ((permit) => permit.typeName === type),
    company && ((permit) => permit.companyName === company),
    COUNTED[focus],
  ].filter(Boolean);

  function withWanted(row) {
    if (row.permits.length === 0) return row;
    const byStatus = row.permits.some((permit) => permitStatus(permit) === status);
    const wanted = permitsFound(row, search).filter(
      (permit) => permitTests.every((test) => test(permit)) && (!byStatus || permitStatus(permit) === status),
    );
    return row.permits.every((permit, index) => permit === wanted[index]) ? row : { ...row, wanted };
  }

  const rowTests = [
    areaId && ((row) => row.areaId === areaId),
    status && ((row) => hasStatus(row, status, inside)),
    authorityId && ((row) => row.areaAuthorityIds.includes(authorityId)),
    focus === 'alerts' && ((row) => row.alerts.length > 0),
  ].filter(Boolean);
  const matches = rowTests
    .reduce((left, test) => left.filter(test), searchRows(rows, search))
    .map(withWanted);
  return permitTests.length > 0 ? matches.filter((row) => wantedAt(row).length > 0) : matches;
}

/** The row that has just this tag, which would otherwise bury in a search for X-12. */
export function rowTagged(rows, search) {
  const wanted = bareTag(search);
  return wanted ? rows.find((row) => bareTagOf(row) === wanted) : undefined;
}

export const without = (rows, row) => (row ? rows.filter((other) => other !== row) : rows);

export const ledBy = (row, rows) => (row ? [row, ...without(rows, row)] : rows);

export function tally(rows) {
  const permits = rows.flatMap(wantedAt);
  return {
    active: permits.filter(COUNTED.active).length,
    people: permits.reduce((sum, permit) => sum + permit.headcount, 0),
    stopped: permits.filter(COUNTED.stopped).length,
    alerts: rows.reduce((sum, row) => sum + row.alerts.length, 0),
  };
}

/** The areas of these rows, each with its counts and its worst status, worst first. */
export function areasOf(rows) {
  const byArea = new Map();
  for (const row of rows) {
    if (!byArea.has(row.area)) byArea.set(row.area, []);
    byArea.get(row.area).push(row);
  }
  return [...byArea]
    .map(([name, inArea]) => {
      const busy = inArea.filter((row) => !isQuiet(row));
      const status = worstOf(busy.flatMap(ownStatuses));
      const [{ areaId: id, stopped: isStopped }] = inArea;
      return { id, name, status, isStopped, locations: inArea.length, ...tally(busy) };
    })
    .sort((a, b) => rankOf(a.status) - rankOf(b.status) || a.name.localeCompare(b.name));
}

export function filterChoices(rows) {
  const permits = rows.flatMap((row) => row.permits);
  const distinct = (names) => [...new Set(names)].filter(Boolean).sort((a, b) => a.localeCompare(b));
  return {
    areaId: [...new Map(rows.map((row) => [row.areaId, row.area]))]
      .map(([value, label]) => ({ value, label }))
      .sort((a, b) => a.label.localeCompare(b.label)),
    type: distinct(permits.map((permit) => permit.typeName)),
    company: distinct(permits.map((permit) => permit.companyName)),
  };
}
