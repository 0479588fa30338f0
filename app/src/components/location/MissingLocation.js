import { BOARD_STATUS_LOOK } from '../../constants/board';
import { worstOf } from '../../helpers/locationStatus';
import useOutline from '../../hooks/board/useOutline';
import StoppedAreas from '../board/StoppedAreas';
import Body from '../Body';
import ErrorState from '../ErrorState';
import StatusPill from '../StatusPill';

/** A location that is neither loaded nor kept on the device, with what the device knows that may concern it. */
export default function MissingLocation({ id, error, onRetry }) {
  const statuses = useOutline().inside[id];
  return (
    <Body>
      <StoppedAreas />
      {statuses && <StatusPill {...BOARD_STATUS_LOOK[worstOf(statuses)]} />}
      <ErrorState error={error} onRetry={onRetry} />
    </Body>
  );
}
