import { gasTestRefusal, goesStaleAt, inWords, isFinished, ownGasTests } from '@work-permit/rules';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { GAS_READINGS } from '../../constants/gas';
import { joinParts } from '../../helpers/text';
import usePlant from '../../hooks/session/usePlant';
import useCramped from '../../hooks/ui/useCramped';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Callout from '../Callout';
import Card from '../Card';
import SectionHeading from '../SectionHeading';
import ShortList from '../ShortList';
import StatusPill from '../StatusPill';

const PASSED = { label: 'Passed', icon: 'checkmark-circle', tone: 'success' };
const FAILED = { label: 'Failed', icon: 'close-circle', tone: 'danger' };

function GasTest({ test, isOwn, goodUntil }) {
  const { colours } = useTheme();
  const time = usePlantTime();
  const flexBasis = useCramped() ? '40%' : 0;
  return (
    <Card
      role="group"
      label="Gas test"
      title={time.moment(test.testedAt)}
      subtitle={joinParts(!isOwn && `At ${test.locationName}`, test.testedByName, test.instrument)}
      right={<StatusPill {...(test.passed ? PASSED : FAILED)} />}
    >
      <View style={styles.readings}>
        {GAS_READINGS.map(({ name, label, unit }) => (
          <View key={name} style={[styles.reading, { flexBasis, backgroundColor: colours.sunken }]}>
            <AppText variant="label" tone="muted">
              {label}
            </AppText>
            <AppText variant="strong" center>
              {test[name]} {unit}
            </AppText>
          </View>
        ))}
      </View>
      {!test.passed && (
        <AppText variant="small" tone="danger">
          Out of bounds: {inWords(test.faults)}.
        </AppText>
      )}
      {goodUntil && (
        <AppText variant="small" tone="success">
          Good until {time.recent(goodUntil)}
        </AppText>
      )}
    </Card>
  );
}

export default function GasTests({ permit, now, onRecord }) {
  const plant = usePlant();
  const { gasTests } = permit;
  const isOpen = !isFinished(permit) && permit.state !== 'handback';
  const refusal = isOpen && gasTestRefusal({ permit, plant, at: now });
  if (gasTests.length === 0 && !refusal) return null;

  const mayRecord = permit.actions.includes('gas_test');
  const counts = (test) =>
    isOpen && !refusal && permit.demands.gasTestRequired && test === ownGasTests(permit)[0];
  return (
    <>
      <SectionHeading action={mayRecord ? { label: 'Record', onPress: onRecord } : undefined}>
        Gas tests
      </SectionHeading>
      {refusal && !permit.failedGasTest && (
        <Callout tone="warning" icon="speedometer">
          {mayRecord ? 'A new gas test must pass before anyone checks in.' : refusal.message}
        </Callout>
      )}
      <ShortList items={gasTests} first={1} noun="gas tests">
        {(test) => (
          <GasTest
            key={test.id}
            test={test}
            isOwn={test.permitId === permit.id}
            goodUntil={counts(test) && goesStaleAt(test, plant.settings)}
          />
        )}
      </ShortList>
    </>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  reading: { flexGrow: 1, alignItems: 'center', paddingVertical: space.sm, borderRadius: radius.md },
});
