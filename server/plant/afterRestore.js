import { DAY, toMs, toPlantTime } from '#rules';
import { cutOff } from '../auth/cutOff.js';
import { touchUsers } from '../auth/sessions.js';
import { OperatorError } from '../core/operatorError.js';

const LEAST_NUMBERS_A_DAY = 1000;

/** A day's worth to spare, and then so many for each day since the backup, at twice the plant's busiest. */
async function numbersToSkip({ db, now }) {
  const last = await db('events').orderBy('seq', 'desc').first('at');
  const busiestDay = await db('permits')
    .count({ count: '*' })
    .groupByRaw('substr(??, 1, 10)', ['createdAt'])
    .orderBy('count', 'desc')
    .first();
  const perDay = Math.max(LEAST_NUMBERS_A_DAY, 2 * Number(busiestDay?.count ?? 0));
  return Math.ceil(perDay * (1 + Math.max(0, now - toMs(last?.at ?? now)) / DAY));
}

/**
 * A backup knows nothing of what was ended or given out after it. So nothing that lets a device in survives it, and
 * numbering goes on beyond any permit that may be posted at a job. `lostEmails` are those to cut off again.
 */
export async function settleRestore(tx, lostEmails) {
  const { db, now, plant } = tx;
  const skipped = await numbersToSkip(tx);
  await db('permitCounters')
    .insert({ year: toPlantTime(now, plant.utcOffsets).date.slice(0, 4), issued: skipped })
    .onConflict('year')
    .merge({ issued: db.raw('?? + ?', ['permitCounters.issued', skipped]) });

  for (const email of lostEmails) {
    const person = await db('users').where({ email }).first('id');
    if (!person) throw new OperatorError(`Nobody in this backup has the e-mail address ${email}.`);
    await cutOff(tx, person.id);
  }
  for (const table of ['sessions', 'signInCodes']) await db(table).delete();
  await touchUsers(tx, {});
  tx.audit('backup.restored', { skipped });
  return { skipped };
}
