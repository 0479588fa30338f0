import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import StatusPill from '../StatusPill';

/** A record in a list. Its pill drops below the name where the two don't fit side by side. */
export default function RecordLine({ icon, tone, title, subtitle, pill, children }) {
  return (
    <View style={styles.line}>
      <IconBadge name={icon} tone={tone} size={36} />
      <View style={styles.text}>
        <View style={styles.head}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {pill ? <StatusPill {...pill} /> : null}
        </View>
        {subtitle ? (
          <AppText variant="small" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', gap: space.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
