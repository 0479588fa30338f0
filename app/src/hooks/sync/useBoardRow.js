import { useSelector } from 'react-redux';
import { selectRow } from '../../redux/boardSlice';

export default function useBoardRow(locationId) {
  return useSelector((state) => selectRow(state, locationId));
}
