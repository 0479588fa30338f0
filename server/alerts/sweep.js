import { newFindingsAt } from './raise.js';

const SWEEP_EVERY_MS = 1000;

/** Raises the alerts that come due by the clock alone. It reads the mirror, and writes only when there is news. */
export function startSweep({ mirror, clock, write, log }) {
  async function sweep() {
    await mirror.catchUp({ recheck: true });
    const context = { plant: mirror.plant, now: clock.now() };
    const due = [...mirror.busySites()].filter((site) => newFindingsAt(site, context).length > 0);
    if (due.length > 0) await write(null, (tx) => tx.touch(...due.map(({ id }) => id)));
  }

  let latest = Promise.resolve();
  let timer;
  const run = () => (latest = latest.then(sweep).catch((error) => log.error(error)));
  const loop = () => run().then(() => timer !== null && (timer = setTimeout(loop, SWEEP_EVERY_MS).unref()));
  loop();

  return {
    run,
    stop() {
      clearTimeout(timer);
      timer = null;
      return latest;
    },
  };
}
