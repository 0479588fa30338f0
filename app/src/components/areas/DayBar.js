import { StyleSheet, View } from 'react-native';
import { radius } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';

/**
 * A permit's stretch of the day: hollow until work starts, and with its overrun in red. `day` holds its bounds, like
 * `now` in epoch milliseconds.
 */
export default function DayBar({ permit, tone, day, now }) {
  const { colours, tones } = useTheme();
  const percent = (ms) => Math.min(100, Math.max(0, (100 * (ms - day.from)) / (day.to - day.from)));
  const stretch = (from, to, { fg, bg }) => ({
    left: `${percent(from)}%`,
    right: `${100 - percent(to)}%`,
    borderColor: fg,
    backgroundColor: permit.startedAt ? fg : bg,
  });
  const [start, end] = [permit.plannedStart, permit.plannedEnd].map(Date.parse);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colours.sunken }]}>
      <View style={[styles.bar, stretch(start, end, tones[tone])]} />
      {permit.startedAt && now > end && <View style={[styles.bar, stretch(end, now, tones.danger)]} />}
      {now >= day.from && now < day.to && (
        <View style={[styles.now, { left: `${percent(now)}%`, backgroundColor: colours.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, borderRadius: radius.pill },
  bar: { position: 'absolute', top: 0, bottom: 0, borderWidth: 2, borderRadius: radius.pill },
  now: { position: 'absolute', top: -4, bottom: -4, width: 2 },
});
