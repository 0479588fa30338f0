import { contentToSign } from '@work-permit/rules';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { SIGNING_STEPS } from '../../constants/signing';
import useSignature from '../../hooks/signing/useSignature';
import useDialogs from '../../hooks/ui/useDialogs';
import useLeaveGuard from '../../hooks/ui/useLeaveGuard';
import AppText from '../AppText';
import Callout from '../Callout';
import DemoControls from '../demo/DemoControls';
import Locked from '../Locked';
import Sheet from '../Sheet';
import Declarations from './Declarations';
import SignatureActions from './SignatureActions';
import SignaturePad from './SignaturePad';
import SignedContent from './SignedContent';
import SignerWarnings from './SignerWarnings';

const MISSING_INPUT = ['empty_signature', 'incomplete', 'people_present', 'conflict'];

const DISCARD = {
  title: 'Leave without signing?',
  message: 'What you drew and typed here will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep signing',
  danger: true,
};

function OpenSheet({ permit, step, witnessFor, onClose, onSigned }) {
  const { tones } = useTheme();
  const { confirm } = useDialogs();
  const [penDown, setPenDown] = useState(false);
  const signature = useSignature({
    permit,
    step,
    witnessFor,
    onSigned() {
      onClose();
      onSigned?.();
    },
  });
  useLeaveGuard(signature.hasInput);
  const { content } = contentToSign(permit, step);

  // Once the pen has lifted, so that the pad doesn't move under it as the message goes.
  const answered = useEffectEvent(
    () => signature.failure?.code === 'empty_signature' && signature.forgetError(),
  );
  useEffect(() => {
    if (!penDown) answered();
  }, [penDown]);

  const scroll = useRef(null);
  const statementY = useRef(0);
  useEffect(() => {
    if (MISSING_INPUT.includes(signature.failure?.code)) scroll.current.scrollTo({ y: statementY.current });
  }, [signature.failure]);

  useEffect(() => {
    if (signature.hasUnreadChange) scroll.current.scrollTo({ y: 0 });
  }, [signature.hasUnreadChange]);

  async function askToClose() {
    if (signature.busy) return;
    if (!signature.hasInput || (await confirm(DISCARD))) onClose();
  }

  return (
    <Sheet
      visible
      title={witnessFor ? `Acceptance of ${witnessFor.name}` : SIGNING_STEPS[step].title}
      onClose={askToClose}
      locked={signature.hasInput}
      scrollEnabled={!penDown}
      scrollRef={scroll}
      footer={<SignatureActions signature={signature} />}
    >
      {signature.hasUnreadChange && (
        <Callout tone="danger" title="This permit has changed while you had it open">
          {`It is now version ${content.version}. The pad has been cleared. Read it again before you sign.`}
        </Callout>
      )}
      {witnessFor && (
        <Callout icon="people">
          {`Hand this device to ${witnessFor.name} to read and draw. You then confirm it as their witness.`}
        </Callout>
      )}
      <SignedContent content={content} step={step} />
      <SignerWarnings permit={permit} step={step} />
      <View
        onLayout={({ nativeEvent }) => {
          statementY.current = nativeEvent.layout.y;
        }}
        style={[styles.statement, { backgroundColor: tones.brand.bg }]}
      >
        <AppText variant="strong">{permit.statements[step]}</AppText>
      </View>
      <Locked value={signature.busy}>
        <Declarations
          permit={permit}
          step={step}
          entries={signature.entries}
          onEnter={signature.enter}
          noteError={signature.noteError}
        />
      </Locked>
      <SignaturePad
        hint={witnessFor ? `${witnessFor.name} signs here` : 'Draw your signature here'}
        drawing={signature.drawing}
        disabled={signature.busy || signature.hasUnreadChange}
        onTouch={setPenDown}
      />
      <DemoControls biometrics />
    </Sheet>
  );
}

/** Open for as long as `step` is set. With `witnessFor`, that crew member draws and their lead confirms. */
export default function SignatureSheet({ permit, step, ...handlers }) {
  return step ? <OpenSheet key={`${permit.id}/${step}`} permit={permit} step={step} {...handlers} /> : null;
}

const styles = StyleSheet.create({ statement: { padding: space.md, borderRadius: radius.lg } });
