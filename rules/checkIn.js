import { blockRefusal } from './conflicts.js';
import { eligibilityRefusal, shortfallsBarring } from './eligibility.js';
import { gasTestRefusal } from './gas.js';
import { areaNotStopped, notLapsed, witnessEligible } from './guards.js';
import { obstacleThen, pastRefusal } from './obstacles.js';
import { hasRole, onlyFor, OVERSEER_ROLES } from './people.js';
import { hasAccepted, performerName, STATE_PHRASES, WORKABLE_STATES } from './permit.js';
import { isWithinHours, timeInWords, toMs } from './plantTime.js';
import { distanceM, isInsideFence, isUsableFix } from './position.js';
import { clockRefusal, judgedAt, permitChanged } from './queued.js';
import { firstRefusal, Refusal } from './refusal.js';

const sameEpoch = ({ permit, attempt }) => (attempt.epoch === permit.epoch ? null : permitChanged());

const plausibleTime = ({ permit, at, now, attempt }) =>
  attempt.queued ? clockRefusal({ at, now, notBefore: permit.approvedAt }) : null;

const listed = ({ permit, forUserId }) =>
  permit.performerIds.includes(forUserId)
    ? null
    : new Refusal('not_listed', 'Only the performers listed on this permit may check in. Ask its issuer.');

function workable({ permit }) {
  const refuse = (why) => new Refusal('not_workable', `Do not start: ${why}.`);
  if (!WORKABLE_STATES.includes(permit.state)) return refuse(`this permit is ${STATE_PHRASES[permit.state]}`);
  return (
    areaNotStopped({ permit }) ??
    (permit.heldAt ? refuse('this work was stopped, and an issuer or a safety officer must resume it') : null)
  );
}

const notTooEarly = (context) =>
  context.at >= toMs(context.permit.plannedStart)
    ? null
    : new Refusal(
        'too_early',
        `Work may not start before ${timeInWords(context.permit.plannedStart, context)}.`,
      );

function positionKnown({ attempt, plant }) {
  if (isUsableFix(attempt, plant.settings)) return null;
  return new Refusal(
    'no_position',
    attempt.mocked
      ? 'This position comes from a mock-location app. Switch it off and try again in the open.'
      : 'Weak GPS, try again in the open.',
  );
}

function nearEnough({ attempt, permit: { place } }) {
  if (isInsideFence(attempt, place)) return null;
  // Never round down to the limit itself, which would read as a pass.
  const awayM = Math.max(Math.round(distanceM(attempt, place)), place.radiusM + 1);
  return new Refusal(
    'too_far',
    `You are ${awayM} m from ${place.name}. Move to within ${place.radiusM} m to check in.`,
    {
      distanceM: awayM,
      limitM: place.radiusM,
    },
  );
}

const withinHours = ({ permit: { place }, at, plant }) =>
  isWithinHours(place, at, plant.utcOffsets)
    ? null
    : new Refusal(
        'outside_hours',
        `Work at ${place.name} is allowed only from ${place.allowedFrom} to ${place.allowedTo}.`,
      );

const eligible = ({ permit, forUserId }) => eligibilityRefusal(shortfallsBarring(permit, forUserId));

const accepted = ({ permit, forUserId }) =>
  hasAccepted(permit, forUserId)
    ? null
    : new Refusal(
        'not_accepted',
        `${performerName(permit, forUserId)} must read and accept the permit first.`,
      );

const CHECKS_IN_ORDER = [
  sameEpoch,
  plausibleTime,
  listed,
  workable,
  notTooEarly,
  notLapsed,
  positionKnown,
  nearEnough,
  withinHours,
  eligible,
  witnessEligible,
  accepted,
  gasTestRefusal,
  blockRefusal,
  pastRefusal,
];

const NEEDING_AN_ATTEMPT = [sameEpoch, plausibleTime, positionKnown, nearEnough, accepted];

/** Only the crew lead acts for another performer. */
export const proxyRefusal = ({ permit, user }, forUserId = user.id) =>
  forUserId === user.id || permit.crewLeadId === user.id ? null : onlyFor("the permit's crew lead");

export function checkInRefusal(context) {
  const { attempt, user, now } = context;
  const forUserId = attempt.forUserId ?? user.id;
  return (
    proxyRefusal(context, forUserId) ??
    firstRefusal(CHECKS_IN_ORDER, { ...context, forUserId, at: judgedAt(attempt, attempt.at, now) })
  );
}

/** What would refuse a check-in made now from the right spot, once the permit is accepted. */
export const checkInOutlook = (context) =>
  firstRefusal(
    CHECKS_IN_ORDER.filter((check) => !NEEDING_AN_ATTEMPT.includes(check)),
    { forUserId: context.user.id, ...context, at: context.now },
  );

/** An attempt from a queue is held against the permit as it was at the time. */
export function isTriedWithoutPermit(context) {
  const { permit, attempt, plant, past } = context;
  const wasStopped = past ? obstacleThen(context) === 'not_workable' : workable(context);
  return (
    isUsableFix(attempt, plant.settings) &&
    isInsideFence(attempt, permit.place) &&
    Boolean(listed(context) || wasStopped)
  );
}

/** What is wrong with where and when an attempt was made, whatever has become of the permit since. */
export const conductRefusal = (context) =>
  firstRefusal([listed, notTooEarly, notLapsed, positionKnown, nearEnough, withinHours], context);

/** Leaving is never held up. Checking someone else out takes the right role, and a reason unless it is one's crew. */
export function checkOutRefusal({ permit, user, checkIn, reason }) {
  const wentInUnder = permit.versions?.find(({ version }) => version === checkIn.version)?.content;
  if ([checkIn.userId, checkIn.byId, permit.crewLeadId, wentInUnder?.crewLeadId].includes(user.id))
    return null;
  if (!hasRole(user, ...OVERSEER_ROLES)) {
    return onlyFor('the person, their crew lead, an issuer, an area authority or a safety officer');
  }
  return reason
    ? null
    : Refusal.ofField('incomplete', 'reason', 'Give a reason for checking someone else out.');
}
