import { pathOf } from '@work-permit/rules';
import { BOARD_STATUS_LOOK } from '../../constants/board';
import { statusOf } from '../../helpers/locationStatus';
import { joinParts } from '../../helpers/text';
import useOutline from '../../hooks/board/useOutline';
import Callout from '../Callout';
import Card from '../Card';
import StatusPill from '../StatusPill';

const ARCHIVED_LOOK = { label: 'Archived', icon: 'archive', tone: 'neutral' };
const UNKNOWN_LOOK = { label: 'Status not known', icon: 'help-circle', tone: 'neutral' };

/** Without the board's `row`, nothing shows that a location is idle. */
function lookOf(status, { archived }, row) {
  if (status !== 'idle') return BOARD_STATUS_LOOK[status];
  if (archived) return ARCHIVED_LOOK;
  return row ? BOARD_STATUS_LOOK.idle : UNKNOWN_LOOK;
}

export default function LocationSummary({ place, row }) {
  const { inside, stops } = useOutline();
  const stopped = Boolean(place.stop || stops[place.areaId]);
  const status = statusOf({ id: place.id, alerts: [], permits: [], ...row, stopped }, inside);
  return (
    <Card title={joinParts(place.tag, pathOf(place))} right={<StatusPill {...lookOf(status, place, row)} />}>
      {stopped && (
        <Callout tone="danger" title="Work in this area is stopped">
          {place.stop?.reason}
        </Callout>
      )}
      {place.archived && (
        <Callout tone="neutral">This location keeps its history, but takes no new permits.</Callout>
      )}
    </Card>
  );
}
