import { searchKey, searchWords } from '#rules';
import { isPostgres } from './connect.js';

const INDEXED_TABLES = ['permits', 'users', 'locations'];
const SHORTEST_INDEXED = 3;
const FEW_MATCHES = 1000;

/** Lists are also sorted by it. Two spaces put "Block 1" with its tag before "Block 1 roof". */
export const searchTextOf = (...parts) => searchKey(parts.filter(Boolean).join('  '));

/** Lets the rows of `query` be found by `text` as well. */
export const addSearchText = (db, query, text) =>
  query.update({ searchText: db.raw('?? || ?', ['searchText', `  ${searchKey(text)}`]) });

/** Keeps the rows whose search text holds every word of `words`. */
export function matching(query, column, words) {
  for (const word of searchWords(words)) {
    query.whereRaw("?? like ? escape '!'", [column, `%${word.replace(/[!%_]/g, '!$&')}%`]);
  }
}

/**
 * Searches a table's `searchText`. Common words fill a page after a short walk down the list, and rare ones would
 * have it walk to the end. PostgreSQL sees that by itself and turns to its index. SQLite has to be led there.
 */
export async function narrowBySearch(db, query, table, text) {
  matching(query, `${table}.searchText`, text);
  const words = searchWords(text).filter((word) => [...word].length >= SHORTEST_INDEXED);
  if (words.length === 0 || isPostgres(db) || !INDEXED_TABLES.includes(table)) return;

  const index = `${table}Search`;
  const phrases = words.map((word) => `"${word.replaceAll('"', '""')}"`).join(' ');
  const serials = await db(index).whereRaw('?? match ?', [index, phrases]).limit(FEW_MATCHES).pluck('rowid');
  if (serials.length === FEW_MATCHES) return;
  // A cross join keeps the order of its tables.
  const found = db('searchedRecords').select('recordId').whereIn('serial', serials);
  query.fromRaw('? cross join ?? on ?? = recordId', [found, table, `${table}.id`]);
}
