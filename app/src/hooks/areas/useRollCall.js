import { rollCallOf, toIso, toMs } from '@work-permit/rules';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { areasOf, isOnRoll } from '../../helpers/board';
import { serverNow } from '../../libs/clock';
import { selectBusyRows } from '../../redux/boardSlice';
import { sendTicks } from '../../redux/rollCall';
import { selectOnline, selectUser } from '../../redux/sessionSlice';
import { poll } from '../../redux/sync';
import { selectTicks, ticked } from '../../redux/ticksSlice';

/** Of this device's tick and the one on the board, the later stands. */
function withTick(person, tick, user) {
  const isLatest = tick && !(toMs(person.tickedAt) > tick.at);
  const own = isLatest && { countedAt: tick.counted ? toIso(tick.at) : null, countedByName: user.name };
  return { ...person, ...own, id: person.checkInId, counted: Boolean((own || person).countedAt) };
}

/** The roll, from the board on the device. A tick shows at once, and one made offline is sent on reconnecting. */
export default function useRollCall(areaId) {
  const dispatch = useDispatch();
  const rows = useSelector(selectBusyRows);
  const syncedAt = useSelector(({ session }) => session.syncedAt);
  const online = useSelector(selectOnline);
  const user = useSelector(selectUser);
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
    ...withTick(person, ticks[person.checkInId], user),
    unsent: !online && person.checkInId in ticks,
  }));
  const areas = useMemo(() => areasOf(rows.filter(isOnRoll)), [rows]);
  return { people, areas, syncedAt, tick, refresh: () => dispatch(poll()) };
}
