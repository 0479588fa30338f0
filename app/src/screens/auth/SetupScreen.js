import SetupForm from '../../components/auth/SetupForm';
import WelcomeFrame from '../../components/auth/WelcomeFrame';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import usePlantLookup from '../../hooks/session/usePlantLookup';

function Content({ token, onSignIn }) {
  const { plant, error, server, lookUp } = usePlantLookup();
  const action = { label: 'Go to sign-in', onPress: onSignIn };
  if (!token || !server) {
    const message = 'Open the whole set-up link that the server printed, in a browser.';
    return <EmptyState icon="link" title="This link is not complete" message={message} action={action} />;
  }
  if (error) return <ErrorState error={error} onRetry={() => lookUp(server)} />;
  if (!plant) return <LoadingState />;
  if (plant.setUp) {
    const message = 'A set-up link works once.';
    return (
      <EmptyState
        icon="checkmark-circle"
        title={`${plant.name} is set up`}
        message={message}
        action={action}
      />
    );
  }
  return <SetupForm token={token} />;
}

export default function SetupScreen({ navigation, route }) {
  return (
    <WelcomeFrame title="Set up your plant" subtitle="Locations and people come next, from the board.">
      <Content token={route.params?.token} onSignIn={() => navigation.replace('SignIn')} />
    </WelcomeFrame>
  );
}
