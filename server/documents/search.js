import { searchWords } from '#rules';
import { matching, narrowBySearch } from '../db/search.js';

const FEW_HOLDERS = 500;

/** Each step jumps to the next kind in the index, where `distinct` would read every document. */
function kindsIn(db, table) {
  const next = db(table).min('kind').where('kind', '>', db.ref('kinds.name'));
  return db
    .withRecursive('kinds', ['name'], (kinds) =>
      kinds
        .min('kind')
        .from(table)
        .unionAll((later) => later.select({ next }).from('kinds').whereNotNull('name')),
    )
    .from('kinds')
    .pluck('name');
}

/**
 * Keeps the documents whose holder and kind together have every word. A rare name would have the list walked to
 * its end, so its few holders are looked up first.
 */
export async function searchDocuments(db, query, { table, holderTable, holderKey }, text) {
  if (!text) return;
  matching(query, db.raw("holder.?? || ' ' || lower(??)", ['searchText', `${table}.kind`]), text);

  const kinds = (await kindsIn(db, table)).join(' ').toLowerCase();
  const name = searchWords(text).filter((word) => !kinds.includes(word));
  if (name.length === 0) return;
  const holders = db(holderTable);
  await narrowBySearch(db, holders, holderTable, name.join(' '));
  const holderIds = await holders.limit(FEW_HOLDERS).pluck('id');
  if (holderIds.length < FEW_HOLDERS) query.whereIn(`${table}.${holderKey}`, holderIds);
}
