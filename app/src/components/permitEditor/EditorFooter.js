import { eligibilityRefusal, forbidsBoth } from '@work-permit/rules';
import { StyleSheet, View } from 'react-native';
import { isNoAnswer } from '../../api/errors';
import { layout, space } from '../../assets/theme/metrics';
import useWide from '../../hooks/ui/useWide';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import UploadProgress from '../files/UploadProgress';

/** Someone else may put right what Submit was refused for, so that is read from the live `facts`. */
function obstacleOf(failure, { shortfalls, problems }) {
  if (failure?.details?.shortfalls) return eligibilityRefusal(shortfalls);
  return failure?.code === 'no_signer' ? problems.find(({ code }) => code === failure.code) : failure;
}

/** The conflicts themselves may be scrolled out of sight. */
function ConflictLine({ conflicts }) {
  if (conflicts.length === 0) return null;
  const blocks = conflicts.filter(forbidsBoth);
  const [{ number, typeName, nearness }] = [...blocks, ...conflicts];
  const others = conflicts.length > 1 ? `, and conflicts with ${conflicts.length - 1} more` : '';
  return (
    <AppText role="status" variant="small" tone={blocks.length > 0 ? 'danger' : 'warning'} numberOfLines={3}>
      {`${blocks.length > 0 ? 'Cannot run with' : 'Conflicts with'} ${number} (${typeName} ${nearness})${others}.`}
    </AppText>
  );
}

function whereaboutsOf({ dirty, failure }, permit) {
  if (dirty) return 'What you typed is kept on this device.';
  if (permit && permit.state !== 'draft') return `${permit.number} is no longer a draft.`;
  return isNoAnswer(failure)
    ? 'No answer came, so this may have gone through.'
    : 'The draft is saved, but not submitted.';
}

function Status({ form, facts, permit }) {
  const { dirty, failure } = form;
  const wide = useWide();
  const obstacle = obstacleOf(failure, facts);
  if (!obstacle && !(dirty && wide)) return null;
  const whereabouts = whereaboutsOf(form, permit);
  return (
    <AppText role="status" variant="small" tone={obstacle ? 'danger' : 'muted'} numberOfLines={4}>
      {obstacle ? `${whereabouts} ${obstacle.message}` : whereabouts}
    </AppText>
  );
}

export default function EditorFooter({ form, facts, isIssuer, permit }) {
  const wide = useWide();
  const isNew = !permit;
  const main = wide && styles.deskMain;
  const notes = (
    <>
      <ConflictLine conflicts={facts.conflicts} />
      <Status form={form} facts={facts} permit={permit} />
      <UploadProgress uploads={form.uploads} />
    </>
  );
  return (
    <View style={wide ? [layout.row, styles.desk] : styles.phone}>
      {wide ? <View style={layout.fill}>{notes}</View> : notes}
      {isIssuer ? (
        <ButtonRow>
          <Button
            kind="outlined"
            label="Save draft"
            busy={form.sending === 'save'}
            disabled={form.sending === 'submit'}
            onPress={() => form.save('Draft saved')}
          />
          <Button
            icon="send"
            label="Submit"
            busy={form.sending === 'submit'}
            disabled={form.sending === 'save'}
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
