import { DESK, PHONE } from './support/settings.js';
import { expect, test } from './support/test.js';

const JOB = { type: 'General work', location: 'Pump house', description: 'Change the seal.' };

test('the footer names a conflict, and drops a shortfall once it is mended', async ({ plant, signedIn }) => {
  const type = await plant.addType('Rigging', { requiredQualIds: ['rigger'] });
  await plant.safety.post('/conflict-rules', { typeIds: [type.id, plant.type.id], level: 'block' });
  const other = await plant.approved();
  const issuer = await signedIn(plant.issuer);
  await issuer.visit('permit-editor');
  await issuer.describeWork({ ...JOB, type: 'Rigging', crew: ['Pavel Performer'] });
  const inFooter = (hasText) => issuer.page.getByRole('status').filter({ hasText });

  await expect(inFooter(`Cannot run with ${other.number}`)).toBeInViewport();

  issuer.device.expectRefusal(422, '/submit');
  await issuer.press('Submit');
  await expect(inFooter('lacks "rigger"')).toBeVisible();
  await plant.qualify(plant.performer, 'rigger');
  await expect(inFooter('lacks "rigger"')).toBeHidden();
});

test('a copy lasts as long as its original', async ({ plant, signedIn }) => {
  const original = await plant.approved({
    plannedStart: '2027-06-14T08:00:00.000Z',
    plannedEnd: '2027-06-14T16:00:00.000Z',
  });
  const issuer = await signedIn(plant.issuer, { viewport: DESK });

  await issuer.visit(`permit-editor?copyOf=${original.id}`);

  await expect(issuer.role('radio', '8 h')).toBeChecked();
});

test('a request is not sent with no crew or with times that have passed', async ({ plant, signedIn }) => {
  const company = await plant.addContractor('Alpha');
  const supervisor = await signedIn(company.supervisor);
  await supervisor.visit('permit-editor');
  await supervisor.describeWork({ ...JOB, crew: [] });

  await supervisor.press('Send request');
  await expect(supervisor.toast('Add at least one performer').last()).toBeVisible();
  await supervisor.chooseSeveral('Performers', ['Alpha Worker']);
  await plant.wait(5 * 3_600_000);
  await expect(supervisor.button('Start now instead')).toBeVisible({ timeout: 40_000 });
  await supervisor.press('Send request');
  await expect(supervisor.toast('The planned end has passed').last()).toBeVisible();
  expect(await plant.issuer.list('/permits')).toEqual([]);

  await supervisor.press('Start now instead');
  await supervisor.press('Send request');
  await supervisor.expectState('Request');
});

test('a long file name stays on the screen', async ({ plant, signedIn }) => {
  const stem = 'Method_statement_'.repeat(6);
  const admin = await signedIn(await plant.addPerson('Ada Both', ['administrator', 'issuer']));
  const expectToFit = async (name) => {
    const { x, width } = await admin.text(name).boundingBox();
    expect(x + width).toBeLessThan(PHONE.width);
  };

  await admin.visit('permit-editor');
  const buffer = Buffer.from('%PDF-1.4\n%%EOF\n');
  await admin.upload('Attach a file', { name: `${stem}.pdf`, mimeType: 'application/pdf', buffer });
  await expectToFit(`${stem}.pdf`);

  await admin.visit('import/locations');
  const rows = Buffer.from('Name,Area,Latitude,Longitude\nBay,Yard,52.58,19.68');
  await admin.upload('Choose a file', { name: `${stem}.csv`, mimeType: 'text/csv', buffer: rows });
  await expectToFit(`${stem}.csv`);
});
