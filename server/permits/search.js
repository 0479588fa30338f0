import { searchKey, searchWords } from '#rules';
import { eachInTurn } from '../core/turns.js';
import { columnOf } from '../db/rows.js';
import { addSearchText, matching, narrowBySearch } from '../db/search.js';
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

const PERMIT_COLUMNS = {
  'location.changed': 'locationId',
  'company.changed': 'companyId',
  'permit_type.changed': 'typeId',
};

/** A permit's own text has the names of its day, and issuers and authorities are found by their present ones. */
export async function indexRenames(db, events) {
  const renames = events.filter(({ changes }) => changes?.name);
  await eachInTurn(renames, async ({ type, subjectId, changes: { name } }) => {
    const add = (text, ...where) => addSearchText(db, db('permits').where(...where), text);
    if (PERMIT_COLUMNS[type]) await add(name.to, PERMIT_COLUMNS[type], subjectId);
    if (type !== 'user.changed') return;
    await add(name.to, 'id', 'in', db('permitPerformers').where({ userId: subjectId }).select('permitId'));
    if (!(await issuersAndAuthorities(db).where({ id: subjectId }).first())) return;
    await add(name.from, (any) =>
      any.where({ issuerId: subjectId }).orWhereExists(signedByAuthority(db, [subjectId])),
    );
  });
}
