import {
  acknowledgeRefusal,
  ALERT_STATES,
  enforce,
  field,
  isAttempt,
  LIMITS,
  noteSchema,
  record,
  resolveRefusal,
  toIso,
  UNRESOLVED_STATES,
} from '#rules';
import { found, seesAlert } from '../access/visibility.js';
import { filter, listQuery, pageOf, presentPage, whereGiven } from '../db/paging.js';
import { columnOf, updateRecord } from '../db/rows.js';
import { loadPlace } from '../locations/places.js';
import { alertsQuery, loadAlertRow, notesOf, unresolved } from './load.js';
import { presentAlerts } from './present.js';
import { auditAlert, storeAlertChange, touchAlert } from './store.js';

const alertFilters = listQuery({
  state: filter.anyOf('state', [...ALERT_STATES, 'unresolved']),
  locationId: filter.id('location'),
  permitId: filter.id('permit'),
});

/** A contractor's list has its own alerts and, until they are resolved, those that it shares with others. */
async function narrowToCompany({ db, user }, query) {
  const ofSeveral = await db('alerts').modify(unresolved).whereNull('companyId');
  const sharedIds = columnOf(
    ofSeveral.filter((alert) => seesAlert(user, alert)),
    'id',
  );
  query.where((theirs) => {
    theirs.where('alerts.companyId', user.companyId);
    if (sharedIds.length > 0) theirs.orWhereIn('alerts.id', sharedIds);
  });
}

async function listAlerts(scope, { state, locationId, permitId, ...page }) {
  const query = alertsQuery(scope.db).modify(whereGiven, {
    'alerts.locationId': locationId,
    'alerts.permitId': permitId,
  });
  if (scope.user.external) await narrowToCompany(scope, query);
  if (state)
    query.whereIn(
      'alerts.state',
      state.flatMap((name) => (name === 'unresolved' ? UNRESOLVED_STATES : name)),
    );
  return presentPage(
    await pageOf(query, page, { table: 'alerts', by: 'createdAt', direction: 'desc' }),
    (rows) => presentAlerts(scope, rows),
  );
}

async function loadAlert({ db, user }, id) {
  const alert = await loadAlertRow(db, id);
  return found(alert && seesAlert(user, alert) ? alert : null, 'alert');
}

const presentAlert = async (scope, id) => (await presentAlerts(scope, [await loadAlert(scope, id)]))[0];

async function acknowledge(tx, id, note) {
  const { db, user } = tx;
  const alert = await loadAlert(tx, id);
  enforce(acknowledgeRefusal(user, alert, await loadPlace(db, alert.locationId)));
  const at = toIso(tx.now);
  await updateRecord(db, 'alerts', id, {
    state: 'acknowledged',
    note,
    notes: [...notesOf(alert), { note, at, byName: user.name }],
    acknowledgedBy: user.id,
    acknowledgedAt: at,
    ...(isAttempt(alert) && { endedAt: at }),
  });
  auditAlert(tx, 'alert.acknowledged', alert, { note });
  touchAlert(tx, alert);
  return id;
}

const markResolved = (tx, alert) =>
  storeAlertChange(tx, {
    alert,
    event: 'resolved',
    fields: { resolvedBy: tx.user.id, endedAt: alert.endedAt ?? toIso(tx.now) },
  });

async function resolve(tx, id) {
  const alert = await loadAlert(tx, id);
  enforce(resolveRefusal(tx.user, alert));
  await markResolved(tx, alert);
  return id;
}

/** One whose cause has come back since the list was read is left as it is. */
async function resolveEnded(tx, ids) {
  const ended = await alertsQuery(tx.db)
    .modify(unresolved)
    .whereIn('alerts.id', ids)
    .whereNotNull('alerts.endedAt');
  for (const alert of ended) await markResolved(tx, alert);
  return { resolvedIds: columnOf(ended, 'id') };
}

export default function alertRoutes(route, core) {
  route.get('/alerts', { summary: 'List alerts, newest first', query: alertFilters }, ({ user, query }) =>
    core.read(user, (scope) => listAlerts(scope, query)),
  );

  route.get('/alerts/:id', { summary: 'An alert' }, ({ user, params }) =>
    core.read(user, (scope) => presentAlert(scope, params.id)),
  );

  route.post(
    '/alerts/:id/ack',
    { summary: 'Acknowledge an alert with a note', body: noteSchema },
    ({ user, params, body }) => core.write(user, (tx) => acknowledge(tx, params.id, body.note), presentAlert),
  );

  route.post(
    '/alerts/resolve',
    {
      summary: 'Resolve those of these alerts that have ended',
      roles: ['safety_officer'],
      body: record({ ids: field.ids('ids', LIMITS.page) }),
    },
    ({ user, body }) => core.write(user, (tx) => resolveEnded(tx, body.ids)),
  );

  route.post('/alerts/:id/resolve', { summary: 'Resolve an alert whose cause is gone' }, ({ user, params }) =>
    core.write(user, (tx) => resolve(tx, params.id), presentAlert),
  );
}
