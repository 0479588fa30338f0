import { BOARD_STATUS_LOOK } from '../../constants/board';
import { statusOf } from '../../helpers/locationStatus';
import useOutline from './useOutline';

/** Gives the pill of a board row, for lists in which an idle location has none. */
export default function useStatusLook() {
  const { inside } = useOutline();
  return (row) => {
    const status = statusOf(row, inside);
    return status !== 'idle' && BOARD_STATUS_LOOK[status];
  };
}
