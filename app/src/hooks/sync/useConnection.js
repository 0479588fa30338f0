import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOnline } from '../../redux/sessionSlice';
import { sync } from '../../redux/sync';

export default function useConnection() {
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const offlineSince = useSelector(({ session }) => (session.online ? null : session.syncedAt));
  const retry = useCallback(() => dispatch(sync()), [dispatch]);
  return { online, offlineSince, retry };
}
