import { uniqueNames } from '@work-permit/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { STEP_LOOK } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';

function factsOf(content) {
  const { location, performers, crewLeadId } = content;
  const crew = performers.map(({ id, name }) => (id === crewLeadId ? `${name} (crew lead)` : name));
  return [
    ['Crew', joinParts(content.company.name, crew.join(', '))],
    ['Hazards', uniqueNames([...content.hazards, ...location.hazards]).join(', ') || 'None listed'],
    ['Precautions', content.precautions.join('; ') || 'None listed'],
    ['Gas test', content.gasTestRequired ? 'Required' : 'Not required'],
    ['Qualifications', content.type.requiredQualIds.join(', ')],
    ['Issued by', content.issuer?.name],
    [
      'Needs approval from',
      content.requiredSteps.map((step) => STEP_LOOK[step].label.toLowerCase()).join(', '),
    ],
    ['Attachments', content.attachments.map(({ name }) => name).join(', ')],
    ['Muster point', location.musterPoint],
    ['In an emergency', content.emergencyInstructions],
  ].filter(([, value]) => value);
}

/** The content that a signature covers, as it was frozen. */
export default function SignedContent({ content }) {
  const time = usePlantTime();
  const { location } = content;
  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="strong">{joinParts(content.type.name, location.name, location.tag)}</AppText>
        <AppText variant="small" tone="muted">
          {joinParts(content.number, `version ${content.version}`, location.area)}
        </AppText>
        <AppText variant="small" tone="muted">
          {time.span(content.plannedStart, content.plannedEnd)}
        </AppText>
      </View>
      <AppText>{content.description}</AppText>
      <View style={styles.facts}>
        {factsOf(content).map(([label, value]) => (
          <AppText key={label} variant="small">
            <AppText variant="strong" style={styles.label}>
              {label}:
            </AppText>{' '}
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  facts: { gap: space.xs },
  label: { fontSize: 14, lineHeight: 19 },
});
