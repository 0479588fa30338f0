import { useCallback, useMemo, useState } from 'react';
import { byName, ledBy, matchingRows, rowTagged, tally, without } from '../../helpers/board';
import { toggled } from '../../helpers/choices';
import { isInside, statusOf } from '../../helpers/locationStatus';
import useRemembered from '../ui/useRemembered';
import useOutline from './useOutline';
import useSplitRows from './useSplitRows';

const NO_FILTERS = { status: null, areaId: null, type: null, company: null, authorityId: null };
const NO_GLANCE = { search: '', focus: null };
const FOLD_ABOVE = 30;
const MOST_FOUND = 60;

/** Locations with no work or alert of their own, by what they read as. */
function groupsOf(rows, inside) {
  const groups = { inside: [], stopped: [], idle: [] };
  for (const row of rows) {
    const status = statusOf(row, inside);
    groups[isInside(status) ? 'inside' : status].push(row);
  }
  return Object.entries(groups).filter(([, members]) => members.length > 0);
}

/**
 * The board as one person has narrowed it: by filters, which are remembered, and by a passing glance.
 * After the `busy` locations come `groups` of the others, and a long group is folded away until asked for.
 */
export default function useBoardView() {
  const { busyRows, idleRows } = useSplitRows();
  const { inside } = useOutline();
  const [kept, keep] = useRemembered('board filters', NO_FILTERS);
  const [glanced, setGlanced] = useState(NO_GLANCE);
  const [unfoldedKeys, setUnfoldedKeys] = useState([]);
  const filters = useMemo(() => ({ ...kept, ...glanced }), [kept, glanced]);
  const toggleGroup = useCallback((key) => setUnfoldedKeys((keys) => toggled(keys, key)), []);
  const glance = useCallback((changes) => setGlanced((current) => ({ ...current, ...changes })), []);
  const narrow = useCallback((changes) => keep({ ...kept, ...changes }), [keep, kept]);

  const searching = Boolean(filters.search.trim());
  const busyMatches = useMemo(() => matchingRows(busyRows, filters, inside), [busyRows, filters, inside]);
  const idleMatches = useMemo(() => matchingRows(idleRows, filters, inside), [idleRows, filters, inside]);
  // Pressing one figure leaves the others as they were.
  const counts = useMemo(
    () => tally(filters.focus ? matchingRows(busyRows, { ...filters, focus: null }, inside) : busyMatches),
    [busyRows, busyMatches, filters, inside],
  );
  const tagged = useMemo(
    () => rowTagged(busyMatches, filters.search) ?? rowTagged(idleMatches, filters.search),
    [busyMatches, idleMatches, filters],
  );
  const busy = useMemo(() => ledBy(tagged, busyMatches), [tagged, busyMatches]);
  const groups = useMemo(
    () =>
      groupsOf(without(idleMatches, tagged), inside).map(([key, rows]) => {
        const foldable = rows.length > (searching ? MOST_FOUND : FOLD_ABOVE) && filters.status !== key;
        const folded = foldable && !unfoldedKeys.includes(key);
        const shown = folded ? rows.slice(0, searching ? MOST_FOUND : 0) : rows;
        return { key, rows: byName(shown), count: rows.length, foldable, folded };
      }),
    [idleMatches, tagged, inside, filters, searching, unfoldedKeys],
  );

  return {
    busy,
    groups,
    counts,
    found: busyMatches.length + idleMatches.length,
    busyRows,
    idleRows,
    inside,
    filters,
    searching,
    kept,
    toggleGroup,
    glance,
    narrow,
    clear() {
      keep(NO_FILTERS);
      setGlanced(NO_GLANCE);
    },
  };
}
