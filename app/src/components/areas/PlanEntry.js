import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { permitLook } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import useCramped from '../../hooks/ui/useCramped';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Card from '../Card';
import StatusPill from '../StatusPill';

const CONFLICT_LOOK = {
  block: { words: 'Cannot run with', tone: 'danger' },
  overridden: { words: 'Allowed alongside', tone: 'warning' },
  warn: { words: 'Conflicts with', tone: 'warning' },
};
const QUARTERS = [0, 0.25, 0.5, 0.75, 1];
const HALVES = [0, 0.5, 1];

/** One permit on the day's time line. `day` holds its bounds and `now`, in epoch milliseconds. */
export default function PlanEntry({ permit, day, now }) {
  const navigation = useNavigation();
  const { colours, tones } = useTheme();
  const time = usePlantTime();
  const marks = useCramped() ? HALVES : QUARTERS;
  const look = permitLook(permit);
  const length = day.to - day.from;
  const percent = (ms) => Math.min(100, Math.max(0, (100 * (ms - day.from)) / length));
  const stretch = (from, to, tone) => ({
    left: `${percent(from)}%`,
    right: `${100 - percent(to)}%`,
    backgroundColor: tones[tone].fg,
  });
  const [start, end] = [permit.plannedStart, permit.plannedEnd].map(Date.parse);

  return (
    <Card
      title={permit.locationName}
      subtitle={joinParts(permit.typeName, permit.number, permit.companyName)}
      right={<StatusPill {...look} />}
      onPress={permit.own ? () => navigation.navigate('Permit', { id: permit.id }) : undefined}
    >
      <AppText variant="strong">{time.span(permit.plannedStart, permit.plannedEnd)}</AppText>
      <View aria-hidden style={styles.line}>
        <View style={[styles.track, { backgroundColor: colours.sunken }]}>
          <View style={[styles.bar, stretch(start, end, look.tone)]} />
          {permit.startedAt && now > end && <View style={[styles.bar, stretch(end, now, 'danger')]} />}
          {now >= day.from && now < day.to && (
            <View style={[styles.now, { left: `${percent(now)}%`, backgroundColor: colours.text }]} />
          )}
        </View>
        <View style={styles.hours}>
          {marks.map((share) => (
            <AppText key={share} variant="label" tone="muted">
              {time.clock(day.from + share * length)}
            </AppText>
          ))}
        </View>
      </View>
      {permit.conflicts.map(({ permitId, number, level, overridden }) => {
        const { tone, words } = CONFLICT_LOOK[overridden ? 'overridden' : level];
        return <StatusPill key={permitId} icon="git-compare" tone={tone} label={`${words} ${number}`} />;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6 },
  track: { height: 12, borderRadius: radius.pill },
  bar: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.pill },
  now: { position: 'absolute', top: -4, bottom: -4, width: 2 },
  hours: { flexDirection: 'row', justifyContent: 'space-between' },
});
