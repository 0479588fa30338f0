import startChecklist from '../../helpers/startChecklist';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePlant from '../../hooks/session/usePlant';
import useNow from '../../hooks/sync/useNow';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Button from '../Button';
import Card from '../Card';
import IconRow from '../IconRow';
import SectionHeading from '../SectionHeading';

export default function BeforeYouStart({ permit, onAccept }) {
  const user = useCurrentUser();
  const plant = usePlant();
  const time = usePlantTime();
  const now = useNow(5_000);
  const lines = startChecklist({ permit, user, plant, now, time });
  const holdUp = permit.blocked.check_in?.message;

  return (
    <>
      <SectionHeading>Before you start</SectionHeading>
      <Card>
        {lines.map(({ key, icon, tone, text }) => (
          <IconRow key={key} icon={icon} tone={tone}>
            {text}
          </IconRow>
        ))}
        {holdUp && !lines.some(({ text }) => text === holdUp) && (
          <IconRow icon="close" tone="danger">
            {holdUp}
          </IconRow>
        )}
        {permit.actions.includes('sign_accept') && (
          <Button small kind="outlined" icon="create" label="Read and accept" onPress={onAccept} />
        )}
      </Card>
    </>
  );
}
