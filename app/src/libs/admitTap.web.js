import { DOUBLE_TAP } from '../constants/taps';

const { ms, radius } = DOUBLE_TAP;

/**
 * Every press that reaches a control counts, and its spot is then covered for a moment. So the second half of a double tap
 * lands on nothing, whatever has come to lie there, and the rest of the screen stays in reach.
 */
export default function admitTap(event) {
  const { clientX: x, clientY: y, detail: clicks } = event?.nativeEvent ?? {};
  // The keyboard's press has no place.
  if (!clicks) return true;

  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 10001; left: ${x - radius}px; top: ${y - radius}px;
    width: ${2 * radius}px; height: ${2 * radius}px; border-radius: 50%; cursor: pointer; touch-action: manipulation`;
  const remove = () => cover.remove();
  // A field that the press has just opened keeps the focus.
  cover.addEventListener('mousedown', (press) => press.preventDefault());
  cover.addEventListener('pointerleave', ({ pointerType }) => pointerType === 'mouse' && remove());
  cover.addEventListener('wheel', remove, { passive: true });
  document.body.append(cover);
  // The moment starts once what the press did has been drawn.
  requestAnimationFrame(() => setTimeout(remove, ms));
  return true;
}
