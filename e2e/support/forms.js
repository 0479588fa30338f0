import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

const SOURCES = new URL('../../app/src/', import.meta.url);
const MAKES_A_FORM = /= (use\w*Form|useSignature)\(|<(Edit|Record|Document)Form\b|\(ReasonDialog\)/;

/** The names of the app's modules that make a form, or a kind of form. */
export const formModules = () =>
  readdirSync(SOURCES, { recursive: true })
    .filter((path) => path.endsWith('.js') && MAKES_A_FORM.test(readFileSync(new URL(path, SOURCES), 'utf8')))
    .map((path) => basename(path, '.js'));

export const PARTS_OF_FORMS = ['EditForm', 'RecordForm', 'DocumentForm', 'usePasswordForm', 'usePermitForm'];

/** These come before the app has any screen to go back to, and the tests of a real plant go through them. */
export const FIRST_FORMS = ['SetupForm', 'SignInForm', 'SetPasswordScreen'];

export const PDF = { name: 'plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') };

export async function openFromPermits(tab, permit) {
  await tab.openTab('Permits');
  await tab.openTab('All permits');
  await tab.button(new RegExp(permit.number)).click();
}

const adding = (menu, noun, fields, more) => () => ({
  async open(tab) {
    await tab.openFromMore(menu);
    await tab.button(`Add ${noun}`).first().click();
    await more?.(tab);
  },
  fields,
});

/**
 * Every form, by its module. Given a furnished plant, each says who (`by`, or else the administrator) can `open` it, what
 * to type in its `fields`, and the `button` that sends it. What is typed outlasts Back after a question, unless the form
 * `isKept` on the device or `staysOpen`. One that `isQueued` is sent again by the app itself.
 */
export const FORMS = {
  LocationFormScreen: adding('Locations', 'location', {
    Name: 'Dock',
    Area: 'Yard',
    Latitude: '52.5',
    Longitude: '19.6',
  }),
  CompanyFormScreen: adding('Companies', 'company', { Name: 'Beta' }),
  PersonFormScreen: adding('People', 'person', { Name: 'Nora Newcomer' }),
  PermitTypeFormScreen: adding('Permit types', 'permit type', { Name: 'Digging' }),
  QualificationFormScreen: adding(
    'Qualifications',
    'qualification',
    { Kind: 'welding', 'Valid until': '2030-01-01' },
    (tab) => tab.choose('Person', 'Pavel'),
  ),
  PaperFormScreen: async (plant) => ({
    by: (await plant.addContractor('Alpha')).supervisor,
    open: (tab) => tab.openFromMore('My company').then(() => tab.press('Add paper')),
    fields: { Kind: 'trade licence', 'Valid until': '2030-01-01' },
    button: 'Submit for review',
  }),
  AreaFormScreen: () => ({
    open: (tab) => tab.openFromMore('Areas').then(() => tab.card('Process').click()),
    fields: { 'Muster point': 'North gate' },
  }),
  SettingsFormScreen: () => ({
    open: (tab) => tab.openFromMore('Plant settings'),
    fields: { 'Plant name': 'Example Works' },
  }),
  MyDetailsScreen: () => ({
    open: (tab) => tab.openFromMore('Profile'),
    fields: { 'Phone number': '555 0100' },
  }),
  PasswordScreen: () => ({
    open: (tab) => tab.openFromMore('Password'),
    fields: { 'New password': 'correct horse battery' },
    button: 'Save password',
  }),
  PermitForm: ({ issuer }) => ({
    by: issuer,
    async open(tab) {
      await tab.openTab('Permits');
      await tab.button('New permit').first().click();
      await tab.select('General work');
      await tab.choose('Location', 'Pump house');
    },
    fields: { Description: 'Change the seal.' },
    button: 'Save draft',
    isKept: true,
  }),
  async GasTestSheet(plant) {
    const permit = await plant.approved({ gasTestRequired: true });
    return {
      by: plant.authority,
      open: (tab) => openFromPermits(tab, permit).then(() => tab.button('Record gas test').last().click()),
      fields: {
        Instrument: 'Meter 1',
        'Oxygen (%)': '20.9',
        'LEL (%)': '0',
        'H2S (ppm)': '0',
        'CO (ppm)': '0',
      },
      button: 'Record test',
    };
  },
  async SignatureSheet(plant) {
    const permit = await plant.active();
    return {
      by: plant.performer,
      at: plant.location,
      async open(tab) {
        await openFromPermits(tab, permit);
        await tab.press('Request close');
        await tab.drawSignature();
      },
      fields: { 'Work done, and how it was left': 'Done, and left safe.' },
      button: /^Confirm/,
      isQueued: true,
    };
  },
  DialogProvider: () => ({
    async open(tab) {
      await tab.openFromMore('People');
      await tab.card('Nora').click();
      await tab.press('Bar from the plant');
    },
    fields: { Reason: 'Smoked at the tank.' },
    button: 'Bar',
    staysOpen: true,
  }),
};
