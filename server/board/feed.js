import { boardRowFor, viewOf } from '../access/visibility.js';
import { boardRowOf } from './row.js';

const FULL = -1;
const MOST_DELTAS_KEPT = 2000;

/** An archived location leaves the board, unless something there still needs attention. */
const isShown = (site) => !site.place.archived || site.permits.length + site.alerts.length > 0;

/** The board's rows as JSON text. Each row is written once per change, and each delta once per revision and view. */
export function createFeed(mirror) {
  const rowTexts = new WeakMap();
  const deltas = new Map();
  let deltasRevision;

  function rowText(site, user) {
    if (!rowTexts.has(site)) rowTexts.set(site, new Map());
    const texts = rowTexts.get(site);
    const view = site.permits.length + site.alerts.length > 0 ? viewOf(user) : 'anyone';
    if (!texts.has(view)) texts.set(view, JSON.stringify(boardRowFor(user, boardRowOf(site))));
    return texts.get(view);
  }

  function writeDelta(user, since) {
    const changed = mirror.sitesChangedAfter(since);
    const rows = changed.filter(isShown).map((site) => rowText(site, user));
    const removed = since === FULL ? [] : changed.filter((site) => !isShown(site)).map(({ id }) => id);
    return `"full":${since === FULL},"locations":[${rows.join(',')}],"removed":${JSON.stringify(removed)}`;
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

    deltaText(user, since) {
      if (deltasRevision !== mirror.revision || deltas.size > MOST_DELTAS_KEPT) deltas.clear();
      deltasRevision = mirror.revision;
      const key = viewOf(user) + since;
      if (!deltas.has(key)) deltas.set(key, writeDelta(user, since));
      return deltas.get(key);
    },
  };
}
