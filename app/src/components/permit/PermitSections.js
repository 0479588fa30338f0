import { useNavigation } from '@react-navigation/native';
import { isFinished, isLapsed, safeguardsOf } from '@work-permit/rules';
import { MUST_LEAVE_LOOK, permitLook } from '../../constants/permits';
import { isLeading } from '../../helpers/crew';
import useAwaitedSteps from '../../hooks/permits/useAwaitedSteps';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePlant from '../../hooks/session/usePlant';
import useWide from '../../hooks/ui/useWide';
import Columns from '../Columns';
import CrewList from '../crew/CrewList';
import GasFailure from '../location/GasFailure';
import PresenceFlow from '../presence/PresenceFlow';
import RefusedItems from '../queue/RefusedItems';
import StopNotice from '../work/StopNotice';
import StopWorkButton from '../work/StopWorkButton';
import WorkProgress from '../WorkProgress';
import Changes from './Changes';
import CheckIns from './CheckIns';
import Conflicts from './Conflicts';
import Crew from './Crew';
import EarlierVersions from './EarlierVersions';
import GasTests from './GasTests';
import History from './History';
import LaterChanges from './LaterChanges';
import PermitAlerts from './PermitAlerts';
import PermitRecords from './PermitRecords';
import Safeguards from './Safeguards';
import Shortfalls from './Shortfalls';
import Signatures from './Signatures';
import StateNotice from './StateNotice';
import Summary from './Summary';
import UnsavedNotice from './UnsavedNotice';

const isResolved = ({ state }) => state === 'resolved';

/** Everything about a permit: what needs attention and what was agreed, then what has happened under it. */
export default function PermitSections({ permit, presence, now, onRecordGasTest }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { settings } = usePlant();
  const wide = useWide();
  const awaited = useAwaitedSteps(permit);
  const { content, state, alerts } = permit;
  const lapsed = isLapsed(permit, now);
  const records = <PermitRecords permit={permit} />;

  const agreed = (
    <>
      <RefusedItems permitId={permit.id} />
      {permit.actions.includes('edit') && <UnsavedNotice permit={permit} />}
      {(presence.myCheckIn || permit.stopUnconfirmed) && <StopNotice presence={presence} />}
      <PresenceFlow presence={presence} />
      <Summary
        content={content}
        look={presence.order && state === 'active' ? MUST_LEAVE_LOOK : permitLook({ ...permit, lapsed })}
        onOpenLocation={() => navigation.navigate('Location', { id: permit.locationId })}
      >
        {state === 'active' && <WorkProgress startedAt={permit.startedAt} plannedEnd={permit.plannedEnd} />}
      </Summary>
      {permit.failedGasTest && !isFinished(permit) && (
        <GasFailure test={permit.failedGasTest} atId={permit.locationId} />
      )}
      <StateNotice permit={permit} awaited={awaited} lapsed={lapsed} />
      {!permit.actions.includes('suspend') && <StopWorkButton permit={permit} />}
      <Shortfalls shortfalls={permit.shortfalls} />
      <LaterChanges permit={permit} />
      <Conflicts conflicts={permit.conflicts} permitId={permit.id} />
      <PermitAlerts title="Alerts" alerts={alerts.filter((alert) => !isResolved(alert))} />
      <Changes permit={permit} />
      <Safeguards content={content} current={safeguardsOf(permit, settings)} />
      {wide && records}
    </>
  );
  const happened = (
    <>
      <Signatures signatures={permit.signatures} awaited={awaited} />
      {isLeading(permit, user) ? <CrewList permit={permit} /> : <Crew permit={permit} presence={presence} />}
      <GasTests permit={permit} now={now} onRecord={onRecordGasTest} />
      <CheckIns permit={permit} />
      <PermitAlerts title="Resolved alerts" alerts={alerts.filter(isResolved)} first={1} />
      <EarlierVersions versions={permit.versions} />
      <History permit={permit} />
      {!wide && records}
    </>
  );
  return <Columns left={agreed} right={happened} />;
}
