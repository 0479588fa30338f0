import { BOARD_STATUS_LOOK } from '../constants/board';

// A row's own `status` knows only of its own permits and alerts. What a location reads as also takes in what lies
// inside it, and a stop of its area.

const RANKED = Object.keys(BOARD_STATUS_LOOK);
const INSIDE = '_inside';

export const rankOf = (status) => RANKED.indexOf(status);

export const worstOf = (statuses) => RANKED.find((status) => statuses.includes(status)) ?? 'idle';

export const isInside = (status) => status.endsWith(INSIDE);

/** A permit that isn't under way is on the board only because somebody is checked in on it. */
export function permitStatus({ state, status }) {
  if (state === 'handback') return 'handback';
  return status === 'suspended' ? 'suspended' : 'work_active';
}

export const ownStatuses = ({ alerts, permits }) => [
  ...(alerts.length > 0 ? ['alert'] : []),
  ...permits.map(permitStatus),
];

/** A row that an earlier version kept on the device names only its parent. */
export const holderIdsOf = ({ ancestorIds, parentId }) => ancestorIds ?? (parentId ? [parentId] : []);

/** For each location that has work or an alert somewhere inside it, by its id, the statuses that this gives it. */
export function statusesInside(busyRows) {
  const inside = {};
  for (const row of busyRows) {
    const statuses = ownStatuses(row).map((status) => status + INSIDE);
    for (const id of holderIdsOf(row)) inside[id] = [...new Set([...(inside[id] ?? []), ...statuses])].sort();
  }
  return inside;
}

export const isQuiet = (row) => row.alerts.length === 0 && row.permits.length === 0;

export function statusOf(row, inside = {}) {
  if (isQuiet(row) && !inside[row.id]) return row.stopped ? 'stopped' : 'idle';
  return worstOf([...ownStatuses(row), ...(inside[row.id] ?? [])]);
}

/** Whether a status is true of a location or of anything inside it, even if a worse one shows. */
export function hasStatus(row, status, inside = {}) {
  if (status === 'idle') return statusOf(row, inside) === 'idle';
  if (status === 'stopped') return row.stopped;
  return ownStatuses(row).includes(status) || Boolean(inside[row.id]?.includes(status + INSIDE));
}
