import { LIMITS } from '#rules';
import { eachInTurn } from '../../core/turns.js';
import { groupBy, indexById } from '../../db/rows.js';
import { nestingRefusal } from '../../locations/locations.js';
import { isSound, keyOf } from '../changes.js';
import { mapInTurn } from '../inTurn.js';
import { quoted } from '../sheets/faults.js';
import { UNASSIGNED_AREA } from './columns.js';

/** Gives rows a fault that they have in common. The first with each `key` is the cause of the others. */
function sharedFaults() {
  const firstRows = new Map();
  return (entry, key, message) => {
    entry.faults.push(message);
    entry.cause = firstRows.get(key);
    if (!entry.cause) firstRows.set(key, entry);
  };
}

/** Gives each row that has a parent column the `parentId` that it names, in the file or in the plant. */
export async function findParents(rows, known) {
  const listed = new Set(rows.map(({ id }) => id));
  const locations = [
    ...rows.map(({ id, before, values }) => ({
      id,
      name: values.name,
      tag: values.tag ?? before?.tag,
      area: values.area ?? before?.area,
    })),
    ...[...known.values()].filter(({ id }) => !listed.has(id)),
  ];
  const candidates = await mapInTurn(locations, ({ id, name, tag, area }) => ({
    id,
    name: name && keyOf(name),
    tag: tag && keyOf(tag),
    area: area && keyOf(area),
  }));
  const [tagged, named] = [groupBy(candidates, 'tag'), groupBy(candidates, 'name')];

  function locationsCalled(key, { id, values }) {
    if (tagged(key).length > 0) return tagged(key).slice(0, 1);
    const others = named(key).filter((other) => other.id !== id);
    const area = values.area && keyOf(values.area);
    const nearby = others.filter((other) => other.area === area);
    return nearby.length > 0 ? nearby : others;
  }

  const refuse = sharedFaults();
  await eachInTurn(rows.filter(isSound), (entry) => {
    const { before, values } = entry;
    const key = values.parent && keyOf(values.parent);
    if (key === undefined || (before?.parent && key === keyOf(before.parent))) {
      entry.parentId = before?.parentId ?? null;
      return;
    }
    const parents = key ? locationsCalled(key, entry) : [{ id: null }];
    if (parents.length === 1) entry.parentId = parents[0].id;
    else if (parents.length === 0)
      refuse(entry, key, `The parent ${quoted(values.parent)} is not in the file or in the plant.`);
    else
      refuse(
        entry,
        key,
        `Several locations are called ${quoted(values.parent)}. Give the parent a tag, and use that.`,
      );
  });
}

/** The locations above one, nearest first. It stops just past the deepest that a tree may be, or a cycle would never end. */
export function ancestorsIn(tree, { parentId }) {
  const ancestors = [];
  for (
    let above = tree.get(parentId);
    above && ancestors.length <= LIMITS.treeDepth;
    above = tree.get(above.parentId)
  ) {
    ancestors.push(above);
  }
  return ancestors;
}

/** A location is in the area of the one at the top of its tree. */
export const areaIn = (tree, location) => (ancestorsIn(tree, location).at(-1) ?? location).area;

function treeWith(rows, known) {
  const tree = new Map(known);
  for (const { id, parentId, before, values } of rows) {
    const area = values.area ?? before?.area ?? UNASSIGNED_AREA;
    tree.set(id, { id, parentId, area, name: values.name, archived: before?.archived ?? false });
  }
  return tree;
}

/** For each location, how many levels it takes along of those that the file doesn't place itself. */
function levelsBelow(tree, known) {
  const levels = new Map();
  for (const location of tree.values()) {
    if (location !== known.get(location.id)) continue;
    ancestorsIn(tree, location).forEach(({ id }, index) =>
      levels.set(id, Math.max(levels.get(id) ?? 0, index + 1)),
    );
  }
  return (id) => levels.get(id) ?? 0;
}

/** When a unit is given another area, the rows inside it may still name the one that it leaves. */
function fitsArea({ before, parentId, values: { area } }, top, known) {
  const ownArea = before?.parentId === parentId ? before.area : null;
  return (
    !area || [top.area, known.get(top.id)?.area, ownArea].some((name) => name && keyOf(name) === keyOf(area))
  );
}

/**
 * The plant's tree as the sound rows would leave it, by id. A row that doesn't fit gets a fault, and since other
 * rows may have leant on it, the rest are then tried again.
 */
export async function settleTree(rows, known) {
  const rowsById = indexById(rows);
  const refuse = sharedFaults();

  for (;;) {
    const sound = rows.filter(isSound);
    const tree = treeWith(sound, known);
    const carried = levelsBelow(tree, known);
    const nested = sound.filter(({ parentId }) => parentId);

    await eachInTurn(nested, (entry) => {
      const { id, parentId, before } = entry;
      const location = tree.get(id);
      const ancestors = ancestorsIn(tree, location);
      if (ancestors.length === 0) {
        entry.faults.push('Its parent has an error.');
        entry.cause = rowsById.get(parentId);
        return;
      }
      const top = ancestors.at(-1);
      // It was left out of the tree, and what hangs on it follows in the next round.
      if (top.parentId && !tree.has(top.parentId)) return;
      const refusal = nestingRefusal(
        location,
        { ...ancestors[0], area: top.area },
        {
          isInsideItself: ancestors.includes(location),
          isInOtherArea: !fitsArea(entry, top, known),
          levels: ancestors.length + 1 + (parentId === before?.parentId ? 0 : carried(id)),
        },
      );
      if (refusal) refuse(entry, `${parentId} ${refusal.message}`, refusal.message);
    });
    if (sound.every(isSound)) return tree;
  }
}
