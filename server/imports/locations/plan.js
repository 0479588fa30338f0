import { allowedHoursRefusal, coordinatesRefusal } from '#rules';
import { eachInTurn } from '../../core/turns.js';
import { changesFrom, describeChanges, isSound } from '../changes.js';
import { mapInTurn } from '../inTurn.js';
import { newId } from '../newId.js';
import { LOCATION_COLUMNS } from './columns.js';
import { loadKnownLocations } from './known.js';
import { matchLocations } from './match.js';
import { refuseSwaps } from './swaps.js';
import { areaIn, findParents, settleTree } from './tree.js';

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

/** A sheet can't say "any hour" but by the whole day. */
function withAnyHour(values) {
  const isAllDay = values.allowedFrom === '00:00' && values.allowedTo === '00:00';
  return isAllDay ? { ...values, allowedFrom: null, allowedTo: null } : values;
}

const archivedFault = ({ before }) =>
  before?.archived &&
  `This row is ${[before.tag, before.name].filter(Boolean).join(' ')}, which is archived. Restore it in the app, or remove the row.`;

/** What the rows would do to the plant's locations. Those that can't be taken get their faults. */
export async function planLocations({ db }, rows) {
  const known = await loadKnownLocations(db);
  for (const entry of rows) entry.values = withAnyHour(entry.values);
  await matchLocations(rows, known);
  await eachInTurn(rows, (entry) => {
    entry.id = entry.before?.id ?? newId();
    if (!isSound(entry)) return;
    const faults = [
      allowedHoursRefusal({ ...entry.before, ...entry.values })?.message,
      coordinatesRefusal(entry.values, entry.before)?.message,
      archivedFault(entry),
    ];
    entry.faults.push(...faults.filter(Boolean));
  });
  await refuseSwaps(rows, known);
  await findParents(rows, known);
  const tree = await settleTree(rows, known);
  return { items: await mapInTurn(rows.filter(isSound), (entry) => itemOf(entry, tree)), known, tree };
}
