import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';

export default function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
