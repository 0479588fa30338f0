import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import signingKeys from '../api/signingKeys';
import { createKeyPair, signHash } from './crypto';
import DeviceFault from './DeviceFault';

const guarded = (slot, authenticationPrompt) => ({
  // Android keeps one keystore entry per service, and changed biometrics void that entry.
  keychainService: `work-permit.signing.${slot}`,
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt,
});

function refuseBiometrics() {
  throw new DeviceFault('biometrics_failed', 'Your fingerprint or face was not confirmed. Try again.');
}

async function requireStrongBiometrics() {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level !== LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG) {
    throw new DeviceFault(
      'biometrics_missing',
      'Signing needs a fingerprint or secure face unlock. Add one in this phone’s Settings, then try again.',
    );
  }
}

async function enrol({ slot, deviceId, label }) {
  const prompt = 'Set up signing on this phone';
  await requireStrongBiometrics();
  // Android asks when a guarded item is written. iOS asks only when one is read.
  if (Platform.OS === 'ios') {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: prompt,
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    if (!success) refuseBiometrics();
  }
  const { secret, publicKey } = createKeyPair();
  await SecureStore.deleteItemAsync(slot, guarded(slot));
  await SecureStore.setItemAsync(slot, secret, guarded(slot, prompt)).catch(refuseBiometrics);
  const { id } = await signingKeys.enrol({ deviceId, publicKey, label });
  return { id, deviceId, slot };
}

async function sign({ slot }, hash, prompt) {
  await requireStrongBiometrics();
  // Reading the key is what shows the prompt, so there is one per signature.
  const secret = await SecureStore.getItemAsync(slot, guarded(slot, prompt)).catch(refuseBiometrics);
  if (!secret) {
    throw new DeviceFault(
      'key_lost',
      'The fingerprints or face on this phone have changed, so signing must be set up again.',
    );
  }
  return { proof: signHash(hash, secret) };
}

/** Signs with a P-256 key that the phone's secure store gives up only to strong biometrics. */
export default { method: 'device_biometrics', enrol, sign };
