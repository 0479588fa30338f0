import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layout, radius, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { BOARD_STATUS_LOOK } from '../../constants/board';
import { matchingRows } from '../../helpers/board';
import { statusOf } from '../../helpers/locationStatus';
import { boundsOf, dotsPath, projection, roundLength } from '../../helpers/plot';
import { formatDistance } from '../../helpers/text';
import admitTap from '../../libs/admitTap';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import StatusPill from '../StatusPill';

const HEIGHT = 380;
const PIN = 26;
const MOST_PINS = 40;
const NAME_WIDTH = 170;
const LONGEST_SCALE_BAR = 160;

const hasRoomForName = (pin, pins) =>
  !pins.some(
    ({ at }) =>
      at !== pin.at &&
      Math.abs(at.y - pin.at.y) < PIN &&
      at.x >= pin.at.x &&
      at.x - pin.at.x < NAME_WIDTH + PIN,
  );

const pathFor = (rows, status, inside, place) =>
  dotsPath(rows.filter((row) => statusOf(row, inside) === status).map(place));

function Pin({ row, status, at, named }) {
  const navigation = useNavigation();
  const { colours, tones } = useTheme();
  const [pointedAt, setPointedAt] = useState(false);
  const { label, icon, tone } = BOARD_STATUS_LOOK[status];
  const paint = {
    left: at.x - PIN / 2,
    top: at.y - PIN / 2,
    backgroundColor: tones[tone].bg,
    borderColor: tones[tone].fg,
  };
  return (
    <>
      <Pressable
        role="link"
        aria-label={`${label}: ${row.name}`}
        onPress={(event) => admitTap(event) && navigation.navigate('Location', { id: row.id })}
        onHoverIn={() => setPointedAt(true)}
        onHoverOut={() => setPointedAt(false)}
        onFocus={() => setPointedAt(true)}
        onBlur={() => setPointedAt(false)}
        style={[styles.pin, paint]}
      >
        <Icon name={icon} tone={tone} size={14} />
      </Pressable>
      {(named || pointedAt) && (
        <AppText
          aria-hidden
          variant="label"
          numberOfLines={pointedAt ? undefined : 1}
          colour={pointedAt ? colours.onBar : undefined}
          style={[
            styles.name,
            { left: at.x + PIN / 2, top: at.y - PIN / 2 },
            pointedAt && { zIndex: 1, backgroundColor: colours.bar },
          ]}
        >
          {row.name}
        </AppText>
      )}
    </>
  );
}

function Plot({ busy, idleRows, inside, width }) {
  const { colours, tones } = useTheme();
  // One far-off idle location would otherwise shrink all the work to a dot.
  const { south, north, west, east } = boundsOf(busy.length > 0 ? busy : idleRows);
  const { place, metresPerPoint } = useMemo(
    () => projection({ south, north, west, east }, width, HEIGHT),
    [south, north, west, east, width],
  );
  const [idlePath, stoppedPath] = useMemo(
    () => ['idle', 'stopped'].map((status) => pathFor(idleRows, status, inside, place)),
    [idleRows, inside, place],
  );
  const unpinned = busy.slice(MOST_PINS);
  const scaleM = roundLength(LONGEST_SCALE_BAR * metresPerPoint);
  const pins = busy
    .slice(0, MOST_PINS)
    .map((row) => ({ row, status: statusOf(row, inside), at: place(row) }));

  return (
    <>
      <Svg width={width} height={HEIGHT} aria-hidden>
        <Path
          d={idlePath}
          stroke={colours.outline}
          strokeOpacity={0.55}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path d={stoppedPath} stroke={tones.danger.fg} strokeWidth={4} strokeLinecap="round" />
        {Object.entries(BOARD_STATUS_LOOK).map(([status, { tone }]) => (
          <Path
            key={status}
            d={pathFor(unpinned, status, inside, place)}
            stroke={tones[tone].fg}
            strokeWidth={9}
            strokeLinecap="round"
          />
        ))}
        <Path d={`M1 ${HEIGHT - 8}v6h${scaleM / metresPerPoint}v-6`} stroke={colours.muted} fill="none" />
      </Svg>
      <AppText variant="label" tone="muted" style={styles.scale}>
        {formatDistance(scaleM)}
      </AppText>
      {/* The most pressing rows come first, and must be drawn last to lie on top. */}
      {[...pins].reverse().map((pin) => (
        <Pin key={pin.row.id} {...pin} named={hasRoomForName(pin, pins)} />
      ))}
    </>
  );
}

/** Work by its coordinates, with the locations that it is inside, over a dot for every other one. */
export default function WorkPlot({ view }) {
  const { idleRows, inside, filters } = view;
  const [width, setWidth] = useState(0);
  const holders = useMemo(
    () =>
      matchingRows(
        idleRows.filter(({ id }) => inside[id]),
        filters,
        inside,
      ),
    [idleRows, inside, filters],
  );
  const busy = [...new Set([...view.busy, ...holders])];
  const drawn = new Set(busy.map((row) => statusOf(row, inside))).add('idle');
  if (idleRows.some((row) => row.stopped)) drawn.add('stopped');
  const key = (
    <View style={[layout.row, styles.key]}>
      {Object.entries(BOARD_STATUS_LOOK).map(
        ([status, look]) => drawn.has(status) && <StatusPill key={status} {...look} />,
      )}
    </View>
  );
  return (
    <Card role="group" label="Plot of work" title="Where the work is" subtitle="North is up" right={key}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && busy.length + idleRows.length > 0 && (
          <Plot busy={busy} idleRows={idleRows} inside={inside} width={width} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { flexWrap: 'wrap', flexShrink: 1 },
  plot: { height: HEIGHT },
  pin: {
    position: 'absolute',
    width: PIN,
    height: PIN,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {
    position: 'absolute',
    maxWidth: NAME_WIDTH,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  scale: { position: 'absolute', left: space.sm, bottom: space.sm },
});
