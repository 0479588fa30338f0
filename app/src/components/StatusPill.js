import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';

function StatusPill({ label, icon, tone = 'neutral' }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].bg }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export default memo(StatusPill);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
