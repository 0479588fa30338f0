import { useNavigation } from '@react-navigation/native';
import { failureInWords } from '@work-permit/rules';
import Callout from '../Callout';

/** A failed test that stops work at the location `atId`, with the way to where the next one must be taken. */
export default function GasFailure({ test, atId }) {
  const navigation = useNavigation();
  const { locationId, locationName } = test;
  const open = {
    label: `Open ${locationName}`,
    onPress: () => navigation.push('Location', { id: locationId }),
  };
  return (
    <Callout
      tone="danger"
      icon="speedometer"
      title="Stopped by a gas test"
      action={locationId && locationId !== atId ? open : undefined}
    >
      {`${failureInWords(test)} No work may go on here until a test passes at ${locationName}.`}
    </Callout>
  );
}
