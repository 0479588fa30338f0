import { randomUUID } from 'node:crypto';
import { toIso } from '#rules';
import { chunksOf } from '../db/rows.js';
import { userOf, usersQuery, withRole } from '../people/load.js';

// A queued check-in is often followed at once by the check-out which shows that there is nothing to tell.
const WAIT_FOR_REST_OF_QUEUE_MS = 5000;
const MATTERS_PER_QUERY = 5000;

/** The active people with an e-mail address who have one of these ids or one of these roles. */
export async function mailablePeople({ db }, { ids = [], roles }) {
  const rows = await usersQuery(db)
    .where('users.active', true)
    .whereNotNull('users.email')
    .where((any) =>
      any.whereIn('users.id', ids.filter(Boolean)).orWhere((holders) => withRole(holders, ...roles)),
    );
  return rows.map(userOf);
}

/**
 * Leaves a letter in the outbox, in the transaction that gave cause for it. `page` is the app's page for it, and
 * `matter` names what it is about, if that can end.
 */
export function post(
  { insertLater, now, sendsMail, late },
  userIds,
  { subject, text = '', page = null, matter = null, urgent = false },
) {
  if (!sendsMail) return;
  const dueAt = toIso(late ? now + WAIT_FOR_REST_OF_QUEUE_MS : now);
  const letter = { subject, text, page, matter, urgent, createdAt: toIso(now), dueAt, tries: 0 };
  insertLater(
    'outbox',
    userIds.map((userId) => ({ ...letter, id: randomUUID(), userId })),
  );
}

async function changeWaitingLetters({ db, sendsMail }, matters, change) {
  for (const chunk of chunksOf(sendsMail ? matters : [], MATTERS_PER_QUERY))
    await change(db('outbox').whereIn('matter', chunk).whereNull('endedAt'));
}

/** Letters that a dead mail server has held up still go out, but must not read as if their matter still stood. */
export const endMatters = (tx, matters) =>
  changeWaitingLetters(tx, matters, (letters) => letters.update({ endedAt: toIso(tx.now), urgent: false }));

export const withdrawLetters = (tx, matters) =>
  changeWaitingLetters(tx, matters, (letters) => letters.delete());
