import { bareTag, BOARD_STATUSES, pathOf, searchKey } from '@work-permit/rules';

const isCritical = (alert) => alert.severity === 'critical';
const hasPeople = (row) => row.permits.some((permit) => permit.headcount > 0);
const hasWork = (status) => (row) => row.permits.some((permit) => permit.status === status);

/** What each figure above the board narrows it to. */
const FOCUS = {
  active: hasWork('work_active'),
  people: hasPeople,
  stopped: hasWork('suspended'),
  alerts: (row) => row.alerts.length > 0,
};

// A poll replaces only the rows that changed, so the costly text work is done once for each row.
function onceForEach(compute) {
  const results = new WeakMap();
  return (row) => results.get(row) ?? results.set(row, compute(row)).get(row);
}

const bareTagOf = onceForEach((row) => row.tag && bareTag(row.tag));

const wordsOf = onceForEach((row) => {
  const work = row.permits.flatMap((permit) => [
    permit.number,
    permit.typeName,
    permit.companyName,
    ...permit.people.map(({ name }) => name),
  ]);
  const planned = row.planned?.map(({ number }) => number) ?? [];
  return searchKey([row.name, row.tag, bareTagOf(row), pathOf(row), ...work, ...planned].join(' '));
});

// Looking up each row's words anew at every letter would cost more than searching them.
const wordsOfAll = onceForEach((rows) => rows.map(wordsOf));

const nameOrder = onceForEach((row) =>
  searchKey(`${pathOf(row)} › ${row.name}`).replace(/\d+/g, (digits) => digits.padStart(8, '0')),
);

const urgencyOrder = onceForEach((row) => {
  const rank = `${BOARD_STATUSES.indexOf(row.status)}${row.alerts.some(isCritical) ? 0 : 1}`;
  return `${rank} ${nameOrder(row)} ${row.id}`;
});

export const isOnRoll = (row) => hasPeople(row) || row.permits.some((permit) => permit.checkedOut);

export const isIdle = (row) => row.status === 'idle' && row.permits.length === 0;

const sortedBy = (orderOf) => (rows) =>
  rows
    .map((row) => ({ row, order: orderOf(row) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ row }) => row);

export const exceptionsFirst = sortedBy(urgencyOrder);
export const byName = sortedBy(nameOrder);

function searchRows(rows, search) {
  const words = searchKey(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  const texts = wordsOfAll(rows);
  return rows.filter((_row, index) => words.every((word) => texts[index].includes(word)));
}

/** A trial search leaves the rows' words ready, and its own code compiled. */
export const prepareSearch = (rows) => searchRows(rows, 'any words');

export function matchingRows(rows, { search, focus, status, areaId, type, company, authorityId }) {
  const isWanted = (permit) =>
    (!type || permit.typeName === type) && (!company || permit.companyName === company);
  const tests = [
    areaId && ((row) => row.areaId === areaId),
    status && ((row) => row.status === status),
    authorityId && ((row) => row.areaAuthorityIds.includes(authorityId)),
    focus && FOCUS[focus],
    (type || company) && ((row) => row.permits.some(isWanted)),
  ];
  return tests.filter(Boolean).reduce((left, test) => left.filter(test), searchRows(rows, search));
}

/** The row that has just this tag, which would otherwise bury in a search for X-12. */
export function rowTagged(rows, search) {
  const wanted = bareTag(search);
  return wanted ? rows.find((row) => bareTagOf(row) === wanted) : undefined;
}

export const without = (rows, row) => (row ? rows.filter((other) => other !== row) : rows);

export const ledBy = (row, rows) => (row ? [row, ...without(rows, row)] : rows);

export function tally(rows) {
  const permits = rows.flatMap((row) => row.permits);
  return {
    active: permits.filter((permit) => permit.status === 'work_active').length,
    people: permits.reduce((sum, permit) => sum + permit.headcount, 0),
    stopped: permits.filter((permit) => permit.status === 'suspended').length,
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
  const rank = ({ status }) => BOARD_STATUSES.indexOf(status);
  return [...byArea]
    .map(([name, inArea]) => {
      const busy = inArea.filter((row) => !isIdle(row));
      const status = BOARD_STATUSES.find((worst) => busy.some((row) => row.status === worst)) ?? 'idle';
      const [{ areaId: id, stopped: isStopped }] = inArea;
      return { id, name, status, isStopped, locations: inArea.length, ...tally(busy) };
    })
    .sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));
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
