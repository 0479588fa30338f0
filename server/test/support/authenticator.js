import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { hashOf } from './signing.js';

const [USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL] = [0x01, 0x04, 0x40];

const sha256 = (data) => createHash('sha256').update(data).digest();
const base64url = (bytes) => Buffer.from(bytes).toString('base64url');

/** A passkey in software, which signs like a device key. A test may change its `origin` and `verifiesUser`. */
export function newPasskey({ origin, verifiesUser = true }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = base64url(credentialId);

  const clientData = (type, challenge) => JSON.stringify({ type, challenge, origin: passkey.origin });
  const authenticatorData = (flags) =>
    Buffer.concat([
      sha256(new URL(passkey.origin).hostname),
      Buffer.from([flags | USER_PRESENT | (passkey.verifiesUser ? USER_VERIFIED : 0), 0, 0, 0, 0]),
    ]);

  function attestedCredential() {
    const { x, y } = publicKey.export({ format: 'jwk' });
    // COSE: an EC2 key for ES256 on P-256, and its point.
    const coseKey = new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const model = Buffer.alloc(16);
    return Buffer.concat([
      model,
      Buffer.from([0, credentialId.length]),
      credentialId,
      isoCBOR.encode(coseKey),
    ]);
  }

  const passkey = {
    origin,
    verifiesUser,
    deviceId: 'office-browser',

    /** The browser's answer to the server's options. */
    create({ challenge }) {
      const attestation = new Map([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', Buffer.concat([authenticatorData(HAS_CREDENTIAL), attestedCredential()])],
      ]);
      const response = {
        clientDataJSON: base64url(clientData('webauthn.create', challenge)),
        attestationObject: base64url(isoCBOR.encode(attestation)),
      };
      return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
    },

    prove(signed) {
      const hash = hashOf(signed);
      const client = clientData('webauthn.get', base64url(Buffer.from(hash, 'hex')));
      const data = authenticatorData(0);
      return {
        hash,
        proof: base64url(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey)),
        passkey: { credentialId: id, authenticatorData: base64url(data), clientDataJSON: base64url(client) },
      };
    },
  };
  return passkey;
}
