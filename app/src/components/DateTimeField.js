import { fromPlantTime, toPlantTime } from '@work-permit/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import { UNREADABLE } from '../constants/dates';
import usePlant from '../hooks/session/usePlant';
import useTextScale from '../hooks/ui/useTextScale';
import WallClockInput from './dates/WallClockInput';
import Field from './Field';

const SKIPPED_TIME = 'That time does not exist at the plant, because the clocks go forward. Choose another.';
const LEAST_WIDTH = { date: 150, time: 128 };

const isWhole = ({ date, time }) => [date, time].every((part) => part && part !== UNREADABLE);

/** An instant, entered in plant time. It reports null while the entry is incomplete or impossible. */
export default function DateTimeField({ label, value = null, onChange, error, hint }) {
  const { utcOffsets } = usePlant();
  const scale = useTextScale();
  const [entered, setEntered] = useState({ instant: null });
  const shown = value && value !== entered.instant ? toPlantTime(value, utcOffsets) : entered;
  const problem = isWhole(shown) && !value ? SKIPPED_TIME : error;

  const change = (part) => (text) => {
    const parts = { date: shown.date, time: shown.time, [part]: text };
    const instant = isWhole(parts) ? fromPlantTime(parts, utcOffsets) : null;
    setEntered({ ...parts, instant });
    onChange(instant);
  };
  return (
    <Field label={label} error={problem} hint={hint}>
      <View style={styles.row}>
        {['date', 'time'].map((part) => (
          <View key={part} style={[styles[part], { flexBasis: LEAST_WIDTH[part] * scale }]}>
            <WallClockInput
              mode={part}
              label={`${label} ${part}`}
              value={shown[part]}
              onChange={change(part)}
              error={problem}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  date: { flexGrow: 3, flexShrink: 1 },
  time: { flexGrow: 2, flexShrink: 1 },
});
