import { StyleSheet, View } from 'react-native';
import { font, space } from '../assets/theme/metrics';
import { formatDuration, formatStopwatch } from '../helpers/time';
import useNow from '../hooks/sync/useNow';
import AppText from './AppText';
import ProgressBar from './ProgressBar';

export default function WorkProgress({ startedAt, plannedStart, plannedEnd, tone = 'success' }) {
  const now = useNow();
  const start = Date.parse(startedAt ?? plannedStart);
  const end = Date.parse(plannedEnd);
  const over = now >= end;
  const shownTone = over ? 'danger' : tone;
  const percent = over ? 100 : Math.max(1, Math.round((100 * (now - start)) / (end - start)));

  return (
    <View style={styles.progress}>
      <ProgressBar percent={percent} tone={shownTone} />
      <View style={styles.times}>
        <AppText role="timer" variant="small" tone="muted" style={styles.elapsed}>
          {formatStopwatch(now - start)} elapsed
        </AppText>
        <AppText variant="small" tone={shownTone} style={styles.left}>
          {formatDuration(Math.abs(end - now))} {over ? 'over' : 'left'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  elapsed: { fontVariant: ['tabular-nums'] },
  left: { fontFamily: font.semibold },
});
