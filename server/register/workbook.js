import { writeXlsxStream } from 'hucre/xlsx';
import { workbookCell } from '../imports/sheets/writeXlsx.js';

/** Writes a web stream of pages of rows to one of bytes. It takes pages no faster than the bytes are taken. */
export async function writeWorkbook({ columns, pages, bytes }) {
  const writer = bytes.getWriter();

  async function* rows() {
    for await (const page of pages) {
      // Node's compression stream would take the whole register while a download stalls.
      await writer.ready;
      for (const row of page) yield row.map(workbookCell);
    }
  }

  const workbook = writeXlsxStream(rows(), { name: 'Permits', columns, freezePane: { rows: 1 } });
  for await (const chunk of workbook) await writer.write(chunk);
  await writer.close();
}
