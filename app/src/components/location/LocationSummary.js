import { useNavigation } from '@react-navigation/native';
import { hasRole } from '@work-permit/rules';
import { BOARD_STATUS_LOOK } from '../../constants/board';
import { joinParts } from '../../helpers/text';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import Button from '../Button';
import Callout from '../Callout';
import Card from '../Card';
import StatusPill from '../StatusPill';

const ARCHIVED_LOOK = { label: 'Archived', icon: 'archive', tone: 'neutral' };

export default function LocationSummary({ place, status = 'idle' }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Card
      title={place.name}
      subtitle={joinParts(place.tag, place.area)}
      right={<StatusPill {...(place.archived ? ARCHIVED_LOOK : BOARD_STATUS_LOOK[status])} />}
    >
      {place.stop && (
        <Callout tone="danger" title="Work in this area is stopped">
          {place.stop.reason}
        </Callout>
      )}
      {place.archived && (
        <Callout tone="neutral">This location keeps its history, but takes no new permits.</Callout>
      )}
      {hasRole(user, 'administrator') && (
        <Button
          small
          kind="outlined"
          icon="pencil"
          label="Edit location"
          onPress={() => navigation.navigate('AdminLocation', { id: place.id })}
        />
      )}
    </Card>
  );
}
