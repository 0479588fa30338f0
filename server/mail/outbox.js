import { randomUUID } from 'node:crypto';
import { toIso } from '#rules';
import { userOf, usersQuery, withRole } from '../people/load.js';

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
  { insertLater, now, sendsMail },
  userIds,
  { subject, text = '', page = null, matter = null, urgent = false },
) {
  if (!sendsMail) return;
  const letter = { subject, text, page, matter, urgent, createdAt: toIso(now), dueAt: toIso(now), tries: 0 };
  insertLater(
    'outbox',
    userIds.map((userId) => ({ ...letter, id: randomUUID(), userId })),
  );
}

/** Letters that a dead mail server has held up still go out, but must not read as if their matter still stood. */
export async function endMatter({ db, now, sendsMail }, matter) {
  if (sendsMail)
    await db('outbox')
      .where({ matter, endedAt: null })
      .update({ endedAt: toIso(now), urgent: false });
}
