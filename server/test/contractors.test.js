import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, idsOf, namesOf, openPlant, refused } from './support/index.js';

const PDF = Buffer.from('%PDF-1.4 method statement');
const upload = (person, bytes = PDF) =>
  person.post('/files?name=scan.pdf', bytes, { type: 'application/pdf' });

async function openWithContractor(t) {
  const plant = await openPlant(t);
  const company = await plant.addContractor('Alpha');
  return Object.assign(plant, { company, supervisor: company.supervisor, worker: company.worker });
}

test('a new external company is pending, and all that it and its people lack is listed at once', async (t) => {
  const plant = await openPlant(t);
  const company = await plant.admin.post('/companies', { name: 'Newcomer', type: 'external' });
  const crew = [await plant.addPerformer('Nell New', { company })];

  assert.deepEqual([company.status, company.ready], ['pending', false]);
  await refused(
    plant.submitted({ crew }),
    'not_eligible',
    /approved.*liability insurance.*Nell New.*site induction/,
  );
  assert.equal(
    (await plant.safety.patch(`/companies/${company.id}`, { status: 'approved' })).status,
    'approved',
  );
});

test('a company works only within its contract, its permit types and its areas', async (t) => {
  const plant = await openWithContractor(t);
  const { admin, company, worker, supervisor } = plant;
  const elsewhere = await plant.addLocation('Boiler', { area: 'Utilities' });
  const limits = { permitTypeIds: [(await plant.addType('Painting')).id], areaIds: [elsewhere.areaId] };

  await admin.patch(`/companies/${company.id}`, { ...limits, contractUntil: '2027-06-13' });

  await refused(plant.submitted({ crew: [worker] }), 'not_eligible', /contract.*General work.*Process/);
  await refused(supervisor.patch(`/companies/${company.id}`, { areaIds: [] }), 'forbidden');
});

test("insurance that lapses stops the next check-in and raises an alert, for a subcontractor's work too", async (t) => {
  const plant = await openWithContractor(t);
  const sub = await plant.addContractor('Sub', { parentId: plant.company.id });
  await refused(plant.admin.patch(`/companies/${plant.company.id}`, { parentId: sub.id }), 'bad_reference');
  const waiting = await plant.accepted({ crew: [plant.worker] });
  const running = await plant.active({ crew: [sub.worker] });

  await plant.safety.patch(`/papers/${plant.company.insurance.id}`, { validUntil: '2027-06-13' });

  await refused(plant.worker.checkIn(waiting), 'not_eligible', /liability insurance/);
  const [{ permitId, severity }] = await plant.alerts('expired_qualification');
  assert.deepEqual([permitId, severity], [running.id, 'critical']);
});

test("suspending a company stops its and its subcontractors' work, and approving it resumes nothing", async (t) => {
  const plant = await openWithContractor(t);
  const { safety, company, worker } = plant;
  const sub = await plant.addContractor('Sub', { parentId: company.id });
  const permits = [];
  for (const person of [worker, sub.worker, plant.performer])
    permits.push(await plant.active({ crew: [person] }));
  const states = () => Promise.all(permits.map((permit) => plant.stateOf(permit)));

  await safety.patch(`/companies/${company.id}`, { status: 'suspended' });

  assert.deepEqual(await states(), ['suspended', 'suspended', 'active']);
  for (const person of [worker, sub.worker, company.supervisor, sub.supervisor, plant.issuer]) {
    assert.match(await person.notices(), /suspended/);
  }
  const { onSite } = await safety.get(`/companies/${company.id}/overview`);
  assert.deepEqual(namesOf(onSite), ['Alpha Worker', 'Sub Worker']);
  await refused(safety.act('resume', permits[1]), 'not_eligible');

  await safety.patch(`/companies/${company.id}`, { status: 'approved' });
  assert.deepEqual(await states(), ['suspended', 'suspended', 'active']);
  await safety.act('resume', permits[1]);
});

test('external people hold only the performer and supervisor roles', async (t) => {
  const { admin, supervisor, issuer, company } = await openWithContractor(t);

  for (const by of [admin, supervisor]) {
    await refused(by.patch(`/users/${supervisor.id}`, { roles: ['issuer'] }), 'not_eligible');
  }
  await refused(admin.patch(`/users/${issuer.id}`, { companyId: company.id }), 'not_eligible');
});

test('what a supervisor submits or alters counts only once the plant has verified it', async (t) => {
  const plant = await openWithContractor(t);
  const { supervisor, safety, company } = plant;
  const hand = await supervisor.post('/users', {
    name: 'New Hand',
    companyId: company.id,
    roles: ['performer'],
  });
  const claim = { userId: hand.id, kind: 'site induction', validUntil: '2028-01-01', status: 'verified' };
  const submit = () => plant.submitted({ crew: [hand] });

  const { id } = await supervisor.post('/qualifications', claim);
  await refused(submit(), 'not_eligible', /not been verified/);
  await refused(supervisor.post(`/qualifications/${id}/verify`), 'forbidden');
  assert.deepEqual(idsOf(await safety.list('/qualifications', { status: 'pending' })), [id]);
  await safety.post(`/qualifications/${id}/verify`);
  await submit();

  await supervisor.patch(`/qualifications/${id}`, { validUntil: '2040-01-01' });
  await refused(submit(), 'not_eligible');
  await safety.post(`/qualifications/${id}/send-back`, { reason: 'The scan is blurred.' });
  await refused(submit(), 'not_eligible');
  assert.match(await supervisor.notices(), /blurred/);
});

test('a scan is a photo or PDF of up to 10 MB, served only to those who may see it', async (t) => {
  const { supervisor, safety, issuer, worker, company } = await openWithContractor(t);
  await refused(upload(supervisor, Buffer.from('<html>')), 'unreadable_file');
  await refused(upload(supervisor, Buffer.alloc(10 * 1024 * 1024 + 1, PDF)), 'too_large', /10 MB/);

  const { id: fileId } = await upload(supervisor);
  await supervisor.post(`/companies/${company.id}/papers`, {
    kind: 'licence',
    validUntil: '2028-01-01',
    fileId,
  });

  assert.deepEqual(await safety.get(`/files/${fileId}`), PDF);
  for (const person of [issuer, worker]) await refused(person.get(`/files/${fileId}`), 'not_found');
});

test('a request waits for the issuers, and its attachment is signed by hash', async (t) => {
  const plant = await openWithContractor(t);
  const { supervisor, issuer, worker } = plant;
  const attachmentIds = [(await upload(supervisor)).id];

  const request = await supervisor.post(
    '/permits',
    await plant.permitFields({ crew: [worker], attachmentIds }),
  );
  assert.deepEqual(idsOf(await issuer.list('/permits', { view: 'waiting' })), [request.id]);
  await refused(supervisor.act('submit', request), 'forbidden');
  await issuer.act('take', request);
  await refused(supervisor.edit(request, { description: 'And more.' }), 'forbidden');
  await issuer.act('submit', request);
  await refused(supervisor.sign(request, 'issue'), 'forbidden');

  const { content, statements } = await plant.approve(request);
  assert.equal(content.attachments[0].sha256, createHash('sha256').update(PDF).digest('hex'));
  assert.deepEqual(await worker.get(`/files/${attachmentIds[0]}`), PDF);
  assert.match(statements.accept, /hazards.*emergency instructions/);
  assert.match(content.emergencyInstructions, /muster point/);
  assert.match(await supervisor.notices(), /approved/);
});

test('a request shows at once who is barred, and may be declined with a reason', async (t) => {
  const plant = await openWithContractor(t);
  const { supervisor, worker } = plant;
  await plant.safety.post(`/users/${worker.id}/bar`, { reason: 'Smoked on site.' });
  await refused(supervisor.post(`/users/${worker.id}/unbar`), 'forbidden');

  const request = await supervisor.post('/permits', await plant.permitFields({ crew: [worker] }));

  assert.match(request.shortfalls[0].message, /Alpha Worker is barred/);
  assert.equal((await plant.issuer.act('decline', request, 'Send someone else.')).state, 'cancelled');
  assert.match(await supervisor.notices(), /declined.*someone else/);
});

test('a lead takes a crew without phones in and out: six go in, and the uninducted seventh is refused', async (t) => {
  const plant = await openWithContractor(t);
  const { company, worker: lead } = plant;
  const hands = [];
  for (const name of ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven']) {
    hands.push(await plant.addPerformer(name, { company, email: undefined, holds: ['site induction'] }));
  }
  const seen = await plant.approved({ crew: [lead, ...hands], crewLeadId: lead.id });
  const seventh = hands.pop();
  const [induction] = await plant.safety.list('/qualifications', { userId: seventh.id });
  await plant.safety.patch(`/qualifications/${induction.id}`, { archived: true });
  await refused(lead.checkIn(seen, { forUserId: hands[0].id }), 'not_accepted', /One/);

  for (const { id, name } of [...hands, seventh]) {
    const witnessed = await lead.sign(seen, 'accept', { seen, declared: { witnessFor: id } });
    assert.deepEqual([witnessed.name, witnessed.forName], [lead.name, name]);
  }
  const checkIns = [];
  for (const { id } of hands) checkIns.push(await lead.checkIn(seen, { seen, forUserId: id, queued: true }));
  await refused(lead.checkIn(seen, { forUserId: seventh.id }), 'not_eligible', /Seven.*site induction/);
  await refused(lead.checkIn(seen), 'not_accepted', /Alpha Worker/);
  assert.deepEqual(await plant.inside(seen), namesOf(hands));

  await plant.wait(2 * HOUR);
  for (const checkIn of checkIns) await lead.checkOut(checkIn);
  assert.deepEqual(await plant.inside(seen), []);
  assert.equal((await plant.safety.get(`/companies/${company.id}/overview`)).weeks.at(-1).hours, 12);
});

test('only the crew lead acts for others, and only for the crew', async (t) => {
  const plant = await openPlant(t);
  const { performer: lead } = plant;
  const [mate, outsider] = [await plant.addPerformer('Mina Mate'), await plant.addPerformer('Otto Outsider')];
  await refused(plant.draft({ crewLeadId: outsider.id }), 'bad_reference');
  const permit = await plant.approved({ crew: [lead, mate], crewLeadId: lead.id });

  await refused(mate.sign(permit, 'accept', { declared: { witnessFor: lead.id } }), 'forbidden');
  await refused(mate.checkIn(permit, { forUserId: lead.id, queued: true }), 'forbidden');
  await refused(lead.sign(permit, 'accept', { declared: { witnessFor: outsider.id } }), 'not_listed');
  await refused(lead.checkIn(permit, { forUserId: outsider.id }), 'not_listed');
  assert.deepEqual(await plant.inside(permit), []);
});

test("a supervisor can give a worker a first e-mail address, and cannot take over a worker's account", async (t) => {
  const { supervisor, worker, company, admin } = await openWithContractor(t);
  const hand = await supervisor.post('/users', { name: 'Hana Hand', badge: '7', companyId: company.id });
  const email = 'mine@example.com';

  await supervisor.patch(`/users/${hand.id}`, { email: 'hana@example.com' });
  await refused(supervisor.patch(`/users/${worker.id}`, { email }), 'forbidden', /administrator/);
  await refused(supervisor.patch(`/users/${worker.id}`, { email: null }), 'forbidden');
  const file = Buffer.from(`name,badge,email\nHana Hand,7,${email}`);
  const { errors } = await supervisor.post('/imports/people?commit=true', file, { type: 'text/csv' });
  assert.match(errors[0].message, /administrator/);
  assert.equal((await admin.patch(`/users/${worker.id}`, { email })).email, email);
});
