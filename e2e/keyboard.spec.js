import { DESK } from './support/settings.js';
import { expect, test } from './support/test.js';

const MOST_STOPS = 60;

/** Presses Tab until the control has the focus, which must then be seen, and presses `key` on it. */
async function reach(control, key = 'Enter') {
  const { keyboard } = control.page();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stops = 0; stops < MOST_STOPS && !(await hasFocus()); stops++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  if (key) await keyboard.press(key);
}

async function type(field, text) {
  await reach(field, null);
  await field.page().keyboard.type(text);
}

test('an issuer signs in, drafts a permit and cancels it with the keyboard alone', async ({
  plant,
  newDevice,
}) => {
  const issuer = await (await newDevice({ viewport: DESK })).newTab();
  const { keyboard } = issuer.page;
  await issuer.visit('');
  await type(issuer.field('E-mail'), plant.issuer.email);
  await keyboard.press('Enter');
  await type(issuer.field('Six-digit code'), '000000');
  await reach(issuer.button('Continue'));

  await reach(issuer.role('tab', 'Permits'));
  await reach(issuer.button('New permit'));
  await reach(issuer.role('radio', 'General work'), 'Space');
  await reach(issuer.button('Location'));
  await reach(issuer.dialog.role('radio', /^Pump house/), 'Space');
  await type(issuer.field('Description'), 'Replace the seal.');
  await reach(issuer.button('Performers'));
  await reach(issuer.dialog.role('checkbox', /^Pavel Performer/), 'Space');
  await keyboard.press('Escape');
  await expect(issuer.button('Performers: Pavel Performer')).toBeFocused();
  await reach(issuer.button('Save draft'));
  await issuer.expectState('Draft');

  await reach(issuer.button('More actions'));
  await reach(issuer.dialog.button(/^Cancel permit/));
  await type(issuer.field('Reason'), 'Drafted twice.');
  await reach(issuer.dialog.button('Cancel permit'));
  await issuer.expectState('Cancelled');
});

test('after a search, Tab goes through the board in the order shown', async ({ plant, signedIn }) => {
  const names = ['Bund 1', 'Bund 2', 'Bund 3 by tank', 'Bund 4', 'Bund 5 by tank', 'Tank 1', 'Tank 2'];
  for (const name of names) await plant.addLocation(name);
  const issuer = await signedIn(plant.issuer, { viewport: DESK });
  await issuer.role('searchbox').fill('tank');
  await expect(issuer.card('Bund 1')).toBeHidden();
  await issuer.role('searchbox').fill('bund');

  await reach(issuer.card('Bund 1'), null);
  for (const name of names.slice(1, 5)) {
    await issuer.page.keyboard.press('Tab');
    await expect(issuer.card(name)).toBeFocused();
  }
});
