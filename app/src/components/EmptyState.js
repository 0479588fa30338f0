import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import AppText from './AppText';
import Button from './Button';
import IconBadge from './IconBadge';

export default function EmptyState({ icon = 'file-tray', tone, title, message, action }) {
  return (
    <View style={styles.state}>
      <IconBadge name={icon} tone={tone} size={64} />
      <AppText variant="heading" center style={styles.spaced}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" center style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button small {...action} style={styles.spaced} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  spaced: { marginTop: space.sm },
  message: { maxWidth: 360 },
});
