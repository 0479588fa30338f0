import {
  acknowledgeRefusal,
  ALERT_STATES,
  enforce,
  findingsAt,
  noteSchema,
  resolveRefusal,
  toIso,
  UNRESOLVED_STATES,
} from '#rules';
import { visible, visibleRows } from '../access/visibility.js';
import { loadSites } from '../board/sites.js';
import { filter, listQuery, pageOf, presentPage, whereGiven } from '../db/paging.js';
import { updateRecord } from '../db/rows.js';
import { loadPlace } from '../locations/places.js';
import { alertsQuery, sceneOf } from './load.js';
import { presentAlerts } from './present.js';
import { auditAlert, markResolved } from './raise.js';

const alertFilters = listQuery({
  state: filter.anyOf('state', [...ALERT_STATES, 'unresolved']),
  locationId: filter.id('location'),
  permitId: filter.id('permit'),
});

async function listAlerts(scope, { state, locationId, permitId, ...page }) {
  const query = alertsQuery(scope.db)
    .modify(visibleRows, scope.user, 'alerts.companyId')
    .modify(whereGiven, { 'alerts.locationId': locationId, 'alerts.permitId': permitId });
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

const loadAlert = async ({ db, user }, id) =>
  visible(user, await alertsQuery(db).where('alerts.id', id).first(), 'alert');

const presentAlert = async (scope, id) => (await presentAlerts(scope, [await loadAlert(scope, id)]))[0];

async function acknowledge(tx, id, note) {
  const alert = await loadAlert(tx, id);
  enforce(acknowledgeRefusal(tx.user, alert, sceneOf(alert, await loadPlace(tx.db, alert.locationId))));
  await updateRecord(tx.db, 'alerts', id, {
    state: 'acknowledged',
    note,
    acknowledgedBy: tx.user.id,
    acknowledgedAt: toIso(tx.now),
  });
  auditAlert(tx, 'alert.acknowledged', alert, { note });
  tx.touch(alert.locationId);
  return id;
}

async function resolve(tx, id) {
  const alert = await loadAlert(tx, id);
  const [site] = await loadSites(tx, [alert.locationId]);
  enforce(resolveRefusal(tx.user, alert, () => findingsAt(site, tx)));
  await markResolved(tx, alert, tx.user.id);
  return id;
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

  route.post('/alerts/:id/resolve', { summary: 'Resolve an alert whose cause is gone' }, ({ user, params }) =>
    core.write(user, (tx) => resolve(tx, params.id), presentAlert),
  );
}
