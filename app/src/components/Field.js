import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

export default function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
      ) : null}
      {children}
      {error || hint ? (
        <AppText role={error ? 'alert' : undefined} variant="small" tone={error ? 'danger' : 'muted'}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, label: { fontSize: 14 } });
