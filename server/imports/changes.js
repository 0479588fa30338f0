import { nameKey } from '#rules';
import { tidy } from './sheets/cells.js';

export const keyOf = (text) => nameKey(tidy(text));

/** Fields that are recognised whatever their letter case, so that another spelling is not a change. */
const CASELESS = ['tag', 'area', 'badge', 'hazards'];

function comparable(name, value) {
  if (Array.isArray(value)) {
    const entries = value.map((entry) => comparable(name, entry));
    return entries.sort().join('\n') || null;
  }
  if (typeof value !== 'string') return value ?? null;
  return CASELESS.includes(name) ? keyOf(value) : tidy(value);
}

/** Those of `values` that would make a difference to `before`. */
export const changesFrom = (before, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== undefined && comparable(name, value) !== comparable(name, before[name]),
    ),
  );

const shown = (value) => [value ?? []].flat().join(', ') || 'none';

/** Changes as a preview lists them: "Max persons: 2 → 3". */
export const describeChanges = (columns, before, changes) =>
  columns
    .filter(({ field }) => field in changes)
    .map(({ field, headings }) => `${headings[0]}: ${shown(before[field])} → ${shown(changes[field])}`);

export const isSound = ({ faults }) => faults.length === 0;
