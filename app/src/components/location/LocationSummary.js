import { pathOf } from '@work-permit/rules';
import { BOARD_STATUS_LOOK } from '../../constants/board';
import { joinParts } from '../../helpers/text';
import Callout from '../Callout';
import Card from '../Card';
import StatusPill from '../StatusPill';

const ARCHIVED_LOOK = { label: 'Archived', icon: 'archive', tone: 'neutral' };

export default function LocationSummary({ place, status = 'idle' }) {
  return (
    <Card
      title={joinParts(place.tag, pathOf(place))}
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
    </Card>
  );
}
