/** Runs in the page: counts every touch and key that the browser receives from now on. */
function startCounting() {
  const effort = (window.effort = { taps: 0, strokes: 0, keys: 0 });
  const onPad = ({ target }) => target.closest('[aria-label="Signature pad"]');
  addEventListener('pointerdown', (event) => effort[onPad(event) ? 'strokes' : 'taps']++, true);
  addEventListener('keydown', () => effort.keys++, true);
}

/** What `steps` cost the user, as { taps, strokes, keys }. */
export async function effortOf({ page }, steps) {
  await page.evaluate(startCounting);
  await steps();
  return page.evaluate(() => window.effort);
}
