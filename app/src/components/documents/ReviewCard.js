import { capitalised } from '@work-permit/rules';
import { expiryLook, scanOf } from '../../helpers/documents';
import { formatDate } from '../../helpers/time';
import { toastSuccess } from '../../helpers/toast';
import usePlantToday from '../../hooks/admin/usePlantToday';
import useServerAction from '../../hooks/server/useServerAction';
import useDialogs from '../../hooks/ui/useDialogs';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import CheckRow from '../CheckRow';
import FileLink from '../files/FileLink';
import IconRow from '../IconRow';
import StatusPill from '../StatusPill';

export default function ReviewCard({ register, document, ticked, onTick }) {
  const { kind, holderName, companyName, validUntil } = document;
  const title = `${capitalised(kind)}, ${holderName}`;
  const { askReason } = useDialogs();
  const time = usePlantTime();
  const expiry = expiryLook(validUntil, usePlantToday());
  const verify = useServerAction(register.api.verify, { success: `${capitalised(kind)} verified` });

  async function sendBack() {
    const sent = await askReason({
      title: `Send back ${holderName}’s ${kind}?`,
      message: 'Say what is wrong, so that the supervisor can put it right.',
      confirmLabel: 'Send back',
      onSubmit: (reason) => register.api.sendBack(document, reason),
    });
    if (sent) toastSuccess(`${capitalised(kind)} sent back`);
  }

  return (
    <Card
      role="group"
      label={title}
      title={capitalised(kind)}
      subtitle={time.moment(document.createdAt)}
      right={expiry.tone !== 'success' && <StatusPill {...expiry} />}
    >
      {document.userId ? <IconRow icon="person">{holderName}</IconRow> : null}
      <IconRow icon="business">{companyName}</IconRow>
      <IconRow icon="calendar">
        {validUntil ? `Valid until ${formatDate(validUntil)}` : 'Never expires'}
      </IconRow>
      {document.fileId ? (
        <FileLink file={scanOf(document)} />
      ) : (
        <IconRow icon="attach" tone="warning">
          No file came with it. Check the original before you verify.
        </IconRow>
      )}
      <CheckRow
        label="Verify with others"
        aria-label={`Verify with others: ${title}`}
        value={ticked}
        onChange={onTick}
      />
      <ButtonRow>
        <Button small kind="outlined" icon="arrow-undo" label="Send back" onPress={sendBack} />
        <Button
          small
          icon="checkmark"
          label="Verify"
          busy={verify.busy}
          onPress={() => verify.run(document)}
        />
      </ButtonRow>
    </Card>
  );
}
