import { createHash, randomFillSync } from 'node:crypto';
import { Platform } from 'react-native';

// A phone for the Expo modules to talk to. Jest's automatic mocks give empty digests and zeros for random bytes.

const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export const phone = {};

export function unboxPhone() {
  Object.assign(phone, {
    rooted: false,
    biometrics: 'BIOMETRIC_STRONG',
    fingerMatches: true,
    prompts: 0,
    locationAllowed: true,
    gpsHangs: false,
    fix: null,
    storageFull: false,
    storage: new Map(),
    keychain: new Map(),
  });
}

export function addFingerprint() {
  for (const [key, { guarded }] of phone.keychain) if (guarded) phone.keychain.delete(key);
}

function prompt() {
  phone.prompts += 1;
  return phone.fingerMatches;
}

function unlock() {
  if (!prompt()) throw new Error('User canceled the authentication');
}

function keychainKey(key, { keychainService = '' } = {}) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return `${keychainService}/${key}`;
}

export const secureStore = {
  async setItemAsync(key, value, options) {
    const guarded = Boolean(options?.requireAuthentication);
    if (guarded && Platform.OS === 'android') unlock();
    phone.keychain.set(keychainKey(key, options), { value, guarded });
  },
  async getItemAsync(key, options) {
    const item = phone.keychain.get(keychainKey(key, options));
    if (item?.guarded) unlock();
    return item?.value ?? null;
  },
  async deleteItemAsync(key, options) {
    phone.keychain.delete(keychainKey(key, options));
  },
};

export const localAuthentication = {
  SecurityLevel,
  getEnrolledLevelAsync: async () => SecurityLevel[phone.biometrics],
  authenticateAsync: async () => ({ success: prompt() }),
};

export const location = {
  Accuracy: { Highest: 5 },
  requestForegroundPermissionsAsync: async () => ({ granted: phone.locationAllowed }),
  hasServicesEnabledAsync: async () => true,
  async getCurrentPositionAsync() {
    if (phone.gpsHangs) await new Promise(() => {});
    const { lat, lng, accuracy = 8, mocked, ageMs = 0 } = phone.fix;
    return { coords: { latitude: lat, longitude: lng, accuracy }, mocked, timestamp: Date.now() - ageMs };
  },
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  getRandomValues: (array) => randomFillSync(array),
};

export const device = {
  modelName: 'Test phone',
  isRootedExperimentalAsync: async () => phone.rooted,
};

export const asyncStorage = {
  getItem: async (key) => phone.storage.get(key) ?? null,
  async setItem(key, value) {
    if (phone.storageFull) throw new Error('database or disk is full');
    phone.storage.set(key, value);
  },
  removeItem: async (key) => phone.storage.delete(key),
  // Sorted, as SQLite gives them, so that nothing can lean on the order of writing.
  getAllKeys: async () => [...phone.storage.keys()].sort(),
};
