import position from '../libs/position';
import simulatedPosition from '../libs/simulatedPosition';
import { selectSimulation } from './sessionSlice';

/** Reads the device's position once. In the demo it may be simulated, relative to `place`. */
export const locate = (place) => async (_, getState) => {
  const where = selectSimulation(getState()).position;
  return where === 'real' ? position.read() : simulatedPosition(place, where);
};
