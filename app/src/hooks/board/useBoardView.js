import { useCallback, useMemo, useState } from 'react';
import { exceptionsFirst, ledBy, matchingRows, rowTagged, without } from '../../helpers/board';
import useRemembered from '../ui/useRemembered';
import useSplitRows from './useSplitRows';

const NO_FILTERS = { status: null, areaId: null, type: null, company: null, authorityId: null };
const NO_GLANCE = { search: '', focus: null };
const FOLD_IDLE_ABOVE = 30;
const MOST_IDLE_FOUND = 60;

/**
 * The board as one person has narrowed it: by filters, which are remembered, and by a passing glance.
 * A long tail of idle locations is folded away until asked for.
 */
export default function useBoardView() {
  const { busyRows, idleRows } = useSplitRows();
  const [kept, keep] = useRemembered('board filters', NO_FILTERS);
  const [glanced, setGlanced] = useState(NO_GLANCE);
  const [unfolded, setUnfolded] = useState(false);
  const filters = useMemo(() => ({ ...kept, ...glanced }), [kept, glanced]);
  const toggleIdle = useCallback(() => setUnfolded((was) => !was), []);
  const glance = useCallback((changes) => setGlanced((current) => ({ ...current, ...changes })), []);
  const narrow = useCallback((changes) => keep({ ...kept, ...changes }), [keep, kept]);

  const searching = Boolean(filters.search.trim());
  const busyMatches = useMemo(() => matchingRows(busyRows, filters), [busyRows, filters]);
  const idleMatches = useMemo(() => matchingRows(idleRows, filters), [idleRows, filters]);
  const tagged = useMemo(
    () => rowTagged(busyMatches, filters.search) ?? rowTagged(idleMatches, filters.search),
    [busyMatches, idleMatches, filters],
  );
  const busy = useMemo(() => ledBy(tagged, busyMatches), [tagged, busyMatches]);
  const idleView = useMemo(() => {
    const matches = without(idleMatches, tagged);
    const foldable =
      matches.length > (searching ? MOST_IDLE_FOUND : FOLD_IDLE_ABOVE) && filters.status !== 'idle';
    const foldedTo = searching ? MOST_IDLE_FOUND : 0;
    const shown = foldable && !unfolded ? matches.slice(0, foldedTo) : matches;
    return { idle: exceptionsFirst(shown), idleCount: matches.length, foldable };
  }, [idleMatches, tagged, filters, searching, unfolded]);

  return {
    ...idleView,
    busy,
    busyRows,
    idleRows,
    filters,
    searching,
    kept,
    unfolded,
    toggleIdle,
    glance,
    narrow,
    clear() {
      keep(NO_FILTERS);
      setGlanced(NO_GLANCE);
    },
  };
}
