import { createSlice } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from './sessionSlice';

/** Roll-call ticks that the board doesn't show yet, as { counted, at } by check-in. */
const slice = createSlice({
  name: 'ticks',
  initialState: {},
  reducers: {
    ticked(ticks, { payload: { checkInId, ...tick } }) {
      ticks[checkInId] = tick;
    },
    tickSettled(ticks, { payload: { checkInId, counted } }) {
      // A later tick of the same person must not be undone by the answer to this one.
      if (ticks[checkInId]?.counted === counted) delete ticks[checkInId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (_, { payload }) => payload.ticks).addCase(sessionClosed, () => ({})),
});

export const { ticked, tickSettled } = slice.actions;

export const selectTicks = (state) => state.ticks;

export default slice.reducer;
