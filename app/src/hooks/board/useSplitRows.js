import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { exceptionsFirst, prepareSearch } from '../../helpers/board';
import { selectBusyRows, selectIdleRows } from '../../redux/boardSlice';

const ROWS_PER_TASK = 200;

/** Done a little at a time, so that the first letter typed doesn't wait for thousands of rows. */
function usePreparedSearch(rows) {
  useEffect(() => {
    const prepareFrom = (start) => {
      if (start >= rows.length) return prepareSearch(rows);
      prepareSearch(rows.slice(start, start + ROWS_PER_TASK));
      timer = setTimeout(prepareFrom, 0, start + ROWS_PER_TASK);
    };
    let timer = setTimeout(prepareFrom, 0, 0);
    return () => clearTimeout(timer);
  }, [rows]);
}

/** The rows where something is going on, worst first, and the many idle ones, which seldom change. */
export default function useSplitRows() {
  const busyRows = useSelector(selectBusyRows);
  const idleRows = useSelector(selectIdleRows);
  usePreparedSearch(busyRows);
  usePreparedSearch(idleRows);
  return { busyRows: useMemo(() => exceptionsFirst(busyRows), [busyRows]), idleRows };
}
