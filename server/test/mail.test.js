import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { DAY, HOUR, iso, MINUTE, openPlant, refused, START } from './support/index.js';
import { openMailingPlant } from './support/postOffice.js';

test('whoever a permit waits for is told, with a link, and nobody else is', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);

  const permit = await plant.submitted();
  const letter = await mailOf(plant.authority);
  assert.match(letter, /^Waiting for your signature: PTW-2027-0001/);
  assert.ok(letter.includes(`https://permits.example.com/app/permits/${permit.id}`));
  assert.equal((await mailOf(plant.performer)) + (await mailOf(plant.safety)), '');

  await plant.approve(permit);
  assert.match(await mailOf(plant.performer), /^Waiting for your acceptance/);
});

test('mail outlasts a dead mail server and a restart, and then arrives once, as one message', async (t) => {
  const { plant, office } = await openMailingPlant(t, { lasting: true });
  await office.stop();

  const permits = [await plant.active(), await plant.submitted(), await plant.submitted()];
  await plant.wait(5 * HOUR);
  await plant.core.sendMail();
  await plant.app.close();
  assert.match(plant.takeFaults().join('\n'), /^Mail was not sent: connect ECONNREFUSED/);
  await office.start();
  await plant.restart({ downFor: MINUTE });
  await plant.core.sendMail();

  const [message, ...others] = office.take(plant.authority);
  assert.deepEqual(others, []);
  assert.equal(message.subject, 'Critical alert: overtime at Pump house (and 3 more)');
  for (const { number } of permits) assert.ok(message.text.includes(`signature: ${number}`));
  assert.deepEqual(await plant.rowsOf('outbox'), []);
});

test('what has ended while the mail server was down says so, and comes last', async (t) => {
  const { plant, office, mailOf } = await openMailingPlant(t);
  const { authority, safety, issuer } = plant;
  await office.stop();
  const permit = await plant.active();
  await authority.testGas(permit, { h2s: 50 });
  await authority.testGas(permit);
  await issuer.act('resume', permit);
  await safety.post(`/alerts/${(await plant.alerts())[0].id}/resolve`);
  await issuer.act('cancel', await plant.submitted());
  await plant.core.sendMail();
  await office.start();
  await plant.wait(MINUTE);
  assert.match(plant.takeFaults()[0], /^Mail was not sent/);

  assert.match(
    await mailOf(plant.performer),
    /^PTW-2027-0001 at Pump house is resumed.*\[Ended [^\]]+\] Urgent: Stop work/s,
  );
  const authoritys = await mailOf(authority);
  assert.match(authoritys, /\[Ended [^\]]+\] Critical alert: gas test/);
  assert.match(authoritys, /\[Ended [^\]]+\] Waiting for your signature: PTW-2027-0002/);
});

test('a suspension reaches the whole crew by mail, inside or not, with its subject whole', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const atLunch = await plant.addPerformer('Luna Lunch');
  const permit = await plant.accepted({
    crew: [plant.performer, atLunch],
    location: await plant.addLocation('Tank No. 3'),
  });
  await plant.performer.checkIn(permit);
  for (const person of [plant.performer, atLunch]) await mailOf(person);

  await plant.safety.act('suspend', permit, 'A leak.');

  assert.match(await mailOf(plant.performer), /^Urgent: Stop work, leave Tank No. 3 and check out/);
  assert.match(await mailOf(atLunch), /^PTW-2027-0001 at Tank No. 3 is suspended. Reason: A leak./);
});

test('a mail server that never answers holds up no work', async (t) => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const plant = await openPlant(t, { smtpUrl: `smtp://127.0.0.1:${silent.address().port}` });
  const called = once(silent, 'connection');
  const permit = await plant.submitted();
  const round = plant.core.sendMail();
  const [line] = await called;
  silent.close();

  assert.equal((await plant.approve(permit)).state, 'approved');
  assert.deepEqual(plant.takeFaults(), []);

  line.destroy();
  await round;
  await plant.app.close();
  assert.match(plant.takeFaults()[0], /^Mail was not sent/);
});

test('an unknown address is given up, a full mailbox is tried again, and neither holds up others', async (t) => {
  const { plant, office, mailOf } = await openMailingPlant(t);
  const permit = await plant.accepted();
  await plant.core.sendMail();
  office.refusals.set(plant.issuer.email, 550).set(plant.authority.email, 452);

  await refused(plant.performer.checkIn(permit, { metresAway: 400 }), 'too_far');
  assert.match(await mailOf(plant.safety), /geofence/);
  assert.equal(plant.takeFaults().length, 2);

  office.refusals.clear();
  await plant.wait(MINUTE);
  assert.match(await mailOf(plant.authority), /geofence/);
  assert.doesNotMatch(await mailOf(plant.issuer), /geofence/);
});

test('a critical alert is sent again every five minutes until someone acknowledges it', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  await plant.active();
  await plant.wait(5 * HOUR);
  assert.match(await mailOf(plant.safety), /^Critical alert: overtime/);

  for (let resent = 0; resent < 2; resent++) {
    await plant.wait(5 * MINUTE - 1000);
    assert.equal(await mailOf(plant.safety), '');
    await plant.wait(1000);
    assert.match(await mailOf(plant.safety), /^Still not acknowledged: overtime at Pump house\n/);
  }

  const [alert] = await plant.alerts();
  await plant.issuer.post(`/alerts/${alert.id}/ack`, { note: 'On my way.' });
  await plant.wait(HOUR);
  assert.equal(await mailOf(plant.safety), '');
});

test('the crew is warned once, fifteen minutes before the planned end', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const { plannedEnd } = await plant.active();
  await mailOf(plant.performer);

  await plant.setClock(iso(plannedEnd, -15 * MINUTE - 1000));
  assert.equal(await mailOf(plant.performer), '');
  await plant.wait(1000);
  assert.match(await mailOf(plant.performer), /^Urgent: PTW-2027-0001 at Pump house ends at .*14:00/);
  assert.match(await plant.performer.notices(), /ends at .*14:00/);
  await plant.wait(10 * MINUTE);
  assert.equal(await mailOf(plant.performer), '');
});

test('each morning brings one note of what expires, and a supervisor reads only of their own', async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const [alder, birch] = [
    await plant.addContractor('Alder'),
    await plant.addContractor('Birch', { contractUntil: '2027-06-20' }),
  ];
  await plant.qualify(alder.worker, 'welding', '2027-07-15');
  await plant.qualify(birch.worker, 'rigging', '2027-06-15');
  await plant.qualify(plant.performer, 'first aid', '2027-07-16');

  await plant.setClock(iso(START, DAY - 4 * HOUR - MINUTE));
  assert.equal(await mailOf(plant.safety), '');
  await plant.wait(MINUTE);
  assert.match(
    await mailOf(plant.safety),
    /^Expiring within 30 days: 3\n.*\n2027-06-20 {2}Birch: contract\n2027-06-15 {2}Birch Worker: rigging\n2027-07-15 {2}Alder Worker: welding\n\n/,
  );
  const supervisors = await mailOf(alder.supervisor);
  assert.match(supervisors, /Alder Worker: welding/);
  assert.doesNotMatch(supervisors, /Birch/);
  assert.equal(await mailOf(plant.issuer), '');

  await plant.wait(12 * HOUR);
  assert.equal(await mailOf(plant.safety), '');
});

test("a contractor's mail names no other company, even where their crews share a place", async (t) => {
  const { plant, mailOf } = await openMailingPlant(t);
  const [alder, birch] = [await plant.addContractor('Alder'), await plant.addContractor('Birch')];
  const location = await plant.addLocation('Tank', { maxPersons: 1 });
  await plant.active({ location, crew: [alder.worker] });
  const birchPermit = await plant.active({ location, crew: [birch.worker] });

  await plant.authority.testGas(birchPermit, { h2s: 50, instrument: "Birch's meter" });
  await plant.safety.post(`/areas/${location.areaId}/stop`, { reason: 'Birch cut a line.' });
  await plant.wait(5 * HOUR);
  await plant.wait(5 * MINUTE);

  assert.match(await mailOf(plant.safety), /Alder Worker and Birch Worker|Birch Worker and Alder Worker/);
  for (const person of [alder.supervisor, alder.worker]) {
    const mail = await mailOf(person);
    assert.match(mail, /overtime/);
    assert.doesNotMatch(mail, new RegExp(`Birch|${birchPermit.number}`));
  }
});
