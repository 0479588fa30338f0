import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { joinParts, plural } from '../../helpers/text';
import AppText from '../AppText';
import Card from '../Card';
import IconRow from '../IconRow';
import SectionHeading from '../SectionHeading';
import StatusPill from '../StatusPill';
import Authorities from './Authorities';

export default function PlaceRules({ place, authorities }) {
  const { sources } = place;
  const origin = (source) => source && source.id !== place.id && `From ${source.name}`;
  const hazardSources = [
    ...new Map(sources.hazards.map(({ source }) => [source.id, source])).values(),
  ].reverse();

  return (
    <>
      <SectionHeading>Hazards</SectionHeading>
      <Card>
        {hazardSources.map((source) => (
          <View key={source.id} style={styles.group}>
            <AppText variant="label" tone="muted">
              {origin(source) || 'At this location'}
            </AppText>
            <View style={styles.hazards}>
              {sources.hazards
                .filter((hazard) => hazard.source.id === source.id)
                .map(({ value }) => (
                  <StatusPill key={value} label={value} icon="warning" tone="warning" />
                ))}
            </View>
          </View>
        ))}
        {place.hazards.length === 0 && <AppText tone="muted">None is recorded for this location.</AppText>}
      </Card>

      <SectionHeading>Rules</SectionHeading>
      <Card>
        <IconRow icon="people" label="People at once">
          {place.maxPersons ? `At most ${plural(place.maxPersons, 'person', 'people')}` : 'No limit'}
        </IconRow>
        <IconRow icon="time" label={joinParts('Allowed hours', origin(sources.allowedHours))}>
          {place.allowedFrom ? `${place.allowedFrom} – ${place.allowedTo}` : 'Any time'}
        </IconRow>
        <IconRow icon="navigate" label="Check-in">
          {`Within ${place.radiusM} m of ${place.lat.toFixed(5)}, ${place.lng.toFixed(5)}`}
        </IconRow>
        {place.musterPoint && (
          <IconRow icon="flag" tone="success" label={joinParts('Muster point', origin(sources.musterPoint))}>
            {place.musterPoint}
          </IconRow>
        )}
      </Card>

      <Authorities
        ids={place.areaAuthorityIds}
        people={authorities}
        originOf={(id) => origin(sources.areaAuthorityIds.find(({ value }) => value === id).source)}
        whenNone="No permit can be submitted here until an administrator names an area authority."
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  hazards: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
