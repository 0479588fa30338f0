export const PERMIT_STATE_LOOK = {
  draft: { label: 'Draft', icon: 'document-outline', tone: 'neutral' },
  pending_signatures: { label: 'Awaiting signatures', icon: 'create', tone: 'info' },
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'success' },
  active: { label: 'Active', icon: 'construct', tone: 'success' },
  suspended: { label: 'Suspended', icon: 'pause-circle', tone: 'warning' },
  handback: { label: 'Handback', icon: 'return-down-back', tone: 'info' },
  closed: { label: 'Closed', icon: 'lock-closed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'neutral' },
};

const LAPSED_LOOK = { label: 'Lapsed', icon: 'hourglass', tone: 'warning' };
const REQUEST_LOOK = { label: 'Request', icon: 'mail', tone: 'info' };
const OUTRANK_LAPSED = ['active', 'suspended', 'handback', 'closed', 'cancelled'];

export function permitLook({ state, lapsed, issuerId }) {
  if (lapsed && !OUTRANK_LAPSED.includes(state)) return LAPSED_LOOK;
  return state === 'draft' && issuerId === null ? REQUEST_LOOK : PERMIT_STATE_LOOK[state];
}

export const STEP_LOOK = {
  issue: { label: 'Issuer', done: 'Issued', icon: 'document-text' },
  area: { label: 'Area authority', done: 'Area confirmed', icon: 'key' },
  safety: { label: 'Safety officer', done: 'Safety reviewed', icon: 'shield-checkmark' },
  accept: { label: 'Acceptance', done: 'Accepted', icon: 'hand-right' },
  close: { label: 'Sign-off', done: 'Signed off', icon: 'flag' },
  handback: { label: 'Handback', done: 'Handed back', icon: 'return-down-back' },
};

export const typeIcon = (name) => name ?? 'build';
