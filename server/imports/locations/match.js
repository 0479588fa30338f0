import { eachInTurn } from '../../core/turns.js';
import { columnOf, groupBy } from '../../db/rows.js';
import { changesFrom, isSound, keyOf } from '../changes.js';
import { mapInTurn } from '../inTurn.js';
import { lostZeros, withoutLeadingZeros } from '../sheets/cells.js';
import { quoted } from '../sheets/faults.js';
import { ancestorsIn } from './tree.js';

/** Six decimals are a tenth of a metre, and survive a spreadsheet's rounding. */
const spotOf = ({ name, lat, lng }) => `${lat.toFixed(6)} ${lng.toFixed(6)} ${keyOf(name)}`;

async function matchByTag(rows, locations) {
  const tagged = locations.filter(({ tag }) => tag);
  const byTag = new Map(await mapInTurn(tagged, (location) => [keyOf(location.tag), location]));
  const padded = tagged.filter(({ tag }) => tag !== withoutLeadingZeros(tag));
  const byDigits = new Map(padded.map((location) => [withoutLeadingZeros(location.tag), location]));
  const firstRows = new Map();

  await eachInTurn(
    rows.filter(({ values }) => values.tag),
    (entry) => {
      const { tag, name = '' } = entry.values;
      const key = keyOf(tag);
      if (firstRows.has(key)) {
        entry.faults.push(`Row ${firstRows.get(key)} already has the tag ${quoted(tag)}.`);
        return;
      }
      firstRows.set(key, entry.row);
      entry.before = byTag.get(key);
      const lookalike = !entry.before && byDigits.get(tag);
      if (lookalike && keyOf(lookalike.name) === keyOf(name))
        entry.faults.push(lostZeros('Tag', tag, lookalike.tag));
    },
  );
}

/** A test of whether a row names the parent that a location has, as the plant or as this file calls that parent. */
async function parentTest(rows, known) {
  const placed = await mapInTurn(rows.filter(isSound), (entry) => ({ ...entry, spot: spotOf(entry.values) }));
  const [rowsFor, rowsAt] = [groupBy(placed, 'before'), groupBy(placed, 'spot')];
  return ({ parent: named }, { parentId }) => {
    const parent = known.get(parentId);
    if (!parent || !named) return !parent && !named;
    const spellings = [parent, ...columnOf([...rowsFor(parent), ...rowsAt(spotOf(parent))], 'values')];
    return spellings.some(
      ({ tag, name }) => keyOf(name) === keyOf(named) || keyOf(tag ?? '') === keyOf(named),
    );
  };
}

/** A test of whether a location is in an area now, or goes there with a location around it that the file has by tag. */
function areaTest(rows, known) {
  const givenAreas = new Map(rows.map(({ before, values }) => [before, values.area]));
  return (location, area) =>
    [location.area, ...ancestorsIn(known, location).map((above) => givenAreas.get(above))].some(
      (name) => name && keyOf(name) === keyOf(area),
    );
}

async function matchBySpot(rows, known) {
  const claimed = new Set(rows.map(({ before }) => before));
  const unclaimed = [...known.values()].filter((location) => !claimed.has(location));
  const locationsAt = groupBy(
    await mapInTurn(unclaimed, (location) => ({ location, spot: spotOf(location) })),
    'spot',
  );
  const firstRows = new Map();
  const hasParent = await parentTest(rows, known);
  const isInArea = areaTest(rows, known);
  // A row that gives a new tag, no area or another parent takes only what the more exact rows have left.
  const unmatched = await mapInTurn(
    rows.filter((row) => isSound(row) && !row.before),
    (entry) => {
      const { values } = entry;
      const spot = spotOf(values);
      const there = columnOf(locationsAt(spot), 'location');
      const underItsParent = there.filter((location) => hasParent(values, location));
      // Under another parent it is another location. Gaining or losing a parent is a move.
      const moving = there.filter(({ parentId }) => !parentId || !values.parent);
      const isExact = underItsParent.length > 0;
      return {
        entry,
        spot,
        candidates: values.parent === undefined ? there : isExact ? underItsParent : moving,
        vagueness: (values.tag ? 4 : 0) + (values.area ? 0 : 2) + (isExact ? 0 : 1),
      };
    },
  );
  unmatched.sort((a, b) => a.vagueness - b.vagueness);

  await eachInTurn(unmatched, ({ entry, spot, candidates }) => {
    const { tag, area, ...values } = entry.values;
    // A location may be given its first tag here, or the zeros that its tag has lost.
    const fitting = candidates
      .filter((location) => !claimed.has(location))
      .filter((location) => !tag || !location.tag || location.tag === withoutLeadingZeros(tag))
      .filter((location) => !area || isInArea(location, area));
    const inUse = fitting.filter(({ archived }) => !archived);
    const twins = inUse.length > 0 ? inUse : fitting;
    const isSame = (location) => Object.keys(changesFrom(location, values)).length === 0;
    entry.before = twins.length > 1 ? twins.find(isSame) : twins[0];
    claimed.add(entry.before);

    const key = `${spot} in ${keyOf(area ?? '')} under ${keyOf(values.parent ?? '')}`;
    if (!entry.before && twins.length > 1) {
      entry.faults.push('Several locations have this name and these coordinates. Give them tags in the app.');
    } else if (!entry.before && !tag && firstRows.has(key)) {
      entry.faults.push(
        `Row ${firstRows.get(key)} has the same name, area, parent and coordinates. Remove one, or give each a tag.`,
      );
    } else if (!firstRows.has(key)) {
      firstRows.set(key, entry.row);
    }
  });
}

/** Gives each row that stands for a known location that location as its `before`. */
export async function matchLocations(rows, known) {
  await matchByTag(rows, [...known.values()]);
  await matchBySpot(rows, known);
}
