import { isWorthRetrying } from '../api/errors';
import permits from '../api/permits';
import presence from '../api/presence';
import refusalNotice from '../helpers/refusalNotice';
import PushChannel from '../libs/PushChannel';
import { freshenPermit } from './permitCache';
import { nextPosition, removeItem, saveItem } from './persistence';
import { itemConfirmed, itemDismissed, itemQueued, itemRefused, selectUnsent } from './queueSlice';
import { keyDropped, ownerPath, selectOnline, selectOwner, selectPlant } from './sessionSlice';
import { sharingTurns, takingTurns } from './turns';

const CALLS = {
  signature: (item, body) => permits.sign(item.permitId, body),
  check_in: (_, body) => presence.checkIn(body),
  check_out: (_, body) => presence.checkOut(body),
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
  const refused = { ...item, body, refusal: { code: error.code, message: error.message } };
  await saveItem(owner, refused);
  if (selectOwner(getState()) !== owner) return;
  dispatch(itemRefused(refused));
  dispatch(freshenPermit(item.permitId));
  PushChannel.deliver(refusalNotice(refused));
};

const drain = (owner) => async (dispatch, getState) => {
  for (const item of selectUnsent(getState())) {
    if (selectOwner(getState()) !== owner) return;
    try {
      await dispatch(send(item, { ...item.body, queued: true }));
      await dispatch(confirm(owner, item));
    } catch (error) {
      if (isWorthRetrying(error)) return;
      await dispatch(item.kind === 'attempt' ? confirm(owner, item) : refuse(owner, item, error));
    }
  }
};

/** Sends what is queued, in order. It stops at an item that gets no answer and goes on past a refused one. */
export const sendQueue = () => (dispatch, getState) =>
  inSharedTurn(() => inTurn(() => dispatch(drain(selectOwner(getState())))));

/**
 * Stores a signature, check-in or check-out on the device, then sends it if the server can be reached.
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
      const fallback = offlineRefusal ? { ...item, kind: 'attempt' } : item;
      await saveItem(owner, fallback);

      if (isSameOwner() && selectOnline(getState()) && selectUnsent(getState()).length === 0) {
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
        }
      }

      if (isSameOwner()) dispatch(itemQueued(fallback));
      if (offlineRefusal) throw offlineRefusal;
      return 'queued';
    });
  };

export const dismissItem = (id) => async (dispatch, getState) => {
  await removeItem(selectOwner(getState()), id);
  dispatch(itemDismissed(id));
};
