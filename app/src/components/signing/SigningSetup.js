import useSigningKey from '../../hooks/signing/useSigningKey';
import SetupStep from '../auth/SetupStep';
import PhoneOnlyNotice from './PhoneOnlyNotice';

export default function SigningSetup() {
  const { allowed, key, wording, enrol, enrolling, error } = useSigningKey();
  if (!allowed) return <PhoneOnlyNotice />;
  return (
    <SetupStep
      title={wording.name}
      explanation={wording.explanation}
      ready={Boolean(key)}
      error={error}
      action={{ icon: wording.icon, label: wording.enrol, busy: enrolling, onPress: enrol }}
    />
  );
}
