import { StyleSheet, View } from 'react-native';
import { radius } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';

export default function ProgressBar({ percent, tone, ...props }) {
  const { colours, tones } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colours.sunken }]} {...props}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].fg }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' } });
