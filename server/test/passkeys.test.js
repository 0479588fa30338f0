import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPasskey } from './support/authenticator.js';
import { openPlant, refused } from './support/index.js';
import { hashOf, scrawl, signedFieldsOf } from './support/signing.js';

const origin = 'https://permits.example.com';

async function enrol(person, passkey) {
  const response = passkey.create(await person.post('/passkeys/options'));
  return person.post('/passkeys', { deviceId: passkey.deviceId, response });
}

async function openWithPasskey(t) {
  const plant = await openPlant(t, { publicUrl: origin });
  const key = newPasskey({ origin });
  await enrol(plant.issuer, key);
  return Object.assign(plant, { key, permit: await plant.submitted() });
}

test('a passkey signs with the hash as its challenge, and the signature shows its method', async (t) => {
  const { issuer, performer, permit, key } = await openWithPasskey(t);

  await issuer.sign(permit, 'issue', { key });

  assert.equal((await performer.read(permit)).signatures[0].method, 'passkey');
});

test('a passkey that did not verify its user, or was used on another site, signs nothing', async (t) => {
  const { issuer, permit, key } = await openWithPasskey(t);

  key.verifiesUser = false;
  await refused(issuer.sign(permit, 'issue', { key }), 'bad_proof');
  Object.assign(key, { verifiesUser: true, origin: 'https://other.example.com' });
  await refused(issuer.sign(permit, 'issue', { key }), 'bad_proof');
});

test("a passkey's proof fits nothing but what it signed, for nobody but its owner", async (t) => {
  const { issuer, authority, permit, key } = await openWithPasskey(t);
  const redrawn = { ...(await issuer.signatureRequest(permit, 'issue', { key })), strokes: scrawl(40) };

  await refused(
    issuer.sendSignature(permit, { ...redrawn, hash: hashOf(signedFieldsOf(redrawn)) }),
    'bad_proof',
  );
  await refused(authority.sign(permit, 'area', { key }), 'bad_proof');
});

test("enrolment needs user verification, the plant's address and a challenge that is used once", async (t) => {
  const { issuer } = await openPlant(t, { publicUrl: origin });
  await refused(enrol(issuer, newPasskey({ origin, verifiesUser: false })), 'bad_proof');
  await refused(enrol(issuer, newPasskey({ origin: 'https://other.example.com' })), 'bad_proof');

  const options = await issuer.post('/passkeys/options');
  const finish = (offer) =>
    issuer.post('/passkeys', { deviceId: 'desk', response: newPasskey({ origin }).create(offer) });
  await refused(finish({ challenge: 'b3RoZXI' }), 'bad_proof');
  await finish(options);
  await refused(finish(options), 'bad_proof');
  await refused(finish({ challenge: null }), 'bad_proof');
});

test('a plant that does not accept browsers refuses passkeys, also those enrolled before', async (t) => {
  const { admin, issuer, permit, key } = await openWithPasskey(t);

  await admin.patch('/settings', { browserSigning: false });

  await refused(issuer.sign(permit, 'issue', { key }), 'device_untrusted');
  await refused(issuer.post('/passkeys/options'), 'device_untrusted');
  assert.equal((await issuer.sign(permit, 'issue')).method, 'device_biometrics');
});
