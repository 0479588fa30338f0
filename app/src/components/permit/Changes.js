import { StyleSheet, View } from 'react-native';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Card from '../Card';
import SectionHeading from '../SectionHeading';

const FIELD_LABELS = {
  type: 'Permit type',
  location: 'Location',
  description: 'Description',
  plannedStart: 'Planned start',
  plannedEnd: 'Planned end',
  company: 'Company',
  issuer: 'Issuer',
  performers: 'Performers',
  crewLead: 'Crew lead',
  hazards: 'Hazards',
  locationHazards: 'The location’s hazards',
  precautions: 'Precautions',
  gasTestRequired: 'Gas test',
  attachments: 'Attachments',
};

const without = (items, others) => items.filter((item) => !others.includes(item)).join('; ');

function valueInWords(field, value, time) {
  if (field === 'gasTestRequired') return value ? 'Required' : 'Not required';
  if (field === 'plannedStart' || field === 'plannedEnd') return time.moment(value);
  return value ?? 'Nobody';
}

function sidesOf({ field, from, to }, time) {
  const [gone, come] = Array.isArray(to)
    ? [without(from, to), without(to, from)]
    : [from, to].map((value) => valueInWords(field, value, time));
  const [before, after] = Array.isArray(to) ? ['Removed', 'Added'] : ['Was', 'Now'];
  return { field, gone: gone && `${before}: ${gone}`, come: come && `${after}: ${come}` };
}

/** How this version differs from the last one that was approved, for those who must sign again. */
export default function Changes({ permit }) {
  const time = usePlantTime();
  if (!permit.changedSince) return null;
  // A list that was only reordered has nothing to show.
  const changes = permit.changes
    .map((change) => sidesOf(change, time))
    .filter(({ gone, come }) => gone || come);
  if (changes.length === 0 && permit.state !== 'pending_signatures') return null;

  return (
    <>
      <SectionHeading>Changed since version {permit.changedSince}</SectionHeading>
      <Card role="group" label="Changes">
        {changes.length === 0 && <AppText tone="muted">Nothing has changed.</AppText>}
        {changes.map(({ field, gone, come }) => (
          <View key={field} style={styles.change}>
            <AppText variant="strong">{FIELD_LABELS[field]}</AppText>
            {gone ? (
              <AppText variant="small" tone="muted">
                {gone}
              </AppText>
            ) : null}
            {come ? (
              <AppText variant="small" tone="info">
                {come}
              </AppText>
            ) : null}
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ change: { gap: 2 } });
