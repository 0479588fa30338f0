import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, iso, openPlant, refused, START } from './support/index.js';

const HIGH_RISK = { requiredSignerRoles: ['issuer', 'area_authority', 'safety_officer'] };
const stepsOf = ({ signatures }) => signatures.map(({ step }) => step).sort();

test('issue, area and safety approve a high-risk permit in any order', async (t) => {
  const plant = await openPlant(t);
  const type = await plant.addType('Hot work', HIGH_RISK);
  const signers = { issue: plant.issuer, area: plant.authority, safety: plant.safety };

  for (const order of ['issue area safety', 'safety issue area', 'area safety issue']) {
    const permit = await plant.submitted({ type });
    for (const step of order.split(' ')) {
      assert.equal(await plant.stateOf(permit), 'pending_signatures');
      await signers[step].sign(permit, step);
    }
    const approved = await plant.performer.read(permit);
    assert.equal(approved.state, 'approved');
    assert.deepEqual(stepsOf(approved), ['area', 'issue', 'safety']);
  }
});

test('issue and area are needed even if the type lists no signers, and safety then is not', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.submitted({ type: await plant.addType('Lax', { requiredSignerRoles: [] }) });

  await plant.issuer.sign(permit, 'issue');
  await refused(plant.safety.sign(permit, 'safety'), 'wrong_state');
  assert.equal(await plant.stateOf(permit), 'pending_signatures');
  await plant.authority.sign(permit, 'area');
  assert.equal(await plant.stateOf(permit), 'approved');
});

test('signatures that arrive at the same instant still approve the permit', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority } = plant;
  const permit = await plant.submitted();
  const issue = await issuer.signatureRequest(permit, 'issue');
  const area = await authority.signatureRequest(permit, 'area');

  await Promise.all([issuer.sendSignature(permit, issue), authority.sendSignature(permit, area)]);

  assert.equal(await plant.stateOf(permit), 'approved');
});

test('a step is signed once', async (t) => {
  const plant = await openPlant(t);
  const deputy = await plant.addPerson('Dora Deputy', ['area_authority']);
  const location = await plant.addLocation('Dock', { areaAuthorityIds: [plant.authority.id, deputy.id] });
  const permit = await plant.submitted({ location });

  await plant.authority.sign(permit, 'area');

  await refused(deputy.sign(permit, 'area'), 'already_signed');
  assert.equal(await plant.stateOf(permit), 'pending_signatures');
});

test("only the permit's own issuer signs its issue", async (t) => {
  const plant = await openPlant(t);
  const colleague = await plant.addPerson('Other Issuer', ['issuer']);

  await refused(colleague.sign(await plant.submitted(), 'issue'), 'forbidden', /permit's issuer/);
});

test("only the location's own authorities sign area and handback", async (t) => {
  const plant = await openPlant(t);
  const stranger = await plant.addPerson('Other Authority', ['area_authority']);
  await refused(stranger.sign(await plant.submitted(), 'area'), 'forbidden');

  const permit = await plant.active();
  await plant.performer.sign(permit, 'close');
  await refused(stranger.sign(permit, 'handback'), 'forbidden');
});

test('a location without an active authority takes no submit, and the refusal says who can mend it', async (t) => {
  const plant = await openPlant(t);
  const location = await plant.addLocation('Orphan shed', { areaAuthorityIds: [] });
  await refused(plant.submitted({ location }), 'no_signer', /Orphan shed.*administrator/);

  await plant.admin.patch(`/users/${plant.authority.id}`, { active: false });
  await refused(plant.submitted(), 'no_signer', /Pump house.*administrator/);
});

test('one person with every role gives only one approval', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, authority } = plant;
  const roles = ['issuer', 'area_authority', 'safety_officer'];
  for (const { id } of [issuer, authority]) await admin.patch(`/users/${id}`, { roles });
  const location = await plant.addLocation('Dock', { areaAuthorityIds: [issuer.id, authority.id] });
  const permit = await plant.submitted({ location, type: await plant.addType('Hot work', HIGH_RISK) });

  await refused(issuer.sign(permit, 'area'), 'same_signer');
  await refused(issuer.sign(permit, 'safety'), 'same_signer');
  await authority.sign(permit, 'area');
  await refused(authority.sign(permit, 'safety'), 'same_signer');
});

test('a performer neither approves nor takes back their own work', async (t) => {
  const plant = await openPlant(t);
  const worker = await plant.addPerson('Many Hats', ['performer', 'area_authority', 'safety_officer']);
  const location = await plant.addLocation('Dock', { areaAuthorityIds: [plant.authority.id, worker.id] });
  const type = await plant.addType('Hot work', HIGH_RISK);
  const permit = await plant.submitted({ location, type, crew: [worker] });

  await refused(worker.sign(permit, 'area'), 'same_signer');
  await refused(worker.sign(permit, 'safety'), 'same_signer');

  await worker.startWork(await plant.approve(permit));
  await worker.sign(permit, 'close');
  await refused(worker.sign(permit, 'handback'), 'same_signer');
});

test('submit is refused when the plant lacks enough independent signers', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, authority, safety } = plant;
  await admin.patch(`/users/${issuer.id}`, { roles: ['issuer', 'area_authority', 'performer'] });
  await admin.patch(`/users/${authority.id}`, { roles: ['area_authority', 'safety_officer'] });
  await admin.patch(`/users/${safety.id}`, { active: false });
  const ownTurf = await plant.addLocation('Own turf', { areaAuthorityIds: [issuer.id] });
  const type = await plant.addType('Hot work', HIGH_RISK);

  await refused(plant.submitted({ location: ownTurf }), 'no_signer', /area authority/);
  await refused(plant.submitted({ type }), 'no_signer', /safety officer/);
  await refused(plant.submitted({ crew: [issuer] }), 'no_signer', /performer/);
});

test('a permit with no crew cannot be submitted', async (t) => {
  const plant = await openPlant(t);

  await refused(plant.submitted({ crew: [] }), 'incomplete', /performer/);
});

test('content is locked at submit, with the names as they then read', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer } = plant;
  const draft = await plant.draft();
  await issuer.edit(draft, { description: 'Replace both seals.' });
  const submitted = await issuer.act('submit', draft);

  await refused(issuer.edit(draft, { description: 'Replace the pump.' }), 'locked', /new version/);
  await admin.patch(`/users/${plant.performer.id}`, { name: 'Pavel Renamed' });
  await admin.patch(`/locations/${plant.location.id}`, { name: 'Old pump house' });
  await admin.patch(`/permit-types/${plant.type.id}`, { name: 'Cold work' });

  const { content, contentHash } = await issuer.read(draft);
  assert.equal(content.description, 'Replace both seals.');
  assert.deepEqual(content, submitted.content);
  assert.equal(contentHash, submitted.contentHash);
});

test('a permit ends after it starts, and lasts no longer than its type allows', async (t) => {
  const plant = await openPlant(t);
  const lasting = (ms) => plant.draft({ plannedEnd: iso(START, ms) });

  await refused(lasting(0), 'bad_duration', /after/);
  await refused(lasting(-HOUR), 'bad_duration', /after/);
  await refused(lasting(12 * HOUR + 1000), 'bad_duration', /at most 12 hours/);
  const draft = await lasting(12 * HOUR);
  await refused(plant.issuer.edit(draft, { plannedStart: iso(START, -HOUR) }), 'bad_duration');

  await plant.admin.patch(`/permit-types/${plant.type.id}`, { maxDurationHours: 8 });
  await refused(plant.issuer.act('submit', draft), 'bad_duration');
});

test('22:00 to 06:00 on the night that the clocks go back is nine hours', async (t) => {
  const plant = await openPlant(t);
  const type = await plant.addType('One shift', { maxDurationHours: 8 });
  const night = { plannedStart: '2027-10-30T22:00:00+02:00', plannedEnd: '2027-10-31T06:00:00+01:00' };

  await refused(plant.draft({ type, ...night }), 'bad_duration', /9 hours/);
});

test('times sent from another zone are stored in UTC and told in plant time', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.accepted({ plannedStart: '2027-06-14T19:00:00+09:00' });

  assert.equal(permit.plannedStart, '2027-06-14T10:00:00.000Z');
  await refused(plant.performer.checkIn(permit), 'too_early', /12:00/);
});

test("numbers run by the plant's year, are never reused, and grow past four digits", async (t) => {
  const plant = await openPlant(t);
  await plant.setClock('2027-12-31T23:59:00+01:00');
  plant.issuer = await plant.signIn(plant.issuer.email);

  const first = await plant.issuer.act('cancel', await plant.draft());
  const together = await Promise.all([plant.draft(), plant.draft()]);
  assert.equal(first.number, 'PTW-2027-0001');
  assert.deepEqual(together.map(({ number }) => number).sort(), ['PTW-2027-0002', 'PTW-2027-0003']);

  await plant.core.write(null, ({ db }) => db('permitCounters').update({ issued: 9999 }));
  assert.equal((await plant.draft()).number, 'PTW-2027-10000');

  await plant.setClock('2028-01-01T00:01:00+01:00');
  assert.equal((await plant.draft()).number, 'PTW-2028-0001');
});

test('a location is archived only once its permits have ended, keeps them, and takes no more', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, location } = plant;
  const permit = await plant.draft();
  const archive = () => admin.patch(`/locations/${location.id}`, { archived: true });

  await refused(archive(), 'in_use', new RegExp(permit.number));
  await issuer.act('cancel', permit);
  await archive();

  await refused(plant.draft(), 'archived');
  assert.equal((await issuer.list('/permits', { locationId: location.id })).length, 1);
});

test('no route deletes anything', async (t) => {
  const { anyone } = await openPlant(t);
  const { paths } = await anyone.get('/openapi.json');

  assert.deepEqual([...new Set(Object.values(paths).flatMap(Object.keys))].sort(), ['get', 'patch', 'post']);
});
