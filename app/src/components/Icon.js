import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import useTheme from '../assets/theme/useTheme';

function Icon({ name, size = 20, tone, colour, style }) {
  const { colours, tones } = useTheme();
  const color = colour ?? (tone === 'muted' ? colours.muted : (tones[tone]?.fg ?? colours.text));
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}

export default memo(Icon);
