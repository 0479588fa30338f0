import { once } from 'node:events';
import { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import Excel from 'exceljs';

// XML has no room for two code points, and Excel reads "_x0041_" as the letter A unless it is escaped.
const cellOf = (value) =>
  typeof value === 'string'
    ? value.replace(/[\ufffe\uffff]/g, '').replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    : value;

/** Writes a web stream of pages of rows to one of bytes. It takes pages no faster than the bytes are taken. */
export async function writeWorkbook({ columns, pages, bytes }) {
  const stream = Writable.fromWeb(bytes);
  const workbook = new Excel.stream.xlsx.WorkbookWriter({ stream });
  const sheet = workbook.addWorksheet('Permits', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns;
  sheet.autoFilter = { from: 'A1', to: { row: 1, column: columns.length } };

  async function write() {
    for await (const rows of pages) {
      if (stream.destroyed) return;
      for (const row of rows) sheet.addRow(row.map(cellOf)).commit();
      if (stream.writableNeedDrain) await once(stream, 'drain');
    }
    await workbook.commit();
  }
  await Promise.all([write(), finished(stream)]);
}
