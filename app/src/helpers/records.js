import { readNumber } from '@work-permit/rules';
import { UNREADABLE } from '../constants/dates';
import { isSame } from './merge';

const COORDINATES = ['lat', 'lng'];

function typedNumber(name, text) {
  const reading = readNumber(text, { neverThousands: COORDINATES.includes(name) });
  return reading.problem ? reading : reading.value;
}

/** A form's `toInput` that reads the named fields as numbers. One that can't be read becomes its { problem }. */
export const withNumbers =
  (...names) =>
  (values) => ({
    ...values,
    ...Object.fromEntries(names.map((name) => [name, typedNumber(name, values[name])])),
  });

const problemOf = (value) =>
  value === UNREADABLE ? 'That date or time is incomplete, or does not exist.' : value?.problem;

/** The sentence for each number, date or time of an input that could not be read. */
export const readingProblems = (input) =>
  Object.fromEntries(
    Object.entries(input).flatMap(([name, value]) => (problemOf(value) ? [[name, problemOf(value)]] : [])),
  );

/** The fields of `blank`, as the record has them. */
export const valuesOf = (blank, record) =>
  Object.fromEntries(Object.entries(blank).map(([name, empty]) => [name, record?.[name] ?? empty]));

/** Only what was edited is sent, so that a save keeps what a colleague changed meanwhile. */
export const editedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => !isSame(value, before[name])));
