import { nameKey, uniqueNames } from '#rules';
import { eachInTurn } from '../../core/turns.js';
import { columnOf } from '../../db/rows.js';
import { insertDocuments, QUALIFICATIONS } from '../../documents/documents.js';
import { kindsNamed } from '../../documents/kinds.js';
import { insertUsers, storeUserChanges } from '../../people/people.js';
import { touchPermitsOfPeople } from '../../permits/load.js';
import { eachBatchInTurn } from '../inTurn.js';
import { newId } from '../newId.js';

export async function storePeople(tx, { items }) {
  const created = items.filter(({ outcome }) => outcome === 'created');
  const updated = items.filter(({ outcome }) => outcome === 'updated');
  await eachBatchInTurn(created, (batch) =>
    insertUsers(
      tx,
      batch.map(({ id, changes }) => ({ id, ...changes })),
    ),
  );
  await eachInTurn(
    updated.filter(({ changes }) => Object.keys(changes).length > 0),
    ({ before, changes }) => storeUserChanges(tx, before, changes),
  );

  const added = items.flatMap(({ id, companyId, added }) =>
    added.map((held) => ({ userId: id, companyId, ...held })),
  );
  const kinds = await kindsNamed(tx, uniqueNames(new Set(columnOf(added, 'kind'))));
  const spellings = new Map(kinds.map((kind) => [nameKey(kind), kind]));
  const documentOf = (held) => ({ id: newId(), ...held, kind: spellings.get(nameKey(held.kind)) });
  await eachBatchInTurn(added, (batch) => insertDocuments(tx, QUALIFICATIONS, batch.map(documentOf)));
  await eachBatchInTurn(updated, (batch) => touchPermitsOfPeople(tx, columnOf(batch, 'id')));
}
