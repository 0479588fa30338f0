import writeWorkbook from 'write-excel-file/node';

export const csv = (...lines) => Buffer.from(lines.join('\r\n'));

export const xlsx = (grid) => writeWorkbook(grid).toBuffer();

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
