import { setUpSchema } from '@work-permit/rules';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import plant from '../../api/plant';
import useServerQuery from '../../hooks/server/useServerQuery';
import useForm from '../../hooks/ui/useForm';
import { setUpPlant } from '../../redux/signIn';
import Button from '../Button';
import Card from '../Card';
import ChoiceField from '../ChoiceField';
import Locked from '../Locked';
import SwitchRow from '../SwitchRow';
import TextField from '../TextField';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

const asChoice = (zone) => ({ value: zone, label: zone.replaceAll('_', ' ') });

export default function SetupForm({ token }) {
  const dispatch = useDispatch();
  const zones = useServerQuery('time-zones', plant.timeZones);
  const zoneChoices = useMemo(() => zones.data?.items.map(asChoice) ?? [], [zones.data]);
  const form = useForm(setUpSchema, {
    token,
    plantName: '',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    name: '',
    email: '',
    password: '',
    browserSigning: true,
    starterTypes: true,
  });

  return (
    <Locked value={form.locked}>
      <Card title="The plant">
        <TextField label="Plant name" {...form.field('plantName')} />
        <ChoiceField
          label="Time zone"
          hint={zones.error?.message ?? 'Every device shows times in this zone.'}
          options={zoneChoices}
          {...form.field('timeZone')}
        />
        <SwitchRow
          label="Allow signing in browsers"
          description="With a passkey. Unlike a phone’s key, a PIN can unlock it, and the device is not checked for rooting."
          {...form.field('browserSigning')}
        />
        <SwitchRow
          label="Start with five permit types"
          description="Hot work, confined space, work at height, electrical and general. You can edit them."
          {...form.field('starterTypes')}
        />
      </Card>
      <Card title="You, its administrator">
        <TextField label="Your name" autoComplete="name" {...form.field('name')} />
        <EmailField {...form.field('email')} />
        <PasswordField isNew label="Password" {...form.field('password')} />
      </Card>
      <Button
        label="Set up the plant"
        busy={form.busy}
        onPress={form.submit((input) => dispatch(setUpPlant(input)))}
      />
    </Locked>
  );
}
