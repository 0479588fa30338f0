import { PHONE } from './support/settings.js';
import { expect, test } from './support/test.js';

/** The grid on which the pad records its points, whatever its size on screen. */
const GRID = { width: 640, height: 320 };
const SIDEWAYS = { width: PHONE.height, height: PHONE.width };

const UPWARDS = { from: { x: 160, y: 288 }, to: { x: 160, y: 32 } };
const ACROSS = { from: { x: 256, y: 160 }, to: { x: 576, y: 192 } };

/** Draws a line with a finger, and gives the pad's box before and after. */
async function touch(tab, { from, to }) {
  const screen = await tab.device.context.newCDPSession(tab.page);
  await tab.pad.evaluate((pad) => pad.scrollIntoView({ block: 'center' }));
  await tab.untilStill();
  const before = await tab.pad.boundingBox();
  const at = (share) => ({
    x: before.x + ((from.x + (to.x - from.x) * share) * before.width) / GRID.width,
    y: before.y + ((from.y + (to.y - from.y) * share) * before.height) / GRID.height,
  });
  const send = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });

  await send('touchStart', at(0));
  for (let step = 1; step <= 12; step++) await send('touchMove', at(step / 12));
  const after = await tab.pad.boundingBox();
  await send('touchEnd');
  return { before, after };
}

function expectInPlace(stroke, { from, to }) {
  const gap = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);
  expect(gap(stroke[0], from)).toBeLessThan(4);
  expect(gap(stroke.at(-1), to)).toBeLessThan(4);
}

test('every stroke is kept in place: upwards in a scrolling sheet, across a rotation, and confirmed at once', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.submitted({ description: 'A long description makes it scroll. '.repeat(40) });
  const issuer = await signedIn(plant.issuer, { at: plant.location, hasTouch: true });
  await issuer.openPermit(permit);
  await issuer.press('Sign');

  const { before, after } = await touch(issuer, UPWARDS);
  expect(after).toEqual(before);

  await issuer.page.setViewportSize(SIDEWAYS);
  await expect.poll(async () => (await issuer.pad.boundingBox()).width).toBeGreaterThan(before.width);
  await touch(issuer, ACROSS);
  await issuer.button('Confirm with passkey').dispatchEvent('click');
  await expect(issuer.pad).toBeHidden();

  const [{ strokes }] = (await plant.issuer.read(permit)).signatures;
  expect(strokes).toHaveLength(2);
  expectInPlace(strokes[0], UPWARDS);
  expectInPlace(strokes[1], ACROSS);
});
