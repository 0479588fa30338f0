import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '@work-permit/rules';
import { Vibration } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PATIENTLY, press, see, type } from './support/screens';
import App from '../App';
import { POSITION_TIMEOUT_MS } from '../src/libs/positionFaults';
import { goOffline, startShift } from './support/app';
import { FAR_AWAY, SITE } from './support/office';
import { phone } from './support/phone';
import plantForTests from './support/plant';

const plant = plantForTests();

async function sizePad(width) {
  const pad = await screen.findByLabelText('Signature pad', {}, PATIENTLY);
  fireEvent(pad, 'layout', { nativeEvent: { layout: { width, height: width / 2 } } });
  // The gesture library takes up a changed handler in the next task.
  await act(() => new Promise(setImmediate));
}

const upwardStroke = (x, bottom, rise) => Array.from({ length: 12 }, (_, i) => ({ x, y: bottom - i * rise }));

function draw([first, ...rest]) {
  fireGestureHandler(getByGestureTestId('signature-pen'), [
    { state: State.BEGAN, ...first },
    ...rest.map((point) => ({ state: State.ACTIVE, ...point })),
    { state: State.END, ...rest.at(-1) },
  ]);
}

async function openAcceptance() {
  const shift = await startShift(plant);
  render(<App />);
  await press('Skip for now');
  await press('My work', 'tab');
  await press('Read and accept');
  await sizePad(320);
  return shift;
}

async function acceptedStrokes({ worker, permit }) {
  await see(/You accepted at/);
  const { signatures } = await worker.get(`/permits/${permit.id}`);
  return signatures
    .find(({ step }) => step === 'accept')
    .strokes.map((stroke) => stroke.map(({ x, y }) => ({ x, y })));
}

test('a performer goes from a new phone to checked in, through the screens', async () => {
  const { office, network } = plant;
  const worker = await office.hire('Γιώργος');
  const permit = await office.approvedPermit([worker]);
  render(<App />);

  await type('Server address', network.url);
  await press('Continue');
  await type('E-mail', worker.email);
  await press('Send me a code');
  await type('Six-digit code', '000000');
  await press('Set up biometrics');
  await see('Ready');
  await press('Allow location');
  await press('Continue');
  await press('My work', 'tab');

  phone.fix = FAR_AWAY;
  await press('Check in');
  await see(/You are 400 m from/);

  phone.fix = SITE;
  await press('Check in');
  await press('Confirm with biometrics');
  await see(/Draw your signature on the pad first/);

  network.condition = 'down';
  await sizePad(320);
  act(() => draw(upwardStroke(50, 150, 10)));
  await press('Confirm with biometrics');
  await see(/Offline since/);
  await see(/Acceptance, Check-in: queued, not confirmed/);
  expect((await office.read(permit)).state).toBe('approved');

  network.condition = 'up';
  await see(/Checked in at/);
  expect(await office.read(permit)).toMatchObject({ state: 'active', checkIns: [{ name: 'Γιώργος' }] });
});

test('every stroke is kept and in place when the phone is turned and Confirm meets the lifting finger', async () => {
  const shift = await openAcceptance();
  act(() => draw(upwardStroke(50, 150, 10)));
  await sizePad(640);
  const confirm = screen.getByRole('button', { name: 'Confirm with biometrics' });

  act(() => {
    draw(upwardStroke(200, 300, 20));
    fireEvent.press(confirm);
  });

  expect(await acceptedStrokes(shift)).toEqual([upwardStroke(100, 300, 20), upwardStroke(200, 300, 20)]);
});

test('a position that never comes times out, and the retry signs what was drawn', async () => {
  const shift = await openAcceptance();
  act(() => draw(upwardStroke(50, 150, 10)));
  phone.gpsHangs = true;
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (task, delay) => setTimeout(task, delay === POSITION_TIMEOUT_MS ? 0 : delay);

  await press('Confirm with biometrics');
  await see(/No position came in time/).finally(() => Object.assign(globalThis, { setTimeout }));

  phone.gpsHangs = false;
  await press('Confirm with biometrics');
  expect(await acceptedStrokes(shift)).toEqual([upwardStroke(100, 300, 20)]);
});

test('with no signal the phone itself vibrates and warns of the planned end', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  const { app, permit } = await startShift(plant, { startsIn: 10 * MINUTE - 4 * HOUR });
  await goOffline(app, plant.network);
  await app.sign(permit, 'accept');
  await app.checkIn(permit);

  render(<App />);
  await press('Skip for now');

  expect(await see(/ends at .* Finish and sign off/)).toHaveLength(1);
  expect(vibrate).toHaveBeenCalledTimes(1);
});
