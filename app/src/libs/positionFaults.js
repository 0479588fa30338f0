import DeviceFault from './DeviceFault';

export const POSITION_TIMEOUT_MS = 15_000;

export const locationDenied = (remedy) =>
  new DeviceFault(
    'location_denied',
    `Location access is off. Check-ins and signatures record where you are, so they need it. ${remedy}`,
  );

const positionTimedOut = () =>
  new DeviceFault('position_timeout', 'No position came in time. Move into the open and try again.');

export const positionUnavailable = () =>
  new DeviceFault('position_unavailable', 'This device cannot find its position. Try again in the open.');

export function withinTimeLimit(reading) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(positionTimedOut()), POSITION_TIMEOUT_MS);
    reading.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
