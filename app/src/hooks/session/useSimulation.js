import { useDispatch, useSelector } from 'react-redux';
import { selectSimulation } from '../../redux/sessionSlice';
import { changeSimulation } from '../../redux/signIn';

export default function useSimulation() {
  const dispatch = useDispatch();
  return { ...useSelector(selectSimulation), change: (changes) => dispatch(changeSimulation(changes)) };
}
