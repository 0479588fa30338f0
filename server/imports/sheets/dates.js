import { wallClockOf } from './cells.js';
import { quoted, RowFault } from './faults.js';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

const TIME_AT_END = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|Z|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})([-/. ]) ?(\d{1,2})\2 ?(\d{4})\.?$/;
const DAY_THEN_NAME = /^(?<day>\d{1,2})(st|nd|rd|th)?[-/. ]*(?<name>[a-z]{3,})[-/., ]*(?<year>\d{4})$/i;
const NAME_THEN_DAY = /^(?<name>[a-z]{3,})[-/. ]*(?<day>\d{1,2})(st|nd|rd|th)?[-/, ]+(?<year>\d{4})$/i;
const SHORT_YEAR = /^\d{1,2}[-/. ]\w+[-/. ]\d\d$/;

const isoDate = (year, month, day) =>
  [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');

const dayPart = (cell) => String(cell).replace(TIME_AT_END, '');

/** The order that a date shows by itself, as 14/03/2031 does. */
function orderShownBy(cell) {
  const [, first, , second] = YEAR_LAST.exec(dayPart(cell)) ?? [];
  if (first > 12 === second > 12) return null;
  return first > 12 ? 'day-first' : 'month-first';
}

/** A reader for one column of dates. Whether the day comes first is `dateOrder`, or what the column proves. */
export function dates(columnCells, { dateOrder }) {
  const shown = new Set(columnCells.map(orderShownBy).filter(Boolean));
  const columnOrder = dateOrder ?? (shown.size === 1 ? [...shown][0] : null);

  function yearLast(cell, label, [, first, separator, second, year]) {
    // No country that writes dates with dots puts the month first.
    const isSettled = Number(first) === Number(second) || (separator === '.' && shown.size === 0);
    const order = orderShownBy(cell) ?? columnOrder ?? (isSettled || first > 12 ? 'day-first' : null);
    if (order) return order === 'day-first' ? isoDate(year, second, first) : isoDate(year, first, second);
    const message = `${label} ${quoted(cell)} is ambiguous: day and month can't be told apart. Say which comes first, or write dates like 2031-03-14.`;
    throw Object.assign(new RowFault(message), { needs: 'dateOrder' });
  }

  return (cell, label) => {
    if (cell instanceof Date) return wallClockOf(cell).slice(0, 10);
    const written = dayPart(cell);

    const yearFirst = YEAR_FIRST.exec(written);
    if (yearFirst) return isoDate(...yearFirst.slice(1).filter(Boolean));
    if (YEAR_LAST.test(written)) return yearLast(cell, label, YEAR_LAST.exec(written));

    const { day, name, year } = (DAY_THEN_NAME.exec(written) ?? NAME_THEN_DAY.exec(written))?.groups ?? {};
    if (name)
      return isoDate(year, MONTHS.findIndex((month) => month.startsWith(name.toLowerCase())) + 1, day);

    if (SHORT_YEAR.test(written)) throw new RowFault(`${label} ${quoted(cell)} needs a year of four digits.`);
    if (/^\d{5}$/.test(written)) {
      throw new RowFault(
        `${label} ${quoted(cell)} is a spreadsheet's count of days. Format the column as dates.`,
      );
    }
    return written;
  };
}
