import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import Callout from '../Callout';

const stoppedIn = (rows) => [
  ...new Map(rows.filter((row) => row.stopped).map((row) => [row.areaId, row.area])),
];

function StoppedAreas({ busyRows, idleRows }) {
  const navigation = useNavigation();
  const amongIdle = useMemo(() => stoppedIn(idleRows), [idleRows]);
  const stopped = [...new Map([...stoppedIn(busyRows), ...amongIdle])];
  if (stopped.length === 0) return null;

  const [[id, name]] = stopped;
  return stopped.length === 1 ? (
    <Callout
      tone="danger"
      icon="hand-left"
      title={`All work in ${name} is stopped`}
      action={{ label: 'Open the area', onPress: () => navigation.navigate('Area', { id }) }}
    />
  ) : (
    <Callout
      tone="danger"
      icon="hand-left"
      title={`All work in ${stopped.length} areas is stopped`}
      action={{ label: 'Open the day plans', onPress: () => navigation.navigate('Areas') }}
    />
  );
}

export default memo(StoppedAreas);
