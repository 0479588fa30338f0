import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export default {
  read: async (key) => JSON.parse(await SecureStore.getItemAsync(key, OPTIONS)),
  write: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
