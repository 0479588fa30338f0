import { ActivityIndicator, StyleSheet } from 'react-native';
import { font, radius, space, TARGET } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const PAINT = {
  filled: ({ colours }) => ({ ground: colours.fill, ink: colours.onFill }),
  outlined: ({ colours }) => ({ ground: colours.card, edge: colours.brand, ink: colours.brand }),
  danger: ({ colours }) => ({ ground: colours.dangerFill, ink: colours.onFill }),
  dangerOutlined: ({ colours, tones }) => ({
    ground: colours.card,
    edge: tones.danger.fg,
    ink: tones.danger.fg,
  }),
  plain: ({ colours }) => ({ ground: 'transparent', ink: colours.brand }),
  disabled: ({ colours }) => ({ ground: colours.sunken, edge: colours.border, ink: colours.muted }),
};

export default function Button({
  label,
  icon,
  onPress,
  kind = 'filled',
  busy,
  disabled,
  small,
  accessibilityLabel,
  style,
}) {
  const { ground, edge = ground, ink } = PAINT[disabled ? 'disabled' : kind](useTheme());
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={Boolean(busy)}
      disabled={Boolean(disabled || busy)}
      onPress={onPress}
      style={[styles.button, small && styles.small, { backgroundColor: ground, borderColor: edge }, style]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} colour={ink} />}
      <AppText variant="strong" center colour={ink} style={[styles.label, !small && styles.large]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  small: { minHeight: TARGET, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  large: { fontFamily: font.bold, fontSize: 16 },
});
