import { canonicalJson, HOUR, MINUTE, toIso } from '@work-permit/rules';
import { create } from 'axios';
import { createHash, generateKeyPairSync, randomUUID, sign } from 'node:crypto';

// Everybody but the phone's holder, acting over plain HTTP.

export const SITE = { lat: 52.5872, lng: 19.6801 };
export const FAR_AWAY = { lat: SITE.lat + 400 / 111_195, lng: SITE.lng };
export const SCRAWL = [
  Array.from({ length: 16 }, (_, i) => ({ x: 40 + i * 20, y: 120 + (i % 3) * 30, t: i * 16 })),
];

// Jest replaces Date.now to give the phone a wrong clock. The office keeps the right time.
const realNow = Date.now;

function caller(url, token) {
  const http = create({ baseURL: url, headers: token ? { Authorization: `Bearer ${token}` } : {} });
  const call = (method) => (path, data) =>
    http({ method, url: path, data }).then(
      (response) => response.data,
      (error) =>
        Promise.reject(new Error(`${path}: ${JSON.stringify(error.response?.data ?? error.message)}`)),
    );
  return { get: call('get'), post: (path, data = {}) => call('post')(path, data), patch: call('patch') };
}

async function signedIn(url, email) {
  const { token, user } = await caller(url).post('/auth/verify', { email, code: '000000' });
  const calls = caller(url, token);
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const spki = publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
  await calls.post('/signing-keys', { deviceId: 'office', publicKey: spki });

  async function signStep(permitId, step) {
    const { contentHash, statements, epoch } = await calls.get(`/permits/${permitId}`);
    const signed = {
      ...SITE,
      contentHash,
      step,
      statement: statements[step],
      declared: {},
      userId: user.id,
      signedAt: toIso(realNow()),
      strokes: SCRAWL,
      deviceId: 'office',
    };
    const bytes = Buffer.from(canonicalJson(signed));
    await calls.post(`/permits/${permitId}/signatures`, {
      ...signed,
      id: randomUUID(),
      epoch,
      hash: createHash('sha256').update(bytes).digest('hex'),
      proof: sign('sha256', bytes, { key: privateKey, dsaEncoding: 'ieee-p1363' }).toString('base64'),
      biometricOk: true,
    });
  }
  return { ...user, ...calls, sign: signStep };
}

export default async function openOffice(url) {
  const admin = await signedIn(url, 'admin@example.com');

  async function hire(name, role = 'performer') {
    const email = `${randomUUID()}@example.com`;
    await admin.post('/users', { name, email, roles: [role], companyId: admin.companyId });
    return signedIn(url, email);
  }

  const issuer = await hire('Ida Issuer', 'issuer');
  const authority = await hire('Arne Authority', 'area_authority');
  const safety = await hire('Sam Safety', 'safety_officer');
  const type = await admin.post('/permit-types', { name: 'General work', maxDurationHours: 12 });

  async function submittedPermit(performers, { startsIn = -10 * MINUTE, place, ...details } = {}) {
    const name = `Pump ${randomUUID().slice(0, 8)}`;
    const location = await admin.post('/locations', {
      name,
      area: 'Tank farm',
      ...SITE,
      areaAuthorityIds: [authority.id],
      ...place,
    });
    const { id } = await issuer.post('/permits', {
      typeId: type.id,
      locationId: location.id,
      companyId: admin.companyId,
      description: 'Replace the mechanical seal.',
      performerIds: performers.map((performer) => performer.id),
      plannedStart: toIso(realNow() + startsIn),
      plannedEnd: toIso(realNow() + startsIn + 4 * HOUR),
      ...details,
    });
    return issuer.post(`/permits/${id}/submit`);
  }

  async function approve({ id }) {
    await issuer.sign(id, 'issue');
    await authority.sign(id, 'area');
    return issuer.get(`/permits/${id}`);
  }

  return {
    admin,
    issuer,
    authority,
    safety,
    hire,
    submittedPermit,
    approve,
    approvedPermit: async (...details) => approve(await submittedPermit(...details)),
    read: ({ id }) => safety.get(`/permits/${id}`),
    setClock: (now) => caller(url).post('/stand-in/clock', { now }),
    failNextCall: (status) => caller(url).post('/stand-in/faults', { status, times: 1 }),
  };
}
