import { StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Prose from './Prose';
import Touchable from './Touchable';

const ICONS = { success: 'checkmark-circle', warning: 'alert-circle', danger: 'warning' };

export default function Callout({ tone = 'info', icon, title, action, style, children }) {
  const { tones } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: tones[tone].bg }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {children ? (
          <Prose variant="small" tone={tone}>
            {children}
          </Prose>
        ) : null}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="strong" tone={tone} style={styles.link}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.lg },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    marginBottom: -space.md,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
