import { setTimeout as delay } from 'node:timers/promises';
import { needsReview } from '../board/review.js';
import { loadSites } from '../board/sites.js';
import { repeat } from '../core/repeat.js';
import { eachInTurn } from '../core/turns.js';
import { columnOf } from '../db/rows.js';
import { hasRemindersDue, sendReminders } from './reminders.js';

const SWEEP_EVERY_MS = 1000;
const REST_MS = 5;

// A request gives up the thread many times, and would pay for a turn of the sweep at each.
const rest = () => delay(REST_MS);

/** Does what comes due by the clock alone. It reads the mirror, and writes only when there is something to do. */
export function startSweep({ mirror, clock, write, log }) {
  async function sweep() {
    await mirror.catchUp({ recheck: true });
    const context = { plant: mirror.plant, now: clock.now() };
    const due = [];
    const look = (site) => {
      if (needsReview(site, context) || hasRemindersDue(site, context)) due.push(site);
    };
    await eachInTurn([...mirror.busySites()], look, rest);
    if (due.length === 0) return;

    await write(null, async (tx) => {
      // Another server process may have got here first, so the database decides what is still due.
      for (const site of await loadSites(tx, columnOf(due, 'id'))) {
        await sendReminders(tx, site);
        tx.touch(site.id);
      }
    });
  }

  return repeat(sweep, { everyMs: SWEEP_EVERY_MS, log });
}
