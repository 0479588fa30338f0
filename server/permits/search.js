import { searchKey, searchWords } from '#rules';
import { columnOf } from '../db/rows.js';
import { matching, narrowBySearch } from '../db/search.js';
import { withRole } from '../people/load.js';

const AUTHORITY_STEPS = ['area', 'handback'];

/** Those who hold either role, or have issued a permit. */
const issuersAndAuthorities = (db) =>
  db('users')
    .select('id', 'name')
    .where((any) =>
      any
        .modify(withRole, 'issuer', 'area_authority')
        .orWhereExists(db('permits').select('id').where('issuerId', db.ref('users.id'))),
    );

const signedByAuthority = (db, userIds) =>
  db('signatures')
    .select('permitId')
    .where('permitId', db.ref('permits.id'))
    .whereIn('step', AUTHORITY_STEPS)
    .whereIn('userId', userIds);

/** Keeps the permits that have every word in their own text, or in the name of their issuer or signing authority. */
export async function searchPermits(db, query, text) {
  const ofTextAlone = [];
  for (const word of searchWords(text)) {
    const candidates = issuersAndAuthorities(db);
    await narrowBySearch(db, candidates, 'users', word);
    // A person's search text also holds their e-mail address and badge.
    const ids = columnOf(
      (await candidates).filter(({ name }) => searchKey(name).includes(word)),
      'id',
    );
    if (ids.length === 0) ofTextAlone.push(word);
    else
      query.where((any) =>
        any
          .modify(matching, 'permits.searchText', word)
          .orWhereIn('permits.issuerId', ids)
          .orWhereExists(signedByAuthority(db, ids)),
      );
  }
  await narrowBySearch(db, query, 'permits', ofTextAlone.join(' '));
}
