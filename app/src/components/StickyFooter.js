import { StyleSheet, View } from 'react-native';
import { layout, space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useBottomInset from '../hooks/ui/useBottomInset';

export default function StickyFooter({ narrow, fluid, children }) {
  const { colours } = useTheme();
  const paddingBottom = Math.max(useBottomInset(), space.md);
  return (
    <View
      style={[styles.footer, { paddingBottom, backgroundColor: colours.card, borderColor: colours.border }]}
    >
      <View style={[layout.column, narrow && layout.narrow, fluid && layout.fluid, styles.content]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  content: { gap: space.sm },
});
