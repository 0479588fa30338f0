import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { prepareSearch } from '../../helpers/board';
import { selectBusyRows, selectIdleRows } from '../../redux/boardSlice';

const ROWS_PER_TASK = 200;

/** The few rows where something is going on, and the many idle ones, which stay the same list from poll to poll. */
export default function useSplitRows() {
  const busyRows = useSelector(selectBusyRows);
  const idleRows = useSelector(selectIdleRows);

  // Done a little at a time, so that the first letter typed doesn't wait for thousands of rows.
  useEffect(() => {
    let timer;
    const prepareFrom = (start) => {
      prepareSearch(idleRows.slice(start, start + ROWS_PER_TASK));
      if (start + ROWS_PER_TASK < idleRows.length) timer = setTimeout(prepareFrom, 0, start + ROWS_PER_TASK);
    };
    prepareFrom(0);
    return () => clearTimeout(timer);
  }, [idleRows]);

  return { busyRows, idleRows };
}
