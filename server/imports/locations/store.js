import { areaNamed } from '../../areas/areas.js';
import { differences } from '../../core/audit.js';
import { eachInTurn } from '../../core/turns.js';
import { columnOf, insertRows, updateRecord } from '../../db/rows.js';
import { locationRowOf } from '../../locations/locations.js';
import { reshapeLocations } from '../../locations/reshape.js';
import { ancestorsIn, areaIn } from './tree.js';

const BLANK_LOCATION = { hazards: [], areaAuthorityIds: [], connectedIds: [], archived: false };

async function areaIdsByName(tx, names) {
  const ids = new Map();
  await eachInTurn(new Set(names), async (name) => ids.set(name, (await areaNamed(tx, name)).id));
  return ids;
}

async function addLocations(tx, items, tree, areaIds) {
  const depths = new Map(items.map(({ id }) => [id, ancestorsIn(tree, tree.get(id)).length]));
  const rows = [];
  await eachInTurn(
    items.toSorted((a, b) => depths.get(a.id) - depths.get(b.id)),
    ({ id, changes }) => {
      rows.push(locationRowOf({ id, ...BLANK_LOCATION, ...changes }, areaIds.get(changes.area)));
      tx.audit('location.created', { subjectId: id, ...changes });
      tx.touch(id);
    },
  );
  await insertRows(tx.db, 'locations', rows);
}

export async function storeLocations(tx, { items, known, tree }) {
  const created = items.filter(({ outcome }) => outcome === 'created');
  const updated = new Map(
    items.filter(({ outcome }) => outcome === 'updated').map((item) => [item.id, item]),
  );
  // What lies below a changed location inherits from it, and moves with it.
  const affected = [...known.keys()]
    .map((id) => tree.get(id))
    .filter((location) => [location, ...ancestorsIn(tree, location)].some(({ id }) => updated.has(id)));
  const areaIds = await areaIdsByName(
    tx,
    [...created.map(({ id }) => tree.get(id)), ...affected].map((location) => areaIn(tree, location)),
  );

  await addLocations(tx, created, tree, areaIds);
  await reshapeLocations(tx, columnOf(affected, 'id'), () =>
    eachInTurn(affected, async (location) => {
      const { id } = location;
      const before = known.get(id);
      const areaId = areaIds.get(areaIn(tree, location));
      const changes = updated.get(id)?.changes;
      if (!changes && areaId === before.areaId) return;

      const { name, tag } = before;
      await updateRecord(tx.db, 'locations', id, locationRowOf({ name, tag, ...changes }, areaId));
      if (changes) tx.audit('location.changed', { subjectId: id, changes: differences(before, changes) });
      // Its people now count towards the limits of other locations.
      if (location.parentId !== before.parentId)
        tx.touch(...columnOf([...ancestorsIn(known, before), ...ancestorsIn(tree, location)], 'id'));
    }),
  );
}
