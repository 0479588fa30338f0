import { permitActions } from '@work-permit/rules';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectRow } from '../../redux/boardSlice';
import { asExpected, withQueue } from '../../redux/overlay';
import { fetchPermit } from '../../redux/permitCache';
import { selectWaiting } from '../../redux/queueSlice';
import { selectOnline } from '../../redux/sessionSlice';
import useCurrentUser from '../session/useCurrentUser';
import usePlant from '../session/usePlant';
import useNow from '../sync/useNow';

/** One permit from the device's cache, kept fresh, with this person's queued items laid over it. */
export default function usePermit(id) {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const plant = usePlant();
  const now = useNow(2_000);
  const cached = useSelector((state) => state.permits[id]?.permit);
  const rowRevision = useSelector((state) => selectRow(state, cached?.locationId)?.revision);
  const waiting = useSelector(selectWaiting);
  const online = useSelector(selectOnline);
  const [failure, setFailure] = useState(null);

  const refresh = useCallback(
    () =>
      dispatch(fetchPermit(id)).then(
        () => setFailure(null),
        (error) => setFailure({ id, error }),
      ),
    [dispatch, id],
  );

  useEffect(() => {
    if (id) refresh();
  }, [id, online, refresh, rowRevision]);

  const laidOver = useMemo(() => cached && withQueue(cached, waiting), [cached, waiting]);
  // Held as text, so that the permit keeps its identity through ticks that change nothing.
  const allowed =
    laidOver && user && JSON.stringify(permitActions({ permit: asExpected(laidOver), user, now, plant }));
  const permit = useMemo(
    () => (allowed ? { ...laidOver, ...JSON.parse(allowed) } : null),
    [allowed, laidOver],
  );

  const error = !permit && failure?.id === id ? failure?.error : null;
  return { permit, loading: Boolean(id) && !permit && !error, error, refresh };
}
