import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import { QUEUED } from '../../constants/signing';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Button from '../Button';
import IconBadge from '../IconBadge';
import TrailedRow from '../TrailedRow';

const queued = (what) => ({ icon: 'hourglass', tone: 'warning', text: `${what}: ${QUEUED.toLowerCase()}` });
const stopped = (text) => ({ icon: 'warning', tone: 'danger', text });

function standing(member, time) {
  const { checkIn, whyLeave, accepted, refusal, bar } = member;
  if (checkIn?.unauthorised) return stopped('Inside, but not authorised');
  if (whyLeave) return stopped(`Inside, and must leave. ${whyLeave}`);
  if (checkIn?.unconfirmed) return queued('Check-in');
  if (checkIn) return { icon: 'construct', tone: 'success', text: `In since ${time.recent(checkIn.inAt)}` };
  if (refusal ?? bar) return stopped(refusal ?? bar);
  if (member.checkOutUnconfirmed) return queued('Check-out');
  if (member.acceptanceUnconfirmed) return queued('Signature');
  return accepted
    ? { icon: 'checkmark', tone: 'info', text: 'Accepted, not inside' }
    : { icon: 'create', tone: 'neutral', text: 'Has not accepted' };
}

export default function CrewRow({ member, disabled, onAccept, onCheckIn, onCheckOut }) {
  const { icon, tone, text } = standing(member, usePlantTime());
  const { name, checkIn, accepted, mayStart } = member;
  const actions = [
    mayStart && !accepted && ['Accept', onAccept],
    mayStart && accepted && ['Check in', onCheckIn],
    checkIn && ['Check out', onCheckOut],
  ].filter(Boolean);
  const buttons = actions.map(([label, onPress]) => (
    <Button
      key={label}
      small
      kind="outlined"
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      disabled={disabled}
      onPress={onPress}
    />
  ));

  return (
    <TrailedRow least={130} trailing={buttons.length > 0 && buttons} style={styles.row}>
      <IconBadge name={icon} tone={tone} />
      <View style={layout.fill}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small" tone={tone}>
          {text}
        </AppText>
      </View>
    </TrailedRow>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg - 2, paddingVertical: space.sm + 2 } });
