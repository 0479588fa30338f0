export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const holds = (list, entry) => list.some((other) => isSame(other?.id ?? other, entry?.id ?? entry));

/** What either side added is in, and what either side removed is out. */
const mergedList = (base, mine, theirs) => [
  ...theirs.filter((entry) => holds(mine, entry) || !holds(base, entry)),
  ...mine.filter((entry) => !holds(base, entry) && !holds(theirs, entry)),
];

/**
 * Joins two people's changes to the same `base` values. `clashes` names the fields to which they gave different values,
 * and those keep mine.
 */
export function merge(base, mine, theirs) {
  const values = { ...mine };
  const clashes = [];
  for (const [name, their] of Object.entries(theirs)) {
    const [was, my] = [base[name], mine[name]];
    if (isSame(their, was) || isSame(their, my)) continue;
    if (isSame(my, was)) values[name] = their;
    else if (Array.isArray(their)) values[name] = mergedList(was, my, their);
    else if (their && typeof their === 'object') values[name] = { ...my, ...their };
    else clashes.push(name);
  }
  return { values, clashes };
}

/** The sentence beside a field that clashes. An id means nothing to a reader, so it needs `words`. */
export function clashNotice(name, value, words) {
  const shown = words ?? (name.endsWith('Id') ? null : value);
  const change =
    value === null || value === '' ? 'cleared' : shown === null ? 'changed' : `saved as “${shown}”`;
  return `This was ${change} while you were editing. Save again to replace that with what you entered.`;
}
