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
      'permits.locationId as permitLocationId',
      'acknowledger.name as acknowledgedByName',
      'resolver.name as resolvedByName',
    );

export const unresolved = (query) => query.whereIn('alerts.state', UNRESOLVED_STATES);

export const loadAlertRow = (db, id) => alertsQuery(db).where('alerts.id', id).first();

/** Every acknowledgement of an alert, oldest first. The first release kept only the last. */
export const notesOf = ({ notes, note, acknowledgedAt, acknowledgedByName }) =>
  notes ?? (acknowledgedAt ? [{ note, at: acknowledgedAt, byName: acknowledgedByName }] : []);
