import { useSelector } from 'react-redux';
import { selectStage } from '../../redux/sessionSlice';

export default function useSessionStage() {
  return useSelector(selectStage);
}
