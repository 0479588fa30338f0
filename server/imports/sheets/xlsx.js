import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';
import { capitalised, inWords, LIMITS, Refusal } from '#rules';
import { isBlank } from './cells.js';
import { quoted, tooLarge, tooManyRows, unreadable } from './faults.js';
import { areComplete, likeliestHeadings } from './headings.js';

const TEXT_FORMAT = '@';
const GUIDE_COLUMNS = [
  { header: 'Column', width: 16 },
  { header: 'What to enter', width: 90 },
  { header: 'Example', width: 32 },
];

/** A zip can lie about its sizes, so the bytes are counted as they come out. */
async function checkUnzippedSize(bytes) {
  let size = 0;
  const check = (total) => {
    if (total > LIMITS.fileBytes)
      throw tooLarge(`Unzipped, the workbook is larger than the limit of ${LIMITS.fileBytes / 2 ** 20} MB.`);
  };
  for await (const entry of Readable.from([bytes]).pipe(Parse({ forceStream: true }))) {
    check(size + entry.vars.uncompressedSize);
    for await (const chunk of entry) check((size += chunk.length));
  }
}

async function sheetsOf(bytes) {
  try {
    await checkUnzippedSize(bytes);
    return await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('The file is damaged, or is not an xlsx workbook. Save it again as xlsx or CSV.');
  }
}

/** The headings of the workbook's one list, and the rows below them that hold anything, as { row, cells }. */
export async function readXlsx(bytes, columns) {
  const sheets = (await sheetsOf(bytes)).map(({ sheet: name, data }) => {
    const headings = likeliestHeadings(data, columns);
    const rows = data
      .map((cells, index) => ({ row: index + 1, cells }))
      .filter(({ row, cells }) => row > headings.row && !cells.every(isBlank));
    return { name, headings, rows };
  });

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
  return sheet;
}

function addSheet(workbook, name, columns, rows) {
  const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns;
  sheet.getRow(1).font = { bold: true };
  for (const row of rows) sheet.addRow(row).commit();
}

export async function writeXlsx({ subject, columns, rows }) {
  // It is a large library, which reading a file has no use for.
  const { default: Excel } = await import('exceljs');
  const stream = new PassThrough();
  const workbook = new Excel.stream.xlsx.WorkbookWriter({ stream, useStyles: true, useSharedStrings: true });

  // Cells marked as text keep their leading zeros when someone types in them.
  const columnOf = ({ headings: [header], width = 16, isText }) => ({
    header,
    width,
    style: isText ? { numFmt: TEXT_FORMAT } : {},
  });
  addSheet(workbook, capitalised(subject), columns.map(columnOf), rows);
  addSheet(
    workbook,
    'Guide',
    GUIDE_COLUMNS,
    columns.map(({ headings, help, example }) => [headings[0], help, example]),
  );
  const [bytes] = await Promise.all([buffer(stream), workbook.commit()]);
  return bytes;
}
