import { LRUCache } from 'lru-cache';
import { boardRowFor, rowsViewOf, viewOf } from '../access/visibility.js';
import { compressBeginning } from '../http/gzip.js';
import { boardRowOf } from './row.js';

const FULL = -1;
const WORTH_COMPRESSING = 2000;
const DELTA_CHARACTERS_KEPT = 64_000_000;

/** An archived location leaves the board, unless something there still needs attention. */
const isShown = (site) => !site.place.archived || site.permits.length + site.alerts.length > 0;

/** The board as JSON text. Each row is written once per change, and each delta once per revision and view. */
export function createFeed(mirror) {
  const texts = new WeakMap();
  const deltas = new LRUCache({ maxSize: DELTA_CHARACTERS_KEPT, sizeCalculation: ({ length }) => length });
  let deltasRevision;

  function rowText(row, user) {
    if (!texts.has(row)) texts.set(row, new Map());
    const [byView, view] = [texts.get(row), rowsViewOf(user, [row])];
    if (!byView.has(view)) byView.set(view, JSON.stringify(boardRowFor(user, row)));
    return byView.get(view);
  }

  function writeDelta(user, { rows, removed, full }) {
    const shown = rows.map((row) => rowText(row, user));
    // It is an unclosed object, which each answer ends in its own way.
    const text = () =>
      `{"full":${full},"locations":[${shown.join(',')}],"removed":${JSON.stringify(removed)}`;
    const length = shown.reduce((sum, row) => sum + row.length, 1);
    let compressed;
    return {
      length,
      text,
      compressed: length > WORTH_COMPRESSING && (() => (compressed ??= compressBeginning(text()))),
    };
  }

  function changesSince(since) {
    const [sites, full] = [mirror.sitesChangedAfter(since), since === FULL];
    const removed = full ? [] : sites.filter((site) => !isShown(site)).map(({ id }) => id);
    return { rows: sites.filter(isShown).map(boardRowOf), removed, full };
  }

  function remembered(key, make) {
    let delta = deltas.get(key);
    if (!delta) deltas.set(key, (delta = make()));
    return delta;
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
      return remembered(`${viewOf(user)} ${since}`, () => {
        const changes = changesSince(since);
        return remembered(`${rowsViewOf(user, changes.rows)} ${since}`, () => writeDelta(user, changes));
      });
    },
  };
}
