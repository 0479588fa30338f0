let anchor = { serverTime: Date.now(), deviceTime: Date.now(), uptime: performance.now() };

/** Notes that the server's clock read `serverTime` when the device's read `deviceTime`. */
export function setClock(serverTime, deviceTime = Date.now()) {
  anchor = { serverTime, deviceTime, uptime: performance.now() };
}

export const clockReading = () => ({ serverTime: anchor.serverTime, deviceTime: anchor.deviceTime });

/** The time at the plant's server, in epoch milliseconds, whatever the device's clock is set to. */
export function serverNow() {
  // The device's clock can be put back, and uptime stands still during sleep. Neither may stop time.
  const elapsed = Math.max(Date.now() - anchor.deviceTime, performance.now() - anchor.uptime);
  return Math.round(anchor.serverTime + elapsed);
}
