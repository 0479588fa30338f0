import { toMs } from '@work-permit/rules';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { permitLook } from '../../constants/permits';
import { QUEUED } from '../../constants/signing';
import { joinParts } from '../../helpers/text';
import { formatDuration, formatStopwatch } from '../../helpers/time';
import useNow from '../../hooks/sync/useNow';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Icon from '../Icon';
import StatusPill from '../StatusPill';
import Touchable from '../Touchable';

const QUEUED_LOOK = { label: QUEUED, icon: 'hourglass', tone: 'warning' };
const UNAUTHORISED_LOOK = { label: 'Not authorised', icon: 'warning', tone: 'danger' };

function standing(permit, checkIn) {
  if (checkIn?.unconfirmed) return QUEUED_LOOK;
  return checkIn?.unauthorised ? UNAUTHORISED_LOOK : permitLook(permit);
}

function countdown({ plannedStart, plannedEnd }, now) {
  if (now < toMs(plannedStart)) return `Starts in ${formatDuration(toMs(plannedStart) - now)}`;
  const left = toMs(plannedEnd) - now;
  return left > 0 ? `${formatDuration(left)} left` : `${formatDuration(-left)} past its end`;
}

export default function WorkHero({ permit, checkIn, onPress }) {
  const { colours } = useTheme();
  const time = usePlantTime();
  const now = useNow();
  const { type, location, company } = permit.content;
  const isTimed = checkIn && !checkIn.unconfirmed && !checkIn.unauthorised;
  const ink = { colour: colours.onHero };

  return (
    <Touchable onPress={onPress} accessibilityHint="Opens the permit" style={styles.touch}>
      <LinearGradient colors={colours.hero} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.hero}>
        <View style={layout.row}>
          <AppText variant="strong" {...ink} style={layout.fill}>
            {joinParts(type.name, location.name)}
          </AppText>
          <Icon name="chevron-forward" {...ink} />
        </View>
        <AppText variant="hero" {...ink}>
          {isTimed
            ? formatStopwatch(now - toMs(checkIn.inAt))
            : `${time.clock(permit.plannedStart)} – ${time.clock(permit.plannedEnd)}`}
        </AppText>
        <AppText variant="small" {...ink}>
          {isTimed
            ? `Checked in at ${time.clock(checkIn.inAt)} · until ${time.clock(permit.plannedEnd)}`
            : joinParts(permit.number, company.name)}
        </AppText>
        <View style={styles.foot}>
          <StatusPill {...standing(permit, checkIn)} />
          <AppText variant="strong" {...ink}>
            {countdown(permit, now)}
          </AppText>
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touch: { borderRadius: radius.xl },
  hero: { gap: space.xs, padding: space.lg + space.xs, borderRadius: radius.xl },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: space.sm,
  },
});
