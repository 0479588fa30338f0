import { StyleSheet } from 'react-native';
import { space, TARGET } from '../assets/theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function TextLink({ icon, label, tone = 'brand', onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={icon} tone={tone} size={16} />
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TARGET, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1, fontSize: 14 },
});
