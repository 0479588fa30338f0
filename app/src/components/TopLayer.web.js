import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

/** Draws above open sheets and dialogs, which react-native-web puts outside the app's root at z-index 9999. */
export default function TopLayer({ children }) {
  return createPortal(<View style={styles.layer}>{children}</View>, document.body);
}

const styles = StyleSheet.create({
  layer: { position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'box-none' },
});
