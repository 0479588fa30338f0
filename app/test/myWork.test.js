import arrangeWork from '../src/helpers/myWork';

const user = { id: 'worker' };
const utcOffsets = [{ from: 0, minutes: 60 }];
const ONE_IN_THE_MORNING = Date.parse('2027-01-07T01:00+01:00');

const permit = (id, from, to, details) => ({
  id,
  state: 'approved',
  plannedStart: `2027-01-${from}+01:00`,
  plannedEnd: `2027-01-${to}+01:00`,
  checkIns: [],
  ...details,
});

function arranged(permits) {
  const { current, today, upcoming } = arrangeWork(permits, { user, now: ONE_IN_THE_MORNING, utcOffsets });
  return { current: current?.id, today: today.map(({ id }) => id), upcoming: upcoming.map(({ id }) => id) };
}

test('a night shift is still the work at hand after midnight', () => {
  expect(
    arranged([
      permit('tomorrow', '08T06:00', '08T12:00'),
      permit('morning', '07T08:00', '07T12:00'),
      permit('night', '06T22:00', '07T06:00'),
    ]),
  ).toEqual({ current: 'night', today: ['morning'], upcoming: ['tomorrow'] });
});

test('the permit that one is checked in on comes first, whatever has become of it', () => {
  const stopped = { state: 'suspended', checkIns: [{ userId: user.id, outAt: null }] };
  const permits = [
    permit('night', '06T22:00', '07T06:00'),
    permit('inside', '06T08:00', '06T12:00', stopped),
  ];
  expect(arranged(permits).current).toBe('inside');
});

test('a lapsed permit gives way to one that can be worked, and a draft is left out', () => {
  expect(
    arranged([
      permit('lapsed', '06T08:00', '06T12:00'),
      permit('draft', '07T02:00', '07T04:00', { state: 'draft' }),
      permit('morning', '07T08:00', '07T12:00'),
    ]),
  ).toEqual({ current: 'morning', today: ['lapsed'], upcoming: [] });
});

test('a lead’s permit with crew still inside comes before other work, though it has lapsed', () => {
  const led = { state: 'active', crewLeadId: user.id, checkIns: [{ userId: 'hand', outAt: null }] };
  const permits = [permit('night', '06T22:00', '07T06:00'), permit('led', '06T08:00', '06T12:00', led)];
  expect(arranged(permits).current).toBe('led');
});

test('the permit that one has just checked out of stays at hand, but not until the next shift', () => {
  const leftAt = (time) => ({
    state: 'suspended',
    checkIns: [{ userId: user.id, outAt: `2027-01-${time}+01:00` }],
  });
  const other = permit('other', '06T20:00', '07T06:00');

  expect(arranged([other, permit('left', '06T22:00', '07T06:00', leftAt('07T00:59'))]).current).toBe('left');
  expect(arranged([other, permit('left', '06T12:00', '07T06:00', leftAt('06T18:00'))]).current).toBe('other');
});
