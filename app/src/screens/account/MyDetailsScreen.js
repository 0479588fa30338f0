import { profileSchema } from '@work-permit/rules';
import { useDispatch } from 'react-redux';
import me from '../../api/me';
import AppText from '../../components/AppText';
import Body from '../../components/Body';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconRow from '../../components/IconRow';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { roleNames } from '../../constants/roles';
import { toastSuccess } from '../../helpers/toast';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useForm from '../../hooks/ui/useForm';
import useLeaveGuard from '../../hooks/ui/useLeaveGuard';
import { userChanged } from '../../redux/sessionSlice';

export default function MyDetailsScreen() {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const form = useForm(profileSchema, { phone: user.phone ?? '' });
  useLeaveGuard(form.dirty);

  const save = form.submit(async (changes) => {
    const saved = await me.update(changes);
    dispatch(userChanged(saved));
    form.reset({ phone: saved.phone ?? '' });
    toastSuccess('Phone number saved');
  });

  const facts = [
    ['mail', 'E-mail', user.email],
    ['business', 'Company', user.companyName],
    ['ribbon', 'Roles', roleNames(user.roles)],
    ['id-card', 'Badge', user.badge],
  ].filter(([, , value]) => value);

  return (
    <Screen title="Profile">
      <Body>
        <Card title={user.name}>
          {facts.map(([icon, label, value]) => (
            <IconRow key={label} icon={icon} label={label}>
              {value}
            </IconRow>
          ))}
          <AppText variant="small" tone="muted">
            An administrator keeps these details.
          </AppText>
        </Card>
        <Card>
          <TextField
            label="Phone number"
            hint="So that colleagues can reach you about a permit."
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={save}
            {...form.field('phone')}
          />
          <Button small label="Save" disabled={!form.dirty} busy={form.busy} onPress={save} />
        </Card>
      </Body>
    </Screen>
  );
}
