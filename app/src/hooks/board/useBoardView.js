import { useDeferredValue, useMemo, useState } from 'react';
import { exceptionsFirst, isIdle, matchingRows } from '../../helpers/board';

const NO_FILTERS = { search: '', focus: null, area: null, type: null, company: null };
const FOLD_IDLE_ABOVE = 30;

/** The board as one person has narrowed it. A long tail of idle locations is folded away until asked for. */
export default function useBoardView(rows) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [unfolded, setUnfolded] = useState(false);
  const settled = useDeferredValue(filters);

  const view = useMemo(() => {
    const matches = matchingRows(rows, settled);
    const idle = matches.filter(isIdle);
    const foldable = idle.length > FOLD_IDLE_ABOVE && !settled.search.trim();
    return {
      busy: exceptionsFirst(matches.filter((row) => !isIdle(row))),
      idle: foldable && !unfolded ? [] : exceptionsFirst(idle),
      idleCount: idle.length,
      foldable,
    };
  }, [rows, settled, unfolded]);

  return {
    ...view,
    filters,
    unfolded,
    toggleIdle: () => setUnfolded(!unfolded),
    narrow: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clear: () => setFilters(NO_FILTERS),
  };
}
