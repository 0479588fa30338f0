import { openCheckInOf } from '@work-permit/rules';
import { SCRAWL } from './office';

const settled = () => new Promise((resolve) => setTimeout(() => setImmediate(resolve)));

function loadAfresh() {
  let code;
  jest.isolateModules(() => {
    code = {
      appState: require('react-native').AppState,
      createStore: require('../../src/redux/store').default,
      ...require('../../src/libs/clock'),
      ...require('../../src/redux/outbox'),
      ...require('../../src/redux/permitsSlice'),
      ...require('../../src/redux/presence'),
      ...require('../../src/redux/queueSlice'),
      ...require('../../src/redux/refusals'),
      ...require('../../src/redux/sessionSlice'),
      ...require('../../src/redux/signIn'),
      ...require('../../src/redux/signing'),
      ...require('../../src/redux/sync'),
      ...require('../../src/redux/ticksSlice'),
    };
  });
  return code;
}

/** Starts the app without its screens. Nothing but the phone's storage carries over from an earlier launch. */
export async function launchApp() {
  await settled();
  const code = loadAfresh();
  const { dispatch, getState } = code.createStore();
  await dispatch(code.restoreSession());
  const shown = ({ id }) => code.selectPermitWithQueue(getState(), id);

  return {
    state: getState,
    now: code.serverNow,
    shown,
    /** `background` as the phone is locked, and `active` as it is unlocked. */
    become: (state) => code.appState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    stage: () => code.selectStage(getState()),
    waiting: () => code.selectWaiting(getState()),
    refused: () => code.selectRefusals(getState()),
    dismiss: (item) => dispatch(code.dismissItem(item.id)),
    sync: () => dispatch(code.sync()),
    tick: (checkInId, at = code.serverNow()) => dispatch(code.ticked({ checkInId, counted: true, at })),
    enrol: () => dispatch(code.enrolKey()),
    simulate: (changes) => dispatch(code.changeSimulation(changes)),
    signOut: () => dispatch(code.signOut()),
    async signIn({ url }, { email }) {
      await dispatch(code.findPlant(url));
      await dispatch(code.signIn({ email, code: '000000' }));
      await dispatch(code.sync());
    },
    sign: (permit, step, details) =>
      dispatch(code.signStep({ permit: shown(permit), step, strokes: SCRAWL, ...details })),
    checkIn: (permit) => dispatch(code.checkIn(permit.id)),
    checkInCrew: (permit, people) => dispatch(code.checkInCrew(permit.id, people)),
    stopWork: (permit, reason) => dispatch(code.stopWork(shown(permit), reason)),
    checkOut(permit, person = getState().session.user) {
      return dispatch(code.checkOut(shown(permit), openCheckInOf(shown(permit), person.id)));
    },
  };
}

/** A performer with an approved permit, signed in on the phone and ready to sign. */
export async function startShift({ office, network }, timing) {
  const worker = await office.hire('Łukasz Żółć');
  const permit = await office.approvedPermit([worker], timing);
  const app = await launchApp();
  await app.signIn(network, worker);
  await app.enrol();
  await settled();
  return { app, worker, permit };
}

export async function goOffline(app, network) {
  network.condition = 'down';
  await app.sync();
}

export async function reconnect(app, network) {
  network.condition = 'up';
  await app.sync();
}
