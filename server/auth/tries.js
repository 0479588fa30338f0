import { MINUTE, Refusal, toIso, toMs } from '#rules';
import { sha256 } from '../core/hashes.js';

const WINDOW_MS = 15 * MINUTE;
const MOST_TRIES = { signIn: 10, codeRequest: 5 };

// A whole plant shares one network address, so tries are counted by e-mail, whether or not it has an account.
const counterId = (purpose, email) => sha256(`${purpose} ${email}`);

export async function countTry({ db, now }, purpose, email) {
  await db('tryCounts').where('resetsAt', '<=', toIso(now)).delete();
  const id = counterId(purpose, email);
  const { tries, resetsAt } = (await db('tryCounts').where({ id }).first()) ?? {
    tries: 0,
    resetsAt: toIso(now + WINDOW_MS),
  };
  if (tries >= MOST_TRIES[purpose]) {
    throw new Refusal(
      'too_many',
      `Too many tries. Try again in ${Math.ceil((toMs(resetsAt) - now) / MINUTE)} min.`,
    );
  }
  await db('tryCounts')
    .insert({ id, tries: tries + 1, resetsAt })
    .onConflict('id')
    .merge();
}

export const forgetTries = ({ db }, email) =>
  db('tryCounts')
    .whereIn(
      'id',
      Object.keys(MOST_TRIES).map((purpose) => counterId(purpose, email)),
    )
    .delete();
