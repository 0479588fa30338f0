import { Refusal } from './refusal.js';

const MIN_POINTS = 10;
const MIN_SPAN = 10;
const PICTURE_SIZE = 300;
const PICTURE_STEP = 2;

function boundsOf(points) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return { ...bounds, width: bounds.right - bounds.left, height: bounds.bottom - bounds.top };
}

export function strokesRefusal(strokes) {
  const points = strokes.flat();
  const { width, height } = boundsOf(points);
  return points.length >= MIN_POINTS && Math.hypot(width, height) >= MIN_SPAN
    ? null
    : new Refusal('empty_signature', 'Draw your signature on the pad first. A dot is not enough.');
}

/** The shape of a signature as an SVG path, without the timing that makes strokes biometric data. */
export function signaturePicture(strokes) {
  const { left, top, width, height } = boundsOf(strokes.flat());
  const scale = PICTURE_SIZE / Math.max(width, height, 1);
  const trace = (stroke) => {
    const kept = [];
    for (const point of stroke) {
      const [x, y] = [Math.round((point.x - left) * scale), Math.round((point.y - top) * scale)];
      const last = kept.at(-1);
      if (!last || Math.hypot(x - last[0], y - last[1]) >= PICTURE_STEP) kept.push([x, y]);
    }
    // A lone point draws nothing until it is joined to itself.
    return `M${(kept.length === 1 ? [kept[0], kept[0]] : kept).map((xy) => xy.join(' ')).join('L')}`;
  };
  return {
    path: strokes
      .filter((stroke) => stroke.length > 0)
      .map(trace)
      .join(''),
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
