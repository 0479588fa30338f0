export const BOARD_STATUS_LOOK = {
  alert: { label: 'Alert', icon: 'warning', tone: 'danger' },
  suspended: { label: 'Suspended', icon: 'pause-circle', tone: 'warning' },
  work_active: { label: 'Work active', icon: 'construct', tone: 'success' },
  idle: { label: 'Idle', icon: 'ellipse-outline', tone: 'neutral' },
};
