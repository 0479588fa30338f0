import me from '../../api/me';
import { joinParts } from '../../helpers/text';
import usePagedList from '../../hooks/server/usePagedList';
import useServerAction from '../../hooks/server/useServerAction';
import useDialogs from '../../hooks/ui/useDialogs';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Button from '../Button';
import MenuRow from '../MenuRow';
import RowSection from './RowSection';

const END = {
  title: 'Sign that device out?',
  message:
    'Anything queued on it waits there until you sign in on it again. If it is lost, revoke its key too.',
  confirmLabel: 'Sign it out',
  danger: true,
};

export default function SessionRows() {
  const time = usePlantTime();
  const { confirm } = useDialogs();
  const list = usePagedList('sessions', me.sessions);
  const revoke = useServerAction(me.revokeSession, { success: 'That device is signed out' });

  return (
    <RowSection title="Where you are signed in" list={list}>
      {({ id, label, createdAt, current }) => (
        <MenuRow
          key={id}
          icon="log-in"
          tone={current ? 'success' : 'info'}
          label={label ?? 'Unnamed device'}
          description={joinParts(current && 'This device', time.moment(createdAt))}
          right={
            !current && (
              <Button
                small
                kind="plain"
                label="Sign out"
                accessibilityLabel={`Sign out ${label ?? 'this unnamed device'}`}
                onPress={async () => (await confirm(END)) && revoke.run(id)}
              />
            )
          }
        />
      )}
    </RowSection>
  );
}
