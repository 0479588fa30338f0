import { createSlice, original } from '@reduxjs/toolkit';
import { withItem, withQueue } from './overlay';
import { itemConfirmed, itemRefused, selectWaiting } from './queueSlice';
import { sessionClosed, sessionOpened } from './sessionSlice';

const MAX_BROWSED = 40;

// The signal may drop again before the permit is refetched, and the person must still be able to check out.
function settle(entries, item) {
  for (const [id, { permit }] of Object.entries(original(entries))) {
    entries[id].permit = withItem(permit, item, { unconfirmed: false });
  }
}

const slice = createSlice({
  name: 'permits',
  initialState: {},
  reducers: {
    permitReceived(entries, { payload: { entry, workIds } }) {
      entries[entry.permit.id] = entry;
      const browsed = Object.values(entries).filter(({ permit }) => !workIds.includes(permit.id));
      browsed.sort((a, b) => b.fetchedAt - a.fetchedAt);
      for (const { permit } of browsed.slice(MAX_BROWSED)) {
        if (permit.id !== entry.permit.id) delete entries[permit.id];
      }
    },
    permitWithdrawn(entries, { payload: id }) {
      delete entries[id];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload }) =>
        Object.fromEntries(payload.permits.map((entry) => [entry.permit.id, entry])),
      )
      .addCase(sessionClosed, () => ({}))
      .addCase(itemConfirmed, (entries, { payload: item }) => settle(entries, item))
      .addCase(itemRefused, (entries, { payload: item }) => {
        if (item.kind === 'check_in') settle(entries, item);
      }),
});

export const { permitReceived, permitWithdrawn } = slice.actions;

export const selectPermitWithQueue = (state, id) =>
  state.permits[id] && withQueue(state.permits[id].permit, selectWaiting(state));

export default slice.reducer;
