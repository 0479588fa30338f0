import { isNoAnswer } from '../api/errors';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const offline = isNoAnswer(error);
  return (
    <EmptyState
      icon={offline ? 'cloud-offline' : 'alert-circle'}
      tone={offline ? 'neutral' : 'danger'}
      title={offline ? 'No connection' : 'This could not be loaded'}
      message={error.message}
      action={onRetry && { label: 'Try again', icon: 'refresh', kind: 'outlined', onPress: () => onRetry() }}
    />
  );
}
