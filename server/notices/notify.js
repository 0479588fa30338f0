import { randomUUID } from 'node:crypto';
import { toIso } from '#rules';
import { insertRows } from '../db/rows.js';

/** Tells people something that isn't an alert. Nobody is told what they did themselves, unless it is urgent. */
export function notify(tx, userIds, { message, permitId = null, urgent = false }) {
  const recipients = [...new Set(userIds)].filter((id) => id && (urgent || id !== tx.user?.id));
  return insertRows(
    tx.db,
    'notices',
    recipients.map((userId) => ({
      id: randomUUID(),
      userId,
      permitId,
      message,
      urgent,
      createdAt: toIso(tx.now),
      revision: tx.revision,
    })),
  );
}
