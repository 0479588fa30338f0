import { contentChanges, isFinished, isLapsed, permitActions, placeChanges } from '#rules';
import { permitFor } from '../access/visibility.js';
import { alertsQuery } from '../alerts/load.js';
import { presentAlerts } from '../alerts/present.js';
import { groupBy } from '../db/rows.js';
import { allowingForRename } from '../locations/places.js';
import { checkInsQuery } from '../presence/load.js';
import { signatureOf } from '../signatures/present.js';
import { historyOf } from './history.js';
import { loadPermit } from './load.js';

/** A permit as this user may see it, with what they may do. It holds all that the rules need offline. */
export async function presentPermit(scope, id) {
  const { db, user, now } = scope;
  const { crew, ...permit } = await loadPermit(scope, id);
  const signatures = await db('signatures').where({ permitId: id }).orderBy(['receivedAt', 'at']);
  const signaturesOn = groupBy(signatures.map(signatureOf), 'version');
  const others = permit.versions.filter(({ version }) => version !== permit.version);
  const previous = others.findLast(({ version }) => version < permit.version);
  const checkIns = await checkInsQuery(db).where('checkIns.permitId', id);
  const alerts = await alertsQuery(db).where('alerts.permitId', id).orderBy('alerts.createdAt', 'desc');

  return permitFor(user, {
    ...permit,
    ...permitActions({ ...scope, permit }),
    revision: permit.place.revision,
    lapsed: isLapsed(permit, now),
    signatures: signaturesOn(permit.version),
    checkIns,
    alerts: await presentAlerts(scope, alerts),
    versions: others.map((version) => ({ ...version, signatures: signaturesOn(version.version) })),
    changes: previous ? contentChanges(previous.content, permit.content) : [],
    placeChanges: isFinished(permit)
      ? []
      : placeChanges(await allowingForRename(db, permit.content.location, permit.place), permit.place),
    history: await historyOf(db, id, { signatures, checkIns, alerts }),
  });
}
