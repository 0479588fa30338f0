import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import { asOption, chosenValues, toggled } from '../helpers/choices';
import Chip from './Chip';
import Field from './Field';

export default function ChipGroup({ label, options, value, onChange, multiple, error, hint }) {
  const chosen = chosenValues(value);
  return (
    <Field label={label} error={error} hint={hint}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map(asOption).map((option) => {
          const selected = chosen.includes(option.value);
          return (
            <Chip
              key={option.value}
              role={multiple ? 'checkbox' : 'radio'}
              label={option.label}
              icon={selected && multiple ? 'checkmark' : option.icon}
              selected={selected}
              onPress={() => onChange(multiple ? toggled(chosen, option.value) : option.value)}
            />
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
