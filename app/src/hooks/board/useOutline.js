import { useSelector } from 'react-redux';
import { selectOutline } from '../../redux/boardSlice';

export default function useOutline() {
  return useSelector(selectOutline);
}
