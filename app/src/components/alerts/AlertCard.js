import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { ALERT_STATE_LOOK, ENDED_LOOK, SEVERITY_LOOK } from '../../constants/alerts';
import { joinParts } from '../../helpers/text';
import useAlertActions from '../../hooks/alerts/useAlertActions';
import usePlantTime from '../../hooks/ui/usePlantTime';
import useWide from '../../hooks/ui/useWide';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Callout from '../Callout';
import Card from '../Card';
import IconRow from '../IconRow';
import StatusPill from '../StatusPill';
import TextLink from '../TextLink';

export default function AlertCard({ alert, showPlace }) {
  const navigation = useNavigation();
  const time = usePlantTime();
  const wide = useWide();
  const { acknowledge, resolve, resolving } = useAlertActions(alert);
  const resolved = alert.state === 'resolved';
  const state = ALERT_STATE_LOOK[alert.state];
  const standing = alert.endedAt ? ENDED_LOOK : SEVERITY_LOOK[alert.severity];
  const can = (action) => alert.actions.includes(action);

  return (
    <Card
      role="group"
      label={`${alert.title} alert`}
      title={alert.title}
      subtitle={joinParts(
        `Raised ${time.recent(alert.createdAt)}`,
        alert.state === 'open' && state.label,
        alert.state === 'acknowledged' && `${state.label} ${time.recent(alert.acknowledgedAt)}`,
        alert.count > 1 && `${alert.count} times`,
      )}
      right={<StatusPill {...(resolved ? state : standing)} />}
    >
      <AppText>{alert.message}</AppText>
      {showPlace && (
        <View style={styles.links}>
          <TextLink
            icon="location"
            label={alert.locationName}
            onPress={() => navigation.navigate('Location', { id: alert.locationId })}
          />
          {alert.permitNumber && (
            <TextLink
              icon="document-text"
              label={alert.permitNumber}
              onPress={() => navigation.navigate('Permit', { id: alert.permitId })}
            />
          )}
        </View>
      )}
      {alert.notes.map(({ note, byName, at }, index) => (
        <IconRow
          key={index}
          icon="chatbubble-ellipses"
          tone="info"
          label={joinParts(byName, time.recent(at))}
        >
          {note}
        </IconRow>
      ))}
      {resolved && (
        <IconRow icon="checkmark-circle" tone="success">
          {joinParts(
            alert.resolvedByName ? `Resolved by ${alert.resolvedByName}` : 'Resolved by itself',
            time.recent(alert.resolvedAt),
          )}
        </IconRow>
      )}
      {alert.blocked?.resolve && (
        <Callout tone="neutral" icon="lock-closed" title="Can’t be resolved yet">
          {alert.blocked.resolve.message}
        </Callout>
      )}
      {alert.actions.length > 0 && (
        <ButtonRow style={[styles.buttons, wide && styles.trailing]}>
          {can('acknowledge') && (
            <Button
              small
              kind={alert.endedAt ? 'outlined' : 'filled'}
              icon="eye"
              label="Acknowledge"
              onPress={acknowledge}
            />
          )}
          {can('resolve') && (
            <Button
              small
              kind={can('acknowledge') && !alert.endedAt ? 'outlined' : 'filled'}
              icon="checkmark"
              label="Resolve"
              busy={resolving}
              onPress={resolve}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginVertical: -space.sm },
  buttons: { marginTop: space.xs },
  trailing: { alignSelf: 'flex-end' },
});
