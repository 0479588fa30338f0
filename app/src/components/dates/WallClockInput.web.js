import { useState } from 'react';
import { View } from 'react-native';
import { font, space, TARGET } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import useFieldBox from '../../hooks/ui/useFieldBox';
import IconButton from '../IconButton';

export default function WallClockInput({ mode, label, value, onChange, error, clearable }) {
  const { colours, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useFieldBox({ error, focused })}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...INPUT, color: colours.text, colorScheme: dark ? 'dark' : 'light' }}
      />
      {clearable && value ? (
        <IconButton
          icon="close-circle"
          label={`Clear ${label}`}
          tone="muted"
          size={20}
          onPress={() => onChange(null)}
        />
      ) : null}
    </View>
  );
}

const INPUT = {
  flex: 1,
  minWidth: 0,
  height: TARGET,
  padding: `0 ${space.sm}px 0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: font.regular,
  fontSize: 'max(16px, 1rem)',
};
