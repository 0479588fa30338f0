import { useSelector } from 'react-redux';
import { plural } from '../../helpers/text';
import { formatDuration } from '../../helpers/time';
import useConnection from '../../hooks/sync/useConnection';
import useNow from '../../hooks/sync/useNow';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Callout from '../Callout';
import FigureRow from '../FigureRow';
import FigureTile from '../FigureTile';

export default function RollSummary({ roll: { people, syncedAt } }) {
  const { online } = useConnection();
  const time = usePlantTime();
  const now = useNow(10_000);
  const lacksPeople = useSelector(({ board }) => board.lacksPeople);
  const counted = people.filter((person) => person.counted).length;
  const unsent = people.filter((person) => person.unsent).length;
  const missing = people.length - counted;
  return (
    <>
      {lacksPeople && (
        <Callout tone="danger" title="This list is incomplete">
          More people are checked in than this device can keep offline. Reconnect to see them all.
        </Callout>
      )}
      {!online && (
        <Callout
          tone="warning"
          icon="cloud-offline"
          title={`This list is ${formatDuration(now - syncedAt)} old`}
        >
          Anyone who checked in after {time.recent(syncedAt)} is missing from it.
          {unsent > 0 && ` ${plural(unsent, 'tick')} will be sent when the connection is back.`}
        </Callout>
      )}
      <FigureRow>
        <FigureTile icon="people" tone="info" label="On the roll" value={people.length} />
        <FigureTile icon="checkmark-circle" tone="success" label="Counted" value={counted} />
        <FigureTile
          icon="help-circle"
          tone={missing > 0 ? 'danger' : 'neutral'}
          label="Not counted"
          value={missing}
        />
      </FigureRow>
    </>
  );
}
