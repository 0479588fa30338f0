import { randomUUID } from 'node:crypto';
import { newPasskey } from './authenticator.js';
import { CLEAN_AIR } from './person.js';
import { refused } from './refused.js';
import { newDeviceKey } from './signing.js';

export const ORIGIN = 'https://permits.example.com';

const reason = { reason: 'For a good reason.' };
const paper = { kind: 'trade licence', validUntil: '2030-01-01' };
const sheet = (text) => ({ body: Buffer.from(text), type: 'text/csv', query: '?commit=true' });

const after = async (step, record) => (await step(record), record);
const onPermit = (role, stage, body) => async (plant) => ({
  by: plant[role],
  on: await plant[stage](),
  body,
});
const area = ({ location }) => ({ id: location.areaId });

async function request(plant) {
  const { supervisor, worker } = await plant.addContractor('Alpha');
  return supervisor.post('/permits', await plant.permitFields({ crew: [worker] }));
}

async function alert(plant) {
  await refused(plant.performer.checkIn(await plant.accepted(), { metresAway: 400 }), 'too_far');
  return (await plant.alerts())[0];
}

const endedAlert = async (plant) =>
  plant.safety.post(`/alerts/${(await alert(plant)).id}/ack`, { note: 'Seen.' });

const visit = async (plant) => (await plant.active()).checkIns[0];

const blockRule = ({ admin, type }) =>
  admin.post('/conflict-rules', { typeIds: [type.id, type.id], level: 'block' });

function documentWrites(table) {
  async function submitted(plant) {
    const { id, supervisor, worker } = await plant.addContractor('Alpha');
    return table === 'papers'
      ? supervisor.post(`/companies/${id}/papers`, paper)
      : supervisor.post('/qualifications', { ...paper, userId: worker.id });
  }
  return {
    [`PATCH /${table}/{id}`]: async (plant) => ({ on: await submitted(plant), body: { validUntil: null } }),
    [`POST /${table}/{id}/verify`]: async (plant) => ({ on: await submitted(plant) }),
    [`POST /${table}/{id}/send-back`]: async (plant) => ({ on: await submitted(plant), body: reason }),
    [`POST /${table}/verify`]: async (plant) => ({ body: { documents: [await submitted(plant)] } }),
  };
}

/**
 * For every write of a signed-in user, what makes a furnished plant ready for it. Each gives a request that will succeed:
 * who sends it (`by`, or else the administrator), the record that it is `on`, and its `body`, `type` and `query`.
 */
export const WRITES = {
  'PATCH /settings': () => ({ body: { maxCo: 15 } }),
  'PATCH /me': () => ({ body: { phone: '555 0100' } }),
  async 'POST /me/password'(plant) {
    const [currentPassword, password] = ['correct horse battery', 'a staple for a horse'];
    await plant.issuer.post('/me/password', { password: currentPassword });
    const by = await plant.signIn(plant.issuer.email, { password: currentPassword });
    return { by, body: { currentPassword, password } };
  },
  async 'POST /me/sessions/{id}/revoke'(plant) {
    await plant.signIn(plant.admin.email);
    return { on: (await plant.admin.list('/me/sessions')).find(({ current }) => !current) };
  },
  'POST /devices': () => ({ body: { pushHandle: 'handle', platform: 'ios' } }),
  'POST /notices/read': () => ({}),

  'POST /permits': async (plant) => ({ by: plant.issuer, body: await plant.permitFields() }),
  'POST /permits/preview': async (plant) => ({ by: plant.issuer, body: await plant.permitFields() }),
  'PATCH /permits/{id}': onPermit('issuer', 'draft', { description: 'Change both seals.' }),
  'POST /permits/{id}/submit': onPermit('issuer', 'draft'),
  'POST /permits/{id}/take': async (plant) => ({ by: plant.issuer, on: await request(plant) }),
  'POST /permits/{id}/decline': async (plant) => ({
    by: plant.issuer,
    on: await request(plant),
    body: reason,
  }),
  'POST /permits/{id}/reject': async (plant) => ({
    by: plant.authority,
    on: await after((permit) => plant.issuer.sign(permit, 'issue'), await plant.submitted()),
    body: reason,
  }),
  'POST /permits/{id}/cancel': onPermit('issuer', 'approved', reason),
  'POST /permits/{id}/new-version': onPermit('issuer', 'approved', reason),
  'POST /permits/{id}/suspend': onPermit('safety', 'active', reason),
  'POST /permits/{id}/stop-work': onPermit('performer', 'active', reason),
  'POST /permits/{id}/resume': async (plant) => ({
    by: plant.safety,
    on: await plant.safety.act('suspend', await plant.active()),
  }),
  'POST /permits/{id}/gas-tests': onPermit('authority', 'approved', CLEAN_AIR),
  'POST /permits/{id}/gas-tests/preview': onPermit('authority', 'approved', CLEAN_AIR),
  'POST /locations/{id}/gas-tests': (plant) => ({ by: plant.authority, on: plant.location, body: CLEAN_AIR }),
  'POST /locations/{id}/gas-tests/preview': (plant) => ({
    by: plant.authority,
    on: plant.location,
    body: CLEAN_AIR,
  }),
  async 'POST /permits/{id}/signatures'(plant) {
    const on = await plant.submitted();
    return { by: plant.issuer, on, body: await plant.issuer.signatureRequest(on, 'issue') };
  },
  async 'POST /permits/{id}/conflict-overrides'(plant) {
    await blockRule(plant);
    const other = await plant.approved();
    return { by: plant.safety, on: await plant.submitted(), body: { ...reason, permitId: other.id } };
  },
  'POST /conflict-rules': ({ type }) => ({ body: { typeIds: [type.id, type.id], level: 'warn' } }),
  'POST /conflict-rules/{id}/remove': async (plant) => ({ on: await blockRule(plant) }),

  'POST /signing-keys': () => ({ body: newDeviceKey() }),
  'POST /signing-keys/{id}/revoke': async ({ issuer }) => ({ on: await issuer.enrol() }),
  'POST /passkeys/options': () => ({}),
  async 'POST /passkeys'({ admin }) {
    const response = newPasskey({ origin: ORIGIN }).create(await admin.post('/passkeys/options'));
    return { body: { deviceId: 'browser', response } };
  },

  'POST /checkins': async (plant) => ({
    by: plant.performer,
    body: await plant.performer.checkInRequest(await plant.accepted()),
  }),
  'POST /checkin-attempts': async (plant) => ({
    by: plant.performer,
    body: await plant.performer.checkInRequest(await plant.accepted(), { metresAway: 400 }),
  }),
  async 'POST /checkouts'(plant) {
    const { id, inAt } = await visit(plant);
    return { by: plant.performer, body: { id: randomUUID(), checkInId: id, at: inAt } };
  },
  'POST /muster/count': async (plant) => ({ by: plant.safety, body: { checkInId: (await visit(plant)).id } }),
  'POST /muster/restart': ({ safety }) => ({ by: safety }),

  'POST /alerts/{id}/ack': async (plant) => ({
    by: plant.safety,
    on: await alert(plant),
    body: { note: 'Seen.' },
  }),
  'POST /alerts/{id}/resolve': async (plant) => ({ by: plant.safety, on: await endedAlert(plant) }),
  'POST /alerts/resolve': async (plant) => ({
    by: plant.safety,
    body: { ids: [(await endedAlert(plant)).id] },
  }),

  'PATCH /areas/{id}': (plant) => ({ on: area(plant), body: { musterPoint: 'North gate' } }),
  'POST /areas/{id}/stop': (plant) => ({ by: plant.safety, on: area(plant), body: reason }),
  'POST /areas/{id}/all-clear': async (plant) => ({
    by: plant.safety,
    on: await plant.safety.post(`/areas/${area(plant).id}/stop`, reason),
    body: reason,
  }),
  'POST /plant/stop': ({ safety }) => ({ by: safety, body: reason }),
  async 'POST /plant/all-clear'({ safety }) {
    await safety.post('/plant/stop', reason);
    return { by: safety, body: reason };
  },

  'POST /locations': () => ({ body: { name: 'Dock', area: 'Yard', lat: 52.5, lng: 19.6 } }),
  'PATCH /locations/{id}': ({ location }) => ({ on: location, body: { name: 'Dock' } }),
  'POST /permit-types': () => ({ body: { name: 'Digging', maxDurationHours: 8 } }),
  'PATCH /permit-types/{id}': ({ type }) => ({ on: type, body: { maxDurationHours: 8 } }),
  'POST /companies': () => ({ body: { name: 'Alpha', type: 'external' } }),
  'PATCH /companies/{id}': async (plant) => ({
    on: await plant.addContractor('Alpha'),
    body: { name: 'Beta' },
  }),
  'POST /companies/{id}/papers': async (plant) => ({ on: await plant.addContractor('Alpha'), body: paper }),
  'POST /users': ({ admin }) => ({ body: { name: 'Nora Newcomer', companyId: admin.companyId } }),
  'PATCH /users/{id}': ({ performer }) => ({ on: performer, body: { badge: '7' } }),
  'POST /users/{id}/bar': ({ performer }) => ({ on: performer, body: reason }),
  'POST /users/{id}/unbar': async ({ admin, performer }) => ({
    on: await admin.post(`/users/${performer.id}/bar`, reason),
  }),
  'POST /users/{id}/cut-off': ({ performer }) => ({ on: performer }),
  'POST /users/{id}/invitation': ({ performer }) => ({ on: performer }),
  'POST /qualifications': ({ performer }) => ({ body: { ...paper, userId: performer.id } }),
  ...documentWrites('qualifications'),
  ...documentWrites('papers'),

  'POST /files': () => ({ body: Buffer.from('%PDF-1.4'), type: 'application/pdf', query: '?name=plan.pdf' }),
  'POST /imports/locations': () => sheet('name,area,lat,lng\nDock,Yard,52.59,19.68'),
  async 'POST /imports/people'(plant) {
    const { supervisor } = await plant.addContractor('Alpha');
    return { by: supervisor, ...sheet('name,badge\nNora Newcomer,7') };
  },
};
