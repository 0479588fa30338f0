import * as Device from 'expo-device';
import { newId } from './crypto';
import storage from './storage';

export async function deviceId() {
  const known = await storage.read('device-id');
  if (known) return known;
  const id = newId();
  await storage.write('device-id', id);
  return id;
}

export const isRooted = () => Device.isRootedExperimentalAsync();
