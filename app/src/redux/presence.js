import { checkInRefusal, checkOutRefusal, enforce, toIso } from '@work-permit/rules';
import { serverNow } from '../libs/clock';
import { newId } from '../libs/crypto';
import { locate } from './locate';
import { submit } from './outbox';
import { asExpected } from './overlay';
import { selectPermitWithQueue } from './permitsSlice';

/** Resolves to 'confirmed' or 'queued'. Online the attempt is always sent, so the server can raise its alert. */
export const checkIn = (permitId) => async (dispatch, getState) => {
  const { user, plant } = getState().session;
  const shown = selectPermitWithQueue(getState(), permitId);
  const fix = await dispatch(locate(shown.place));

  // Finding a position takes time. The attempt is for the permit as it was shown, judged by the latest news.
  const permit = asExpected(selectPermitWithQueue(getState(), permitId) ?? shown);
  const now = serverNow();
  const attempt = { id: newId(), permitId, epoch: shown.epoch, ...fix, at: toIso(now) };
  const offlineRefusal = checkInRefusal({ permit, user, plant, now, attempt });
  return dispatch(
    submit({ kind: 'check_in', title: 'Check-in', permit, user, body: attempt, offlineRefusal }),
  );
};

export const checkOut = (permit, open, reason) => async (dispatch, getState) => {
  const { user } = getState().session;
  enforce(checkOutRefusal({ permit, user, checkIn: open, reason }));
  const title = open.userId === user.id ? 'Check-out' : `Check-out of ${open.name}`;
  const body = { id: newId(), checkInId: open.id, at: toIso(serverNow()), reason };
  return dispatch(submit({ kind: 'check_out', title, permit, user, body }));
};
