import { useSelector } from 'react-redux';
import { selectPlant } from '../../redux/sessionSlice';

export default function usePlant() {
  return useSelector(selectPlant);
}
