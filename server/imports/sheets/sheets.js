import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '#rules';
import { tooManyCells } from './faults.js';

// Files are read and written in a thread of their own, one at a time, so that no file can stall the server or
// use up its memory.

export const MEDIA_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const TIME_LIMIT_MS = 30_000;
const resourceLimits = { maxOldGenerationSizeMb: 384 };

async function runWorker(workerData) {
  const worker = new Worker(new URL('worker.js', import.meta.url), {
    workerData,
    resourceLimits,
    execArgv: [],
  });
  try {
    const [{ result, refusal }] = await once(worker, 'message', {
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    });
    if (refusal) throw new Refusal(refusal.code, refusal.message, refusal.details);
    return result;
  } catch (error) {
    const isOverLimit = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(error.code);
    throw isOverLimit ? tooManyCells() : error;
  } finally {
    await worker.terminate();
  }
}

let lastJob = Promise.resolve();

function inTurn(workerData) {
  const job = lastJob.then(() => runWorker(workerData));
  lastJob = job.catch(() => {});
  return job;
}

/** `subject` is "locations" or "people". */
export const readSheetOf = (subject, bytes, options) => inTurn({ job: 'read', subject, bytes, options });

export const writeSheetOf = async (subject, format, records) =>
  Buffer.from(await inTurn({ job: 'write', subject, format, records }));
