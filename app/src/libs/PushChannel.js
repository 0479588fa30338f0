import { Platform } from 'react-native';
import devices from '../api/devices';
import { deviceId } from './device';

const listeners = new Set();

/** The local push channel: the poll hands it whatever is new for the person signed in. */
export default {
  async register(userId) {
    const pushHandle = `local:${userId}:${await deviceId()}`;
    await devices.register({ pushHandle, platform: Platform.OS });
    return pushHandle;
  },

  onAlert(callback) {
    listeners.add(callback);
    return () => listeners.delete(callback);
  },

  deliver(alert) {
    listeners.forEach((listener) => listener(alert));
  },
};
