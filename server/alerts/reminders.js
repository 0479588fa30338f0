import { endWarning, hasOutlivedWarning, needsEndWarning, needsResending, toIso } from '#rules';
import { updateRecord } from '../db/rows.js';
import { endOrders, notify } from '../notices/notify.js';
import { mailAlert } from './mail.js';
import { auditAlert } from './store.js';

export const hasRemindersDue = ({ permits, alerts }, { now }) =>
  permits.some((permit) => needsEndWarning(permit, now) || hasOutlivedWarning(permit, now)) ||
  alerts.some((alert) => needsResending(alert, now));

export async function sendReminders(tx, { permits, alerts }) {
  const { db, now } = tx;
  for (const permit of permits.filter((live) => needsEndWarning(live, now))) {
    await updateRecord(db, 'permits', permit.id, { endWarnedVersion: permit.version });
    notify(tx, permit.performerIds, {
      permitId: permit.id,
      urgent: true,
      orderAboutId: permit.id,
      message: endWarning(permit, tx),
    });
  }
  for (const { id } of permits.filter((live) => hasOutlivedWarning(live, now))) {
    await updateRecord(db, 'permits', id, { endWarnedVersion: null });
    await endOrders(tx, [id]);
  }
  for (const alert of alerts.filter((unresolved) => needsResending(unresolved, now))) {
    await updateRecord(db, 'alerts', alert.id, { deliveredAt: toIso(now) });
    auditAlert(tx, 'alert.resent', alert);
    await mailAlert(tx, alert, 'Still not acknowledged');
  }
}
