import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import EmptyState from '../EmptyState';
import ChoiceRow from './ChoiceRow';

const FROM_THE_TOP = { disabled: true };

export default function ChoiceList({ options, onEndReached, placeholder, ...choice }) {
  return (
    <FlashList
      data={options}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ChoiceRow option={item} {...choice} />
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
