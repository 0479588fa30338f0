import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { BOARD_FILTERS, BOARD_STATUS_LOOK } from '../../constants/board';
import { busyAreas } from '../../helpers/board';
import { joinParts } from '../../helpers/text';
import useWide from '../../hooks/ui/useWide';
import Chip from '../Chip';

const AREAS_SHOWN = 8;

/** The filters in force. A desk has room to offer the busy areas beside them. */
export default function BoardChips({ busyRows, filters, onNarrow }) {
  const areas = useWide() ? busyAreas(busyRows).slice(0, AREAS_SHOWN) : [];
  const offered = (key) => key === 'area' && areas.some(({ name }) => name === filters.area);
  const inForce = BOARD_FILTERS.filter(({ key }) => filters[key] && !offered(key));
  if (areas.length + inForce.length === 0) return null;

  return (
    <View style={styles.chips}>
      {areas.map(({ name, status, active, stopped }) => (
        <Chip
          key={name}
          label={joinParts(name, active && `${active} active`, stopped && `${stopped} stopped`)}
          icon={BOARD_STATUS_LOOK[status].icon}
          tone={BOARD_STATUS_LOOK[status].tone}
          selected={filters.area === name}
          onPress={() => onNarrow({ area: filters.area === name ? null : name })}
        />
      ))}
      {inForce.map(({ key }) => (
        <Chip key={key} selected label={filters[key]} onRemove={() => onNarrow({ [key]: null })} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
