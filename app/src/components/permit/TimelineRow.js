import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';

/** One stop on a line that runs down a card. */
export default function TimelineRow({ icon, tone, title, lines, note, right, last }) {
  const { colours } = useTheme();
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <Icon name={icon} tone={tone} size={22} />
        {!last && <View style={[styles.line, { backgroundColor: colours.border }]} />}
      </View>
      <View style={[layout.fill, !last && styles.spaced]}>
        <AppText variant="strong">{title}</AppText>
        {lines.filter(Boolean).map((line) => (
          <AppText key={line} variant="small" tone="muted">
            {line}
          </AppText>
        ))}
        {note ? <AppText variant="small">“{note}”</AppText> : null}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1 },
  spaced: { paddingBottom: space.md },
});
