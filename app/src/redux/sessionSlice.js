import { createAction, createSlice, original } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';

export const sessionOpened = createAction('session/opened');
export const sessionClosed = createAction('session/closed');
export const boardPolled = createAction('session/polled');

const NOBODY = {
  user: null,
  inbox: { waiting: 0, toSign: [], work: [], strayVisits: [], alerts: [], notices: [] },
  homeTab: 'Board',
  keys: {},
  firstRunDone: false,
  mustSetPassword: false,
  online: true,
  syncedAt: null,
  triedAt: null,
  sending: 0,
};

const slice = createSlice({
  name: 'session',
  initialState: {
    ...NOBODY,
    restored: false,
    server: null,
    plant: null,
    ended: null,
    simulation: { position: 'near', biometrics: true },
  },
  reducers: {
    deviceRestored: (state, { payload }) => ({ ...state, ...payload }),
    restoreFinished: (state) => ({ ...state, restored: true }),
    plantFound: (state, { payload: { server, plant } }) => ({ ...state, server, plant }),
    connectionLost: (state) => ({ ...state, online: false }),
    pollFailed: (state, { payload: triedAt }) => ({ ...state, online: false, triedAt }),
    sendingChanged: (state, { payload: by }) => ({ ...state, sending: Math.max(0, state.sending + by) }),
    userChanged: (state, { payload: user }) => ({ ...state, user }),
    firstRunFinished: (state) => ({ ...state, firstRunDone: true }),
    passwordSet(state) {
      state.mustSetPassword = false;
      state.user.hasPassword = true;
    },
    keyEnrolled(state, { payload: { method, key } }) {
      state.keys[method] = key;
    },
    keyDropped(state, { payload: method }) {
      delete state.keys[method];
    },
    simulationChanged(state, { payload: changes }) {
      Object.assign(state.simulation, changes);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (state, { payload }) => ({
        ...state,
        ...NOBODY,
        ...payload.session,
        ended: null,
      }))
      .addCase(sessionClosed, (state, { payload: ended = null }) => ({ ...state, ...NOBODY, ended }))
      .addCase(boardPolled, (state, { payload: { serverTime, inbox } }) => {
        state.online = true;
        state.syncedAt = Date.parse(serverTime);
        if (!inbox) return;
        const { user, plant, ...news } = inbox;
        // Whatever is unchanged stays the same object, or any news would redraw everything that reads the user.
        for (const [key, value] of Object.entries({ user, plant, inbox: news })) {
          state[key] = replaceEqualDeep(original(state)[key], value);
        }
      }),
});

export const {
  connectionLost,
  deviceRestored,
  firstRunFinished,
  keyDropped,
  keyEnrolled,
  passwordSet,
  plantFound,
  pollFailed,
  restoreFinished,
  sendingChanged,
  simulationChanged,
  userChanged,
} = slice.actions;

export const selectUser = (state) => state.session.user;
export const selectPlant = (state) => state.session.plant;
export const selectOnline = (state) => state.session.online;

/** Whose data this is. Everything kept on the device for a person lies under this path. */
export const ownerPath = (plant, user) => `${plant.id}/${user.id}`;
export const selectOwner = ({ session: { plant, user } }) => (user ? ownerPath(plant, user) : null);

const NOTHING_SIMULATED = { position: 'real', biometrics: false };

export const selectSimulation = ({ session }) =>
  session.plant?.standIn ? session.simulation : NOTHING_SIMULATED;

export function selectStage({ session }) {
  if (!session.restored) return 'loading';
  if (!session.user) return 'signed_out';
  if (session.mustSetPassword) return 'set_password';
  return session.firstRunDone ? 'ready' : 'first_run';
}

export default slice.reducer;
