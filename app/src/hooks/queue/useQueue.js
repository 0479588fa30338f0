import { useDispatch, useSelector } from 'react-redux';
import { dismissItem } from '../../redux/outbox';
import { selectRefused, selectWaiting } from '../../redux/queueSlice';
import { sync } from '../../redux/sync';

export default function useQueue() {
  const dispatch = useDispatch();
  return {
    waiting: useSelector(selectWaiting),
    refused: useSelector(selectRefused),
    dismiss: (id) => dispatch(dismissItem(id)),
    sendNow: () => dispatch(sync()),
  };
}
