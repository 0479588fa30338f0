/** Runs `work` now and then again `everyMs` after each run has ended. Runs never overlap, and a failure is logged. */
export function repeat(work, { everyMs, log }) {
  let latest = Promise.resolve();
  let timer;
  let stopped = false;

  const run = () => (latest = latest.then(work).catch((error) => log.error(error)));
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
