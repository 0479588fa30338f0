import { setImmediate } from 'node:timers/promises';

const TURN_MS = 1;

/**
 * Does `work` for each item, one after another. SQLite answers without ever leaving the thread, so a long run of
 * queries would keep every other request waiting if it didn't pause for them.
 */
export async function eachInTurn(items, work, pause = setImmediate) {
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    if (performance.now() > turnEnds) {
      await pause();
      turnEnds = performance.now() + TURN_MS;
    }
    await work(item);
  }
}
