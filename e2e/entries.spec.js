import { expect, test } from './support/test.js';

test('a gas reading that could be thousands is asked about, and never passes as a decimal', async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.approved({ gasTestRequired: true });
  const authority = await signedIn(plant.authority);
  await authority.openPermit(permit);
  await authority.button('Record gas test').last().click();
  const sheet = authority.dialog;

  await sheet.fill({
    'Oxygen (%)': '20,9',
    'LEL (%)': '0',
    'H2S (ppm)': '0',
    'CO (ppm)': '1,200',
    Instrument: 'Meter 1',
  });
  await sheet.press('Record test');
  await expect(sheet.text('Is "1,200" thousands or a decimal? Write 1200 or 1,2.').first()).toBeVisible();
  expect((await plant.issuer.read(permit)).gasTests).toEqual([]);

  await sheet.fill({ 'CO (ppm)': '1 200' });
  await sheet.press('Record and stop work');
  await expect(authority.toast('The gas test failed')).toBeVisible();
  expect((await plant.issuer.read(permit)).gasTests).toMatchObject([
    { oxygen: 20.9, co: 1200, passed: false },
  ]);
});

test('a paper never expires only when that is chosen, and takes a photo from an iPhone', async ({
  plant,
  signedIn,
}) => {
  const company = await plant.addContractor('Example Welding');
  const supervisor = await signedIn(company.supervisor);
  const neverExpires = supervisor.role('switch', 'Never expires');
  await supervisor.openFromMore('My company');
  await supervisor.press('Add paper');
  await supervisor.fill({ Kind: 'trade licence' });
  await supervisor.press('Submit for review');
  await expect(supervisor.toast('Valid until is required.').first()).toBeVisible();

  await neverExpires.click();
  const photo = { name: 'licence.heic', mimeType: 'image/heic', buffer: Buffer.from('\0\0\0\x18ftypheic') };
  await supervisor.upload('Attach a file', photo);
  await expect(supervisor.text('licence.heic')).toBeVisible();
  await supervisor.press('Submit for review');
  await expect(supervisor.card('Trade licence')).toContainText('No expiry');

  await supervisor.card('Trade licence').click();
  await expect(neverExpires).toBeChecked();
  const [download] = await Promise.all([
    supervisor.page.waitForEvent('download'),
    supervisor.press('Open licence.heic'),
  ]);
  expect(download.suggestedFilename()).toBe('licence.heic');
});
