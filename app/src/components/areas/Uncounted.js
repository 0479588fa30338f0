import { joinParts, plural } from '../../helpers/text';
import useRollCall from '../../hooks/areas/useRollCall';
import Callout from '../Callout';

const MOST_NAMED = 12;

/** Who is on the roll of these areas and has not been counted, as it stands now. */
export default function Uncounted({ areaIds }) {
  const people = useRollCall().people.filter(({ areaId }) => areaIds.includes(areaId));
  const missing = people.filter(({ counted }) => !counted);
  if (missing.length === 0)
    return people.length > 0 && <Callout tone="success">Everyone on the roll is counted.</Callout>;
  const lines = missing.slice(0, MOST_NAMED).map(({ name, locationName }) => joinParts(name, locationName));
  const rest =
    missing.length > MOST_NAMED ? [`and ${missing.length - MOST_NAMED} more, on the roll call`] : [];
  return (
    <Callout tone="danger" title={`${plural(missing.length, 'person is', 'people are')} not counted`}>
      {[...lines, ...rest].join('\n')}
    </Callout>
  );
}
