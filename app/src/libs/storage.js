import AsyncStorage from '@react-native-async-storage/async-storage';

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** JSON values on the device, under keys that read like paths. */
export default {
  read: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(key),

  async readUnder(prefix) {
    const texts = await Promise.all((await keysUnder(prefix)).map((key) => AsyncStorage.getItem(key)));
    return texts.filter(Boolean).map((text) => JSON.parse(text));
  },

  async removeUnder(prefix, isKept = () => false) {
    const keys = (await keysUnder(prefix)).filter((key) => !isKept(key));
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  },
};
