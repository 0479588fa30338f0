import Body from '../../components/Body';
import Callout from '../../components/Callout';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import RefusedItems from '../../components/queue/RefusedItems';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import CurrentWork from '../../components/work/CurrentWork';
import StrayVisits from '../../components/work/StrayVisits';
import WorkCard from '../../components/work/WorkCard';
import useConnection from '../../hooks/sync/useConnection';
import useMyWork from '../../hooks/work/useMyWork';

function WorkList({ title, permits, onOpen }) {
  if (permits.length === 0) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {permits.map((permit) => (
        <WorkCard key={permit.id} permit={permit} onPress={() => onOpen(permit.id)} />
      ))}
    </>
  );
}

export default function MyWorkScreen({ navigation }) {
  const { current, today, upcoming, strayVisits, synced, missing } = useMyWork();
  const { online, retry } = useConnection();
  const isComplete = synced && missing === 0;
  const open = (id) => navigation.navigate('Permit', { id });

  return (
    <Screen title="My work">
      <Body onRefresh={retry}>
        <StrayVisits visits={strayVisits} />
        {!current && <RefusedItems />}
        {!isComplete && !online && (
          <Callout tone="warning" icon="cloud-offline" action={{ label: 'Try again', onPress: retry }}>
            Not all of your permits are on this device yet. They will arrive when the connection is back.
          </Callout>
        )}
        {current && <CurrentWork key={current.id} permitId={current.id} onOpen={() => open(current.id)} />}
        {!current && !isComplete && online && <LoadingState />}
        {!current && isComplete && strayVisits.length === 0 && (
          <EmptyState
            icon="hammer"
            title="No work for you today"
            message="A permit appears here once an issuer submits it with your name on it."
          />
        )}
        <WorkList title="Also today" permits={today} onOpen={open} />
        <WorkList title="Upcoming" permits={upcoming} onOpen={open} />
      </Body>
    </Screen>
  );
}
