import { contentInForce, isWorkable, toMs } from '@work-permit/rules';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { MUST_LEAVE_LOOK, permitLook } from '../../constants/permits';
import { QUEUED } from '../../constants/signing';
import { joinParts } from '../../helpers/text';
import { formatDuration, formatStopwatch } from '../../helpers/time';
import useNow from '../../hooks/sync/useNow';
import usePlantTime from '../../hooks/ui/usePlantTime';
import { asExpected } from '../../redux/overlay';
import AppText from '../AppText';
import Icon from '../Icon';
import StatusPill from '../StatusPill';
import Touchable from '../Touchable';

const QUEUED_LOOK = { label: QUEUED, icon: 'hourglass', tone: 'warning' };
const UNAUTHORISED_LOOK = { label: 'Not authorised', icon: 'warning', tone: 'danger' };

function standing({ permit, myCheckIn, order }) {
  if (myCheckIn?.unauthorised) return UNAUTHORISED_LOOK;
  if (order) return MUST_LEAVE_LOOK;
  return myCheckIn?.unconfirmed ? QUEUED_LOOK : permitLook(permit);
}

/** Only work that may go on has the colour of work. */
function groundOf({ permit, order }, colours) {
  if (order) return colours.heroDanger;
  return isWorkable(asExpected(permit)) && !permit.failedGasTest ? colours.hero : colours.heroIdle;
}

function countdown({ plannedStart, plannedEnd }, now) {
  if (now < toMs(plannedStart)) return `Starts in ${formatDuration(toMs(plannedStart) - now)}`;
  const left = toMs(plannedEnd) - now;
  return left > 0 ? `${formatDuration(left)} left` : `${formatDuration(-left)} past its end`;
}

export default function WorkHero({ presence, onPress }) {
  const { permit, myCheckIn: checkIn } = presence;
  const { colours } = useTheme();
  const time = usePlantTime();
  const now = useNow();
  const content = contentInForce(permit);
  const { type, location, company, plannedStart, plannedEnd } = content;
  const isWithinToday = [plannedStart, plannedEnd].every((instant) => time.day(instant) === 'Today');
  const isTimed = checkIn && !checkIn.unconfirmed && !checkIn.unauthorised;
  const ink = { colour: colours.onHero };

  return (
    <Touchable onPress={onPress} accessibilityHint="Opens the permit" style={styles.touch}>
      <LinearGradient
        colors={groundOf(presence, colours)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.hero}
      >
        <View style={layout.row}>
          <AppText variant="strong" {...ink} style={layout.fill}>
            {joinParts(type.name, location.name)}
          </AppText>
          <Icon name="chevron-forward" {...ink} />
        </View>
        <AppText variant={isTimed || isWithinToday ? 'hero' : 'heading'} {...ink}>
          {isTimed && formatStopwatch(now - toMs(checkIn.inAt))}
          {!isTimed &&
            (isWithinToday
              ? `${time.clock(plannedStart)} – ${time.clock(plannedEnd)}`
              : time.span(plannedStart, plannedEnd))}
        </AppText>
        <AppText variant="small" {...ink}>
          {isTimed
            ? `Checked in at ${time.recent(checkIn.inAt)} · until ${time.recent(plannedEnd)}`
            : joinParts(permit.number, company.name)}
        </AppText>
        {permit.place.allowedTo ? (
          <AppText variant="small" {...ink}>
            {`Work here only from ${permit.place.allowedFrom} to ${permit.place.allowedTo}`}
          </AppText>
        ) : null}
        <View style={styles.foot}>
          <StatusPill {...standing(presence)} />
          <AppText variant="strong" {...ink}>
            {countdown(content, now)}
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
