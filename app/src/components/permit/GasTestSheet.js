import { gasFaults, gasTestSchema, LIMITS } from '@work-permit/rules';
import { StyleSheet, View } from 'react-native';
import gasTests from '../../api/gasTests';
import { space } from '../../assets/theme/metrics';
import { GAS_READINGS } from '../../constants/gas';
import { withNumbers } from '../../helpers/records';
import { toastError, toastSuccess } from '../../helpers/toast';
import usePlant from '../../hooks/session/usePlant';
import useDialogs from '../../hooks/ui/useDialogs';
import useForm from '../../hooks/ui/useForm';
import Button from '../Button';
import Callout from '../Callout';
import Locked from '../Locked';
import Sheet from '../Sheet';
import TextField from '../TextField';
import GasOutlook, { useReachedWork } from './GasOutlook';

const DISCARD = {
  title: 'Discard these readings?',
  message: 'They have not been recorded.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};
const MAY_BE_RECORDED = 'No answer came, so they may have been recorded. Check the gas tests afterwards.';

const NO_READINGS = Object.fromEntries(GAS_READINGS.map(({ name }) => [name, '']));

const toInput = withNumbers(...GAS_READINGS.map(({ name }) => name));

const limitsOf = (settings, { maxLel }) => ({
  oxygen: `${settings.minOxygen} to ${settings.maxOxygen}`,
  lel: maxLel != null && maxLel < settings.lelBelow ? `At most ${maxLel}` : `Below ${settings.lelBelow}`,
  h2s: `At most ${settings.maxH2s}`,
  co: `At most ${settings.maxCo}`,
});

/** A test for a `permit`, or without one for the `place` alone. */
export default function GasTestSheet({ permit, place, onClose }) {
  const { settings } = usePlant();
  const { confirm } = useDialogs();
  const demands = permit?.demands ?? {};
  const failedElsewhere = permit?.failedGasTest && permit.failedGasTest.locationId !== place.id;
  const subject = permit ? { permitId: permit.id } : { locationId: place.id };
  const blank = { ...NO_READINGS, instrument: permit?.gasTests[0]?.instrument ?? '' };
  const form = useForm(gasTestSchema, blank, { toInput });
  const input = toInput(form.values);
  const limits = limitsOf(settings, demands);
  // Half-typed oxygen would read as a failure, so nothing is judged until all four are in.
  const isComplete = GAS_READINGS.every(({ name }) => Number.isFinite(input[name]));
  const faults = isComplete ? gasFaults(input, settings, demands) : [];
  const { instrument, ...readings } = input;
  const work = useReachedWork(subject, isComplete ? readings : undefined);
  const stopsWork = faults.length > 0 || work?.some(({ stops }) => stops);

  const record = form.submit(async (entered) => {
    const test = await gasTests.record(subject, entered);
    if (test.passed) toastSuccess('Gas test passed');
    else toastError(`The gas test failed. All work at ${place.name} is stopped.`);
    onClose();
  });
  const question = form.mayBeSaved ? { ...DISCARD, message: MAY_BE_RECORDED } : DISCARD;
  const askToClose = async () => (!form.dirty || (await confirm(question))) && onClose();

  return (
    <Sheet
      visible
      title="Record a gas test"
      locked={form.dirty}
      onClose={askToClose}
      footer={
        <Button
          kind={stopsWork ? 'danger' : 'filled'}
          label={stopsWork ? 'Record and stop work' : 'Record test'}
          busy={form.busy}
          onPress={record}
        />
      }
    >
      {failedElsewhere && (
        <Callout tone="warning">
          {`This test is for ${place.name}. It cannot lift the failure at ${permit.failedGasTest.locationName}, which needs a test of its own.`}
        </Callout>
      )}
      {form.mayBeSaved && (
        <Callout tone="warning" title="This test may have been recorded">
          No answer came. Sent again unchanged, it is recorded once. A recorded test cannot be altered, so a
          corrected one is added after it.
        </Callout>
      )}
      <Locked value={form.locked}>
        <View style={styles.grid}>
          {GAS_READINGS.map(({ name, label, unit }) => (
            <TextField
              key={name}
              label={`${label} (${unit})`}
              hint={limits[name]}
              inputMode="decimal"
              maxLength={8}
              style={styles.reading}
              {...form.field(name)}
            />
          ))}
        </View>
        <TextField
          label="Instrument"
          placeholder="Model and serial"
          maxLength={LIMITS.name}
          {...form.field('instrument')}
        />
      </Locked>
      <GasOutlook faults={faults} work={work} placeName={place.name} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  reading: { flexGrow: 1, flexBasis: '40%' },
});
