import { useNavigation } from '@react-navigation/native';
import { inWords } from '@work-permit/rules';
import areasApi from '../../api/areas';
import { toastError } from '../../helpers/toast';
import useAllClear from '../../hooks/areas/useAllClear';
import useServerAction from '../../hooks/server/useServerAction';
import useDialogs from '../../hooks/ui/useDialogs';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const MOST_NAMED = 3;

export default function PlantActions({ areas }) {
  const navigation = useNavigation();
  const { askReason } = useDialogs();
  const giveAllClear = useAllClear();
  const readStops = useServerAction(areasApi.stopped, { onSuccess: askAllClear });

  function askAllClear(stopped) {
    if (stopped.length === 0) return toastError('No area is stopped any longer.');
    const names = stopped.map(({ name }) => name);
    return giveAllClear(
      names.length > MOST_NAMED ? `${names.length} areas` : inWords(names),
      stopped.map(({ id }) => id),
      (reason) => areasApi.clearAll(stopped, reason),
    );
  }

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
      {areas.some(({ isStopped }) => !isStopped) && (
        <Button kind="dangerOutlined" icon="hand-left" label="Stop the plant" onPress={stop} />
      )}
      {areas.some(({ isStopped }) => isStopped) && (
        <Button
          icon="checkmark"
          label="All-clear everywhere"
          busy={readStops.busy}
          onPress={() => readStops.run()}
        />
      )}
    </ButtonRow>
  );
}
