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

// The server trims text, and stores as a number what was typed as one.
const readsAlike = (a, b) => isSame(a, b) || (typeof a !== 'object' && String(a).trim() === String(b));

/** The list with those changes of `sent` that `theirs` shows. */
const arrivedIn = (base, sent, theirs) => [
  ...base.filter((entry) => holds(sent, entry) || holds(theirs, entry)),
  ...sent.filter((entry) => !holds(base, entry) && holds(theirs, entry)),
];

/**
 * The base for a merge after saves that got no answer, whose values `unconfirmed` lists. What arrived of them is no
 * colleague's change, so undoing it is a change of mine.
 */
export function baseAfter(unconfirmed, base, mine, theirs) {
  function baseOf(name) {
    const [was, their] = [base[name], theirs[name]];
    const sent = unconfirmed.map((values) => values[name]).filter((value) => !isSame(value, was));
    if (sent.length === 0 || isSame(their, was)) return was;
    if (Array.isArray(their)) return sent.reduce((list, entries) => arrivedIn(list, entries, their), was);
    if (sent.some((value) => readsAlike(value, their))) return their;
    // It can't be told whose value this is, so an undo must clash with it.
    return isSame(mine[name], was) ? sent[0] : was;
  }
  return Object.fromEntries(Object.keys(theirs).map((name) => [name, baseOf(name)]));
}

/** The sentence beside a field that clashes. An id means nothing to a reader, so it needs `words`. */
export function clashNotice(name, value, words) {
  const shown = words ?? (name.endsWith('Id') ? null : value);
  const isCleared = !words && (value === null || value === '');
  const change = isCleared ? 'cleared' : shown === null ? 'changed' : `saved as “${shown}”`;
  return `This was ${change} while you were editing. Save again to replace that with what you entered.`;
}
