import { useSelector } from 'react-redux';
import ServerForm from '../../components/auth/ServerForm';
import SessionEndedNotice from '../../components/auth/SessionEndedNotice';
import SignInForm from '../../components/auth/SignInForm';
import WelcomeFrame from '../../components/auth/WelcomeFrame';
import Button from '../../components/Button';
import DemoPeople from '../../components/demo/DemoPeople';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import OpenInApp from '../../components/location/OpenInApp';
import SectionHeading from '../../components/SectionHeading';
import usePlantLookup from '../../hooks/session/usePlantLookup';
import serverAddress from '../../libs/serverAddress';

function SignIn({ linkedServer }) {
  // An address from a link is shown first, so that no link can send a password to a stranger unseen.
  const lookup = usePlantLookup({ paused: Boolean(linkedServer) });
  const ended = useSelector((state) => state.session.ended);
  const { plant, server } = lookup;
  const retry = () => lookup.lookUp(server);

  if (!plant && serverAddress.canChange) {
    return (
      <WelcomeFrame title="Find your plant" subtitle="Work Permit talks only to your plant’s own server.">
        <ServerForm address={linkedServer ?? server} lookup={lookup} />
      </WelcomeFrame>
    );
  }
  if (!plant) {
    return (
      <WelcomeFrame title="Sign in">
        {lookup.error ? <ErrorState error={lookup.error} onRetry={retry} /> : <LoadingState />}
      </WelcomeFrame>
    );
  }

  const hasDemoPeople = plant.demoPeople?.length > 0;
  return (
    <WelcomeFrame title="Sign in" subtitle={plant.setUp ? plant.name : undefined}>
      <OpenInApp />
      {ended && <SessionEndedNotice ended={ended} plant={plant} />}
      {hasDemoPeople && <DemoPeople people={plant.demoPeople} />}
      {hasDemoPeople && <SectionHeading>Or with an e-mail address</SectionHeading>}
      {plant.setUp ? (
        <SignInForm plant={plant} email={ended?.email} />
      ) : (
        <EmptyState
          icon="construct"
          title="This plant is not set up yet"
          message="Open the set-up link that the server printed when it started."
          action={{ label: 'Check again', onPress: retry }}
        />
      )}
      {serverAddress.canChange && (
        <Button
          small
          kind="plain"
          icon="server-outline"
          label={`Change server (${server})`}
          onPress={lookup.forget}
        />
      )}
    </WelcomeFrame>
  );
}

export default function SignInScreen({ route }) {
  const linkedServer = serverAddress.canChange ? route.params?.server : undefined;
  return <SignIn key={linkedServer} linkedServer={linkedServer} />;
}
