import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useWide from '../hooks/ui/useWide';
import admitTap from '../libs/admitTap';
import SheetContent from './sheets/SheetContent';

/** In a browser a sheet is a modal dialog, which traps the keyboard's focus and answers Escape. */
export default function Sheet({ visible, locked, ...content }) {
  const { colours } = useTheme();
  const wide = useWide();
  if (!visible) return null;

  const close = () => content.onClose();
  return (
    <Modal transparent aria-label={content.title} onRequestClose={close}>
      <View style={[styles.stage, wide && styles.centred, { backgroundColor: colours.scrim }]}>
        <View
          style={[
            styles.panel,
            wide ? styles.floating : styles.rising,
            content.list && styles.tall,
            { backgroundColor: colours.card },
          ]}
        >
          <SheetContent {...content} />
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={locked}
          onPress={(event) => admitTap(event) && close()}
          style={styles.backdrop}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  backdrop: { position: 'absolute', inset: 0, cursor: 'default' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    maxHeight: '94%',
    paddingTop: space.sm,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    animationDuration: '180ms',
    animationTimingFunction: 'ease-out',
  },
  rising: { animationKeyframes: { from: { transform: 'translateY(48px)', opacity: 0 } } },
  floating: {
    borderRadius: radius.xl,
    paddingHorizontal: space.sm,
    animationKeyframes: { from: { opacity: 0 } },
  },
  tall: { height: 640 },
});
