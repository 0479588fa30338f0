import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Callout from '../Callout';
import Card from '../Card';
import IconRow from '../IconRow';

export default function AreaSummary({ area }) {
  const time = usePlantTime();
  const { stop, hazards, musterPoint, allowedFrom, allowedTo, authorities } = area;
  return (
    <Card>
      {stop && (
        <Callout tone="danger" icon="hand-left" title={`All work stopped since ${time.recent(stop.at)}`}>
          {joinParts(stop.reason, stop.byName) || 'Nobody may check in or resume until the all-clear.'}
        </Callout>
      )}
      <IconRow icon="flag" tone="success" label="Muster point">
        {musterPoint ?? 'None is recorded'}
      </IconRow>
      {hazards.length > 0 && (
        <IconRow icon="warning" tone="warning" label="Hazards">
          {hazards.join(', ')}
        </IconRow>
      )}
      {allowedFrom && <IconRow icon="time" label="Allowed hours">{`${allowedFrom} – ${allowedTo}`}</IconRow>}
      {authorities.length > 0 && (
        <IconRow icon="key" tone="info" label="Area authority">
          {authorities.map(({ name }) => name).join(', ')}
        </IconRow>
      )}
    </Card>
  );
}
