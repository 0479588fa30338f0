import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, idsOf, openPlant, refused, START } from './support/index.js';

/** Polls as an open board does. `rows` is what that board then shows. */
function watchBoard(person) {
  const rows = new Map();
  let since;
  return async () => {
    const answer = await person.get('/board', since && { since });
    if (answer.full) rows.clear();
    for (const row of answer.locations) rows.set(row.id, row);
    for (const id of answer.removed) rows.delete(id);
    since = answer.cursor;
    return { ...answer, rows };
  };
}

test('the status is the first of alert, suspended, work active and idle, with names beside an alert', async (t) => {
  const plant = await openPlant(t);
  const row = () => plant.admin.boardRow(plant.location);
  await plant.approved();
  assert.equal((await row()).status, 'idle');

  const first = await plant.active();
  await plant.issuer.sign(first, 'close');
  assert.equal((await row()).status, 'work_active');
  const mate = await plant.addPerformer('Mina Mate');
  const second = await plant.issuer.act('suspend', await plant.active({ crew: [mate] }));
  assert.equal((await row()).status, 'suspended');
  await refused(mate.checkIn(second), 'not_workable');
  await plant.safety.post(`/alerts/${(await plant.alerts())[0].id}/ack`, { note: 'Seen.' });

  const { status, permits } = await row();
  const [{ userId, name, inAt }] = permits[0].people;
  assert.deepEqual([status, userId, name, inAt], ['alert', plant.performer.id, 'Pavel Performer', START]);
});

test('a poll brings only the rows that changed, and a cursor that cannot be served brings all', async (t) => {
  const plant = await openPlant(t);
  const dock = await plant.addLocation('Dock');
  const poll = watchBoard(plant.admin);
  assert.equal((await poll()).full, true);

  const quiet = await poll();
  assert.deepEqual(
    [quiet.full, quiet.locations, quiet.inbox, quiet.serverTime],
    [false, [], undefined, START],
  );
  await plant.active();
  assert.deepEqual(idsOf((await poll()).locations), [plant.location.id]);
  await plant.admin.patch(`/locations/${dock.id}`, { archived: true });
  assert.deepEqual((await poll()).removed, [dock.id]);

  for (const since of ['nonsense', `${quiet.cursor}999`]) {
    assert.equal((await plant.admin.get('/board', { since })).full, true);
  }
});

test('deltas add up to what a server that has just started shows', async (t) => {
  const plant = await openPlant(t, { lasting: true });
  const { admin, issuer, safety, performer, location } = plant;
  const tank = await plant.addLocation('Tank', { parentId: location.id });
  const poll = watchBoard(safety);
  const permit = await plant.accepted({ location: tank });

  for (const change of [
    () => performer.checkIn(permit),
    () => admin.patch(`/users/${performer.id}`, { name: 'Pavel Renamed', phone: '112' }),
    () => admin.patch(`/companies/${admin.companyId}`, { name: 'Renamed Chemicals' }),
    () => admin.patch(`/areas/${location.areaId}`, { name: 'Renamed area', musterPoint: 'Gate' }),
    () => admin.patch(`/locations/${location.id}`, { area: 'Utilities' }),
    () => plant.wait(5 * HOUR),
    () => issuer.sign(permit, 'close'),
  ]) {
    await poll();
    await change();
    const { rows } = await poll();
    await plant.restart();
    assert.deepEqual(rows, (await watchBoard(safety)()).rows);
  }
});

test('each person hears, on their next poll, what waits for them', async (t) => {
  const plant = await openPlant(t);
  const { authority, performer } = plant;
  const [authorityPoll, performerPoll] = [watchBoard(authority), watchBoard(performer)];
  await Promise.all([authorityPoll(), performerPoll()]);

  const permit = await plant.submitted();
  const { waiting, toSign } = (await authorityPoll()).inbox;
  assert.equal(waiting, 1);
  assert.deepEqual(toSign, [
    {
      permitId: permit.id,
      number: permit.number,
      version: 1,
      locationName: plant.location.name,
      action: 'sign_area',
    },
  ]);
  assert.equal((await authority.list('/permits', { view: 'waiting' }))[0].waitingFor, 'sign_area');

  await plant.approve(permit);
  assert.equal((await authorityPoll()).inbox.waiting, 0);
  const { work, notices } = (await performerPoll()).inbox;
  assert.deepEqual(idsOf(work), [permit.id]);
  assert.match(notices[0].message, /approved/);
  await performer.post('/notices/read');
  assert.deepEqual((await performerPoll()).inbox.notices, []);

  await performer.startWork(permit);
  await authorityPoll();
  await plant.wait(5 * HOUR);
  assert.equal((await authorityPoll()).inbox.alerts[0].kind, 'overtime');
});
