import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, iso, MINUTE, openPlant, START } from './support/index.js';

const queued = true;
const wrongClock = { queued, at: iso(START, -400 * DAY) };

/** Sends a check-in from a queue. It counts whether it is admitted or not. */
async function sendCheckIn(person, request) {
  await person.send('POST', '/checkins', request);
  return request;
}

async function openWithLead(t) {
  const plant = await openPlant(t);
  const lead = await plant.addPerformer('Lena Lead');
  const permit = await plant.accepted({ crew: [lead, plant.performer], crewLeadId: lead.id });
  return Object.assign(plant, { lead, permit });
}

test('a check-out with a wrong clock ends the visit that its check-in joined', async (t) => {
  const plant = await openWithLead(t);
  const { lead, performer, permit } = plant;
  await lead.checkIn(permit, { forUserId: performer.id });
  await plant.wait(HOUR);
  const own = await sendCheckIn(performer, await performer.checkInRequest(permit, { queued }));

  await performer.checkOut(own, wrongClock);

  assert.deepEqual(await plant.inside(permit), []);
});

test('a check-out with a wrong clock ends its check-in, though it arrived first', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const permit = await plant.accepted();
  const request = await performer.checkInRequest(permit, wrongClock);
  await performer.checkOut(request, wrongClock);
  await plant.wait(HOUR);

  await sendCheckIn(performer, request);

  assert.deepEqual(await plant.inside(permit), []);
});

test("a lead's check-out ends a check-in from a shared phone that arrives after it", async (t) => {
  const plant = await openWithLead(t);
  const { lead, performer, permit } = plant;
  const request = await performer.checkInRequest(permit, { queued });
  await plant.wait(HOUR);
  await lead.checkOut(request, { queued });

  await sendCheckIn(performer, request);

  assert.deepEqual(await plant.inside(permit), []);
});

test('a lead checks out those who went in under them, though a new version has another lead', async (t) => {
  const plant = await openWithLead(t);
  const { issuer, lead, performer, permit } = plant;
  const visit = await performer.checkIn(permit);
  await issuer.act('suspend', permit);
  await issuer.act('new-version', permit);
  await issuer.edit(permit, { crewLeadId: performer.id });

  await lead.checkOut(visit);

  assert.deepEqual(await plant.inside(permit), []);
});

test('a handback ends a visit that only a check-in with a wrong clock had ended', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority, performer } = plant;
  const permit = await plant.active();
  const elsewhere = await plant.accepted({ location: await plant.addLocation('Dock') });
  await plant.wait(HOUR);
  const undated = await sendCheckIn(performer, await performer.checkInRequest(elsewhere, wrongClock));
  await plant.wait(MINUTE);
  await issuer.sign(permit, 'close');
  await authority.sign(permit, 'handback');

  await performer.checkOut(undated, wrongClock);

  assert.deepEqual(await plant.inside(permit), []);
});

test('the board follows a permit at the place where somebody went in before it was moved', async (t) => {
  const plant = await openPlant(t);
  const { issuer, performer } = plant;
  const permit = await plant.accepted();
  const request = await performer.checkInRequest(permit, { queued });
  await issuer.act('new-version', permit);
  await issuer.edit(permit, { locationId: (await plant.addLocation('Dock')).id });
  await sendCheckIn(performer, request);

  await issuer.act('cancel', permit);

  const [{ state, headcount }] = (await issuer.boardRow(plant.location)).permits;
  assert.deepEqual([state, headcount], ['cancelled', 1]);
});
