import { iso, MINUTE } from '../server/test/support/measures.js';
import { expect, test } from './support/test.js';

test('the app reloads while offline, with its permits and its queue intact', async ({ plant, signedIn }) => {
  const permit = await plant.approved();
  const performer = await signedIn(plant.performer, { at: plant.location });
  await performer.openTab('My work');
  await expect(performer.button('Read and accept')).toBeVisible();
  await performer.untilKeptForOffline();

  await performer.device.goOffline();
  await performer.signWith('Read and accept');
  await performer.press('Check in');
  await expect(performer.text(/2 queued$/)).toBeVisible();
  await performer.page.reload();

  await expect(performer.text('Replace the seal.')).toBeVisible();
  await performer.press(/^Offline since 10:0\d · 2 queued$/);
  await expect(performer.button(new RegExp(permit.number))).toContainText(['Acceptance', 'Check-in']);

  await performer.device.goOnline();
  await expect(performer.text('Nothing is waiting')).toBeVisible();
  expect(await plant.inside(permit)).toEqual(['Pavel Performer']);
});

test('a queued check-in on a permit that was cancelled meanwhile is refused, and its owner told', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.accepted();
  const performer = await signedIn(plant.performer, { at: plant.location });
  await performer.openTab('My work');
  await expect(performer.button('Check in')).toBeVisible();
  await performer.device.goOffline();
  await performer.press('Check in');
  await expect(performer.text(/1 queued$/)).toBeVisible();

  await plant.issuer.act('cancel', permit);
  performer.device.expectRefusal(409, '/checkins');
  await performer.device.goOnline();

  await expect(performer.banner).toContainText(`Check-in on ${permit.number} was refused`);
});

test('with location denied, check-in and signing are blocked and say why', async ({ plant, signedIn }) => {
  const permit = await plant.approved();
  const performer = await signedIn(plant.performer, { at: plant.location });
  await performer.device.context.clearPermissions();
  await performer.device.context.grantPermissions([]);
  await performer.openTab('My work');

  await performer.press('Check in');
  await expect(performer.text(/Allow it for this site/)).toBeVisible();
  await performer.press('Read and accept');
  await performer.drawSignature();
  await performer.press('Confirm with passkey');

  await expect(performer.dialog.text(/Allow it for this site/)).toBeVisible();
  expect(await plant.issuer.read(permit)).toMatchObject({ checkIns: [], signatures: { length: 2 } });
});

test('a phone set to Tokyo shows plant time, and knows when the clocks change', async ({
  plant,
  signedIn,
}) => {
  await plant.addType('Tank entry', { maxDurationHours: 8 });
  const permit = await plant.approved({ plannedStart: '2027-06-14T08:00:00.000Z' });
  const issuer = await signedIn(plant.issuer, { timezoneId: 'Asia/Tokyo' });
  await issuer.openPermit(permit);
  await expect(issuer.summary.text('Today 10:00 – 14:00')).toBeVisible();

  await issuer.visit('permit-editor');
  await issuer.select('Tank entry');
  await issuer.fill({ 'Planned start date': '2028-03-26', 'Planned start time': '02:30' });
  await expect(issuer.text(/^That time does not exist at the plant/)).toBeVisible();

  await issuer.fill({
    'Planned start date': '2027-10-30',
    'Planned start time': '22:00',
    'Planned end date': '2027-10-31',
    'Planned end time': '06:00',
  });
  await expect(issuer.text(/at most 8 h.*\b9\b|\b9 h.*\b8\b/)).toBeVisible();
});

test('what users type stays text, with its line breaks', async ({ plant, signedIn }) => {
  const markup = '<script>throw new Error("ran")</script><img src=x onerror="console.error(1)">';
  const description = `${markup}\n=1+1\nThird line`;
  const location = await plant.addLocation('<b>Pit</b>');
  const issuer = await signedIn(plant.issuer);
  await expect(issuer.card('<b>Pit</b>')).toBeVisible();

  await issuer.visit('permit-editor');
  await issuer.describeWork({
    type: 'General work',
    location: location.name,
    description,
    crew: ['Pavel Performer'],
  });
  await issuer.press('Submit');

  const shownIn = (view) => view.text(/^<script>/).innerText();
  expect(await shownIn(issuer.dialog)).toBe(description);
  await issuer.dialog.press('Close');
  expect(await shownIn(issuer.summary)).toBe(description);
});

test('a warning of the end that was given offline does not come back with the next loss of signal', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.accepted({ plannedEnd: iso(await plant.now(), 14 * MINUTE) });
  const performer = await signedIn(plant.performer, { at: plant.location });
  await performer.openTab('My work');
  await expect(performer.button('Check in')).toBeVisible();
  await performer.device.goOffline();
  await performer.press('Check in');
  await expect(performer.banner).toContainText('Finish and sign off');

  await performer.device.goOnline();
  await expect.poll(() => plant.stateOf(permit)).toBe('active');
  await plant.performer.sign(permit, 'close');
  await expect(performer.text('Handback')).toBeVisible();
  await expect(performer.banner).toBeHidden();

  await performer.device.goOffline();
  await expect(performer.text(/^Offline since/)).toBeVisible();
  await expect(performer.banner).toBeHidden();
});
