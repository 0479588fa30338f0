import { LIMITS } from '@work-permit/rules';
import { useState } from 'react';
import useServerAction from '../../hooks/server/useServerAction';
import TextField from '../TextField';
import Dialog from './Dialog';

export default function ReasonDialog({
  label = 'Reason',
  placeholder,
  notice,
  onSubmit,
  onConfirm,
  ...dialog
}) {
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const action = useServerAction(onSubmit, { quiet: true, onSuccess: onConfirm });
  const reason = text.trim();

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
