import { withHeld } from '../../helpers/choices';
import usePagedList from '../../hooks/server/usePagedList';
import useDebounced from '../../hooks/ui/useDebounced';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';
import ChoiceList from './ChoiceList';

export default function ServerChoices({ source, held, search, ...props }) {
  const q = useDebounced(search) || undefined;
  const list = usePagedList(['choices', source.key].flat().join('/'), source.fetchPage, { q });
  const waiting = list.loading ? <LoadingState /> : undefined;
  const options = list.items.map(source.toOption);
  const showsHeld = !q && !list.loading && !list.error;
  return (
    <ChoiceList
      {...props}
      options={showsHeld ? withHeld(options, held, { complete: !list.hasMore }) : options}
      onEndReached={list.loadMore}
      placeholder={list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : waiting}
    />
  );
}
