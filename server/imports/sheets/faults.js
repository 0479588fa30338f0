import { LIMITS, Refusal } from '#rules';

/** Something wrong with one cell or row. The rest of the file is still read. */
export class RowFault extends Error {}

export const unreadable = (message, details) => new Refusal('unreadable_file', message, details);

export const tooLarge = (cause) => new Refusal('too_large', `${cause} Split it into smaller files.`);

export const tooManyRows = () =>
  tooLarge(`The file has more than ${LIMITS.importRows.toLocaleString('en')} rows.`);

export const tooManyColumns = () =>
  new Refusal(
    'too_large',
    `The file has more than ${LIMITS.importColumns} columns. Remove those that are not needed.`,
  );

export const tooManyCells = () =>
  new Refusal(
    'too_large',
    'A sheet has too many cells, counting the empty ones up to its last. Copy the list alone into a new file.',
  );

const LONGEST_QUOTE = 60;

export function quoted(value) {
  const letters = [...String(value).slice(0, 2 * LONGEST_QUOTE)];
  return `"${letters.slice(0, LONGEST_QUOTE).join('')}${letters.length > LONGEST_QUOTE ? '…' : ''}"`;
}
