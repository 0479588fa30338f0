import * as mockPhone from './phone';

jest.mock('@react-native-async-storage/async-storage', () => mockPhone.asyncStorage);
jest.mock('expo-crypto', () => mockPhone.crypto);
jest.mock('expo-device', () => mockPhone.device);
jest.mock('expo-local-authentication', () => mockPhone.localAuthentication);
jest.mock('expo-location', () => mockPhone.location);
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-secure-store', () => mockPhone.secureStore);

beforeEach(mockPhone.unboxPhone);
