import { isFinished, isWorkable, openCheckIns } from './permit.js';

export const BOARD_STATUSES = ['alert', 'suspended', 'work_active', 'idle'];

/** Started work stays on the board until it is handed back, and so does anyone inside or yet to be counted. */
export const isOnBoard = (permit) =>
  (Boolean(permit.startedAt) && !isFinished(permit)) ||
  openCheckIns(permit).length > 0 ||
  Boolean(permit.checkedOut);

export function workStatus(permit) {
  if (!permit.startedAt || isFinished(permit)) return 'idle';
  return isWorkable(permit) || permit.state === 'handback' ? 'work_active' : 'suspended';
}

export function locationStatus(permits, unresolvedAlerts) {
  const statuses = [unresolvedAlerts.length > 0 && 'alert', ...permits.map(workStatus), 'idle'];
  return BOARD_STATUSES.find((status) => statuses.includes(status));
}
