import { AppState } from 'react-native';

// Uptime is steady but stands still while the device sleeps, and the device's own clock runs on but can be moved. So
// uptime alone counts while the app is in view, and the clock is asked only about the time that it spent out of view.

let anchor;
let isInView = !['background', 'inactive'].includes(AppState.currentState);

/** Notes that the server's clock read `serverTime` when the device's read `deviceTime`, which may be long ago. */
export function setClock(serverTime, deviceTime = Date.now()) {
  const now = Date.now();
  anchor = {
    serverTime: serverTime + Math.max(0, now - deviceTime),
    deviceTime: now,
    uptime: performance.now(),
  };
}

/** The time at the plant's server, in epoch milliseconds, whatever the device's clock is set to. */
export function serverNow() {
  const awake = performance.now() - anchor.uptime;
  return Math.round(anchor.serverTime + (isInView ? awake : Math.max(awake, Date.now() - anchor.deviceTime)));
}

/** What to hand to `setClock` after a restart. */
export const clockReading = () => ({ serverTime: serverNow(), deviceTime: Date.now() });

setClock(Date.now());

AppState.addEventListener('change', (state) => {
  setClock(serverNow());
  isInView = state === 'active';
});
