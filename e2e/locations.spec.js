import { DESK } from './support/settings.js';
import { expect, test } from './support/test.js';

test('hot work is blocked by an entry into a connected tank, until a safety officer overrides it', async ({
  plant,
  signedIn,
}) => {
  const hotWork = await plant.addType('Hot work');
  const confinedSpace = await plant.addType('Confined space');
  await plant.safety.post('/conflict-rules', { typeIds: [hotWork.id, confinedSpace.id], level: 'block' });
  const tank = await plant.addLocation('Tank 1', { connectedIds: [plant.location.id] });
  const cleaner = await plant.addPerformer('Carl Cleaner');
  const entry = await plant.active({ type: confinedSpace, location: tank, crew: [cleaner] });
  const welding = await plant.submitted({ type: hotWork });
  await plant.issuer.sign(welding, 'issue');

  await test.step('the area authority cannot sign without acknowledging the conflict', async () => {
    const authority = await signedIn(plant.authority, { at: plant.location });
    await authority.openPermit(welding);
    await authority.press('Sign');
    await expect(authority.dialog.text(/Active.*may not run at the same time/s)).toBeVisible();
    await authority.drawSignature();
    await authority.press('Confirm with passkey');
    await expect(authority.dialog.text(/acknowledge|Confirm that you/i)).toBeVisible();

    await authority.dialog.tick(new RegExp(`^I have considered ${entry.number}`));
    await authority.press('Confirm with passkey');
    await authority.expectState('Approved');
  });

  await plant.performer.sign(welding, 'accept');
  const welder = await signedIn(plant.performer, { at: plant.location });

  await test.step('the welder cannot start', async () => {
    await welder.openTab('My work');
    welder.device.expectRefusal(422, '/checkins');
    await welder.press('Check in');
    await expect(welder.text('Not checked in')).toBeVisible();
    await expect(welder.text(new RegExp(entry.number)).first()).toBeVisible();
    expect(await plant.stateOf(welding)).toBe('approved');
  });

  await test.step('an override with a reason lets the work start', async () => {
    const safety = await signedIn(plant.safety, { viewport: DESK });
    await safety.openPermit(welding);
    await safety.text('Override').click();
    await safety.giveReason('Record override', 'The line between them is blinded.');
    await expect(safety.text(/^Allowed together by Sana Safety.*blinded/)).toBeVisible();
    await expect(welder.text('Not checked in')).toBeHidden();

    await welder.press('Check in');
    await safety.expectState('Active');
  });
});

test('nobody starts beside a suspended entry until its people are out', async ({ plant, signedIn }) => {
  await plant.safety.post('/conflict-rules', { typeIds: [plant.type.id, plant.type.id], level: 'block' });
  const cleaner = await plant.addPerformer('Carl Cleaner');
  const entry = await plant.active({ crew: [cleaner] });
  await plant.issuer.act('suspend', entry);
  const welding = await plant.accepted();
  const welder = await signedIn(plant.performer, { at: plant.location });
  await welder.openTab('My work');

  welder.device.expectRefusal(422, '/checkins');
  await welder.press('Check in');
  await expect(welder.text('Not checked in')).toBeVisible();
  await expect(welder.text(/still has people checked in/).first()).toBeVisible();

  await cleaner.checkOut(entry.checkIns[0]);
  await expect(welder.text('Not checked in')).toBeHidden();
  await welder.press('Check in');
  await expect.poll(() => plant.stateOf(welding)).toBe('active');
});

test('a safety officer stops an area and counts heads, offline too', async ({ plant, signedIn }) => {
  const fitter = await plant.addPerformer('Fern Fitter', { phone: '+48 600 000 001' });
  const jetty = await plant.addLocation('Jetty', { area: 'Harbour' });
  await plant.admin.patch(`/areas/${plant.location.areaId}`, { musterPoint: 'North gate' });
  const inArea = await plant.active({ crew: [plant.performer, fitter] });
  const elsewhere = await plant.active({ location: jetty, crew: [await plant.addPerformer('Dag Docker')] });
  const performer = await signedIn(plant.performer);
  const safety = await signedIn(plant.safety);

  await test.step('the stop suspends the area’s work and tells its crews', async () => {
    await safety.press('Day plans');
    await safety.card('Process').click();
    await safety.press('Stop area');
    await safety.giveReason('Stop work', 'Gas alarm.');

    await expect(performer.banner).toContainText(/All work in Process (is|was) stopped/);
    await performer.page.reload();
    await expect(performer.banner).toContainText('Stop work');
    await performer.openTab('My work');
    await expect(performer.text('Stop work and go to the muster point: North gate')).toBeVisible();
    await performer.press(/^Notices/);
    await expect(performer.role('main')).toContainText('go to the muster point: North gate');
    expect(await plant.stateOf(inArea)).toBe('suspended');
    expect(await plant.stateOf(elsewhere)).toBe('active');
  });

  await test.step('the roll call lists the area’s people, and keeps ticks made offline through a reload', async () => {
    const countedNames = async () =>
      (await plant.safety.get('/muster')).people.filter(({ countedAt }) => countedAt).map(({ name }) => name);
    await expect(safety.role('checkbox')).toContainText([
      /Fern Fitter.*North gate.*\+48 600 000 001/s,
      /Pavel Performer.*North gate/s,
    ]);
    await expect(safety.text('Dag Docker')).toBeHidden();
    await safety.tick(/^Fern Fitter/);
    await expect.poll(countedNames).toEqual(['Fern Fitter']);

    await safety.untilKeptForOffline();
    await safety.device.goOffline();
    await safety.page.reload();
    await expect(safety.text(/^This list is .* old$/)).toBeVisible();
    await safety.tick(/^Pavel Performer/);
    await expect(safety.text(/Not sent yet/)).toBeVisible();

    await safety.press('Back');
    await safety.visit('roll-call');
    await expect(safety.role('checkbox', /^Pavel Performer/)).toBeChecked();
    await expect(safety.text(/1 tick will be sent/)).toBeVisible();
    await safety.press('Back');

    await safety.device.goOnline();
    await expect.poll(countedNames).toEqual(['Fern Fitter', 'Pavel Performer']);
  });

  await test.step('someone who checks out meanwhile stays on the roll', async () => {
    await performer.visit('my-work');
    await performer.press('Check out');
    await safety.visit('roll-call');
    await expect(safety.role('checkbox', /^Pavel Performer/)).toContainText(/Checked out .* after the stop/);
  });

  await test.step('the all-clear resumes nothing', async () => {
    await safety.visit(`areas/${plant.location.areaId}`);
    await safety.press('All-clear');
    await safety.giveReason('Give all-clear', 'A false alarm.');
    await expect(safety.button('Stop area')).toBeVisible();
    expect(await plant.stateOf(inArea)).toBe('suspended');
  });

  await test.step('the order to stop leaves the screen when the permit is resumed', async () => {
    await expect(performer.banner).toBeVisible();
    await plant.safety.act('resume', inArea);
    await expect(performer.banner).toBeHidden();
  });
});

test('a stop of the whole plant is one banner, and one all-clear lifts it', async ({ plant, signedIn }) => {
  await plant.addLocation('Jetty', { area: 'Harbour' });
  const authority = await signedIn(plant.authority);
  const safety = await signedIn(plant.safety);
  await safety.press('Day plans');
  await safety.press('Stop the plant');
  await safety.giveReason('Stop all work', 'A drill.');
  await expect(authority.banner).toContainText('Urgent · 1 more');

  await authority.press('Dismiss');
  await expect(authority.banner).toBeHidden();
  await expect.poll(async () => (await plant.authority.get('/board')).inbox.notices).toEqual([]);
  await expect(authority.text('All work in 2 areas is stopped')).toBeVisible();

  await safety.press('Back');
  await safety.press('All-clear everywhere');
  await safety.giveReason('Give all-clear', 'The drill is over.');
  await expect(authority.text('All work in 2 areas is stopped')).toBeHidden();
});

test('a search finds a tag without its hyphen, or a permit that has not started, and carries on among all permits', async ({
  plant,
  signedIn,
}) => {
  await plant.addLocation('Diesel tank', { tag: 'TK-101' });
  const permit = await plant.approved();
  const issuer = await signedIn(plant.issuer);

  await issuer.role('searchbox').fill('tk101');
  await expect(issuer.card('Diesel tank')).toBeVisible();
  await issuer.role('searchbox').fill(permit.number);
  await expect(issuer.card('Pump house')).toContainText(`${permit.number} · Approved`);
  await issuer.press('Search all permits');

  await expect(issuer.role('searchbox')).toHaveValue(permit.number);
  await expect(issuer.button(new RegExp(permit.number))).toBeVisible();
});

test('the editor shows a location’s own hazards as given, since every permit there carries them', async ({
  plant,
  signedIn,
}) => {
  const pit = await plant.addLocation('Valve pit', { hazards: ['Standing water'] });
  const issuer = await signedIn(plant.issuer, { viewport: DESK });
  await issuer.visit('permit-editor');

  await issuer.press('Location');
  await expect(issuer.dialog.role('searchbox')).toBeFocused();
  await issuer.dialog.select(new RegExp(`^${pit.name}`));

  await expect(issuer.role('checkbox', /^Standing water/)).toBeChecked();
  await expect(issuer.role('checkbox', /^Standing water/)).toBeDisabled();
});

test('locations of one name are told apart by the tree, and a unit shows the people inside it', async ({
  plant,
  signedIn,
}) => {
  const units = [await plant.addLocation('Unit 1'), await plant.addLocation('Unit 2', { maxPersons: 8 })];
  await plant.addLocation('Filter', { parentId: units[0].id });
  const permit = await plant.active({
    location: await plant.addLocation('Filter', { parentId: units[1].id }),
  });
  const admin = await signedIn(plant.admin);

  await expect(admin.card('Filter, Process › Unit 2, Work active')).toBeVisible();
  await admin.openPermit(permit);
  await expect(admin.summary.text('Filter · Process › Unit 2')).toBeVisible();
  await admin.visit(`locations/${units[1].id}`);
  await expect(admin.title('People present · 1 of 8')).toBeVisible();

  await admin.visit('admin/locations');
  await expect(admin.card('Filter')).toHaveCount(2);
  await admin.press('Fold Unit 1');
  await expect(admin.card('Filter')).toHaveCount(1);
});

test('an import that would undo a colleague’s change since its preview shows that first', async ({
  plant,
  signedIn,
}) => {
  const tank = await plant.addLocation('Tank', { tag: 'T1' });
  const at = `${tank.lat},${tank.lng}`;
  const buffer = Buffer.from(`tag,name,lat,lng,hazards\nT1,Tank,${at},\nT2,Drum,${at},`);
  const admin = await signedIn(plant.admin);
  await admin.openFromMore('Locations');
  await admin.press(/^Import/);
  await admin.upload('Choose a file', { name: 'list.csv', mimeType: 'text/csv', buffer });
  await expect(admin.button('Import 1 location')).toBeVisible();

  await plant.admin.patch(`/locations/${tank.id}`, { hazards: ['H2S'] });
  admin.device.expectRefusal(412, '/imports/locations?commit=true&skipInvalid=false');
  await admin.press('Import 1 location');
  await expect(admin.text(/Hazards: H2S → none/)).toBeVisible();
  expect((await plant.admin.get(`/locations/${tank.id}`)).hazards).toEqual(['H2S']);

  await admin.press('Import 2 locations');
  await expect(admin.text('2 locations imported')).toBeVisible();
});
