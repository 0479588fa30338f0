import useSigningKey from '../../hooks/signing/useSigningKey';
import AppText from '../AppText';
import Button from '../Button';
import Callout from '../Callout';
import PhoneOnlyNotice from './PhoneOnlyNotice';

function nextStep(key, { isEmpty }) {
  if (!key) return 'Set up signing once on this device, then confirm.';
  return isEmpty ? 'Read to the end, then draw the signature.' : 'The position and the time are recorded.';
}

/** The foot of the sheet: what went wrong, if anything, and the one thing to do next. */
export default function SignatureActions({ signature }) {
  const { allowed, key, wording, enrol, enrolling, error: enrolmentError } = useSigningKey();
  if (!allowed) return <PhoneOnlyNotice />;
  if (signature.hasUnreadChange)
    return (
      <Button
        kind="outlined"
        icon="eye"
        label="I have read the new version"
        onPress={signature.confirmChangeRead}
      />
    );

  const error = enrolmentError ?? signature.error;
  const wayRound =
    error?.code === 'position_timeout'
      ? { label: 'Sign without a position', onPress: signature.confirmWithoutPosition }
      : undefined;

  function setUp() {
    signature.forgetError();
    enrol();
  }

  return (
    <>
      {error ? (
        <Callout tone="danger" action={wayRound}>
          {error.message}
        </Callout>
      ) : (
        <AppText variant="small" tone="muted" center>
          {nextStep(key, signature)}
        </AppText>
      )}
      {key ? (
        <Button
          icon={wording.icon}
          label={wording.confirm}
          busy={signature.busy}
          onPress={signature.confirm}
        />
      ) : (
        <Button icon={wording.icon} label={wording.enrol} busy={enrolling} onPress={setUp} />
      )}
    </>
  );
}
