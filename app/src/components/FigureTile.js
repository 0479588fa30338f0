import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useWide from '../hooks/ui/useWide';
import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';

export default function FigureTile({ icon, tone = 'brand', label, value, onPress, selected }) {
  const { tones } = useTheme();
  const wide = useWide();
  return (
    <Card
      label={`${label}: ${value}`}
      aria-pressed={selected}
      onPress={onPress}
      style={[
        styles.tile,
        wide && styles.wide,
        selected && { borderColor: tones[tone].fg, backgroundColor: tones[tone].bg },
      ]}
    >
      <IconBadge name={icon} tone={tone} size={wide ? 44 : 28} />
      <View>
        <AppText
          variant="label"
          tone="muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={!wide && styles.tight}
        >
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
  tile: { flex: 1, padding: space.sm, gap: space.xs },
  wide: { flexDirection: 'row', alignItems: 'center', padding: space.lg, gap: space.md },
  tight: { fontSize: 12, letterSpacing: -0.2 },
});
