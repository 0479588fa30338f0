import { useState } from 'react';
import users from '../../api/users';
import useConfirmedAction from '../../hooks/admin/useConfirmedAction';
import useServerAction from '../../hooks/server/useServerAction';
import usePlant from '../../hooks/session/usePlant';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Callout from '../Callout';
import Card from '../Card';

function howTheySignIn({ email, hasPassword, cutOffAt }, plant) {
  if (!email)
    return 'With no e-mail address they cannot sign in. A crew lead can still sign and check in with them.';
  if (cutOffAt)
    return 'They are cut off. Once the lost phone can no longer read their e-mail, make an invitation code and hand it to them.';
  if (hasPassword)
    return 'They have a password. If it is forgotten, an invitation code lets them choose another.';
  return plant.emailCodes
    ? 'They can sign in with a code sent by e-mail, or with an invitation code from you.'
    : 'They cannot sign in yet. Make an invitation code and hand it to them.';
}

export default function SignInAccess({ person }) {
  const plant = usePlant();
  const time = usePlantTime();
  const [invitation, setInvitation] = useState(null);
  const invite = useServerAction(() => users.invite(person.id), { onSuccess: setInvitation });
  const cutOff = useConfirmedAction(
    {
      title: `Cut off ${person.name}’s devices?`,
      message:
        'They are signed out everywhere, and their password, codes and signing keys stop working. Only a new invitation code, which you hand to them, lets them in again. Earlier signatures stay valid.',
      confirmLabel: 'Cut off',
      danger: true,
    },
    () => users.cutOff(person.id),
    { success: 'Their devices are cut off', onSuccess: () => setInvitation(null) },
  );

  return (
    <Card title="Signing in">
      <AppText tone="muted">{howTheySignIn(person, plant)}</AppText>
      {invitation && (
        <Callout tone="success" icon="key" title="Invitation code">
          <AppText variant="figure" selectable>
            {invitation.code}
          </AppText>
          <AppText variant="small">
            They enter it with {person.email} under “I have an invitation code”. It works once, until{' '}
            {time.moment(invitation.expiresAt)}, and is not shown again.
            {plant.standIn && ' The demo takes only the code 000000, so enter that in its place.'}
            {invitation.mailed ? ' It was also sent by e-mail.' : ' It was not e-mailed, so hand it to them.'}
          </AppText>
        </Callout>
      )}
      {person.email ? (
        <ButtonRow>
          <Button
            small
            kind="outlined"
            icon="key"
            label="Make an invitation code"
            busy={invite.busy}
            onPress={() => invite.run()}
          />
          <Button
            small
            kind="dangerOutlined"
            icon="phone-portrait"
            label="Cut off a lost phone"
            {...cutOff}
          />
        </ButtonRow>
      ) : null}
    </Card>
  );
}
