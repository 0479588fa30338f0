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
          <View style={styles.names}>
            <AppText variant="strong">{title}</AppText>
            {subtitle ? (
              <AppText variant="small" tone="muted">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {pill ? <StatusPill {...pill} /> : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', gap: space.md },
  text: { flex: 1, justifyContent: 'center', gap: space.xs },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
