import { allowedHoursRefusal, distanceM } from '#rules';
import { eachInTurn } from '../../core/turns.js';
import { changesFrom, describeChanges, isSound } from '../changes.js';
import { mapInTurn } from '../inTurn.js';
import { newId } from '../newId.js';
import { LOCATION_COLUMNS } from './columns.js';
import { loadKnownLocations } from './known.js';
import { matchLocations } from './match.js';
import { areaIn, findParents, settleTree } from './tree.js';

const SAME_SITE_M = 10_000;

/** An empty cell clears its field, except that a location never loses its tag. */
function fieldsOf({ id, parentId, values: { parent, tag, ...values } }, tree) {
  return {
    ...values,
    ...(tag && { tag }),
    ...(values.hazards === null && { hazards: [] }),
    area: areaIn(tree, tree.get(id)),
    parentId,
  };
}

function itemOf(entry, tree) {
  const { id, row, before, values } = entry;
  const fields = fieldsOf(entry, tree);
  const changes = before ? changesFrom(before, fields) : fields;
  const isChanged = Object.keys(changes).length > 0;
  return {
    id,
    row,
    before,
    changes,
    name: values.name,
    outcome: before ? (isChanged ? 'updated' : 'unchanged') : 'created',
    describe: () =>
      before
        ? describeChanges(LOCATION_COLUMNS, before, {
            ...changes,
            ...('parentId' in changes && { parent: values.parent }),
          })
        : [fields.tag, fields.area, values.parent && `inside ${values.parent}`, fields.hazards?.join(', ')],
  };
}

/** Two slips that would put a location where nobody can check in. */
function coordinateFault({ before, values: { lat, lng } }) {
  if (before?.lat === lat && before?.lng === lng) return null;
  if (lat === 0 && lng === 0) return 'Latitude and longitude are both 0. Enter where the location is.';
  const isSwapped =
    before &&
    distanceM(before, { lat, lng }) > SAME_SITE_M &&
    distanceM(before, { lat: lng, lng: lat }) < SAME_SITE_M;
  return isSwapped && `Latitude and longitude look swapped: the location is at ${before.lat}, ${before.lng}.`;
}

/** What the rows would do to the plant's locations. Those that can't be taken get their faults. */
export async function planLocations({ db }, rows) {
  const known = await loadKnownLocations(db);
  await matchLocations(rows, known);
  await eachInTurn(rows, (entry) => {
    entry.id = entry.before?.id ?? newId();
    if (!isSound(entry)) return;
    const faults = [
      allowedHoursRefusal({ ...entry.before, ...entry.values })?.message,
      coordinateFault(entry),
    ];
    entry.faults.push(...faults.filter(Boolean));
  });
  await findParents(rows, known);
  const tree = await settleTree(rows, known);
  return { items: await mapInTurn(rows.filter(isSound), (entry) => itemOf(entry, tree)), known, tree };
}
