import { HOUR } from '@work-permit/rules';
import { goOffline, launchApp, reconnect, startShift } from './support/app';
import plantForTests from './support/plant';

const plant = plantForTests();

async function offlineWithSomeoneInside() {
  const { app, worker, permit } = await startShift(plant);
  await app.sign(permit, 'accept');
  await app.checkIn(permit);
  const entry = async () =>
    (await worker.get('/muster')).people.find(({ userId }) => userId === app.state().session.user.id);
  const { checkInId } = await entry();
  await goOffline(app, plant.network);
  return { app, checkInId, entry };
}

test('a tick made offline outlasts a restart, and is sent with no screen open', async () => {
  const { app, checkInId, entry } = await offlineWithSomeoneInside();
  app.tick(checkInId);

  const restarted = await launchApp();
  await reconnect(restarted, plant.network);

  expect((await entry()).countedAt).toBeTruthy();
  expect(restarted.state().ticks).toEqual({});
});

test('a tick from hours ago is dropped, since its person may have gone back in', async () => {
  const { app, checkInId, entry } = await offlineWithSomeoneInside();
  app.tick(checkInId, app.now() - 3 * HOUR);

  await reconnect(app, plant.network);

  expect((await entry()).countedAt).toBeNull();
  expect(app.state().ticks).toEqual({});
});
