import { createSelector, createSlice, freeze, original } from '@reduxjs/toolkit';
import { isIdle } from '../helpers/board';
import { boardPolled, sessionClosed, sessionOpened } from './sessionSlice';

// Plain lists, because copying a map of 8,000 rows at every poll blocks the screen. The few busy rows are kept
// apart from the many idle ones, and a list that a poll doesn't touch stays the same list.
const EMPTY = { busy: [], idle: [], cursor: null, loaded: false };

function withChanges(board, { locations, removed = [], cursor = null }) {
  const outdated = new Set([...removed, ...locations.map(({ id }) => id)]);
  const updated = (rows, belongs) => {
    const kept = outdated.size > 0 ? rows.filter(({ id }) => !outdated.has(id)) : rows;
    const arrived = locations.filter(belongs);
    // A list that is frozen already is spared Immer's walk through every row.
    return kept.length === rows.length && arrived.length === 0 ? rows : freeze(kept.concat(arrived));
  };
  return {
    busy: updated(board.busy, (row) => !isIdle(row)),
    idle: updated(board.idle, isIdle),
    cursor,
    loaded: true,
  };
}

const slice = createSlice({
  name: 'board',
  initialState: EMPTY,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload: { rows, lacksPeople } }) =>
        rows ? { ...withChanges(EMPTY, { locations: rows }), lacksPeople } : EMPTY,
      )
      .addCase(sessionClosed, () => EMPTY)
      .addCase(boardPolled, (state, { payload }) =>
        withChanges(payload.full ? EMPTY : original(state), payload),
      ),
});

export const selectBusyRows = (state) => state.board.busy;
export const selectIdleRows = (state) => state.board.idle;
export const selectRows = createSelector([selectBusyRows, selectIdleRows], (busy, idle) => busy.concat(idle));

export function selectRow({ board }, id) {
  const isIt = (row) => row.id === id;
  return board.busy.find(isIt) ?? board.idle.find(isIt);
}

export default slice.reducer;
