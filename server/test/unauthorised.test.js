import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, iso, MINUTE, namesOf, openPlant, refused, START } from './support/index.js';

const queued = true;
const rollCall = async (plant) => (await plant.safety.get('/muster')).people;

test('a refused queued check-in counts its person as inside until checked out, and starts nothing', async (t) => {
  const plant = await openPlant(t);
  const { performer, safety } = plant;
  const permit = await plant.approved();
  const request = await performer.checkInRequest(permit, { queued });

  for (let sent = 0; sent < 2; sent++) await refused(performer.post('/checkins', request), 'not_accepted');

  const { state, checkIns } = await safety.read(permit);
  assert.equal(state, 'approved');
  assert.deepEqual(
    checkIns.map(({ id, unauthorised }) => ({ id, unauthorised })),
    [{ id: request.id, unauthorised: true }],
  );
  assert.equal((await safety.boardRow(plant.location)).permits[0].people[0].unauthorised, true);
  assert.deepEqual(namesOf(await rollCall(plant)), ['Pavel Performer']);
  const [alert] = await plant.alerts('no_permit');
  assert.deepEqual([alert.severity, alert.count], ['critical', 1]);
  await refused(safety.post(`/alerts/${alert.id}/resolve`), 'condition_holds');

  await performer.checkOut(request, { queued });
  assert.deepEqual(await rollCall(plant), []);
  await safety.post(`/alerts/${alert.id}/resolve`);
});

test('a refusal whose reply was lost counts the person as inside once it comes from the queue', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.approved();
  const request = await plant.performer.checkInRequest(permit);

  await refused(plant.performer.post('/checkins', request), 'not_accepted');
  assert.deepEqual(await plant.inside(permit), []);
  await refused(plant.performer.post('/checkins', { ...request, queued }), 'not_accepted');

  assert.deepEqual(await plant.inside(permit), ['Pavel Performer']);
});

test('someone who went in unauthorised holds up the handback', async (t) => {
  const plant = await openPlant(t);
  const mate = await plant.addPerformer('Mina Mate');
  const seen = await plant.accepted({ crew: [plant.performer, mate] });
  await plant.performer.checkIn(seen);
  await plant.performer.sign(seen, 'close');

  await refused(mate.checkIn(seen, { seen, queued }), 'permit_changed');

  await refused(plant.authority.sign(seen, 'handback'), 'people_present', /Mina Mate/);
});

test('someone who went in under a cancelled permit is on the board and the roll call, also after a restart', async (t) => {
  const plant = await openPlant(t, { lasting: true });
  const seen = await plant.accepted();
  await plant.issuer.act('cancel', seen);

  await refused(plant.performer.checkIn(seen, { seen, queued }), 'permit_changed');
  await plant.admin.patch(`/locations/${plant.location.id}`, { archived: true });
  await plant.restart();

  const { status, permits } = await plant.safety.boardRow(plant.location);
  assert.deepEqual([status, permits[0].headcount], ['alert', 1]);
  assert.deepEqual(namesOf(await rollCall(plant)), ['Pavel Performer']);
  assert.deepEqual((await plant.performer.read(seen)).actions, ['check_out']);
});

test('a proper check-in ends an unauthorised stay, which keeps its mark', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.approved();
  await refused(plant.performer.checkIn(permit, { queued }), 'not_accepted');

  await plant.wait(MINUTE);

  await plant.performer.startWork(permit);

  const { state, checkIns } = await plant.issuer.read(permit);
  assert.equal(state, 'active');
  assert.deepEqual(
    checkIns.map(({ unauthorised, outAt }) => [unauthorised, outAt]),
    [
      [true, iso(START, MINUTE)],
      [false, null],
    ],
  );
  assert.equal((await plant.alerts('no_permit'))[0].endedAt, iso(START, MINUTE));
});

test('a phone whose clock says 1970 does not hide its owner behind a visit that ended earlier today', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const permit = await plant.accepted();
  const morning = await performer.checkIn(permit);
  await plant.wait(HOUR);
  await performer.checkOut(morning);
  await plant.wait(10 * MINUTE);

  await refused(performer.checkIn(permit, { queued, at: '1970-01-01T00:00:00Z' }), 'bad_clock');

  assert.deepEqual(namesOf(await rollCall(plant)), ['Pavel Performer']);
});

test('a check-in with an unbelievable time counts as the latest, until a check-out as untimely ends it', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const stale = await plant.accepted({ location: await plant.addLocation('Dock') });
  await plant.active();
  await plant.wait(HOUR);
  const wrongClock = { queued, at: '1970-01-01T00:00:00Z' };
  const request = await performer.checkInRequest(stale, wrongClock);
  const places = async () => (await rollCall(plant)).map(({ locationName }) => locationName);

  await refused(performer.post('/checkins', request), 'bad_clock');
  assert.deepEqual(await places(), ['Dock']);
  assert.equal((await plant.alerts('no_permit')).length, 1);

  await performer.checkOut(request, wrongClock);
  assert.deepEqual(await places(), ['Pump house']);
});

test('a draft cannot move to another location while someone may be inside under it', async (t) => {
  const plant = await openPlant(t);
  const { issuer, performer } = plant;
  const dock = await plant.addLocation('Dock');
  const seen = await plant.accepted();
  await issuer.act('new-version', seen);
  const request = await performer.checkInRequest(seen, { seen, queued });
  await refused(performer.post('/checkins', request), 'permit_changed');

  await refused(issuer.edit(seen, { locationId: dock.id }), 'people_present', /Pavel Performer/);

  await performer.checkOut(request);
  assert.equal((await issuer.edit(seen, { locationId: dock.id })).locationId, dock.id);
});
