import { useState } from 'react';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import SetupStep from '../../components/auth/SetupStep';
import WelcomeFrame from '../../components/auth/WelcomeFrame';
import Button from '../../components/Button';
import DemoControls from '../../components/demo/DemoControls';
import SigningSetup from '../../components/signing/SigningSetup';
import useServerAction from '../../hooks/server/useServerAction';
import useSimulation from '../../hooks/session/useSimulation';
import useSigningKey from '../../hooks/signing/useSigningKey';
import position from '../../libs/position';
import { firstRunFinished } from '../../redux/sessionSlice';

export default function FirstRunScreen() {
  const dispatch = useDispatch();
  const { key, allowed } = useSigningKey();
  const [granted, setGranted] = useState(false);
  const permission = useServerAction(position.askPermission, {
    quiet: true,
    onSuccess: () => setGranted(true),
  });
  const isLocated = useSimulation().position !== 'real' || granted;
  const isReady = isLocated && (Boolean(key) || !allowed);

  return (
    <WelcomeFrame title="Get ready to sign" subtitle="Two things, once on this device.">
      <SigningSetup />
      <SetupStep
        title="Location"
        explanation="Your position is read only at the moment you check in or sign, to show that you were at the job. You are never tracked."
        ready={isLocated}
        error={permission.error}
        action={{
          icon: 'location',
          label: 'Allow location',
          busy: permission.busy,
          onPress: () => permission.run(),
        }}
      />
      <Button
        kind={isReady ? 'filled' : 'plain'}
        label={isReady ? 'Continue' : 'Skip for now'}
        onPress={() => dispatch(firstRunFinished())}
      />
      {!isReady && (
        <AppText variant="small" tone="muted" center>
          Watching the board needs neither. You are asked again when you first sign.
        </AppText>
      )}
      <DemoControls biometrics />
    </WelcomeFrame>
  );
}
