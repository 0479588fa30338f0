import { eachInTurn } from '../core/turns.js';
import { chunksOf } from '../db/rows.js';

// A file can have 20,000 rows, and a plant as many records to match them with. Boards are answered in between.

const BATCH = 250;

export const eachBatchInTurn = (items, work) => eachInTurn(chunksOf(items, BATCH), work);

export async function mapInTurn(items, convert) {
  const batches = [];
  await eachBatchInTurn(items, (batch) => batches.push(batch.map(convert)));
  return batches.flat();
}

/** All the rows of a query, in its order. */
export async function rowsInTurn(query, idColumn = 'id') {
  const batches = [];
  await eachBatchInTurn(await query.clone().clearSelect().pluck(idColumn), async (ids) =>
    batches.push(await query.clone().whereIn(idColumn, ids)),
  );
  return batches.flat();
}
