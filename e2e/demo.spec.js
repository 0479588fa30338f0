import { DESK } from './support/settings.js';
import { expect, test } from './support/test.js';

test.use({ command: { args: ['demo'] } });

// The README tells the same story under "Five minutes in the demo".
test('a newcomer far from the plant takes a permit from draft to closed in tabs of one browser', async ({
  newDevice,
}) => {
  const laptop = await newDevice({ viewport: DESK, timezoneId: 'America/Los_Angeles' });
  async function tabFor(role) {
    const tab = await laptop.newTab();
    await tab.enterDemoAs(role);
    return tab;
  }

  const issuer = await tabFor('Issuer');
  await issuer.openTab('Permits');
  await issuer.press('New permit');
  await issuer.describeWork({
    type: 'General',
    location: 'Workshop',
    description: 'Replace the door closer.',
    crew: ['Pavel Placeholder'],
  });
  await issuer.press('Submit');
  await expect(issuer.button('Confirm (simulated)')).toBeVisible();
  await issuer.sign();
  await issuer.openTab('Board');

  const authority = await tabFor('Area authority');
  await authority.openTab('Permits');
  await authority.press(/Replace the door closer/);
  await authority.signWith('Sign');
  await authority.expectState('Approved');

  const performer = await tabFor('Performer');
  await performer.openTab('Permits');
  await performer.press(/Replace the door closer/);
  await performer.select('400 m away');
  laptop.expectRefusal(422, '/checkins');
  await performer.press('Check in');
  await expect(performer.text(/^You are 400 m/)).toBeVisible();

  await performer.select('At the location');
  await performer.signWith('Check in');
  await performer.expectState('Active');
  await expect(issuer.card('Workshop')).toContainText(/Work active.*Pavel Placeholder/);
  await performer.requestClose('Fitted and adjusted.');

  await authority.page.bringToFront();
  await authority.signWith('Sign handback');

  await authority.expectState('Closed');
  await expect(authority.signatures.filter({ hasText: 'Simulated biometrics' })).toHaveCount(5);

  await issuer.page.reload();
  await expect(issuer.role('navigation')).toContainText('Ivan Example');
});

test('the board opens again with the filter that was set, and no error', async ({ newDevice }) => {
  const issuer = await (await newDevice({ viewport: DESK })).newTab();
  await issuer.enterDemoAs('Issuer');
  await issuer.press('Filters');
  await issuer.dialog.button(/^Permit type/).click();
  await issuer.dialog.select(/^Hot work/);
  await issuer.dialog.press(/^Show \d/);
  await issuer.untilKeptForOffline();

  await issuer.page.reload();

  await expect(issuer.button(/, Hot work,/).first()).toBeVisible();
  await expect(issuer.card('Diesel tank')).toBeHidden();
});
