/** A permit's state as screens and the register name it. */
export const STATE_LABELS = {
  draft: 'Draft',
  pending_signatures: 'Awaiting signatures',
  approved: 'Approved',
  active: 'Active',
  suspended: 'Suspended',
  handback: 'Handback',
  closed: 'Closed',
  cancelled: 'Cancelled',
};
