import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { byName } from '../../helpers/board';
import { rankOf, statusOf } from '../../helpers/locationStatus';
import { joinParts } from '../../helpers/text';
import useOutline from '../../hooks/board/useOutline';
import useStatusLook from '../../hooks/board/useStatusLook';
import useBoard from '../../hooks/sync/useBoard';
import useBoardRow from '../../hooks/sync/useBoardRow';
import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';
import StatusPill from '../StatusPill';

const FIRST_CHILDREN = 5;
const MORE_CHILDREN = 25;

function Neighbour({ id, icon, relation }) {
  const navigation = useNavigation();
  const row = useBoardRow(id);
  const lookOf = useStatusLook();
  if (!row) return null;
  const look = lookOf(row);
  return (
    <MenuRow
      icon={icon}
      label={row.name}
      description={joinParts(relation, row.tag)}
      right={look && <StatusPill {...look} />}
      onPress={() => navigation.navigate('Location', { id })}
    />
  );
}

/** The location's area, what it lies in, what it is connected to and what lies in it. */
export default function Surroundings({ place }) {
  const navigation = useNavigation();
  const { rows } = useBoard();
  const [shown, setShown] = useState(FIRST_CHILDREN);
  const { inside } = useOutline();
  const children = useMemo(() => {
    const rank = (row) => rankOf(statusOf(row, inside));
    return byName(rows.filter((row) => row.parentId === place.id)).sort((a, b) => rank(a) - rank(b));
  }, [rows, inside, place.id]);

  return (
    <>
      <MenuGroup title="Around it">
        <MenuRow
          icon="map"
          label={place.area}
          description="Its area and day plan"
          onPress={() => navigation.navigate('Area', { id: place.areaId })}
        />
        {place.ancestors.map(({ id }) => (
          <Neighbour key={id} id={id} icon="arrow-up" relation="It lies inside" />
        ))}
        {place.connectedIds.map((id) => (
          <Neighbour key={`connected ${id}`} id={id} icon="link" relation="Connected" />
        ))}
      </MenuGroup>
      <MenuGroup title={`Inside it · ${children.length}`}>
        {children.slice(0, shown).map(({ id }) => (
          <Neighbour key={id} id={id} icon="return-down-forward" />
        ))}
        {children.length > shown && (
          <MenuRow
            icon="ellipsis-horizontal"
            tone="neutral"
            label="Show more"
            onPress={() => setShown(shown + MORE_CHILDREN)}
          />
        )}
      </MenuGroup>
    </>
  );
}
