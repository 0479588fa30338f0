import { useMemo, useState } from 'react';
import { toggled } from '../../helpers/choices';
import { treeLines } from '../../helpers/locationTree';
import useBoard from '../sync/useBoard';

const OPEN_UP_TO = 30;

/** The board's locations as a list of tree lines. A small plant starts unfolded. */
export default function useLocationTree() {
  const { rows, loaded, refresh } = useBoard();
  const [flippedIds, setFlippedIds] = useState([]);
  const items = useMemo(() => {
    const startsOpen = rows.length <= OPEN_UP_TO;
    return treeLines(rows, (id) => startsOpen !== flippedIds.includes(id));
  }, [rows, flippedIds]);
  return { items, loading: !loaded, refresh, toggle: (id) => setFlippedIds(toggled(flippedIds, id)) };
}
