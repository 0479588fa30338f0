import Svg, { Path } from 'react-native-svg';
import useTheme from '../assets/theme/useTheme';

export default function BrandMark({ size = 32 }) {
  const { colours } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d="M50 5C62 13 75 17 89 18V48C89 71 73 87 50 96C27 87 11 71 11 48V18C25 17 38 13 50 5Z"
        fill={colours.accent}
      />
      <Path
        d="M31 51L45 65L70 36"
        fill="none"
        stroke={colours.onFill}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
