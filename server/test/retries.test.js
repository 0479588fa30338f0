import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, openPlant, refused } from './support/index.js';
import { operationsOf } from './support/routes.js';
import { ORIGIN, WRITES } from './support/writes.js';

const OLD_TAG = '"an old tag"';

const ANSWERS_A_SECRET = ['POST /users/{id}/invitation'];
const STOPS_WORK = [
  'POST /permits/{id}/suspend',
  'POST /permits/{id}/stop-work',
  'POST /permits/{id}/gas-tests',
  'POST /permits/{id}/gas-tests/preview',
  'POST /locations/{id}/gas-tests',
  'POST /locations/{id}/gas-tests/preview',
  'POST /areas/{id}/stop',
  'POST /users/{id}/bar',
  'POST /users/{id}/cut-off',
];

const keyed = (key) => ({ headers: { 'idempotency-key': key } });
const seen = ({ etag }) => ({ headers: { 'if-match': etag } });
const nameOf = ({ method, path }) => `${method} ${path}`;
const countEvents = async (plant) => (await plant.rowsOf('events')).length;

async function sweep(t, { method, path, headers: documented }, recordPath) {
  const name = nameOf({ method, path });
  const plant = await openPlant(t, { publicUrl: ORIGIN });
  const { by = plant.admin, on, body = {}, type, query = '?' } = await WRITES[name](plant);
  const addressOf = (pattern) => pattern.replace('{id}', encodeURIComponent(on?.id));
  const send = async (headers, more = '') => {
    const reply = await by.send(method, addressOf(path) + query + more, body, { type, headers });
    return { status: reply.status, body: reply.body };
  };

  const isImport = path.startsWith('/imports/');
  const takesTag = isImport || (Boolean(recordPath) && !STOPS_WORK.includes(name));
  const takesKey = !ANSWERS_A_SECRET.includes(name);
  assert.deepEqual(documented, [takesKey && 'Idempotency-Key', takesTag && 'If-Match'].filter(Boolean));

  const headers = { 'idempotency-key': 'one key', 'if-match': OLD_TAG };
  if (takesTag) {
    const before = await countEvents(plant);
    const stale = await send(headers);
    assert.deepEqual([stale.status, stale.body.code, await countEvents(plant)], [412, 'stale', before]);
    const shown = await (isImport
      ? by.send(method, path, body, { type })
      : by.send('GET', addressOf(recordPath)));
    if (!isImport) assert.equal(shown.headers.etag, shown.body.etag);
    headers['if-match'] = shown.body.etag;
  }

  const [first, twin] = await Promise.all([send(headers), send(headers)]);
  assert.ok(first.status < 300, first.body.message);
  const receipts = JSON.stringify(await plant.rowsOf('receipts'));
  if (!takesKey) return assert.ok(!receipts.includes(first.body.code));

  const events = await countEvents(plant);
  await plant.wait(1000);
  assert.deepEqual([twin, await send(headers)], [first, first]);
  const other = await send(headers, '&another=request');
  assert.deepEqual([other.status, other.body.code], [409, 'id_reused']);
  assert.equal(await countEvents(plant), events);
  assert.doesNotMatch(receipts, /"strokes":\[/);
}

test('every write is done once under its key, and not from a stale screen unless it stops work', async (t) => {
  const operations = await operationsOf(await openPlant(t));
  const writes = operations.filter(
    ({ method, path, isPublic }) => method !== 'GET' && !isPublic && path !== '/auth/sign-out',
  );
  assert.deepEqual(writes.map(nameOf).sort(), Object.keys(WRITES).sort());

  const readable = operations.filter(({ method }) => method === 'GET').map(({ path }) => path);
  for (const write of writes) {
    const { method, path } = write;
    const recordPath =
      method === 'PATCH' ? path : readable.find((url) => url === /^.*\{id\}/.exec(path)?.[0]);
    await t.test(nameOf(write), (t) => sweep(t, write, recordPath));
  }
});

test('a replay gets the first answer and undoes nothing that was done since', async (t) => {
  const { admin, location } = await openPlant(t);
  const path = `/locations/${location.id}`;
  const first = await admin.patch(path, { name: 'Dock' }, keyed('a'));
  await admin.patch(path, { name: 'Quay' });

  assert.deepEqual(await admin.patch(path, { name: 'Dock' }, keyed('a')), first);
  assert.equal((await admin.get(path)).name, 'Quay');
  const { details } = await refused(admin.patch(path, { name: 'Pier' }, keyed('a')), 'id_reused');
  assert.equal(details.recordId, location.id);
});

test("a key is its user's own, is not used up by a refusal, and is forgotten after two days", async (t) => {
  const plant = await openPlant(t);
  const colleague = await plant.addPerson('Ivo Issuer', ['issuer']);
  const fields = await plant.permitFields();
  const draft = (issuer, changes, key = 'a') =>
    issuer.post('/permits', { ...fields, ...changes }, keyed(key));

  await refused(draft(plant.issuer, { typeId: 'unknown' }), 'bad_reference');
  await refused(draft(plant.issuer, {}, 'a'.repeat(256)), 'malformed');
  assert.notEqual((await draft(plant.issuer)).id, (await draft(colleague)).id);

  await plant.wait(2 * DAY + 1);
  await draft(colleague, {}, 'b');
  assert.equal((await plant.rowsOf('receipts')).length, 1);
});

test('a write whose receipt cannot be stored is undone with it', async (t) => {
  const plant = await openPlant(t);
  await plant.core.write(null, ({ db }) => db.raw('alter table receipts drop column ??', ['recordId']));
  plant.app.log.level = 'silent';

  const fields = await plant.permitFields();
  assert.equal((await plant.issuer.send('POST', '/permits', fields, keyed('a'))).status, 500);
  assert.deepEqual(await plant.issuer.list('/permits'), []);
});

test('a replay shows nothing that its user may no longer see', async (t) => {
  const plant = await openPlant(t);
  const officer = await plant.addPerson('Olga Officer', ['safety_officer', 'issuer']);
  const permit = await plant.active();
  const suspend = () => officer.post(`/permits/${permit.id}/suspend`, { reason: 'Wind.' }, keyed('a'));
  assert.ok((await suspend()).signatures[0].strokes.length > 0);

  await plant.admin.patch(`/users/${officer.id}`, { roles: ['issuer'] });

  await refused(suspend(), 'forbidden', /done already/);
});

test("a password's receipt can't be matched without the session's token", async (t) => {
  const plant = await openPlant(t);
  const body = { password: 'correct horse battery' };
  await plant.issuer.post('/me/password', body, keyed('a'));

  const again = await plant.signIn(plant.issuer.email);

  await refused(again.post('/me/password', body, keyed('a')), 'id_reused');
});

test('a tag follows what can be edited or is judged', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, safety, location, type } = plant;
  const { supervisor, worker, insurance, id } = await plant.addContractor('Alpha');
  const request = await supervisor.post('/permits', await plant.permitFields({ crew: [worker] }));
  const [induction] = await admin.list('/qualifications');
  const changes = [
    [admin, '/settings', { maxCo: 15 }],
    [admin, '/me', { phone: '555 0100' }],
    [admin, `/locations/${location.id}`, { area: 'Yard' }],
    [admin, `/areas/${location.areaId}`, { hazards: ['noise'] }],
    [admin, `/permit-types/${type.id}`, { gasTestRequired: true }],
    [admin, `/companies/${id}`, { contractUntil: '2030-01-01' }],
    [admin, `/users/${worker.id}`, { badge: '7' }],
    [supervisor, `/papers/${insurance.id}`, { validUntil: null }],
    [supervisor, `/qualifications/${induction.id}`, { kind: 'welding' }],
    [supervisor, `/permits/${request.id}`, { description: 'Weld it too.' }],
  ];
  for (const [editor, path, change] of changes) {
    const before = await editor.get(path);
    const saved = await editor.patch(path, change, seen(before));
    assert.notEqual(saved.etag, before.etag, path);
    const { details } = await refused(editor.patch(path, change, seen(before)), 'stale');
    assert.deepEqual(details.current, await editor.get(path));
    await editor.patch(path, change, seen({ etag: `"another", W/${saved.etag}` }));
  }

  const suspended = await issuer.act(
    'suspend',
    await plant.active({ location: await plant.addLocation('Dock') }),
  );
  await safety.testGas(suspended, { co: 900 });
  await refused(issuer.post(`/permits/${suspended.id}/resume`, {}, seen(suspended)), 'stale');
});

test("a colleague's signature, check-in or check-out outdates nobody's screen", async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.approved();

  await plant.performer.checkOut(await plant.performer.startWork(permit));

  assert.equal((await plant.issuer.read(permit)).etag, permit.etag);
});

test('a suspension, a deactivation, a sign-off, what was queued and its repeat all ignore an old tag', async (t) => {
  const plant = await openPlant(t);
  const { admin, performer } = plant;
  const old = seen({ etag: OLD_TAG });
  const company = await plant.addContractor('Alpha');
  await admin.patch(`/companies/${company.id}`, { status: 'suspended', statusReason: 'Unsafe.' }, old);
  await admin.patch(`/users/${company.worker.id}`, { active: false }, old);

  const permit = await plant.approved();
  const sign = (request) => performer.post(`/permits/${permit.id}/signatures`, request, old);
  const acceptance = await performer.signatureRequest(permit, 'accept', { queued: true });
  await sign(acceptance);
  await sign({ ...acceptance, queued: false });
  await performer.checkIn(permit);
  await sign(await performer.signatureRequest(permit, 'close'));

  assert.deepEqual(await plant.inside(permit), []);
});
