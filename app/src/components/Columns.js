import { StyleSheet, View } from 'react-native';
import { layout, space } from '../assets/theme/metrics';
import useWide from '../hooks/ui/useWide';

/** Two stacks of cards: side by side on a desk, and one below the other on a phone. */
export default function Columns({ left, right }) {
  const wide = useWide();
  const column = [styles.stack, wide && layout.fill];
  return (
    <View style={wide ? styles.beside : styles.stack}>
      <View style={column}>{left}</View>
      <View style={column}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
});
