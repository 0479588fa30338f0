import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, idsOf, openPlant, refused } from './support/index.js';

test("after midnight the board gives the date of an alert's time", async (t) => {
  const plant = await openPlant(t);
  await plant.active();
  await plant.wait(5 * HOUR);
  await plant.safety.post(`/alerts/${(await plant.alerts())[0].id}/ack`, { note: 'Seen.' });

  await plant.wait(DAY);

  const [{ message }] = (await plant.safety.boardRow(plant.location)).alerts;
  assert.match(message, /at 14:00 on 2027-06-14/);
});

test('the board keeps alerts of one instant in one order', async (t) => {
  const plant = await openPlant(t);
  for (const name of ['Ann', 'Ben', 'Cyd', 'Dov', 'Eve', 'Fay'])
    await plant.active({ crew: [await plant.addPerformer(name)] });
  await plant.wait(5 * HOUR);

  const ids = idsOf((await plant.safety.boardRow(plant.location)).alerts);

  assert.equal(ids.length, 6);
  assert.deepEqual(ids, ids.toSorted());
});

test('a contractor hears of a failed gas test on a permit that was first issued to another company', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority } = plant;
  const { id: companyId, worker, supervisor } = await plant.addContractor('Alpha');
  const permit = await plant.approved();
  await authority.testGas(permit, { lel: 60 });
  await issuer.act('new-version', permit);
  await issuer.edit(permit, { companyId, performerIds: [worker.id] });
  await plant.approve(await issuer.act('submit', permit));
  await authority.testGas(permit);
  await worker.startWork(permit);

  await authority.testGas(permit, { lel: 60 });

  for (const person of [worker, supervisor]) {
    const live = (await person.inbox()).alerts.filter(({ endedAt }) => !endedAt);
    assert.match(live[0]?.message ?? 'Nothing', /gas test at Pump house failed/);
  }
});

test('someone who went in on a lapsed permit hears of the blocked work that has begun beside them', async (t) => {
  const plant = await openPlant(t);
  const { safety, performer, type } = plant;
  await safety.post('/conflict-rules', { typeIds: [type.id, type.id], level: 'block' });
  const lapsed = await plant.accepted();
  await plant.wait(5 * HOUR);
  await plant.active({ crew: [await plant.addPerformer('Mina Mate')] });

  await refused(performer.checkIn(lapsed, { queued: true }), 'lapsed');

  assert.ok((await performer.inbox()).alerts.some(({ kind }) => kind === 'conflict'));
});
