import fc from 'fast-check';
import { expect, test } from './support/test.js';

const LETTERS = [...'bdfgjkqvwxyz'];
const seed = 1;

const names = fc.sample(fc.subarray(LETTERS, { minLength: 1 }), { seed, numRuns: 60 });
const steps = fc.sample(
  fc.record({
    scrollTop: fc.noBias(fc.nat(1500)),
    search: fc.shuffledSubarray(LETTERS, { maxLength: 3 }).map((letters) => letters.join(' ')),
  }),
  { seed, numRuns: 250 },
);

/** Runs in the page, where hundreds of steps take seconds. */
async function scrollAndSearch(box, steps) {
  const frame = () => new Promise(requestAnimationFrame);
  const list = [...box.closest('[role=dialog]').querySelectorAll('div')].find(
    (each) => getComputedStyle(each).overflowY === 'auto',
  );
  for (const { scrollTop, search } of steps) {
    list.scrollTop = scrollTop;
    await frame();
    box.select();
    document.execCommand(search ? 'insertText' : 'delete', false, search);
    await frame();
    await frame();
  }
}

test('a scrolled list that a search shortens throws nothing', async ({ plant, signedIn }) => {
  for (const [number, letters] of names.entries()) await plant.addLocation(`${number} ${letters.join('')}`);
  const issuer = await signedIn(plant.issuer);
  await issuer.visit('permit-editor');
  await issuer.press('Location');
  await expect(issuer.dialog.role('radio').first()).toBeVisible();

  await issuer.dialog.role('searchbox').evaluate(scrollAndSearch, steps);

  await issuer.dialog.role('searchbox').fill('pump');
  await expect(issuer.dialog.role('radio')).toHaveText([/Pump house/]);
});
