import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useCramped from '../hooks/ui/useCramped';
import useWide from '../hooks/ui/useWide';
import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';

export default function FigureTile({ icon, tone = 'brand', label, value, onPress, selected }) {
  const { tones } = useTheme();
  const wide = useWide();
  const cramped = useCramped();
  return (
    <Card
      label={`${label}: ${value}`}
      aria-pressed={selected}
      onPress={onPress}
      style={[
        styles.tile,
        wide && styles.wide,
        cramped && styles.paired,
        selected && { borderColor: tones[tone].fg, backgroundColor: tones[tone].bg },
      ]}
    >
      <IconBadge name={icon} tone={tone} size={wide ? 44 : 28} />
      <View style={styles.text}>
        <AppText variant="label" tone="muted" style={!wide && styles.tight}>
          {label}
        </AppText>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 0, padding: space.sm, gap: space.xs },
  wide: { flexDirection: 'row', alignItems: 'center', padding: space.lg, gap: space.md },
  paired: { flexBasis: '40%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
  tight: { fontSize: 12, letterSpacing: -0.2 },
});
