import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from './sessionSlice';

const FAULTS_UNTIL_STUCK = 3;

/** An item on which the server fails again and again. It is still tried, and no longer holds up the rest. */
export const isStuck = ({ faults = 0 }) => faults >= FAULTS_UNTIL_STUCK;

const replace = (items, { payload: item }) => items.map((each) => (each.id === item.id ? item : each));

const slice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    itemQueued: (items, { payload: item }) => [...items, item],
    itemConfirmed: (items, { payload: item }) => items.filter(({ id }) => id !== item.id),
    itemRefused: replace,
    itemFailed: replace,
    itemDismissed: (items, { payload: id }) => items.filter((item) => item.id !== id),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (_, { payload }) => payload.queue).addCase(sessionClosed, () => []),
});

export const { itemConfirmed, itemDismissed, itemFailed, itemQueued, itemRefused } = slice.actions;

const itemsWhere = (test) => createSelector([(state) => state.queue], (items) => items.filter(test));

export const selectUnsent = itemsWhere((item) => !item.refusal);
export const selectRefused = itemsWhere((item) => item.refusal);

/** What the person is waiting on. A report of a refused attempt is sent too, but confirms nothing. */
export const selectWaiting = itemsWhere((item) => !item.refusal && item.kind !== 'attempt');

export default slice.reducer;
