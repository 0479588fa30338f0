import { isPostgres } from '../db/connect.js';
import { matching, searchWords } from '../db/paging.js';

const SHORTEST_INDEXED = 3;
const FEW_MATCHES = 1000;

/**
 * Common words fill a page after a short walk down the list, and rare ones would have it walk the plant's whole
 * history. PostgreSQL sees that by itself and turns to its index. SQLite has to be led there.
 */
export async function narrowBySearch(db, query, text) {
  matching(query, 'permits.searchText', text);
  const words = searchWords(text).filter((word) => [...word].length >= SHORTEST_INDEXED);
  if (words.length === 0 || isPostgres(db)) return;

  const phrases = words.map((word) => `"${word.replaceAll('"', '""')}"`).join(' ');
  const serials = await db('permitSearch')
    .whereRaw('permitSearch match ?', [phrases])
    .limit(FEW_MATCHES)
    .pluck('rowid');
  if (serials.length === 0) query.whereIn('serial', []);
  else if (serials.length < FEW_MATCHES)
    query.fromRaw('permits indexed by permits_serial_unique').whereIn('serial', serials);
}
