import { hasRole, isAuthorityAt } from './people.js';
import { Refusal } from './refusal.js';

/** Each step of signing, and the role in which it is signed. `close` is signed in several. */
export const STEP_ROLES = {
  issue: 'issuer',
  area: 'area_authority',
  safety: 'safety_officer',
  accept: 'performer',
  close: 'performer',
  handback: 'area_authority',
};

export const STEPS = Object.keys(STEP_ROLES);
export const APPROVAL_STEPS = ['issue', 'area', 'safety'];

export const requiredSteps = (permit, type, inForce) =>
  permit.safetyHold ||
  type.requiredSignerRoles.includes('safety_officer') ||
  inForce?.requiredSteps.includes('safety')
    ? APPROVAL_STEPS
    : ['issue', 'area'];

export const missingSteps = (permit) =>
  permit.content.requiredSteps.filter((step) => !permit.signatures.some((signed) => signed.step === step));

export function signingRole(step, permit, user) {
  if (step !== 'close' || permit.performerIds.includes(user.id)) return STEP_ROLES[step];
  return ['issuer', 'safety_officer'].find((role) => hasRole(user, role)) ?? STEP_ROLES.close;
}

export const statementsFor = (content) => ({
  issue: 'I issue this permit. The work, its hazards and its precautions are as described.',
  area: 'I confirm that this location is isolated and safe for the work described.',
  safety: 'I have reviewed the hazards and precautions, and I agree that the work may go ahead.',
  accept:
    content.company.type === 'external'
      ? "I have read this permit, the location's hazards and the plant's emergency instructions. I understand them and will follow the precautions."
      : 'I have read and understood this permit, and I will follow its precautions.',
  close: 'The work under this permit has ended, and the location is left as my note describes.',
  handback: 'Everyone has left, and I take this location back in a safe condition.',
});

/** Nobody checks their own work, or gives two of the approvals. */
export function independenceRefusal(step, { permit, user }) {
  if (permit.performerIds.includes(user.id)) {
    return new Refusal(
      'same_signer',
      'You are a performer on this permit, so someone else must sign this step.',
    );
  }
  const holdsAnotherStep =
    (step !== 'issue' && permit.issuerId === user.id) ||
    permit.signatures.some((signed) => APPROVAL_STEPS.includes(signed.step) && signed.userId === user.id);
  return APPROVAL_STEPS.includes(step) && holdsAnotherStep
    ? new Refusal(
        'same_signer',
        'Each approval must come from a different person, so someone else must sign this step.',
      )
    : null;
}

/** Whether the plant's active `staff` hold enough independent people to approve the permit. */
export function signersRefusal(permit, staff) {
  const noSigner = (message) => new Refusal('no_signer', message);
  if (permit.performerIds.includes(permit.issuerId)) {
    return noSigner(
      'The issuer cannot also be a performer. Remove them from the crew, or let another issuer take the permit.',
    );
  }

  const independent = staff.filter(({ id }) => id !== permit.issuerId && !permit.performerIds.includes(id));
  const authorities = independent.filter((person) => isAuthorityAt(permit.place, person));
  if (authorities.length === 0) {
    return noSigner(
      `${permit.place.name} has no area authority apart from the issuer and the crew. An administrator must name one for this location.`,
    );
  }

  const hasSafetySigner = independent.some(
    (person) => hasRole(person, 'safety_officer') && authorities.some(({ id }) => id !== person.id),
  );
  return permit.content.requiredSteps.includes('safety') && !hasSafetySigner
    ? noSigner(
        'This permit needs a safety officer who is not its issuer, area authority or performer. An administrator must give someone that role.',
      )
    : null;
}
