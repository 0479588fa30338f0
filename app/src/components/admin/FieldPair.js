import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import useTextScale from '../../hooks/ui/useTextScale';

/** Fields side by side, or one above the other where `least` points each don't fit. */
export default function FieldPair({ least = 220, children }) {
  const flexBasis = least * useTextScale();
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
