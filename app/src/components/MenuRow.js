import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../assets/theme/metrics';
import CountBadge from './CountBadge';
import Icon from './Icon';
import IconBadge from './IconBadge';
import RowText from './RowText';
import Touchable from './Touchable';
import TrailedRow from './TrailedRow';

export default function MenuRow({ icon, tone, label, description, onPress, right, count }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...(onPress && { onPress })} style={styles.row}>
      {icon && <IconBadge name={icon} tone={tone} size={36} />}
      <TrailedRow least={100} trailing={right} style={layout.fill}>
        <RowText variant="strong" label={label} description={description} />
      </TrailedRow>
      <CountBadge count={count} />
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg - 2,
    paddingVertical: space.sm + 2,
    borderRadius: radius.lg,
    outlineOffset: -2,
  },
});
