import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { tally } from '../../helpers/board';
import useWide from '../../hooks/ui/useWide';
import FigureTile from '../FigureTile';

const FIGURES = [
  { key: 'active', label: 'Active', icon: 'construct', tone: 'success' },
  { key: 'people', label: 'People', icon: 'people', tone: 'info' },
  { key: 'stopped', label: 'Stopped', icon: 'pause-circle', tone: 'warning' },
  { key: 'alerts', label: 'Alerts', icon: 'warning', tone: 'danger' },
];

export default function BoardFigures({ busyRows, focus, onFocus }) {
  const counts = tally(busyRows);
  return (
    <View style={[styles.row, { gap: useWide() ? space.md : 6 }]}>
      {FIGURES.map(({ key, ...look }) => (
        <FigureTile
          key={key}
          {...look}
          value={counts[key]}
          selected={focus === key}
          onPress={() => onFocus(focus === key ? null : key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
