import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import { joinParts, plural } from '../helpers/text';
import useQueue from '../hooks/queue/useQueue';
import useConnection from '../hooks/sync/useConnection';
import usePlantTime from '../hooks/ui/usePlantTime';
import { isStuck } from '../redux/queueSlice';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function Strip({ icon, text, ground, onPress }) {
  const { colours } = useTheme();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress })}
      style={[styles.strip, onPress && styles.pressable, { backgroundColor: ground }]}
    >
      <Icon name={icon} size={16} colour={colours.onBar} />
      <AppText variant="small" colour={colours.onBar} style={styles.text}>
        {text}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} colour={colours.onBar} />}
    </Frame>
  );
}

export default function ConnectionBar() {
  const { colours } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const time = usePlantTime();
  const { offlineSince } = useConnection();
  const { waiting, refused } = useQueue();
  const openQueue = route.name === 'Queue' ? undefined : () => navigation.navigate('Queue');
  const queued = waiting.length > 0;
  const stuck = waiting.filter(isStuck).length;
  const trouble = joinParts(
    refused.length > 0 && `${plural(refused.length, 'queued item was', 'queued items were')} refused`,
    stuck > 0 && `${plural(stuck, 'queued item is', 'queued items are')} stuck`,
  );

  return (
    <View role="status">
      {offlineSince && time ? (
        <Strip
          icon="cloud-offline"
          ground={colours.bar}
          text={joinParts(`Offline since ${time.recent(offlineSince)}`, queued && `${waiting.length} queued`)}
          onPress={queued ? openQueue : undefined}
        />
      ) : null}
      {trouble ? (
        <Strip icon="warning" ground={colours.dangerFill} text={trouble} onPress={openQueue} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  pressable: { minHeight: TARGET },
  text: { flexShrink: 1 },
});
