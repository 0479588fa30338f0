import { unzipSync, zipSync } from 'fflate';
import { cellRef, formatValue, readXlsx as readWorkbook } from 'hucre';
import { inWords, LIMITS, Refusal } from '#rules';
import { isBlank } from './cells.js';
import { quoted, tooLarge, tooManyCells, tooManyRows, unreadable } from './faults.js';
import { areComplete, likeliestHeadings } from './headings.js';

const PLAIN_FORMAT = /^(General|@)$/i;

/** The library has no limit of its own, so it gets a copy in which no part is larger than the zip has declared. */
function withinSizeLimit(bytes) {
  let total = 0;
  const filter = ({ size, originalSize }) => {
    total += Math.max(size, originalSize);
    if (total <= LIMITS.fileBytes) return true;
    throw tooLarge(`Unzipped, the workbook is larger than the limit of ${LIMITS.fileBytes / 2 ** 20} MB.`);
  };
  return zipSync(unzipSync(bytes, { filter }), { level: 0 });
}

async function sheetsOf(bytes) {
  try {
    return (await readWorkbook(withinSizeLimit(bytes), { readStyles: true })).sheets;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (/spans \d+ rows/.test(error.message)) throw tooManyCells();
    throw unreadable('The file is damaged, or is not an xlsx workbook. Save it again as xlsx or CSV.');
  }
}

/** A merged cell holds for each row that it spans. Sideways it doesn't, since the next column means something else. */
function fillMergesDown({ rows, cells: details, merges = [] }) {
  for (const { startRow, endRow, startCol } of merges) {
    for (let row = startRow + 1; row <= endRow && row < rows.length; row++) {
      // Where a whole record is two rows tall, the second is not another record.
      if (rows[row].every(isBlank) || startCol >= rows[row].length) continue;
      rows[row][startCol] = rows[startRow][startCol];
      details?.set(`${row},${startCol}`, details.get(`${startRow},${startCol}`));
    }
  }
}

function listIn(sheet, columns) {
  fillMergesDown(sheet);
  const headings = likeliestHeadings(sheet.rows, columns);
  const rows = [];
  sheet.rows.forEach((cells, index) => {
    if (index >= headings.row && !cells.every(isBlank)) rows.push({ row: index + 1, cells });
  });
  return { name: sheet.name, headings, rows, details: sheet.cells };
}

/** A number under a heading for text reads as its format shows it, such as 0077. Other numbers keep their full value. */
function readAsShown({ headings, rows, details }) {
  for (const { row, cells } of rows) {
    for (const { column, index } of headings.places) {
      const value = cells[index];
      if (typeof value === 'string') continue;
      const { formula, style } = details?.get(`${row - 1},${index}`) ?? {};
      if (value === null && formula !== undefined) {
        throw unreadable(
          `The formula in cell ${cellRef(row - 1, index)} has no result yet. Open the file in a spreadsheet, and save it again.`,
        );
      }
      const isFormatted = typeof value === 'number' && style?.numFmt && !PLAIN_FORMAT.test(style.numFmt);
      if (column.isText && isFormatted) cells[index] = formatValue(value, style.numFmt);
    }
  }
  return { headings, rows };
}

/** The headings of the workbook's one list, and the rows below them that hold anything, as { row, cells }. */
export async function readXlsx(bytes, columns) {
  const sheets = (await sheetsOf(bytes)).map((sheet) => listIn(sheet, columns));
  const lists = sheets.filter(({ headings, rows }) => areComplete(headings, columns) && rows.length > 0);
  if (lists.length > 1) {
    const names = inWords(lists.map(({ name }) => quoted(name)));
    throw unreadable(
      `The sheets ${names} each hold a list. Put the rows on one sheet, or import one at a time.`,
    );
  }
  const sheet = lists[0] ?? sheets.toSorted((a, b) => b.headings.places.length - a.headings.places.length)[0];
  if (!sheet) throw unreadable('The workbook has no sheet.');
  if (sheet.rows.length > LIMITS.importRows) throw tooManyRows();
  return readAsShown(sheet);
}
