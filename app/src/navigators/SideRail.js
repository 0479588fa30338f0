import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, RAIL_WIDTH, space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import AppText from '../components/AppText';
import BrandMark from '../components/BrandMark';
import useCurrentUser from '../hooks/session/useCurrentUser';
import usePlant from '../hooks/session/usePlant';
import TabStrip from './TabStrip';

export default function SideRail({ current, onOpen }) {
  const { colours } = useTheme();
  const { top, bottom, left } = useSafeAreaInsets();
  const user = useCurrentUser();
  const plant = usePlant();
  const room = {
    width: RAIL_WIDTH + left,
    paddingLeft: left + space.md,
    paddingTop: top + space.lg,
    paddingBottom: bottom + space.lg,
  };
  return (
    <View
      role="navigation"
      style={[styles.rail, room, { backgroundColor: colours.card, borderColor: colours.border }]}
    >
      <View style={[layout.row, styles.brand]}>
        <BrandMark size={30} />
        <AppText variant="heading" tone="brand">
          Work Permit
        </AppText>
      </View>
      <TabStrip vertical current={current} onOpen={onOpen} />
      <View style={styles.who}>
        <AppText variant="strong" numberOfLines={2}>
          {user?.name}
        </AppText>
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {plant?.name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { paddingRight: space.md, gap: space.md, borderRightWidth: StyleSheet.hairlineWidth },
  brand: { minHeight: 50, paddingHorizontal: space.md },
  who: { marginTop: 'auto', paddingHorizontal: space.lg },
});
