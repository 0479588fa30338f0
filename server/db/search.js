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

const holding = (query, column, text) =>
  query.orWhereRaw("?? like ? escape '!'", [column, `%${text.replace(/[!%_]/g, '!$&')}%`]);

const spellingsOf = (text, alternatives) =>
  searchWords(text).map((word) => [word, ...(alternatives?.get(word) ?? [])]);

/** Keeps the rows whose search text holds every word of `text`, or in its place one of that word's `alternatives`. */
export function matching(query, column, text, alternatives) {
  for (const spellings of spellingsOf(text, alternatives))
    query.where((any) => spellings.forEach((spelling) => holding(any, column, spelling)));
}

/**
 * Searches a table's `searchText`. Common words fill a page after a short walk down the list, and rare ones would
 * have it walk to the end. PostgreSQL sees that by itself and turns to its index. SQLite has to be led there.
 */
export async function narrowBySearch(db, query, table, text, alternatives) {
  matching(query, `${table}.searchText`, text, alternatives);
  const isIndexed = (spelling) => [...spelling].length >= SHORTEST_INDEXED;
  const words = spellingsOf(text, alternatives).filter((spellings) => spellings.every(isIndexed));
  if (words.length === 0 || isPostgres(db) || !INDEXED_TABLES.includes(table)) return;

  const index = `${table}Search`;
  const quoted = (spelling) => `"${spelling.replaceAll('"', '""')}"`;
  const phrases = words.map((spellings) => `(${spellings.map(quoted).join(' OR ')})`).join(' AND ');
  const serials = await db(index).whereRaw('?? match ?', [index, phrases]).limit(FEW_MATCHES).pluck('rowid');
  if (serials.length === FEW_MATCHES) return;
  // A cross join keeps the order of its tables.
  const found = db('searchedRecords').select('recordId').whereIn('serial', serials);
  query.fromRaw('? cross join ?? on ?? = recordId', [found, table, `${table}.id`]);
}
