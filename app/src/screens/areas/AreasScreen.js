import { hasRole } from '@work-permit/rules';
import { useMemo } from 'react';
import PlantActions from '../../components/areas/PlantActions';
import Card from '../../components/Card';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import StatusPill from '../../components/StatusPill';
import { AREA_STOPPED_LOOK, BOARD_STATUS_LOOK } from '../../constants/board';
import { areasOf } from '../../helpers/board';
import { joinParts, plural } from '../../helpers/text';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useBoard from '../../hooks/sync/useBoard';

const NO_AREAS = { icon: 'map', title: 'No areas yet', message: 'An area appears when a location names it.' };

const countsOf = ({ locations, active, stopped, people }) =>
  joinParts(
    plural(locations, 'location'),
    active && `${active} active`,
    stopped && `${stopped} suspended`,
    people && plural(people, 'person', 'people'),
  );

export default function AreasScreen({ navigation }) {
  const { rows, loaded, refresh } = useBoard();
  const user = useCurrentUser();
  const items = useMemo(() => areasOf(rows), [rows]);

  return (
    <Screen title="Day plans">
      <PagedList
        list={{ items, loading: !loaded, refresh }}
        renderItem={(area) => (
          <Card
            title={area.name}
            subtitle={countsOf(area)}
            right={<StatusPill {...(area.isStopped ? AREA_STOPPED_LOOK : BOARD_STATUS_LOOK[area.status])} />}
            onPress={() => navigation.navigate('Area', { id: area.id })}
          />
        )}
        empty={NO_AREAS}
        footer={hasRole(user, 'safety_officer') && items.length > 0 && <PlantActions areas={items} />}
      />
    </Screen>
  );
}
