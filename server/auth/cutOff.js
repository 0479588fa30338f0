import { toIso } from '#rules';
import { updateRecord } from '../db/rows.js';
import { keysInUse, revokeKeys } from '../signatures/keys.js';
import { endSessions } from './sessions.js';

/** Voids all that a device of the person may hold: sessions, keys, codes and a remembered password. */
export async function endAccess(tx, userId) {
  const { db } = tx;
  await revokeKeys(tx, keysInUse(db, userId));
  await endSessions(tx, userId);
  for (const table of ['signInCodes', 'deviceRegistrations']) await db(table).where({ userId }).delete();
  await updateRecord(db, 'users', userId, { passwordHash: null });
}

/** For a lost phone, which may read the person's mail too. Only a new invitation lets them in again. */
export async function cutOff(tx, userId) {
  await endAccess(tx, userId);
  await updateRecord(tx.db, 'users', userId, { cutOffAt: toIso(tx.now) });
  tx.audit('user.cut_off', { subjectId: userId });
}

export async function readmit(tx, userId) {
  await updateRecord(tx.db, 'users', userId, { cutOffAt: null });
  tx.audit('user.readmitted', { subjectId: userId, actorId: userId });
}
