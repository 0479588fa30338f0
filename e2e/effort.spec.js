import { effortOf } from './support/effort.js';
import { expect, test } from './support/test.js';

test('from the banner, signing takes three taps and the drawing', async ({ plant, signedIn }) => {
  const authority = await signedIn(plant.authority, { at: plant.location });
  const permit = await plant.submitted();
  await plant.issuer.sign(permit, 'issue');

  const effort = await effortOf(authority, async () => {
    await authority.signatureRequest.getByRole('button', { name: /Pump house/ }).click();
    await authority.signWith('Sign');
  });

  expect(effort).toEqual({ taps: 3, strokes: 1, keys: 0 });
  expect(await plant.stateOf(permit)).toBe('approved');
});

test('on opening the app, an accepted permit takes one tap to check in', async ({ plant, signedIn }) => {
  const permit = await plant.accepted();
  const performer = await signedIn(plant.performer, { at: plant.location });
  await expect(performer.card('Pump house')).toBeVisible();
  await expect(performer.role('tab', 'Board')).toHaveAttribute('aria-selected', 'true');
  await performer.openTab('My work');
  await expect(performer.button('Check in')).toBeVisible();
  await performer.visit('board');
  await expect(performer.card('Pump house')).toBeVisible();
  await performer.visit('');
  await expect(performer.button('Check in')).toBeInViewport({ ratio: 1 });

  const effort = await effortOf(performer, async () => {
    await performer.press('Check in');
    await expect(performer.toast('Checked in')).toBeVisible();
  });

  expect(effort).toEqual({ taps: 1, strokes: 0, keys: 0 });
  expect(await plant.inside(permit)).toEqual(['Pavel Performer']);
});

test('from the board, a routine permit takes 15 taps and its description', async ({ plant, signedIn }) => {
  const description = 'Replace the pump seal';
  const hazards = ['Hot oil', 'Rotating parts'];
  const precautions = ['Drain the pump', 'Lock the breaker'];
  await plant.addType('Maintenance', { usualHazards: hazards, usualPrecautions: precautions });
  await plant.addPerformer('Fern Fitter');
  const issuer = await signedIn(plant.issuer);

  const effort = await effortOf(issuer, async () => {
    await issuer.openTab('Permits');
    await issuer.press('New permit');
    await issuer.select('Maintenance');
    await issuer.choose('Location', 'Pump house');
    await issuer.field('Description').click();
    await issuer.page.keyboard.type(description);
    await issuer.chooseSeveral('Performers', ['Fern Fitter', 'Pavel Performer']);
    for (const entry of [...hazards, ...precautions]) await issuer.tick(entry);
    await issuer.press('Submit');
    await expect(issuer.pad).toBeVisible();
  });

  expect(effort).toEqual({ taps: 15, strokes: 0, keys: description.length });
  expect(await plant.issuer.list('/permits')).toMatchObject([{ state: 'pending_signatures', description }]);
});
