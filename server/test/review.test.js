import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPlant, refused } from './support/index.js';

async function openWithSubmissions(t, count) {
  const plant = await openPlant(t);
  const company = await plant.addContractor('Alpha');
  const documents = [];
  for (let number = 1; number <= count; number += 1) {
    const { id } = await plant.addPerformer(`Hand ${number}`, { company, email: undefined });
    const fields = { userId: id, kind: 'site induction', validUntil: '2099-01-01' };
    documents.push(await company.supervisor.post('/qualifications', fields));
  }
  return { plant, company, documents };
}

const messagesOf = async (person) => (await person.list('/notices')).map(({ message }) => message);

test('a contract that ends within 30 days is to renew', async (t) => {
  const plant = await openPlant(t);
  const inTwoDays = new Date((await plant.now()) + 2 * 86_400_000).toISOString().slice(0, 10);
  const ending = await plant.addContractor('Alpha', { contractUntil: inTwoDays });
  const lasting = await plant.addContractor('Beta', { contractUntil: '2099-01-01' });
  const toRenew = async ({ id, supervisor }) =>
    (await supervisor.get(`/companies/${id}/overview`)).expiring.map(({ kind, validUntil }) => [
      kind,
      validUntil,
    ]);

  assert.deepEqual(await toRenew(ending), [['contract', inTwoDays]]);
  assert.deepEqual(await toRenew(lasting), []);
});

test('a supervisor hears when a paper that the plant entered is sent back or withdrawn', async (t) => {
  const plant = await openPlant(t);
  const { supervisor, insurance } = await plant.addContractor('Alpha');
  const other = await plant.addContractor('Beta');
  const path = `/papers/${insurance.id}`;

  await supervisor.patch(path, { validUntil: '2098-01-01' });
  await plant.safety.post(`${path}/send-back`, { reason: 'No scan.' });
  await plant.safety.patch(path, { archived: true });
  await plant.safety.patch(path, { archived: true });

  assert.deepEqual((await messagesOf(supervisor)).sort(), [
    `Alpha's "liability insurance" was sent back. Reason: No scan.`,
    `Alpha's "liability insurance" was withdrawn.`,
  ]);
  assert.deepEqual(await messagesOf(other.supervisor), []);
});

test('a ticked set is verified with one notice, and only once', async (t) => {
  const { plant, company, documents } = await openWithSubmissions(t, 6);
  const ticked = { documents: documents.slice(0, 5) };
  await refused(company.supervisor.post('/qualifications/verify', ticked), 'forbidden');

  assert.deepEqual(await plant.safety.post('/qualifications/verify', ticked), { verified: 5 });
  await plant.safety.post('/qualifications/verify', ticked);

  assert.equal((await plant.safety.inbox()).toReview, 1);
  const [message, ...others] = await messagesOf(company.supervisor);
  assert.match(message, /^Hand 1's "site induction", .* and 2 more were verified\.$/);
  assert.deepEqual(others, []);
});

test('a set is refused whole if one of it changed after it was read', async (t) => {
  const { plant, company, documents } = await openWithSubmissions(t, 2);
  await company.supervisor.patch(`/qualifications/${documents[1].id}`, { kind: 'rigging' });

  await refused(plant.safety.post('/qualifications/verify', { documents }), 'stale');

  assert.equal((await plant.safety.inbox()).toReview, 2);
});

test('a tick does not pass to a worker who was renamed since', async (t) => {
  const { plant, company, documents } = await openWithSubmissions(t, 2);
  await company.supervisor.patch(`/users/${documents[1].userId}`, { name: 'Another Man' });

  await refused(plant.safety.post('/qualifications/verify', { documents }), 'stale');

  assert.equal((await plant.safety.inbox()).toReview, 2);
});

test('a withdrawn document is not verified, alone or in a set', async (t) => {
  const { plant, company, documents } = await openWithSubmissions(t, 1);
  const path = `/qualifications/${documents[0].id}`;
  const withdrawn = await company.supervisor.patch(path, { archived: true });

  await refused(plant.safety.post(`${path}/verify`), 'wrong_state');
  await refused(plant.safety.post('/qualifications/verify', { documents: [withdrawn] }), 'wrong_state');
});

test('a supervisor is told that an issuer has taken their request', async (t) => {
  const plant = await openPlant(t);
  const { supervisor, worker } = await plant.addContractor('Alpha');
  const request = await supervisor.post('/permits', await plant.permitFields({ crew: [worker] }));
  await plant.issuer.post(`/permits/${request.id}/take`);

  const { message } = await refused(supervisor.edit(request, { description: 'Weld it too.' }), 'forbidden');

  assert.equal(message, 'An issuer has taken this request. Ask them to make any change.');
});

test('what a deactivated person holds does not wait for review', async (t) => {
  const { plant, documents } = await openWithSubmissions(t, 2);
  const waiting = async () => [
    (await plant.safety.inbox()).toReview,
    (await plant.safety.list('/qualifications', { view: 'review' })).length,
  ];
  assert.deepEqual(await waiting(), [2, 2]);

  await plant.admin.patch(`/users/${documents[0].userId}`, { active: false });

  assert.deepEqual(await waiting(), [1, 1]);
});
