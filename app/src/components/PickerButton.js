import { StyleSheet, View } from 'react-native';
import { layout, radius, space, TARGET } from '../assets/theme/metrics';
import useFieldBox from '../hooks/ui/useFieldBox';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A form control that shows its value and opens a picker. */
export default function PickerButton({ label, text, placeholder, icon, error, disabled, onPress, onClear }) {
  return (
    <View style={useFieldBox({ error, disabled })}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={onPress}
        style={[layout.row, styles.button]}
      >
        <AppText tone={text ? undefined : 'muted'} numberOfLines={3} style={styles.text}>
          {text || placeholder}
        </AppText>
        {!disabled && <Icon name={icon} size={18} tone="muted" />}
      </Touchable>
      {onClear && text && !disabled ? (
        <IconButton icon="close-circle" label={`Clear ${label}`} tone="muted" size={20} onPress={onClear} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  text: { flex: 1, fontSize: 16 },
});
