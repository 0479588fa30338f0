import { DAY, fromPlantTime, toPlantTime } from '@work-permit/rules';
import { goOffline, launchApp, reconnect } from './support/app';
import plantForTests from './support/plant';

const plant = plantForTests();

test('offline, hours of 22:00 to 06:00 admit at 23:30 and 05:59 plant time, and refuse at noon', async () => {
  const { office, network } = plant;
  const { utcOffsets } = await office.admin.get('/plant');
  const at = (days, time) =>
    fromPlantTime({ date: toPlantTime(Date.now() + days * DAY, utcOffsets).date, time }, utcOffsets);
  const place = { allowedFrom: '22:00', allowedTo: '06:00' };
  const worker = await office.hire('Nora Night');
  const permitFrom = (plannedStart, plannedEnd) =>
    office.approvedPermit([worker], { place, plannedStart, plannedEnd });
  const night = await permitFrom(at(1, '22:00'), at(2, '06:30'));
  const day = await permitFrom(at(2, '08:00'), at(2, '14:00'));
  const app = await launchApp();
  await app.signIn(network, worker);
  await app.enrol();
  await app.sign(night, 'accept');
  await app.sign(day, 'accept');

  async function tryAt(time, permit) {
    await office.setClock(time);
    await reconnect(app, network);
    await goOffline(app, network);
    return app.checkIn(permit).then(
      () => app.checkOut(permit),
      ({ code }) => code,
    );
  }

  expect(await tryAt(at(1, '23:30'), night)).toBe('queued');
  expect(await tryAt(at(2, '05:59'), night)).toBe('queued');
  expect(await tryAt(at(2, '12:00'), day)).toBe('outside_hours');
  expect((await office.read(night)).checkIns).toMatchObject([
    { unauthorised: false },
    { unauthorised: false },
  ]);
});
