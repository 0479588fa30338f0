import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import useConnection from '../../hooks/sync/useConnection';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Icon from '../Icon';
import Ticker from '../Ticker';

export default function LiveMark() {
  const { online } = useConnection();
  const time = usePlantTime();
  return (
    <View style={[layout.row, styles.mark]}>
      <Icon name="ellipse" size={10} tone={online ? 'success' : 'muted'} />
      <AppText variant="small" tone="muted">
        {online ? <Ticker>{(now) => `Live · ${time.clock(now)}`}</Ticker> : 'Not live'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ mark: { marginRight: space.md } });
