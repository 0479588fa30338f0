import { StyleSheet, View } from 'react-native';

/** The browser runs a transition by itself, so it stays smooth while the next screen is being built. */
export default function Slider({ vertical, offset, style }) {
  const transform = [vertical ? { translateY: offset } : { translateX: offset }];
  return <View style={[style, styles.springy, { transform }]} />;
}

const styles = StyleSheet.create({
  springy: {
    transitionProperty: 'transform',
    transitionDuration: '320ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.25, 0.5, 1)',
  },
});
