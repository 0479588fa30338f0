import { StyleSheet, Switch, View } from 'react-native';
import { space, TARGET } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import RowText from './RowText';
import Touchable from './Touchable';

export default function SwitchRow({ label, description, value, onChange, disabled }) {
  const { colours } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText label={label} description={description} tone={disabled ? 'muted' : undefined} />
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={Boolean(value)}
          disabled={disabled}
          trackColor={{ false: colours.outline, true: colours.fill }}
          thumbColor={colours.onFill}
          activeThumbColor={colours.onFill}
        />
      </View>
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
  // The whole row is the control; the switch only shows its state.
  picture: { pointerEvents: 'none' },
});
