import { StyleSheet } from 'react-native';
import { FIELD_HEIGHT, radius, TARGET } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  onPress,
  count,
  boxed,
  tone,
  colour,
  size = 24,
  disabled,
}) {
  const { colours } = useTheme();
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        boxed && [styles.boxed, { backgroundColor: colours.card, borderColor: colours.border }],
      ]}
    >
      <Icon name={icon} size={size} tone={tone} colour={colour} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  boxed: { width: FIELD_HEIGHT, height: FIELD_HEIGHT, borderWidth: 1 },
  count: { position: 'absolute', top: 4, right: 4 },
});
