import { useSelector } from 'react-redux';
import { selectUser } from '../../redux/sessionSlice';

export default function useCurrentUser() {
  return useSelector(selectUser);
}
