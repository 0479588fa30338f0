export const COMPANY_STATUS_LOOK = {
  pending: { label: 'Pending', icon: 'time', tone: 'info' },
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'success' },
  suspended: { label: 'Suspended', icon: 'pause-circle', tone: 'danger' },
};

const READY = { label: 'Ready', icon: 'checkmark-circle', tone: 'success' };
const NOT_READY = { label: 'Not ready', icon: 'alert-circle', tone: 'warning' };

export function readinessLook({ ready, status }) {
  if (status !== 'approved') return COMPANY_STATUS_LOOK[status];
  return ready ? READY : NOT_READY;
}

/** Why a company cannot work today, a sentence each. */
export const obstaclesOf = ({ shortfalls, statusReason }) => [
  ...shortfalls.map(({ message }) => message),
  ...(statusReason ? [`Reason: ${statusReason}`] : []),
];
