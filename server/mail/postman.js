import { MINUTE, toIso } from '#rules';
import { repeat } from '../core/repeat.js';
import { columnOf } from '../db/rows.js';
import { composeMessage } from './compose.js';
import { postExpiryNotes } from './expiryNotes.js';

const ROUND_EVERY_MS = 2000;
const PEOPLE_AT_ONCE = 5;
const LETTERS_PER_MESSAGE = 200;
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = MINUTE;
// Longer than any SMTP exchange can take. If a process dies while sending, its letters come due again.
const CLAIM_MS = 2 * MINUTE;

const dueLetters = ({ db, now }) => db('outbox').where('dueAt', '<=', toIso(now));

/** Takes a person's letters for this process, so that no other sends them too. */
async function claim(tx, userId) {
  const { db, now, plant } = tx;
  const letters = await dueLetters(tx).where({ userId }).orderBy('createdAt').limit(LETTERS_PER_MESSAGE);
  await db('outbox')
    .whereIn('id', columnOf(letters, 'id'))
    .update({ dueAt: toIso(now + CLAIM_MS) });
  return { letters, now, plant, person: await db('users').where({ id: userId }).first() };
}

/** The mail server has said for good that this address takes no mail. Anything else is worth another try. */
const isUndeliverable = (error) =>
  error.command === 'RCPT TO' && /^55[013]\b(?![ -]5\.7\.)/.test(error.response);

/** Empties the outbox through the plant's SMTP server, apart from the requests that fill it. */
export function startPostman(core) {
  const { read, write, mailer, log } = core;

  async function send({ letters, person, ...context }) {
    if (!person.active || !person.email) return true;
    try {
      await mailer.send({ to: person, ...composeMessage(letters, context, core.publicUrl) });
      return true;
    } catch (error) {
      log.error(`Mail was not sent: ${error.message}`);
      return isUndeliverable(error);
    }
  }

  async function deliver(userId) {
    const claimed = await write(null, (tx) => claim(tx, userId));
    if (claimed.letters.length === 0) return true;
    const isDone = await send(claimed);
    await write(null, ({ db, now }) => {
      const letters = db('outbox').whereIn('id', columnOf(claimed.letters, 'id'));
      const { tries } = claimed.letters[0];
      const dueAt = toIso(now + Math.min(FIRST_RETRY_MS * 2 ** tries, SLOWEST_RETRY_MS));
      return isDone ? letters.delete() : letters.update({ tries: tries + 1, dueAt });
    });
    return isDone;
  }

  const nextRecipients = () =>
    read(null, async (scope) => {
      const urgentFirst = scope.db.raw('max(case when urgent then 1 else 0 end) desc, min(??)', ['dueAt']);
      return dueLetters(scope)
        .groupBy('userId')
        .orderByRaw(urgentFirst)
        .limit(PEOPLE_AT_ONCE)
        .pluck('userId');
    });

  async function round(isStopped) {
    await postExpiryNotes(core);
    for (let userIds = await nextRecipients(); userIds.length > 0; userIds = await nextRecipients()) {
      const outcomes = await Promise.all(userIds.map(deliver));
      if (isStopped() || !outcomes.includes(true)) return;
    }
  }

  return repeat(round, { everyMs: ROUND_EVERY_MS, log });
}
