import { nameKey } from '#rules';
import { eachInTurn } from '../../core/turns.js';
import { groupBy } from '../../db/rows.js';
import { changesFrom, isSound } from '../changes.js';
import { mapInTurn } from '../inTurn.js';
import { lostZeros, tidy, withoutLeadingZeros } from '../sheets/cells.js';
import { quoted } from '../sheets/faults.js';

export const keyOf = (text) => nameKey(tidy(text));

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

async function matchBySpot(rows, locations) {
  const claimed = new Set(rows.map(({ before }) => before));
  const unclaimed = locations.filter((location) => !claimed.has(location));
  const locationsAt = groupBy(
    await mapInTurn(unclaimed, (location) => ({ location, spot: spotOf(location) })),
    'spot',
  );
  const firstRows = new Map();
  // A row that gives a new tag, or no area, takes only what the more exact rows have left.
  const vagueness = ({ values }) => (values.tag ? 2 : 0) + (values.area ? 0 : 1);
  const unmatched = rows
    .filter((row) => isSound(row) && !row.before)
    .sort((a, b) => vagueness(a) - vagueness(b));

  await eachInTurn(unmatched, (entry) => {
    const { tag, area, ...values } = entry.values;
    const spot = spotOf(values);
    const fitting = locationsAt(spot)
      .map(({ location }) => location)
      .filter((location) => !claimed.has(location) && !(tag && location.tag))
      .filter((location) => !area || keyOf(location.area) === keyOf(area));
    const inUse = fitting.filter(({ archived }) => !archived);
    const twins = inUse.length > 0 ? inUse : fitting;
    const isSame = (location) => Object.keys(changesFrom(location, values)).length === 0;
    entry.before = twins.length > 1 ? twins.find(isSame) : twins[0];
    claimed.add(entry.before);

    const key = `${spot} in ${keyOf(area ?? '')}`;
    if (!entry.before && twins.length > 1) {
      entry.faults.push('Several locations have this name and these coordinates. Give them tags in the app.');
    } else if (!entry.before && !tag && firstRows.has(key)) {
      entry.faults.push(
        `Row ${firstRows.get(key)} has the same name, area and coordinates. Remove one, or give each a tag.`,
      );
    } else if (!firstRows.has(key)) {
      firstRows.set(key, entry.row);
    }
  });
}

/** Gives each row that stands for a known location that location as its `before`. */
export async function matchLocations(rows, known) {
  const locations = [...known.values()];
  await matchByTag(rows, locations);
  await matchBySpot(rows, locations);
}
