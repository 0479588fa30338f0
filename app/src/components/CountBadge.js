import { StyleSheet, View } from 'react-native';
import { font, radius } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import AppText from './AppText';

export default function CountBadge({ count, style }) {
  const { colours } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colours.badge }, style]}>
      <AppText colour={colours.onFill} style={styles.count} maxFontSizeMultiplier={1.15} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 19, paddingHorizontal: 5, borderRadius: radius.pill, alignItems: 'center' },
  count: { fontFamily: font.bold, fontSize: 11, lineHeight: 18 },
});
