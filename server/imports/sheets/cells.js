import { MINUTE, readNumber } from '#rules';
import { quoted, RowFault } from './faults.js';

// Each reader takes a cell that isn't blank, and the label of its column. A cell is tidied text or, from a
// workbook, a number or a Date. What a reader doesn't recognise it passes on, for the field's own rule to refuse.

/** Text without the differences that mean nothing: spacing, unseen characters and full-width forms. */
export const tidy = (text) =>
  text
    .normalize('NFC')
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[^\P{Cc}\s]|[\u00ad\u200b\u200e\u200f\u2060\ufeff]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** People put a dash where there is nothing to say. */
export const NOTHING = /^[-–—]?$/;

export const isBlank = (cell) =>
  cell == null || cell === '' || (typeof cell === 'string' && NOTHING.test(tidy(cell)));

/** A workbook holds moments as fractions of a day, which can fall a hair short of the minute. */
export const wallClockOf = (date) => new Date(Math.round(date / MINUTE) * MINUTE).toJSON() ?? '';

const FORMAT_AS_TEXT = 'Format the column as text, and type it again.';

export function text(cell, label) {
  if (cell instanceof Date)
    throw new RowFault(`${label} was turned into a date by the spreadsheet. ${FORMAT_AS_TEXT}`);
  if (String(cell).includes('\ufffd')) {
    throw new RowFault(`${label} ${quoted(cell)} lost a letter when the file was saved. Type it again.`);
  }
  return String(cell);
}

/** A tag, a badge or a phone number: text that a spreadsheet likes to take for a number. */
export function code(cell, label) {
  if (/^\d([.,]\d+)?e\+\d+$/i.test(cell)) {
    throw new RowFault(`${label} ${quoted(cell)} was shortened by the spreadsheet. ${FORMAT_AS_TEXT}`);
  }
  return text(cell, label);
}

export const withoutLeadingZeros = (value) => value.replace(/^0+(?=\d+$)/, '');

export const lostZeros = (label, value, known) =>
  `${label} ${quoted(value)} looks like ${quoted(known)} without its leading zeros. ${FORMAT_AS_TEXT}`;

// The commas in 1,2-dichloroethane, cis,trans-decalin and N, N-dimethylformamide separate nothing. One with a space
// after it must follow a prefix that stands alone, since "UV-C, X-ray" is two.
const PREFIX = String.raw`(?:\d{1,2}|\p{L}|cis|trans)['′’]{0,3}`;
const MORE_PREFIXES = `(?:${PREFIX}, ?){0,6}${PREFIX}-`;
const WITHIN_NAME = [
  String.raw`\d`,
  String.raw`(?<=(?<![\p{L}\d])${PREFIX},)${MORE_PREFIXES}`,
  `(?<=(?:^|[,;] ?)${PREFIX},) ${MORE_PREFIXES}`,
];
const LIST_SEPARATOR = new RegExp(`;|,(?!${WITHIN_NAME.join('|')})`, 'iu');

/** Entries have | between them, or commas or semicolons if the cell has no |. */
export function list(cell, label) {
  const whole = text(cell, label);
  const entries = whole.includes('|')
    ? (whole.match(/(?:\\[\\|]|[^|])+/g) ?? []).map((entry) => entry.replace(/\\([\\|])/g, '$1'))
    : whole.split(LIST_SEPARATOR);
  return entries.map((entry) => entry.trim()).filter(Boolean);
}

/** The cell that `list` reads back as these entries. */
export function listCell(untidyEntries) {
  const entries = untidyEntries.map(tidy);
  if (entries.length === 1 && !/[,;|]/.test(entries[0]) && !isBlank(entries[0])) return entries[0];
  const escaped = entries.map((entry) => entry.replace(/[\\|]/g, '\\$&'));
  return escaped.length === 1 ? `${escaped[0]}|` : escaped.join('|');
}

export function wholeNumber(cell, label) {
  if (typeof cell !== 'string') return cell;
  const { value, problem } = readNumber(cell);
  if (problem) throw new RowFault(`${label} ${quoted(cell)} can't be read. ${problem}`);
  return value;
}

const decimal = (digits = '0') => readNumber(digits, { neverThousands: true }).value;

const AMOUNT = String.raw`(\d*[.,]?\d+(?:e[+-]?\d+)?)`;
const ANGLE = new RegExp(
  String.raw`^([+\-−–NSEW])? ?${AMOUNT} ?(?:[°º] ?(?:${AMOUNT} ?['′’] ?(?:${AMOUNT} ?(?:["″”]|''))?)?)? ?([NSEW])?$`,
  'i',
);

/** Reads 52.5862, 52,5862, 52.5862° N and 52°35'10.3"N. `hemispheres` is "NS" or "EW". */
export const degrees = (hemispheres) => (cell, label) => {
  const parts = typeof cell === 'string' && cell.length < 50 && ANGLE.exec(cell);
  if (!parts) return cell;
  const [, before, whole, minutes, seconds, after] = parts;
  if ((before && after) || decimal(minutes) >= 60 || decimal(seconds) >= 60) return cell;
  const side = (before ?? after ?? '+').toUpperCase();
  if (/[NSEW]/.test(side) && !hemispheres.includes(side)) {
    throw new RowFault(`${label} ${quoted(cell)} points the wrong way. Are latitude and longitude swapped?`);
  }
  const size = minutes
    ? Number((decimal(whole) + decimal(minutes) / 60 + decimal(seconds) / 3600).toFixed(7))
    : decimal(whole);
  return /[+NE]/.test(side) ? size : 0 - size;
};

const CLOCK = /^(\d{1,2})(?:[:.h]?(\d\d)(?::00)?)? ?(?:([ap])\.?m\.?)?$/i;

/** Reads 06:00, 6:00:00, 6.00, 0600, 6 am and a workbook's time cells. */
export function timeOfDay(cell) {
  if (cell instanceof Date) return wallClockOf(cell).slice(11, 16);
  // 0.25 in a number cell may be a quarter of a day or 00:25.
  const parts =
    (typeof cell === 'string' ? !/^0\.\d/.test(cell) : Number.isInteger(cell)) && CLOCK.exec(cell);
  if (!parts) return cell;
  const [, hours, minutes = '00', half] = parts;
  if (half && hours > 12) return cell;
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`.replace('24:00', '00:00');
}
