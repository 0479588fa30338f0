import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { assertSentence, HOUR, iso, MINUTE, openPlant, refused, START } from './support/index.js';

async function onlyAlert(plant, kind, severity, saying) {
  const alerts = await plant.alerts();
  assert.deepEqual(
    alerts.map((alert) => `${alert.kind} ${alert.severity}`),
    [`${kind} ${severity}`],
  );
  assertSentence(alerts[0].message);
  assert.match(alerts[0].message, saying);
  return alerts[0];
}

const resolve = (person, alert) => person.post(`/alerts/${alert.id}/resolve`);
const acknowledge = (person, alert, note = 'On my way.') => person.post(`/alerts/${alert.id}/ack`, { note });

test('overtime warns at the planned end, and 30 minutes on the same alert reopens as critical', async (t) => {
  const plant = await openPlant(t);
  const { plannedEnd } = await plant.active();

  await plant.setClock(iso(plannedEnd, -1000));
  assert.deepEqual(await plant.alerts(), []);
  await plant.setClock(iso(plannedEnd, 1000));
  const warning = await onlyAlert(plant, 'overtime', 'warning', /14:00.*Pavel Performer/);
  await acknowledge(plant.issuer, warning);
  await plant.setClock(iso(plannedEnd, 29 * MINUTE));
  assert.equal((await onlyAlert(plant, 'overtime', 'warning', /Pavel/)).state, 'acknowledged');

  await plant.setClock(iso(plannedEnd, 30 * MINUTE));
  const critical = await onlyAlert(plant, 'overtime', 'critical', /30 minutes/);
  assert.deepEqual([critical.id, critical.state], [warning.id, 'open']);
  assert.equal(critical.deliveredAt, iso(plannedEnd, 30 * MINUTE));
});

test('overtime holds for an active permit that is empty, and any permit with people inside', async (t) => {
  const plant = await openPlant(t);
  const empty = await plant.active();
  const handedBack = await plant.active();
  await plant.issuer.sign(handedBack, 'close');
  await plant.approved();

  await plant.wait(4 * HOUR + MINUTE);

  const overdue = (await plant.alerts('overtime')).map(({ permitId }) => permitId);
  assert.deepEqual(overdue.sort(), [empty.id, handedBack.id].sort());
});

test('a later end that is only drafted does not put off overtime', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active();
  await plant.issuer.act('suspend', permit);
  await plant.issuer.act('new-version', permit);
  await plant.issuer.edit(permit, { plannedEnd: iso(START, 10 * HOUR) });

  await plant.wait(4 * HOUR + MINUTE);

  assert.equal((await plant.alerts('overtime')).length, 1);
});

test('the server raises an alert by itself, with no request to prompt it', async (t) => {
  const plant = await openPlant(t);
  await plant.active();

  plant.core.clock.set(Date.parse(START) + 5 * HOUR);
  while ((await plant.rowsOf('alerts')).length === 0) await delay(50, null, { signal: t.signal });

  await onlyAlert(plant, 'overtime', 'critical', /Pavel/);
});

test('alerts that came due while the server was down are raised on its return, once', async (t) => {
  const plant = await openPlant(t, { lasting: true });
  await plant.active();

  await plant.restart({ downFor: 5 * HOUR });
  const alert = await onlyAlert(plant, 'overtime', 'critical', /Pavel/);
  await acknowledge(plant.safety, alert);

  await plant.restart({ downFor: HOUR });
  const { id, count, state } = await onlyAlert(plant, 'overtime', 'critical', /Pavel/);
  assert.deepEqual([id, count, state], [alert.id, 1, 'acknowledged']);
});

test('the person over the limit is admitted, and capacity counts people over all permits', async (t) => {
  const plant = await openPlant(t);
  const location = await plant.addLocation('Tank', { maxPersons: 2 });
  const [mate, third] = [await plant.addPerformer('Mina Mate'), await plant.addPerformer('Theo Third')];
  await plant.active({ location, crew: [plant.performer, mate] });
  await plant.active({ location, crew: [mate] });
  assert.deepEqual(await plant.alerts(), []);

  const last = await plant.active({ location, crew: [third] });

  assert.deepEqual(await plant.inside(last), ['Theo Third']);
  const alert = await onlyAlert(plant, 'over_capacity', 'warning', /3 people.*Tank.*2.*Theo Third/);
  await refused(resolve(plant.safety, alert), 'condition_holds', /Check people out/);
  await third.checkOut(last.checkIns[0]);
  assert.equal((await resolve(plant.safety, alert)).resolvedBy, plant.safety.id);
});

test('outside_hours is raised for a refused check-in, although the request fails', async (t) => {
  const plant = await openPlant(t);
  const location = await plant.addLocation('Night dock', { allowedFrom: '22:00', allowedTo: '06:00' });

  await refused(plant.active({ location }), 'outside_hours');

  await onlyAlert(plant, 'outside_hours', 'warning', /Pavel Performer.*Night dock/);
});

test('outside_hours is raised when someone stays past closing', async (t) => {
  const plant = await openPlant(t);
  await plant.active({
    location: await plant.addLocation('Yard', { allowedFrom: '06:00', allowedTo: '11:00' }),
  });

  await plant.wait(59 * MINUTE);
  assert.deepEqual(await plant.alerts(), []);
  await plant.wait(MINUTE);
  await plant.wait(10 * MINUTE);

  assert.equal((await onlyAlert(plant, 'outside_hours', 'warning', /Pavel Performer.*11:00/)).count, 1);
});

for (const [how, change] of Object.entries({
  withdrawn: { archived: true },
  shortened: { validUntil: '2027-06-13' },
})) {
  test(`a qualification that is ${how} during work raises a critical alert`, async (t) => {
    const plant = await openPlant(t);
    const held = await plant.qualify(plant.performer, 'hot work');
    await plant.active({ type: await plant.addType('Hot work', { requiredQualIds: ['hot work'] }) });

    await plant.safety.patch(`/qualifications/${held.id}`, change);

    const alert = await onlyAlert(plant, 'expired_qualification', 'critical', /Pavel Performer.*hot work/);
    await refused(resolve(plant.safety, alert), 'condition_holds', /Renew/);
    await plant.qualify(plant.performer, 'hot work');
    await resolve(plant.safety, alert);
  });
}

test('a qualification that runs out at midnight under overrunning work raises a critical alert', async (t) => {
  const plant = await openPlant(t);
  await plant.qualify(plant.performer, 'hot work', '2027-06-14');
  await plant.active({ type: await plant.addType('Hot work', { requiredQualIds: ['hot work'] }) });

  await plant.setClock('2027-06-14T23:59:59+02:00');
  assert.deepEqual(await plant.alerts('expired_qualification'), []);
  await plant.wait(1000);

  assert.equal((await plant.alerts('expired_qualification'))[0].severity, 'critical');
});

test('tries from too far count up on one warning, which a proper check-in resolves', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.accepted();

  for (const metresAway of [900, 400])
    await refused(plant.performer.checkIn(permit, { metresAway }), 'too_far');
  assert.equal((await onlyAlert(plant, 'geofence', 'warning', /Pavel Performer.*400 m/)).count, 2);

  await plant.performer.checkIn(permit);
  assert.deepEqual(await plant.alerts(), []);
  assert.equal((await plant.safety.list('/alerts', { state: 'resolved' })).length, 1);
});

test('a mocked position is critical, and a proper check-in does not resolve it', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.accepted();

  await refused(plant.performer.checkIn(permit, { mocked: true }), 'no_position');
  await plant.performer.checkIn(permit);

  await onlyAlert(plant, 'geofence', 'critical', /Pavel Performer.*faked/);
});

test('someone unlisted who tries at the location raises no_permit, but not from far away', async (t) => {
  const plant = await openPlant(t);
  const outsider = await plant.addPerformer('Otto Outsider');
  const permit = await plant.approved();

  await refused(outsider.checkIn(permit, { metresAway: 5000 }), 'not_listed');
  assert.deepEqual(await plant.alerts(), []);
  await refused(outsider.checkIn(permit), 'not_listed');

  await onlyAlert(plant, 'no_permit', 'critical', /Otto Outsider/);
});

test('a try on a permit that is not workable raises no_permit', async (t) => {
  const plant = await openPlant(t);

  await refused(plant.performer.checkIn(await plant.submitted()), 'not_workable');

  await onlyAlert(plant, 'no_permit', 'critical', /Pavel Performer/);
});

test('staying ten minutes after a stop raises no_permit, but not after a sign-off', async (t) => {
  const plant = await openPlant(t);
  const stopped = await plant.active();
  const finished = await plant.active({ crew: [await plant.addPerformer('Mina Mate')] });
  await plant.wait(HOUR);
  await plant.issuer.act('suspend', stopped);
  await plant.issuer.sign(finished, 'close');

  await plant.wait(10 * MINUTE - 1000);
  assert.deepEqual(await plant.alerts(), []);
  await plant.wait(1000);

  const alert = await onlyAlert(plant, 'no_permit', 'critical', /Pavel Performer/);
  await refused(resolve(plant.safety, alert), 'condition_holds', /check them out/);
});

test('someone who stays in under a replaced version raises no_permit, though a colleague restarts it', async (t) => {
  const plant = await openPlant(t);
  const mate = await plant.addPerformer('Mina Mate');
  const permit = await plant.active({ crew: [plant.performer, mate] });
  await plant.issuer.act('suspend', permit);
  await plant.issuer.act('new-version', permit);
  await mate.startWork(await plant.approve(await plant.issuer.act('submit', permit)));

  await plant.wait(10 * MINUTE);

  await onlyAlert(plant, 'no_permit', 'critical', /Pavel Performer/);
});

test("alerts reach the safety officers, the location's authorities and the issuer; overtime the crew too", async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, authority, safety, performer } = plant;
  const bystander = await plant.addPerson('Bo Bystander', ['issuer', 'area_authority', 'performer']);
  const permit = await plant.active();
  await refused(performer.checkIn(permit, { metresAway: 400 }), 'too_far');
  await plant.wait(4 * HOUR + MINUTE);
  const heardBy = async (person) => (await person.inbox()).alerts.map(({ kind }) => kind).sort();

  for (const person of [safety, authority, issuer]) {
    assert.deepEqual(await heardBy(person), ['geofence', 'overtime']);
  }
  assert.deepEqual(await heardBy(performer), ['overtime']);
  for (const person of [admin, bystander]) assert.deepEqual(await heardBy(person), []);
});

test('a recipient acknowledges with a note, a safety officer resolves, and a repeat is then a new alert', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, authority, safety, performer } = plant;
  const permit = await plant.accepted();
  const tryFromAfar = () => refused(performer.checkIn(permit, { metresAway: 400 }), 'too_far');
  await tryFromAfar();
  const [alert] = await plant.alerts();

  for (const person of [admin, performer]) await refused(acknowledge(person, alert), 'forbidden');
  await refused(acknowledge(authority, alert, ''), 'malformed', /Note/);
  const { state, note } = await acknowledge(authority, alert, 'Rang him.');
  assert.deepEqual([state, note], ['acknowledged', 'Rang him.']);

  for (const person of [admin, issuer, authority]) await refused(resolve(person, alert), 'forbidden');
  assert.equal((await resolve(safety, alert)).state, 'resolved');
  await refused(resolve(safety, alert), 'wrong_state');
  await refused(acknowledge(safety, alert), 'wrong_state');

  await tryFromAfar();
  assert.notEqual((await plant.alerts())[0].id, alert.id);
});
