import './randomValues';
import { p256 } from '@noble/curves/nist.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/curves/utils.js';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

// The DER that comes before the uncompressed point in every P-256 SubjectPublicKeyInfo.
const SPKI_PREFIX = hexToBytes('3059301306072a8648ce3d020106082a8648ce3d030107034200');

const toBase64 = (bytes) => btoa(String.fromCharCode(...bytes));

// Browsers offer randomUUID over HTTPS only, and a screen that only watches the board may not have that.
export const newId = () => bytesToHex(getRandomValues(new Uint8Array(16)));

export const sha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

export function createKeyPair() {
  const secret = p256.utils.randomSecretKey();
  const point = p256.getPublicKey(secret, false);
  return { secret: bytesToHex(secret), publicKey: toBase64(concatBytes(SPKI_PREFIX, point)) };
}

export const signHash = (hash, secret) =>
  toBase64(p256.sign(hexToBytes(hash), hexToBytes(secret), { prehash: false }));
