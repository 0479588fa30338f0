import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { radius, space, type } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import Field from '../Field';

export default function CodeField({ onChange, onFilled, error, hint }) {
  const { colours, tones } = useTheme();
  const box = { backgroundColor: colours.card, borderColor: error ? tones.danger.fg : colours.outline };
  return (
    <Field label="Six-digit code" error={error} hint={hint}>
      <OtpInput
        hideStick
        focusColor={colours.brand}
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{ 'aria-label': 'Six-digit code' }}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: { ...styles.box, ...box },
          focusedPinCodeContainerStyle: styles.focused,
          pinCodeTextStyle: { ...type.title, color: colours.text },
        }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  box: { flex: 1, height: 56, borderRadius: radius.md },
  focused: { borderWidth: 2 },
});
