/** What a location can read as, the most pressing first. */
export const BOARD_STATUS_LOOK = {
  alert: { label: 'Alert', icon: 'warning', tone: 'danger' },
  suspended: { label: 'Suspended', icon: 'pause-circle', tone: 'warning' },
  work_active: { label: 'Work active', icon: 'construct', tone: 'success' },
  alert_inside: { label: 'Alert inside', icon: 'layers', tone: 'danger' },
  suspended_inside: { label: 'Suspended inside', icon: 'layers', tone: 'warning' },
  work_active_inside: { label: 'Work inside', icon: 'layers', tone: 'success' },
  handback: { label: 'Handback', icon: 'return-down-back', tone: 'info' },
  handback_inside: { label: 'Handback inside', icon: 'layers', tone: 'info' },
  stopped: { label: 'Area stopped', icon: 'hand-left', tone: 'danger' },
  idle: { label: 'Idle', icon: 'ellipse-outline', tone: 'neutral' },
};

export const AREA_STOPPED_LOOK = { ...BOARD_STATUS_LOOK.stopped, label: 'Stopped' };

export const BOARD_FILTERS = [
  { key: 'areaId', label: 'Area', any: 'All areas' },
  { key: 'type', label: 'Permit type', any: 'All permit types' },
  { key: 'company', label: 'Company', any: 'All companies' },
  { key: 'status', label: 'Status', any: 'Any status' },
];

/** What a filter calls an area of which the board has no row. */
export const EMPTY_AREA = 'An empty area';
