import { hexToBytes } from '@noble/curves/utils.js';
import { bufferToBase64URLString, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import signingKeys from '../api/signingKeys';
import DeviceFault from './DeviceFault';

function refusePasskey() {
  throw new DeviceFault(
    'biometrics_failed',
    window.isSecureContext
      ? 'Your passkey was not confirmed. Try again.'
      : 'A browser offers passkeys only over HTTPS, so ask your administrator for that address.',
  );
}

async function enrol({ deviceId, label }) {
  const optionsJSON = await signingKeys.passkeyOptions();
  const response = await startRegistration({ optionsJSON }).catch(refusePasskey);
  const { id, credentialId } = await signingKeys.enrolPasskey({ deviceId, label, response });
  return { id, deviceId, credentialId, rpId: optionsJSON.rp.id };
}

async function sign({ credentialId, rpId }, hash) {
  const { response } = await startAuthentication({
    optionsJSON: {
      rpId,
      challenge: bufferToBase64URLString(hexToBytes(hash)),
      allowCredentials: [{ id: credentialId, type: 'public-key' }],
      userVerification: 'required',
    },
  }).catch(refusePasskey);
  const { signature, authenticatorData, clientDataJSON } = response;
  return { proof: signature, passkey: { credentialId, authenticatorData, clientDataJSON } };
}

/** Signs with a passkey. The hash is the challenge, so it works with no connection. */
export default { method: 'passkey', enrol, sign };
