import * as Device from 'expo-device';

export default function deviceLabel() {
  return Device.osName ? `Browser on ${Device.osName}` : 'Browser';
}
