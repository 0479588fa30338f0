import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { isIdle } from '../helpers/board';
import { boardPolled, sessionClosed, sessionOpened } from './sessionSlice';

const EMPTY = { rows: {}, cursor: null, loaded: false };

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

const slice = createSlice({
  name: 'board',
  initialState: EMPTY,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload: { rows } }) =>
        rows ? { rows: byId(rows), cursor: null, loaded: true } : EMPTY,
      )
      .addCase(sessionClosed, () => EMPTY)
      .addCase(boardPolled, (state, { payload: { cursor, full, locations, removed } }) => {
        if (full) return { rows: byId(locations), cursor, loaded: true };
        for (const row of locations) state.rows[row.id] = row;
        for (const id of removed) delete state.rows[id];
        state.cursor = cursor;
      }),
});

export const selectRows = createSelector([(state) => state.board.rows], (rows) => Object.values(rows));

const sameRows = (a, b) => a.length === b.length && a.every((row, index) => row === b[index]);

const selectWhere = (test) =>
  createSelector([selectRows], (rows) => rows.filter(test), {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: sameRows },
  });

// Each keeps its identity while only the other changes.
export const selectIdleRows = selectWhere(isIdle);
export const selectBusyRows = selectWhere((row) => !isIdle(row));

export default slice.reducer;
