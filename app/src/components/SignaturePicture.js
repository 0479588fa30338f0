import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import useTheme from '../assets/theme/useTheme';

const PEN_WIDTH = 1.5;

export default function SignaturePicture({ picture, width = 88, height = 40, label = 'Signature' }) {
  const { colours } = useTheme();
  const pen = PEN_WIDTH * Math.max(picture.width / width, picture.height / height);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={width}
        height={height}
        viewBox={[-pen, -pen, picture.width + 2 * pen, picture.height + 2 * pen].join(' ')}
      >
        <Path
          d={picture.path}
          fill="none"
          stroke={colours.ink}
          strokeWidth={pen}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
