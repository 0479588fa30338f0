import { eachInTurn } from '../core/turns.js';
import { pagesOf } from '../db/paging.js';
import { chunksOf } from '../db/rows.js';

// A file can have 20,000 rows, and a plant as many records to match them with. Boards are answered in between.

const BATCH = 250;

export const eachBatchInTurn = (items, work) => eachInTurn(chunksOf(items, BATCH), work);

export async function mapInTurn(items, convert) {
  const batches = [];
  await eachBatchInTurn(items, (batch) => batches.push(batch.map(convert)));
  return batches.flat();
}

export async function rowsInTurn(query, idColumn = 'id') {
  const pages = [];
  for await (const page of pagesOf(query, idColumn)) pages.push(page);
  return pages.flat();
}
