import { StyleSheet, View } from 'react-native';
import { layout, space, TARGET } from '../assets/theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

export default function SectionHeading({ action, children }) {
  return (
    <View style={[layout.row, styles.row]}>
      <AppText role="heading" aria-level={2} variant="label" tone="muted" style={styles.text}>
        {children}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="strong" tone="brand">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.sm },
  text: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    marginVertical: -space.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
