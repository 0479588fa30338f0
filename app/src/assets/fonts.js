import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { font } from './theme/metrics';

export default {
  [font.regular]: Inter_400Regular,
  [font.semibold]: Inter_600SemiBold,
  [font.bold]: Inter_700Bold,
  ...Ionicons.font,
};
