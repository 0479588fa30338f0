import { LIMITS } from '@work-permit/rules';
import { useState, useSyncExternalStore } from 'react';

function createDrawing() {
  const listeners = new Set();
  let strokes = [];
  let points = 0;
  let startedAt = 0;

  function change(next) {
    strokes = next;
    listeners.forEach((listener) => listener());
  }

  function stamp({ x, y }) {
    if (points++ === 0) startedAt = performance.now();
    return { x, y, t: Math.round(performance.now() - startedAt) };
  }

  return {
    strokes: () => strokes,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    begin(point) {
      if (points < LIMITS.strokePoints) change([...strokes, [stamp(point)]]);
    },
    extend(point) {
      const stroke = strokes.at(-1);
      const last = stroke?.at(-1);
      if (!last || points >= LIMITS.strokePoints || (last.x === point.x && last.y === point.y)) return;
      change([...strokes.slice(0, -1), [...stroke, stamp(point)]]);
    },
    clear() {
      points = 0;
      change([]);
    },
  };
}

/**
 * A signature being drawn. It lives outside React's state, so that `drawing.strokes()` has every point even
 * when Confirm is pressed as the finger lifts, and so that only the pad redraws for each point.
 */
export default function useStrokes() {
  const [drawing] = useState(createDrawing);
  const isEmpty = useSyncExternalStore(drawing.subscribe, () => drawing.strokes().length === 0);
  return { drawing, isEmpty };
}
