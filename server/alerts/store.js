import { arrivalChange, attemptChange, toIso } from '#rules';
import { insertRecord, updateRecord } from '../db/rows.js';
import { endMatters, withdrawLetters } from '../mail/outbox.js';
import { alertsQuery, loadAlertRow, unresolved } from './load.js';
import { mailAlert } from './mail.js';

export const auditAlert = (tx, type, alert, details) =>
  tx.audit(type, { subjectId: alert.id, permitId: alert.permitId, ...details });

/** An alert shows at its location and on its permit, which may lie below that. */
export const touchAlert = (tx, { locationId, permitLocationId }) =>
  tx.touch(locationId, permitLocationId ?? locationId);

const DELIVERED = ['raised', 'repeated'];

/** Carries out a change that the rules on alerts have called for. */
export async function storeAlertChange(tx, { alert: before, event, fields }) {
  const now = toIso(tx.now);
  const values = {
    ...fields,
    ...(DELIVERED.includes(event) && { deliveredAt: now }),
    ...(event === 'resolved' && { state: 'resolved', resolvedAt: now }),
  };
  const { id } = before
    ? await updateRecord(tx.db, 'alerts', before.id, values)
    : await insertRecord(tx.db, 'alerts', {
        ...values,
        state: 'open',
        count: 1,
        message: '',
        createdAt: now,
      });
  const alert = await loadAlertRow(tx.db, id);
  const { kind, severity, facts, resolvedBy } = alert;
  const told = DELIVERED.includes(event) && { kind, severity, facts };
  auditAlert(tx, `alert.${event}`, alert, { actorId: resolvedBy, ...told });
  touchAlert(tx, alert);

  if (told) await mailAlert(tx, alert);
  else if (facts?.isGroundless) await withdrawLetters(tx, [id]);
  else if (event !== 'changed') await endMatters(tx, [id]);
}

export async function countAttempt(tx, found) {
  const alert = await tx.db('alerts').modify(unresolved).where({ key: found.key }).first();
  await storeAlertChange(tx, attemptChange(alert, found, tx));
}

export async function noteArrival(tx, userId) {
  for (const alert of await alertsQuery(tx.db).modify(unresolved).where('alerts.kind', 'geofence')) {
    const change = arrivalChange(alert, userId, tx);
    if (change) await storeAlertChange(tx, change);
  }
}
