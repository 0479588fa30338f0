import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../assets/theme/metrics';
import useFieldBox from '../hooks/ui/useFieldBox';
import BareInput from './BareInput';
import Field from './Field';

export default function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  pill,
  right,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ error, focused, pill, disabled: input.editable === false });
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={box}>
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, pill && styles.pill, input.multiline && styles.multiline]}
          {...input}
        />
        {right}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { borderRadius: radius.md },
  pill: { paddingHorizontal: space.lg + space.xs, borderRadius: radius.pill },
  // `fieldSizing` lets a browser's box grow with its text, as a phone's does.
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top', fieldSizing: 'content' },
});
