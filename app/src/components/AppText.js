import { Text } from 'react-native';
import { type } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';

export default function AppText({ variant = 'body', tone, colour, center, style, ...props }) {
  const { colours, tones } = useTheme();
  const color = colour ?? (tone === 'muted' ? colours.muted : (tones[tone]?.fg ?? colours.text));
  return <Text style={[type[variant], { color }, center && { textAlign: 'center' }, style]} {...props} />;
}
