import { useContext, useRef, useState } from 'react';
import { View } from 'react-native';
import { font, space, TARGET } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { UNREADABLE } from '../../constants/dates';
import useFieldBox from '../../hooks/ui/useFieldBox';
import IconButton from '../IconButton';
import Locked from '../Locked';

export default function WallClockInput({ mode, label, value, onChange, error, clearable }) {
  const { colours, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const input = useRef(null);
  const locked = useContext(Locked);

  // A browser gives the 31st of February as '', and reports no change from an empty box to that.
  function read() {
    const entered = input.current.validity.badInput ? UNREADABLE : input.current.value || null;
    if (entered !== (value || null)) onChange(entered);
  }
  function clear() {
    input.current.value = '';
    onChange(null);
  }
  return (
    <View style={useFieldBox({ error, focused })}>
      <input
        ref={input}
        type={mode}
        readOnly={locked}
        aria-label={label}
        aria-invalid={Boolean(error)}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value === UNREADABLE ? '' : (value ?? '')}
        onChange={read}
        onKeyUp={read}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          read();
        }}
        style={{ ...INPUT, color: colours.text, colorScheme: dark ? 'dark' : 'light' }}
      />
      {clearable && value ? (
        <IconButton icon="close-circle" label={`Clear ${label}`} tone="muted" size={20} onPress={clear} />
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
