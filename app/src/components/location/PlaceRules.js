import { Linking, StyleSheet } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { plural } from '../../helpers/text';
import AppText from '../AppText';
import Card from '../Card';
import IconRow from '../IconRow';
import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';
import SectionHeading from '../SectionHeading';
import StatusPill from '../StatusPill';

export default function PlaceRules({ place, authorities }) {
  return (
    <>
      <SectionHeading>Hazards</SectionHeading>
      <Card style={styles.hazards}>
        {place.hazards.map((hazard) => (
          <StatusPill key={hazard} label={hazard} icon="warning" tone="warning" />
        ))}
        {place.hazards.length === 0 && <AppText tone="muted">None is recorded for this location.</AppText>}
      </Card>

      <SectionHeading>Rules</SectionHeading>
      <Card>
        <IconRow icon="people" label="People at once">
          {place.maxPersons ? `At most ${plural(place.maxPersons, 'person', 'people')}` : 'No limit'}
        </IconRow>
        <IconRow icon="time" label="Allowed hours">
          {place.allowedFrom ? `${place.allowedFrom} – ${place.allowedTo}` : 'Any time'}
        </IconRow>
        <IconRow icon="navigate" label="Check-in">
          {`Within ${place.radiusM} m of ${place.lat.toFixed(5)}, ${place.lng.toFixed(5)}`}
        </IconRow>
        {place.musterPoint && (
          <IconRow icon="flag" tone="success" label="Muster point">
            {place.musterPoint}
          </IconRow>
        )}
      </Card>

      <MenuGroup title="Area authority">
        {authorities.map(({ id, name, phone }) => (
          <MenuRow
            key={id}
            icon={phone ? 'call' : 'key'}
            tone="info"
            label={name}
            description={phone}
            onPress={phone ? () => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`) : undefined}
          />
        ))}
        {authorities.length === 0 && (
          <MenuRow
            icon="alert-circle"
            tone="warning"
            label="Nobody yet"
            description="No permit can be submitted here until an administrator names an area authority."
          />
        )}
      </MenuGroup>
    </>
  );
}

const styles = StyleSheet.create({ hazards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
