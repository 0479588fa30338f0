import { HOUR } from './limits.js';
import { toMs } from './plantTime.js';
import { Refusal } from './refusal.js';

// Facts about a permit that the other rules are built from. A permit has the version that is `inForce`, a
// `proposed` one, or both, each as { version, content, contentHash }. Rules about the plant as it is read the first.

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

/** `heldAt` is when somebody stopped work that is approved and has yet to begin. */
export const isWorkable = ({ state, heldAt, place }) =>
  WORKABLE_STATES.includes(state) && !heldAt && !place.stop;

export const isLapsed = (permit, at) =>
  !isFinished(permit) && permit.state !== 'handback' && at >= toMs(permit.plannedEnd);

/** An approval lasts until the next version is opened or, once work has started, until that is approved too. */
export const versionInForce = ({ version, approvedVersion, startedAt }) =>
  approvedVersion === version || startedAt ? approvedVersion : null;

/** Where no version is in force, the proposed one is all that there is. */
export const contentInForce = ({ inForce, proposed }) => (inForce ?? proposed).content;

export const openCheckIns = (permit) => permit.checkIns.filter((checkIn) => !checkIn.outAt);

export const openCheckInOf = (permit, userId) =>
  openCheckIns(permit).find((checkIn) => checkIn.userId === userId);

/** Work is a danger to others, and in danger from them, while it is active or has anybody checked in. */
export const isUnderWay = ({ state, headcount, checkIns }) =>
  state === 'active' || (headcount ?? openCheckIns({ checkIns }).length) > 0;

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
