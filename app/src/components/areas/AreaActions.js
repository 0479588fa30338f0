import { useNavigation } from '@react-navigation/native';
import { allClearRefusal, isAuthorityAt, stopRefusal } from '@work-permit/rules';
import areas from '../../api/areas';
import useAllClear from '../../hooks/areas/useAllClear';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useDialogs from '../../hooks/ui/useDialogs';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const questionFor = ({ name, stop }) =>
  stop
    ? {
        title: `Take over the stop of ${name}?`,
        message: 'Only a safety officer can then give the all-clear, and resume what this stop suspended.',
        confirmLabel: 'Take over',
      }
    : {
        title: `Stop all work in ${name}?`,
        message:
          'Active permits are suspended, approved ones cannot start, and every crew is sent to its muster point.',
        confirmLabel: 'Stop work',
      };

export default function AreaActions({ area }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { askReason } = useDialogs();
  const giveAllClear = useAllClear();
  const noAllClear = allClearRefusal(user, area);
  const callRoll = () => navigation.navigate('RollCall', { areaId: area.id });

  async function stop() {
    const stopped = await askReason({
      ...questionFor(area),
      danger: true,
      onSubmit: (reason) => areas.stop(area.id, reason),
    });
    if (stopped) callRoll();
  }

  const clear = () => giveAllClear(area.name, [area.id], (reason) => areas.allClear(area.id, reason));

  return (
    <>
      {area.stop && noAllClear && isAuthorityAt(area, user) && (
        <AppText variant="small" tone="muted" center>
          {noAllClear.message}
        </AppText>
      )}
      <ButtonRow>
        <Button kind="outlined" label="Roll call" onPress={callRoll} />
        {!stopRefusal(user, area) && (
          <Button
            kind={area.stop ? 'dangerOutlined' : 'danger'}
            icon="hand-left"
            label={area.stop ? 'Take over' : 'Stop area'}
            onPress={stop}
          />
        )}
        {!noAllClear && <Button icon="checkmark" label="All-clear" onPress={clear} />}
      </ButtonRow>
    </>
  );
}
