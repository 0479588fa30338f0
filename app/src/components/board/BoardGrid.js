import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RAIL_WIDTH, space } from '../../assets/theme/metrics';
import { plural } from '../../helpers/text';
import usePullToRefresh from '../../hooks/ui/usePullToRefresh';
import useWide from '../../hooks/ui/useWide';
import SectionHeading from '../SectionHeading';
import LocationCard from './LocationCard';

const CARD_WIDTH = 330;
const HALF_GAP = space.md / 2;
const IDLE_HEADING = { id: 'idle', status: 'heading' };
// A new alert goes to the top, and must not be left scrolled out of sight above the first card.
const SHOW_NEW_ROWS = { disabled: true };

export default function BoardGrid({ view, header, footer, onRefresh }) {
  const navigation = useNavigation();
  const wide = useWide();
  const room = useWindowDimensions().width - (wide ? RAIL_WIDTH : 0);
  const columns = Math.max(1, Math.floor(room / CARD_WIDTH));
  const { busy, idle, idleCount } = view;
  const data = useMemo(
    () => (idleCount > 0 ? [...busy, IDLE_HEADING, ...idle] : busy),
    [busy, idle, idleCount],
  );
  const open = useCallback((id) => navigation.navigate('Location', { id }), [navigation]);
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToTop();
  }, [view.filters]);

  const { foldable, unfolded, toggleIdle } = view;
  const renderItem = useCallback(
    ({ item }) => (
      <View style={styles.cell}>
        {item === IDLE_HEADING ? (
          <SectionHeading
            action={foldable && { label: unfolded ? 'Fold away' : 'Show all', onPress: toggleIdle }}
          >
            {plural(idleCount, 'idle location')}
          </SectionHeading>
        ) : (
          <LocationCard row={item} onOpen={open} />
        )}
      </View>
    ),
    [foldable, unfolded, toggleIdle, idleCount, open],
  );
  return (
    <FlashList
      key={columns}
      ref={list}
      data={data}
      numColumns={columns}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.status}
      overrideItemLayout={(cell, item) => {
        cell.span = item === IDLE_HEADING ? columns : 1;
      }}
      ListHeaderComponent={<View style={styles.block}>{header}</View>}
      ListFooterComponent={<View style={styles.block}>{footer}</View>}
      refreshControl={usePullToRefresh(onRefresh)}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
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
