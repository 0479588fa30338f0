import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import useWide from '../hooks/ui/useWide';

/** Holds `FigureTile`s: on one line, or in pairs when text is large. */
export default function FigureRow({ children }) {
  return <View style={[styles.row, useWide() && styles.wide]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  wide: { gap: space.md },
});
