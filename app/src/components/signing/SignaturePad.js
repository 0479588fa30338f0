import { useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { radius, space, TARGET } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';

// Points are kept on a grid of this size whatever the pad's, so turning the phone moves nothing.
const GRID = { width: 640, height: 320 };
const BASELINE = 250;

const within = (value, limit) => Math.round(Math.max(0, Math.min(value, limit)));

const pathOf = (strokes) =>
  strokes.map((stroke) => `M${[stroke[0], ...stroke].map(({ x, y }) => `${x} ${y}`).join('L')}`).join('');

export default function SignaturePad({ drawing, hint, disabled, onTouch }) {
  const { colours } = useTheme();
  const strokes = useSyncExternalStore(drawing.subscribe, drawing.strokes);
  const [width, setWidth] = useState(GRID.width);

  const pen = useMemo(() => {
    const scale = GRID.width / width;
    const onGrid = ({ x, y }) => ({ x: within(x * scale, GRID.width), y: within(y * scale, GRID.height) });
    const extend = (event) => drawing.extend(onGrid(event));
    return (
      Gesture.Pan()
        .withTestId('signature-pen')
        .runOnJS(true)
        .enabled(!disabled)
        // Claims the touch at once, before the sheet can take an upward stroke for a scroll.
        .minDistance(0)
        .maxPointers(1)
        .onBegin((event) => {
          onTouch(true);
          drawing.begin(onGrid(event));
        })
        .onStart(extend)
        .onUpdate(extend)
        .onFinalize(() => onTouch(false))
    );
  }, [disabled, drawing, onTouch, width]);

  return (
    <View style={[styles.frame, { borderColor: colours.outline }]}>
      <GestureDetector gesture={pen}>
        <View
          accessible
          role="img"
          aria-label="Signature pad"
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.paper}
        >
          <Svg width="100%" height="100%" viewBox={`0 0 ${GRID.width} ${GRID.height}`} style={styles.ink}>
            <Line
              x1={40}
              x2={GRID.width - 40}
              y1={BASELINE}
              y2={BASELINE}
              stroke={colours.border}
              strokeWidth={2}
            />
            {strokes.length > 0 && (
              <Path
                d={pathOf(strokes)}
                fill="none"
                stroke={colours.ink}
                strokeWidth={5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      {strokes.length === 0 ? (
        <AppText variant="small" tone="muted" style={styles.hint}>
          {hint}
        </AppText>
      ) : (
        <Touchable
          aria-label="Clear the signature"
          disabled={disabled}
          onPress={drawing.clear}
          style={styles.clear}
        >
          <AppText variant="strong" tone="brand">
            Clear
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.lg,
  },
  paper: { aspectRatio: GRID.width / GRID.height, cursor: 'crosshair' },
  ink: { position: 'absolute', pointerEvents: 'none' },
  hint: { position: 'absolute', left: space.lg, top: space.md, pointerEvents: 'none' },
  clear: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
  },
});
