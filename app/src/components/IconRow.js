import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import AppText from './AppText';
import IconBadge from './IconBadge';
import Prose from './Prose';

export default function IconRow({ icon, tone, label, right, numberOfLines, children }) {
  return (
    <View style={styles.row}>
      <IconBadge name={icon} tone={tone} />
      <View style={styles.text}>
        {label ? (
          <AppText variant="label" tone="muted">
            {label}
          </AppText>
        ) : null}
        <Prose numberOfLines={numberOfLines}>{children}</Prose>
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm + 2 },
  text: { flex: 1, minHeight: 28, justifyContent: 'center' },
});
