import { SIGNING_STEPS } from '../constants/signing';

const TITLES = {
  'permit.drafted': 'Drafted',
  'permit.requested': 'Requested by the contractor',
  'permit.edited': 'Draft edited',
  'permit.taken': 'Taken by an issuer',
  'permit.declined': 'Request declined',
  'permit.submitted': 'Submitted for signatures',
  'permit.rejected': 'Rejected',
  'permit.approved': 'All approvals given',
  'permit.started': 'Work started',
  'permit.held': 'Held by a stop of its area or company',
  'permit.stopped': 'Stopped before it started',
  'permit.stopped_again': 'Stop of work called',
  'permit.safety_hold': 'Put on a safety officer’s hold',
  'permit.suspended': 'Work suspended',
  'permit.resumed': 'Work resumed',
  'permit.new_version': 'Reopened for a new version',
  'permit.set_aside': 'Version set aside',
  'permit.handed_back': 'Work ended',
  'permit.closed': 'Permit closed',
  'permit.cancelled': 'Permit cancelled',
  'conflict_override.recorded': 'Conflict overridden',
  'gas_test.passed': 'Gas test passed',
  'gas_test.failed': 'Gas test failed',
  'gas_test.stopped_work': 'Stopped by a gas test',
  'check_in.added': 'checked in',
  'check_in.renewed': 'checked in again',
  'check_in.ended': 'checked out',
  'check_in.revised': 'has other times, by a record that came late',
  'alert.raised': 'Alert raised',
  'alert.repeated': 'Alert repeated',
  'alert.changed': 'Alert updated',
  'alert.ended': 'Cause of alert ended',
  'alert.resent': 'Alert sent again',
  'alert.acknowledged': 'Alert acknowledged',
  'alert.resolved': 'Alert resolved',
};

export function titleOfEvent({ type, kind, step, alertTitle, personName, unauthorised }) {
  if (kind === 'signature') return SIGNING_STEPS[step].record;
  if (kind === 'alert') return `${TITLES[type]}: ${alertTitle}`;
  if (kind === 'check_in')
    return `${personName} ${unauthorised ? 'went in without authorisation' : TITLES[type]}`;
  return TITLES[type];
}
