import { checkInOutlook } from './checkIn.js';
import { LIFECYCLE } from './lifecycle.js';
import { onlyFor, supervises } from './people.js';
import {
  isCheckedInProperly,
  isLapsed,
  openCheckInOf,
  STATE_PHRASES,
  UNFINISHED_STATES,
  WORKABLE_STATES,
} from './permit.js';
import { firstRefusal, Refusal } from './refusal.js';
import { missingSteps } from './signers.js';
import { inWords } from './text.js';

// Reads the lifecycle table. A context is { permit, user, plant, now }, and may add `at` (the time of a queued
// action) and `forUserId` (the crew member whom a crew lead acts for).

const REJECTABLE = ['sign_issue', 'sign_area', 'sign_safety', 'sign_accept', 'sign_handback'];

const withDefaults = (context) => ({ at: context.now, forUserId: context.user.id, ...context });

const fitsUser = (rule, { permit, user }) => rule.by.some((party) => party.includes(user, permit));

const fitsState = (rule, { permit }) => rule.from.includes(permit.state) || Boolean(rule.orWhen?.(permit));

const fits = (action, context) =>
  fitsState(LIFECYCLE[action], context) && fitsUser(LIFECYCLE[action], context);

const holdUp = (action, context) => firstRefusal(LIFECYCLE[action].needs ?? [], withDefaults(context));

/** These mean that the action is not this user's to take, rather than held up. */
const isMoot = (refusal) => ['already_signed', 'wrong_state', 'work_started'].includes(refusal?.code);

function wrongState(action, { state }) {
  if (action === 'edit') {
    return new Refusal('locked', 'A submitted permit is locked. To change it, make a new version.');
  }
  const advice = action === 'new_version' && state === 'active' ? ' Suspend it first.' : '';
  return new Refusal(
    'wrong_state',
    `This cannot be done now, because the permit is ${STATE_PHRASES[state]}.${advice}`,
  );
}

function rejectRefusal(context) {
  // An objection stands even when signing is held up by the clock or by a missing qualification.
  const couldSign = (action) => {
    const refusal = holdUp(action, context);
    return !isMoot(refusal) && refusal?.code !== 'same_signer';
  };
  if (REJECTABLE.some((action) => fits(action, context) && couldSign(action))) return null;
  const signsInAnotherState =
    REJECTABLE.some((action) => fitsUser(LIFECYCLE[action], context)) &&
    !REJECTABLE.some((action) => fits(action, context));
  return signsInAnotherState
    ? wrongState('reject', context.permit)
    : onlyFor('someone who could sign the permit now');
}

/** Whether an action is this user's to take at all, whatever the permit's state. */
export function partyRefusal(action, context) {
  const rule = LIFECYCLE[action];
  const phrases = rule.by.map(({ phrase }) => phrase);
  if (fitsUser(rule, context)) return null;
  const { user, permit } = context;
  const wasTheirsUntilTaken =
    permit.requestedById &&
    supervises(user, permit.companyId) &&
    fitsUser(rule, { ...context, permit: { ...permit, issuerId: null } });
  return wasTheirsUntilTaken
    ? new Refusal('forbidden', 'An issuer has taken this request. Ask them to make any change.')
    : onlyFor(inWords(phrases, 'or'));
}

export function actionRefusal(action, context) {
  if (action === 'reject') return rejectRefusal(context);
  return (
    partyRefusal(action, context) ??
    (fitsState(LIFECYCLE[action], context) ? holdUp(action, context) : wrongState(action, context.permit))
  );
}

/** What the user may do now, and what fits their role and the state but is held up, with the reason. */
export function permitActions(context) {
  const { permit, user } = context;
  const verdicts = Object.keys(LIFECYCLE)
    .filter((action) => fits(action, context))
    .map((action) => [action, holdUp(action, context)]);

  if (!rejectRefusal(context)) verdicts.push(['reject', null]);
  const checkIn = openCheckInOf(permit, user.id);
  const isAtWork = checkIn && isCheckedInProperly(permit, checkIn);
  if (!isAtWork && permit.performerIds.includes(user.id) && WORKABLE_STATES.includes(permit.state)) {
    verdicts.push(['check_in', checkInOutlook(context)]);
  }
  if (checkIn) verdicts.push(['check_out', null]);

  return {
    actions: verdicts.filter(([, refusal]) => !refusal).map(([action]) => action),
    blocked: Object.fromEntries(
      verdicts
        .filter(([, refusal]) => refusal && !isMoot(refusal))
        .map(([action, { code, message }]) => [action, { code, message }]),
    ),
  };
}

/** The action for which the permit is waiting on this user, if any. */
export function awaitedAction(context) {
  const { permit, user, now } = context;
  if (!UNFINISHED_STATES.includes(permit.state)) return null;
  if (permit.state === 'draft') {
    if (permit.issuerId === user.id) return 'submit';
    return !permit.issuerId && fits('take', context) ? 'take' : null;
  }
  if (isLapsed(permit, now))
    return permit.issuerId === user.id && fits('new_version', context) ? 'new_version' : null;
  if (permit.heldAt && permit.issuerId === user.id && !permit.safetyHold) return 'resume';
  return REJECTABLE.find((action) => fits(action, context) && !holdUp(action, context)) ?? null;
}

/** The roles of which any holder may be awaited. Everyone else whom a permit awaits is named on it or its location. */
export const rolesAwaitedBy = (permit) => [
  ...(permit.issuerId ? [] : ['issuer']),
  ...(permit.state === 'pending_signatures' && missingSteps(permit).includes('safety')
    ? ['safety_officer']
    : []),
];
