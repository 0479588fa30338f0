import { rollCallOf } from '@work-permit/rules';
import { selectBusyRows } from '../src/redux/boardSlice';
import { isStuck } from '../src/redux/queueSlice';
import { goOffline, launchApp, reconnect, startShift } from './support/app';
import { phone } from './support/phone';
import plantForTests from './support/plant';
import startServer from './support/server';

const plant = plantForTests();

const kinds = (items) => items.map(({ kind }) => kind);
const fieldWrites = () => plant.network.delivered.filter((url) => /signatures|checkins|checkouts/.test(url));

async function threeItemsQueued() {
  const shift = await startShift(plant);
  const { app, permit } = shift;
  await goOffline(app, plant.network);
  const outcomes = [await app.sign(permit, 'accept'), await app.checkIn(permit), await app.checkOut(permit)];
  expect(outcomes).toEqual(['queued', 'queued', 'queued']);
  return shift;
}

async function expectSentOnceInOrder({ id }) {
  expect(fieldWrites()).toEqual([`/permits/${id}/signatures`, '/checkins', '/checkouts']);
  expect((await plant.office.read({ id })).checkIns).toMatchObject([
    { unauthorised: false, outAt: expect.any(String) },
  ]);
}

test('what is queued shows as queued, starts nothing, and drains in order on reconnection', async () => {
  const { app, permit } = await threeItemsQueued();
  expect(app.state().session.online).toBe(false);
  expect(app.shown(permit)).toMatchObject({
    state: 'approved',
    checkIns: [{ unconfirmed: true, outUnconfirmed: true }],
  });

  await reconnect(app, plant.network);

  expect(app.waiting()).toEqual([]);
  await expectSentOnceInOrder(permit);
});

test('the queue, the board and the permit survive a restart with no connection', async () => {
  const { permit } = await threeItemsQueued();

  const restarted = await launchApp();
  expect(kinds(restarted.waiting())).toEqual(['signature', 'check_in', 'check_out']);
  expect(restarted.state().board.idle).toContainEqual(expect.objectContaining({ id: permit.locationId }));
  expect(restarted.shown(permit).number).toBe(permit.number);

  await reconnect(restarted, plant.network);
  await expectSentOnceInOrder(permit);
});

test('a 500 and then a Wi-Fi login page leave the item queued', async () => {
  const { app, permit } = await startShift(plant);
  await plant.office.failNextCall(500);
  expect(await app.sign(permit, 'accept')).toBe('queued');

  plant.network.posts = 'loginPage';
  await app.sync();
  expect(kinds(app.waiting())).toEqual(['signature']);

  plant.network.posts = null;
  await app.sync();
  expect(app.state().queue).toEqual([]);
  expect((await plant.office.read(permit)).signatures).toHaveLength(3);
});

test('a 429 leaves the item queued', async () => {
  const { app, permit } = await startShift(plant);
  await plant.office.failNextCall(429);
  expect(await app.sign(permit, 'accept')).toBe('queued');
});

test('a check-in whose replies are lost is stored once', async () => {
  const { app, permit } = await startShift(plant);
  await app.sign(permit, 'accept');
  plant.network.posts = 'losesReplies';
  expect(await app.checkIn(permit)).toBe('queued');
  for (let i = 0; i < 8; i++) await app.sync();

  plant.network.posts = null;
  await app.sync();

  expect(app.state().queue).toEqual([]);
  expect(app.shown(permit).checkIns).toHaveLength(1);
  expect(await plant.office.read(permit)).toMatchObject({ checkIns: [{ unauthorised: false }], alerts: [] });
});

test('a refused item is shown until dismissed, and does not block the next', async () => {
  const { office, network } = plant;
  const { app, worker, permit: cancelled } = await startShift(plant);
  const other = await office.approvedPermit([worker]);
  await app.sync();
  await app.sign(other, 'accept');
  await goOffline(app, network);
  await app.sign(cancelled, 'accept');
  await app.checkIn(other);
  await office.issuer.post(`/permits/${cancelled.id}/cancel`, { reason: 'The pump is needed.' });

  await reconnect(app, network);

  expect((await office.read(other)).state).toBe('active');
  const restarted = await launchApp();
  expect(restarted.refused()).toMatchObject([
    { permitId: cancelled.id, refusal: { code: 'permit_changed' } },
  ]);
  await restarted.dismiss(restarted.refused()[0]);
  expect((await launchApp()).state().queue).toEqual([]);
});

test('whoever checked in on a permit that changed meanwhile is told, and can still check out', async () => {
  const { office, network } = plant;
  const { app, permit } = await startShift(plant);
  await goOffline(app, network);
  await app.sign(permit, 'accept');
  await app.checkIn(permit);
  await office.issuer.post(`/permits/${permit.id}/new-version`, { reason: 'The line is still live.' });
  await office.issuer.post(`/permits/${permit.id}/submit`);

  await reconnect(app, network);

  expect(app.refused().map(({ refusal }) => refusal.code)).toEqual(['permit_changed', 'permit_changed']);
  expect(app.refused()[0]).toMatchObject({
    kind: 'signature',
    version: 1,
    refusal: { message: expect.stringMatching(/has changed/) },
  });
  expect(app.shown(permit).checkIns).toMatchObject([{ unauthorised: true, outAt: null }]);
  expect(await app.checkOut(permit)).toBe('confirmed');
});

test('a queued sign-off stops a later check-in, as the server would', async () => {
  const { app, permit } = await startShift(plant);
  await goOffline(app, plant.network);
  await app.sign(permit, 'accept');
  await app.checkIn(permit);
  await app.sign(permit, 'close', { declared: { note: 'Seal replaced.' } });
  await expect(app.checkIn(permit)).rejects.toMatchObject({ code: 'not_workable' });

  await reconnect(app, plant.network);

  expect(await plant.office.read(permit)).toMatchObject({
    state: 'handback',
    checkIns: [{ outAt: expect.any(String) }],
  });
});

test('on a shared phone, one person’s queue is neither sent, lost nor shown by the next', async () => {
  const { office, network } = plant;
  const { app, worker, permit } = await threeItemsQueued();
  await app.signOut();
  expect(
    [...phone.storage.keys()].filter((key) => key.startsWith('cache/') && key.includes(worker.id)),
  ).toEqual([]);

  network.condition = 'up';
  await app.signIn(network, await office.hire('Nguyễn Thị Huệ'));
  expect(app.state()).toMatchObject({ queue: [], session: { inbox: { work: [] } } });
  expect([app.state().permits, app.state().session.keys]).toEqual([{}, {}]);
  expect(fieldWrites()).toEqual([]);

  await app.signOut();
  await app.signIn(network, worker);
  await expectSentOnceInOrder(permit);
});

test('when the session ends with three items queued, all go once and in order after sign-in', async () => {
  const { app, worker, permit } = await threeItemsQueued();
  const { items: sessions } = await worker.get('/me/sessions');
  await worker.post(`/me/sessions/${sessions.find(({ current }) => !current).id}/revoke`);

  await reconnect(app, plant.network);
  expect(app.stage()).toBe('signed_out');
  expect(app.state().session.ended).toMatchObject({ reason: 'expired', queued: 3 });

  await app.signIn(plant.network, worker);
  await expectSentOnceInOrder(permit);
});

test('another plant at the same address leads to sign-in, and is sent nothing', async () => {
  const { app } = await threeItemsQueued();
  const restartedDemo = await startServer();
  plant.network.serverUrl = restartedDemo.url;

  await reconnect(app, plant.network).finally(restartedDemo.stop);

  expect(app.state().session).toMatchObject({ user: null, ended: { reason: 'plant_replaced' } });
  expect(fieldWrites()).toEqual([]);
});

test('what cannot be stored is not called queued', async () => {
  const { app, permit } = await startShift(plant);
  await goOffline(app, plant.network);
  phone.storageFull = true;
  await expect(app.sign(permit, 'accept')).rejects.toMatchObject({ code: 'storage_full' });
  expect(app.waiting()).toEqual([]);
});

test('an item that always gets a 500 is stuck, and check-outs pass it at once', async () => {
  const { app, permit } = await startShift(plant);
  await app.sign(permit, 'accept');
  await app.checkIn(permit);
  await goOffline(app, plant.network);
  await app.stopWork(permit, 'A smell of gas.');
  await app.checkOut(permit);
  Object.assign(plant.network, {
    failingPath: `/permits/${permit.id}/stop-work`,
    plantId: app.state().session.plant.id,
  });

  await reconnect(app, plant.network);
  expect((await plant.office.read(permit)).checkIns).toMatchObject([{ outAt: expect.any(String) }]);
  await app.sync();
  await app.sync();
  expect((await launchApp()).waiting().map(isStuck)).toEqual([true]);

  plant.network.failingPath = null;
  await app.sync();
  expect(app.waiting()).toEqual([]);
  expect((await plant.office.read(permit)).state).toBe('suspended');
});

test('a check-out that overtakes its stuck check-in still ends it', async () => {
  const { app, permit } = await threeItemsQueued();
  Object.assign(plant.network, { failingPath: '/checkins', plantId: app.state().session.plant.id });
  await reconnect(app, plant.network);
  expect(kinds(app.waiting())).toEqual(['check_in']);

  plant.network.failingPath = null;
  await app.sync();

  expect(app.state().queue).toEqual([]);
  expect((await plant.office.read(permit)).checkIns).toMatchObject([
    { unauthorised: false, outAt: expect.any(String) },
  ]);
});

test('a stop that is made offline does not void the sign-off behind it', async () => {
  const { app, permit } = await startShift(plant);
  await app.sign(permit, 'accept');
  await goOffline(app, plant.network);
  await app.checkIn(permit);
  expect(await app.stopWork(permit, 'The scaffold sways.')).toBe('queued');
  await app.sign(permit, 'close', { declared: { note: 'Left as found.' } });

  await reconnect(app, plant.network);

  expect(app.state().queue).toEqual([]);
  expect((await plant.office.read(permit)).state).toBe('handback');
});

test('the refusal of a check-in goes once its person has checked in properly', async () => {
  const { app, permit, worker } = await startShift(plant);
  await app.sign(permit, 'accept');
  await goOffline(app, plant.network);
  await app.checkIn(permit);
  await worker.post(`/permits/${permit.id}/stop-work`, { reason: 'Wait for the crane.' });
  await reconnect(app, plant.network);
  expect(app.refused()).toMatchObject([{ mayBeInside: true }]);

  await plant.office.issuer.post(`/permits/${permit.id}/resume`);
  await app.sync();
  await app.checkIn(permit);
  await app.sync();

  expect(app.state().queue).toEqual([]);
  expect((await plant.office.read(permit)).checkIns.map(({ unauthorised }) => unauthorised)).toEqual([
    true,
    false,
  ]);
});

test('a queued check-in shows on this device’s own board and roll call', async () => {
  const { app, permit, worker } = await startShift(plant);
  await app.sign(permit, 'accept');
  await goOffline(app, plant.network);

  await app.checkIn(permit);

  const here = rollCallOf(selectBusyRows(app.state())).filter(({ permitId }) => permitId === permit.id);
  expect(here).toMatchObject([{ userId: worker.id, locationId: permit.locationId }]);
});
