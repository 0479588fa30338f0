import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import admitTap from '../libs/admitTap';
import Locked from './Locked';

export default function Touchable({ role = 'button', style, onPress, disabled: isOff, ...props }) {
  const disabled = useContext(Locked) || isOff;
  // react-native-web answers the space bar on buttons only, but checkboxes, radios and tabs expect it too.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => admitTap(event) && onPress?.(event)}
      onKeyDown={pressOnSpace}
      style={({ pressed, hovered }) => [style, hovered && styles.hovered, pressed && styles.pressed]}
      {...props}
    />
  );
}

// Fading under the pointer would take text below a contrast of 4.5.
const styles = StyleSheet.create({ hovered: { filter: 'brightness(0.95)' }, pressed: { opacity: 0.65 } });
