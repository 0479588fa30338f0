export const BOARD_STATUS_LOOK = {
  alert: { label: 'Alert', icon: 'warning', tone: 'danger' },
  suspended: { label: 'Suspended', icon: 'pause-circle', tone: 'warning' },
  work_active: { label: 'Work active', icon: 'construct', tone: 'success' },
  idle: { label: 'Idle', icon: 'ellipse-outline', tone: 'neutral' },
};

export const AREA_STOPPED_LOOK = { label: 'Stopped', icon: 'hand-left', tone: 'danger' };

export const BOARD_FILTERS = [
  { key: 'area', label: 'Area', any: 'All areas' },
  { key: 'type', label: 'Permit type', any: 'All permit types' },
  { key: 'company', label: 'Company', any: 'All companies' },
  { key: 'status', label: 'Status', any: 'Any status' },
];
