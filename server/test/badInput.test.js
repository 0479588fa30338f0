import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSentence, DAY, openPlant, refused } from './support/index.js';
import { operationsOf } from './support/routes.js';
import { scrawl } from './support/signing.js';

const ODD_VALUES = [null, -1, 1e308, true, '', 'a\u0000b', '\ud800', 'x'.repeat(6000), [[]], { a: {} }];
const ODD_BODIES = ['', '{', 'null', '[]', '"text"', '{"__proto__":{"a":1}}', '\xff\xfe', '['.repeat(20_000)];
const ODD_QUERIES = ['', '%00', '%ED%A0%80', '-1', '1e99', "'%22%5C", 'x'.repeat(5000), 'a&NAME=b'];

/** A request that would pass for each route, near enough, so that an odd value gets past the other fields. */
async function soundRequests(plant) {
  const { admin, issuer, performer, location, type } = plant;
  const permit = await plant.active();
  await refused(performer.checkIn(permit, { metresAway: 400 }), 'too_far');
  const company = await plant.addContractor('Alpha');
  const ids = {
    permits: (await plant.draft()).id,
    users: company.worker.id,
    companies: company.id,
    papers: company.insurance.id,
    qualifications: (await admin.list('/qualifications'))[0].id,
    alerts: (await plant.alerts())[0].id,
    areas: location.areaId,
    locations: location.id,
    'permit-types': type.id,
  };
  const body = {
    ...(await plant.permitFields()),
    ...(await issuer.signatureRequest(permit, 'close')),
    ...(await performer.checkInRequest(permit)),
    ...{ name: 'Name', area: 'Process', type: 'external', reason: 'Why.', note: 'Seen.', kind: 'any' },
    ...{ validUntil: '2030-01-01', maxDurationHours: 8, typeIds: [type.id, type.id], level: 'warn' },
    ...{ oxygen: 21, lel: 0, h2s: 0, co: 0, instrument: 'Meter', checkInId: permit.checkIns[0].id },
  };
  return { body, addressOf: (path) => path.replace('{id}', ids[path.split('/')[1]] ?? 'unknown') };
}

test('no route fails on a malformed body, query or id, and each refusal is a sentence', async (t) => {
  const plant = await openPlant(t);
  const roles = ['administrator', 'issuer', 'area_authority', 'safety_officer', 'performer'];
  const tester = await plant.addPerson('Every Role', roles);
  const { body, addressOf } = await soundRequests(plant);
  const failures = [];
  let sent = 0;

  for (const { method, path, queries, fields } of await operationsOf(plant)) {
    if (path.startsWith('/stand-in/') || path === '/auth/sign-out') continue;
    const address = addressOf(path);
    const sound = Object.fromEntries(method === 'PATCH' ? [] : fields.map((name) => [name, body[name]]));
    const attempt = async (url, payload) => {
      const { status, body: answer } = await tester.send(method, url, payload);
      assert.notEqual(answer.code, 'not_signed_in');
      if (status >= 500)
        failures.push(`${method} ${url.slice(0, 80)} ${JSON.stringify(payload)?.slice(-80)}`);
      else if (status >= 400) assertSentence(answer.message);
    };

    if (path.includes('{id}'))
      for (const id of ['%00', '%', 'x'.repeat(300)]) await attempt(path.replace('{id}', id));
    for (const { name } of queries) {
      for (const value of ODD_QUERIES) await attempt(`${address}?${name}=${value.replace('NAME', name)}`);
    }
    if (method === 'GET') continue;
    for (const text of ODD_BODIES) await attempt(address, Buffer.from(text, 'latin1'));
    for (const name of fields) {
      for (const value of ODD_VALUES)
        await attempt(address, { ...sound, id: `odd-${++sent}`, [name]: value });
    }
  }

  assert.deepEqual(failures, []);
  await tester.get('/board');
});

test('every route but the few public ones refuses a missing, made-up, expired or revoked token', async (t) => {
  const plant = await openPlant(t);
  const { anyone, issuer: expired, performer } = plant;
  const operations = await operationsOf(plant);
  await expired.get('/me');
  await plant.wait(31 * DAY);
  const revoked = await plant.signIn(plant.admin.email);
  await revoked.post('/auth/sign-out');
  performer.token = 'made-up';

  assert.deepEqual(
    operations
      .filter(({ isPublic, path }) => isPublic && !path.startsWith('/stand-in/'))
      .map(({ path }) => path)
      .sort(),
    ['/auth/request-code', '/auth/verify', '/health', '/openapi.json', '/plant', '/setup', '/time-zones'],
  );
  for (const { method, path } of operations.filter(({ isPublic }) => !isPublic)) {
    for (const client of [anyone, performer, expired, revoked]) {
      const { status } = await client.send(method, path.replace('{id}', plant.location.id));
      assert.equal(status, 401, `${method} ${path}`);
    }
  }
});

test('bad input gets a sentence that names the field, and stores nothing', async (t) => {
  const plant = await openPlant(t);
  const eventsBefore = await plant.rowsOf('events');
  const cases = [
    ['description', /Description/, () => plant.draft({ description: ' ' })],
    ['description', /Description.*5000/, () => plant.draft({ description: 'x'.repeat(5001) })],
    ['plannedEnd', /Planned end/, () => plant.draft({ plannedEnd: '2027-02-30T08:00:00Z' })],
    ['plannedEnd', /Planned end.*zone/, () => plant.draft({ plannedEnd: '2027-06-14T12:00:00' })],
    ['performerIds', /Performers.*200/, () => plant.draft({ performerIds: Array(201).fill('someone') })],
    ['lat', /Latitude/, () => plant.addLocation('Dock', { lat: 91, area: 'New area' })],
    ['maxPersons', /Maximum number/, () => plant.addLocation('Dock', { maxPersons: 1.5 })],
    [
      'allowedFrom',
      /Allowed from/,
      () => plant.addLocation('Dock', { allowedFrom: '24:00', allowedTo: '06:00' }),
    ],
    ['allowedTo', /allowed to/, () => plant.addLocation('Dock', { allowedFrom: '06:00' })],
    ['roles', /roles/, () => plant.addPerson('Kit', ['king'])],
    ['email', /E-mail/, () => plant.addPerformer('Kit', { email: 'kit at home' })],
    ['validUntil', /Valid until/, () => plant.qualify(plant.performer, 'hot work', '14/06/2027')],
    ['limit', /Limit.*200/, () => plant.issuer.get('/permits', { limit: 201 })],
    ['after', /After/, () => plant.issuer.get('/permits', { after: 'nonsense' })],
  ];

  for (const [name, saying, call] of cases) {
    assert.deepEqual(Object.keys((await refused(call(), 'malformed', saying)).details.fields), [name]);
  }
  await refused(
    plant.addLocation('Dock', { area: 'New area', parentId: 'unknown' }),
    'bad_reference',
    /parent/,
  );
  await refused(plant.draft({ performerIds: ['unknown'] }), 'bad_reference', /performer/);

  assert.deepEqual(await plant.rowsOf('events'), eventsBefore);
  assert.equal((await plant.admin.list('/areas')).length, 1);
  assert.equal((await plant.draft({ description: 'x'.repeat(5000) })).number, 'PTW-2027-0001');
});

test('strokes and bodies are taken up to their limits, and refused beyond', async (t) => {
  const plant = await openPlant(t);
  const { issuer } = plant;
  const permit = await plant.submitted();

  await refused(issuer.sign(permit, 'issue', { strokes: scrawl(10_001) }), 'malformed', /10000 points/);
  await refused(plant.draft({ padding: 'x'.repeat(1024 * 1024) }), 'too_large', /1 MB/);
  await issuer.sign(permit, 'issue', { strokes: scrawl(10_000) });
});

test('a point of a stroke that cannot be hashed is refused', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.submitted();
  const request = JSON.stringify(await plant.issuer.signatureRequest(permit, 'issue'));

  for (const extra of [
    '"p":1e999',
    '"p":"\\ud800"',
    '"\\ud800":1',
    `"p":${'['.repeat(9000)}${']'.repeat(9000)}`,
  ]) {
    const spoiled = Buffer.from(request.replace('{"x":', `{${extra},"x":`));
    await refused(plant.issuer.sendSignature(permit, spoiled), 'malformed', /point/);
  }
});

test("unknown fields are ignored, and so are those that are the server's to set", async (t) => {
  const plant = await openPlant(t);
  const forged = { state: 'approved', number: 'PTW-1', issuerId: plant.safety.id, colour: 'red' };

  const { state, number, issuerId } = await plant.issuer.edit(await plant.draft(forged), forged);
  const me = await plant.performer.patch('/me', { phone: '123', roles: ['administrator'] });

  assert.deepEqual([state, number, issuerId], ['draft', 'PTW-2027-0001', plant.issuer.id]);
  assert.deepEqual(me.roles, ['performer']);
});
