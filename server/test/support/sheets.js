import { readXlsx, writeXlsx } from 'hucre/xlsx';

export const csv = (...lines) => Buffer.from(lines.join('\r\n'));

const isDetailed = (cell) => cell?.constructor === Object;

function withDetails({ name = 'List', rows, ...sheet }) {
  const details = rows.flatMap((cells, row) =>
    cells.flatMap((cell, column) => (isDetailed(cell) ? [[`${row},${column}`, cell]] : [])),
  );
  const values = rows.map((cells) => cells.map((cell) => (isDetailed(cell) ? null : cell)));
  return { ...sheet, name, rows: values, cells: new Map(details) };
}

export const formatted = (value, numFmt) => ({ value, style: { numFmt } });

/** A workbook of sheets, each { name?, rows, merges? }. A cell is a value, or the library's object for a cell. */
export const xlsx = async (sheets, options) =>
  Buffer.from(await writeXlsx({ ...options, sheets: [sheets].flat().map(withDetails) }));

export const rowsOfXlsx = async (bytes) => (await readXlsx(bytes)).sheets[0].rows;

export const preview = (person, subject, file, options) =>
  person.post(`/imports/${subject}?${new URLSearchParams(options)}`, file, { type: 'text/csv' });

export const store = (person, subject, file, options) =>
  preview(person, subject, file, { commit: true, ...options });

/** A report as [created, updated, unchanged, ...errors as "row: message"]. */
export const outcomeOf = ({ created, updated, unchanged, errors }) => [
  created,
  updated,
  unchanged,
  ...errors.map(({ row, message }) => `${row}: ${message}`),
];
