import { csv } from '../server/test/support/sheets.js';
import { DESK } from './support/settings.js';
import { expect, test } from './support/test.js';

const pdf = (name) => ({ name, mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') });

const ROSTER = {
  name: 'crew.csv',
  mimeType: 'text/csv',
  buffer: csv(
    'Name,E-mail,Badge,Qualification,Valid until',
    'Leo Lead,leo@example.com,001,site induction,2031-03-14',
    'Łukasz Żółć,,002,site induction,2031-03-14',
    'Nguyễn Thị Huệ,,003,site induction,2031-03-14',
  ),
};
const WITHOUT_PHONES = ['Łukasz Żółć', 'Nguyễn Thị Huệ'];
const CREW = ['Leo Lead', ...WITHOUT_PHONES];

test('a contractor goes from approval to a closed permit, with a crew that has no phones', async ({
  plant,
  signedIn,
}) => {
  const company = await plant.admin.post('/companies', { name: 'Example Welding', type: 'external' });
  const suki = await plant.addPerson('Suki Supervisor', ['contractor_supervisor'], { company });
  const safety = await signedIn(plant.safety, { viewport: DESK });
  const supervisor = await signedIn(suki, { viewport: DESK });

  await test.step('the plant approves the company', async () => {
    await safety.openFromMore('Contractors');
    await safety.card('Example Welding').click();
    await safety.press('Approve');
    await safety.dialog.press('Approve');
    await expect(safety.text('Not ready')).toBeVisible();
  });

  await test.step('its supervisor submits the insurance and imports the crew', async () => {
    await supervisor.openFromMore('My company');
    await supervisor.press('Add paper');
    await supervisor.fill({ Kind: 'liability insurance', 'Valid until': '2031-03-14' });
    await supervisor.upload('Attach a file', pdf('policy.pdf'));
    await expect(supervisor.text('policy.pdf')).toBeVisible();
    await supervisor.press('Submit for review');

    await supervisor.card('Roster').click();
    await supervisor.press('Import people');
    await supervisor.upload('Choose a file', ROSTER);
    await supervisor.press('Import 3 people');
    await supervisor.press('Done');
    for (const name of CREW) await expect(supervisor.button(new RegExp(name))).toBeVisible();
  });

  await test.step('a safety officer verifies the papers', async () => {
    await safety.openFromMore('To review');
    for (const document of [
      ...CREW.map((name) => `Site induction, ${name}`),
      'Liability insurance, Example Welding',
    ]) {
      await safety.within('group', document).press('Verify');
      await expect(safety.role('group', document)).toBeHidden();
    }
    await safety.openFromMore('Contractors');
    await expect(safety.card('Example Welding').getByText('Ready', { exact: true })).toBeVisible();
  });

  await test.step('the supervisor requests a permit', async () => {
    await supervisor.openTab('Permits');
    await supervisor.press('Request a permit');
    await supervisor.describeWork({
      type: 'General work',
      location: 'Pump house',
      description: 'Pull the bundle.',
      crew: CREW,
    });
    await supervisor.choose('Crew lead', 'Leo Lead');
    await supervisor.upload('Attach a file', pdf('method.pdf'));
    await expect(supervisor.text('method.pdf')).toBeVisible();
    await supervisor.press('Send request');
    await expect(supervisor.text(/^Requested by Suki Supervisor/)).toBeVisible();
    await expect(supervisor.button('Submit')).toBeHidden();
  });

  await test.step('an issuer takes the request and signs it', async () => {
    const issuer = await signedIn(plant.issuer, { at: plant.location });
    await issuer.openTab('Permits');
    await issuer.card('Pump house').click();
    await issuer.press('Take request');
    await issuer.fill({ 'Another precaution': 'Shell drained' });
    await issuer.press('Submit');
    await expect(issuer.dialog.text('method.pdf')).toBeVisible();
    await issuer.sign();
  });

  const [permit] = await plant.issuer.list('/permits');
  await plant.authority.sign(permit, 'area');
  const lead = await signedIn({ email: 'leo@example.com' }, { at: plant.location });

  await test.step('the lead takes each acceptance and checks the crew in', async () => {
    await lead.openTab('My work');
    for (const name of CREW) await lead.signWith(`Accept: ${name}`);
    await lead.press('Check in all 3');
    await lead.dialog.press('Check them in');
    await expect(lead.text(/3 of 3 inside/)).toBeVisible();
    expect(await plant.inside(permit)).toEqual([...CREW].sort());
    await expect(supervisor.signatures.filter({ hasText: 'Witnessed by Leo Lead' })).toContainText(
      WITHOUT_PHONES,
    );
  });

  await test.step('the crew leaves and the permit closes', async () => {
    await lead.press('Check out all 3');
    await lead.dialog.press('Check them out');
    await expect(lead.text(/0 of 3 inside/)).toBeVisible();
    await lead.requestClose('Bundle pulled.');
    await plant.authority.sign(permit, 'handback');
    await supervisor.expectState('Closed');
  });
});

test('a contractor sees where others work, but not who they are', async ({ plant, signedIn }) => {
  const welding = await plant.addContractor('Example Welding');
  const rival = await plant.addContractor('Rival Piping');
  const permit = await plant.active({ crew: [rival.worker] });
  const supervisor = await signedIn(welding.supervisor);

  await expect(supervisor.card('Pump house')).toContainText('1 person checked in');
  await supervisor.card('Pump house').click();
  await expect(supervisor.title('Work under way')).toBeVisible();
  await expect(supervisor.page.locator('body')).not.toContainText('Rival');

  supervisor.device.expectRefusal(404, `/permits/${permit.id}`);
  await supervisor.visit(`permits/${permit.id}`);
  await expect(supervisor.text(/not found|does not exist|no such/i).first()).toBeVisible();
});
