import { cellRef } from 'hucre/xlsx';
import { isBlank, list, NOTHING, tidy } from './cells.js';
import { readCsv } from './csv.js';
import { quoted, RowFault, unreadable } from './faults.js';
import { checkHeadings, ignoredHeadings, repeatsHeadings } from './headings.js';
import { readXlsx } from './xlsx.js';

const ZIP_START = Buffer.from('PK\x03\x04', 'latin1');
const OLD_OFFICE_START = Buffer.from([0xd0, 0xcf, 0x11, 0xe0]);

/** Far beyond any field's own limit, so that an oversized cell is refused without being read. */
const LONGEST_CELL = 50_000;

/** Browsers and phones give a file whatever media type they like, so its first bytes decide. */
function readGrid(bytes, columns, encoding) {
  const start = bytes.subarray(0, 4);
  if (bytes.length === 0) throw unreadable('The file is empty.');
  if (start.equals(OLD_OFFICE_START)) {
    throw unreadable(
      'This is an old xls workbook, or one with a password. Save it as xlsx without a password.',
    );
  }
  return start.equals(ZIP_START) ? readXlsx(bytes, columns) : readCsv(bytes, columns, encoding);
}

function tidyCell(cell, { isList }) {
  if (typeof cell !== 'string') return cell ?? null;
  const text = cell.slice(0, LONGEST_CELL).trim();
  const tidied = tidy(isList ? text.replaceAll('\n', '|') : text);
  return NOTHING.test(tidied) ? null : tidied;
}

// A CSV file has them in the language of the spreadsheet that saved it: #DIV/0!, #DZIEL/0!, #NV.
const SPREADSHEET_ERROR = /^(#[\p{Lu}/0]+[!?]|#(N\/[AD]|NV|Н\/Д|GETTING_DATA)|#{3,}|Err:\d{3})$/u;

function spreadsheetErrorIn(cell, { isList, headings: [label] }) {
  if (typeof cell !== 'string') return undefined;
  return (isList ? list(cell, label) : [cell]).find((entry) => SPREADSHEET_ERROR.test(entry));
}

function readCell(cell, { headings: [label], required, rule }, read) {
  if (cell === null) {
    if (required) throw new RowFault(`${label} is missing.`);
    return null;
  }
  const { data, error } = rule.safeParse(read(cell, label));
  if (!error) return data;
  const found = cell instanceof Date ? 'a date or time' : quoted(cell);
  throw new RowFault(`${error.issues[0].message} The cell holds ${found}.`);
}

/** One separator too many at the end of a line is harmless. More means that a value was split. */
function spillsOver(cells, headings) {
  const extra = cells.slice(headings.cells.length);
  return extra.length > 1 || !extra.every(isBlank);
}

const SPILLED =
  'The row has more cells than there are headings. Put quotation marks around any value that holds the separator.';

/**
 * Reads a CSV or xlsx file by its `columns`, each { field, headings, required?, isList?, isText?, isExact?, rule,
 * read or readerFor }. Every row that holds anything comes back as { row, values, faults }. In `values`, an empty cell is null, and a
 * column that the file lacks or a cell with a fault is left out.
 */
export async function readSheet(bytes, columns, { encoding, dateOrder }) {
  const grid = await readGrid(bytes, columns, encoding);
  const { headings } = grid;
  checkHeadings(headings, columns);

  const body = grid.rows.filter(({ cells }) => !repeatsHeadings(cells, headings));
  const rows = body.map(({ row }) => ({ row, values: {}, faults: [] }));
  let needs;

  for (const { column, index } of headings.places) {
    const cells = body.map((line) => tidyCell(line.cells[index], column));
    const read = column.read ?? column.readerFor(cells, { dateOrder });
    rows.forEach(({ row, values, faults }, line) => {
      try {
        const error = spreadsheetErrorIn(cells[line], column);
        if (error) {
          throw new RowFault(
            `${column.headings[0]} holds the spreadsheet error ${error}, in cell ${cellRef(row - 1, index)}.`,
          );
        }
        values[column.field] = readCell(cells[line], column, read);
      } catch (fault) {
        if (!(fault instanceof RowFault)) throw fault;
        faults.push(fault.message);
        needs ??= fault.needs;
      }
    });
  }
  body.forEach(({ cells }, line) => {
    if (spillsOver(cells, headings)) rows[line].faults = [SPILLED];
  });
  return { rows, needs, ignoredColumns: ignoredHeadings(headings) };
}
