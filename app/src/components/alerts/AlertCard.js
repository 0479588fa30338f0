import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { ALERT_KIND_LOOK, ALERT_STATE_LOOK, SEVERITY_LOOK } from '../../constants/alerts';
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
  const { label } = ALERT_KIND_LOOK[alert.kind];
  const resolved = alert.state === 'resolved';
  const state = ALERT_STATE_LOOK[alert.state];
  const can = (action) => alert.actions.includes(action);

  return (
    <Card
      role="group"
      label={`${label} alert`}
      title={label}
      subtitle={joinParts(
        !resolved && state.label,
        time.recent(alert.createdAt),
        alert.count > 1 && `${alert.count} times`,
      )}
      right={<StatusPill {...(resolved ? state : SEVERITY_LOOK[alert.severity])} />}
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
      {alert.acknowledgedAt && (
        <IconRow
          icon="chatbubble-ellipses"
          tone="info"
          label={joinParts(alert.acknowledgedByName, time.recent(alert.acknowledgedAt))}
        >
          {alert.note}
        </IconRow>
      )}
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
          {can('acknowledge') && <Button small icon="eye" label="Acknowledge" onPress={acknowledge} />}
          {can('resolve') && (
            <Button
              small
              kind={can('acknowledge') ? 'outlined' : 'filled'}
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
