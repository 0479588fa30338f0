import { BOARD_STATUSES, searchKey } from '@work-permit/rules';

const isCritical = (alert) => alert.severity === 'critical';
const hasWork = (status) => (row) => row.permits.some((permit) => permit.status === status);

/** What each figure above the board narrows it to. */
const FOCUS = {
  active: hasWork('work_active'),
  people: (row) => row.permits.some((permit) => permit.headcount > 0),
  stopped: hasWork('suspended'),
  alerts: (row) => row.alerts.length > 0,
};

// A poll replaces only the rows that changed, so the costly text work is done once for each row.
const keysByRow = new WeakMap();

function keysOf(row) {
  if (!keysByRow.has(row)) {
    const work = row.permits.flatMap((permit) => [
      permit.number,
      permit.typeName,
      permit.companyName,
      ...permit.people.map(({ name }) => name),
    ]);
    const rank = `${BOARD_STATUSES.indexOf(row.status)}${row.alerts.some(isCritical) ? 0 : 1}`;
    const name = searchKey(`${row.area} ${row.name}`).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
    keysByRow.set(row, {
      search: searchKey([row.name, row.tag, row.area, ...work].join(' ')),
      order: `${rank} ${name} ${row.id}`,
    });
  }
  return keysByRow.get(row);
}

export const isIdle = (row) => row.status === 'idle' && row.permits.length === 0;

export const exceptionsFirst = (rows) =>
  rows
    .map((row) => ({ row, order: keysOf(row).order }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ row }) => row);

export function matchingRows(rows, { search, focus, area, type, company }) {
  const words = searchKey(search).split(/\s+/).filter(Boolean);
  const isWanted = (permit) =>
    (!type || permit.typeName === type) && (!company || permit.companyName === company);
  return rows.filter(
    (row) =>
      (!area || row.area === area) &&
      (!focus || FOCUS[focus](row)) &&
      (!(type || company) || row.permits.some(isWanted)) &&
      words.every((word) => keysOf(row).search.includes(word)),
  );
}

export function tally(rows) {
  const permits = rows.flatMap((row) => row.permits);
  return {
    active: permits.filter((permit) => permit.status === 'work_active').length,
    people: permits.reduce((sum, permit) => sum + permit.headcount, 0),
    stopped: permits.filter((permit) => permit.status === 'suspended').length,
    alerts: rows.reduce((sum, row) => sum + row.alerts.length, 0),
  };
}

/** The areas where something is going on, each with its worst status, worst first. */
export function busyAreas(busyRows) {
  const byArea = new Map();
  for (const row of exceptionsFirst(busyRows)) byArea.set(row.area, [...(byArea.get(row.area) ?? []), row]);
  return [...byArea].map(([name, rows]) => ({ name, status: rows[0].status, ...tally(rows) }));
}

export function filterChoices(rows) {
  const permits = rows.flatMap((row) => row.permits);
  const distinct = (names) => [...new Set(names)].filter(Boolean).sort((a, b) => a.localeCompare(b));
  return {
    area: distinct(rows.map((row) => row.area)),
    type: distinct(permits.map((permit) => permit.typeName)),
    company: distinct(permits.map((permit) => permit.companyName)),
  };
}
