import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, iso, MINUTE, openPlant, refused, START } from './support/index.js';
import { openMailingPlant } from './support/postOffice.js';

const queuedStop = () => ({ id: randomUUID(), at: START, queued: true, reason: 'A smell of gas.' });

test('anyone on the job stops it with a reason, and only an issuer or a safety officer resumes it', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority, safety } = plant;
  const { worker, supervisor } = await plant.addContractor('Alder');
  const permit = await plant.active({ crew: [worker] });
  await refused(worker.act('stop-work', permit, ''), 'malformed');

  for (const person of [worker, supervisor, authority, issuer, safety]) {
    await plant.wait(MINUTE);
    assert.equal((await person.act('stop-work', permit)).state, 'suspended');
    assert.match((await worker.orders()).join(), /^Stop work, leave Pump house/);
    for (const other of [worker, supervisor, authority])
      await refused(other.act('resume', permit), 'forbidden');
    await (person === safety ? safety : issuer).act('resume', permit);
    for (const told of [worker, issuer, authority]) assert.deepEqual(await told.orders(), []);
  }
});

test('whoever has no part in a job cannot stop it', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active();
  const { supervisor } = await plant.addContractor('Alder');

  for (const role of ['performer', 'area_authority', 'administrator'])
    await refused((await plant.addPerson(role, [role])).act('stop-work', permit), 'forbidden');
  await refused(supervisor.act('stop-work', permit), 'not_found');
});

test('a stop from the field reaches the issuer and the authority at once, with who stopped it and why', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const permit = await plant.active();

  await plant.performer.act('stop-work', permit, 'A smell of gas.');

  for (const person of [plant.issuer, plant.authority])
    assert.match(await mailOf(person), /Urgent: .* is suspended. Reason given by Pavel Performer: A smell/);
});

test('a queued stop is voided by no epoch, keeps its own time, and counts once', async (t) => {
  const plant = await openPlant(t);
  const { issuer, performer } = plant;
  const permit = await plant.active();
  const request = queuedStop();
  const send = () => performer.post(`/permits/${permit.id}/stop-work`, request);
  for (const action of ['suspend', 'resume']) await plant.wait(MINUTE).then(() => issuer.act(action, permit));

  const { state, history } = await send();

  assert.deepEqual([state, history.at(-1).doneAt], ['suspended', START]);
  await issuer.act('resume', permit);
  assert.equal((await send()).state, 'active');
});

test('a queued stop is recorded and told though the work has ended meanwhile', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active();
  await plant.wait(HOUR);
  await plant.issuer.sign(permit, 'close');

  const { state } = await plant.performer.post(`/permits/${permit.id}/stop-work`, queuedStop());

  assert.equal(state, 'handback');
  assert.match(await plant.issuer.notices(), /A smell of gas/);
});

test('a stop on an approved permit bars the start until it is resumed, and starts nothing', async (t) => {
  const plant = await openPlant(t);
  const { performer, issuer } = plant;
  const permit = await plant.accepted();

  assert.equal((await performer.act('stop-work', permit)).state, 'approved');
  await plant.wait(MINUTE);
  await refused(performer.checkIn(permit), 'not_workable');
  await refused(performer.act('resume', permit), 'forbidden');

  const { state, startedAt } = await issuer.act('resume', permit);
  assert.deepEqual([state, startedAt], ['approved', null]);
  await performer.checkIn(permit);
});

const HOLDS = {
  stop: ({ safety }, permit) => safety.act('stop-work', permit),
  async 'suspension of the company'({ safety, admin }, { companyId }) {
    await safety.patch(`/companies/${companyId}`, { status: 'suspended' });
    await admin.patch(`/companies/${companyId}`, { status: 'approved' });
  },
};

for (const [name, hold] of Object.entries(HOLDS)) {
  test(`a safety officer's ${name} puts their hold on work, also if it is stopped already`, async (t) => {
    const plant = await openPlant(t);
    const { worker } = await plant.addContractor('Alder');
    const crew = [worker];
    const stopped = [await plant.active({ crew }), await plant.accepted({ crew })];
    for (const permit of stopped) await worker.act('stop-work', permit);
    const permits = [...stopped, await plant.active({ crew })];

    for (const permit of permits) {
      if (name === 'stop' || permit === permits[0]) await hold(plant, permit);
      await refused(plant.issuer.act('resume', permit), 'forbidden', /safety officer/);
      await plant.safety.act('resume', permit);
    }
  });
}

test("a safety officer takes over an authority's area stop, with the work that it suspended", async (t) => {
  const plant = await openPlant(t);
  const { authority, safety, issuer, performer } = plant;
  const permit = await plant.active();
  const area = `/areas/${permit.place.areaId}`;
  const reason = { reason: 'A leak.' };
  await plant.admin.patch(area, { areaAuthorityIds: [authority.id] });
  await authority.post(`${area}/stop`, reason);
  await plant.wait(MINUTE);
  await safety.post('/muster/count', { checkInId: permit.checkIns[0].id });

  await safety.post(`${area}/stop`, reason);

  assert.equal((await safety.get('/muster')).people[0].countedAt, iso(START, MINUTE));
  assert.equal((await performer.orders()).length, 1);
  await refused(authority.post(`${area}/all-clear`, reason), 'forbidden');
  await safety.post(`${area}/all-clear`, reason);
  await refused(issuer.act('resume', permit), 'forbidden');
});

test('a barred lead witnesses and checks in nobody, and can still check people out and stop the work', async (t) => {
  const plant = await openPlant(t);
  const { performer: lead, safety } = plant;
  const crew = [lead];
  for (const name of ['Ines Inside', 'Rita Ready', 'Nils New']) crew.push(await plant.addPerformer(name));
  const [, inside, ready, newcomer] = crew;
  const permit = await plant.approved({ crew, crewLeadId: lead.id });
  const visit = await inside.startWork(permit);
  await ready.sign(permit, 'accept');

  await safety.post(`/users/${lead.id}/bar`, { reason: 'No helmet.' });

  await refused(lead.sign(permit, 'accept', { declared: { witnessFor: newcomer.id } }), 'not_eligible');
  await refused(lead.checkIn(permit, { forUserId: ready.id }), 'not_eligible');
  assert.ok((await lead.checkOut(visit)).outAt);
  assert.equal((await lead.act('stop-work', permit)).state, 'suspended');
});

test('a lapsed permit cannot be accepted', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.approved();
  await plant.wait(5 * HOUR);

  await refused(plant.performer.sign(permit, 'accept'), 'lapsed');
});
