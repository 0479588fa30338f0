export const ALERT_STATE_LOOK = {
  open: { label: 'Open', icon: 'alert-circle', tone: 'danger' },
  acknowledged: { label: 'Acknowledged', icon: 'eye', tone: 'info' },
  resolved: { label: 'Resolved', icon: 'checkmark-circle', tone: 'success' },
};

export const SEVERITY_LOOK = {
  warning: { label: 'Warning', icon: 'alert-circle', tone: 'warning' },
  critical: { label: 'Critical', icon: 'warning', tone: 'danger' },
};

export const ENDED_LOOK = { label: 'Ended', icon: 'checkmark', tone: 'neutral' };
