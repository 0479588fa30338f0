import PasswordField from '../../components/auth/PasswordField';
import Body from '../../components/Body';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePasswordForm from '../../hooks/session/usePasswordForm';

export default function PasswordScreen({ navigation }) {
  const { hasPassword } = useCurrentUser();
  const form = usePasswordForm();
  const save = form.saveThen(() => form.leave(() => navigation.goBack()));

  return (
    <Screen title="Password">
      <Body locked={form.locked} footer={<Button label="Save password" busy={form.busy} onPress={save} />}>
        <Card>
          {hasPassword && (
            <PasswordField
              label="Current password"
              hint="Not needed if you signed in with a code."
              {...form.field('currentPassword')}
            />
          )}
          <PasswordField isNew label="New password" onSubmitEditing={save} {...form.field('password')} />
        </Card>
      </Body>
    </Screen>
  );
}
