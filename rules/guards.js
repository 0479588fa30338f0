import { eligibilityRefusal, shortfallsBarring } from './eligibility.js';
import { hasRole } from './people.js';
import { hasSigned, isLapsed, signatureAt } from './permit.js';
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

export const companyEligible = ({ permit }) => eligibilityRefusal(shortfallsBarring(permit));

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
    ? new Refusal(
        'forbidden',
        'A safety officer suspended this permit, so only a safety officer can resume it.',
      )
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
