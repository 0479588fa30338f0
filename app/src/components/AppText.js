import { Text } from 'react-native';
import { type } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import enlarged from '../libs/enlarged';

export default function AppText({ variant = 'body', tone, colour, center, style, ...props }) {
  const { colours, tones } = useTheme();
  const color = colour ?? (tone === 'muted' ? colours.muted : (tones[tone]?.fg ?? colours.text));
  const styles = [type[variant], { color }, center && { textAlign: 'center' }, style];
  return <Text style={enlarged(styles, props.maxFontSizeMultiplier)} {...props} />;
}
