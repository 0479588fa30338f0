import { hazardsOf, pathOf } from '@work-permit/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space, TARGET } from '../../assets/theme/metrics';
import { STEP_LOOK } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import FileLink from '../files/FileLink';
import Icon from '../Icon';
import IconRow from '../IconRow';
import Touchable from '../Touchable';

function factsOf(content, step) {
  const { location, performers, crewLeadId } = content;
  const isBeforeWork = step !== 'close' && step !== 'handback';
  const isVisitorGoingIn = step === 'accept' && content.company.type === 'external';
  const crew = performers.map(({ id, name }) => (id === crewLeadId ? `${name} (crew lead)` : name));
  const hazards = hazardsOf(content).join(', ') || 'None listed';
  const precautions = content.precautions.join(' · ') || 'None listed';
  const approvers = content.requiredSteps.map((each) => STEP_LOOK[each].label).join(', ');
  const emergency = { tone: 'danger', open: isVisitorGoingIn };
  return [
    { label: 'Hazards', text: hazards, icon: 'warning', tone: 'warning', open: isBeforeWork },
    {
      label: 'Precautions',
      text: precautions,
      icon: 'shield-checkmark',
      tone: 'success',
      open: isBeforeWork,
    },
    { label: 'In an emergency', text: content.emergencyInstructions, icon: 'megaphone', ...emergency },
    { label: 'Muster point', text: location.musterPoint, icon: 'walk', ...emergency },
    { label: 'Location', text: joinParts(location.name, location.tag, pathOf(location)), icon: 'location' },
    { label: 'Crew', text: crew.join(', '), icon: 'people' },
    { label: 'Gas test', text: content.gasTestRequired ? 'Required' : 'Not required', icon: 'speedometer' },
    { label: 'Qualifications', text: content.type.requiredQualIds.join(', '), icon: 'ribbon' },
    { label: 'Issuer', text: content.issuer?.name, icon: 'person' },
    { label: 'Approvals needed', text: approvers, icon: 'create' },
  ].filter(({ text }) => text);
}

function Facts({ facts }) {
  return facts.map(({ label, text, icon, tone }) => (
    <IconRow key={label} icon={icon} tone={tone} label={label}>
      <AppText variant="small">{text}</AppText>
    </IconRow>
  ));
}

/** The content that a signature covers, as it was frozen. What this step turns on is open, and the rest folded. */
export default function SignedContent({ content, step }) {
  const time = usePlantTime();
  const [unfolded, setUnfolded] = useState(false);
  const facts = factsOf(content, step);
  const { number, version, type, location, company } = content;

  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="small" tone="muted">
          {joinParts(number, version > 1 && `Version ${version}`, type.name, location.name)}
        </AppText>
        <AppText variant="small" tone="muted">
          {joinParts(time.span(content.plannedStart, content.plannedEnd), company.name)}
        </AppText>
      </View>
      <AppText>{content.description}</AppText>
      <Facts facts={facts.filter(({ open }) => open)} />
      {content.attachments.map((file) => (
        <FileLink key={file.id} file={file} />
      ))}
      <Touchable
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        style={[layout.row, styles.fold]}
      >
        <AppText variant="strong" tone="brand">
          Everything you are signing
        </AppText>
        <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="brand" />
      </Touchable>
      {unfolded && <Facts facts={facts.filter(({ open }) => !open)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  fold: { minHeight: TARGET, marginVertical: -space.sm },
});
