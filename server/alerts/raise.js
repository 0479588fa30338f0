import { alertUpdate, findingsAt, toIso } from '#rules';
import { loadSites } from '../board/sites.js';
import { insertRecord, updateRecord } from '../db/rows.js';
import { endMatter } from '../mail/outbox.js';
import { alertsQuery, unresolved } from './load.js';
import { mailAlert } from './mail.js';

export const auditAlert = (tx, type, alert, details) =>
  tx.audit(type, { subjectId: alert.id, permitId: alert.permitId, ...details });

/** Raises an alert for a finding, or counts it on the unresolved alert that its condition already has. */
export async function raise(tx, found) {
  const { remedy, isEvent, ...fields } = found;
  const now = toIso(tx.now);
  const existing = await tx.db('alerts').modify(unresolved).where({ key: found.key }).first();
  const update = existing && alertUpdate(existing, found);
  if (existing && !update) return;

  const alert = existing
    ? await updateRecord(tx.db, 'alerts', existing.id, {
        ...update,
        ...(update.state === 'open' && { deliveredAt: now }),
      })
    : await insertRecord(tx.db, 'alerts', {
        ...fields,
        state: 'open',
        count: 1,
        createdAt: now,
        deliveredAt: now,
      });
  const { kind, severity, message } = alert;
  auditAlert(tx, existing ? 'alert.repeated' : 'alert.raised', alert, {
    actorId: null,
    kind,
    severity,
    message,
  });
  tx.touch(alert.locationId);
  if (alert.deliveredAt === now) await mailAlert(tx, alert);
}

/** The findings at a site that its alerts don't show yet. */
export const newFindingsAt = (site, context) =>
  findingsAt(site, context).filter((found) => {
    const alert = site.alerts.find(({ key }) => key === found.key);
    return !alert || alertUpdate(alert, found);
  });

/** Raises whatever is due at these locations, and returns their sites as they then are. */
export async function raiseAlertsAt(tx, locationIds) {
  const sites = await loadSites(tx, locationIds);
  for (const site of sites) {
    const findings = newFindingsAt(site, tx);
    for (const found of findings) await raise(tx, found);
    if (findings.length > 0) {
      site.alerts = await alertsQuery(tx.db).modify(unresolved).where('alerts.locationId', site.id);
    }
  }
  return sites;
}

export async function markResolved(tx, alert, resolvedBy) {
  await updateRecord(tx.db, 'alerts', alert.id, { state: 'resolved', resolvedBy, resolvedAt: toIso(tx.now) });
  auditAlert(tx, 'alert.resolved', alert, { actorId: resolvedBy });
  await endMatter(tx, alert.id);
  tx.touch(alert.locationId);
}

/** Someone who was too far away and has now checked in properly was only on their way. */
export async function clearGeofenceWarnings(tx, person) {
  const warnings = await tx
    .db('alerts')
    .modify(unresolved)
    .where({ kind: 'geofence', severity: 'warning', userId: person.id });
  for (const alert of warnings) await markResolved(tx, alert, null);
}
