import { DESK } from './support/settings.js';
import { expect, test } from './support/test.js';

test('pages have addresses, and Back, Forward and reload keep the place', async ({ plant, signedIn }) => {
  const permit = await plant.active();
  const issuer = await signedIn(plant.issuer, { viewport: DESK });
  const { page } = issuer;
  await expect(page).toHaveURL('/app/board');

  await issuer.card('Pump house').click();
  await expect(page).toHaveURL(`/app/locations/${plant.location.id}`);
  await issuer.button(new RegExp(permit.number)).first().click();
  await expect(page).toHaveURL(`/app/permits/${permit.id}`);
  await expect(page).toHaveTitle(new RegExp(permit.number));

  await page.goBack();
  await expect(issuer.title('Pump house')).toBeVisible();
  await page.goForward();
  await issuer.expectState('Active');
  await page.reload();
  await issuer.expectState('Active');

  await issuer.press('Back');
  await expect(issuer.role('tab', /^Board/)).toBeVisible();
  await issuer.openTab('Alerts');
  await expect(page).toHaveURL('/app/alerts');
});

test('a link opened while signed out leads to its page after sign-in', async ({ plant, newDevice }) => {
  const permit = await plant.approved();
  const tab = await (await newDevice()).newTab();

  await tab.visit(`permits/${permit.id}`);
  await tab.fill({ 'E-mail': plant.issuer.email });
  await tab.press('Send me a code');
  await tab.fill({ 'Six-digit code': '000000' });
  await tab.press('Skip for now');

  await expect(tab.title(permit.number)).toBeVisible();
});

test('a wrong code shows the reason and stays on sign-in', async ({ plant, newDevice }) => {
  const tab = await (await newDevice()).newTab();
  tab.device.expectRefusal(401, '/auth/verify');

  await tab.signIn(plant.issuer.email, () => '123456');

  await expect(tab.text(/wrong|not right|expired/)).toBeVisible();
  await expect(tab.page).toHaveURL('/app/sign-in');
});

test('an unknown page, or one for another role, leads to the board', async ({ plant, signedIn }) => {
  const performer = await signedIn(plant.performer);

  for (const path of ['no/such/page', 'admin/settings']) {
    await performer.visit(path);
    await expect(performer.card('Pump house')).toBeVisible();
  }
});

test('what is typed in the editor outlasts a reload', async ({ plant, signedIn }) => {
  const issuer = await signedIn(plant.issuer);
  await issuer.visit('permit-editor');
  await issuer.fill({ Description: 'Replace the seal.' });
  await issuer.choose('Location', 'Pump house');
  await expect(issuer.button('Location: Pump house')).toBeVisible();

  await issuer.page.reload();

  await expect(issuer.field('Description')).toHaveValue('Replace the seal.');
  await expect(issuer.button('Location: Pump house')).toBeVisible();
});

test('Back asks before it drops a half-filled form', async ({ plant, signedIn }) => {
  const admin = await signedIn(plant.admin);
  await admin.openFromMore('Locations');
  await admin.press('Add location');
  await admin.fill({ Name: 'Valve pit' });

  await admin.page.goBack();
  await admin.dialog.press('Keep editing');

  await expect(admin.field('Name')).toHaveValue('Valve pit');
  await expect(admin.page).toHaveURL('/app/admin/location');
});

test('an address opens the signature sheet only for someone who may sign that step', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.submitted();
  const [issuer, safety] = [await signedIn(plant.issuer), await signedIn(plant.safety)];

  for (const tab of [issuer, safety]) await tab.visit(`permits/${permit.id}?sign=issue`);

  await expect(issuer.pad).toBeVisible();
  await safety.expectState('Awaiting signatures');
  await expect(safety.pad).toBeHidden();
});

test('discarding kept text goes back to the draft as the server now has it', async ({ plant, signedIn }) => {
  const draft = await plant.draft();
  const issuer = await signedIn(plant.issuer);
  await issuer.openPermit(draft);
  await issuer.press('Edit');
  await issuer.fill({ Description: 'Typed, and never saved.' });
  await issuer.press('Back');
  await issuer.press('Edit');
  await expect(issuer.field('Description')).toHaveValue('Typed, and never saved.');
  await issuer.untilKeptForOffline();

  await issuer.device.goOffline();
  await expect(issuer.text(/^Offline since/)).toBeVisible();
  await plant.issuer.patch(`/permits/${draft.id}`, { description: 'Saved on another device.' });
  const refreshed = issuer.page.waitForResponse(new RegExp(`/permits/${draft.id}$`));
  await issuer.device.goOnline();
  await (await refreshed).finished();
  await issuer.press('Discard it');
  await issuer.dialog.press('Discard');

  await expect(issuer.field('Description')).toHaveValue('Saved on another device.');
});
