import { LRUCache } from 'lru-cache';
import { boardRowFor, rowViewOf, viewOf } from '../access/visibility.js';
import { compressBeginning } from '../http/gzip.js';
import { boardRowOf } from './row.js';

const FULL = -1;
const WORTH_COMPRESSING = 2000;
const DELTA_CHARACTERS_KEPT = 64_000_000;

/** An archived location leaves the board, unless something there still needs attention. */
const isShown = (site) => !site.place.archived || site.permits.length + site.alerts.length > 0;

/** The board as JSON text. Each row is written once per change, and each delta once per revision and view. */
export function createFeed(mirror) {
  const rows = new WeakMap();
  const deltas = new LRUCache({ maxSize: DELTA_CHARACTERS_KEPT, sizeCalculation: ({ length }) => length });
  let deltasRevision;

  function rowText(site, user) {
    if (!rows.has(site)) rows.set(site, { row: boardRowOf(site), texts: new Map() });
    const { row, texts } = rows.get(site);
    const view = rowViewOf(user, row);
    if (!texts.has(view)) texts.set(view, JSON.stringify(boardRowFor(user, row)));
    return texts.get(view);
  }

  function writeDelta(user, since) {
    const changed = mirror.sitesChangedAfter(since);
    const shown = changed.filter(isShown).map((site) => rowText(site, user));
    const removed = since === FULL ? [] : changed.filter((site) => !isShown(site)).map(({ id }) => id);
    // It is an unclosed object, which each answer ends in its own way.
    const text = () =>
      `{"full":${since === FULL},"locations":[${shown.join(',')}],"removed":${JSON.stringify(removed)}`;
    const length = shown.reduce((sum, row) => sum + row.length, 1);
    let compressed;
    return {
      length,
      text,
      compressed: length > WORTH_COMPRESSING && (() => (compressed ??= compressBeginning(text()))),
    };
  }

  // A cursor from before a restore, or from another company's view, must not be taken for ours.
  const cursorPrefix = (user) => `${mirror.plant.generation}.${viewOf(user).slice(0, 8)}.`;

  return {
    cursorFor: (user) => cursorPrefix(user) + mirror.revision,

    /** The revision that a cursor stands for, or one that calls for the full board. */
    revisionOf(user, cursor) {
      const prefix = cursorPrefix(user);
      const digits = cursor?.startsWith(prefix) ? cursor.slice(prefix.length) : '';
      return /^\d+$/.test(digits) && Number(digits) <= mirror.revision ? Number(digits) : FULL;
    },

    /** What changed for this user since a revision: its `text()` and, if it is long, `compressed()`. */
    deltaFor(user, since) {
      if (deltasRevision !== mirror.revision) deltas.clear();
      deltasRevision = mirror.revision;
      const key = `${viewOf(user)} ${since}`;
      let delta = deltas.get(key);
      if (!delta) deltas.set(key, (delta = writeDelta(user, since)));
      return delta;
    },
  };
}
