import { badProof, hasRole, Refusal, toIso } from '#rules';
import { found } from '../access/visibility.js';
import { insertRecord, updateRecord } from '../db/rows.js';
import { readPublicKey, webAuthn } from './proof.js';

// ES256 first. RS256 is for authenticators that offer nothing else, as Windows Hello does on many computers.
const PASSKEY_ALGORITHMS = [-7, -257];

export const keysInUse = (db, userId) => db('signingKeys').where({ userId, revokedAt: null });

function requireBrowserSigning(plant) {
  if (!plant.settings.browserSigning) {
    throw new Refusal(
      'device_untrusted',
      'This plant does not accept signatures made in a browser. Sign in the phone app.',
    );
  }
}

/** The key that a signature claims to be made with. */
export async function keyFor({ db, user, plant }, { deviceId, passkey }) {
  if (passkey) requireBrowserSigning(plant);
  const key = await keysInUse(db, user.id)
    .where(passkey ? { credentialId: passkey.credentialId } : { deviceId, credentialId: null })
    .first();
  if (!key)
    throw badProof('This device is not set up for signing, or its key was revoked. Set it up again.', {
      enrol: true,
    });
  return key;
}

/** A revoked key signs nothing new, and is kept so that its old signatures still verify. */
export async function revokeKeys(tx, keys) {
  const revoked = await keys.update({ revokedAt: toIso(tx.now) }).returning('id');
  for (const { id } of revoked) tx.audit('signing_key.revoked', { subjectId: id });
}

export async function revokeKey(tx, id) {
  const key = await tx.db('signingKeys').where({ id }).first();
  const { userId } = found(
    key && (key.userId === tx.user.id || hasRole(tx.user, 'administrator')) ? key : null,
    'key',
  );
  await revokeKeys(tx, keysInUse(tx.db, userId).where({ id }));
  return tx.db('signingKeys').where({ id }).first();
}

async function addKey(tx, fields) {
  const key = await insertRecord(tx.db, 'signingKeys', {
    ...fields,
    userId: tx.user.id,
    createdAt: toIso(tx.now),
  });
  const { id, deviceId, method, publicKey } = key;
  tx.audit('signing_key.enrolled', { subjectId: id, deviceId, method, publicKey });
  return key;
}

export async function enrolDeviceKey(tx, { simulated, ...key }, { standIn }) {
  if (simulated && !standIn)
    throw new Refusal('device_untrusted', 'Simulated biometrics exist only in the demo.');
  if (!readPublicKey(key.publicKey)) {
    throw Refusal.ofField('malformed', 'publicKey', 'Public key must be a P-256 key in base64 SPKI.');
  }
  await revokeKeys(tx, keysInUse(tx.db, tx.user.id).where({ deviceId: key.deviceId, credentialId: null }));
  return addKey(tx, { ...key, method: simulated ? 'simulated' : 'device_biometrics' });
}

export async function offerPasskey({ db, user, plant }, { session, origin }) {
  requireBrowserSigning(plant);
  const { generateRegistrationOptions } = await webAuthn();
  const options = await generateRegistrationOptions({
    rpName: plant.name,
    rpID: new URL(origin).hostname,
    userName: user.email ?? user.name,
    userDisplayName: user.name,
    authenticatorSelection: { residentKey: 'discouraged', userVerification: 'required' },
    supportedAlgorithmIDs: PASSKEY_ALGORITHMS,
  });
  await updateRecord(db, 'sessions', session.id, { passkeyChallenge: options.challenge });
  return options;
}

export async function enrolPasskey(tx, { response, ...key }, { session, origin }) {
  requireBrowserSigning(tx.plant);
  const { passkeyChallenge } = await tx.db('sessions').where({ id: session.id }).first();
  const { verifyRegistrationResponse } = await webAuthn();
  const { registrationInfo } = await verifyRegistrationResponse({
    response,
    expectedChallenge: (challenge) => Boolean(challenge) && challenge === passkeyChallenge,
    expectedOrigin: origin,
    expectedRPID: new URL(origin).hostname,
    requireUserVerification: true,
    supportedAlgorithmIDs: PASSKEY_ALGORITHMS,
  }).catch(() => ({}));
  if (!registrationInfo) throw badProof('The passkey could not be confirmed. Try again.');

  await updateRecord(tx.db, 'sessions', session.id, { passkeyChallenge: null });
  const { id: credentialId, publicKey } = registrationInfo.credential;
  return addKey(tx, {
    ...key,
    method: 'passkey',
    credentialId,
    origin,
    publicKey: Buffer.from(publicKey).toString('base64'),
  });
}
