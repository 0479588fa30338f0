import { nameKey, uniqueNames } from '#rules';
import { eachInTurn } from '../../core/turns.js';
import { columnOf } from '../../db/rows.js';
import { insertDocuments, QUALIFICATIONS } from '../../documents/documents.js';
import { kindsNamed } from '../../documents/kinds.js';
import { insertUsers, storeUserChanges } from '../../people/people.js';
import { touchPermitsOfPeople } from '../../permits/load.js';

export async function storePeople(tx, { items }) {
  const created = items.filter(({ outcome }) => outcome === 'created');
  const updated = items.filter(({ outcome }) => outcome === 'updated');
  await insertUsers(
    tx,
    created.map(({ id, changes }) => ({ id, ...changes })),
  );
  await eachInTurn(
    updated.filter(({ changes }) => Object.keys(changes).length > 0),
    ({ before, changes }) => storeUserChanges(tx, before, changes),
  );

  const added = items.flatMap(({ id, companyId, added }) =>
    added.map((held) => ({ ...held, userId: id, companyId })),
  );
  const kinds = await kindsNamed(tx, uniqueNames(columnOf(added, 'kind')));
  const spellings = new Map(kinds.map((kind) => [nameKey(kind), kind]));
  await insertDocuments(
    tx,
    QUALIFICATIONS,
    added.map((held) => ({ ...held, kind: spellings.get(nameKey(held.kind)) })),
  );
  await touchPermitsOfPeople(tx, columnOf(updated, 'id'));
}
