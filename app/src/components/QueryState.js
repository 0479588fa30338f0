import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

export default function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}
