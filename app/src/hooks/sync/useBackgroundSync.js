import { useQueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import PushChannel from '../../libs/PushChannel';
import { selectOnline, selectUser } from '../../redux/sessionSlice';
import { sync } from '../../redux/sync';

const POLL_EVERY_MS = 3_000;

/** Runs the poll and the queue for as long as somebody is signed in. */
export default function useBackgroundSync() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const userId = useSelector((state) => selectUser(state)?.id);
  const online = useSelector(selectOnline);

  useEffect(() => {
    if (!userId) return;
    const syncNow = () => dispatch(sync());
    const timer = setInterval(syncNow, POLL_EVERY_MS);
    const network = addNetworkStateListener(syncNow);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && syncNow());
    syncNow();
    return () => {
      clearInterval(timer);
      network.remove();
      foreground?.remove();
      queryClient.clear();
    };
  }, [dispatch, queryClient, userId]);

  useEffect(() => {
    if (!userId || !online) return;
    queryClient.invalidateQueries({}, { cancelRefetch: false });
    // Alerts come by the poll even if this fails, and it is tried again at the next reconnection.
    PushChannel.register(userId).catch(() => {});
  }, [online, queryClient, userId]);
}
