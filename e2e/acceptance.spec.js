import { iso, MINUTE } from '../server/test/support/measures.js';
import { DESK } from './support/settings.js';
import { expect, test } from './support/test.js';

test('1. Empty start', async ({ emptyPlant, signedIn }) => {
  const admin = await signedIn(emptyPlant.admin);
  await expect(admin.text('No locations yet')).toBeVisible();

  await admin.press('Add location');
  await admin.fill({ Name: 'Pump house', Area: 'Process', Latitude: 52.58, Longitude: 19.68 });
  await admin.press('Save');
  await expect(admin.toast('Location added')).toBeVisible();

  await admin.openFromMore('Permit types');
  await admin.press('Add permit type');
  await admin.fill({ Name: 'General work' });
  await admin.press('Save');
  await expect(admin.card('General work')).toBeVisible();

  await admin.press('Back');
  await admin.openTab('Board');
  await expect(admin.card('Pump house').getByText('Idle')).toBeVisible();
});

test('2. Missing qualification', async ({ plant, signedIn }) => {
  await plant.addType('Welding', { requiredQualIds: ['hot work'] });
  const issuer = await signedIn(plant.issuer);
  await issuer.openTab('Permits');
  await issuer.press('New permit');
  await issuer.describeWork({
    type: 'Welding',
    location: 'Pump house',
    description: 'Weld the baseplate.',
    crew: ['Pavel Performer'],
  });
  await expect(issuer.text(/Pavel Performer.*hot work/)).toBeVisible();

  issuer.device.expectRefusal(422, '/submit');
  await issuer.press('Submit');

  await expect(issuer.text(/saved, but not submitted.*Pavel Performer.*hot work/)).toBeVisible();
  expect(await plant.issuer.list('/permits')).toMatchObject([{ state: 'draft' }]);
});

test('3. Signature flow', async ({ plant, signedIn }) => {
  const type = await plant.addType('Hot work', {
    requiredSignerRoles: ['issuer', 'area_authority', 'safety_officer'],
  });
  const permit = await plant.submitted({ type });

  let signer;
  for (const person of [plant.issuer, plant.authority, plant.safety]) {
    signer = await signedIn(person, { at: plant.location });
    await signer.openTab('Permits');
    await signer.card('Pump house').click();
    await signer.expectState('Awaiting signatures');
    await signer.signWith('Sign');
  }

  await signer.expectState('Approved');
  await expect(signer.signatures.filter({ hasText: 'Passkey' })).toHaveText([
    /Issued · Iris Issuer\s*10:0\d/,
    /Area confirmed · Arno Authority\s*10:0\d/,
    /Safety reviewed · Sana Safety\s*10:0\d/,
  ]);
  await expect(signer.role('img', /^Signature of/)).toHaveCount(3);
  expect(await plant.stateOf(permit)).toBe('approved');
});

test('4. Empty signature pad', async ({ plant, signedIn }) => {
  const permit = await plant.submitted();
  const issuer = await signedIn(plant.issuer, { at: plant.location });
  await issuer.openPermit(permit);
  await issuer.press('Sign');

  await issuer.press('Confirm with passkey');

  await expect(issuer.dialog.text(/^Draw your signature (?!here)/)).toBeVisible();
  await expect(issuer.pad).toBeInViewport();
  expect((await plant.issuer.read(permit)).signatures).toEqual([]);
});

test('5. Geofence', async ({ plant, signedIn }) => {
  const permit = await plant.approved();
  const performer = await signedIn(plant.performer, { at: plant.location });
  await performer.device.standAt(plant.location, { metresAway: 400 });
  await performer.openTab('My work');

  performer.device.expectRefusal(422, '/checkins');
  await performer.press('Check in');

  await expect(performer.text('Not checked in')).toBeVisible();
  await expect(performer.text(/^You are 400 m from Pump house/)).toBeVisible();
  expect(await plant.inside(permit)).toEqual([]);
});

test('6. Live board', async ({ plant, signedIn }) => {
  await plant.accepted();
  const deviceA = await signedIn(plant.performer, { at: plant.location });
  const deviceB = await signedIn(plant.safety, { viewport: DESK });
  const pumpHouse = deviceB.card('Pump house');
  await expect(pumpHouse).toContainText('Idle');

  await deviceA.openTab('My work');
  await deviceA.press('Check in');
  await expect(deviceA.toast('Checked in')).toBeVisible();

  await expect(pumpHouse).toContainText(/Work active.*Pavel Performer/, { timeout: 5_000 });
  const timer = pumpHouse.getByRole('timer');
  await expect(timer).toHaveText(/\d:\d\d elapsed/);
  await expect(timer).not.toHaveText(await timer.textContent());
});

test('7. Overtime alert', async ({ plant, signedIn }) => {
  const safety = await signedIn(plant.safety);
  const permit = await plant.active({ plannedEnd: iso(await plant.now(), MINUTE) });
  expect(await plant.alerts()).toEqual([]);

  // Only most of the minute is skipped, so that it is the server's own sweep that notices the end.
  await plant.setClock(iso(permit.plannedEnd, -2_000));

  await expect(safety.banner).toContainText(/Overtime.*Pump house/);
  await safety.banner.getByRole('button', { name: 'Overtime' }).click();
  await expect(safety.role('group', 'Overtime alert')).toContainText(permit.number);
  expect(await plant.alerts()).toMatchObject([{ kind: 'overtime', severity: 'warning' }]);
});

test('8. Capacity alert', async ({ plant, signedIn }) => {
  const location = await plant.addLocation('Valve pit', { maxPersons: 2 });
  const inside = [await plant.addPerformer('Fern First'), await plant.addPerformer('Seth Second')];
  const permit = await plant.accepted({ location, crew: [...inside, plant.performer] });
  for (const person of inside) await person.checkIn(permit);
  const safety = await signedIn(plant.safety);
  const third = await signedIn(plant.performer, { at: location });
  expect(await plant.alerts()).toEqual([]);

  await third.openTab('My work');
  await third.press('Check in');

  await expect(safety.banner).toContainText(/Over capacity.*Valve pit/);
  await expect(safety.card('Valve pit')).toContainText('Over capacity');
  expect(await plant.alerts()).toMatchObject([{ kind: 'over_capacity' }]);
});

test('9. Offline check-in', async ({ plant, signedIn }) => {
  const permit = await plant.accepted();
  const performer = await signedIn(plant.performer, { at: plant.location });
  await performer.openTab('My work');
  await expect(performer.button('Check in')).toBeVisible();

  await performer.device.goOffline();
  await performer.press('Check in');

  await expect(performer.text('Queued, not confirmed')).toBeVisible();
  await expect(performer.text(/^Offline since 10:0\d · 1 queued$/)).toBeVisible();
  expect(await plant.inside(permit)).toEqual([]);

  await performer.device.goOnline();

  await expect(performer.text(/^Checked in at 10:0\d/)).toBeVisible();
  await expect(performer.text(/^Offline since/)).toBeHidden();
  expect(await plant.inside(permit)).toEqual(['Pavel Performer']);
});

test('10. Handback and close', async ({ plant, signedIn }) => {
  const permit = await plant.active();
  const performer = await signedIn(plant.performer, { at: plant.location });
  await performer.openPermit(permit);
  await performer.requestClose('Seal replaced, guards refitted.');
  await performer.expectState('Handback');

  const authority = await signedIn(plant.authority, { at: plant.location });
  await authority.openTab('Permits');
  await authority.card('Pump house').click();
  await authority.signWith('Sign handback');

  await authority.expectState('Closed');
  await expect(authority.text(/^The location was handed back · Today 10:0\d$/)).toBeVisible();
  expect(await plant.issuer.read(permit)).toMatchObject({
    state: 'closed',
    closedAt: expect.stringMatching(/^2027-06-14T08:0/),
  });
});

test('11. Locked content', async ({ plant, signedIn }) => {
  const permit = await plant.approved();
  const issuer = await signedIn(plant.issuer);
  await issuer.visit(`permit-editor/${permit.id}`);
  await expect(issuer.text('This permit cannot be edited')).toBeVisible();
  await issuer.press('Open the permit');
  await issuer.expectState('Approved');
  await expect(issuer.button('Edit')).toBeHidden();

  await issuer.press('New version');
  await issuer.giveReason('Make new version', 'The bearing is worn too.');
  await issuer.fill({ Description: 'Replace the seal and the bearing.' });
  await issuer.press('Save draft');

  await issuer.expectState('Draft');
  await expect(issuer.summary.text('Replace the seal and the bearing.')).toBeVisible();
  await expect(issuer.role('img', /^Signature of/)).toHaveCount(0);
  expect(await plant.issuer.read(permit)).toMatchObject({ state: 'draft', version: 2, signatures: [] });
});
