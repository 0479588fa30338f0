import { HOUR, toIso } from '@work-permit/rules';
import { isWorthRetrying } from '../api/errors';
import muster from '../api/muster';
import { toastError } from '../helpers/toast';
import { serverNow } from '../libs/clock';
import { selectTicks, tickSettled } from './ticksSlice';
import { sharingTurns } from './turns';

// An older tick belongs to an earlier count, and would show as safe somebody who has since gone back in.
const TICK_LIFE_MS = 2 * HOUR;

const inSharedTurn = sharingTurns();

/** Sends the device's ticks, and lets go of them once `refresh` has brought a board that shows them. */
export const sendTicks = (refresh) => (dispatch, getState) =>
  inSharedTurn(async () => {
    const answered = [];
    for (const [checkInId, { counted, at }] of Object.entries(selectTicks(getState()))) {
      try {
        if (serverNow() - at < TICK_LIFE_MS) await muster.count({ checkInId, counted, at: toIso(at) });
      } catch (failure) {
        if (isWorthRetrying(failure)) break;
        toastError(failure);
      }
      answered.push({ checkInId, counted });
    }
    if (answered.length > 0 && (await dispatch(refresh())))
      answered.forEach((tick) => dispatch(tickSettled(tick)));
  });
