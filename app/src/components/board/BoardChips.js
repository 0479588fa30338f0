import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { space } from '../../assets/theme/metrics';
import { BOARD_FILTERS, BOARD_STATUS_LOOK, EMPTY_AREA } from '../../constants/board';
import { areasOf, matchingRows } from '../../helpers/board';
import { joinParts } from '../../helpers/text';
import useWide from '../../hooks/ui/useWide';
import { selectRows } from '../../redux/boardSlice';
import Chip from '../Chip';

const AREAS_SHOWN = 8;

const AreaChip = memo(function AreaChip({ id, name, status, active, stopped, narrow }) {
  const { icon, tone } = BOARD_STATUS_LOOK[status];
  const label = joinParts(name, active && `${active} active`, stopped && `${stopped} suspended`);
  return <Chip label={label} icon={icon} tone={tone} onPress={() => narrow({ areaId: id })} />;
});

/** The filters in force, the ways to the plant's other views, and the count of work in each busy area. */
function BoardChips({ busyRows, filters, narrow, plotted, onPlot }) {
  const navigation = useNavigation();
  const wide = useWide();
  const areas = useMemo(
    () => areasOf(matchingRows(busyRows, { ...filters, areaId: null })).slice(0, AREAS_SHOWN),
    [busyRows, filters],
  );
  const areaName = useSelector(
    (state) => filters.areaId && selectRows(state).find(({ areaId }) => areaId === filters.areaId)?.area,
  );
  const labels = {
    ...filters,
    areaId: areaName ?? EMPTY_AREA,
    status: BOARD_STATUS_LOOK[filters.status]?.label,
  };

  const chips = (
    <>
      {filters.authorityId && (
        <Chip selected label="My areas" onRemove={() => narrow({ authorityId: null })} />
      )}
      {BOARD_FILTERS.filter(({ key }) => filters[key]).map(({ key }) => (
        <Chip key={key} selected label={labels[key]} onRemove={() => narrow({ [key]: null })} />
      ))}
      <Chip icon="map" tone="brand" label="Day plans" onPress={() => navigation.navigate('Areas')} />
      <Chip icon="list" tone="brand" label="Roll call" onPress={() => navigation.navigate('RollCall')} />
      {wide && (
        <Chip icon="locate" tone="brand" label="Plot" selected={plotted} onPress={() => onPlot(!plotted)} />
      )}
      {areas
        .filter(({ id }) => id !== filters.areaId)
        .map(({ id, name, status, active, stopped }) => (
          <AreaChip
            key={id}
            id={id}
            name={name}
            status={status}
            active={active}
            stopped={stopped}
            narrow={narrow}
          />
        ))}
    </>
  );
  if (wide) return <View style={styles.wrapped}>{chips}</View>;
  return (
    // A new key scrolls back to the start, where a filter that was just set appears.
    <ScrollView
      key={filters.areaId}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

export default memo(BoardChips);

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  strip: { marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.lg, gap: space.sm },
});
