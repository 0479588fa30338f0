import { StyleSheet } from 'react-native';
import { space } from '../../assets/theme/metrics';
import AppText from '../AppText';
import TextField from '../TextField';

export default function NumberField({ unit, decimal, ...field }) {
  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      right={
        unit && (
          <AppText tone="muted" style={styles.unit}>
            {unit}
          </AppText>
        )
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingHorizontal: space.md } });
