import { useNavigation } from '@react-navigation/native';
import { inWords } from '@work-permit/rules';
import areasApi from '../../api/areas';
import useAllClear from '../../hooks/areas/useAllClear';
import useDialogs from '../../hooks/ui/useDialogs';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const MOST_NAMED = 3;

export default function PlantActions({ areas }) {
  const navigation = useNavigation();
  const { askReason } = useDialogs();
  const giveAllClear = useAllClear();
  const stoppedAreas = areas.filter(({ isStopped }) => isStopped);
  const names = stoppedAreas.map(({ name }) => name);
  const where = names.length > MOST_NAMED ? `${names.length} areas` : inWords(names);

  async function stop() {
    const stopped = await askReason({
      title: 'Stop all work in the plant?',
      message: 'Every active permit is suspended, and every crew is sent to its muster point.',
      confirmLabel: 'Stop all work',
      danger: true,
      onSubmit: areasApi.stopAll,
    });
    if (stopped) navigation.navigate('RollCall');
  }

  return (
    <ButtonRow>
      {names.length < areas.length && (
        <Button kind="dangerOutlined" icon="hand-left" label="Stop the plant" onPress={stop} />
      )}
      {names.length > 0 && (
        <Button
          icon="checkmark"
          label="All-clear everywhere"
          onPress={() =>
            giveAllClear(
              where,
              stoppedAreas.map(({ id }) => id),
              areasApi.clearAll,
            )
          }
        />
      )}
    </ButtonRow>
  );
}
