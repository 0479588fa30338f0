import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import useWide from '../../hooks/ui/useWide';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

function Status({ form }) {
  const wide = useWide();
  const { failure, dirty } = form;
  if (!failure && !(dirty && wide)) return null;
  const whereabouts = dirty
    ? 'What you typed is kept on this device.'
    : 'The draft is saved, but not submitted.';
  return (
    <AppText
      role="status"
      variant="small"
      tone={failure ? 'danger' : 'muted'}
      numberOfLines={4}
      style={wide && layout.fill}
    >
      {failure ? `${whereabouts} ${failure.message}` : whereabouts}
    </AppText>
  );
}

export default function EditorFooter({ form, isIssuer, isNew }) {
  const wide = useWide();
  const main = wide && styles.deskMain;
  return (
    <View style={wide ? [layout.row, styles.desk] : styles.phone}>
      <Status form={form} />
      {isIssuer ? (
        <ButtonRow>
          <Button
            kind="outlined"
            label="Save draft"
            busy={form.sending === 'save'}
            onPress={() => form.save('Draft saved')}
          />
          <Button
            icon="send"
            label="Submit"
            busy={form.sending === 'submit'}
            onPress={form.submit}
            style={main}
          />
        </ButtonRow>
      ) : (
        <Button
          icon="send"
          label={isNew ? 'Send request' : 'Save request'}
          busy={form.busy}
          onPress={() => form.save(isNew ? 'Request sent to the issuers' : 'Request saved')}
          style={main}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { gap: space.sm },
  desk: { justifyContent: 'flex-end', gap: space.xl },
  deskMain: { minWidth: 200 },
});
