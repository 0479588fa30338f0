import { FlashList } from '@shopify/flash-list';
import ListCell from './ListCell';

// FlashList would otherwise hold its place, and leave a new first item scrolled out of sight.
const SHOW_NEW_ITEMS = { disabled: true };

// When a list shrinks, FlashList can leave a spare cell pointing past its end, and throws "index out of bounds" on
// drawing it. Cells that scroll out of view are still reused for those that scroll in.
const SPARE_CELLS = 0;

/**
 * A list that draws only the items in view. Its `data` must not come from a deferred value or a transition: FlashList
 * drops its layouts as it renders, while the cells of a render that is put off are still being measured.
 */
export default function VirtualList(props) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={SHOW_NEW_ITEMS}
      maxItemsInRecyclePool={SPARE_CELLS}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
