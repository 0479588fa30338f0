import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { layout, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { plural } from '../../helpers/text';
import { formatDate } from '../../helpers/time';
import useCramped from '../../hooks/ui/useCramped';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

const TALLEST = 96;
const STUB = 3;

const sumOf = (weeks, name) => weeks.reduce((sum, week) => sum + week[name], 0);
const rounded = (hours) => (hours < 10 ? Number(hours.toFixed(1)) : Math.round(hours));

function Week({ week, most }) {
  const { colours } = useTheme();
  const cramped = useCramped();
  const { from, hours, alerts } = week;
  const height = hours > 0 ? Math.max(STUB, (hours / most) * TALLEST) : STUB;
  return (
    <View
      accessible
      role="img"
      aria-label={`Week of ${formatDate(from)}: ${plural(rounded(hours), 'hour')}, ${plural(alerts, 'alert')}`}
      style={[styles.week, cramped && styles.fourToALine]}
    >
      <View style={styles.plot}>
        {hours > 0 && <AppText variant="label">{rounded(hours)}</AppText>}
        <Svg width="70%" height={height}>
          <Rect
            width="100%"
            height={height}
            rx={Math.min(6, height / 2)}
            fill={hours > 0 ? colours.accent : colours.border}
          />
        </Svg>
      </View>
      <AppText variant="label" tone="muted" center>
        {dayjs(from).format('D\nMMM')}
      </AppText>
      {alerts > 0 && (
        <View style={styles.alerts}>
          <Icon name="warning" tone="danger" size={13} />
          <AppText variant="label" tone="danger">
            {alerts}
          </AppText>
        </View>
      )}
    </View>
  );
}

export default function WeeksChart({ weeks }) {
  const most = Math.max(...weeks.map(({ hours }) => hours));
  const totals = `${plural(rounded(sumOf(weeks, 'hours')), 'hour')} and ${plural(sumOf(weeks, 'alerts'), 'alert')}`;
  return (
    <Card
      title="Hours and alerts by week"
      subtitle={`${totals} in ${weeks.length} weeks`}
      style={styles.card}
    >
      <View style={[layout.row, styles.weeks]}>
        {weeks.map((week) => (
          <Week key={week.from} week={week} most={most} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm },
  weeks: { flexWrap: 'wrap', alignItems: 'flex-start', gap: 0 },
  week: { flexGrow: 1, flexBasis: 0, alignItems: 'center', gap: space.xs },
  fourToALine: { flexGrow: 0, flexBasis: '25%' },
  plot: {
    alignSelf: 'stretch',
    height: TALLEST + space.xxl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  alerts: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
