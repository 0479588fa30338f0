import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import useOutline from '../../hooks/board/useOutline';
import Callout from '../Callout';
import LinkRow from '../LinkRow';
import TextLink from '../TextLink';

function StoppedAreas() {
  const navigation = useNavigation();
  const stopped = Object.entries(useOutline().stops);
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
