import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, iso, MINUTE, openPlant, refused, START } from './support/index.js';
import { scrawl } from './support/signing.js';

const queued = true;

test('a check-in whose reply was lost is sent eight more times, and stays one check-in', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const permit = await plant.accepted({ location: await plant.addLocation('Tank', { maxPersons: 1 }) });
  const request = await performer.checkInRequest(permit);
  const resend = () => performer.post('/checkins', { ...request, queued });

  const first = await performer.post('/checkins', request);
  const answers = await Promise.all([resend(), resend()]);
  await performer.checkOut(first);
  while (answers.length < 8) answers.push(await resend());

  assert.deepEqual(answers, Array(8).fill(first));
  assert.equal((await performer.read(permit)).checkIns.length, 1);
  assert.deepEqual(await plant.inside(permit), []);
  assert.deepEqual(await plant.alerts(), []);
});

test('a signature that is sent again gets its first answer, though the permit has moved on', async (t) => {
  const plant = await openPlant(t, { lasting: true });
  const { issuer } = plant;
  const permit = await plant.submitted();
  const request = await issuer.signatureRequest(permit, 'issue');
  const [first, twin] = await Promise.all([1, 2].map(() => issuer.sendSignature(permit, request)));
  await issuer.act('cancel', permit);
  await plant.restart();

  assert.deepEqual(twin, first);
  assert.deepEqual(await issuer.sendSignature(permit, { ...request, queued }), first);
  assert.equal((await issuer.read(permit)).signatures.length, 1);
});

test('an id that comes again with other strokes, from someone else or for something else is refused', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority, performer } = plant;
  const permit = await plant.submitted();
  const request = await issuer.signatureRequest(permit, 'issue');
  const { id } = await issuer.sendSignature(permit, request);

  await refused(issuer.sign(permit, 'issue', { id, strokes: scrawl(40) }), 'id_reused');
  await refused(authority.sendSignature(permit, request), 'id_reused');
  await refused(issuer.sendSignature(await plant.submitted(), request), 'id_reused');
  await refused(performer.checkIn(permit, { id }), 'id_reused');

  assert.deepEqual((await issuer.read(permit)).signatures[0].strokes, request.strokes);
});

test('a refusal that is sent again gets the same refusal, and counts once', async (t) => {
  const plant = await openPlant(t);
  const request = await plant.performer.checkInRequest(await plant.accepted(), { metresAway: 400 });

  for (let sent = 0; sent < 3; sent++) await refused(plant.performer.post('/checkins', request), 'too_far');

  assert.equal((await plant.alerts('geofence'))[0].count, 1);
});

test("neither the last approval nor a colleague's check-in voids a queued action", async (t) => {
  const plant = await openPlant(t);
  const mate = await plant.addPerformer('Mina Mate');
  const pending = await plant.submitted({ crew: [plant.performer, mate] });
  await plant.performer.startWork(await plant.approve(pending));

  await mate.sign(pending, 'accept', { seen: pending, queued });
  await mate.checkIn(pending, { seen: pending, queued });

  assert.deepEqual(await plant.inside(pending), ['Mina Mate', 'Pavel Performer']);
});

test('a suspension voids a queued check-in and sign-off even after the resume, but no check-out', async (t) => {
  const plant = await openPlant(t);
  const { issuer, performer } = plant;
  const seen = await plant.active();
  await issuer.act('suspend', seen);
  await issuer.act('resume', seen);

  await refused(performer.checkIn(seen, { seen, queued }), 'permit_changed');
  await refused(performer.sign(seen, 'close', { seen, queued }), 'permit_changed');
  await performer.checkOut(seen.checkIns[0], { queued });

  assert.deepEqual(await plant.inside(seen), []);
});

test('version 1, signed offline, is refused once version 2 is submitted', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority } = plant;
  const seen = await plant.submitted();
  await issuer.act('new-version', seen);
  const { epoch } = await issuer.act('submit', seen);

  await refused(authority.sign(seen, 'area', { seen, queued }), 'permit_changed', /has changed/);
  await refused(authority.sign(seen, 'area', { seen: { ...seen, epoch }, queued }), 'permit_changed');

  assert.deepEqual((await issuer.read(seen)).signatures, []);
});

test("a colleague's sign-off does not void mine", async (t) => {
  const plant = await openPlant(t);
  const mate = await plant.addPerformer('Mina Mate');
  const seen = await plant.active({ crew: [plant.performer, mate] });
  await plant.wait(HOUR);
  await plant.performer.sign(seen, 'close');

  await mate.sign(seen, 'close', { seen, queued, signedAt: iso(START, 50 * MINUTE) });

  const { checkIns } = await mate.read(seen);
  assert.equal(checkIns.find(({ userId }) => userId === mate.id).outAt, iso(START, 50 * MINUTE));
});

test('a queued check-in is judged at its own time for the end and the hours, and both times are kept', async (t) => {
  const plant = await openPlant(t);
  const location = await plant.addLocation('Yard', { allowedFrom: '06:00', allowedTo: '12:00' });
  const permit = await plant.accepted({ location });
  await plant.wait(5 * HOUR);

  const { inAt, receivedAt } = await plant.performer.checkIn(permit, { queued, at: iso(START, HOUR) });

  assert.deepEqual([inAt, receivedAt], [iso(START, HOUR), iso(START, 5 * HOUR)]);
  assert.equal(await plant.stateOf(permit), 'active');
});

test('a queued check-in from before the start stays too early, and eligibility is judged now', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const permit = await plant.accepted({ plannedStart: iso(START, HOUR) });
  await plant.wait(3 * HOUR);
  await plant.safety.post(`/users/${performer.id}/bar`, { reason: 'No helmet.' });

  await refused(performer.checkIn(permit, { queued, at: iso(START, 30 * MINUTE) }), 'too_early');
  await refused(performer.checkIn(permit, { queued, at: iso(START, 2 * HOUR) }), 'not_eligible');
});

test('a queued time lies between the approval and now, give or take two minutes, and within a day', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const type = await plant.addType('Long job', { maxDurationHours: 72 });
  const permit = await plant.accepted({
    type,
    plannedStart: iso(START, -DAY),
    plannedEnd: iso(START, 2 * DAY),
  });
  const checkInAt = (ms) => performer.checkIn(permit, { queued, at: iso(START, ms) });

  for (const ms of [-2 * MINUTE - 1, 2 * MINUTE + 1, DAY, -Date.parse(START)]) {
    await refused(checkInAt(ms), 'bad_clock');
  }
  await checkInAt(-2 * MINUTE);
  assert.ok((await checkInAt(2 * MINUTE)).inAt <= START);

  await plant.wait(DAY + HOUR);
  await refused(checkInAt(HOUR - 1), 'bad_clock');
  await checkInAt(HOUR);
});

test('a queued approval is made after the submit, and counts if it was made before the end', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.submitted();
  await plant.wait(5 * HOUR);
  const signAt = (ms) => plant.issuer.sign(permit, 'issue', { queued, signedAt: iso(START, ms) });

  await refused(signAt(-3 * MINUTE), 'bad_clock');
  await refused(signAt(4 * HOUR), 'lapsed');
  const { at, receivedAt } = await signAt(HOUR);

  assert.deepEqual([at, receivedAt], [iso(START, HOUR), iso(START, 5 * HOUR)]);
});

test("a queued check-out's time is clamped between the check-in and now", async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const permit = await plant.accepted();
  const stayUntil = async (at) => {
    const checkIn = await performer.checkIn(permit);
    await plant.wait(HOUR);
    return (await performer.checkOut(checkIn, { queued, at })).outAt;
  };

  assert.equal(await stayUntil('1970-01-01T00:00:00Z'), START);
  assert.equal(await stayUntil(iso(START, DAY)), iso(START, 2 * HOUR));
  assert.equal(await stayUntil(iso(START, 2.5 * HOUR)), iso(START, 2.5 * HOUR));
});

test('of check-ins that arrive out of order, the one with the latest time is the open one', async (t) => {
  const plant = await openPlant(t);
  const earlier = await plant.accepted();
  const later = await plant.accepted({ location: await plant.addLocation('Dock') });
  await plant.wait(HOUR);
  await plant.performer.checkIn(later);

  const { outAt } = await plant.performer.checkIn(earlier, { queued, at: iso(START, MINUTE) });

  assert.equal(outAt, iso(START, HOUR));
  assert.deepEqual(await plant.inside(later), ['Pavel Performer']);
});

test('an attempt that the app refused offline raises its alert, and puts nobody inside', async (t) => {
  const plant = await openPlant(t);
  const { performer } = plant;
  const permit = await plant.accepted();
  const report = await performer.checkInRequest(permit, { metresAway: 400, queued });

  for (let sent = 0; sent < 2; sent++) await performer.post('/checkin-attempts', report);
  await performer.post('/checkin-attempts', {
    ...(await performer.checkInRequest(permit)),
    id: randomUUID(),
  });

  const alerts = (await plant.alerts()).map(({ kind, count }) => [kind, count]);
  assert.deepEqual(alerts, [['geofence', 1]]);
  assert.deepEqual(await plant.inside(permit), []);
  assert.equal(await plant.stateOf(permit), 'approved');
});
