import { cutText } from './support/cutText.js';
import { DISPLAYS, inspect } from './support/inspect.js';
import { addressOf, demoRecords, routePaths, TOURS } from './support/screens.js';
import { expect, realPlant, setUpLinkOf, test } from './support/test.js';

const BEFORE_THE_TABS = ['sign-in', 'setup', 'choose-password', 'welcome'];

test('the tours leave out no screen of the app', () => {
  const toured = Object.values(TOURS).flatMap((tour) => tour.map(([route]) => route));
  expect(new Set([...BEFORE_THE_TABS, ...toured])).toEqual(new Set(routePaths()));
});

test('the browser’s font size enlarges the text, and text that no longer fits is noticed', async ({
  plant,
  signedIn,
}) => {
  const issuer = await signedIn(plant.issuer, { textScale: 1.5 });
  const name = issuer.text('Pump house');
  await expect(name).toHaveCSS('font-size', /^2[2-6]/);

  await name.evaluate(({ style }) => Object.assign(style, { maxWidth: '40px', flex: 'none' }));

  expect(await issuer.page.evaluate(cutText)).toEqual(['"Pump house" is broken inside a word']);
});

for (const [name, display] of Object.entries(DISPLAYS)) {
  test.describe(name, () => {
    test.describe('the demo', () => {
      test.use({ command: { args: ['demo'] } });

      for (const [role, tour] of Object.entries(TOURS)) {
        test(`screens of the ${role.toLowerCase()}`, async ({ server, newDevice }) => {
          const records = await demoRecords(server.url);
          const tab = await (await newDevice(display)).newTab();
          await tab.enterDemoAs(role);

          for (const [route, record] of tour) {
            const address = addressOf(route, records[record]);
            await tab.visit(address);
            await inspect(tab, route);
            await expect(tab.page).toHaveURL(`/app/${address}`);
          }
        });
      }
    });

    test.describe('a real plant', () => {
      test.use({ command: realPlant });

      test('the set-up form, with its errors', async ({ server, newDevice }) => {
        const tab = await (await newDevice(display)).newTab();
        await tab.page.goto(setUpLinkOf(server));
        await tab.press('Set up the plant');
        await inspect(tab, 'setup');
      });
    });

    test('screens before the tabs', async ({ plant, newDevice }) => {
      const tab = await (await newDevice(display)).newTab();
      await tab.visit('sign-in');
      await tab.fill({ 'E-mail': plant.issuer.email });
      await tab.press('Send me a code');
      await expect(tab.button('Sign in')).toBeVisible();
      await inspect(tab, 'sign-in');

      await tab.press('I have an invitation code');
      await tab.fill({ 'Invitation code': '000000' });
      await tab.press('Sign in');
      await tab.fill({ 'New password': 'correct horse battery' });
      await inspect(tab, 'choose-password');

      await tab.press('Save password');
      await expect(tab.title('Get ready to sign')).toBeVisible();
      await inspect(tab, 'welcome');
    });

    test('pickers and filters', async ({ plant, signedIn }) => {
      const issuer = await signedIn(plant.issuer, display);
      await issuer.press(/^Filter/);
      await inspect(issuer, 'the board’s filters');

      await issuer.visit('permit-editor');
      for (const picker of ['Location', 'Performers']) {
        await issuer.press(picker);
        await expect(issuer.dialog.text(/^(Pump house|Pavel Performer)$/)).toBeVisible();
        await inspect(issuer, `the picker of ${picker}`);
        await issuer.dialog.press('Close');
      }
    });

    test('sheets, dialogs and the offline bar', async ({ plant, signedIn }) => {
      const permit = await plant.submitted({ gasTestRequired: true });
      await plant.issuer.sign(permit, 'issue');
      const authority = await signedIn(plant.authority, { ...display, at: plant.location });
      await authority.openPermit(permit);

      await authority.press('Reject');
      await inspect(authority, 'a reason dialog');
      await authority.dialog.press('Cancel');

      await authority.press('Sign');
      await inspect(authority, 'the signature sheet');
      await authority.sign();

      await authority.button('Record gas test').last().click();
      await inspect(authority, 'the gas test sheet');
      await authority.dialog.press('Close');

      await authority.device.goOffline();
      await expect(authority.text(/^Offline since/)).toBeVisible();
      await inspect(authority, 'the offline bar');
    });

    test('banners, a crew’s work and its handback', async ({ plant, signedIn }) => {
      const mate = await plant.addPerformer('Maximiliana Fitter-Placeholder');
      const permit = await plant.approved({ crew: [plant.performer, mate], crewLeadId: plant.performer.id });
      const lead = await signedIn(plant.performer, { ...display, at: plant.location });
      const authority = await signedIn(plant.authority, { ...display, at: plant.location });
      await lead.openTab('My work');
      await lead.press('Check in');
      await lead.press('Everything you are signing');
      await inspect(lead, 'the acceptance');
      await lead.sign();
      await expect(lead.text(/^Checked in at/)).toBeVisible();
      await inspect(lead, 'a crew lead’s work');

      await plant.safety.act('suspend', permit);
      await expect(lead.banner).toBeVisible();
      await inspect(lead, 'an urgent banner');
      await lead.press(/^Notices/);
      await inspect(lead, 'the notices');

      await lead.openPermit(permit);
      await lead.press('Request close');
      await inspect(lead, 'the request to close');
      await lead.dialog.fill({ 'Work done, and how it was left': 'Stopped half way.' });
      await lead.sign();

      await expect(authority.signatureRequest).toBeVisible();
      await inspect(authority, 'a signature request');
      await authority.openPermit(permit);
      await authority.press('More actions');
      await inspect(authority, 'the menu of actions');
    });
  });
}
