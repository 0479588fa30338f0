import { FlashList } from '@shopify/flash-list';
import ListCell from './ListCell';

// FlashList would otherwise hold its place, and leave a new first item scrolled out of sight.
const SHOW_NEW_ITEMS = { disabled: true };

/** A list that draws only the items in view. */
export default function VirtualList(props) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={SHOW_NEW_ITEMS}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
