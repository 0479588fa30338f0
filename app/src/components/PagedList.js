import { StyleSheet, View } from 'react-native';
import { layout, space } from '../assets/theme/metrics';
import useBottomInset from '../hooks/ui/useBottomInset';
import usePullToRefresh from '../hooks/ui/usePullToRefresh';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import StickyFooter from './StickyFooter';
import VirtualList from './VirtualList';

function Placeholder({ list, empty }) {
  if (list.error) return <ErrorState error={list.error} onRetry={list.refresh} />;
  return list.loading ? <LoadingState /> : <EmptyState {...empty} />;
}

/** An endless list of the pages that `usePagedList` fetches. */
export default function PagedList({ list, renderItem, header, empty, footer, gap = space.md }) {
  const inset = useBottomInset();
  return (
    <>
      <VirtualList
        data={list.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={[layout.column, { paddingBottom: gap }]}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          <View style={[layout.column, styles.header, header && styles.filled]}>{header}</View>
        }
        ListEmptyComponent={<Placeholder list={list} empty={empty} />}
        ListFooterComponent={list.loadingMore ? <LoadingState /> : null}
        onEndReached={list.loadMore}
        refreshControl={usePullToRefresh(list.refresh)}
        contentContainerStyle={{ paddingBottom: space.md + (footer ? 0 : inset) }}
      />
      {footer ? <StickyFooter>{footer}</StickyFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, gap: space.md },
  filled: { paddingBottom: space.md },
});
