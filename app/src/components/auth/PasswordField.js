import { LIMITS } from '@work-permit/rules';
import { useState } from 'react';
import IconButton from '../IconButton';
import TextField from '../TextField';

export default function PasswordField({ isNew = false, ...field }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${LIMITS.passwordMin} characters. A few unrelated words work well.` : undefined}
      right={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
