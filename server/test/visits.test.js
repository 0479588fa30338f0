import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, iso, MINUTE, openPlant, refused, refusalOf, START } from './support/index.js';
import { openMailingPlant } from './support/postOffice.js';

const queued = true;
const at = (minutes) => iso(START, minutes * MINUTE);

const visitsOn = async (plant, permit) =>
  (await plant.safety.read(permit)).checkIns.map(({ inAt, outAt, unauthorised }) =>
    unauthorised ? [inAt, outAt, 'unauthorised'] : [inAt, outAt],
  );

async function ledCrew(plant, fields) {
  const lead = await plant.addPerformer('Lena Lead');
  const seen = await plant.accepted({ crew: [lead, plant.performer], crewLeadId: lead.id, ...fields });
  return { lead, seen, forUserId: plant.performer.id };
}

test("a morning's visit that arrives after the lead's later check-in is a visit of its own", async (t) => {
  const plant = await openPlant(t);
  const { performer, safety } = plant;
  const { lead, seen, forUserId } = await ledCrew(plant);
  const offline = await performer.checkInRequest(seen, { seen, queued });
  await plant.setClock(at(90));
  await lead.checkIn(seen, { forUserId });
  await plant.setClock(at(136));

  await performer.post('/checkins', offline);
  await performer.checkOut(offline, { queued, at: at(60) });

  assert.deepEqual(await visitsOn(plant, seen), [
    [at(0), at(60)],
    [at(90), null],
  ]);
  assert.deepEqual(await plant.rollCall(), ['Pavel Performer at Pump house']);
  assert.equal((await safety.boardRow(plant.location)).permits[0].headcount, 1);
});

test('a check-in that was queued during a visit which has since ended puts nobody back inside', async (t) => {
  const plant = await openPlant(t);
  const { lead, seen, forUserId } = await ledCrew(plant);
  const visit = await lead.checkIn(seen, { forUserId });
  await plant.setClock(at(1));
  const offline = await plant.performer.checkInRequest(seen, { seen, queued });
  await plant.setClock(at(120));
  await lead.checkOut(visit);
  await plant.setClock(at(130));

  await plant.performer.post('/checkins', offline);

  assert.deepEqual(await visitsOn(plant, seen), [[at(0), at(120)]]);
  assert.deepEqual(await plant.rollCall(), []);
});

test('the same facts give the same visits in whatever order they arrive', async (t) => {
  const plant = await openPlant(t);
  const orders = ['abcd', 'cdab', 'acbd', 'cadb', 'badc', 'dbca', 'bdac'];
  const crew = [];
  for (const order of orders) crew.push(await plant.addPerformer(order));
  const seen = await plant.accepted({ crew });
  await plant.setClock(at(100));

  for (const person of crew) {
    const request = (minutes) => person.checkInRequest(seen, { seen, queued, at: at(minutes) });
    const [first, second] = [await request(10), await request(50)];
    const facts = {
      a: () => person.post('/checkins', first),
      b: () => person.checkOut(first, { queued, at: at(30) }),
      c: () => person.post('/checkins', second),
      d: () => person.checkOut(second, { queued, at: at(70) }),
    };
    for (const letter of person.name) await facts[letter]().then(() => plant.wait(1000));

    const visits = (await plant.safety.read(seen)).checkIns.filter(({ userId }) => userId === person.id);
    assert.deepEqual(
      visits.flatMap(({ inAt, outAt }) => [inAt, outAt]),
      [10, 30, 50, 70].map(at),
      person.name,
    );
  }
});

test('a check-out from before its check-in ends that visit at its start, and no later one', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const seen = await plant.accepted();
  await plant.setClock(at(20));
  const offline = await performer.checkInRequest(seen, { seen, queued });
  await plant.setClock(at(60));
  await performer.checkIn(seen);
  await plant.setClock(at(70));

  await performer.post('/checkins', offline);
  await performer.checkOut(offline, { queued, at: at(-300) });

  assert.deepEqual(await visitsOn(plant, seen), [
    [at(20), at(20)],
    [at(60), null],
  ]);
});

test('someone who checked in offline is counted at the place that he knew, though the permit has moved', async (t) => {
  const plant = await openPlant(t);
  const { performer, issuer, safety } = plant;
  const faraway = await plant.addLocation('Jetty');
  const seen = await plant.accepted();
  const offline = await performer.checkInRequest(seen, { seen, queued });
  await plant.wait(10 * MINUTE);
  await plant.approve(await issuer.act('submit', await plant.revise(seen, { locationId: faraway.id })));
  await plant.wait(10 * MINUTE);

  await refused(performer.post('/checkins', offline), 'permit_changed');

  assert.deepEqual(await plant.rollCall(), ['Pavel Performer at Pump house']);
  assert.deepEqual((await safety.boardRow(faraway)).permits, []);
  const [alert] = await plant.alerts();
  assert.deepEqual([alert.kind, alert.locationName], ['no_permit', 'Pump house']);
  const [visit] = (await performer.inbox()).strayVisits;
  assert.equal(visit.locationName, 'Pump house');

  await plant.wait(MINUTE);
  await performer.checkOut(visit);
  assert.deepEqual(await plant.rollCall(), []);
  assert.deepEqual((await safety.boardRow(plant.location)).permits, []);
  assert.deepEqual(await plant.liveAlerts(), []);
});

test("he can check out after the permit has gone to another company, and neither learns the other's names", async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const [alder, birch] = [await plant.addContractor('Alder'), await plant.addContractor('Birch')];
  const seen = await plant.accepted({ crew: [alder.worker] });
  const offline = await alder.worker.checkInRequest(seen, { seen, queued });
  await plant.wait(10 * MINUTE);
  await plant.revise(seen, { companyId: birch.id, performerIds: [birch.worker.id] });
  await plant.approve(await plant.issuer.act('submit', seen));
  await birch.worker.startWork(seen);
  await plant.wait(10 * MINUTE);

  await refused(alder.worker.post('/checkins', offline), 'not_found');
  await plant.wait(5 * HOUR);

  const { strayVisits, alerts } = await alder.worker.inbox();
  assert.deepEqual([strayVisits.length, alerts.map(({ kind }) => kind)], [1, ['no_permit']]);
  assert.match(await mailOf(alder.supervisor), /Alder Worker checked in at Pump house while offline/);
  const keepsApart = async (company, name) => {
    for (const person of [company.worker, company.supervisor])
      assert.doesNotMatch((await person.everything()) + (await mailOf(person)), name);
  };
  await keepsApart(alder, /Birch/);
  await keepsApart(birch, /Alder/);

  await alder.worker.checkOut(strayVisits[0]);
  assert.deepEqual(await plant.rollCall(), ['Birch Worker at Pump house']);
  await keepsApart(alder, /Birch/);
  await keepsApart(birch, /Alder/);
});

test('a crew that worked, left and signed off in time leaves no alert and no mail, however late it is heard of', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const location = await plant.addLocation('Tank', { allowedFrom: '06:00', allowedTo: '15:00' });
  const { lead, seen, forUserId } = await ledCrew(plant, { location, gasTestRequired: true });
  const checkIns = [
    await lead.checkInRequest(seen, { seen, queued }),
    await lead.checkInRequest(seen, { seen, queued, forUserId }),
  ];
  await plant.setClock(at(61));
  const signOff = await lead.signatureRequest(seen, 'close', { seen, queued });
  await plant.wait(7 * HOUR);
  const hearers = [plant.safety, plant.issuer, plant.authority, lead, plant.performer];
  for (const person of hearers) await mailOf(person);

  const sends = [
    ...checkIns.map((checkIn) => () => lead.post('/checkins', checkIn)),
    ...checkIns.map((checkIn) => () => lead.checkOut(checkIn, { queued, at: at(60) })),
    () => lead.sendSignature(seen, signOff),
  ];
  for (const send of sends) {
    await send();
    await plant.wait(500);
    await plant.core.sendMail();
  }
  await plant.wait(10 * MINUTE);

  assert.deepEqual(await plant.alerts(), []);
  for (const person of hearers) {
    assert.doesNotMatch(await mailOf(person), /alert:|Urgent/, person.name);
    assert.deepEqual(await person.orders(), []);
  }
});

test('a queued check-out that came after the planned end leaves its alert, as ended at that time', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active();
  await plant.issuer.act('suspend', permit);
  await plant.setClock(at(60));

  await plant.performer.checkOut(permit.checkIns[0], { queued, at: at(25) });

  const [alert] = await plant.alerts();
  assert.deepEqual([alert.kind, alert.state, alert.endedAt], ['no_permit', 'open', at(25)]);
});

test('a visit that arrives three days late is refused, and kept with its own times as unconfirmed', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { performer, safety } = plant;
  const seen = await plant.accepted();
  const offline = await performer.checkInRequest(seen, { seen, queued, at: at(5) });
  await plant.wait(3 * DAY);
  await mailOf(safety);

  await refused(performer.post('/checkins', offline), 'bad_clock');
  await plant.wait(500);
  await performer.checkOut(offline, { queued, at: at(65) });
  await plant.wait(MINUTE);

  const [visit] = (await safety.read(seen)).checkIns;
  assert.deepEqual([visit.inAt, visit.outAt, visit.timeUnconfirmed], [at(5), at(65), true]);
  assert.deepEqual(await plant.alerts(), []);
  assert.doesNotMatch(await mailOf(safety), /alert:/);
});

test('a try that was too early raises nothing, though the permit is cancelled before it is heard of', async (t) => {
  const plant = await openPlant(t);
  const seen = await plant.accepted({ plannedStart: at(60) });
  const tried = await plant.performer.checkInRequest(seen, { seen });
  await plant.wait(20 * MINUTE);
  await plant.issuer.act('cancel', seen);
  await plant.wait(20 * MINUTE);

  await plant.performer.post('/checkin-attempts', tried);

  assert.deepEqual(await plant.alerts(), []);
});

for (const knew of [true, false]) {
  test(`a check-in during a company's suspension stays refused after it, from a phone that ${knew ? 'knew' : "didn't know"}`, async (t) => {
    const { plant, mailOf } = await openMailingPlant(t);
    const { id, worker } = await plant.addContractor('Alder');
    const before = await plant.accepted({ crew: [worker] });
    await plant.wait(10 * MINUTE);
    await plant.admin.patch(`/companies/${id}`, { status: 'suspended' });
    assert.match((await worker.orders()).join(), /Do not start/);
    assert.match(await mailOf(worker), /Urgent: Do not start/);
    await plant.wait(10 * MINUTE);
    const offline = await worker.checkInRequest(before, { seen: knew ? undefined : before, queued });
    await plant.wait(10 * MINUTE);
    await plant.admin.patch(`/companies/${id}`, { status: 'approved' });
    await plant.wait(10 * MINUTE);

    await refused(worker.post('/checkins', offline), knew ? 'not_eligible' : 'permit_changed');

    assert.deepEqual(await visitsOn(plant, before), [[at(20), null, 'unauthorised']]);
    assert.deepEqual(await plant.liveAlerts(), ['critical no_permit']);
  });
}

const OBSTACLES = {
  async not_eligible({ safety, performer }) {
    await safety.post(`/users/${performer.id}/bar`, { reason: 'No helmet.' });
    return () => safety.post(`/users/${performer.id}/unbar`);
  },
  async gas_test({ authority, location }) {
    await authority.testGasAt(location, { co: 90 });
    return () => authority.testGasAt(location);
  },
  async not_workable({ issuer }, permit) {
    await issuer.act('stop-work', permit);
    return () => issuer.act('resume', permit);
  },
  async conflict(plant) {
    const mate = await plant.addPerformer('Mina Mate');
    await plant.block(plant.type, plant.type);
    const other = await plant.active({ crew: [mate] });
    return () => mate.sign(other, 'close');
  },
};

for (const [code, raise] of Object.entries(OBSTACLES)) {
  test(`a queued check-in is judged by what stood at its own time: ${code}`, async (t) => {
    const plant = await openPlant(t);
    const { performer } = plant;
    const permit = await plant.accepted();
    await plant.setClock(at(10));
    const lift = await raise(plant, permit);
    await plant.setClock(at(20));
    const during = await performer.checkInRequest(permit, { queued });
    await plant.setClock(at(30));
    await lift();
    await plant.setClock(at(40));
    const after = await performer.checkInRequest(permit, { queued });
    await plant.setClock(at(50));

    await refused(performer.post('/checkins', during), code);
    assert.equal(await refusalOf(performer.post('/checkins', after)), null);
  });
}

test('a gas test that failed after a queued check-in refuses it, even once another has passed', async (t) => {
  const plant = await openPlant(t);
  const seen = await plant.accepted();
  const offline = await plant.performer.checkInRequest(seen, { seen, queued });
  for (const co of [90, 0]) {
    await plant.wait(10 * MINUTE);
    await plant.authority.testGas(seen, { co });
  }

  await refused(plant.performer.post('/checkins', offline), 'gas_test');
});

test('a proper check-in after a resume ends the refusal, and the unauthorised stretch stays on record', async (t) => {
  const plant = await openPlant(t);
  const { performer, issuer } = plant;
  const { lead, seen } = await ledCrew(plant);
  await lead.checkOut(await lead.checkIn(seen));
  await issuer.act('suspend', seen);
  await plant.setClock(at(5));
  await refused(performer.checkIn(seen, { seen, queued }), 'permit_changed');
  await plant.setClock(at(20));
  await issuer.act('resume', seen);
  assert.deepEqual(await plant.liveAlerts(), ['critical no_permit']);
  await plant.setClock(at(25));

  await performer.checkIn(seen);

  assert.deepEqual((await visitsOn(plant, seen)).slice(1), [
    [at(5), at(25), 'unauthorised'],
    [at(25), null],
  ]);
  assert.deepEqual(await plant.liveAlerts(), []);
  assert.deepEqual(await performer.orders(), []);
  const [person] = (await plant.safety.get('/muster')).people;
  assert.deepEqual([person.unauthorised, person.mustLeave], [false, undefined]);
});
