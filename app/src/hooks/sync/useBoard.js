import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectRows } from '../../redux/boardSlice';
import { poll } from '../../redux/sync';

export default function useBoard() {
  const dispatch = useDispatch();
  const rows = useSelector(selectRows);
  const loaded = useSelector((state) => state.board.loaded);
  const refresh = useCallback(() => dispatch(poll()), [dispatch]);
  return { rows, loaded, refresh };
}
