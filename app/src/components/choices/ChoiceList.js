import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import EmptyState from '../EmptyState';
import VirtualList from '../VirtualList';
import ChoiceRow from './ChoiceRow';

export default function ChoiceList({ options, onEndReached, placeholder, ...choice }) {
  return (
    <VirtualList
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
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingVertical: 2 } });
