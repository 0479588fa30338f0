import { useNavigation } from '@react-navigation/native';
import { markOf } from '@work-permit/rules';
import { AWAITED_TASKS } from '../../constants/permitActions';
import { permitLook, typeIcon } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Card from '../Card';
import IconRow from '../IconRow';
import StatusPill from '../StatusPill';

export default function PermitCard({ permit }) {
  const navigation = useNavigation();
  const time = usePlantTime();
  const { type, location, company, waitingFor } = permit;
  return (
    <Card
      title={location.name}
      subtitle={joinParts(permit.number, markOf(location))}
      right={<StatusPill {...permitLook(permit)} />}
      onPress={() => navigation.navigate('Permit', { id: permit.id })}
    >
      <AppText numberOfLines={2}>{permit.description}</AppText>
      <IconRow icon={typeIcon(type.icon)}>{joinParts(type.name, company.name)}</IconRow>
      <IconRow icon="time">{time.span(permit.plannedStart, permit.plannedEnd)}</IconRow>
      {waitingFor && (
        <IconRow icon="arrow-forward" tone="info">
          <AppText variant="strong" tone="info">
            {AWAITED_TASKS[waitingFor]}
          </AppText>
        </IconRow>
      )}
    </Card>
  );
}
