import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import Papa from 'papaparse';
import { COLUMNS } from './entries.js';

// Papa's own pattern misses a formula that runs over several lines.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

const csvLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

async function* csvText(pages) {
  yield Papa.BYTE_ORDER_MARK + csvLines([COLUMNS.map(([heading]) => heading)]);
  for await (const rows of pages) yield csvLines(rows);
}

// XML has no room for two code points, and Excel reads "_x0041_" as the letter A unless it is escaped.
const cellOf = (value) =>
  typeof value === 'string'
    ? value.replace(/[\ufffe\uffff]/g, '').replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    : value;

async function writeWorkbook(pages, stream) {
  // It is a large library, and most plants export a few times a year.
  const { default: Excel } = await import('exceljs');
  const workbook = new Excel.stream.xlsx.WorkbookWriter({ stream });
  const sheet = workbook.addWorksheet('Permits', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = COLUMNS.map(([header, width]) => ({ header, width }));
  sheet.autoFilter = { from: 'A1', to: { row: 1, column: COLUMNS.length } };

  const closed = new Promise((resolve) => stream.once('close', resolve));
  for await (const rows of pages) {
    for (const row of rows) sheet.addRow(row.map(cellOf)).commit();
    if (stream.writableNeedDrain) await Promise.race([once(stream, 'drain'), closed]);
    if (stream.destroyed) return;
  }
  await workbook.commit();
}

/** Each format turns the register's pages into a stream of bytes. */
export const FORMATS = {
  csv: (pages) => Readable.from(csvText(pages), { objectMode: false }),
  xlsx(pages) {
    const stream = new PassThrough();
    writeWorkbook(pages, stream).catch((error) => stream.destroy(error));
    return stream;
  },
};
