import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { iso, MINUTE, namesOf, openPlant, refused, START } from './support/index.js';

const REASON = { reason: 'Gas alarm.' };

const urgentFor = async (person) =>
  (await person.inbox()).notices.filter(({ urgent }) => urgent).map(({ message }) => message);

const queuedStop = (person, permit, reason, at = START) =>
  person.post(`/permits/${permit.id}/stop-work`, { id: randomUUID(), at, queued: true, reason });

test('a lead who is not inside is told to get out whoever they checked in, until that person is out', async (t) => {
  const plant = await openPlant(t);
  const { performer: lead, authority } = plant;
  const hand = await plant.addPerformer('Ana Hand', { email: null });
  const permit = await plant.approved({ crew: [lead, hand], crewLeadId: lead.id });
  await lead.sign(permit, 'accept', { declared: { witnessFor: hand.id } });
  const visit = await lead.checkIn(permit, { forUserId: hand.id });

  await authority.act('stop-work', permit, 'Collapse.');
  assert.match((await urgentFor(lead)).join(), /^Get Ana Hand out of Pump house.*Collapse/);

  await lead.checkOut(visit);
  assert.deepEqual(await urgentFor(lead), []);
});

for (const state of ['approved', 'cancelled']) {
  test(`someone who went in unauthorised on a permit that is ${state} stays on the roll until the all-clear`, async (t) => {
    const plant = await openPlant(t);
    const { performer, safety } = plant;
    const permit = await plant.accepted();
    const request = await performer.checkInRequest(permit, { queued: true });
    if (state === 'cancelled') await plant.issuer.act('cancel', permit);
    await safety.post('/plant/stop', REASON);
    await refused(performer.post('/checkins', request), 'permit_changed');
    await plant.wait(MINUTE);

    await performer.checkOut(request);
    assert.deepEqual(namesOf((await safety.get('/muster')).checkedOut), ['Pavel Performer']);

    await safety.post('/plant/all-clear', REASON);
    assert.deepEqual((await safety.boardRow(plant.location)).permits, []);
  });
}

test('a crew that has yet to start is told of a failed test around it, until one passes there', async (t) => {
  const plant = await openPlant(t);
  const { authority, issuer, performer, location: unit } = plant;
  const pump = await plant.addLocation('Pump', { parentId: unit.id });
  await plant.accepted({ location: pump });
  const testUnit = (lel) =>
    authority.post(`/locations/${unit.id}/gas-tests`, {
      oxygen: 20.9,
      lel,
      h2s: 0,
      co: 0,
      instrument: 'Meter 7',
    });

  await testUnit(60);
  for (const person of [performer, issuer])
    assert.match((await urgentFor(person)).join(), /^Do not start.*60 % LEL/);
  assert.equal((await performer.get(`/locations/${pump.id}`)).failedGasTest.locationName, 'Pump house');

  await testUnit(0);
  assert.deepEqual(await urgentFor(performer), []);
});

test('a resume that was decided on before a further stop is refused', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active();
  const { etag } = await plant.issuer.act('suspend', permit, 'Lunch.');

  await queuedStop(plant.performer, permit, 'The flange is leaking.');

  await refused(
    plant.issuer.post(`/permits/${permit.id}/resume`, {}, { headers: { 'if-match': etag } }),
    'stale',
  );
});

test("a safety officer's stop that meets a submitted version holds it after its approval", async (t) => {
  const plant = await openPlant(t);
  const { issuer, safety, performer } = plant;
  const permit = await plant.active();
  for (const action of ['suspend', 'new-version', 'submit']) await issuer.act(action, permit);

  await queuedStop(safety, permit, 'No.');
  await plant.approve(permit);

  await refused(performer.startWork(permit), 'not_workable');
  await refused(issuer.act('resume', permit), 'forbidden');
  await safety.act('resume', permit);
  await performer.checkIn(permit);
});

test("a safety officer's suspension of a company holds its started work that is being redrafted", async (t) => {
  const plant = await openPlant(t);
  const company = await plant.addContractor('Alder');
  const permit = await plant.active({ crew: [company.worker] });
  for (const action of ['suspend', 'new-version']) await plant.issuer.act(action, permit);

  await plant.safety.patch(`/companies/${company.id}`, { status: 'suspended' });

  assert.ok((await plant.issuer.read(permit)).content.requiredSteps.includes('safety'));
});

test('the ten minutes to leave count from when a queued stop was made', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active();
  await plant.wait(40 * MINUTE);

  await queuedStop(plant.authority, permit, 'Smoke.', iso(START, MINUTE));

  assert.equal((await plant.alerts('no_permit')).length, 1);
});

test('a permit that is approved during a stop does not invite its crew in', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.submitted();
  await plant.safety.post('/plant/stop', REASON);

  await plant.approve(permit);

  assert.match(await plant.performer.notices(), /approved, but all work in Process is stopped/);
});
