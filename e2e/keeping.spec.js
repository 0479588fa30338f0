import { expect, test } from './support/test.js';

test('a copy drops a performer who was deactivated, and is submitted', async ({ plant, signedIn }) => {
  const leaver = await plant.addPerformer('Lena Leaver');
  const original = await plant.approved({ crew: [plant.performer, leaver] });
  await plant.admin.patch(`/users/${leaver.id}`, { active: false });
  const issuer = await signedIn(plant.issuer);
  await issuer.openPermit(original);
  await issuer.card('Copy as new permit').click();

  await issuer.card('Performers').click();
  const row = issuer.dialog.role('checkbox', /^Lena Leaver/);
  await expect(row).toBeChecked();
  await expect(issuer.dialog.text('No longer offered')).toBeVisible();
  await row.click();
  await expect(row).not.toBeChecked();
  await issuer.dialog.press('Done');
  await issuer.press('Submit');

  const submitted = () => plant.issuer.list('/permits', { state: 'pending_signatures' });
  await expect.poll(submitted).toMatchObject([{ performerIds: [plant.performer.id] }]);
});

test('one archived location is dropped from several connections', async ({ plant, signedIn }) => {
  const [drain, pipe] = [await plant.addLocation('Old drain'), await plant.addLocation('Pipe rack')];
  const path = `/locations/${plant.location.id}`;
  await plant.admin.patch(path, { connectedIds: [drain.id, pipe.id] });
  await plant.admin.patch(`/locations/${drain.id}`, { archived: true });
  const admin = await signedIn(plant.admin);
  await admin.visit(`admin/location/${plant.location.id}`);

  await admin.card('Connected locations').click();
  await admin.dialog.role('checkbox', /^Old drain/).click();
  await admin.dialog.press('Done');
  await admin.press('Save');

  await expect.poll(() => plant.admin.get(path)).toMatchObject({ connectedIds: [pipe.id] });
});

test("a request's company is fixed, and another draft leaves its files behind after a question", async ({
  plant,
  signedIn,
}) => {
  const { supervisor, worker } = await plant.addContractor('Alpha');
  await plant.addContractor('Beta');
  const request = await supervisor.post('/permits', await plant.permitFields({ crew: [worker] }));
  const file = await plant.issuer.post('/files?name=method.pdf', Buffer.from('%PDF-1.4'), {
    type: 'application/pdf',
  });
  const draft = await plant.draft({ crew: [worker], attachmentIds: [file.id] });
  const issuer = await signedIn(plant.issuer);

  await issuer.visit(`permit-editor/${request.id}`);
  await expect(issuer.card('Company')).toBeDisabled();

  await issuer.visit(`permit-editor/${draft.id}`);
  await issuer.choose('Company', 'Beta');
  await issuer.press('Change company');
  await issuer.press('Save draft');
  await issuer.expectState('Draft');
  expect((await plant.issuer.read(draft)).content).toMatchObject({
    company: { name: 'Beta' },
    attachments: [],
  });
});

test("removing a location's only authority asks first, and then shows the stranded permits", async ({
  plant,
  signedIn,
}) => {
  const permit = await plant.active();
  const admin = await signedIn(plant.admin);
  await admin.visit(`admin/person/${plant.authority.id}`);
  const warning = admin.dialog.text(new RegExp(`only authority at Pump house.*${permit.number}`));

  await admin.role('checkbox', /^Area authority/).click();
  await expect(warning).toBeVisible();
  await admin.dialog.press('Cancel');
  await expect(admin.role('checkbox', /^Area authority/)).toBeChecked();

  await admin.press('Deactivate person');
  await expect(warning).toBeVisible();
  await admin.dialog.press('Deactivate');
  await expect(admin.text('No authority is left at Pump house')).toBeVisible();
  await admin.card(permit.number).click();
  await admin.expectState('Active');
});

test('a block is removed only after a question', async ({ plant, signedIn }) => {
  await plant.admin.post('/conflict-rules', { typeIds: [plant.type.id, plant.type.id], level: 'block' });
  const safety = await signedIn(plant.safety);
  await safety.visit('admin/conflicts');

  await safety.role('radio', 'Warn').click();
  await safety.dialog.press('Cancel');
  expect(await plant.admin.list('/conflict-rules')).toMatchObject([{ level: 'block' }]);

  await safety.role('radio', 'Allow').click();
  await expect(safety.dialog.text(/nobody is warned/)).toBeVisible();
  await safety.dialog.press('Remove the block');
  await expect.poll(() => plant.admin.list('/conflict-rules')).toEqual([]);
});

test('a board that is filtered to an area follows its new name', async ({ plant, signedIn }) => {
  await plant.active();
  await plant.addLocation('Shed', { area: 'Yard' });
  const safety = await signedIn(plant.safety);
  await safety.card('Process').click();
  await expect(safety.card('Shed')).toBeHidden();

  await plant.admin.patch(`/areas/${plant.location.areaId}`, { name: 'Synthesis' });

  await expect(safety.text('Synthesis').first()).toBeVisible();
  await expect(safety.card('Pump house')).toBeVisible();
  await expect(safety.card('Shed')).toBeHidden();
});

test('a passkey that was revoked elsewhere does not read Ready', async ({ plant, signedIn }) => {
  const issuer = await signedIn(plant.issuer, { at: plant.location });
  await issuer.visit('devices');
  await expect(issuer.text('Ready')).toBeVisible();
  const [key] = await plant.issuer.list('/signing-keys');

  await plant.admin.post(`/signing-keys/${key.id}/revoke`);
  await issuer.page.reload();

  await expect(issuer.button('Create a passkey')).toBeVisible();
  await expect(issuer.text('Ready')).toBeHidden();
  await issuer.press('Create a passkey');
  await expect(issuer.text('Ready')).toBeVisible();
});
