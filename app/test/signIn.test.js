import { findPlant, signIn } from '../src/redux/signIn';
import createStore from '../src/redux/store';
import plantForTests from './support/plant';

const plant = plantForTests();

test('the plant’s settings are there for the first screen, before any poll', async () => {
  const { email } = await plant.office.hire('Nina Newcomer');
  const { dispatch, getState } = createStore();
  await dispatch(findPlant(plant.network.url));

  await dispatch(signIn({ email, code: '000000' }));

  expect(getState().session.plant.settings).toMatchObject({ maxAccuracyM: expect.any(Number) });
});
