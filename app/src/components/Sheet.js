import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetTextInput,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useKeyboardHeight from '../hooks/ui/useKeyboardHeight';
import InputContext from './sheets/InputContext';
import SheetContent from './sheets/SheetContent';

const SHEET_INPUTS = { Text: BottomSheetTextInput };
const HEADROOM = 48;

function OpenSheet({ locked, ...content }) {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const room = useWindowDimensions().height - useKeyboardHeight() - top - HEADROOM;
  const sheet = useRef(null);
  const open = useRef(false);
  const { onClose } = content;

  useEffect(() => {
    open.current = true;
    sheet.current.present();
    return () => {
      open.current = false;
    };
  }, []);

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  const backdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={locked ? 0 : 'close'}
      />
    ),
    [locked],
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      stackBehavior="push"
      topInset={top}
      enableContentPanningGesture={false}
      enablePanDownToClose={!locked}
      keyboardBlurBehavior="restore"
      backdropComponent={backdrop}
      backgroundStyle={[styles.ground, { backgroundColor: colours.card }]}
      handleIndicatorStyle={{ backgroundColor: colours.outline }}
      // The library also reports the dismissal that follows unmounting, which the owner already knows of.
      onDismiss={() => open.current && onClose()}
    >
      <BottomSheetView>
        <View aria-modal style={content.list ? { height: room } : { maxHeight: room }}>
          <InputContext value={SHEET_INPUTS}>
            <SheetContent {...content} />
          </InputContext>
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

/** `onClose` is a request, so the owner may ask first. A `locked` sheet cannot be swiped away. */
export default function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({ ground: { borderRadius: radius.xl } });
