import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { ALERT_KIND_LOOK } from '../../constants/alerts';
import { joinParts } from '../../helpers/text';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import { PushContext } from './PushProvider';

/** An urgent notice tells its reader to act, so it goes before alerts, and a critical alert before a warning. */
const mostPressing = (pushes) =>
  pushes.find((push) => push.urgent) ?? pushes.find((push) => push.severity === 'critical') ?? pushes[0];

function Banner({ pushes, dismiss }) {
  const { colours, tones } = useTheme();
  const navigation = useNavigation();
  const push = mostPressing(pushes);
  const together = push.urgent ? [push] : pushes.filter((other) => !other.urgent);
  const [ground, ink] =
    push.severity === 'warning' ? [tones.warning.bg, tones.warning.fg] : [colours.dangerFill, colours.onFill];
  const title = push.urgent ? 'Urgent' : ALERT_KIND_LOOK[push.kind].label;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(push.message);
  }, [push.message]);

  const open = () => {
    dismiss(together);
    if (!push.urgent) navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
    else if (push.permitId) navigation.navigate('Permit', { id: push.permitId });
    else navigation.navigate('Notices');
  };
  return (
    <View role="alert" aria-label="New alert" style={[styles.banner, { backgroundColor: ground }]}>
      <Touchable onPress={open} style={[layout.fill, styles.body]}>
        <Icon name="warning" size={22} colour={ink} />
        <View style={layout.fill}>
          <AppText variant="strong" colour={ink} numberOfLines={1}>
            {joinParts(title, together.length > 1 && `${together.length - 1} more`, push.locationName)}
          </AppText>
          <AppText variant="small" colour={ink} numberOfLines={3}>
            {push.message}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon="close" label="Dismiss" colour={ink} onPress={() => dismiss(together)} />
    </View>
  );
}

export default function AlertBanner() {
  const delivered = useContext(PushContext);
  return useIsFocused() && delivered.pushes.length > 0 ? <Banner {...delivered} /> : null;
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
