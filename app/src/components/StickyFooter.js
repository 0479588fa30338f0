import { StyleSheet, View } from 'react-native';
import { layout, space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useBottomInset from '../hooks/ui/useBottomInset';
import useWide from '../hooks/ui/useWide';

export default function StickyFooter({ narrow, fluid, children }) {
  const { colours } = useTheme();
  const paddingBottom = Math.max(useBottomInset(), space.md);
  const keepsRight = useWide() && !narrow && !fluid;
  return (
    <View
      style={[styles.footer, { paddingBottom, backgroundColor: colours.card, borderColor: colours.border }]}
    >
      <View style={[layout.column, narrow && layout.narrow, fluid && layout.fluid]}>
        <View style={[styles.content, keepsRight && styles.right]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  content: { gap: space.sm },
  right: { alignSelf: 'flex-end', minWidth: 200, maxWidth: '100%' },
});
