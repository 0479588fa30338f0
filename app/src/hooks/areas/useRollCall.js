import { rollCallOf } from '@work-permit/rules';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { areasOf, isOnRoll } from '../../helpers/board';
import { serverNow } from '../../libs/clock';
import { selectBusyRows } from '../../redux/boardSlice';
import { sendTicks } from '../../redux/rollCall';
import { selectOnline } from '../../redux/sessionSlice';
import { poll } from '../../redux/sync';
import { selectTicks, ticked } from '../../redux/ticksSlice';

/** The roll, from the board on the device. A tick shows at once, and one made offline is sent on reconnecting. */
export default function useRollCall(areaId) {
  const dispatch = useDispatch();
  const rows = useSelector(selectBusyRows);
  const syncedAt = useSelector(({ session }) => session.syncedAt);
  const online = useSelector(selectOnline);
  const ticks = useSelector(selectTicks);
  const roll = useMemo(
    () => rollCallOf(rows.filter((row) => !areaId || row.areaId === areaId)),
    [rows, areaId],
  );

  function tick(checkInId, counted) {
    dispatch(ticked({ checkInId, counted, at: serverNow() }));
    dispatch(sendTicks(poll));
  }

  const people = roll.map((person) => ({
    ...person,
    id: person.checkInId,
    counted: ticks[person.checkInId]?.counted ?? Boolean(person.countedAt),
    unsent: !online && person.checkInId in ticks,
  }));
  const areas = useMemo(() => areasOf(rows.filter(isOnRoll)), [rows]);
  return { people, areas, syncedAt, tick, refresh: () => dispatch(poll()) };
}
