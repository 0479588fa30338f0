import Papa from 'papaparse';
import { LIMITS } from '#rules';
import { isBlank } from './cells.js';
import { tooManyRows, unreadable } from './faults.js';
import { HEADING_ROWS, likeliestHeadings } from './headings.js';

/** Empty rows don't count towards the limit, and Excel can save a whole sheet of them. */
const ROWS_IN_A_SPREADSHEET = 2 ** 20 + 1;

const SEPARATORS = [',', ';', '\t', '|'];

/** Excel reads this line and doesn't show it, so it is not counted as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;

// An apostrophe keeps a spreadsheet from running text as a formula. It also goes after a semicolon, a tab or a
// line break, where a spreadsheet that expects another separator would start a new cell.
const FORMULA_START = /(^|[;\t\r\n])(?=['" ]*[=+\-@])/g;
const DEFUSED_FORMULA = /(^|[;\t\n])'(?=['" ]*[=+\-@])/g;

/** How other programs keep Excel from dropping leading zeros. */
const TEXT_FORMULA = /^="(.*)"$/;

const plainCell = (cell) => TEXT_FORMULA.exec(cell)?.[1] ?? cell.replace(DEFUSED_FORMULA, '$1');

function decode(bytes, encoding) {
  const wrongEncoding = unreadable(
    `The file is not ${encoding.toUpperCase()} text. Choose the encoding that it was saved in, or save it again as "CSV UTF-8" or xlsx.`,
    { needs: 'encoding' },
  );
  const decoder = new TextDecoder(encoding, { fatal: true });
  let text;
  try {
    // Unless it is streaming, Node 20 reads windows-1252 as Latin-1, and loses Š, œ and €.
    text = decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw wrongEncoding;
  }
  // UTF-16 without its mark is valid UTF-8, with a NUL beside every letter.
  if (/\0\w\0\w\0/.test(text)) throw wrongEncoding;
  return text;
}

/** The separator is the one under which the headings make sense: decimal commas mislead any count. */
function layoutOf(text, separators, columns) {
  return separators
    .map((delimiter) => {
      const { data } = Papa.parse(text, { delimiter, newline: '\n', preview: HEADING_ROWS });
      return { delimiter, headings: likeliestHeadings(data, columns) };
    })
    .reduce((best, next) => (next.headings.places.length > best.headings.places.length ? next : best));
}

/** A CSV file's headings, and the rows below them that hold anything, as { row, cells }. */
export function readCsv(bytes, columns, encoding) {
  const whole = decode(bytes, encoding).replace(/\r+\n|\r/g, '\n');
  const declared = SEPARATOR_LINE.exec(whole);
  const text = whole.slice(declared?.[0].length);
  const { delimiter, headings } = layoutOf(
    text,
    declared ? [declared[1], ...SEPARATORS] : SEPARATORS,
    columns,
  );

  const rows = [];
  let row = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      row += 1;
      if (row > ROWS_IN_A_SPREADSHEET) throw tooManyRows();
      if (!(row > headings.row) || cells.every(isBlank)) return;
      if (errors.length > 0) {
        throw unreadable(
          `A quotation mark in row ${row} is not closed, or has text after it. Mend that cell.`,
        );
      }
      if (rows.push({ row, cells: cells.map(plainCell) }) > LIMITS.importRows) throw tooManyRows();
    },
  });
  return { headings, rows };
}

export function writeCsv({ columns, rows }) {
  const defused = (cell) => (typeof cell === 'string' ? cell.replace(FORMULA_START, "$1'") : cell);
  const grid = [columns.map(({ headings }) => headings[0]), ...rows.map((cells) => cells.map(defused))];
  // Without the byte-order mark, Excel takes the file for the computer's old code page.
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${Papa.unparse(grid)}\r\n`);
}
