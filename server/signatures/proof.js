import { createPublicKey, verify } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { canonicalJson } from '#rules';
import { sha256 } from '../core/hashes.js';

/** It is large, and a plant that signs on phones alone never needs it. */
export const webAuthn = () => import('@simplewebauthn/server');

/** The key in base64 SPKI, or null unless it is a P-256 public key. */
export function readPublicKey(base64) {
  try {
    const key = createPublicKey({ key: Buffer.from(base64, 'base64'), format: 'der', type: 'spki' });
    return key.asymmetricKeyDetails.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}

// Reading a key takes longer than checking a proof with it.
const publicKeys = new LRUCache({ max: 20_000, memoMethod: (base64) => readPublicKey(base64) ?? undefined });

const deviceProofHolds = (key, bytes, { proof }) =>
  verify(
    'sha256',
    bytes,
    { key: publicKeys.memo(key.publicKey), dsaEncoding: 'ieee-p1363' },
    Buffer.from(proof, 'base64'),
  );

async function passkeyProofHolds(key, { hash, proof, passkey }) {
  const { credentialId: id, authenticatorData, clientDataJSON } = passkey;
  const { verifyAuthenticationResponse } = await webAuthn();
  const { verified } = await verifyAuthenticationResponse({
    response: {
      id,
      rawId: id,
      type: 'public-key',
      response: { authenticatorData, clientDataJSON, signature: proof },
    },
    expectedChallenge: Buffer.from(hash, 'hex').toString('base64url'),
    expectedOrigin: key.origin,
    expectedRPID: new URL(key.origin).hostname,
    // Queued signatures arrive out of order, so the authenticator's counter can't be held against them.
    credential: { id, publicKey: Buffer.from(key.publicKey, 'base64'), counter: 0 },
    requireUserVerification: true,
  }).catch(() => ({ verified: false }));
  return verified;
}

/** Whether `hash` is the hash of `signed`, and `proof` was made over it with the key. */
export async function proofHolds(key, signature) {
  const bytes = Buffer.from(canonicalJson(signature.signed));
  if (sha256(bytes) !== signature.hash) return false;
  return key.method === 'passkey'
    ? passkeyProofHolds(key, signature)
    : deviceProofHolds(key, bytes, signature);
}
