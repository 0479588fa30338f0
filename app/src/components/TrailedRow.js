import { StyleSheet, View } from 'react-native';
import { layout, space } from '../assets/theme/metrics';
import useTextScale from '../hooks/ui/useTextScale';

/** A row with controls at its end, which drop below it when they would leave it under `least` points. */
export default function TrailedRow({ least, trailing, style, children, ...props }) {
  const flexBasis = least * useTextScale();
  return (
    <View style={[styles.row, style]} {...props}>
      <View style={[layout.row, styles.main, { flexBasis }]}>{children}</View>
      {trailing ? <View style={styles.row}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  main: { flexGrow: 1, flexShrink: 1, gap: space.md },
});
