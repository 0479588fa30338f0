import { hasRole } from '@work-permit/rules';
import auth from '../api/auth';
import { connect } from '../api/client';
import plantApi from '../api/plant';
import settings from '../api/settings';
import { setClock } from '../libs/clock';
import deviceLabel from '../libs/deviceLabel';
import secureStorage from '../libs/secureStorage';
import serverAddress from '../libs/serverAddress';
import storage from '../libs/storage';
import { forgetCache, forgetOtherPlants, loadOwner } from './persistence';
import { selectWaiting } from './queueSlice';
import {
  connectionLost,
  deviceRestored,
  ownerPath,
  plantFound,
  restoreFinished,
  selectOwner,
  selectUser,
  sessionClosed,
  sessionOpened,
  simulationChanged,
} from './sessionSlice';

const SESSION_KEY = 'session';
const SIGN_OUT_WAIT_MS = 2_000;

const closeSession = (token, reason) => async (dispatch, getState) => {
  const state = getState();
  connect({ server: state.session.server });
  dispatch(
    sessionClosed(reason && { reason, email: selectUser(state).email, queued: selectWaiting(state).length }),
  );
  // In a browser, somebody else may have signed in since in another tab.
  const stored = await secureStorage.read(SESSION_KEY);
  if (!token || stored?.token === token) await secureStorage.remove(SESSION_KEY);
  await forgetCache(selectOwner(state));
};

const openSession =
  ({ server, token, plantId }, kept) =>
  (dispatch) => {
    connect({
      server,
      token,
      plantId,
      onSilence: () => dispatch(connectionLost()),
      onSessionEnd: (reason) => dispatch(closeSession(token, reason)),
    });
    dispatch(sessionOpened({ ...kept, session: { ...kept.session, server } }));
  };

/** Someone with a permit to work under comes back to the app to check in or out. */
const homeTabOf = ({ user, inbox }) =>
  inbox.work.length > 0 && hasRole(user, 'performer') ? 'MyWork' : 'Board';

/** Picks up where the device left off. It needs no connection. */
export const restoreSession = () => async (dispatch) => {
  try {
    const [server, simulation, stored] = await Promise.all([
      serverAddress.recall(),
      storage.read('simulation'),
      secureStorage.read(SESSION_KEY),
    ]);
    connect({ server });
    dispatch(deviceRestored({ server, ...(simulation && { simulation }) }));
    const kept = stored && (await loadOwner(`${stored.plantId}/${stored.userId}`));
    if (kept?.session.user && kept.clock) {
      setClock(kept.clock.serverTime, kept.clock.deviceTime);
      const session = { ...kept.session, syncedAt: kept.clock.syncedAt, homeTab: homeTabOf(kept.session) };
      dispatch(openSession(stored, { ...kept, session }));
    }
  } finally {
    dispatch(restoreFinished());
  }
};

export const findPlant = (server) => async (dispatch) => {
  connect({ server });
  const plant = await plantApi.get();
  setClock(Date.parse(plant.serverTime));
  await serverAddress.remember(server);
  dispatch(plantFound({ server, plant }));
  return plant;
};

const enter =
  ({ token, user }, start) =>
  async (dispatch, getState) => {
    const { server } = getState().session;
    // Asked again, since the demo may have been restarted, or the plant set up, while the form was open.
    const found = await dispatch(findPlant(server));
    // A link may open a screen that reads the settings before the first poll has brought them.
    connect({ server, token, plantId: found.id });
    const plant = { ...found, settings: await settings.get() };
    const stored = { server, token, plantId: plant.id, userId: user.id };
    await forgetOtherPlants(plant.id);
    const kept = await loadOwner(ownerPath(plant, user));
    await secureStorage.write(SESSION_KEY, stored, { thisTabOnly: plant.standIn });
    const session = { ...kept.session, ...start, user, plant, syncedAt: Date.parse(plant.serverTime) };
    dispatch(openSession(stored, { ...kept, session }));
  };

export const signIn =
  (credentials, { invited = false, skipFirstRun = false } = {}) =>
  async (dispatch) => {
    const answer = await auth.verify({ ...credentials, label: deviceLabel() });
    await dispatch(enter(answer, { mustSetPassword: invited, ...(skipFirstRun && { firstRunDone: true }) }));
  };

export const setUpPlant = (form) => async (dispatch) => dispatch(enter(await plantApi.setUp(form), {}));

/** Signs out on the device even if the server can't be told. Queued items stay for their owner. */
export const signOut = () => async (dispatch, getState) => {
  const owner = selectOwner(getState());
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, SIGN_OUT_WAIT_MS);
    const done = () => resolve(clearTimeout(timer));
    auth.signOut().then(done, done);
  });
  if (owner && selectOwner(getState()) === owner) await dispatch(closeSession());
};

export const changeSimulation = (changes) => (dispatch, getState) => {
  dispatch(simulationChanged(changes));
  return storage.write('simulation', getState().session.simulation);
};
