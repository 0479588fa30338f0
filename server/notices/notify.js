import { randomUUID } from 'node:crypto';
import { toIso } from '#rules';
import { endMatter, post } from '../mail/outbox.js';

/**
 * Tells people something that isn't an alert. Nobody is told what they did themselves, unless it is urgent, and
 * what is urgent is also `mailed`. An order to stop names its permit or area in `orderAboutId`.
 */
export function notify(
  tx,
  userIds,
  { message, permitId = null, urgent = false, mailed = urgent, orderAboutId = null },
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
      orderAboutId,
      createdAt: toIso(tx.now),
      revision: tx.revision,
    })),
  );
}

/** Marks the orders about a permit or an area as read, so that no banner shows one that has ended. */
export async function endOrders(tx, orderAboutId) {
  const { db, now, revision } = tx;
  await db('notices')
    .where({ orderAboutId, readAt: null })
    .update({ readAt: toIso(now), revision });
  await endMatter(tx, orderAboutId);
}
