import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

const SPRING = { damping: 22, stiffness: 260, mass: 0.9 };

/** A shape that springs to its `offset`. */
export default function Slider({ vertical, offset, style }) {
  const sliding = useAnimatedStyle(() => {
    const sprung = withSpring(offset, SPRING);
    return { transform: [vertical ? { translateY: sprung } : { translateX: sprung }] };
  }, [vertical, offset]);
  return <Animated.View style={[style, sliding]} />;
}
