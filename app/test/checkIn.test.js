import { DAY, HOUR, MINUTE } from '@work-permit/rules';
import { goOffline, launchApp, reconnect, startShift } from './support/app';
import { FAR_AWAY, SITE } from './support/office';
import { phone } from './support/phone';
import plantForTests from './support/plant';

const CLEAN_AIR = { oxygen: 20.9, lel: 0, h2s: 0, co: 0, instrument: 'Meter 7' };

const plant = plantForTests();
const realNow = Date.now;

const setPhoneClock = (offsetMs) => jest.spyOn(Date, 'now').mockImplementation(() => realNow() + offsetMs);

async function accepted(timing) {
  const shift = await startShift(plant, timing);
  await shift.app.sign(shift.permit, 'accept');
  return shift;
}

test('checking in starts the work, and checking out needs no position', async () => {
  const { app, permit } = await accepted();
  expect(await app.checkIn(permit)).toBe('confirmed');
  expect(await plant.office.read(permit)).toMatchObject({ state: 'active', checkIns: [{ outAt: null }] });

  phone.locationAllowed = false;
  expect(await app.checkOut(permit)).toBe('confirmed');
  expect((await plant.office.read(permit)).checkIns).toMatchObject([{ outAt: expect.any(String) }]);
});

test('acceptance is asked for only once the distance has passed', async () => {
  const { app, permit } = await startShift(plant);
  phone.fix = FAR_AWAY;
  await expect(app.checkIn(permit)).rejects.toMatchObject({ code: 'too_far', details: { distanceM: 400 } });
  phone.fix = SITE;
  await expect(app.checkIn(permit)).rejects.toMatchObject({ code: 'not_accepted' });
});

test('online, an attempt from afar is sent, so that it raises an alert', async () => {
  const { app, permit } = await accepted();
  phone.fix = FAR_AWAY;
  await expect(app.checkIn(permit)).rejects.toThrow('400 m');
  expect(await plant.office.read(permit)).toMatchObject({ checkIns: [], alerts: [{ kind: 'geofence' }] });
});

test('offline, an attempt from afar is refused at once and reported later, for the alert alone', async () => {
  const { app, permit } = await accepted();
  await goOffline(app, plant.network);
  phone.fix = FAR_AWAY;
  await expect(app.checkIn(permit)).rejects.toMatchObject({ code: 'too_far' });
  expect(app.waiting()).toEqual([]);

  await reconnect(app, plant.network);

  expect(app.state().queue).toEqual([]);
  expect(await plant.office.read(permit)).toMatchObject({ checkIns: [], alerts: [{ kind: 'geofence' }] });
});

test('an attempt that gets no answer is held to the rules before it is called queued', async () => {
  const { app, permit } = await accepted();
  plant.network.condition = 'down';
  phone.fix = FAR_AWAY;
  await expect(app.checkIn(permit)).rejects.toMatchObject({ code: 'too_far' });
});

test('denied location blocks a check-in and says why', async () => {
  const { app, permit } = await accepted();
  phone.locationAllowed = false;
  await expect(app.checkIn(permit)).rejects.toThrow(/Location access is off.*Settings/);
  expect((await plant.office.read(permit)).checkIns).toEqual([]);
});

test.each([
  ['40 m away with an accuracy of 17 km', { lat: SITE.lat + 0.00036, lng: SITE.lng, accuracy: 17_000 }],
  ['at 0, 0 with no accuracy', { lat: 0, lng: 0, accuracy: null }],
  ['five minutes old', { ...SITE, ageMs: 5 * MINUTE }],
])('a fix %s is weak GPS, not a pass or an alert', async (_, fix) => {
  const { app, permit } = await accepted();
  phone.fix = fix;
  await expect(app.checkIn(permit)).rejects.toThrow('Weak GPS');
  expect(await plant.office.read(permit)).toMatchObject({ checkIns: [], alerts: [] });
});

test('a mocked position is passed on as such', async () => {
  const { app, permit } = await accepted();
  phone.fix = { ...SITE, mocked: true };
  await expect(app.checkIn(permit)).rejects.toMatchObject({ code: 'no_position' });
  expect((await plant.office.read(permit)).alerts).toMatchObject([
    { kind: 'geofence', severity: 'critical' },
  ]);
});

describe.each([
  ['1970', () => -realNow()],
  ['tomorrow', () => DAY],
])('with a phone clock that says %s', (_, offset) => {
  test('work cannot start early, online, offline or after a restart', async () => {
    setPhoneClock(offset());
    const { app, permit } = await accepted({ startsIn: HOUR });
    await expect(app.checkIn(permit)).rejects.toMatchObject({ code: 'too_early' });
    await goOffline(app, plant.network);
    await expect(app.checkIn(permit)).rejects.toMatchObject({ code: 'too_early' });
    await expect((await launchApp()).checkIn(permit)).rejects.toMatchObject({ code: 'too_early' });
  });

  test('a queued check-in carries the right time', async () => {
    setPhoneClock(offset());
    const { app, permit } = await accepted();
    await goOffline(app, plant.network);
    await app.checkIn(permit);
    await reconnect(app, plant.network);

    const [{ inAt, unauthorised }] = (await plant.office.read(permit)).checkIns;
    expect(unauthorised).toBe(false);
    expect(Math.abs(Date.parse(inAt) - realNow())).toBeLessThan(MINUTE);
  });
});

test('putting the clock back while offline does not turn time back', async () => {
  const { app } = await startShift(plant);
  await goOffline(app, plant.network);
  const before = app.now();
  setPhoneClock(-realNow());
  expect(app.now()).toBeGreaterThanOrEqual(before);
});

test('a clock that is moved while the app is in view and offline changes no time, also after a restart', async () => {
  const { app, permit } = await accepted();
  await goOffline(app, plant.network);
  setPhoneClock(HOUR);
  await app.checkIn(permit);
  await app.sync();

  const restarted = await launchApp();
  expect(Math.abs(restarted.now() - realNow())).toBeLessThan(MINUTE);
  await reconnect(restarted, plant.network);

  const [{ inAt, unauthorised }] = (await plant.office.read(permit)).checkIns;
  expect(unauthorised).toBe(false);
  expect(Math.abs(Date.parse(inAt) - realNow())).toBeLessThan(MINUTE);
});

test('an hour for which the phone was locked counts, although its uptime stood still', async () => {
  const { app } = await startShift(plant);
  await goOffline(app, plant.network);

  app.become('background');
  setPhoneClock(HOUR);
  app.become('active');
  setPhoneClock(5 * HOUR);

  expect(Math.abs(app.now() - realNow() - HOUR)).toBeLessThan(MINUTE);
});

test('putting the clock forward with the app out of view starts no work early', async () => {
  const { app, permit } = await accepted({ startsIn: HOUR });
  await goOffline(app, plant.network);
  app.become('background');
  setPhoneClock(2 * HOUR);
  app.become('active');
  expect(await app.checkIn(permit)).toBe('queued');

  await reconnect(app, plant.network);

  expect(app.refused()).toMatchObject([{ refusal: { code: 'bad_clock' } }]);
  expect(await plant.office.read(permit)).toMatchObject({
    state: 'approved',
    checkIns: [{ unauthorised: true }],
  });
});

test('a check-in that the server may have admitted unheard is not called refused', async () => {
  const { app, permit } = await accepted({ gasTestRequired: true });
  await plant.office.authority.post(`/permits/${permit.id}/gas-tests`, CLEAN_AIR);
  plant.network.posts = 'losesReplies';

  await expect(app.checkIn(permit)).rejects.toThrow(/may or may not count/);

  plant.network.posts = null;
  await app.sync();
  expect(app.shown(permit).checkIns).toMatchObject([{ outAt: null }]);
});
