import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { font, space, TARGET } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import enlarged from '../libs/enlarged';
import Locked from './Locked';
import InputContext from './sheets/InputContext';

export default function BareInput({ style, ...props }) {
  const { colours, dark } = useTheme();
  const inputs = useContext(InputContext);
  const locked = useContext(Locked);
  return (
    <inputs.Text
      placeholderTextColor={colours.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={enlarged([styles.input, { color: colours.text }, style])}
      {...props}
      {...(locked && { editable: false })}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    fontFamily: font.regular,
    // Safari on a phone zooms the page into any smaller field.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
