import { useDeferredValue, useMemo, useState } from 'react';
import { exceptionsFirst, matchingRows } from '../../helpers/board';
import useRemembered from '../ui/useRemembered';
import useSplitRows from './useSplitRows';

const NO_FILTERS = { status: null, area: null, type: null, company: null, authorityId: null };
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
  const [glance, setGlance] = useState(NO_GLANCE);
  const [unfolded, setUnfolded] = useState(false);
  const filters = useMemo(() => ({ ...kept, ...glance }), [kept, glance]);
  const settled = useDeferredValue(filters);

  const busy = useMemo(() => exceptionsFirst(matchingRows(busyRows, settled)), [busyRows, settled]);
  const idleView = useMemo(() => {
    const matches = matchingRows(idleRows, settled);
    const searching = Boolean(settled.search.trim());
    const foldable =
      matches.length > (searching ? MOST_IDLE_FOUND : FOLD_IDLE_ABOVE) && settled.status !== 'idle';
    const foldedTo = searching ? MOST_IDLE_FOUND : 0;
    const shown = foldable && !unfolded ? matches.slice(0, foldedTo) : matches;
    return { idle: exceptionsFirst(shown), idleCount: matches.length, foldable };
  }, [idleRows, settled, unfolded]);

  return {
    ...idleView,
    busy,
    busyRows,
    idleRows,
    filters,
    unfolded,
    toggleIdle: () => setUnfolded(!unfolded),
    glance: (changes) => setGlance((current) => ({ ...current, ...changes })),
    narrow: (changes) => keep({ ...kept, ...changes }),
    clear() {
      keep(NO_FILTERS);
      setGlance(NO_GLANCE);
    },
  };
}
