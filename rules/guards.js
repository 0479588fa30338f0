import { eligibilityRefusal, shortfallsBarring } from './eligibility.js';
import { hasRole } from './people.js';
import { hasSigned, isLapsed, openCheckIns, signatureAt } from './permit.js';
import { timeInWords } from './plantTime.js';
import { Refusal } from './refusal.js';
import { independenceRefusal, missingSteps } from './signers.js';

// What can hold up an action that fits the user's role and the permit's state. Each guard takes
// { permit, user, plant, now, at, forUserId } and returns a refusal or null.

export const notLapsed = (context) =>
  isLapsed(context.permit, context.at)
    ? new Refusal(
        'lapsed',
        `This permit ran out at ${timeInWords(context.permit.plannedEnd, context)}. It needs new times from an issuer, in a new version if it has been submitted.`,
      )
    : null;

export const areaNotStopped = ({ permit: { place } }) =>
  place.stop
    ? new Refusal('not_workable', `All work in ${place.area} is stopped. Wait for the all-clear.`)
    : null;

export const hasPerformers = ({ permit }) =>
  permit.performerIds.length === 0
    ? Refusal.ofField('incomplete', 'performerIds', 'Add at least one performer before you submit.')
    : null;

export const everyoneEligible = ({ permit }) => eligibilityRefusal(permit.shortfalls);

export const thoseInsideEligible = ({ permit }) =>
  eligibilityRefusal(shortfallsBarring(permit, ...openCheckIns(permit).map(({ userId }) => userId)));

/** Someone who may not work themselves vouches for nobody else. */
export const witnessEligible = ({ permit, user, forUserId }) => {
  const own = forUserId === user.id ? [] : permit.shortfalls.filter(({ userId }) => userId === user.id);
  return own.length === 0
    ? null
    : new Refusal(
        'not_eligible',
        `${eligibilityRefusal(own).message} A crew lead who is not cleared to work can only check people out.`,
        { shortfalls: own },
      );
};

export const eligibleIfLastApproval = (context) =>
  missingSteps(context.permit).length === 1 ? everyoneEligible(context) : null;

export const workNotStarted = ({ permit }) =>
  permit.startedAt
    ? new Refusal(
        'work_started',
        'Work has started under this permit, so it cannot be cancelled. Close it instead.',
      )
    : null;

export const releasedBySafety = ({ permit, user }) =>
  permit.safetyHold && !hasRole(user, 'safety_officer')
    ? new Refusal('forbidden', 'A safety officer stopped this work, so only a safety officer can resume it.')
    : null;

/** Of work that is stopped already, only a safety officer's hold is left to add. */
export const notYetStopped = ({ permit, user }) =>
  (permit.state === 'suspended' || permit.heldAt) && (permit.safetyHold || !hasRole(user, 'safety_officer'))
    ? new Refusal('wrong_state', 'This work is stopped already.')
    : null;

export const stepOpen =
  (step) =>
  ({ permit }) => {
    if (!permit.content.requiredSteps.includes(step)) {
      return new Refusal('wrong_state', `This permit does not need a ${step} signature.`);
    }
    return signatureAt(permit, step)
      ? new Refusal('already_signed', 'This step has been signed already.')
      : null;
  };

export const notYetAccepted = ({ permit, forUserId }) =>
  hasSigned(permit, 'accept', forUserId)
    ? new Refusal('already_signed', 'This version of the permit has been accepted already.')
    : null;

export const notYetSignedOff = ({ permit, user }) =>
  permit.state === 'handback' &&
  (hasSigned(permit, 'close', user.id) || !permit.performerIds.includes(user.id))
    ? new Refusal('already_signed', 'The work has been signed off and waits for the area authority.')
    : null;

export const independent = (step) => (context) => independenceRefusal(step, context);
