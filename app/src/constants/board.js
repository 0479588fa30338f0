export const BOARD_STATUS_LOOK = {
  alert: { label: 'Alert', icon: 'warning', tone: 'danger' },
  suspended: { label: 'Suspended', icon: 'pause-circle', tone: 'warning' },
  work_active: { label: 'Work active', icon: 'construct', tone: 'success' },
  idle: { label: 'Idle', icon: 'ellipse-outline', tone: 'neutral' },
};

export const AREA_STOPPED_LOOK = { label: 'Stopped', icon: 'hand-left', tone: 'danger' };

export const BOARD_FILTERS = [
  { key: 'areaId', label: 'Area', any: 'All areas' },
  { key: 'type', label: 'Permit type', any: 'All permit types' },
  { key: 'company', label: 'Company', any: 'All companies' },
  { key: 'status', label: 'Status', any: 'Any status' },
];

/** What a filter calls an area of which the board has no row. */
export const EMPTY_AREA = 'An empty area';
