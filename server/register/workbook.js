import { PassThrough } from 'node:stream';
import Excel from 'exceljs';

// XML has no room for two code points, and Excel reads "_x0041_" as the letter A unless it is escaped.
const cellOf = (value) =>
  typeof value === 'string'
    ? value.replace(/[\ufffe\uffff]/g, '').replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    : value;

/** ExcelJS never waits for its zip, so rows would pile up in between. An empty write ends after those before it. */
const zipped = (sheet) => new Promise((resolve) => sheet.stream.pipes[0].write('', resolve));

/** Writes a web stream of pages of rows to one of bytes. It takes pages no faster than the bytes are taken. */
export async function writeWorkbook({ columns, pages, bytes }) {
  const stream = new PassThrough();
  const workbook = new Excel.stream.xlsx.WorkbookWriter({ stream });
  const sheet = workbook.addWorksheet('Permits', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns;
  sheet.autoFilter = { from: 'A1', to: { row: 1, column: columns.length } };

  // Writable.fromWeb would be shorter, but in Node 20 it crashes the thread when a download is broken off.
  const sent = ReadableStream.from(stream).pipeTo(bytes);

  async function write() {
    for await (const rows of pages) {
      for (const row of rows) sheet.addRow(row.map(cellOf)).commit();
      await Promise.race([zipped(sheet), sent]);
    }
    await workbook.commit();
  }
  await Promise.all([write(), sent]);
}
