import * as Device from 'expo-device';

export default function deviceLabel() {
  return Device.modelName ?? 'Phone';
}
