import { Vibration } from 'react-native';

const THREE_BUZZES = [0, 400, 200, 400, 200, 400];

export default function callAttention() {
  Vibration.vibrate(THREE_BUZZES);
}
