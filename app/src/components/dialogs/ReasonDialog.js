import { LIMITS } from '@work-permit/rules';
import { useState } from 'react';
import { toastError } from '../../helpers/toast';
import useServerAction from '../../hooks/server/useServerAction';
import useUnloadGuard from '../../hooks/ui/useUnloadGuard';
import TextField from '../TextField';
import Dialog from './Dialog';

/** If its subject has changed meanwhile it steps aside, with `onStale(text)`, so that the change can be read. */
export default function ReasonDialog({
  label = 'Reason',
  placeholder,
  notice,
  keptText = '',
  onSubmit,
  onConfirm,
  onStale,
  ...dialog
}) {
  const [text, setText] = useState(keptText);
  const [tried, setTried] = useState(false);
  const action = useServerAction(submit, { quiet: true, onSuccess: onConfirm });
  const reason = text.trim();
  useUnloadGuard(Boolean(reason));

  async function submit(words) {
    try {
      return await onSubmit(words);
    } catch (failure) {
      if (failure.code === 'stale') {
        toastError(`${failure.message} What you wrote is kept.`);
        onStale(words);
      }
      throw failure;
    }
  }

  const send = () => {
    setTried(true);
    if (reason) action.run(reason);
  };
  return (
    <Dialog {...dialog} busy={action.busy} holdsText={Boolean(reason)} onConfirm={send}>
      {notice}
      <TextField
        multiline
        autoFocus
        editable={!action.busy}
        maxLength={LIMITS.note}
        label={label}
        placeholder={placeholder}
        value={text}
        onChange={setText}
        error={tried && !reason ? 'Write a few words first.' : action.error?.message}
      />
    </Dialog>
  );
}
