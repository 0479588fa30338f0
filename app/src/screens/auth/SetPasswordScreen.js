import PasswordField from '../../components/auth/PasswordField';
import WelcomeFrame from '../../components/auth/WelcomeFrame';
import Button from '../../components/Button';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePasswordForm from '../../hooks/session/usePasswordForm';
import useSignOut from '../../hooks/session/useSignOut';
import useDialogs from '../../hooks/ui/useDialogs';

const LEAVE = {
  title: 'Sign out without a password?',
  message: 'Your invitation code is used up. You may need a new one to sign in again.',
  confirmLabel: 'Sign out',
  danger: true,
};

export default function SetPasswordScreen() {
  const { email } = useCurrentUser();
  const form = usePasswordForm();
  const save = form.saveThen();
  const signOut = useSignOut();
  const { confirm } = useDialogs();

  return (
    <WelcomeFrame title="Choose a password" subtitle={`From now on you sign in with it as ${email}.`}>
      <PasswordField isNew pill label="New password" onSubmitEditing={save} {...form.field('password')} />
      <Button label="Save password" busy={form.busy} onPress={save} />
      <Button small kind="plain" label="Sign out" onPress={async () => (await confirm(LEAVE)) && signOut()} />
    </WelcomeFrame>
  );
}
