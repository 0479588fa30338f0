import { useNavigation } from '@react-navigation/native';
import { permitLook } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Card from '../Card';
import IconRow from '../IconRow';
import StatusPill from '../StatusPill';

export default function HistoryCard({ permit }) {
  const navigation = useNavigation();
  const time = usePlantTime();
  return (
    <Card
      title={permit.type.name}
      subtitle={joinParts(permit.number, permit.company.name)}
      right={<StatusPill {...permitLook(permit)} />}
      onPress={() => navigation.navigate('Permit', { id: permit.id })}
    >
      <AppText numberOfLines={2}>{permit.description}</AppText>
      <IconRow icon="time">{time.span(permit.plannedStart, permit.plannedEnd)}</IconRow>
    </Card>
  );
}
