import { View } from 'react-native';
import { SIGNING_STEPS } from '../../constants/signing';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Card from '../Card';
import SectionHeading from '../SectionHeading';
import ShortList from '../ShortList';

const EVENTS = {
  'permit.drafted': 'Drafted',
  'permit.requested': 'Requested by the contractor',
  'permit.edited': 'Draft edited',
  'permit.taken': 'Taken by an issuer',
  'permit.declined': 'Request declined',
  'permit.submitted': 'Submitted for signatures',
  'permit.rejected': 'Rejected',
  'permit.approved': 'All approvals given',
  'permit.started': 'Work started',
  'permit.held': 'Held by an area stop',
  'permit.suspended': 'Work suspended',
  'permit.resumed': 'Work resumed',
  'permit.new_version': 'Reopened for a new version',
  'permit.set_aside': 'Version set aside',
  'permit.conflict_overridden': 'Conflict overridden',
  'permit.handed_back': 'Work ended',
  'permit.closed': 'Permit closed',
  'permit.cancelled': 'Permit cancelled',
  'gas_test.passed': 'Gas test passed',
  'gas_test.failed': 'Gas test failed',
};

export default function History({ permit }) {
  const time = usePlantTime();
  const hasVersions = permit.versions.length > 0;
  return (
    <>
      <SectionHeading>History</SectionHeading>
      <Card role="group" label="History">
        <ShortList items={[...permit.history].reverse()} first={3} noun="events">
          {({ seq, type, step, at, byName, version, reason }) => (
            <View key={seq}>
              <AppText>{step ? SIGNING_STEPS[step].record : EVENTS[type]}</AppText>
              <AppText variant="small" tone="muted">
                {joinParts(time.moment(at), byName, hasVersions && `version ${version}`)}
              </AppText>
              {reason ? <AppText variant="small">“{reason}”</AppText> : null}
            </View>
          )}
        </ShortList>
      </Card>
    </>
  );
}
