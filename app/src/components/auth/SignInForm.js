import { View } from 'react-native';
import useSignInForm from '../../hooks/session/useSignInForm';
import Button from '../Button';
import Callout from '../Callout';
import TextField from '../TextField';
import CodeField from './CodeField';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

const OTHER_WAYS = {
  code: 'Use an e-mailed code',
  password: 'Use a password',
  invitation: 'I have an invitation code',
};

function Secret({ form, plant }) {
  const field = { onChange: form.setSecret, error: form.secretError };
  const typed = { ...field, pill: true, value: form.secret, onSubmitEditing: () => form.submit() };
  if (form.method === 'password') return <PasswordField label="Password" {...typed} />;
  if (form.method === 'invitation') {
    return (
      <TextField
        label="Invitation code"
        hint="An administrator gives you this, also if you have forgotten your password."
        autoCapitalize="characters"
        autoCorrect={false}
        {...typed}
      />
    );
  }
  const hint = plant.standIn
    ? 'The demo sends no mail. Its code is 000000.'
    : 'If that address has an account here, a code is on its way.';
  // The boxes keep their own text, so a new key is what empties them.
  return <CodeField key={form.codesSent + form.codesRefused} hint={hint} onFilled={form.submit} {...field} />;
}

export default function SignInForm({ plant, email }) {
  const offersCodes = plant.emailCodes || plant.standIn;
  const form = useSignInForm({ firstMethod: offersCodes ? 'code' : 'password', firstEmail: email });
  const needsCode = form.method === 'code' && form.codesSent === 0;
  const goOn = needsCode ? form.requestCode : () => form.submit();
  const otherWays = Object.keys(OTHER_WAYS).filter(
    (method) => method !== form.method && (offersCodes || method !== 'code'),
  );

  return (
    <>
      <EmailField
        pill
        value={form.email}
        onChange={form.setEmail}
        error={form.emailError}
        onSubmitEditing={goOn}
      />
      {!needsCode && <Secret form={form} plant={plant} />}
      {form.failure && <Callout tone="danger">{form.failure.message}</Callout>}
      <Button label={needsCode ? 'Send me a code' : 'Sign in'} busy={form.busy} onPress={goOn} />
      <View>
        {form.codesSent > 0 && (
          <Button small kind="plain" label="Send a new code" onPress={form.requestCode} />
        )}
        {otherWays.map((method) => (
          <Button
            key={method}
            small
            kind="plain"
            label={OTHER_WAYS[method]}
            onPress={() => form.setMethod(method)}
          />
        ))}
      </View>
    </>
  );
}
