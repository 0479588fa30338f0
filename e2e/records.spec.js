import { readFile } from 'node:fs/promises';
import { runCommand } from '../server/test/support/command.js';
import { expect, test } from './support/test.js';

async function downloaded(tab, button) {
  const [download] = await Promise.all([tab.page.waitForEvent('download'), tab.press(button)]);
  return download.path();
}

test('a copy keeps the place, work, hazards and crew, and its precautions are ticked afresh', async ({
  plant,
  signedIn,
}) => {
  const original = await plant.active({
    hazards: ['Hot oil'],
    precautions: ['Drain the pump', 'Lock the breaker'],
  });
  const issuer = await signedIn(plant.issuer);
  await issuer.openPermit(original);

  await issuer.card('Copy as new permit').click();
  await expect(issuer.role('checkbox', /^Hot oil/)).toBeChecked();
  await expect(issuer.role('checkbox', /^Lock the breaker/)).not.toBeChecked();
  await issuer.tick(/^Drain the pump/);
  await issuer.press('Save draft');
  await issuer.expectState('Draft');

  const [copy] = await plant.issuer.list('/permits', { state: 'draft' });
  const { typeId, locationId, description, performerIds, hazards } = original;
  expect(copy).toMatchObject({
    typeId,
    locationId,
    description,
    performerIds,
    hazards,
    precautions: ['Drain the pump'],
  });
  expect(copy.number).not.toBe(original.number);
});

test('a safety officer prints a permit, and takes an evidence file that verifies', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.active();
  const safety = await signedIn(plant.safety);
  await safety.openPermit(permit);

  expect(await readFile(await downloaded(safety, 'Print as PDF'), 'latin1')).toMatch(/^%PDF-/);
  const { code, output } = await runCommand(['verify', await downloaded(safety, 'Evidence file as JSON')]);
  expect([code, output]).toEqual([0, expect.stringContaining(permit.number)]);
});

test('the register holds the permits that its filters choose', async ({ plant, signedIn }) => {
  const [draft, active] = [await plant.draft(), await plant.active()];
  const safety = await signedIn(plant.safety);
  await safety.openFromMore('Register');

  await safety.choose('Area', 'Process');
  await safety.tick('Active');
  const csv = await readFile(await downloaded(safety, 'Register as CSV'), 'utf8');

  expect(csv).toContain(active.number);
  expect(csv).not.toContain(draft.number);
});
