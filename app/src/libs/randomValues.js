import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and @noble/curves looks for it as it loads.
globalThis.crypto ??= {};
globalThis.crypto.getRandomValues ??= getRandomValues;
