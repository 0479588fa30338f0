import { writeXlsx as writeWorkbook } from 'hucre/xlsx';
import { capitalised } from '#rules';

const TEXT_FORMAT = '@';
const HEADING_STYLE = { font: { bold: true } };
const GUIDE_COLUMNS = [
  { heading: 'Column', width: 16 },
  { heading: 'What to enter', width: 90 },
  { heading: 'Example', width: 32 },
];

/** XML has no room for control characters and two other code points, and Excel reads "_x0041_" as the letter A unless it is escaped. */
export const workbookCell = (value) =>
  typeof value === 'string'
    ? value.replace(/[^\P{Cc}\t\n\r]|[\ufffe\uffff]/gu, '').replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    : value;

const sheetOf = (name, columns, rows) => ({
  name,
  // Cells marked as text keep their leading zeros when someone types in them.
  columns: columns.map(({ width = 16, isText }) => ({ width, ...(isText && { numFmt: TEXT_FORMAT }) })),
  rows: [columns.map(({ heading }) => heading), ...rows.map((cells) => cells.map(workbookCell))],
  cells: new Map(columns.map((_column, index) => [`0,${index}`, { style: HEADING_STYLE }])),
  freezePane: { rows: 1 },
});

export const writeXlsx = ({ subject, columns, rows }) =>
  writeWorkbook({
    sheets: [
      sheetOf(
        capitalised(subject),
        columns.map((column) => ({ ...column, heading: column.headings[0] })),
        rows,
      ),
      sheetOf(
        'Guide',
        GUIDE_COLUMNS,
        columns.map(({ headings, help, example }) => [headings[0], help, example]),
      ),
    ],
  });
