import { StyleSheet } from 'react-native';
import { space, TARGET } from '../assets/theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function TextLink({ icon, label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={icon} tone="brand" size={16} />
      <AppText variant="strong" tone="brand" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TARGET, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1, fontSize: 14 },
});
