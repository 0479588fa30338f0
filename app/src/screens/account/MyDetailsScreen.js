import { profileSchema } from '@work-permit/rules';
import { useDispatch } from 'react-redux';
import me from '../../api/me';
import AppText from '../../components/AppText';
import Body from '../../components/Body';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconRow from '../../components/IconRow';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { roleNames } from '../../constants/roles';
import { toastSuccess } from '../../helpers/toast';
import useServerQuery from '../../hooks/server/useServerQuery';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useForm from '../../hooks/ui/useForm';
import { userChanged } from '../../redux/sessionSlice';

const valuesOf = ({ phone }) => ({ phone: phone ?? '' });

function PhoneForm({ stored }) {
  const dispatch = useDispatch();
  const form = useForm(profileSchema, valuesOf(stored), { record: stored, valuesOf });

  const save = form.submit(async (changes, { record }) => {
    const saved = await me.update(record, changes);
    dispatch(userChanged(saved));
    form.reset(saved);
    toastSuccess('Phone number saved');
  });

  return (
    <Card>
      <TextField
        label="Phone number"
        hint="So that colleagues can reach you about a permit."
        inputMode="tel"
        editable={!form.locked}
        autoComplete="tel"
        onSubmitEditing={save}
        {...form.field('phone')}
      />
      <Button small label="Save" disabled={!form.dirty} busy={form.busy} onPress={save} />
    </Card>
  );
}

export default function MyDetailsScreen() {
  const user = useCurrentUser();
  const stored = useServerQuery(['editing', 'me'], me.get, { gcTime: 0 });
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
        <QueryState query={stored}>{(record) => <PhoneForm stored={record} />}</QueryState>
      </Body>
    </Screen>
  );
}
