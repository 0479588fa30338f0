import permits from '../api/permits';
import { serverNow } from '../libs/clock';
import { selectRow } from './boardSlice';
import { permitReceived, permitWithdrawn } from './permitsSlice';
import { sharingTurns } from './turns';

// Eligibility can change with no trace on the permit or its board row.
const MAX_AGE_MS = 5 * 60_000;

const latestFetch = new Map();
const inSharedTurn = sharingTurns();

export const storePermit = (permit) => (dispatch, getState) => {
  latestFetch.delete(permit.id);
  const workIds = getState().session.inbox.work.map(({ id }) => id);
  dispatch(permitReceived({ entry: { permit, fetchedAt: serverNow() }, workIds }));
};

export const fetchPermit = (id) => async (dispatch) => {
  const answer = permits.get(id);
  latestFetch.set(id, answer);
  try {
    const permit = await answer;
    if (latestFetch.get(id) === answer) dispatch(storePermit(permit));
  } catch (error) {
    if (error.status === 404) dispatch(permitWithdrawn(id));
    throw error;
  }
};

/** For when the cached copy will do: the next poll shows the connection and fetches again. */
export const freshenPermit = (id) => (dispatch) => dispatch(fetchPermit(id)).catch(() => {});

function isStale(state, { id, revision }) {
  const entry = state.permits[id];
  if (!entry) return true;
  const latest = selectRow(state, entry.permit.locationId)?.revision ?? revision;
  return entry.permit.revision !== latest || Math.abs(serverNow() - entry.fetchedAt) > MAX_AGE_MS;
}

/** Keeps a performer's permits on the device before they are opened, for where there is no signal. */
export const keepWorkOnDevice = () => (dispatch, getState) =>
  inSharedTurn(async () => {
    for (const work of getState().session.inbox.work) {
      const state = getState();
      if (state.session.user && state.session.online && isStale(state, work)) {
        await dispatch(freshenPermit(work.id));
      }
    }
  });
