import Ionicons from '@expo/vector-icons/Ionicons';
import useTheme from '../assets/theme/useTheme';

export default function Icon({ name, size = 20, tone, colour, style }) {
  const { colours, tones } = useTheme();
  const color = colour ?? (tone === 'muted' ? colours.muted : (tones[tone]?.fg ?? colours.text));
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
