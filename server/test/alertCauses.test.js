import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, idsOf, iso, MINUTE, openPlant, refused, START } from './support/index.js';
import { openMailingPlant } from './support/postOffice.js';

const acknowledge = (person, alert, note = 'On my way.') => person.post(`/alerts/${alert.id}/ack`, { note });
const bar = ({ safety }, person) => safety.post(`/users/${person.id}/bar`, { reason: 'No helmet.' });

async function onlyAlert(plant, kind) {
  const [alert, ...others] = await plant.alerts(kind);
  assert.deepEqual(others, []);
  return alert;
}

async function crewOfThree(plant) {
  const mates = [await plant.addPerformer('Mina Mate'), await plant.addPerformer('Otto Other')];
  return { crew: [plant.performer, ...mates], crewLeadId: plant.performer.id };
}

test('an alert whose cause has ended says so, is not sent again, and waits for a safety officer', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { authority, safety, issuer, performer } = plant;
  const permit = await plant.active();
  await authority.testGas(permit, { h2s: 50 });
  assert.match(await mailOf(safety), /Critical alert: gas test.*Nobody may work there/s);
  await plant.wait(2 * MINUTE);

  await authority.testGas(permit);
  await issuer.act('resume', permit);
  await plant.wait(20 * MINUTE);

  const alert = await onlyAlert(plant);
  assert.deepEqual([alert.state, alert.endedAt, alert.blocked], ['open', iso(START, 2 * MINUTE), {}]);
  assert.match(alert.message, /This ended at 10:02\.$/);
  assert.doesNotMatch(JSON.stringify([alert, await safety.boardRow(plant.location)]), /Nobody may work/);
  assert.equal(await mailOf(safety), '');
  assert.deepEqual(await performer.orders(), []);
});

test('a safety officer resolves several ended alerts at once, and a live one among them stays', async (t) => {
  const plant = await openPlant(t);
  const { authority, safety } = plant;
  const places = [plant.location, await plant.addLocation('Pit'), await plant.addLocation('Sump')];
  for (const place of places) await authority.testGasAt(place, { co: 90 });
  for (const place of places.slice(1)) await authority.testGasAt(place);
  const ids = idsOf(await plant.alerts());

  await refused(authority.post('/alerts/resolve', { ids }), 'forbidden');
  const { resolvedIds } = await safety.post('/alerts/resolve', { ids });

  assert.equal(resolvedIds.length, 2);
  assert.equal((await onlyAlert(plant)).locationName, 'Pump house');
  assert.deepEqual(await safety.post('/alerts/resolve', { ids }), { resolvedIds: [] });
});

test('an overrun after an extension reopens the acknowledged alert, and keeps the earlier note', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { issuer, safety, performer } = plant;
  const permit = await plant.active();
  await plant.wait(5 * HOUR);
  await acknowledge(safety, await onlyAlert(plant), 'Extending.');
  await issuer.act('suspend', permit);
  await plant.approve(
    await issuer.act('submit', await plant.revise(permit, { plannedEnd: iso(START, 6 * HOUR) })),
  );
  await performer.startWork(permit);
  assert.ok((await onlyAlert(plant)).endedAt);
  await mailOf(safety);

  await plant.wait(HOUR + MINUTE);
  assert.match(await mailOf(safety), /Warning alert: overtime/);
  await plant.wait(95 * MINUTE);

  const alert = await onlyAlert(plant);
  assert.deepEqual([alert.state, alert.severity, alert.endedAt], ['open', 'critical', null]);
  assert.match(alert.message, /planned end at 16:00/);
  const { notes, acknowledgedAt } = await acknowledge(issuer, alert, 'Calling him out.');
  assert.equal(acknowledgedAt, iso(plant.now()));
  assert.deepEqual(notes, [
    { note: 'Extending.', at: iso(START, 5 * HOUR), byName: 'Sana Safety' },
    { note: 'Calling him out.', at: acknowledgedAt, byName: 'Iris Issuer' },
  ]);
});

test('a gas test that runs out a second time is delivered again, and those inside are told to leave', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { authority, safety, performer } = plant;
  const permit = await plant.active({ gasTestRequired: true, plannedEnd: iso(START, 8 * HOUR) });
  await plant.wait(121 * MINUTE);
  assert.match((await performer.orders()).join(), /leave Pump house.*ran out at 12:00/);
  await acknowledge(safety, await onlyAlert(plant));
  await authority.testGas(permit);
  assert.deepEqual(await performer.orders(), []);
  await mailOf(safety);

  await plant.wait(121 * MINUTE);

  const { state, endedAt, message } = await onlyAlert(plant);
  assert.deepEqual([state, endedAt], ['open', null]);
  assert.match(message, /ran out at 14:01, and Pavel Performer is still inside/);
  assert.match(await mailOf(safety), /Warning alert: gas test/);
  await performer.sign(permit, 'close');
  await authority.sign(permit, 'handback');
  assert.doesNotMatch((await onlyAlert(plant)).message, /still inside/);
});

for (const order of ['after', 'before']) {
  test(`a bar ${order} a lapsed qualification is renewed reopens the alert, which then names only the bar`, async (t) => {
    const { plant, mailOf } = await openMailingPlant(t);
    const { admin, safety, performer } = plant;
    const { id } = await plant.qualify(performer, 'welding');
    await plant.active({ type: await plant.addType('Welding', { requiredQualIds: ['welding'] }) });
    await admin.patch(`/qualifications/${id}`, { validUntil: '2027-01-01' });
    assert.equal((await onlyAlert(plant)).title, 'Expired qualification');
    await acknowledge(safety, await onlyAlert(plant));
    await mailOf(safety);

    const steps = [() => plant.qualify(performer, 'welding'), () => bar(plant, performer)];
    for (const step of order === 'after' ? steps : steps.reverse()) await plant.wait(MINUTE).then(step);

    const { state, title, message } = await onlyAlert(plant);
    assert.deepEqual([state, title], ['open', 'Not cleared to work']);
    assert.match(await mailOf(safety), /Critical alert: not cleared to work/);
    const orders = await performer.orders();
    assert.equal(orders.length, 1);
    for (const text of [message, orders[0]]) {
      assert.match(text, /barred/);
      assert.doesNotMatch(text, /welding/);
    }
  });
}

test('someone who is barred while inside is told to leave, alone, until the bar is lifted', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { crew } = await crewOfThree(plant);
  await plant.active({ crew });

  await bar(plant, crew[1]);

  assert.match((await crew[1].orders()).join(), /^Stop work, leave Pump house/);
  assert.match(await mailOf(crew[1]), /Urgent: Stop work/);
  assert.deepEqual(await crew[2].orders(), []);
  await plant.safety.post(`/users/${crew[1].id}/unbar`);
  assert.deepEqual([await crew[1].orders(), await plant.liveAlerts()], [[], []]);
});

test("a company's lapsed standing is not titled as a qualification", async (t) => {
  const plant = await openPlant(t);
  const { id, worker } = await plant.addContractor('Alder');
  await plant.active({ crew: [worker] });

  await plant.admin.patch(`/companies/${id}`, { contractUntil: '2027-01-01' });

  assert.equal((await onlyAlert(plant)).title, 'Not cleared to work');
  assert.match((await worker.orders()).join(), /leave Pump house/);
});

test('a crew past closing has one alert, which names them all also once they have left one by one', async (t) => {
  const plant = await openPlant(t);
  const location = await plant.addLocation('Roof', { allowedFrom: '06:00', allowedTo: '11:00' });
  const { crew } = await crewOfThree(plant);
  const { checkIns } = await plant.active({ location, crew });
  await plant.wait(61 * MINUTE);

  assert.match((await onlyAlert(plant)).message, /^Pavel Performer, Mina Mate and Otto Other are still/);
  for (const [index, person] of crew.entries()) {
    assert.match((await person.orders()).join(), /leave Roof.*must end at 11:00/);
    await plant.wait(MINUTE);
    await person.checkOut(checkIns[index]);
    assert.deepEqual(await person.orders(), []);
    if (index === 1) assert.match((await onlyAlert(plant)).message, /^Otto Other is still/);
  }
  assert.match((await onlyAlert(plant)).message, /^Pavel Performer, Mina Mate and Otto Other stayed/);
});

test('one "Check in all" from too far is one alert, which names the crew and resolves itself when all have arrived', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const led = await crewOfThree(plant);
  const permit = await plant.accepted(led);
  const checkIn = ({ id }, metresAway) => plant.performer.checkIn(permit, { forUserId: id, metresAway });

  for (const person of led.crew) await refused(checkIn(person, 400), 'too_far');

  const { message, count } = await onlyAlert(plant);
  assert.match(message, /^Pavel Performer, Mina Mate and Otto Other tried/);
  assert.equal(count, 1);
  assert.match(await mailOf(plant.safety), /Pavel Performer, Mina Mate and Otto Other\s+tried/);
  for (const person of led.crew) {
    assert.deepEqual(await plant.liveAlerts(), ['warning geofence']);
    await checkIn(person, 10);
  }
  assert.deepEqual(await plant.alerts(), []);
});

test('an alert for an attempt stays live until it is acknowledged, and another attempt reopens it', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { performer, safety } = plant;
  const permit = await plant.accepted();
  await refused(performer.checkIn(permit, { mocked: true }), 'no_position');
  await mailOf(safety);
  await plant.wait(6 * MINUTE);
  assert.match(await mailOf(safety), /Still not acknowledged/);
  assert.deepEqual(await plant.liveAlerts(), ['critical geofence']);

  assert.equal((await acknowledge(safety, await onlyAlert(plant))).endedAt, iso(plant.now()));
  await plant.wait(6 * MINUTE);
  await refused(performer.checkIn(permit, { mocked: true }), 'no_position');

  const { state, endedAt, count } = await onlyAlert(plant);
  assert.deepEqual([state, endedAt, count], ['open', null, 2]);
});

test("over capacity reaches every issuer and contractor there, each without the others' names", async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const location = await plant.addLocation('Tank', { maxPersons: 1 });
  const [alder, birch] = [await plant.addContractor('Alder'), await plant.addContractor('Birch')];
  const firstIssuer = plant.issuer;
  const first = await plant.active({ location, crew: [alder.worker] });
  plant.issuer = await plant.addPerson('Ivo Issuer', ['issuer']);
  await plant.active({ location, crew: [birch.worker] });

  for (const person of [firstIssuer, plant.issuer, alder.supervisor, birch.supervisor, alder.worker]) {
    assert.match((await person.inbox()).alerts[0].message, /^2 people are checked in/, person.name);
    const mail = await mailOf(person);
    assert.match(mail, /over capacity/);
    assert.ok(person.companyId !== alder.id || !mail.includes('Birch'));
  }
  const alert = await onlyAlert(plant);
  await refused(acknowledge(alder.supervisor, alert), 'forbidden');
  await acknowledge(firstIssuer, alert, 'Alder and Birch will take turns.');
  const keptApart = async () => {
    assert.doesNotMatch(await alder.supervisor.everything(), /Birch/);
    assert.doesNotMatch(await birch.supervisor.everything(), /Alder/);
  };
  await keptApart();

  await alder.worker.checkOut(first.checkIns[0]);
  assert.doesNotMatch((await onlyAlert(plant)).message, /are checked in/);
  await keptApart();
  await plant.safety.post(`/alerts/${alert.id}/resolve`);
  await keptApart();
});

test('the warning before the planned end goes when overtime begins', async (t) => {
  const plant = await openPlant(t);
  await plant.active();
  await plant.wait(4 * HOUR - 10 * MINUTE);
  assert.match((await plant.performer.orders()).join(), /ends at 14:00/);

  await plant.wait(11 * MINUTE);

  assert.deepEqual(await plant.performer.orders(), []);
  assert.equal((await plant.performer.inbox()).alerts[0].kind, 'overtime');
});

test("a subcontractor must leave while its permit is stopped, and hears when its main contractor's suspension ends", async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { admin, issuer, safety } = plant;
  const main = await plant.addContractor('Alder');
  const sub = await plant.addContractor('Birch', { parentId: main.id });
  const permit = await plant.active({ crew: [sub.worker] });
  const mustLeave = async () => (await safety.get(`/companies/${sub.id}/overview`)).onSite[0].mustLeave;

  await admin.patch(`/companies/${main.id}`, { status: 'suspended', statusReason: 'Unpaid.' });
  assert.match((await sub.supervisor.orders()).join(), /main contractor is suspended/);
  assert.equal(await mustLeave(), true);
  await mailOf(sub.supervisor);
  await plant.wait(5 * MINUTE);
  await admin.patch(`/companies/${main.id}`, { status: 'approved' });

  assert.match(await mailOf(sub.supervisor), /no longer suspended/);
  for (const person of [main.supervisor, sub.supervisor, safety]) assert.deepEqual(await person.orders(), []);
  assert.doesNotMatch(await sub.supervisor.everything(), /Unpaid/);
  assert.equal(await mustLeave(), true);
  await issuer.act('resume', permit);
  assert.deepEqual([await mustLeave(), await sub.worker.orders()], [undefined, []]);
});

test('an order to leave follows what has become of the permit', async (t) => {
  const plant = await openPlant(t);
  const { issuer, performer } = plant;
  const permit = await plant.active();
  await issuer.act('suspend', permit);
  assert.match((await performer.orders()).join(), /is now suspended/);

  await plant.approve(await issuer.act('submit', await plant.revise(permit, { hazards: ['Noise'] })));

  const [order, ...others] = await performer.orders();
  assert.match(order, /has a new version, which must be accepted/);
  assert.deepEqual(others, []);
});
