import {
  APPROVAL_STEPS,
  badProof,
  CLOCK_SLACK_MS,
  closesEarlierVersion,
  distanceM,
  enforce,
  hasCoordinates,
  judgedAt,
  LIFECYCLE,
  missingSteps,
  openCheckInOf,
  openCheckIns,
  performerName,
  signaturePicture,
  signatureRefusal,
  signedPart,
  signingRole,
  toIso,
  toMs,
} from '#rules';
import { writeOnce } from '../core/receipts.js';
import { insertRecord } from '../db/rows.js';
import { approve, setVersionAside } from '../permits/lifecycle.js';
import { loadPermit } from '../permits/load.js';
import { AUTHORITY_STEPS, indexUserOn } from '../permits/search.js';
import { auditPermit, movePermit } from '../permits/transition.js';
import { doubtfullyEnded } from '../presence/load.js';
import { addCheckOut } from '../presence/visits.js';
import { keyFor } from './keys.js';
import { signatureOf } from './present.js';
import { proofHolds } from './proof.js';

async function afterClose(tx, permit, signature) {
  const { userId } = signature;
  const at = toMs(signature.at);
  const own = openCheckInOf(permit, userId);
  if (at < tx.now) tx.noteLate({ at, userId });
  // A visit that began after a queued sign-off is not ended by it.
  const checkIn = own && toMs(own.inAt) <= at + CLOCK_SLACK_MS ? own : undefined;
  await addCheckOut(tx, { checkIn, permitId: permit.id, userId, at, reason: 'Signed off' });
  if (permit.state !== LIFECYCLE.sign_close.to) {
    await movePermit(tx, permit, {
      event: 'handed_back',
      state: LIFECYCLE.sign_close.to,
      doneAt: signature.at,
    });
  }
}

async function afterHandback(tx, permit) {
  for (const checkIn of [...openCheckIns(permit), ...(await doubtfullyEnded(tx.db, permit.id))]) {
    await addCheckOut(tx, { checkIn, at: tx.now, reason: 'Confirmed out at handback' });
  }
  await movePermit(tx, permit, {
    event: 'closed',
    state: LIFECYCLE.sign_handback.to,
    changes: { closedAt: toIso(tx.now) },
  });
}

async function applyConsequences(tx, permit, signature) {
  const { step } = signature;
  if (AUTHORITY_STEPS.includes(step)) await indexUserOn(tx, permit);
  if (APPROVAL_STEPS.includes(step) && missingSteps(permit).length === 1) await approve(tx, permit);
  if (step === 'close') await afterClose(tx, permit, signature);
  if (step === 'handback') await afterHandback(tx, permit);
}

async function storeSignature(tx, permitId, request) {
  const { user, now } = tx;
  const current = await loadPermit(tx, permitId);
  enforce(signatureRefusal({ ...tx, permit: current, request }));

  const { id, step, declared, hash, proof, passkey, queued } = request;
  const proven = { signed: signedPart(request), hash, proof, passkey };
  const key = await keyFor(tx, request);
  if (!(await proofHolds(key, proven)))
    throw badProof('The signature does not match what was signed. Sign again.');

  const permit =
    step === 'close' && closesEarlierVersion(current) ? await setVersionAside(tx, current) : current;
  const signature = await insertRecord(tx.db, 'signatures', {
    ...proven,
    id,
    permitId,
    version: permit.version,
    step,
    role: signingRole(step, permit, user),
    userId: user.id,
    name: user.name,
    forUserId: declared.witnessFor ?? user.id,
    forName: performerName(permit, declared.witnessFor) ?? user.name,
    declared,
    keyId: key.id,
    method: key.method,
    picture: signaturePicture(request.strokes),
    distanceM: hasCoordinates(request) ? Math.round(distanceM(request, permit.place)) : null,
    queued,
    at: toIso(judgedAt(request, request.signedAt, now)),
    receivedAt: toIso(now),
  });
  auditPermit(tx, 'signature.added', permit, { subjectId: id, step, hash, keyId: key.id });
  tx.touch(permit.locationId);
  await applyConsequences(tx, permit, signature);
  // The receipt keeps only the id, so that the strokes are stored once.
  return { id };
}

export const signPermit = (core, user, permitId, request) =>
  writeOnce(core, user, {
    kind: 'signature',
    request: { ...request, permitId },
    apply: (tx) => storeSignature(tx, permitId, request),
    present: async ({ db }, { id }) => signatureOf(await db('signatures').where({ id }).first()),
  });
