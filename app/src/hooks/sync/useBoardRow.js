import { useSelector } from 'react-redux';

export default function useBoardRow(locationId) {
  return useSelector((state) => state.board.rows[locationId]);
}
