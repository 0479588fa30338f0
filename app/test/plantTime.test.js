import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '@work-permit/rules';
import { useState } from 'react';
import { Platform } from 'react-native';
import DateTimeField from '../src/components/DateTimeField';
import { formatDuration, formatStopwatch, plantTimeFormats } from '../src/helpers/time';

const mockWarsaw = [
  { from: 0, minutes: 60 },
  { from: Date.parse('2027-03-28T01:00Z'), minutes: 120 },
];

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../src/hooks/session/usePlant', () => () => ({ utcOffsets: mockWarsaw }));

function renderStart(initial) {
  const changed = jest.fn();
  function Form() {
    const [value, setValue] = useState(initial);
    return (
      <DateTimeField
        label="Start"
        value={value}
        onChange={(next) => {
          changed(next);
          setValue(next);
        }}
      />
    );
  }
  render(<Form />);
  return changed;
}

function pick(name, wallClock) {
  fireEvent.press(screen.getByRole('button', { name }));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker.timeZoneName).toBe('UTC');
  act(() => picker.onValueChange({}, new Date(`${wallClock}Z`)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('a picked time is read on the plant’s clock', () => {
  const changed = renderStart('2027-03-27T07:00:00.000Z');
  pick('Start time: 08:00', '2027-03-27T23:30');
  expect(changed).toHaveBeenLastCalledWith('2027-03-27T22:30:00.000Z');
  pick('Start date: 27 Mar 2027', '2027-03-28T12:00');
  expect(changed).toHaveBeenLastCalledWith('2027-03-28T21:30:00.000Z');
});

test('a time that the clocks skip is named, and can be mended without picking the date again', () => {
  const changed = renderStart('2027-03-28T06:00:00.000Z');
  pick('Start time: 08:00', '2027-03-28T02:30');
  expect(changed).toHaveBeenLastCalledWith(null);
  expect(screen.getByText(/does not exist at the plant/)).toBeTruthy();
  pick('Start time: 02:30', '2027-03-28T03:30');
  expect(changed).toHaveBeenLastCalledWith('2027-03-28T01:30:00.000Z');
});

test('days turn at the plant’s midnight', () => {
  const time = plantTimeFormats(mockWarsaw, Date.parse('2027-01-06T23:30Z'));
  expect(time.span('2027-01-06T21:00Z', '2027-01-07T05:00Z')).toBe('Yesterday 22:00 – Today 06:00');
  expect(time.span('2027-01-09T07:00Z', '2027-01-09T13:00Z')).toBe('Sat 9 Jan 08:00 – 14:00');
  expect(time.moment('2026-12-01T07:00Z')).toBe('1 Dec 2026 08:00');
});

test('timers never run below zero', () => {
  expect([-MINUTE, HOUR + 5000].map(formatStopwatch)).toEqual(['0:00:00', '1:00:05']);
  expect([-MINUTE, 4 * HOUR + 18 * MINUTE, 50 * HOUR].map(formatDuration)).toEqual([
    '< 1 min',
    '4 h 18 min',
    '2 d 2 h',
  ]);
});
