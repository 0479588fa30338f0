import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

export default function Banner({ role, label, look, title, message, lines, onOpen, onDismiss }) {
  const { icon, bg, fg } = look;
  const Frame = onOpen ? Touchable : View;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role={role} aria-label={label} style={[styles.banner, { backgroundColor: bg }]}>
      <Frame {...(onOpen && { onPress: onOpen })} style={[layout.fill, styles.body]}>
        <Icon name={icon} size={22} colour={fg} />
        <View style={layout.fill}>
          <AppText variant="strong" colour={fg} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" colour={fg} numberOfLines={lines}>
            {message}
          </AppText>
        </View>
      </Frame>
      <IconButton icon="close" label="Dismiss" colour={fg} onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
});
