import assert from 'node:assert/strict';
import { test } from 'node:test';
import { iso, MINUTE, openPlant, refusalOf, START } from './support/index.js';

const typesIn = (events) => events.map(({ type }) => type);

test("a permit's history holds every one of its events, in order", async (t) => {
  const plant = await openPlant(t);
  const { issuer, performer, safety } = plant;
  const permit = await plant.active();
  await safety.testGas(permit);
  await refusalOf(performer.checkIn(permit, { mocked: true }));
  await plant.wait(6 * MINUTE);
  const [alert] = await plant.alerts();
  await safety.post(`/alerts/${alert.id}/ack`, { note: 'Rang the crew.' });
  await safety.post(`/alerts/${alert.id}/resolve`);
  await issuer.checkOut(permit.checkIns[0], { reason: 'Left for lunch.' });

  const { history } = await issuer.read(permit);

  const stored = (await plant.rowsOf('events')).filter(({ permitId }) => permitId === permit.id);
  assert.deepEqual(typesIn(history), typesIn(stored.sort((a, b) => a.seq - b.seq)));
  const [raised, resent, acknowledged, resolved, ended] = history.slice(-5);
  assert.deepEqual(
    [raised.message, resent.type, acknowledged.note, resolved.byName],
    [alert.message, 'alert.resent', 'Rang the crew.', safety.name],
  );
  assert.deepEqual(
    [ended.subjectId, ended.byName, ended.reason],
    [permit.checkIns[0].id, issuer.name, 'Left for lunch.'],
  );
});

test("a contractor's history shows its own alerts, and a stranger's visit without the name", async (t) => {
  const plant = await openPlant(t);
  const [own, other] = [await plant.addContractor('Alpha'), await plant.addContractor('Beta')];
  const permit = await plant.active({ crew: [own.worker] });
  await refusalOf(own.worker.checkIn(permit, { metresAway: 400 }));
  await refusalOf(other.worker.checkIn(permit, { seen: permit, queued: true }));

  const { history } = await own.supervisor.read(permit);

  const visits = history.filter(({ kind }) => kind === 'check_in');
  assert.deepEqual(
    visits.map(({ byName, unauthorised }) => [byName, unauthorised]),
    [
      ['Alpha Worker', false],
      [null, true],
    ],
  );
  assert.deepEqual(typesIn(history.filter(({ kind }) => kind === 'alert')), ['alert.raised']);
  assert.doesNotMatch(JSON.stringify(history), /Beta/);
  assert.match(JSON.stringify((await plant.safety.read(permit)).history), /Beta Worker/);
});

test('what waited in a queue shows when it happened, as well as when it arrived', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.accepted();
  const request = await plant.performer.checkInRequest(permit, { queued: true });
  await plant.wait(40 * MINUTE);
  await plant.performer.post('/checkins', request);

  const { doneAt, at } = (await plant.issuer.read(permit)).history.find(({ kind }) => kind === 'check_in');

  assert.deepEqual([doneAt, at], [START, iso(START, 40 * MINUTE)]);
});
