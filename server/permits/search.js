import { searchKey, searchWords } from '#rules';
import { chunksOf, columnOf } from '../db/rows.js';
import { addSearchText, matching, narrowBySearch } from '../db/search.js';

// A permit's search text has the names of its day. A rename leaves the history alone, and a search for one name of a
// record looks for its others too.

export const AUTHORITY_STEPS = ['area', 'handback'];

const RENAMES = ['user.changed', 'location.changed', 'company.changed', 'permit_type.changed'];
const NAMES_PER_INSERT = 400;
const MOST_OTHER_NAMES = 100;

/** Notes both names of each record that these events rename. */
export async function indexRenames(db, events) {
  const names = events
    .filter(({ type, changes }) => RENAMES.includes(type) && changes?.name)
    .flatMap(({ subjectId, changes: { name } }) =>
      [name.from, name.to].map((borne) => ({ subjectId, searchText: searchKey(borne) })),
    );
  for (const chunk of chunksOf(names, NAMES_PER_INSERT))
    await db('namesBorne').insert(chunk).onConflict(['subjectId', 'searchText']).ignore();
}

async function otherNamesFor(db, word) {
  const renamed = db('namesBorne').modify(matching, 'searchText', word).select('subjectId');
  const names = await db('namesBorne')
    .whereIn('subjectId', renamed)
    .limit(MOST_OTHER_NAMES)
    .pluck('searchText');
  return names.filter((name) => !name.includes(word));
}

export async function searchPermits(db, query, text) {
  const otherNames = new Map();
  for (const word of searchWords(text)) otherNames.set(word, await otherNamesFor(db, word));
  await narrowBySearch(db, query, 'permits', text, otherNames);
}

/** The names of a permit's issuer, and of the authorities who have signed it. */
export async function namesInCharge(db, { id, issuerId }) {
  const signers = await db('signatures')
    .where({ permitId: id })
    .whereIn('step', AUTHORITY_STEPS)
    .select('name');
  return columnOf(
    [
      ...(await db('users')
        .where({ id: issuerId ?? '' })
        .select('name')),
      ...signers,
    ],
    'name',
  );
}

/** Lets a permit be found by the user who has just taken it over or signed for its location. */
export const indexUserOn = ({ db, user }, { id }) =>
  addSearchText(db, db('permits').where({ id }), user.name);
