import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useTheme from '../assets/theme/useTheme';
import Icon from './Icon';

function IconBadge({ name, tone = 'brand', size = 28 }) {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tones[tone].bg };
  return (
    <View style={[styles.badge, shape]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

export default memo(IconBadge);

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
