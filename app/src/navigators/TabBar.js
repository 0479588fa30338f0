import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import TabStrip from './TabStrip';

export default function TabBar(props) {
  const { colours } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.sm);
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom, backgroundColor: colours.card, borderColor: colours.border }]}
    >
      <TabStrip {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 6, paddingHorizontal: 6, borderTopWidth: StyleSheet.hairlineWidth },
});
