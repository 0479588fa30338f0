import { UNRESOLVED_STATES } from '#rules';

export const alertsQuery = (db) =>
  db('alerts')
    .join('locations', 'locations.id', 'alerts.locationId')
    .leftJoin('permits', 'permits.id', 'alerts.permitId')
    .leftJoin('users as acknowledger', 'acknowledger.id', 'alerts.acknowledgedBy')
    .leftJoin('users as resolver', 'resolver.id', 'alerts.resolvedBy')
    .select(
      'alerts.*',
      'locations.name as locationName',
      'permits.number as permitNumber',
      'permits.issuerId',
      'permits.performerIds',
      'acknowledger.name as acknowledgedByName',
      'resolver.name as resolvedByName',
    );

export const unresolved = (query) => query.whereIn('alerts.state', UNRESOLVED_STATES);

/** Where a row of `alertsQuery` was raised, as the rules on recipients take it. */
export const sceneOf = (alert, place) => ({
  place,
  permit: alert.permitId && { issuerId: alert.issuerId, performerIds: alert.performerIds },
});
