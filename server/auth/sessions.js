import { LRUCache } from 'lru-cache';
import { DAY, Refusal, toIso, toMs } from '#rules';
import { sha256 } from '../core/hashes.js';
import { insertRecord } from '../db/rows.js';
import { loadUser } from '../people/load.js';
import { newToken } from './secrets.js';

const SESSION_MS = 30 * DAY;
const SESSIONS_IN_MEMORY = 50_000;

/** Marks users as changed, so that every server process forgets what it remembers of their sessions. */
export const touchUsers = ({ db, revision }, where) => db('users').where(where).update({ revision });

export async function openSession(tx, userId, { label, openedByCode = false } = {}) {
  const { db, now } = tx;
  const token = newToken();
  await db('sessions').where({ userId }).where('expiresAt', '<', toIso(now)).delete();
  const { id } = await insertRecord(db, 'sessions', {
    userId,
    tokenHash: sha256(token),
    label,
    openedByCode,
    createdAt: toIso(now),
    expiresAt: toIso(now + SESSION_MS),
  });
  tx.audit('session.opened', { subjectId: id, actorId: userId });
  return { token, user: await loadUser(db, userId) };
}

/** Ends a user's sessions: all of them, or those that `narrow` leaves in the query. */
export async function endSessions(tx, userId, narrow = () => {}) {
  const ended = await tx.db('sessions').where({ userId }).modify(narrow).pluck('id');
  await tx.db('sessions').whereIn('id', ended).delete();
  for (const id of ended) tx.audit('session.ended', { subjectId: id, userId });
  await touchUsers(tx, { id: userId });
  return { ended: ended.length };
}

/** Turns an Authorization header into { user, session }. Known sessions are answered from memory. */
export function createAuthenticator({ mirror, clock, read }) {
  const known = new LRUCache({ max: SESSIONS_IN_MEMORY });
  mirror.onUsersChanged((userIds) => {
    const outdated = [...known].filter(([, { user }]) => userIds.has(user.id));
    for (const [token] of outdated) known.delete(token);
  });

  const lookUp = (token) =>
    read(null, async ({ db, revision }) => {
      const session = await db('sessions')
        .where({ tokenHash: sha256(token) })
        .first();
      if (!session) return undefined;
      const entry = { session, user: await loadUser(db, session.userId), expiresAt: toMs(session.expiresAt) };
      // If the mirror has moved past this read, its notice of a change to this user may have gone by already.
      if (revision >= mirror.revision) known.set(token, entry);
      return entry;
    });

  return async function authenticate(authorization) {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    await mirror.catchUp();
    const entry = token && (known.get(token) ?? (await lookUp(token)));
    if (!entry || !entry.user.active || entry.expiresAt <= clock.now()) {
      throw new Refusal('not_signed_in', 'You are not signed in, or your session has ended. Sign in again.');
    }
    return { user: entry.user, session: entry.session };
  };
}
