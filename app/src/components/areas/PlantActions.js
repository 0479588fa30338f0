import { useNavigation } from '@react-navigation/native';
import areasApi from '../../api/areas';
import { plural } from '../../helpers/text';
import useAllClear from '../../hooks/areas/useAllClear';
import useDialogs from '../../hooks/ui/useDialogs';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

export default function PlantActions({ areas }) {
  const navigation = useNavigation();
  const { askReason } = useDialogs();
  const giveAllClear = useAllClear();
  const stoppedCount = areas.filter(({ isStopped }) => isStopped).length;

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
      {stoppedCount < areas.length && (
        <Button kind="dangerOutlined" icon="hand-left" label="Stop the plant" onPress={stop} />
      )}
      {stoppedCount > 0 && (
        <Button
          icon="checkmark"
          label="All-clear everywhere"
          onPress={() => giveAllClear(plural(stoppedCount, 'stopped area'), areasApi.clearAll)}
        />
      )}
    </ButtonRow>
  );
}
