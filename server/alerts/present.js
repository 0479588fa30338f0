import { acknowledgeRefusal, resolveRefusal } from '#rules';
import { alertWordsFor, seesAlert, seesCompany } from '../access/visibility.js';
import { tagged } from '../core/tags.js';
import { columnOf } from '../db/rows.js';
import { withNamesOfTheDay } from '../evidence/names.js';
import { loadPlaces } from '../locations/places.js';
import { notesOf } from './load.js';

/** What staff wrote on an alert that concerns several companies may name any of them. */
const WITHHELD = { userId: null, note: null, notes: [] };

/** An alert as this user reads it, with what they may do about it. An unresolved one needs its `place`. */
export function alertOf(context, row, place) {
  const { user } = context;
  const { key, facts, words, hadCause, issuerId, permitLocationId, ...stored } = row;
  const alert = {
    ...tagged(stored, [row.state, row.severity, row.acknowledgedAt ?? null, Boolean(row.endedAt)]),
    ...alertWordsFor(user, row, context),
    notes: notesOf(row),
    ...(!seesCompany(user, row.companyId) && WITHHELD),
  };
  if (alert.state === 'resolved') return { ...alert, actions: [], blocked: {} };

  const cannotResolve = resolveRefusal(user, row);
  return {
    ...alert,
    actions: [!acknowledgeRefusal(user, row, place) && 'acknowledge', !cannotResolve && 'resolve'].filter(
      Boolean,
    ),
    blocked: cannotResolve?.code === 'condition_holds' ? { resolve: cannotResolve.toJSON() } : {},
  };
}

const NAMES = {
  locationName: ['locationId'],
  acknowledgedByName: ['acknowledgedBy', 'alert.acknowledged'],
  resolvedByName: ['resolvedBy', 'alert.resolved'],
};

/** Those of these rows that the user may see. */
export async function presentAlerts(scope, rows) {
  const seen = rows.filter((row) => seesAlert(scope.user, row));
  const live = seen.filter(({ state }) => state !== 'resolved');
  const places = await loadPlaces(scope.db, columnOf(live, 'locationId'));
  const named = await withNamesOfTheDay(scope.db, seen, NAMES);
  return named.map((row) => {
    // Whoever must answer an alert looks for the place under its present name.
    const place = row.state === 'resolved' ? undefined : places.get(row.locationId);
    return alertOf(scope, { ...row, locationName: place?.name ?? row.locationName }, place);
  });
}
