import { closesEarlierVersion, contentToSign } from '@work-permit/rules';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { SIGNING_STEPS } from '../../constants/signing';
import useSignature from '../../hooks/signing/useSignature';
import useDialogs from '../../hooks/ui/useDialogs';
import AppText from '../AppText';
import Callout from '../Callout';
import DemoControls from '../demo/DemoControls';
import Sheet from '../Sheet';
import Declarations from './Declarations';
import SignatureActions from './SignatureActions';
import SignaturePad from './SignaturePad';
import SignedContent from './SignedContent';

const DISCARD = {
  title: 'Leave without signing?',
  message: 'What you drew and typed here will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep signing',
  danger: true,
};

function OpenSheet({ permit, step, onClose, onSigned }) {
  const { tones } = useTheme();
  const { confirm } = useDialogs();
  const [penDown, setPenDown] = useState(false);
  const signature = useSignature({
    permit,
    step,
    onSigned() {
      onClose();
      onSigned?.();
    },
  });
  const { content } = contentToSign(permit, step);

  // Once the pen has lifted, so that the pad doesn't move under it as the message goes.
  const answered = useEffectEvent(
    () => signature.error?.code === 'empty_signature' && signature.forgetError(),
  );
  useEffect(() => {
    if (!penDown) answered();
  }, [penDown]);

  async function askToClose() {
    if (signature.busy) return;
    if (!signature.hasInput || (await confirm(DISCARD))) onClose();
  }

  return (
    <Sheet
      visible
      title={SIGNING_STEPS[step].title}
      onClose={askToClose}
      locked={signature.hasInput}
      scrollEnabled={!penDown}
      footer={<SignatureActions signature={signature} />}
    >
      {step === 'close' && closesEarlierVersion(permit) && (
        <Callout tone="warning">
          {`Version ${permit.version} was never approved and will be set aside. You are closing version ${content.version}.`}
        </Callout>
      )}
      <SignedContent content={content} />
      <View style={[styles.statement, { backgroundColor: tones.brand.bg }]}>
        <AppText variant="strong">{permit.statements[step]}</AppText>
      </View>
      <Declarations
        permit={permit}
        step={step}
        entries={signature.entries}
        onEnter={signature.enter}
        noteError={signature.noteError}
      />
      <SignaturePad drawing={signature.drawing} disabled={signature.busy} onTouch={setPenDown} />
      <DemoControls biometrics />
    </Sheet>
  );
}

/** Open for as long as `step` is set. */
export default function SignatureSheet({ permit, step, ...handlers }) {
  return step ? <OpenSheet key={`${permit.id}/${step}`} permit={permit} step={step} {...handlers} /> : null;
}

const styles = StyleSheet.create({ statement: { padding: space.md, borderRadius: radius.lg } });
