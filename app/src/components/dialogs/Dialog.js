import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import OrderAbove from '../alerts/OrderAbove';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

export default function Dialog({
  title,
  message,
  confirmLabel = 'Confirm',
  cancelLabel = 'Cancel',
  danger,
  busy,
  holdsText,
  onConfirm,
  onCancel,
  children,
}) {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => holdsText || onCancel()}>
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colours.scrim }]}>
        <OrderAbove style={{ paddingTop: top }} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stage}>
          <View style={[styles.panel, { backgroundColor: colours.card }]}>
            <AppText role="heading" aria-level={2} variant="heading">
              {title}
            </AppText>
            {message ? <AppText tone="muted">{message}</AppText> : null}
            {children}
            <ButtonRow style={styles.buttons}>
              <Button small kind="outlined" label={cancelLabel} disabled={busy} onPress={onCancel} />
              <Button
                small
                kind={danger ? 'danger' : 'filled'}
                label={confirmLabel}
                busy={busy}
                onPress={onConfirm}
              />
            </ButtonRow>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  panel: { width: '100%', maxWidth: 440, padding: space.xl, gap: space.md, borderRadius: radius.xl },
  buttons: { marginTop: space.sm },
});
