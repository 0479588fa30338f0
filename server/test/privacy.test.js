import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, namesOf, openPlant, refused } from './support/index.js';
import { operationsOf, readableText } from './support/routes.js';
import { csv, store } from './support/sheets.js';

const PHONE = '+48 555 000 777';
const CONTACTS = /555 000 777|stranger\w*@/;
// Nobody else stands this far from a location.
const METRES_AWAY = 77;

async function addStranger(plant, name, roles) {
  return plant.addPerson(name, roles, {
    phone: PHONE,
    email: `stranger${name}@example.com`,
    holds: ['secret ticket'],
  });
}

test("no GET route gives a plain performer a stranger's contacts, qualifications or position", async (t) => {
  const plant = await openPlant(t);
  const { admin, performer } = plant;
  await plant.active();
  const stranger = await addStranger(plant, 'Sam', ['performer']);
  plant.authority = await addStranger(plant, 'Sol', ['area_authority']);
  const location = await plant.addLocation('Far shed', { area: 'Yard' });
  await admin.patch(`/areas/${location.areaId}`, { areaAuthorityIds: [plant.authority.id] });
  await plant.addContractor('Alpha', {
    contactPhone: PHONE,
    contactEmail: 'stranger@example.com',
    sponsorId: stranger.id,
  });
  const permit = await plant.approved({ location, crew: [stranger] });
  const { lat, ...checkIn } = await stranger.checkInRequest(permit, { metresAway: METRES_AWAY });
  await stranger.sign(permit, 'accept', { lat });
  await stranger.checkOut(await stranger.post('/checkins', { ...checkIn, lat }));

  const lists = ['users', 'companies', 'permits', 'qualifications', 'locations', 'areas'];
  const ids = idsOf((await Promise.all(lists.map((list) => admin.list(`/${list}`)))).flat());
  // The demo's sign-in screen lists its people.
  const routes = (await operationsOf(plant)).filter(({ method, isPublic }) => method === 'GET' && !isPublic);
  async function leaksTo(person) {
    const leaks = new Set();
    for (const { path } of routes) {
      for (const address of new Set(ids.map((id) => path.replace('{id}', id)))) {
        const text = await readableText(await person.send('GET', address));
        const holdsTicket = text.includes('secret ticket') && path !== '/qualification-kinds';
        if (CONTACTS.test(text) || holdsTicket || text.includes(String(lat))) leaks.add(path);
      }
    }
    return [...leaks];
  }

  assert.deepEqual(await leaksTo(performer), []);
  const forIssuer = await leaksTo(plant.issuer);
  for (const path of ['/users', '/permits/{id}', '/qualifications', '/companies', '/areas/{id}'])
    assert.ok(forIssuer.includes(path), path);
  assert.deepEqual(await performer.list('/users', { q: 'stranger' }), []);
  for (const format of ['csv', 'xlsx']) await refused(performer.get(`/register.${format}`), 'forbidden');
});

test('a performer has the contacts on their unfinished permits, and the roll call', async (t) => {
  const plant = await openPlant(t);
  const { admin, authority, performer, location } = plant;
  await admin.patch(`/users/${authority.id}`, { phone: '111' });
  const [mate, other] = [
    await plant.addPerformer('Mate', { phone: '222' }),
    await addStranger(plant, 'Sam', ['performer']),
  ];
  await plant.active({ crew: [other] });
  const permit = await plant.approved({ crew: [performer, mate] });
  const authorityPhone = async () => (await performer.get(`/locations/${location.id}`)).authorities[0].phone;

  assert.deepEqual(namesOf(await performer.list('/users')), [
    'Arno Authority',
    'Iris Issuer',
    'Mate',
    'Pavel Performer',
  ]);
  assert.deepEqual(
    [(await performer.get(`/users/${mate.id}`)).phone, await authorityPhone()],
    ['222', '111'],
  );
  assert.equal((await performer.get('/muster')).people[0].phone, PHONE);

  await plant.issuer.act('cancel', permit);

  await refused(performer.get(`/users/${mate.id}`), 'not_found');
  assert.equal(await authorityPhone(), null);
});

test("other people's positions go to those who run the plant, and everyone else gets the distance", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, worker, ...company } = await plant.addContractor('Alpha');
  const lead = await plant.addPerformer('Lead', { company, holds: ['site induction'] });
  const permit = await plant.accepted({ crew: [worker, lead], crewLeadId: lead.id });
  const checkIn = await worker.checkIn(permit, { metresAway: METRES_AWAY });
  const seenBy = async (person) => {
    const { signatures, checkIns } = await person.read(permit);
    const records = [signatures.find(({ userId }) => userId === worker.id), checkIns[0]];
    return records.map((record) => ['lat' in record || 'lng' in record, record.distanceM]);
  };

  for (const person of [worker, plant.issuer, plant.authority, plant.admin])
    assert.deepEqual(await seenBy(person), [
      [true, 10],
      [true, METRES_AWAY],
    ]);
  for (const person of [lead, supervisor, plant.performer])
    assert.deepEqual(await seenBy(person), [
      [false, 10],
      [false, METRES_AWAY],
    ]);
  assert.equal((await lead.checkIn(permit, { forUserId: worker.id })).lat, undefined);
  assert.equal((await lead.checkOut(checkIn, { reason: 'Gone home.' })).lat, undefined);
});

test('no phone number or e-mail address enters the chain, which still says that one changed', async (t) => {
  const plant = await openPlant(t);
  const { admin } = plant;
  const sam = await addStranger(plant, 'Sam', ['performer']);
  const contact = { contactPhone: PHONE, contactEmail: 'stranger@example.com' };
  const company = await plant.addContractor('Alpha', contact);

  await sam.patch('/me', { phone: `${PHONE} 1` });
  await store(admin, 'people', csv('name,email,phone', `Sam,${sam.email},555 000 777`));
  await admin.patch(`/users/${sam.id}`, { email: 'strangerer@example.com' });
  await admin.patch(`/companies/${company.id}`, { contactPhone: null, contactEmail: null });
  for (const action of ['cut-off', 'invitation']) await admin.post(`/users/${sam.id}/${action}`);

  const events = await plant.rowsOf('events');
  assert.doesNotMatch(JSON.stringify(events), /555 000 777|@/);
  const changed = events.flatMap(({ data }) => Object.keys(data.changes ?? {}));
  assert.deepEqual(changed.sort(), ['contactEmail', 'contactPhone', 'email', 'phone', 'phone']);
});
