import { isWorthRetrying, NoAnswer, ServerFault } from '../api/errors';
import permits from '../api/permits';
import presence from '../api/presence';
import refusalNotice from '../helpers/refusalNotice';
import { serverNow } from '../libs/clock';
import PushChannel from '../libs/PushChannel';
import { freshenPermit } from './permitCache';
import { nextPosition, removeItem, saveItem } from './persistence';
import {
  isStuck,
  itemConfirmed,
  itemDismissed,
  itemFailed,
  itemQueued,
  itemRefused,
  selectRefused,
  selectUnsent,
} from './queueSlice';
import { isSettled } from './refusals';
import {
  keyDropped,
  ownerPath,
  selectOnline,
  selectOwner,
  selectPlant,
  sendingChanged,
} from './sessionSlice';
import { sharingTurns, takingTurns } from './turns';

const CALLS = {
  signature: (item, body) => permits.sign(item.permitId, body),
  check_in: (_, body) => presence.checkIn(body),
  check_out: (_, body) => presence.checkOut(body),
  stop: (item, body) => permits.stopWork(item.permitId, body),
  attempt: (_, body) => presence.reportAttempt(body),
};

const inTurn = takingTurns();
const inSharedTurn = sharingTurns();

const send = (item, body) => async (dispatch) => {
  try {
    await CALLS[item.kind](item, body);
  } catch (error) {
    if (error.details?.enrol) dispatch(keyDropped(item.method));
    throw error;
  }
};

const confirm = (owner, item) => async (dispatch, getState) => {
  await removeItem(owner, item.id);
  if (selectOwner(getState()) !== owner) return;
  dispatch(itemConfirmed(item));
  dispatch(freshenPermit(item.permitId));
};

const refuse = (owner, item, error) => async (dispatch, getState) => {
  const { strokes, ...body } = item.body;
  const refused = {
    ...item,
    body,
    refusal: { code: error.code, message: error.message },
    refusedAt: serverNow(),
  };
  await saveItem(owner, refused);
  if (selectOwner(getState()) !== owner) return;
  dispatch(itemRefused(refused));
  dispatch(freshenPermit(item.permitId));
  PushChannel.deliver(refusalNotice(refused));
};

const noteFault = (owner, item) => async (dispatch, getState) => {
  if (isStuck(item)) return item;
  const failed = { ...item, faults: (item.faults ?? 0) + 1 };
  await saveItem(owner, failed);
  if (selectOwner(getState()) === owner) dispatch(itemFailed(failed));
  return failed;
};

/**
 * Whether an item must wait for one of those before it. The server puts a check-out in its place by its own time. A
 * signature is judged by what came before it on its permit, and waits even for an item that is stuck.
 */
const isHeldBack = (item, earlier) =>
  earlier.some((before) => {
    if (item.kind === 'check_out') return !before.faults;
    return !isStuck(before) || (item.kind === 'signature' && item.permitId === before.permitId);
  });

const drain = (owner) => async (dispatch, getState) => {
  const failed = [];
  for (const item of selectUnsent(getState())) {
    if (selectOwner(getState()) !== owner) return;
    if (isHeldBack(item, failed)) continue;
    try {
      await dispatch(send(item, { ...item.body, queued: true }));
      await dispatch(confirm(owner, item));
    } catch (error) {
      if (error instanceof ServerFault) failed.push(await dispatch(noteFault(owner, item)));
      else if (isWorthRetrying(error)) return;
      else await dispatch(item.kind === 'attempt' ? confirm(owner, item) : refuse(owner, item, error));
    }
  }
};

/** The server may have newer news of a permit than this device, but it has none of the position. */
const withoutAnswer = (refusal) =>
  ['too_far', 'no_position'].includes(refusal.code)
    ? refusal
    : new NoAnswer(
        `The server did not answer, so this check-in may or may not count. Stay out until it shows here. By the last news on this device: ${refusal.message}`,
      );

/** Runs a thunk that may end in a `submit`, so that signing out meanwhile can be warned of. */
export const whileSending = (thunk) => async (dispatch) => {
  dispatch(sendingChanged(1));
  try {
    return await dispatch(thunk);
  } finally {
    dispatch(sendingChanged(-1));
  }
};

/** Sends what is queued, in order. It stops when the server doesn't answer, and goes on past a refused item. */
export const sendQueue = () => (dispatch, getState) =>
  inSharedTurn(() => inTurn(() => dispatch(drain(selectOwner(getState())))));

/**
 * Stores a signature, check-in, check-out or stop on the device, then sends it if the server can be reached.
 * Resolves to 'confirmed' or 'queued', and rejects with the refusal otherwise. `person` is whom it is about.
 *
 * `offlineRefusal` is what the rules said of the cached permit. The server's word outranks it, but with no
 * word it stands, and what is left in the queue is only a report of the attempt.
 */
export const submit =
  ({ permit, user, person = user, offlineRefusal, ...details }) =>
  (dispatch, getState) => {
    // Named by the caller, since the session may have ended during a prompt or the wait for a position.
    const owner = ownerPath(selectPlant(getState()), user);
    const isSameOwner = () => selectOwner(getState()) === owner;

    return inTurn(async () => {
      if (selectOnline(getState())) await dispatch(drain(owner));
      const item = {
        ...details,
        title: person.id === user.id ? details.title : `${details.title} of ${person.name}`,
        id: details.body.id,
        position: await nextPosition(owner),
        permitId: permit.id,
        permitNumber: permit.number,
        version: permit.version,
        user: { id: user.id, name: user.name },
        person: { id: person.id, name: person.name },
      };
      let isUnanswered = false;
      const fallback = offlineRefusal ? { ...item, kind: 'attempt' } : item;
      await saveItem(owner, fallback);

      if (isSameOwner() && selectOnline(getState()) && !isHeldBack(item, selectUnsent(getState()))) {
        try {
          await dispatch(send(item, item.body));
          await dispatch(confirm(owner, item));
          return 'confirmed';
        } catch (error) {
          if (!isWorthRetrying(error)) {
            await removeItem(owner, item.id);
            dispatch(freshenPermit(permit.id));
            throw error;
          }
          isUnanswered = true;
        }
      }

      if (isSameOwner()) dispatch(itemQueued(fallback));
      if (offlineRefusal) throw isUnanswered ? withoutAnswer(offlineRefusal) : offlineRefusal;
      return 'queued';
    });
  };

export const dismissItem = (id) => async (dispatch, getState) => {
  await removeItem(selectOwner(getState()), id);
  dispatch(itemDismissed(id));
};

export const dropSettledRefusals = () => async (dispatch, getState) => {
  for (const item of selectRefused(getState())) {
    if (isSettled(item, getState().permits[item.permitId]?.permit)) await dispatch(dismissItem(item.id));
  }
};
