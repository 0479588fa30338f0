import { rollCallOf } from '@work-permit/rules';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isNoAnswer } from '../../api/errors';
import muster from '../../api/muster';
import { toastError } from '../../helpers/toast';
import { selectBusyRows } from '../../redux/boardSlice';
import { poll } from '../../redux/sync';

/** The roll, from the board on the device. A tick shows at once, and one made offline is sent on reconnecting. */
export default function useRollCall(areaId) {
  const dispatch = useDispatch();
  const rows = useSelector(selectBusyRows);
  const syncedAt = useSelector(({ session }) => session.syncedAt);
  const [ticks, setTicks] = useState({});
  const roll = useMemo(
    () => rollCallOf(rows.filter((row) => !areaId || row.areaId === areaId)),
    [rows, areaId],
  );

  async function tick(checkInId, counted) {
    const mine = { counted };
    // A later tick of the same person must not be undone by the answer to this one.
    const settle = (outcome) =>
      setTicks((all) => (all[checkInId] === mine ? { ...all, [checkInId]: outcome } : all));
    setTicks((all) => ({ ...all, [checkInId]: mine }));
    try {
      await muster.count(checkInId, counted);
      await dispatch(poll());
      settle(undefined);
    } catch (failure) {
      if (!isNoAnswer(failure)) toastError(failure);
      settle(isNoAnswer(failure) ? { counted, unsent: true } : undefined);
    }
  }

  const unsent = Object.entries(ticks).filter(([, entry]) => entry?.unsent);
  const sendAgain = useEffectEvent(() =>
    unsent.forEach(([checkInId, { counted }]) => tick(checkInId, counted)),
  );
  useEffect(() => {
    sendAgain();
  }, [syncedAt]);

  const people = roll.map((person) => ({
    ...person,
    id: person.checkInId,
    counted: Boolean(person.countedAt),
    ...ticks[person.checkInId],
  }));
  return { people, syncedAt, unsent: unsent.length, tick, refresh: () => dispatch(poll()) };
}
