import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import call from '../../helpers/call';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Card from '../Card';
import CheckRow from '../CheckRow';
import IconButton from '../IconButton';
import RowText from '../RowText';

export default function RollEntry({ person, onTick }) {
  const { tones } = useTheme();
  const time = usePlantTime();
  const { name, phone, counted } = person;
  const description = [
    joinParts(person.locationName, person.locationMark, person.unauthorised && 'Not authorised'),
    person.outAt && `Checked out ${time.recent(person.outAt)}, after the stop`,
    person.musterPoint && `Muster: ${person.musterPoint}`,
    phone,
    person.unsent && 'Not sent yet',
    counted ? joinParts(`Counted ${time.recent(person.countedAt)}`, person.countedByName) : 'Not counted',
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <Card style={[layout.row, styles.card, counted && { backgroundColor: tones.success.bg }]}>
      <View style={layout.fill}>
        {onTick ? (
          <CheckRow
            label={name}
            description={description}
            value={counted}
            onChange={(value) => onTick(person.checkInId, value)}
          />
        ) : (
          <View style={[layout.row, styles.plain]}>
            <RowText label={name} description={description} />
          </View>
        )}
      </View>
      {phone ? (
        <IconButton icon="call" tone="brand" size={20} label={`Call ${name}`} onPress={() => call(phone)} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, paddingRight: space.xs },
  plain: { paddingVertical: space.xs },
});
