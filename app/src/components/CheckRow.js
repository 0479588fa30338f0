import { StyleSheet } from 'react-native';
import { space, TARGET } from '../assets/theme/metrics';
import Icon from './Icon';
import RowText from './RowText';
import Touchable from './Touchable';

const MARKS = { checkbox: ['square-outline', 'checkbox'], radio: ['radio-button-off', 'radio-button-on'] };

export default function CheckRow({
  label,
  description,
  value,
  onChange,
  disabled,
  role = 'checkbox',
  right,
  ...props
}) {
  const [off, on] = MARKS[role];
  return (
    <Touchable
      role={role}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
      {...props}
    >
      <Icon name={value ? on : off} size={26} tone={value && !disabled ? 'brand' : 'muted'} />
      <RowText label={label} description={description} tone={disabled ? 'muted' : undefined} />
      {right}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
});
