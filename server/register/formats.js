import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { inSideThread } from '../core/sideThread.js';
import { COLUMNS } from './entries.js';

// Papa's own pattern misses a formula that runs over several lines.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

const csvLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

async function* csvText(pages) {
  yield Papa.BYTE_ORDER_MARK + csvLines([COLUMNS.map(([heading]) => heading)]);
  for await (const rows of pages) yield csvLines(rows);
}

const writeWorkbook = inSideThread(new URL('workbook.js', import.meta.url), 'writeWorkbook');

function workbookOf(registerPages) {
  const columns = COLUMNS.map(([header, width]) => ({ header, width }));
  const pages = ReadableStream.from(registerPages);
  const { readable, writable: bytes } = new TransformStream();
  const stream = Readable.fromWeb(readable);
  writeWorkbook({ columns, pages, bytes }, [pages, bytes]).catch((error) => stream.destroy(error));
  return stream;
}

/** Each format turns the register's pages into a stream of bytes. */
export const FORMATS = {
  csv: (pages) => Readable.from(csvText(pages), { objectMode: false }),
  xlsx: workbookOf,
};
