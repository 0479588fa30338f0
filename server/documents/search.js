import { matching, searchWords } from '../db/paging.js';

const FEW_HOLDERS = 500;

/**
 * Keeps the documents whose holder and kind together have every word. A rare name would have the list walked to
 * its end, so its few holders are looked up first.
 */
export async function narrowBySearch(db, query, { table, holderTable, holderKey }, text) {
  if (!text) return;
  matching(query, db.raw("holder.?? || ' ' || lower(??)", ['searchText', `${table}.kind`]), text);

  const kinds = (await db(table).distinct().pluck('kind')).join(' ').toLowerCase();
  const name = searchWords(text).filter((word) => !kinds.includes(word));
  if (name.length === 0) return;
  const holderIds = await db(holderTable)
    .modify(matching, 'searchText', name.join(' '))
    .orderBy('searchText')
    .limit(FEW_HOLDERS)
    .pluck('id');
  if (holderIds.length < FEW_HOLDERS) query.whereIn(`${table}.${holderKey}`, holderIds);
}
