import { Linking } from 'react-native';

export default function call(phone) {
  return Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
