import useConnection from '../../hooks/sync/useConnection';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';

export default function NotLoaded() {
  const { online, retry } = useConnection();
  if (online) return <LoadingState label="Loading the board" />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="neutral"
      title="No connection"
      message="The board has not been loaded on this device yet. Move within reach of the plant's network."
      action={{ label: 'Try again', icon: 'refresh', kind: 'outlined', onPress: () => retry() }}
    />
  );
}
