import { DESK } from './support/settings.js';
import { expect, realPlant, setUpLinkOf, test } from './support/test.js';

const PUMP_HOUSE = { lat: 52.58, lng: 19.68 };
const PEOPLE = [
  ['Add an issuer', 'Iris Issuer', 'iris@example.com'],
  ['Add an area authority', 'Arno Authority', 'arno@example.com'],
  ['Add a performer', 'Pavel Performer', 'pavel@example.com'],
];
const SIMULATED = /simulated|demo/i;

test.use({ command: realPlant });

/** Other mail, such as "waiting for your signature", may lie before the code. */
async function codeFor(email, mailbox) {
  for (;;) {
    const { to, text } = await mailbox.next();
    const [, code] = /code is (\d{6})/.exec(text) ?? [];
    if (to === email && code) return code;
  }
}

async function setUpPlant(admin, server) {
  await admin.page.goto(setUpLinkOf(server));
  await admin.fill({
    'Plant name': 'Example Chemicals',
    'Your name': 'Ada Example',
    'E-mail': 'admin@example.com',
    Password: 'correct horse battery',
  });
  await admin.press('Set up the plant');
  await admin.press('Skip for now');
}

async function addPerson(admin, step, Name, email) {
  await admin.card(step).click();
  await admin.fill({ Name, 'E-mail': email });
  await admin.press('Save');
  await expect(admin.title('Person')).toBeVisible();
}

test('a real plant goes from its set-up link to a closed permit', async ({ server, mailbox, newDevice }) => {
  async function arrive(email) {
    const device = await newDevice();
    await device.standAt(PUMP_HOUSE);
    const tab = await device.newTabWithFingerprintReader();
    await tab.signIn(email, async () => {
      await expect(tab.text(SIMULATED)).toHaveCount(0);
      return codeFor(email, mailbox);
    });
    await tab.getReadyToSign();
    return tab;
  }

  const admin = await (await newDevice({ viewport: DESK, timezoneId: 'Europe/Warsaw' })).newTab();
  await setUpPlant(admin, server);

  await test.step('the board leads through what a first permit needs', async () => {
    for (const [step, name, email] of PEOPLE) {
      await addPerson(admin, step, name, email);
      await admin.press('Back');
    }
    await admin.press('Add location');
    await admin.fill({
      Name: 'Pump house',
      Area: 'Process',
      Latitude: PUMP_HOUSE.lat,
      Longitude: PUMP_HOUSE.lng,
    });
    await admin.chooseSeveral('Authorities', ['Arno Authority']);
    await admin.press('Save');
    await expect(admin.card('Pump house')).toContainText('Idle');
  });

  const issuer = await arrive('iris@example.com');
  await test.step('the issuer drafts and signs', async () => {
    await issuer.card('Pump house').click();
    await issuer.press('New permit');
    await issuer.select('General');
    await issuer.fill({ Description: 'Replace the seal.' });
    await issuer.chooseSeveral('Performers', ['Pavel Performer']);
    await issuer.tick('Equipment isolated');
    await issuer.press('Submit');
    await expect(issuer.button('Confirm with passkey')).toBeVisible();
    await expect(issuer.text(SIMULATED)).toHaveCount(0);
    await issuer.sign();
  });

  const authority = await arrive('arno@example.com');
  await test.step('the area authority approves', async () => {
    await authority.openTab('Permits');
    await authority.card('Pump house').click();
    await authority.signWith('Sign');
    await authority.expectState('Approved');
  });

  const performer = await arrive('pavel@example.com');
  await test.step('the performer does the work', async () => {
    await performer.openTab('My work');
    await performer.signWith('Read and accept');
    await expect(performer.text(SIMULATED)).toHaveCount(0);
    await performer.press('Check in');
    await expect(admin.card('Pump house')).toContainText(/Work active.*Pavel Performer/);
    await performer.requestClose('Seal replaced.');
  });

  await test.step('the area authority takes the location back', async () => {
    await authority.signWith('Sign handback');
    await issuer.expectState('Closed');
    await expect(issuer.signatures.filter({ hasText: 'Passkey' })).toHaveCount(5);
  });
});

test('someone who is handed an invitation code chooses a password and signs in with it', async ({
  server,
  newDevice,
}) => {
  const admin = await (await newDevice({ timezoneId: 'Europe/Warsaw' })).newTab();
  await setUpPlant(admin, server);
  await addPerson(admin, 'Add an issuer', 'Iris Issuer', 'iris@example.com');
  await admin.press('Make an invitation code');
  const code = await admin.text(/^[A-Z\d]{4}(-[A-Z\d]{4})+$/).textContent();

  const issuer = await (await newDevice()).newTab();
  await issuer.visit('');
  await issuer.press('I have an invitation code');
  await issuer.fill({ 'E-mail': 'iris@example.com', 'Invitation code': code });
  await issuer.press('Sign in');
  await issuer.fill({ 'New password': 'a few unrelated words' });
  await issuer.press('Save password');
  await issuer.press('Skip for now');
  await issuer.openFromMore('Sign out');

  await issuer.press('Use a password');
  await issuer.fill({ 'E-mail': 'iris@example.com', Password: 'a few unrelated words' });
  await issuer.press('Sign in');
  await expect(issuer.text('No locations yet')).toBeVisible();
});

test('a real plant has none of the demo’s controls', async ({ server, request }) => {
  for (const control of ['clock', 'faults']) {
    const answer = await request.post(`${server.url}/stand-in/${control}`, { data: {} });
    expect(answer.status()).toBe(404);
  }
});
