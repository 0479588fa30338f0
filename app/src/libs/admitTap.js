import { DOUBLE_TAP } from '../constants/taps';

let last = null;

/** Whether a press counts. The second half of a double tap doesn't, as something else may lie under it by then. */
export default function admitTap(event) {
  const { pageX: x, pageY: y, timestamp: at } = event?.nativeEvent ?? {};
  // A screen reader's press has no place.
  if (!x && !y) return true;
  if (last && at - last.at < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) <= DOUBLE_TAP.radius)
    return false;
  last = { x, y, at };
  return true;
}
