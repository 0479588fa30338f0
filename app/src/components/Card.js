import { StyleSheet, View } from 'react-native';
import { radius, space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useTextScale from '../hooks/ui/useTextScale';
import AppText from './AppText';
import Touchable from './Touchable';

function Title({ children }) {
  const flexBasis = 120 * useTextScale();
  return (
    <AppText variant="heading" style={[styles.title, { flexBasis }]}>
      {children}
    </AppText>
  );
}

export default function Card({ title, subtitle, right, onPress, label, flush, style, children, ...props }) {
  const { colours } = useTheme();
  const Frame = onPress ? Touchable : View;
  const paint = {
    backgroundColor: colours.card,
    borderColor: colours.border,
    boxShadow: `0 1px 3px ${colours.shadow}`,
  };
  return (
    <Frame
      aria-label={label}
      style={[styles.card, flush ? styles.flush : styles.padded, paint, style]}
      {...(onPress && { onPress })}
      {...props}
    >
      {title ? (
        <View>
          <View style={styles.head}>
            <Title>{title}</Title>
            {right}
          </View>
          {subtitle ? (
            <AppText variant="small" tone="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, borderWidth: 1 },
  padded: { padding: space.lg - 2, gap: space.sm },
  flush: { overflow: 'hidden' },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
