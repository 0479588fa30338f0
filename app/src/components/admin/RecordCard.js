import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import Card from '../Card';
import Icon from '../Icon';
import RecordLine from './RecordLine';

export default function RecordCard({ onPress, ...line }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <RecordLine {...line} />
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: space.md },
  chevron: { justifyContent: 'center' },
});
