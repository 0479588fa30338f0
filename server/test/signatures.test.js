import assert from 'node:assert/strict';
import { test } from 'node:test';
import { northOf, openPlant, refused, START } from './support/index.js';
import { hashOf, newDeviceKey, scrawl, signedFieldsOf } from './support/signing.js';

const P256_ORDER = 0xffffffff00000000ffffffffffffffffbce6faada7179e84f3b9cac2fc632551n;

function withHighS(proof) {
  const bytes = Buffer.from(proof, 'base64');
  const s = BigInt(`0x${bytes.toString('hex', 32)}`);
  const high = s > P256_ORDER / 2n ? s : P256_ORDER - s;
  return Buffer.from(bytes.toString('hex', 0, 32) + high.toString(16), 'hex').toString('base64');
}

async function openWithPermit(t) {
  const plant = await openPlant(t);
  return Object.assign(plant, { permit: await plant.submitted({ description: 'Wymień „uszczelkę” ☃ 😀' }) });
}

test('the content hash is that of the canonical content, which names the permit and its version', async (t) => {
  const { permit } = await openWithPermit(t);
  const { id, number, version } = permit.content;

  assert.equal(permit.contentHash, hashOf(permit.content));
  assert.deepEqual([id, number, version], [permit.id, permit.number, 1]);
});

test('what was signed comes back exactly as it was sent, with its method and distance', async (t) => {
  const { issuer, permit, location } = await openWithPermit(t);
  const request = await issuer.signatureRequest(permit, 'issue', {
    ...northOf(location, 3000),
    signedAt: '2027-06-14T10:00:00+02:00',
    strokes: scrawl().map((stroke) => stroke.map((point) => ({ ...point, x: point.x / 3, pressure: 0.5 }))),
    declared: { note: '  as typed\n' },
  });

  await issuer.sendSignature(permit, request);

  const [stored] = (await issuer.read(permit)).signatures;
  assert.deepEqual(signedFieldsOf(stored), signedFieldsOf(request));
  assert.deepEqual([stored.hash, stored.proof], [request.hash, request.proof]);
  assert.deepEqual([stored.method, stored.distanceM, stored.role], ['device_biometrics', 3000, 'issuer']);
});

test('an office computer may sign with no position', async (t) => {
  const { issuer, permit } = await openWithPermit(t);

  const { lat, distanceM } = await issuer.sign(permit, 'issue', { lat: null, lng: null });

  assert.deepEqual([lat, distanceM], [null, null]);
});

test("a live signature is timed by the server, whatever the phone's clock says", async (t) => {
  const { issuer, permit } = await openWithPermit(t);

  assert.equal((await issuer.sign(permit, 'issue', { signedAt: '1970-01-01T00:00:00Z' })).at, START);
});

test('an empty pad, nine points or ten points on one spot are no signature', async (t) => {
  const { issuer, permit } = await openWithPermit(t);
  const oneSpot = [Array.from({ length: 10 }, (_, t) => ({ x: 5, y: 5, t }))];

  for (const strokes of [[], [[]], scrawl(9), oneSpot]) {
    await refused(issuer.sign(permit, 'issue', { strokes }), 'empty_signature');
  }
  await issuer.sign(permit, 'issue', { strokes: scrawl(10) });
});

test('a rooted device, a failed biometric check or another statement signs nothing', async (t) => {
  const { issuer, permit } = await openWithPermit(t);

  await refused(issuer.sign(permit, 'issue', { rooted: true }), 'device_untrusted');
  await refused(issuer.sign(permit, 'issue', { biometricOk: false }), 'bad_proof');
  await refused(issuer.sign(permit, 'issue', { statement: permit.statements.area }), 'bad_proof');
  await refused(issuer.sign(permit, 'issue', { contentHash: hashOf('other content') }), 'permit_changed');
  assert.deepEqual((await issuer.read(permit)).signatures, []);
});

test('a change to anything signed breaks the proof, even with a fresh hash', async (t) => {
  const { issuer, permit } = await openWithPermit(t);
  const changes = [
    { strokes: scrawl(30) },
    { lat: 1 },
    { lng: 1 },
    { signedAt: '2027-06-14T07:59:00Z' },
    { declared: { note: 'Added later.' } },
  ];

  for (const change of changes) {
    for (const rehash of [false, true]) {
      const request = { ...(await issuer.signatureRequest(permit, 'issue')), ...change };
      if (rehash) request.hash = hashOf(signedFieldsOf(request));
      await refused(issuer.sendSignature(permit, request), 'bad_proof');
    }
  }
  for (const spoiled of [{ proof: '' }, { proof: 'not base64' }, { hash: hashOf('other') }]) {
    const request = { ...(await issuer.signatureRequest(permit, 'issue')), ...spoiled };
    await refused(issuer.sendSignature(permit, request), 'bad_proof');
  }
});

test("a signature holds only with the signer's own enrolled key, on the permit that it was made for", async (t) => {
  const plant = await openWithPermit(t);
  const { issuer, authority, permit } = plant;
  await issuer.enrol();
  await authority.enrol();

  await refused(issuer.sign(permit, 'issue', { key: newDeviceKey() }), 'bad_proof', /Set it up/);
  await refused(issuer.sign(permit, 'issue', { key: newDeviceKey(issuer.key) }), 'bad_proof');
  await refused(issuer.sign(permit, 'issue', { key: authority.key }), 'bad_proof');
  await refused(issuer.sign(permit, 'issue', { userId: authority.id }), 'bad_proof');
  const twin = await plant.submitted({ description: permit.description });
  await refused(issuer.sendSignature(twin, await issuer.signatureRequest(permit, 'issue')), 'permit_changed');
});

test('a proof with a high S is accepted', async (t) => {
  const { issuer, permit } = await openWithPermit(t);
  const request = await issuer.signatureRequest(permit, 'issue');

  const stored = await issuer.sendSignature(permit, { ...request, proof: withHighS(request.proof) });

  assert.equal(stored.step, 'issue');
});

test('only a P-256 public key can be enrolled', async (t) => {
  const { issuer } = await openPlant(t);

  await refused(issuer.enrol(newDeviceKey({ namedCurve: 'P-384' })), 'malformed', /P-256/);
  await refused(issuer.enrol({ deviceId: 'phone', publicKey: 'AAAA' }), 'malformed', /P-256/);
});

test('enrolling again revokes the old key, which is kept for its old signatures', async (t) => {
  const plant = await openWithPermit(t);
  const { issuer, permit } = plant;
  const { keyId } = await issuer.sign(permit, 'issue');
  const oldKey = issuer.key;

  await issuer.enrol(newDeviceKey(oldKey));

  const next = await plant.submitted();
  await refused(issuer.sign(next, 'issue', { key: oldKey }), 'bad_proof');
  await issuer.sign(next, 'issue');
  const kept = (await issuer.list('/signing-keys')).find(({ id }) => id === keyId);
  assert.deepEqual([kept.publicKey, kept.revokedAt], [oldKey.publicKey, START]);
});

test('a key is revoked by its owner or an administrator, and then signs nothing', async (t) => {
  const { admin, issuer, safety, permit } = await openWithPermit(t);
  const { id } = await issuer.enrol();

  await refused(safety.post(`/signing-keys/${id}/revoke`), 'not_found');
  await admin.post(`/signing-keys/${id}/revoke`);

  const { details } = await refused(issuer.sign(permit, 'issue'), 'bad_proof');
  assert.equal(details.enrol, true);
});

test('cutting off a lost phone ends its session and its key', async (t) => {
  const plant = await openWithPermit(t);
  const { admin, issuer, permit } = plant;
  await issuer.enrol();

  await admin.post(`/users/${issuer.id}/cut-off`);

  await refused(issuer.get('/me'), 'not_signed_in');
  const again = await plant.signIn(issuer.email);
  await refused(again.sign(permit, 'issue', { key: issuer.key }), 'bad_proof');
});

test('timed strokes go to their signer, safety officers and administrators, and others get the picture', async (t) => {
  const { admin, issuer, authority, safety, performer, permit } = await openWithPermit(t);
  await issuer.sign(permit, 'issue');
  const current = await Promise.all([authority, performer].map((person) => person.read(permit)));
  await authority.act('reject', permit);
  const earlierSignature = async (person) => (await person.read(permit)).versions[0].signatures[0];

  for (const person of [issuer, safety, admin]) {
    assert.deepEqual((await earlierSignature(person)).strokes, scrawl());
  }
  for (const person of [authority, performer]) {
    assert.match((await earlierSignature(person)).picture.path, /^M\d/);
    current.push(await person.read(permit));
  }
  assert.doesNotMatch(JSON.stringify(current), /"strokes"|"t":/);
});
