import { checkInRefusal, checkOutRefusal, enforce, toIso } from '@work-permit/rules';
import { CHECK_IN, CHECK_OUT, STOP } from '../constants/signing';
import { serverNow } from '../libs/clock';
import { newId } from '../libs/crypto';
import { locate } from './locate';
import { submit, whileSending } from './outbox';
import { asExpected } from './overlay';
import { selectPermitWithQueue } from './permitsSlice';

/** Reads the position once, and gives a function that tries to check one person in with it. */
const arriveAt = (permitId) => async (dispatch, getState) => {
  const { user, plant } = getState().session;
  const shown = selectPermitWithQueue(getState(), permitId);
  const fix = await dispatch(locate(shown.place));

  return (person = user) => {
    // Finding a position takes time. The attempt is for the permit as it was shown, judged by the latest news.
    const permit = asExpected(selectPermitWithQueue(getState(), permitId) ?? shown);
    const now = serverNow();
    const forUserId = person.id === user.id ? undefined : person.id;
    const attempt = { id: newId(), permitId, forUserId, epoch: shown.epoch, ...fix, at: toIso(now) };
    const offlineRefusal = checkInRefusal({ permit, user, plant, now, attempt });
    // The acceptance sheet opens at once, and the attempt that follows it is the one that the server sees.
    if (!forUserId && offlineRefusal?.code === 'not_accepted') return Promise.reject(offlineRefusal);
    return dispatch(
      submit({
        kind: 'check_in',
        title: CHECK_IN.record,
        permit,
        user,
        person,
        body: attempt,
        offlineRefusal,
      }),
    );
  };
};

/** Resolves to 'confirmed' or 'queued'. Online even a hopeless attempt is sent, so the server can raise its alert. */
export const checkIn = (permitId) => whileSending(async (dispatch) => (await dispatch(arriveAt(permitId)))());

/** Each person is judged alone. Resolves to a `{ person, outcome }` or a `{ person, refusal }` for each. */
export const checkInCrew = (permitId, people) =>
  whileSending(async (dispatch) => {
    const admit = await dispatch(arriveAt(permitId));
    const results = [];
    for (const person of people) {
      results.push(
        await admit(person).then(
          (outcome) => ({ person, outcome }),
          (refusal) => ({ person, refusal }),
        ),
      );
    }
    return results;
  });

export const checkOut = (permit, open, reason) => async (dispatch, getState) => {
  const { user } = getState().session;
  enforce(checkOutRefusal({ permit, user, checkIn: open, reason }));
  const person = { id: open.userId, name: open.name };
  const body = { id: newId(), checkInId: open.id, at: toIso(serverNow()), reason };
  return dispatch(
    whileSending(submit({ kind: 'check_out', title: CHECK_OUT.record, permit, user, person, body })),
  );
};

export const stopWork = (permit, reason) => (dispatch, getState) => {
  const { user } = getState().session;
  const body = { id: newId(), at: toIso(serverNow()), reason };
  return dispatch(whileSending(submit({ kind: 'stop', title: STOP.record, permit, user, body })));
};
