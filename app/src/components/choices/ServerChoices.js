import usePagedList from '../../hooks/server/usePagedList';
import useDebounced from '../../hooks/ui/useDebounced';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';
import ChoiceList from './ChoiceList';

export default function ServerChoices({ source, search, ...props }) {
  const q = useDebounced(search) || undefined;
  const list = usePagedList(['choices', source.key].flat().join('/'), source.fetchPage, { q });
  const waiting = list.loading ? <LoadingState /> : undefined;
  return (
    <ChoiceList
      {...props}
      options={list.items.map(source.toOption)}
      onEndReached={list.loadMore}
      placeholder={list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : waiting}
    />
  );
}
