import { STATE_LABELS } from '@work-permit/rules';

export const PERMIT_STATE_LOOK = {
  draft: { label: STATE_LABELS.draft, icon: 'document-outline', tone: 'neutral' },
  pending_signatures: { label: STATE_LABELS.pending_signatures, icon: 'create', tone: 'info' },
  approved: { label: STATE_LABELS.approved, icon: 'checkmark-circle', tone: 'success' },
  active: { label: STATE_LABELS.active, icon: 'construct', tone: 'success' },
  suspended: { label: STATE_LABELS.suspended, icon: 'pause-circle', tone: 'warning' },
  handback: { label: STATE_LABELS.handback, icon: 'return-down-back', tone: 'info' },
  closed: { label: STATE_LABELS.closed, icon: 'lock-closed', tone: 'neutral' },
  cancelled: { label: STATE_LABELS.cancelled, icon: 'close-circle', tone: 'neutral' },
};

const LAPSED_LOOK = { label: 'Lapsed', icon: 'hourglass', tone: 'warning' };
const REQUEST_LOOK = { label: 'Request', icon: 'mail', tone: 'info' };
const HELD_LOOK = { label: 'Stopped', icon: 'hand-left', tone: 'warning' };
export const MUST_LEAVE_LOOK = { label: 'Must leave', icon: 'exit', tone: 'danger' };
const OUTRANK_LAPSED = ['active', 'suspended', 'handback', 'closed', 'cancelled'];

export function permitLook({ state, lapsed, issuerId, heldAt, failedGasTest }) {
  if (heldAt || (state === 'approved' && failedGasTest)) return HELD_LOOK;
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
