import { describeFault } from './faults.js';

/**
 * Runs `work(isStopped)` now and then again `everyMs` after each run has ended. Runs never overlap, and a
 * failure is logged once for as long as it lasts.
 */
export function repeat(work, { everyMs, log }) {
  let latest = Promise.resolve();
  let timer;
  let stopped = false;
  let lastFault;

  async function attempt() {
    try {
      await work(() => stopped);
      lastFault = undefined;
    } catch (error) {
      const fault = describeFault(error);
      if (fault !== lastFault) log.error(fault);
      lastFault = fault;
    }
  }

  const run = () => (latest = latest.then(attempt));
  async function loop() {
    await run();
    if (!stopped) timer = setTimeout(loop, everyMs).unref();
  }
  loop();

  return {
    run,
    stop() {
      stopped = true;
      clearTimeout(timer);
      return latest;
    },
  };
}
