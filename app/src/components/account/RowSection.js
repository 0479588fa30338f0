import Button from '../Button';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';
import MenuGroup from '../MenuGroup';
import SectionHeading from '../SectionHeading';

/** A heading and the rows of a short paged list, for a screen that holds more than one list. */
export default function RowSection({ title, list, children }) {
  if (list.items.length === 0 && !list.loading && !list.error) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {list.loading && <LoadingState />}
      {list.error && list.items.length === 0 && <ErrorState error={list.error} onRetry={list.refresh} />}
      <MenuGroup>{list.items.map(children)}</MenuGroup>
      {list.hasMore && (
        <Button small kind="plain" label="Show more" busy={list.loadingMore} onPress={list.loadMore} />
      )}
    </>
  );
}
