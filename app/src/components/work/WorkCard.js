import { permitLook, typeIcon } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Card from '../Card';
import IconRow from '../IconRow';
import StatusPill from '../StatusPill';

export default function WorkCard({ permit, onPress }) {
  const time = usePlantTime();
  const { type, location } = permit.content;
  return (
    <Card title={location.name} right={<StatusPill {...permitLook(permit)} />} onPress={onPress}>
      <IconRow icon={typeIcon(type.icon)}>{joinParts(type.name, permit.number)}</IconRow>
      <IconRow icon="time">{time.span(permit.plannedStart, permit.plannedEnd)}</IconRow>
    </Card>
  );
}
