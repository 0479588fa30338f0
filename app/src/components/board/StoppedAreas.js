import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import Callout from '../Callout';
import LinkRow from '../LinkRow';
import TextLink from '../TextLink';

const stoppedIn = (rows) => [
  ...new Map(rows.filter((row) => row.stopped).map((row) => [row.areaId, row.area])),
];

function StoppedAreas({ busyRows, idleRows }) {
  const navigation = useNavigation();
  const amongIdle = useMemo(() => stoppedIn(idleRows), [idleRows]);
  const stopped = [...new Map([...stoppedIn(busyRows), ...amongIdle])];
  if (stopped.length === 0) return null;

  const [[id, name]] = stopped;
  const isOne = stopped.length === 1;
  return (
    <Callout
      tone="danger"
      icon="hand-left"
      title={`All work in ${isOne ? name : `${stopped.length} areas`} is stopped`}
    >
      <LinkRow>
        <TextLink
          tone="danger"
          icon="list"
          label="Call the roll"
          onPress={() => navigation.navigate('RollCall', isOne ? { areaId: id } : {})}
        />
        <TextLink
          tone="danger"
          icon="map"
          label={isOne ? 'Open the area' : 'Open the areas'}
          onPress={() => (isOne ? navigation.navigate('Area', { id }) : navigation.navigate('Areas'))}
        />
      </LinkRow>
    </Callout>
  );
}

export default memo(StoppedAreas);
