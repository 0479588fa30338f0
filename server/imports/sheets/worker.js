import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '#rules';
import { LOCATION_COLUMNS } from '../locations/columns.js';
import { peopleColumns } from '../people/columns.js';
import { writeCsv } from './csv.js';
import { readSheet } from './readSheet.js';
import { writeXlsx } from './writeXlsx.js';

const COLUMNS = { locations: () => LOCATION_COLUMNS, people: peopleColumns };
const WRITERS = { csv: writeCsv, xlsx: writeXlsx };

const JOBS = {
  read: ({ subject, bytes, options }) => readSheet(Buffer.from(bytes), COLUMNS[subject](options), options),
  write({ subject, format, records }) {
    const columns = COLUMNS[subject]().filter(({ help }) => help);
    const rows = records.map((record) => columns.map(({ field }) => record[field] ?? null));
    return WRITERS[format]({ subject, columns, rows });
  },
};

try {
  parentPort.postMessage({ result: await JOBS[workerData.job](workerData) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: error.toJSON() });
}
