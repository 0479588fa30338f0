import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, iso, MINUTE, openPlant, refused, START } from './support/index.js';

test('a check-in meets its refusals in a fixed order', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, authority, safety, performer } = plant;
  const outsider = await plant.addPerformer('Otto Outsider');
  const type = await plant.addType('Hot work', { requiredQualIds: ['hot work'], gasTestRequired: true });
  const held = await plant.qualify(performer, 'hot work');
  const other = await plant.active({ crew: [outsider] });
  await admin.post('/conflict-rules', { typeIds: [type.id, plant.type.id], level: 'block' });
  const permit = await plant.approved({ type, plannedStart: iso(START, HOUR) });
  const setHours = (allowedFrom, allowedTo) =>
    admin.patch(`/locations/${plant.location.id}`, { allowedFrom, allowedTo });
  await setHours('01:00', '02:00');
  await admin.patch(`/qualifications/${held.id}`, { archived: true });
  await safety.post(`/areas/${plant.location.areaId}/stop`, { reason: 'Drill.' });
  const faraway = { metresAway: 400 };
  const lost = { ...faraway, accuracy: 5000 };
  const backdated = { ...lost, queued: true, at: '1970-01-01T00:00:00Z' };

  const stale = await outsider.checkInRequest(permit, { ...backdated, epoch: 0 });
  await refused(outsider.post('/checkins', { ...stale, id: other.checkIns[0].id }), 'id_reused');
  await refused(outsider.post('/checkins', stale), 'permit_changed');
  const untimely = await outsider.checkInRequest(permit, backdated);
  await refused(outsider.post('/checkins', untimely), 'bad_clock');
  await outsider.checkOut(untimely);
  await refused(outsider.checkIn(permit, lost), 'not_listed');
  await refused(performer.checkIn(permit, lost), 'not_workable');
  await safety.post(`/areas/${plant.location.areaId}/all-clear`, { reason: 'Drill over.' });
  await safety.act('resume', other);
  await refused(performer.checkIn(permit, lost), 'too_early');
  await plant.wait(HOUR);
  await refused(performer.checkIn(permit, lost), 'no_position');
  await refused(performer.checkIn(permit, faraway), 'too_far');
  await refused(performer.checkIn(permit), 'outside_hours');
  await setHours(null, null);
  await refused(performer.checkIn(permit), 'not_eligible');
  await plant.qualify(performer, 'hot work');
  await refused(performer.checkIn(permit), 'not_accepted');
  await performer.sign(permit, 'accept');
  await refused(performer.checkIn(permit), 'gas_test');
  await authority.testGas(permit);
  await refused(performer.checkIn(permit), 'conflict');
  await issuer.act('suspend', other);
  await performer.checkIn(permit);
});

test("work starts at the planned start by the server's clock, whatever the phone's says", async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const permit = await plant.accepted({ plannedStart: iso(START, HOUR) });

  for (const at of ['1970-01-01T00:00:00Z', '2027-06-15T09:30:00Z', permit.plannedStart]) {
    await refused(performer.checkIn(permit, { at }), 'too_early');
  }
  await plant.setClock(iso(permit.plannedStart, -1));
  await refused(performer.checkIn(permit), 'too_early');

  await plant.setClock(permit.plannedStart);
  assert.equal((await performer.checkIn(permit, { at: '2027-06-15T09:30:00Z' })).inAt, permit.plannedStart);
});

test('exactly 150 m passes, and a refusal shows the distance', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const permit = await plant.accepted();

  const { details } = await refused(performer.checkIn(permit, { metresAway: 400 }), 'too_far', /400 m/);
  assert.equal(details.distanceM, 400);
  await refused(performer.checkIn(permit, { metresAway: 150.2 }), 'too_far');
  assert.equal(await plant.stateOf(permit), 'approved');

  await performer.checkIn(permit, { metresAway: 150 });
});

test('a vague, old or missing fix is weak GPS: neither a pass nor an alert', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.accepted();
  const weakFixes = [
    { metresAway: 40, accuracy: 17_000 },
    { metresAway: 9000, accuracy: 101 },
    { lat: 0, lng: 0, accuracy: undefined },
    { lat: null, lng: null },
    { fixAgeMs: 60_001 },
  ];

  for (const fix of weakFixes) await refused(plant.performer.checkIn(permit, fix), 'no_position', /Weak GPS/);

  assert.deepEqual(await plant.alerts(), []);
  await plant.performer.checkIn(permit, { accuracy: 100, fixAgeMs: 60_000 });
});

test('the plant sets how accurate a fix must be', async (t) => {
  const plant = await openPlant(t);
  await plant.admin.patch('/settings', { maxAccuracyM: 20 });

  await refused(plant.performer.checkIn(await plant.accepted(), { accuracy: 21 }), 'no_position');
});

test('a night shift checks in at 23:30 and 05:59 but not at noon, and keeps its work past midnight', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const location = await plant.addLocation('Night dock', { allowedFrom: '22:00', allowedTo: '06:00' });
  const type = await plant.addType('Long job', { maxDurationHours: 48 });
  const permit = await plant.accepted({ location, type, plannedEnd: iso(START, 40 * HOUR) });
  const visitAt = async (time) => {
    await plant.setClock(`2027-06-${time}:00+02:00`);
    await performer.checkOut(await performer.checkIn(permit));
  };

  await visitAt('14T23:30');
  await plant.setClock('2027-06-15T01:00:00+02:00');
  assert.equal((await performer.inbox()).work[0].id, permit.id);
  await visitAt('15T05:59');
  assert.deepEqual(await plant.alerts(), []);
  await refused(visitAt('15T06:00'), 'outside_hours');
  await refused(visitAt('15T12:00'), 'outside_hours', /22:00 to 06:00/);
  await visitAt('15T22:00');
});

test('checking in elsewhere ends the earlier check-in', async (t) => {
  const plant = await openPlant(t);
  const first = await plant.active();
  const second = await plant.accepted({ location: await plant.addLocation('Dock') });
  await plant.wait(MINUTE);

  await plant.performer.checkIn(second);

  assert.equal((await plant.issuer.read(first)).checkIns[0].outAt, iso(START, MINUTE));
  assert.deepEqual(await plant.inside(second), ['Pavel Performer']);
  assert.equal((await plant.issuer.boardRow(plant.location)).permits[0].headcount, 0);
});

test('two check-ins of one person at the same instant leave them in one place', async (t) => {
  const plant = await openPlant(t);
  const permits = [
    await plant.accepted(),
    await plant.accepted({ location: await plant.addLocation('Dock') }),
  ];

  await Promise.all(permits.map((permit) => plant.performer.checkIn(permit, { seen: permit })));

  assert.equal((await plant.safety.get('/muster')).people.length, 1);
});

test('checking in again on the same permit adds nothing, and either id checks the person out', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const permit = await plant.accepted();

  for (const chosen of [0, 1]) {
    const requests = [await performer.checkInRequest(permit), await performer.checkInRequest(permit)];
    for (const request of requests) await performer.post('/checkins', request);
    assert.equal((await performer.read(permit)).checkIns.length, chosen + 1);

    await performer.checkOut(requests[chosen]);
    assert.deepEqual(await plant.inside(permit), []);
  }
});

test('check-out is never refused for state, hours or qualifications', async (t) => {
  const plant = await openPlant(t);
  const { admin, performer } = plant;
  const permit = await plant.active();
  await plant.safety.act('suspend', permit);
  await admin.patch(`/locations/${plant.location.id}`, { allowedFrom: '01:00', allowedTo: '02:00' });
  await admin.post(`/users/${performer.id}/bar`, { reason: 'No helmet.' });
  await plant.wait(6 * HOUR);

  const { outAt } = await performer.checkOut(permit.checkIns[0], { at: '1970-01-01T00:00:00Z' });

  assert.equal(outAt, iso(START, 6 * HOUR));
});

test('an issuer, authority or safety officer checks another person out, with a reason', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, authority, safety, performer } = plant;
  const mate = await plant.addPerformer('Mina Mate');
  const permit = await plant.accepted({ crew: [performer, mate] });
  const reason = 'Seen at the gate.';

  for (const overseer of [issuer, authority, safety]) {
    const checkIn = await performer.checkIn(permit);
    await refused(mate.checkOut(checkIn, { reason }), 'forbidden');
    await refused(admin.checkOut(checkIn, { reason }), 'forbidden');
    await refused(overseer.checkOut(checkIn), 'incomplete', /reason/);

    const { outByName, outReason } = await overseer.checkOut(checkIn, { reason });
    assert.deepEqual([outByName, outReason], [overseer.name, reason]);
  }
});
