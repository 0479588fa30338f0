import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, TARGET } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useSessionStage from '../hooks/session/useSessionStage';
import useInbox from '../hooks/sync/useInbox';
import useWide from '../hooks/ui/useWide';
import AppText from './AppText';
import IconButton from './IconButton';

function Bell() {
  const navigation = useNavigation();
  const { notices } = useInbox();
  if (useSessionStage() !== 'ready') return null;
  return (
    <IconButton
      icon="notifications-outline"
      label="Notices"
      count={notices.length}
      onPress={() => navigation.navigate('Notices', undefined, { pop: true })}
    />
  );
}

export default function TitleBar({ title, onBack, actions, fluid }) {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const back = onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />;

  if (useWide()) {
    return (
      <View
        style={[
          layout.row,
          fluid ? styles.fluid : layout.column,
          { paddingTop: top + space.lg, paddingBottom: space.xs },
        ]}
      >
        {back && <View style={styles.outdented}>{back}</View>}
        <AppText role="heading" variant="title" numberOfLines={2} style={layout.fill}>
          {title}
        </AppText>
        {actions}
        <Bell />
      </View>
    );
  }
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: top + space.xs, backgroundColor: colours.card, borderColor: colours.border },
      ]}
    >
      <View style={styles.side}>{back}</View>
      <AppText
        role="heading"
        variant="heading"
        tone="brand"
        center
        numberOfLines={3}
        maxFontSizeMultiplier={1.25}
        style={layout.fill}
      >
        {title}
      </AppText>
      <View style={styles.side}>{actions || <Bell />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  side: { minWidth: TARGET, minHeight: TARGET, flexDirection: 'row', alignItems: 'center' },
  fluid: { paddingHorizontal: space.xl },
  outdented: { marginLeft: -space.lg, marginRight: -space.sm },
});
