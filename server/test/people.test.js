import assert from 'node:assert/strict';
import { test } from 'node:test';
import { namesOf, openPlant, refused } from './support/index.js';
import { csv, store } from './support/sheets.js';

test('being administrator gives no power to draft or sign', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.submitted();

  await refused(plant.admin.post('/permits', await plant.permitFields()), 'forbidden');
  for (const step of ['issue', 'area', 'safety']) await refused(plant.admin.sign(permit, step), 'forbidden');
});

test('only an administrator keeps locations, permit types, companies and settings', async (t) => {
  const { issuer, authority, safety, performer, location, type } = await openPlant(t);

  for (const person of [issuer, authority, safety, performer]) {
    await refused(person.patch(`/locations/${location.id}`, { maxPersons: 99 }), 'forbidden');
    await refused(person.patch(`/permit-types/${type.id}`, { maxDurationHours: 99 }), 'forbidden');
    await refused(person.patch(`/users/${person.id}`, { roles: ['administrator'] }), 'forbidden');
    await refused(person.post('/companies', { name: 'Mine', type: 'external' }), 'forbidden');
    await refused(person.patch('/settings', { maxCo: 90 }), 'forbidden');
  }
});

test('nobody records or extends their own qualification', async (t) => {
  const plant = await openPlant(t);
  const { admin, safety, performer } = plant;
  const record = (by, holder) =>
    by.post('/qualifications', { userId: holder.id, kind: 'hot work', validUntil: '2027-12-31' });

  for (const person of [admin, safety, performer]) await refused(record(person, person), 'forbidden');
  const held = await record(admin, safety);
  await refused(safety.patch(`/qualifications/${held.id}`, { validUntil: '2040-01-01' }), 'forbidden');
  assert.equal((await record(safety, performer)).status, 'verified');
});

test('the last administrator can be neither demoted nor locked out', async (t) => {
  const plant = await openPlant(t);
  const { admin } = plant;

  await refused(admin.patch(`/users/${admin.id}`, { roles: ['issuer'] }), 'last_administrator');
  await refused(admin.patch(`/users/${admin.id}`, { active: false }), 'last_administrator');
  await plant.addPerson('Paper Administrator', ['administrator'], { email: undefined });
  await refused(admin.patch(`/users/${admin.id}`, { email: null }), 'last_administrator');
  await refused(admin.post(`/users/${admin.id}/cut-off`), 'last_administrator');
  assert.deepEqual((await admin.get('/me')).roles, ['administrator']);

  await plant.addPerson('Second Administrator', ['administrator']);
  assert.deepEqual((await admin.patch(`/users/${admin.id}`, { roles: ['issuer'] })).roles, ['issuer']);
});

test("a company's only supervisor cannot lock it out, though the plant can remove them", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, worker } = await plant.addContractor('Alpha');
  await plant.addContractor('Beta');
  const change = (by, person, changes) => by.patch(`/users/${person.id}`, changes);

  await refused(change(supervisor, supervisor, { roles: ['performer'] }), 'last_supervisor');
  await refused(change(supervisor, supervisor, { active: false }), 'last_supervisor');

  await change(supervisor, worker, { roles: ['contractor_supervisor'] });
  await change(supervisor, supervisor, { roles: ['performer'] });
  assert.equal((await change(plant.admin, worker, { active: false })).active, false);
});

test("the plant's own company cannot be archived, and a contractor can", async (t) => {
  const plant = await openPlant(t);
  const archive = (id) => plant.admin.patch(`/companies/${id}`, { active: false });

  await refused(archive(plant.admin.companyId), 'in_use', /own company/);
  assert.equal((await archive((await plant.addContractor('Alpha')).id)).active, false);
});

test('a permit type cannot take the name of another, archived or not', async (t) => {
  const plant = await openPlant(t);
  const change = ({ id }, changes) => plant.admin.patch(`/permit-types/${id}`, changes);
  const other = await plant.addType('Digging');

  await refused(plant.addType('general  WORK'), 'duplicate');
  await refused(change(other, { name: 'General work' }), 'duplicate');
  await change(other, { name: 'DIGGING', archived: true });
  await refused(plant.addType('Digging'), 'duplicate', /Restore it/);
});

test("a supervisor's rename sends qualifications back to review, and waits for the person's permits", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, worker } = await plant.addContractor('Alpha');
  const rename = async (by, name) =>
    (await by.patch(`/users/${worker.id}`, { name })).qualifications[0].status;
  const permit = await plant.approved({ crew: [worker] });

  await refused(rename(supervisor, 'New Man'), 'in_use', new RegExp(permit.number));
  assert.equal(await rename(supervisor, 'ALPHA Worker'), 'verified');
  assert.equal(await rename(plant.admin, 'Alfa Worker'), 'verified');
  await plant.issuer.act('cancel', permit);

  assert.equal(await rename(supervisor, 'New Man'), 'pending');
  assert.equal((await plant.safety.inbox()).toReview, 1);
  await refused(plant.submitted({ crew: [worker] }), 'not_eligible', /not been verified/);
});

test("a supervisor's import renames nobody, so no newcomer inherits what was verified", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, worker } = await plant.addContractor('Alpha');

  const { errors } = await store(supervisor, 'people', csv('name,email', `New Man,${worker.email}`));

  assert.match(errors[0].message, /belongs to Alpha Worker/);
  assert.equal((await supervisor.get(`/users/${worker.id}`)).name, 'Alpha Worker');
});

test('an administrator is told where a person is the only authority, and which permits depend on them', async (t) => {
  const plant = await openPlant(t);
  const { admin, authority } = plant;
  const deputy = await plant.addPerson('Dana Deputy', ['area_authority']);
  await plant.addLocation('Sump', { parentId: plant.location.id, areaAuthorityIds: [] });
  const shared = await plant.addLocation('Yard', { areaAuthorityIds: [authority.id, deputy.id] });
  const [alone, covered] = [await plant.active(), await plant.submitted({ location: shared })];
  const dependants = async () => {
    const { locations, permits } = await admin.get(`/users/${authority.id}/sole-authority`);
    return [namesOf(locations), permits.map(({ number }) => number).sort()];
  };

  assert.deepEqual(await dependants(), [['Pump house', 'Sump'], [alone.number]]);
  for (const { id } of [deputy, authority]) await admin.patch(`/users/${id}`, { active: false });
  assert.deepEqual(await dependants(), [
    ['Pump house', 'Sump', 'Yard'],
    [alone.number, covered.number],
  ]);

  await admin.patch(`/users/${deputy.id}`, { active: true });
  await admin.patch(`/areas/${shared.areaId}`, { areaAuthorityIds: [deputy.id] });
  assert.deepEqual(await dependants(), [[], []]);
});

test('two administrators who demote each other at once leave one in place', async (t) => {
  const plant = await openPlant(t);
  const second = await plant.addPerson('Second Administrator', ['administrator']);

  await Promise.allSettled([
    plant.admin.patch(`/users/${second.id}`, { roles: [] }),
    second.patch(`/users/${plant.admin.id}`, { roles: [] }),
  ]);

  assert.equal((await plant.issuer.list('/users', { role: 'administrator' })).length, 1);
});

test('a deactivated person loses access at their next request, and cannot sign in', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer } = plant;
  await issuer.get('/board');

  await admin.patch(`/users/${issuer.id}`, { active: false });

  await refused(issuer.get('/board'), 'not_signed_in');
  await refused(plant.signIn(issuer.email), 'bad_credentials');
  await admin.patch(`/users/${issuer.id}`, { active: true });
  await refused(issuer.get('/board'), 'not_signed_in');
});

test('a role that is taken away is gone at the next request', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.submitted();
  assert.ok((await plant.authority.read(permit)).actions.includes('sign_area'));

  await plant.admin.patch(`/users/${plant.authority.id}`, { roles: ['performer'] });

  await refused(plant.authority.sign(permit, 'area'), 'forbidden');
});

test('an e-mail address belongs to one person, in any letter case', async (t) => {
  const plant = await openPlant(t);

  await refused(plant.addPerformer('Twin', { email: plant.issuer.email.toUpperCase() }), 'duplicate');
  assert.equal((await plant.signIn(` ${plant.issuer.email.toUpperCase()} `)).id, plant.issuer.id);
});

test('names in any script are signed intact, and found without their accents', async (t) => {
  const plant = await openPlant(t);
  const searches = {
    'Łukasz Żółć': 'lukasz zolc',
    'Nguyễn Thị Huệ': 'NGUYEN hue',
    Γιώργος: 'ΓΙΩΡΓΟΣ',
    Олена: 'олена',
  };
  const crew = [];
  for (const name of Object.keys(searches)) crew.push(await plant.addPerformer(name));
  const permit = await plant.active({ crew });

  const acceptances = permit.signatures.filter(({ step }) => step === 'accept');
  assert.deepEqual(namesOf(acceptances), namesOf(crew));
  assert.deepEqual(namesOf((await plant.safety.boardRow(plant.location)).permits[0].people), namesOf(crew));
  for (const [name, q] of Object.entries(searches)) {
    assert.deepEqual(namesOf(await plant.issuer.list('/users', { q })), [name]);
    assert.equal((await plant.issuer.list('/permits', { q })).length, 1);
  }
});

test('search finds a person by both names, and a qualification by its holder and its kind', async (t) => {
  const plant = await openPlant(t);
  const { admin, performer, location } = plant;
  const found = async (path, q, field = 'name') =>
    (await admin.list(path, { q })).map((record) => record[field]);
  for (const kind of ['welding', 'rigging']) await plant.qualify(performer, kind);
  await plant.qualify(plant.issuer, 'welding');

  await admin.patch(`/users/${performer.id}`, { name: 'Pavel Renamed' });
  await admin.patch(`/locations/${location.id}`, { tag: 'PH-1' });
  await store(
    admin,
    'locations',
    csv('tag,name,lat,lng', `PH-1,Boiler room,${location.lat},${location.lng}`),
  );

  assert.deepEqual(
    [await found('/users', 'renamed'), await found('/users', 'performer')],
    [['Pavel Renamed'], ['Pavel Renamed']],
  );
  assert.deepEqual(
    [await found('/locations', 'oiler'), await found('/locations', 'pump')],
    [['Boiler room'], []],
  );
  assert.deepEqual(await found('/locations', 'ph1'), ['Boiler room']);
  assert.deepEqual(await found('/qualifications', 'weld renamed', 'kind'), ['welding']);
});

test('search takes % and _ as the characters that they are', async (t) => {
  const plant = await openPlant(t);
  await plant.addLocation('Acid 98% tank');

  assert.deepEqual(namesOf(await plant.issuer.list('/locations', { q: '%' })), ['Acid 98% tank']);
  assert.deepEqual(await plant.issuer.list('/locations', { q: 'p_mp' }), []);
});

test('pages of a list hold each record once, also among equal names', async (t) => {
  const plant = await openPlant(t);
  for (let added = 0; added < 7; added++) await plant.addPerformer('Jan Kowalski', { email: undefined });

  const people = await plant.issuer.list('/users', { q: 'kowalski', limit: 2 });

  assert.equal(people.length, 7);
  assert.equal(new Set(people.map(({ id }) => id)).size, 7);
});
