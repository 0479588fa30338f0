import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space } from '../../assets/theme/metrics';
import OrderAbove from '../alerts/OrderAbove';
import AppText from '../AppText';
import IconButton from '../IconButton';

export default function SheetContent({
  title,
  onClose,
  footer,
  list,
  scrollEnabled = true,
  scrollRef,
  children,
}) {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <OrderAbove style={styles.order} />
      <View style={[layout.row, styles.head]}>
        <AppText role="heading" aria-level={2} variant="heading" style={layout.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" tone="muted" onPress={() => onClose()} />
      </View>
      {list ? (
        <View style={layout.fill}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          scrollEnabled={scrollEnabled}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
      <View style={[footer && styles.footer, { paddingBottom: Math.max(bottom, space.lg) }]}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  order: { margin: space.sm, borderRadius: radius.lg, overflow: 'hidden' },
  head: { paddingLeft: space.lg, paddingRight: space.xs },
  body: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.sm },
});
