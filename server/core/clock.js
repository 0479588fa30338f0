/** The server's time. Only the stand-in ever sets it. */
export function createClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    set(now) {
      offsetMs = now - Date.now();
    },
  };
}
