export const ALERT_KIND_LOOK = {
  expired_qualification: { label: 'Expired qualification', icon: 'ribbon' },
  overtime: { label: 'Overtime', icon: 'alarm' },
  over_capacity: { label: 'Over capacity', icon: 'people' },
  outside_hours: { label: 'Outside allowed hours', icon: 'moon' },
  no_permit: { label: 'No valid permit', icon: 'hand-left' },
  geofence: { label: 'Geofence', icon: 'navigate' },
  gas_test: { label: 'Gas test', icon: 'speedometer' },
  conflict: { label: 'Conflicting work', icon: 'git-compare' },
};

export const ALERT_STATE_LOOK = {
  open: { label: 'Open', icon: 'alert-circle', tone: 'danger' },
  acknowledged: { label: 'Acknowledged', icon: 'eye', tone: 'info' },
  resolved: { label: 'Resolved', icon: 'checkmark-circle', tone: 'success' },
};

export const SEVERITY_LOOK = {
  warning: { label: 'Warning', icon: 'alert-circle', tone: 'warning' },
  critical: { label: 'Critical', icon: 'warning', tone: 'danger' },
};
