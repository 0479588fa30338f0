import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import arrangeWork from '../../helpers/myWork';
import { withQueue } from '../../redux/overlay';
import { selectWaiting } from '../../redux/queueSlice';
import useCurrentUser from '../session/useCurrentUser';
import usePlant from '../session/usePlant';
import useInbox from '../sync/useInbox';
import useNow from '../sync/useNow';

/** The signed-in performer's permits, from the device alone. `missing` counts those not yet fetched. */
export default function useMyWork() {
  const user = useCurrentUser();
  const { utcOffsets } = usePlant();
  const { work, strayVisits } = useInbox();
  const now = useNow(10_000);
  const entries = useSelector((state) => state.permits);
  const waiting = useSelector(selectWaiting);
  const synced = useSelector((state) => state.board.loaded);

  return useMemo(() => {
    const permits = work
      .filter(({ id }) => entries[id])
      .map(({ id }) => withQueue(entries[id].permit, waiting));
    return {
      ...arrangeWork(permits, { user, now, utcOffsets }),
      strayVisits: strayVisits.filter(({ id }) => !waiting.some(({ body }) => body.checkInId === id)),
      synced,
      missing: work.length - permits.length,
    };
  }, [entries, now, strayVisits, synced, user, utcOffsets, waiting, work]);
}
