import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromPlantTime, isWithinHours, toPlantTime } from '../index.js';

const WARSAW = [
  { from: Date.parse('2027-01-01T00:00:00Z'), minutes: 60 },
  { from: Date.parse('2027-03-28T01:00:00Z'), minutes: 120 },
  { from: Date.parse('2027-10-31T01:00:00Z'), minutes: 60 },
];

test('a time that the clocks skip does not exist, and one that they repeat means the first', () => {
  assert.equal(fromPlantTime({ date: '2027-03-28', time: '02:30' }, WARSAW), null);
  assert.equal(fromPlantTime({ date: '2027-03-28', time: '03:00' }, WARSAW), '2027-03-28T01:00:00.000Z');
  assert.equal(fromPlantTime({ date: '2027-10-31', time: '02:30' }, WARSAW), '2027-10-31T00:30:00.000Z');
});

test('plant time agrees with the time-zone database all year', () => {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Warsaw',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  for (let instant = WARSAW[0].from; instant < Date.UTC(2028, 0); instant += 3_600_000) {
    const { date, time } = toPlantTime(instant, WARSAW);
    assert.equal(`${date} ${time}`, format.format(instant));
  }
});

test('allowed hours include their start, exclude their end, and may wrap past midnight', () => {
  const times = ['05:59', '06:00', '21:59', '22:00', '00:00'];
  const allowedOf = (allowedFrom, allowedTo) =>
    times.filter((time) => isWithinHours({ allowedFrom, allowedTo }, `2027-06-14T${time}:00+02:00`, WARSAW));

  assert.deepEqual(allowedOf('06:00', '22:00'), ['06:00', '21:59']);
  assert.deepEqual(allowedOf('22:00', '06:00'), ['05:59', '22:00', '00:00']);
  assert.deepEqual(allowedOf(null, null), times);
});
