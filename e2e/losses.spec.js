import { FORMS, openFromPermits, PDF } from './support/forms.js';
import { doubleTap, holdUploads, loseFirstAnswer } from './support/link.js';
import { expect, test } from './support/test.js';

const upload = (person) => person.post(`/files?name=${PDF.name}`, PDF.buffer, { type: PDF.mimeType });

/** A contractor's request in an issuer's editor, and the means for its supervisor to change it meanwhile. */
async function openRequest(plant, signedIn) {
  const { supervisor, worker } = await plant.addContractor('Alpha');
  const request = await supervisor.post('/permits', await plant.permitFields({ crew: [worker] }));
  const issuer = await signedIn(plant.issuer);
  issuer.device.expectRefusal(412, request.id);
  await issuer.visit(`permit-editor/${request.id}`);
  await expect(issuer.field('Description')).toHaveValue('Replace the seal.');
  const attachmentIds = [(await upload(supervisor)).id];
  return {
    issuer,
    request,
    change: () => supervisor.edit(request, { description: 'Weld it too.', attachmentIds }),
  };
}

const BOTH = { description: 'Weld it too.', gasTestRequired: true, attachments: [{ name: PDF.name }] };

async function newPermit(tab, description) {
  await tab.visit('permit-editor');
  await tab.describeWork({ type: 'General work', location: 'Pump house', description, crew: ['Pavel'] });
}

const descriptions = async (plant) =>
  (await plant.issuer.list('/permits')).map(({ description }) => description);

test.describe('a stale screen', () => {
  test("an issuer's save keeps what the supervisor saved meanwhile", async ({ plant, signedIn }) => {
    const { issuer, request, change } = await openRequest(plant, signedIn);
    await change();
    await issuer.role('switch', /^Gas test required/).click();
    await issuer.press('Save draft');

    await issuer.expectState('Draft');
    expect((await plant.issuer.read(request)).content).toMatchObject(BOTH);
  });

  test('a kept draft takes in what was saved since, and Submit freezes nothing unseen', async ({
    plant,
    signedIn,
  }) => {
    const { issuer, request } = await openRequest(plant, signedIn);
    await issuer.role('switch', /^Gas test required/).click();
    await issuer.press('Back');
    await plant.issuer.post(`/permits/${request.id}/take`);
    await plant.issuer.edit(request, { hazards: ['noise'] });
    await openFromPermits(issuer, request);

    await issuer.press('Submit');
    await issuer.dialog.press('Continue editing');
    await expect(issuer.role('checkbox', /^noise/i)).toBeChecked();
    await plant.issuer.edit(request, { description: 'Weld it too.' });
    await issuer.press('Submit');
    await expect(issuer.field('Description')).toHaveValue('Weld it too.');
    expect(await plant.stateOf(request)).toBe('draft');

    await issuer.press('Submit');
    await expect.poll(() => plant.stateOf(request)).toBe('pending_signatures');
    expect((await plant.issuer.read(request)).content).toMatchObject({
      ...BOTH,
      hazards: ['noise'],
      attachments: [],
    });
  });

  test('a clash is shown beside its field, and what was typed stays', async ({ plant, signedIn }) => {
    const { issuer, request, change } = await openRequest(plant, signedIn);
    await issuer.fill({ Description: 'Grind it first.' });
    await change();
    await issuer.press('Save draft');

    await expect(issuer.text(/saved as “Weld it too.” while you were editing/)).toBeVisible();
    await expect(issuer.field('Description')).toHaveValue('Grind it first.');
    await issuer.press('Save draft');
    await issuer.expectState('Draft');
    const { content } = await plant.issuer.read(request);
    expect(content).toMatchObject({ description: 'Grind it first.', attachments: BOTH.attachments });
  });

  test('a clash over a paper that never expires is shown, either way', async ({ plant, signedIn }) => {
    const { id, supervisor } = await plant.addContractor('Alpha');
    const paper = await supervisor.post(`/companies/${id}/papers`, { kind: 'ISO', validUntil: '2030-01-01' });
    const admin = await signedIn(plant.admin);
    admin.device.expectRefusal(412);
    await admin.visit(`admin/paper/${paper.id}`);
    await admin.role('switch', /^Never expires/).click();
    await supervisor.patch(`/papers/${paper.id}`, { validUntil: '2028-01-01' });
    await admin.press('Save');
    await expect(admin.text(/saved as “1 Jan 2028”/)).toBeVisible();

    await admin.role('switch', /^Never expires/).click();
    await admin.fill({ 'Valid until': '2031-01-01' });
    await supervisor.patch(`/papers/${paper.id}`, { validUntil: null });
    await admin.press('Save');
    await expect(admin.text(/saved as “Never expires”/)).toBeVisible();
  });

  test('the all-clear everywhere lifts no stop that it did not name', async ({ plant, signedIn }) => {
    const tank = await plant.addLocation('Tank', { area: 'Farm' });
    await plant.safety.post(`/areas/${plant.location.areaId}/stop`, { reason: 'A drill.' });
    const safety = await signedIn(plant.safety);
    safety.device.expectRefusal(412);
    await safety.visit('areas');
    await safety.press('All-clear everywhere');
    await expect(safety.dialog.root).toContainText('in Process?');
    await plant.safety.post(`/areas/${tank.areaId}/stop`, { reason: 'A leak.' });

    await safety.giveReason('Give all-clear', 'The drill is over.');

    await expect(safety.toast('The stop in Farm has changed')).toBeVisible();
    expect((await plant.safety.list('/areas')).filter(({ stop }) => stop)).toHaveLength(2);
  });

  test('a paper that has changed is neither verified nor sent back, and the reason is kept', async ({
    plant,
    signedIn,
  }) => {
    const { id, supervisor } = await plant.addContractor('Alpha');
    const paper = await supervisor.post(`/companies/${id}/papers`, {
      kind: 'ISO 45001',
      validUntil: '2030-01-01',
    });
    const path = `/papers/${paper.id}`;
    const safety = await signedIn(plant.safety);
    safety.device.expectRefusal(412);
    await safety.openFromMore('To review');
    await safety.page.route(`**${path}/verify`, async (route) => {
      await supervisor.patch(path, { kind: 'liability insurance', validUntil: '2099-01-01' });
      await route.continue();
    });

    await safety.press('Verify');
    await expect(safety.toast('has changed since you opened it')).toBeVisible();
    await safety.within('group', /^Liability insurance/).press('Send back');
    await supervisor.patch(path, { validUntil: '2098-01-01' });
    await safety.giveReason('Send back', 'Too long to be true.');
    await expect(safety.text(/Valid until 1 Jan 2098/)).toBeVisible();
    await expect(safety.dialog.root).toBeHidden();
    expect((await supervisor.get(path)).status).toBe('pending');

    await safety.press('Send back');
    await safety.dialog.press('Send back');
    await expect.poll(() => supervisor.get(path)).toMatchObject({ returnReason: 'Too long to be true.' });
  });
});

test.describe('a lost answer', () => {
  test('a form that is corrected before it is saved again still makes one record', async ({
    plant,
    signedIn,
  }) => {
    const admin = await signedIn(plant.admin);
    admin.device.expectRefusal(409, '/users');
    await admin.visit('admin/person');
    await loseFirstAnswer(admin);
    await admin.fill({ Name: 'Nora Newcommer' });
    await admin.press('Save');
    await expect(admin.toast('needs a connection')).toBeVisible();

    await admin.fill({ Name: 'Nora Newcomer' });
    await admin.press('Save');

    await expect(admin.title('Person')).toBeVisible();
    expect(await plant.admin.list('/users', { q: 'Nora' })).toMatchObject([{ name: 'Nora Newcomer' }]);
  });

  test('a role that is unticked again is not given, and Back says that it may have been', async ({
    plant,
    signedIn,
  }) => {
    const admin = await signedIn(plant.admin);
    for (const status of [409, 412]) admin.device.expectRefusal(status, plant.performer.id);
    await admin.visit(`admin/person/${plant.performer.id}`);
    await admin.tick(/^Safety officer/);
    await loseFirstAnswer(admin);
    await admin.press('Save');
    await expect(admin.toast('needs a connection')).toBeVisible();

    await admin.tick(/^Safety officer/);
    await admin.press('Back');
    await expect(admin.dialog.root).toContainText('may have been saved');
    await admin.dialog.press('Keep editing');
    await admin.press('Save');

    await expect(admin.toast('Person saved')).toBeVisible();
    expect((await plant.admin.get(`/users/${plant.performer.id}`)).roles).toEqual(['performer']);
  });

  for (const reloads of [false, true]) {
    test(`a draft's change that is undone ${reloads ? 'before a reload ' : ''}is not stored`, async ({
      plant,
      signedIn,
    }) => {
      const draft = await plant.draft({ gasTestRequired: true });
      const issuer = await signedIn(plant.issuer);
      for (const status of [409, 412]) issuer.device.expectRefusal(status, draft.id);
      await issuer.visit(`permit-editor/${draft.id}`);
      const gasTest = issuer.role('switch', /^Gas test required/);
      await gasTest.click();
      await loseFirstAnswer(issuer);
      await issuer.press('Save draft');
      await expect(issuer.toast('needs a connection')).toBeVisible();

      await gasTest.click();
      if (reloads) await issuer.page.reload();
      await issuer.press('Save draft');

      await issuer.expectState('Draft');
      expect((await plant.issuer.read(draft)).content.gasTestRequired).toBe(true);
    });
  }

  test('a gas test is said to be perhaps recorded, also once it is corrected', async ({
    plant,
    signedIn,
  }) => {
    const { by, open, fields, button } = await FORMS.GasTestSheet(plant);
    const tester = await signedIn(by);
    await open(tester);
    await tester.fill(fields);
    await loseFirstAnswer(tester);
    await tester.press(button);
    await expect(tester.toast('needs a connection')).toBeVisible();

    await tester.fill({ Instrument: 'Meter 12' });

    await expect(tester.text('This test may have been recorded')).toBeVisible();
  });

  test('the editor never calls a submitted permit not submitted', async ({ plant, signedIn }) => {
    const issuer = await signedIn(plant.issuer);
    await newPermit(issuer, 'Change the seal.');
    await loseFirstAnswer(issuer, '/submit');
    await issuer.press('Submit');

    await expect(
      issuer.text(/(may have gone through|no longer a draft)\. This needs a connection/),
    ).toBeVisible();
    await issuer.press('Submit');
    await expect(issuer.dialog.root).toBeVisible();
    expect(await plant.issuer.list('/permits')).toMatchObject([{ state: 'pending_signatures' }]);
  });

  test('kept text makes no second copy of a saved permit, and changed text does not overwrite it', async ({
    plant,
    signedIn,
  }) => {
    const issuer = await signedIn(plant.issuer);
    issuer.device.expectRefusal(409, '/permits');
    await newPermit(issuer, 'Change the seal.');
    await loseFirstAnswer(issuer);
    await issuer.press('Save draft');
    await expect(issuer.toast('needs a connection')).toBeVisible();
    const other = await issuer.device.newTab();
    await other.signIn(plant.issuer.email);
    await expect(other.role('tab', /^Board/)).toBeVisible();
    for (const tab of [issuer, other]) {
      await tab.visit('permit-editor');
      await expect(tab.text(/may be under Permits already/)).toBeVisible();
    }

    await issuer.press('Save draft');
    await issuer.expectState('Draft');
    await other.fill({ Description: 'Paint the rail.' });
    await other.press('Save draft');
    await other.expectState('Draft');

    expect(await descriptions(plant)).toEqual(['Paint the rail.', 'Change the seal.']);
  });
});

test('two tabs each keep their own text', async ({ plant, signedIn }) => {
  const first = await signedIn(plant.issuer);
  const second = await first.device.newTab();
  await second.signIn(plant.issuer.email);
  await expect(second.role('tab', /^Board/)).toBeVisible();
  await first.visit('permit-editor');
  await expect(first.field('Description')).toBeVisible();
  await newPermit(second, 'Paint the rail.');
  await first.fill({ Description: 'Change the seal.' });

  await second.page.reload();
  await expect(second.field('Description')).toHaveValue('Paint the rail.');
  await second.press('Save draft');
  await second.expectState('Draft');

  await first.page.reload();
  await expect(first.field('Description')).toHaveValue('Change the seal.');
});

test.describe('a double tap', () => {
  test("on Verify verifies one person's paper", async ({ plant, signedIn }) => {
    const { supervisor, worker } = await plant.addContractor('Alpha');
    for (const { id: userId } of [supervisor, worker])
      await supervisor.post('/qualifications', { userId, kind: 'welding', validUntil: null });
    const safety = await signedIn(plant.safety);
    await safety.openFromMore('To review');

    expect(await doubleTap(safety, safety.button('Verify').first())).toBe(1);

    await expect(safety.button('Verify')).toHaveCount(1);
    expect(await plant.safety.list('/qualifications', { status: 'pending' })).toHaveLength(1);
  });

  test('on a crew row checks a worker in, and not out again', async ({ plant, signedIn }) => {
    const mate = await plant.addPerformer('Milo Mate');
    const permit = await plant.accepted({ crew: [plant.performer, mate], crewLeadId: plant.performer.id });
    const lead = await signedIn(plant.performer, { at: plant.location });
    await lead.openTab('My work');

    expect(await doubleTap(lead, lead.button('Check in: Milo Mate'))).toBe(1);

    await expect(lead.button('Check out: Milo Mate')).toBeVisible();
    expect(await plant.inside(permit)).toEqual(['Milo Mate']);
  });

  test('covers only its own spot, so the next row of a list is ticked at once', async ({
    plant,
    signedIn,
  }) => {
    const admin = await signedIn(plant.admin, { hasTouch: true });
    await admin.visit('admin/person');
    const rows = [admin.role('checkbox', /^Issuer/), admin.role('checkbox', /^Area authority/)];
    await rows[1].scrollIntoViewIfNeeded();
    const [first, next] = await Promise.all(rows.map((row) => row.boundingBox()));

    for (const { x, y, height } of [first, first, next])
      await admin.page.touchscreen.tap(x + 15, y + height / 2);

    for (const row of rows) await expect(row).toBeChecked();
  });
});

test('nothing is submitted when the upload that it waited for fails', async ({ plant, signedIn }) => {
  const issuer = await signedIn(plant.issuer);
  issuer.device.watch.expectFailure('net::ERR_CONNECTION_RESET');
  await newPermit(issuer, 'Change the seal.');
  const release = await holdUploads(issuer);
  await issuer.upload('Attach a file', PDF);
  await expect(issuer.role('progressbar', 'Uploading plan.pdf')).toBeVisible();
  await issuer.press('Submit');
  await expect(issuer.role('progressbar', 'Waiting for plan.pdf')).toBeVisible();

  release(false);

  await expect(issuer.toast('The file was not attached')).toBeVisible();
  await expect(issuer.button('Submit')).toBeEnabled();
  expect(await descriptions(plant)).toEqual([]);
});

test('an impossible date is an error, in a contract and in the register', async ({ plant, signedIn }) => {
  const admin = await signedIn(plant.admin);
  const type = (label, digits) => admin.field(label).pressSequentially(digits);
  await admin.visit('admin/company');
  await admin.fill({ Name: 'Alpha' });
  await admin.fill({ 'Contract ends': '2030-02-28' });
  await admin.field('Name').focus();
  await type('Contract ends', '0231');
  await admin.press('Save');
  await expect(admin.toast('does not exist').first()).toBeVisible();

  await admin.press('Clear Contract ends');
  await type('Contract ends', '02022030');
  await admin.press('Save');
  await expect
    .poll(() => plant.admin.list('/companies', { q: 'Alpha' }))
    .toMatchObject([{ contractUntil: '2030-02-02' }]);

  await admin.visit('register');
  await type('To', '0231');
  await admin.press('Register as CSV');
  await expect(admin.toast('does not exist')).toHaveCount(2);
});
