import { acknowledgeRefusal, findingsAt, resolveRefusal } from '#rules';
import { loadSites } from '../board/sites.js';
import { columnOf, indexById } from '../db/rows.js';
import { sceneOf } from './load.js';

/** An alert with what this user may do about it. An unresolved one needs its `site`. */
export function alertOf(context, row, site) {
  const { key, issuerId, performerIds, ...alert } = row;
  if (alert.state === 'resolved') return { ...alert, actions: [], blocked: {} };

  const cannotResolve = resolveRefusal(context.user, row, () => findingsAt(site, context));
  const cannotAcknowledge = acknowledgeRefusal(context.user, row, sceneOf(row, site.place));
  return {
    ...alert,
    actions: [!cannotAcknowledge && 'acknowledge', !cannotResolve && 'resolve'].filter(Boolean),
    blocked: cannotResolve?.code === 'condition_holds' ? { resolve: cannotResolve.toJSON() } : {},
  };
}

export async function presentAlerts(scope, rows) {
  const live = rows.filter(({ state }) => state !== 'resolved');
  const sites = indexById(await loadSites(scope, columnOf(live, 'locationId')));
  return rows.map((row) => alertOf(scope, row, sites.get(row.locationId)));
}
