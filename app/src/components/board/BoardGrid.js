import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RAIL_WIDTH, space } from '../../assets/theme/metrics';
import { statusOf } from '../../helpers/locationStatus';
import { plural } from '../../helpers/text';
import useDebounced from '../../hooks/ui/useDebounced';
import usePullToRefresh from '../../hooks/ui/usePullToRefresh';
import useWide from '../../hooks/ui/useWide';
import SectionHeading from '../SectionHeading';
import VirtualList from '../VirtualList';
import LocationCard from './LocationCard';

const CARD_WIDTH = 330;
const HALF_GAP = space.md / 2;
// The list's own default in a browser would draw three screens of cards ahead.
const DRAW_DISTANCE = 250;
const TYPING_PAUSE_MS = 600;

const HEADINGS = {
  inside: (count) => `${plural(count, 'location')} with work or an alert inside`,
  stopped: (count) => `${plural(count, 'location')} in a stopped area`,
  idle: (count) => plural(count, 'idle location'),
};

const isHeading = (item) => 'heading' in item;
const idOf = (item) => item.id;
// The list reuses a cell only for an item of the same kind.
const kindOf = (item) => (isHeading(item) ? 'heading' : 'card');

function useItems({ busy, groups, toggleGroup }) {
  return useMemo(() => {
    const headingOf = ({ key, count, foldable, folded }) => ({
      id: key,
      heading: HEADINGS[key](count),
      action: foldable && { label: folded ? 'Show all' : 'Fold away', onPress: () => toggleGroup(key) },
    });
    return busy.concat(...groups.flatMap((group) => [headingOf(group), group.rows]));
  }, [busy, groups, toggleGroup]);
}

export default function BoardGrid({ view, header, footer, onRefresh }) {
  const navigation = useNavigation();
  const wide = useWide();
  const room = useWindowDimensions().width - (wide ? RAIL_WIDTH : 0);
  const columns = Math.max(1, Math.floor(room / CARD_WIDTH));
  const data = useItems(view);
  // Cards that are drawn ahead would only be replaced by the next letter.
  const isTyping = useDebounced(view.filters.search, TYPING_PAUSE_MS) !== view.filters.search;
  const { searching: brief, inside } = view;
  const open = useCallback((id) => navigation.navigate('Location', { id }), [navigation]);
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToTop();
  }, [view.filters]);

  const renderItem = useCallback(
    ({ item }) => (
      <View style={styles.cell}>
        {isHeading(item) ? (
          <SectionHeading action={item.action}>{item.heading}</SectionHeading>
        ) : (
          <LocationCard row={item} status={statusOf(item, inside)} brief={brief} onOpen={open} />
        )}
      </View>
    ),
    [brief, inside, open],
  );
  return (
    <VirtualList
      key={columns}
      ref={list}
      data={data}
      numColumns={columns}
      drawDistance={isTyping ? 0 : DRAW_DISTANCE}
      renderItem={renderItem}
      keyExtractor={idOf}
      getItemType={kindOf}
      overrideItemLayout={(cell, item) => {
        cell.span = isHeading(item) ? columns : 1;
      }}
      ListHeaderComponent={<View style={styles.block}>{header}</View>}
      ListFooterComponent={<View style={styles.block}>{footer}</View>}
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{
        paddingHorizontal: (wide ? space.xl : space.lg) - HALF_GAP,
        paddingVertical: HALF_GAP,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: HALF_GAP },
  block: { padding: HALF_GAP, gap: space.md },
});
