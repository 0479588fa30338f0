import { StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, icon, tone, selected, onPress, onRemove, role }) {
  const { colours } = useTheme();
  const ink = selected ? colours.onPeach : colours.text;
  const paint = selected
    ? { backgroundColor: colours.peach, borderColor: colours.onPeach }
    : { backgroundColor: colours.card, borderColor: colours.border };
  const content = (
    <>
      {icon && <Icon name={icon} size={16} tone={tone} colour={tone ? undefined : ink} />}
      <AppText variant="strong" colour={ink} style={styles.label}>
        {label}
      </AppText>
      {onRemove && <Icon name="close" size={16} colour={ink} />}
    </>
  );

  if (!onPress && !onRemove) return <View style={[styles.chip, paint]}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={onRemove ? `Remove ${label}` : label}
      {...(role ? { 'aria-checked': Boolean(selected) } : { 'aria-pressed': selected })}
      onPress={onRemove ?? onPress}
      style={[styles.chip, styles.pressable, paint]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  pressable: { minHeight: TARGET },
  label: { flexShrink: 1, fontSize: 14 },
});
