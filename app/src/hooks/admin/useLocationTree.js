import { useMemo, useState } from 'react';
import { toggled } from '../../helpers/choices';
import { foundLines, treeLines } from '../../helpers/locationTree';
import useBoard from '../sync/useBoard';

const OPEN_UP_TO = 30;

/** The board's locations as a list of tree lines, or those that a search finds. A small plant starts unfolded. */
export default function useLocationTree(search) {
  const { rows, loaded, refresh } = useBoard();
  const [flippedIds, setFlippedIds] = useState([]);
  const items = useMemo(() => {
    if (search) return foundLines(rows, search);
    const startsOpen = rows.length <= OPEN_UP_TO;
    return treeLines(rows, (id) => startsOpen !== flippedIds.includes(id));
  }, [rows, search, flippedIds]);
  return { items, loading: !loaded, refresh, toggle: (id) => setFlippedIds(toggled(flippedIds, id)) };
}
