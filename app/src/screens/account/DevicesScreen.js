import SessionRows from '../../components/account/SessionRows';
import SigningKeyRows from '../../components/account/SigningKeyRows';
import Body from '../../components/Body';
import DemoControls from '../../components/demo/DemoControls';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import SigningSetup from '../../components/signing/SigningSetup';

export default function DevicesScreen() {
  return (
    <Screen title="Devices">
      <Body>
        <SectionHeading>Signing on this device</SectionHeading>
        <SigningSetup />
        <DemoControls biometrics />
        <SigningKeyRows />
        <SessionRows />
      </Body>
    </Screen>
  );
}
