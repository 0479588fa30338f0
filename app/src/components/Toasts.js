import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { layout, radius, space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useWide from '../hooks/ui/useWide';
import AppText from './AppText';
import IconBadge from './IconBadge';
import TopLayer from './TopLayer';

const BELOW_BANNER = 62;

function Message({ icon, tone, text1: text, isVisible }) {
  const { colours, tones } = useTheme();
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(text);
  }, [isVisible, text]);

  if (!isVisible) return null;
  const paint = {
    backgroundColor: colours.card,
    borderColor: tones[tone].fg,
    boxShadow: `0 8px 24px -8px ${colours.scrim}`,
  };
  return (
    <View role="alert" style={[layout.row, styles.toast, paint]}>
      <IconBadge name={icon} tone={tone} />
      <AppText variant="strong" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const KINDS = {
  success: (toast) => <Message {...toast} icon="checkmark-circle" tone="success" />,
  info: (toast) => <Message {...toast} icon="information-circle" tone="info" />,
  error: (toast) => <Message {...toast} icon="warning" tone="danger" />,
};

export default function Toasts() {
  const { top } = useSafeAreaInsets();
  // A toast keeps clear of the banner, which is above the title on a desk and below it on a phone.
  const offset = useWide() ? BELOW_BANNER : space.xs;
  return (
    <TopLayer>
      <Toast config={KINDS} topOffset={top + offset} swipeable={false} />
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    marginHorizontal: space.lg,
    padding: space.md,
    paddingRight: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
