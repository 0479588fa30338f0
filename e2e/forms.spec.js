import { FIRST_FORMS, formModules, FORMS, PARTS_OF_FORMS, PDF } from './support/forms.js';
import { doubleTap, holdUploads, holdWrites, loseFirstAnswer } from './support/link.js';
import { expect, test } from './support/test.js';

test('the sweep leaves out no form of the app', () => {
  expect([...Object.keys(FORMS), ...PARTS_OF_FORMS, ...FIRST_FORMS].sort()).toEqual(formModules().sort());
});

async function sweep(tab, { open, fields, button = 'Save', ...form }) {
  const send = tab.button(button);
  await open(tab);
  await tab.fill(fields);

  await test.step('Back', async () => {
    await tab.page.goBack();
    if (form.isKept) await tab.button('New permit').first().click();
    else if (!form.staysOpen) await tab.dialog.press('Keep editing');
    for (const [label, value] of Object.entries(fields)) await expect(tab.field(label)).toHaveValue(value);
  });

  const answers = await loseFirstAnswer(tab);
  const releaseWrites = await holdWrites(tab);
  const takesFile = await tab.button('Attach a file').isVisible();
  if (takesFile) {
    await test.step('a slow upload', async () => {
      const release = await holdUploads(tab);
      await tab.upload('Attach a file', PDF);
      await expect(tab.role('progressbar', 'Uploading plan.pdf')).toBeVisible();
      await send.click();
      await expect(tab.role('progressbar', 'Waiting for plan.pdf')).toBeVisible();
      expect(answers).toEqual([]);
      release(true);
    });
  }

  await test.step('a slow save', async () => {
    if (!takesFile) expect(await doubleTap(tab, send)).toBe(1);
    for (const label of Object.keys(fields)) await expect(tab.field(label)).not.toBeEditable();
    await expect(tab.button(/^(Attach a file|Remove )/).and(tab.page.locator(':enabled'))).toHaveCount(0);
    releaseWrites();
  });

  await test.step('a lost answer and a double tap', async () => {
    if (!form.isQueued) {
      await expect(tab.text(/needs a connection/).first()).toBeVisible();
      expect(await doubleTap(tab, send)).toBe(1);
    }
    await expect.poll(() => answers.length).toBe(2);
    await expect(send.and(tab.page.locator(':enabled'))).toBeHidden();
  });

  const [first, ...repeats] = answers;
  expect(first.code).toBeUndefined();
  expect(repeats).toEqual([first]);
  expect(JSON.stringify(first).includes(PDF.name)).toBe(takesFile);
}

test('no form loses anything to Back, a slow upload or save, a lost answer or a double tap', async ({
  plant,
  signedIn,
}) => {
  test.slow();
  const tabs = new Map();
  for (const [name, describeForm] of Object.entries(FORMS)) {
    await test.step(name, async () => {
      const { by = plant.admin, at, ...form } = await describeForm(plant);
      if (!tabs.has(by)) tabs.set(by, await signedIn(by, { at }));
      const tab = tabs.get(by);
      await sweep(tab, form);
      await tab.page.unrouteAll({ behavior: 'wait' });
      await tab.visit('board');
    });
  }
});
