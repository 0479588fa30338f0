import { StyleSheet, View } from 'react-native';
import { layout, space } from '../assets/theme/metrics';
import AppText from './AppText';

export default function Bullets({ items }) {
  if (items.length === 0) return <AppText>None listed</AppText>;
  return items.map((item) => (
    <View key={item} style={styles.item}>
      <AppText aria-hidden>•</AppText>
      <AppText style={layout.fill}>{item}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({ item: { flexDirection: 'row', gap: space.sm } });
