import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Callout from '../Callout';
import Card from '../Card';
import IconRow from '../IconRow';

export default function AreaSummary({ area }) {
  const time = usePlantTime();
  const { stop, hazards, musterPoint, allowedFrom, allowedTo, authorities } = area;
  const facts = [
    { icon: 'flag', tone: 'success', label: 'Muster point', text: musterPoint ?? 'None is recorded' },
    { icon: 'warning', tone: 'warning', label: 'Hazards', text: hazards.join(', ') },
    { icon: 'time', label: 'Allowed hours', text: allowedFrom && `${allowedFrom} – ${allowedTo}` },
    {
      icon: 'key',
      tone: 'info',
      label: 'Area authority',
      text: authorities.map(({ name }) => name).join(', '),
    },
  ];
  return (
    <Card>
      {stop && (
        <Callout tone="danger" icon="hand-left" title={`All work stopped since ${time.recent(stop.at)}`}>
          {joinParts(stop.reason, stop.byName) || 'Nobody may check in or resume until the all-clear.'}
        </Callout>
      )}
      <View style={styles.facts}>
        {facts
          .filter(({ text }) => text)
          .map(({ text, ...fact }) => (
            <View key={fact.label} style={styles.fact}>
              <IconRow {...fact}>{text}</IconRow>
            </View>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexGrow: 1, flexBasis: 220 },
});
