import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { STEP_LOOK } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Callout from '../Callout';
import FileLink from '../files/FileLink';

function factsOf(content, briefing) {
  const { location, performers, crewLeadId } = content;
  const crew = performers.map(({ id, name }) => (id === crewLeadId ? `${name} (crew lead)` : name));
  return [
    ['Crew', joinParts(content.company.name, crew.join(', '))],
    ['Hazards of the work', content.hazards.join(', ') || 'None listed'],
    ['Hazards of the location', !briefing && location.hazards.join(', ')],
    ['Precautions', content.precautions.join('; ') || 'None listed'],
    ['Gas test', content.gasTestRequired ? 'Required' : 'Not required'],
    ['Qualifications', content.type.requiredQualIds.join(', ')],
    ['Issued by', content.issuer?.name],
    [
      'Needs approval from',
      content.requiredSteps.map((step) => STEP_LOOK[step].label.toLowerCase()).join(', '),
    ],
    ['Muster point', !briefing && location.musterPoint],
    ['In an emergency', !briefing && content.emergencyInstructions],
  ].filter(([, value]) => value);
}

function Briefing({ content: { location, emergencyInstructions } }) {
  const emergency = [emergencyInstructions, location.musterPoint && `Muster point: ${location.musterPoint}`]
    .filter(Boolean)
    .join('\n');
  return (
    <>
      {location.hazards.length > 0 && (
        <Callout tone="warning" icon="warning" title={`Hazards at ${location.name}`}>
          {location.hazards.join(', ')}
        </Callout>
      )}
      {emergency !== '' && (
        <Callout tone="success" icon="walk" title="In an emergency">
          {emergency}
        </Callout>
      )}
    </>
  );
}

/** The content that a signature covers, as it was frozen. A `briefing` is for someone about to go in. */
export default function SignedContent({ content, briefing }) {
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
        {factsOf(content, briefing).map(([label, value]) => (
          <AppText key={label} variant="small">
            <AppText variant="strong" style={styles.label}>
              {label}:
            </AppText>{' '}
            {value}
          </AppText>
        ))}
      </View>
      {content.attachments.map((file) => (
        <FileLink key={file.id} file={file} />
      ))}
      {briefing && <Briefing content={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  facts: { gap: space.xs },
  label: { fontSize: 14, lineHeight: 19 },
});
