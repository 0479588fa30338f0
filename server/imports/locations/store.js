import { areaNamed } from '../../areas/areas.js';
import { differences } from '../../core/audit.js';
import { eachInTurn } from '../../core/turns.js';
import { columnOf, indexById, replaceRows } from '../../db/rows.js';
import { locationRowOf } from '../../locations/locations.js';
import { reshapeLocations } from '../../locations/reshape.js';
import { ancestorsIn, areaIn } from './tree.js';

const BLANK_LOCATION = { hazards: [], areaAuthorityIds: [], connectedIds: [], archived: false };

export async function storeLocations(tx, { items, known, tree }) {
  const changed = indexById(items.filter(({ outcome }) => outcome !== 'unchanged'));
  // What lies below a changed location inherits from it and moves with it. Parents must be stored first.
  const affected = [...tree.values()]
    .map((location) => ({ location, ancestors: ancestorsIn(tree, location) }))
    .filter(({ location, ancestors }) => [location, ...ancestors].some(({ id }) => changed.has(id)))
    .sort((a, b) => a.ancestors.length - b.ancestors.length);

  const areaIds = new Map();
  const rows = [];
  await eachInTurn(affected, async ({ location, ancestors }) => {
    const { id } = location;
    const area = areaIn(tree, location);
    if (!areaIds.has(area)) areaIds.set(area, (await areaNamed(tx, area)).id);
    const { parent, ...before } = known.get(id) ?? BLANK_LOCATION;
    const changes = changed.get(id)?.changes;
    rows.push(locationRowOf({ ...before, ...changes, id, revision: tx.revision }, areaIds.get(area)));
    if (!changes) return;

    if (!known.has(id)) return tx.audit('location.created', { subjectId: id, ...changes });
    tx.audit('location.changed', { subjectId: id, changes: differences(before, changes) });
    // Its people now count towards the limits of other locations.
    if ('parentId' in changes) tx.touch(...columnOf([...ancestorsIn(known, before), ...ancestors], 'id'));
  });
  await reshapeLocations(tx, columnOf(rows, 'id'), () => replaceRows(tx.db, 'locations', rows));
}
