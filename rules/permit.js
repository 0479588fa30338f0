import { HOUR } from './limits.js';
import { toMs } from './plantTime.js';
import { Refusal } from './refusal.js';

// Facts about a permit that the other rules are built from.

export const STATE_PHRASES = {
  draft: 'a draft',
  pending_signatures: 'waiting for signatures',
  approved: 'approved',
  active: 'active',
  suspended: 'suspended',
  handback: 'being handed back',
  closed: 'closed',
  cancelled: 'cancelled',
};

export const PERMIT_STATES = Object.keys(STATE_PHRASES);
const FINISHED_STATES = ['closed', 'cancelled'];
export const UNFINISHED_STATES = PERMIT_STATES.filter((state) => !FINISHED_STATES.includes(state));
export const WORKABLE_STATES = ['approved', 'active'];
export const UNAPPROVED_STATES = ['draft', 'pending_signatures'];

export const isFinished = (permit) => FINISHED_STATES.includes(permit.state);

export const isWorkable = ({ state, place }) => WORKABLE_STATES.includes(state) && !place.stop;

export const isLapsed = (permit, at) =>
  !isFinished(permit) && permit.state !== 'handback' && at >= toMs(permit.plannedEnd);

/** The content that work was authorised under, which a later draft doesn't alter. */
export const contentInForce = (permit) => permit.approvedContent ?? permit.content;

export const openCheckIns = (permit) => permit.checkIns.filter((checkIn) => !checkIn.outAt);

export const openCheckInOf = (permit, userId) =>
  openCheckIns(permit).find((checkIn) => checkIn.userId === userId);

export const isCheckedInProperly = (permit, checkIn) =>
  !checkIn.unauthorised && checkIn.version === permit.version;

export const signatureAt = (permit, step) => permit.signatures.find((signature) => signature.step === step);

export const hasSigned = (permit, step, userId) =>
  permit.signatures.some((signature) => signature.step === step && signature.forUserId === userId);

export const hasAccepted = (permit, userId) => hasSigned(permit, 'accept', userId);

export const performerName = (permit, userId) =>
  permit.content.performers.find(({ id }) => id === userId)?.name;

export function durationRefusal({ plannedStart, plannedEnd }, type) {
  const hours = (toMs(plannedEnd) - toMs(plannedStart)) / HOUR;
  if (hours <= 0) {
    return Refusal.ofField('bad_duration', 'plannedEnd', 'The planned end must be after the planned start.');
  }
  if (hours > type.maxDurationHours) {
    const planned = Math.ceil(hours * 100) / 100;
    return Refusal.ofField(
      'bad_duration',
      'plannedEnd',
      `${type.name} permits last at most ${type.maxDurationHours} hours, and this one is planned for ${planned} hours.`,
    );
  }
  return null;
}
