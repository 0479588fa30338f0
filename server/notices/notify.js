import { randomUUID } from 'node:crypto';
import { toIso } from '#rules';
import { chunksOf } from '../db/rows.js';
import { endMatters, post } from '../mail/outbox.js';

const SUBJECTS_PER_QUERY = 5000;

/**
 * Tells people something that isn't an alert. Nobody is told what they did themselves, unless it is urgent, and
 * what is urgent is also `mailed`. One that holds only for a time names its visit, permit, location, area or company in
 * `orderAboutId`. Its `kind` may be `muster`, `leave` or `all_clear`, which an app shows above everything else.
 */
export function notify(
  tx,
  userIds,
  { message, permitId = null, urgent = false, mailed = urgent, orderAboutId = null, kind = null },
) {
  const recipients = [...new Set(userIds)].filter((id) => id && (urgent || id !== tx.user?.id));
  if (mailed)
    post(tx, recipients, {
      subject: urgent ? `Urgent: ${message}` : message,
      page: permitId ? `permits/${permitId}` : 'notices',
      matter: orderAboutId,
      urgent,
    });
  tx.insertLater(
    'notices',
    recipients.map((userId) => ({
      id: randomUUID(),
      userId,
      permitId,
      message,
      urgent,
      kind,
      orderAboutId,
      createdAt: toIso(tx.now),
      revision: tx.revision,
    })),
  );
}

/** Ends the notices about these subjects and marks them as read, so that no banner shows one that no longer holds. */
export async function endOrders(tx, subjectIds) {
  const { db, revision } = tx;
  const endedAt = toIso(tx.now);
  for (const ids of chunksOf(subjectIds, SUBJECTS_PER_QUERY)) {
    await db('notices')
      .whereIn('orderAboutId', ids)
      .whereNull('endedAt')
      .update({ endedAt, readAt: db.raw('coalesce(??, ?)', ['readAt', endedAt]), revision });
  }
  await endMatters(tx, subjectIds);
}
