import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import CheckRow from '../CheckRow';
import EmptyState from '../EmptyState';
import IconBadge from '../IconBadge';

const FROM_THE_TOP = { disabled: true };

export default function ChoiceList({ options, chosen, multiple, onPick, onEndReached, placeholder }) {
  return (
    <FlashList
      data={options}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <CheckRow
            role={multiple ? 'checkbox' : 'radio'}
            label={item.label}
            description={item.description}
            value={chosen.includes(item.value)}
            onChange={() => onPick(item)}
            right={item.icon && <IconBadge name={item.icon} tone={item.tone} />}
          />
        </View>
      )}
      ListEmptyComponent={
        placeholder ?? (
          <EmptyState
            icon="search"
            tone="neutral"
            title="Nothing found"
            message="Try fewer letters, or ask an administrator to add it."
          />
        )
      }
      onEndReached={onEndReached}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingVertical: 2 } });
