import { createSelector, createSlice, freeze, original } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isQuiet, statusesInside } from '../helpers/locationStatus';
import rowsWithArrivals from './boardOverlay';
import { selectWaiting } from './queueSlice';
import { boardPolled, sessionClosed, sessionOpened } from './sessionSlice';

// Plain lists, because copying a map of 8,000 rows at every poll blocks the screen. The few busy rows are kept
// apart from the many idle ones, and a list that a poll doesn't touch stays the same list.
const EMPTY = { busy: [], idle: [], outline: { inside: {}, stops: {} }, cursor: null, loaded: false };

/** What holds for a location even without its row: the work inside it, and the stopped areas' names by their ids. */
function outlineOf(busy, idle) {
  const stops = {};
  for (const rows of [busy, idle]) for (const row of rows) if (row.stopped) stops[row.areaId] = row.area;
  return { inside: statusesInside(busy), stops };
}

function withChanges(board, { locations, removed = [], cursor = null }) {
  const outdated = new Set([...removed, ...locations.map(({ id }) => id)]);
  const updated = (rows, belongs) => {
    const kept = outdated.size > 0 ? rows.filter(({ id }) => !outdated.has(id)) : rows;
    const arrived = locations.filter(belongs);
    // A list that is frozen already is spared Immer's walk through every row.
    return kept.length === rows.length && arrived.length === 0 ? rows : freeze(kept.concat(arrived));
  };
  const [busy, idle] = [updated(board.busy, (row) => !isQuiet(row)), updated(board.idle, isQuiet)];
  const outline = outdated.size > 0 ? replaceEqualDeep(board.outline, outlineOf(busy, idle)) : board.outline;
  return { busy, idle, outline, cursor, loaded: true };
}

const slice = createSlice({
  name: 'board',
  initialState: EMPTY,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload: { rows, outline, lacksPeople } }) =>
        rows
          ? { ...withChanges(EMPTY, { locations: rows }), ...(outline && { outline }), lacksPeople }
          : EMPTY,
      )
      .addCase(sessionClosed, () => EMPTY)
      .addCase(boardPolled, (state, { payload }) =>
        withChanges(payload.full ? EMPTY : original(state), payload),
      ),
});

function rowOn(board, id) {
  const isIt = (row) => row.id === id;
  return board.busy.find(isIt) ?? board.idle.find(isIt);
}

const selectBoard = createSelector(
  [({ board }) => board, ({ permits }) => permits, selectWaiting],
  (board, entries, waiting) => {
    const locations = rowsWithArrivals((id) => rowOn(board, id), entries, waiting);
    return locations.length > 0 ? withChanges(board, { locations }) : board;
  },
);

export const selectBusyRows = (state) => selectBoard(state).busy;
export const selectIdleRows = (state) => selectBoard(state).idle;
export const selectOutline = (state) => selectBoard(state).outline;
export const selectRows = createSelector([selectBusyRows, selectIdleRows], (busy, idle) => busy.concat(idle));
export const selectRow = (state, id) => rowOn(selectBoard(state), id);

export default slice.reducer;
