import { actionRefusal } from './actions.js';
import { proxyRefusal } from './checkIn.js';
import { acknowledgementRefusal } from './conflicts.js';
import { contentToSign } from './content.js';
import { openCheckIns } from './permit.js';
import { clockRefusal, judgedAt, permitChanged } from './queued.js';
import { firstRefusal, Refusal } from './refusal.js';
import { APPROVAL_STEPS } from './signers.js';
import { strokesRefusal } from './strokes.js';
import { inWords } from './text.js';

const SIGNED_FIELDS = [
  'contentHash',
  'step',
  'statement',
  'declared',
  'userId',
  'signedAt',
  'strokes',
  'lat',
  'lng',
  'deviceId',
];

/** The part of a request that its hash and proof cover. */
export const signedPart = (request) =>
  Object.fromEntries(SIGNED_FIELDS.map((field) => [field, request[field]]));

export const badProof = (why, details) => new Refusal('bad_proof', why, details);

function unchanged({ permit, request }) {
  const afterColleagueClosed =
    request.step === 'close' && permit.state === 'handback' && request.epoch === permit.epoch - 1;
  const hashes = [permit.contentHash, contentToSign(permit, request.step).contentHash];
  return (request.epoch === permit.epoch || afterColleagueClosed) && hashes.includes(request.contentHash)
    ? null
    : permitChanged();
}

function plausibleTime({ permit, request, at, now }) {
  const notBefore = APPROVAL_STEPS.includes(request.step) ? permit.submittedAt : permit.approvedAt;
  return request.queued ? clockRefusal({ at, now, notBefore }) : null;
}

function mayWitness(context) {
  const { permit, request } = context;
  const { witnessFor } = request.declared;
  if (!witnessFor) return null;
  if (request.step !== 'accept') return badProof('Only an acceptance can be witnessed for someone else.');
  return (
    proxyRefusal(context, witnessFor) ??
    (permit.performerIds.includes(witnessFor)
      ? null
      : new Refusal('not_listed', 'That person is not a performer on this permit.'))
  );
}

const allowedNow = (context) => actionRefusal(`sign_${context.request.step}`, context);

export const deviceRefusal = ({ rooted }) =>
  rooted
    ? new Refusal('device_untrusted', 'A rooted or jailbroken device cannot sign. Use another device.')
    : null;

function madeInPerson({ permit, user, request }) {
  if (request.userId !== user.id) return badProof('This signature was made for another person.');
  if (!request.biometricOk)
    return badProof('The biometric check did not pass, so the signature does not count.');
  return request.statement === permit.statements[request.step]
    ? null
    : badProof('The signed statement is not the one that this step calls for.');
}

function everyoneOut(permit, confirmedOut = []) {
  const present = openCheckIns(permit).filter(({ userId }) => !confirmedOut.includes(userId));
  return present.length === 0
    ? null
    : new Refusal(
        'people_present',
        `Still checked in: ${inWords(present.map(({ name }) => name))}. Confirm that each has left.`,
        { userIds: present.map(({ userId }) => userId) },
      );
}

/** What the signer must have entered on the sheet for this step. */
export function declarationRefusal(permit, { step, declared }) {
  if (step === 'area') return acknowledgementRefusal(permit, declared.conflicts);
  if (step === 'handback') return everyoneOut(permit, declared.confirmedOut);
  return step === 'close' && !declared.note?.trim()
    ? Refusal.ofField('incomplete', 'note', 'Write a note of the work done, or of how it was left safe.')
    : null;
}

const CHECKS_IN_ORDER = [
  unchanged,
  plausibleTime,
  mayWitness,
  allowedNow,
  ({ request }) => deviceRefusal(request),
  ({ request }) => strokesRefusal(request.strokes),
  madeInPerson,
  ({ permit, request }) => declarationRefusal(permit, request),
];

/** Every check on a signature but the cryptographic proof, which only the server can make. */
export function signatureRefusal(context) {
  const { request, user, now } = context;
  return firstRefusal(CHECKS_IN_ORDER, {
    ...context,
    at: judgedAt(request, request.signedAt, now),
    forUserId: request.declared.witnessFor ?? user.id,
  });
}
