import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, iso, MINUTE, namesOf, northOf, openPlant, refused } from './support/index.js';

const reason = { reason: 'Gas leak.' };

test('hazards and authorities add up from the area, and hours and muster point are inherited unless set', async (t) => {
  const plant = await openPlant(t);
  const { admin, authority } = plant;
  const chief = await plant.addPerson('Area Chief', ['area_authority']);
  const unit = await plant.addLocation('Unit', { hazards: ['Steam'], musterPoint: 'Unit gate' });
  const valve = await plant.addLocation('Valve', {
    parentId: unit.id,
    hazards: ['Acid'],
    areaAuthorityIds: [],
  });
  const area = { hazards: ['Noise'], areaAuthorityIds: [chief.id], musterPoint: 'Main gate' };
  await admin.patch(`/areas/${unit.areaId}`, { ...area, allowedFrom: '22:00', allowedTo: '06:00' });

  const { place } = await admin.get(`/locations/${valve.id}`);

  assert.deepEqual(place.hazards, ['Noise', 'Steam', 'Acid']);
  assert.deepEqual(place.areaAuthorityIds, [chief.id, authority.id]);
  assert.deepEqual([place.musterPoint, place.sources.musterPoint.name], ['Unit gate', 'Unit']);
  await chief.sign(await plant.submitted({ location: valve }), 'area');
  await refused(plant.active({ location: valve }), 'outside_hours');
});

test('the tree has no cycles, tags are unique, and what lies inside a location moves with it', async (t) => {
  const plant = await openPlant(t);
  const { admin, location } = plant;
  const level = await plant.addLocation('Level', { parentId: location.id, tag: 'P-101' });
  const valve = await plant.addLocation('Valve', { parentId: level.id });

  for (const { id } of [location, valve]) {
    await refused(admin.patch(`/locations/${location.id}`, { parentId: id }), 'bad_reference');
  }
  await refused(plant.addLocation('Twin', { tag: 'p-101' }), 'duplicate');
  await admin.patch(`/locations/${location.id}`, { area: 'Utilities' });
  assert.equal((await admin.get(`/locations/${valve.id}`)).area, 'Utilities');
});

test('a limit on people counts those below the location, and a radius only tightens the fence', async (t) => {
  const plant = await openPlant(t);
  const unit = await plant.addLocation('Unit', { maxPersons: 1 });
  const valve = await plant.addLocation('Valve', { parentId: unit.id, radiusM: 20 });
  await refused(plant.addLocation('Wide', { radiusM: 151 }), 'malformed');

  await plant.active({ location: unit, crew: [await plant.addPerformer('Mina Mate')] });
  const below = await plant.active({ location: valve });

  assert.equal((await plant.alerts('over_capacity'))[0].locationId, unit.id);
  await refused(plant.performer.checkIn(below, { metresAway: 21 }), 'too_far', /within 20 m/);
});

test('a new hazard or a move is told to issuers and authorities, and shown on the open permit', async (t) => {
  const plant = await openPlant(t);
  const { admin, location } = plant;
  const permit = await plant.approved();

  await admin.patch(`/areas/${location.areaId}`, { hazards: ['Chlorine'] });
  await admin.patch(`/locations/${location.id}`, northOf(location, 60));

  for (const person of [plant.issuer, plant.authority]) {
    for (const news of [/Chlorine/, /60 m/]) assert.match(await person.notices(), news);
  }
  assert.match((await plant.performer.read(permit)).placeChanges.join(), /Chlorine.*60 m/);
});

test('an area stop suspends, holds and tells, voids the queue, and its all-clear resumes nothing', async (t) => {
  const plant = await openPlant(t);
  const { safety, issuer, performer, location } = plant;
  const [mate, third] = [await plant.addPerformer('Mina Mate'), await plant.addPerformer('Theo Third')];
  const running = await plant.active();
  const waiting = await plant.accepted({ crew: [mate] });
  const elsewhere = await plant.active({
    crew: [third],
    location: await plant.addLocation('Boiler', { area: 'Utilities' }),
  });
  const early = await mate.checkInRequest(waiting, { queued: true });

  await safety.post(`/areas/${location.areaId}/stop`, reason);

  assert.deepEqual([await plant.stateOf(running), await plant.stateOf(elsewhere)], ['suspended', 'active']);
  await refused(mate.checkIn(waiting), 'not_workable');
  await refused(safety.act('resume', running), 'not_workable');
  for (const person of [performer, mate, issuer])
    assert.match(await person.notices(), /All work in Process .*stopped/);

  await safety.post(`/areas/${location.areaId}/all-clear`, reason);
  assert.equal(await plant.stateOf(running), 'suspended');
  await refused(mate.post('/checkins', early), 'permit_changed');
  await refused(issuer.act('resume', running), 'forbidden');
  await safety.act('resume', running);
});

test("an area's authority stops and clears it; only a safety officer stops the plant, or lifts that", async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, authority, safety, performer } = plant;
  const area = `/areas/${plant.location.areaId}`;
  const permit = await plant.active({ location: await plant.addLocation('Boiler', { area: 'Utilities' }) });
  await admin.patch(area, { areaAuthorityIds: [authority.id] });

  for (const person of [admin, issuer, performer])
    await refused(person.post(`${area}/stop`, reason), 'forbidden');
  await refused(authority.post('/plant/stop', reason), 'forbidden');
  await authority.post(`${area}/stop`, reason);
  await authority.post(`${area}/all-clear`, reason);

  await safety.post('/plant/stop', reason);
  assert.equal(await plant.stateOf(permit), 'suspended');
  await refused(authority.post(`${area}/all-clear`, reason), 'forbidden');
});

test("a stop reaches a single location's authority, and a crew's supervisor", async (t) => {
  const plant = await openPlant(t);
  const { worker, supervisor } = await plant.addContractor('Alpha');
  await plant.active({ crew: [worker] });

  await plant.safety.post(`/areas/${plant.location.areaId}/stop`, reason);

  for (const person of [plant.authority, supervisor])
    assert.match(await person.notices(), /All work in Process is stopped/);
});

test("a safety officer hears once of the plant's stop, and can lift it everywhere at once", async (t) => {
  const plant = await openPlant(t);
  const { safety, authority, performer, location } = plant;
  const permit = await plant.active({ location: await plant.addLocation('Boiler', { area: 'Utilities' }) });
  await plant.addLocation('Jetty', { area: 'Harbour' });
  const orders = async () => (await safety.get('/board')).inbox.notices.filter(({ urgent }) => urgent);

  await safety.post('/plant/stop', reason);
  assert.equal((await orders()).length, 1);
  await safety.post(`/areas/${location.areaId}/all-clear`, reason);

  await refused(authority.post('/plant/all-clear', reason), 'forbidden');
  const { items } = await safety.post('/plant/all-clear', reason);

  assert.deepEqual([items.map(({ stop }) => stop), await orders()], [[null, null, null], []]);
  assert.equal(await plant.stateOf(permit), 'suspended');
  assert.match(await performer.notices(), /All-clear in Utilities/);
  await refused(safety.post('/plant/all-clear', reason), 'wrong_state');
});

test("the plant's all-clear lifts only the stops that were seen", async (t) => {
  const plant = await openPlant(t);
  const { safety, location } = plant;
  const jetty = await plant.addLocation('Jetty', { area: 'Harbour' });
  const stopped = async () => (await safety.list('/areas')).filter(({ stop }) => stop);
  const clear = (stops) => safety.post('/plant/all-clear', { ...reason, stops });
  await safety.post(`/areas/${location.areaId}/stop`, reason);
  const one = await stopped();

  await safety.post(`/areas/${jetty.areaId}/stop`, reason);
  await refused(clear(one), 'stale');

  const both = await stopped();
  await clear(both);
  await safety.post('/plant/stop', { reason: 'A real leak.' });
  await refused(clear(both), 'stale');
  assert.equal((await stopped()).length, 2);
});

test('the roll call has everyone checked in with phone and muster point, and each stop starts it afresh', async (t) => {
  const plant = await openPlant(t);
  const { admin, safety, performer, location } = plant;
  const { worker } = await plant.addContractor('Alpha');
  await admin.patch(`/areas/${location.areaId}`, { musterPoint: 'Main gate' });
  await plant.active();
  await plant.active({ crew: [worker] });
  await performer.patch('/me', { phone: '555 0100' });
  const roll = async (person = safety) => (await person.get('/muster')).people;

  const [, { userId, phone, musterPoint, locationId, checkInId }] = await roll();
  assert.deepEqual(
    [userId, phone, musterPoint, locationId],
    [performer.id, '555 0100', 'Main gate', location.id],
  );
  assert.deepEqual(namesOf(await roll(worker)), ['Alpha Worker']);

  await refused(worker.post('/muster/count', { checkInId }), 'forbidden');
  await plant.issuer.post('/muster/count', { checkInId });
  assert.ok((await roll())[1].countedAt);
  await plant.wait(MINUTE);
  await safety.post(`/areas/${location.areaId}/stop`, reason);
  assert.equal((await roll())[1].countedAt, null);
});

test('a tick that was made before a stop counts nobody, and a wider stop keeps the count going', async (t) => {
  const plant = await openPlant(t);
  const { safety, location } = plant;
  const [{ id: checkInId }] = (await plant.active()).checkIns;
  const tickOfDrill = { checkInId, at: iso(plant.now()) };
  await plant.wait(MINUTE);
  await safety.post(`/areas/${location.areaId}/stop`, reason);

  await refused(safety.post('/muster/count', tickOfDrill), 'wrong_state', /Pavel Performer/);
  await safety.post('/muster/count', { checkInId, at: iso(plant.now()) });
  await safety.post('/plant/stop', reason);

  assert.ok((await safety.get('/muster')).people[0].countedAt);
});

test('no work gets round a stop by a change of area, or by a new one', async (t) => {
  const plant = await openPlant(t);
  const { admin, safety, location } = plant;
  const boiler = await plant.addLocation('Boiler', { area: 'Utilities' });
  await plant.approved();
  await plant.active({ location: boiler });

  await safety.post(`/areas/${location.areaId}/stop`, reason);
  await refused(
    admin.patch(`/locations/${boiler.id}`, { area: 'Process' }),
    'in_use',
    /all-clear in Process/,
  );
  await refused(admin.patch(`/locations/${location.id}`, { area: 'Utilities' }), 'in_use');

  await safety.post('/plant/stop', reason);
  const atJetty = await plant.accepted({ location: await plant.addLocation('Jetty', { area: 'Harbour' }) });
  await refused(plant.performer.checkIn(atJetty), 'not_workable');
});

test('someone who checks out during a stop stays on the roll until the all-clear', async (t) => {
  const plant = await openPlant(t);
  const { safety, performer, location } = plant;
  const { worker } = await plant.addContractor('Alpha');
  const early = await plant.addPerformer('Earl Early');
  await plant.active({ crew: [performer, early] });
  const muster = (person = safety) => person.get('/muster');
  const checkInOf = async ({ id }) => (await muster()).people.find(({ userId }) => userId === id).checkInId;
  const [checkInId, earlyId] = [await checkInOf(performer), await checkInOf(early)];
  await early.checkOut({ id: earlyId });
  await plant.wait(MINUTE);

  await safety.post(`/areas/${location.areaId}/stop`, reason);
  await performer.checkOut({ id: checkInId });

  assert.deepEqual((await muster()).people, []);
  assert.deepEqual(namesOf((await muster()).checkedOut), [performer.name]);
  assert.doesNotMatch(JSON.stringify([await muster(worker), await worker.get('/board')]), /Pavel/);
  await safety.post('/muster/count', { checkInId });
  assert.ok((await muster()).checkedOut[0].countedAt);
  await safety.post('/muster/restart', {});
  assert.equal((await muster()).checkedOut[0].countedAt, null);

  await plant.wait(MINUTE);
  await safety.post('/plant/stop', reason);
  assert.deepEqual(namesOf((await muster()).checkedOut), [performer.name]);

  await safety.post(`/areas/${location.areaId}/all-clear`, reason);
  assert.deepEqual((await muster()).checkedOut, []);
});

test('an order to stop is no longer news once the area is clear, or the permit resumed', async (t) => {
  const plant = await openPlant(t);
  const { safety, issuer, performer, location } = plant;
  const permit = await plant.active();
  const urgentFor = async (person) =>
    (await person.get('/board')).inbox.notices.filter(({ urgent }) => urgent);
  const counts = async () => [(await urgentFor(issuer)).length, (await urgentFor(performer)).length];

  await safety.post(`/areas/${location.areaId}/stop`, reason);
  assert.deepEqual(await counts(), [1, 1]);
  await safety.post(`/areas/${location.areaId}/all-clear`, reason);
  assert.deepEqual(await counts(), [0, 1]);
  await safety.act('resume', permit);
  assert.deepEqual(await counts(), [0, 0]);
  assert.match(await performer.notices(), /Stop work/);
});

test('approving a new version during a stop leaves the order to go to the muster point', async (t) => {
  const plant = await openPlant(t);
  const { safety, issuer, performer, location } = plant;
  const permit = await plant.active();
  await safety.post(`/areas/${location.areaId}/stop`, reason);

  await issuer.act('new-version', permit);
  await plant.approve(await issuer.act('submit', permit));

  assert.equal(await plant.stateOf(permit), 'approved');
  const { notices } = (await performer.get('/board')).inbox;
  assert.match(notices.find(({ urgent }) => urgent).message, /muster point/);
});

test('started work that is approved again shows as suspended while its area is stopped', async (t) => {
  const plant = await openPlant(t);
  const { safety, issuer, authority, location } = plant;
  const permit = await plant.active();
  await issuer.act('suspend', permit, reason.reason);
  await issuer.act('new-version', permit, reason.reason);
  await issuer.act('submit', permit);
  await issuer.sign(permit, 'issue');
  await authority.sign(permit, 'area');
  const statusOfWork = async () => (await safety.get('/board')).locations[0].permits[0].status;
  assert.equal(await statusOfWork(), 'work_active');

  await safety.post(`/areas/${location.areaId}/stop`, reason);
  assert.equal(await statusOfWork(), 'suspended');
});

test("the day plan has today's and tomorrow's permits in plant time, with their conflicts", async (t) => {
  const plant = await openPlant(t);
  await plant.admin.post('/conflict-rules', { typeIds: [plant.type.id, plant.type.id], level: 'warn' });
  const today = [await plant.submitted(), await plant.approved()];
  const tomorrow = await plant.submitted({ plannedStart: '2027-06-15T23:30:00+02:00' });
  await plant.submitted({ plannedStart: '2027-06-16T04:00:00+02:00' });

  const { from, permits } = await plant.authority.get(`/areas/${plant.location.areaId}/plan`);

  assert.equal(from, '2027-06-13T22:00:00.000Z');
  assert.deepEqual(idsOf(permits), idsOf([...today, tomorrow]));
  assert.deepEqual(
    permits.map(({ conflicts }) => conflicts.length),
    [1, 1, 0],
  );
});
