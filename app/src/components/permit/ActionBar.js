import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import useWide from '../../hooks/ui/useWide';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Icon from '../Icon';

/** These end or undo something, so they are never the inviting button. */
const UNDERSTATED = ['new_version', 'suspend'];

// Shortfalls can run to many lines, and the screen lists them already.
const reasonOf = ({ code, message }) =>
  code === 'not_eligible' ? 'Not cleared for this work. What is missing is listed above.' : message;

function OfferButton({ offer, actions, isLead }) {
  const wide = useWide();
  const filled = isLead && !UNDERSTATED.includes(offer.action);
  const outline = offer.danger ? 'dangerOutlined' : 'outlined';
  return (
    <Button
      label={offer.label}
      icon={isLead || wide ? offer.icon : undefined}
      kind={filled ? 'filled' : outline}
      // Someone who tries to start regardless is what an alert is for.
      disabled={Boolean(offer.heldUp) && offer.action !== 'check_in'}
      busy={actions.isBusy(offer)}
      onPress={() => actions.perform(offer)}
      style={isLead && (wide ? styles.deskLead : styles.phoneLead)}
    />
  );
}

/** The next step for this role and state, with the reason if it is held up. */
export default function ActionBar({ actions, onMore }) {
  const wide = useWide();
  const { lead, companion, rest } = actions;
  return (
    <View style={wide ? [layout.row, styles.desk] : styles.phone}>
      {lead?.heldUp && (
        <View role="status" style={[layout.row, wide && layout.fill]}>
          <Icon name="lock-closed" size={16} tone="warning" />
          <AppText variant="small" tone="warning" style={layout.fill}>
            {reasonOf(lead.heldUp)}
          </AppText>
        </View>
      )}
      <ButtonRow style={styles.buttons}>
        {rest.length > 0 && (wide || !lead) && (
          <Button kind="plain" icon="ellipsis-horizontal" label="More actions" onPress={onMore} />
        )}
        {companion && <OfferButton offer={companion} actions={actions} />}
        {lead && <OfferButton isLead offer={lead} actions={actions} />}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { gap: space.sm },
  desk: { justifyContent: 'flex-end', gap: space.xl },
  buttons: { flexShrink: 1 },
  phoneLead: { minWidth: 140 },
  deskLead: { minWidth: 200 },
});
