import {
  contentInForce,
  gasAround,
  permitContent,
  permitShortfalls,
  signedDemands,
  statementsFor,
  stricterOf,
  UNFINISHED_STATES,
  versionInForce,
} from '#rules';
import { visible } from '../access/visibility.js';
import { loadStandings } from '../companies/standing.js';
import { withConflicts } from '../conflicts/load.js';
import { hashOf } from '../core/hashes.js';
import { columnOf, groupBy, recordsById, rowsWhereIn } from '../db/rows.js';
import { gasTestsQuery, standingFailures, testsBearingOn } from '../gas/load.js';
import { loadPlaces } from '../locations/places.js';
import { loadWorkers } from '../people/load.js';
import { openCheckInsQuery } from '../presence/load.js';

export const unfinishedPermits = (db) => db('permits').whereIn('permits.state', UNFINISHED_STATES);

/** Those that list the person, or that they are checked in on. */
export const unfinishedPermitsOf = (db, userId) =>
  unfinishedPermits(db).whereIn(
    'permits.id',
    db('permitPerformers')
      .where({ userId })
      .select('permitId')
      .union(db('checkIns').where({ userId, outAt: null }).select('permitId')),
  );

const versionOf = ({ version, content, contentHash }) => ({ version, content, contentHash });

/** Someone checked in under a version for other work, another place or another company than the permit's now. */
const isLeftBehind = (theirs, governing) =>
  Boolean(theirs) && ['type', 'location', 'company'].some((part) => theirs[part].id !== governing[part].id);

/**
 * Permit rows with all that the rules need to judge them, in a fixed number of queries. A row need not be
 * stored yet. Of signatures they get who signed what, and of check-ins the open ones. `content` is that of the
 * latest version. `known` may have the `places` and the gas `failures`, if the caller has loaded them.
 */
export async function completePermits(scope, rows, known = {}) {
  if (rows.length === 0) return [];
  const { db, plant } = scope;
  const ids = columnOf(rows, 'id');
  const drafts = rows.filter(({ state }) => state === 'draft');
  const ofPermits = async (query, column = 'permitId') =>
    groupBy(await rowsWhereIn(query, column, ids), 'permitId');

  const places = known.places ?? (await loadPlaces(db, columnOf(rows, 'locationId')));
  const standings = await loadStandings(db, columnOf(rows, 'companyId'));
  const people = await loadWorkers(db, [
    ...rows.flatMap((row) => row.performerIds),
    ...columnOf(drafts, 'issuerId'),
  ]);
  const files = await rowsWhereIn(
    db('files').select('id', 'name', 'mediaType', 'sha256'),
    'id',
    drafts.flatMap((row) => row.attachmentIds),
  );
  const versionsOf = await ofPermits(db('permitVersions').orderBy('version'));
  const types = await recordsById(db, 'permitTypes', [
    ...columnOf(rows, 'typeId'),
    ...ids.flatMap(versionsOf).map(({ content }) => content.type.id),
  ]);
  const signaturesOf = await ofPermits(
    db('signatures').select('permitId', 'version', 'step', 'userId', 'forUserId'),
  );
  const checkInsOf = await ofPermits(openCheckInsQuery(db), 'checkIns.permitId');
  const gasTestsOf = await ofPermits(gasTestsQuery(db));
  const testsAt = await testsBearingOn(
    db,
    rows.map(({ locationId }) => places.get(locationId)),
    known.failures ?? (await standingFailures(db)),
  );
  const demandsOf = (content) => stricterOf(signedDemands(content), types.get(content.type.id));

  return rows.map(({ searchText, ...row }) => {
    const place = places.get(row.locationId);
    const crew = {
      ...standings.get(row.companyId),
      performers: row.performerIds.map((id) => people.get(id)),
    };
    const versions = versionsOf(row.id);
    const numbered = (number) => versions.find(({ version }) => version === number);
    const inForce = numbered(versionInForce(row));
    const content =
      numbered(row.version)?.content ??
      permitContent({
        ...crew,
        permit: row,
        place,
        type: types.get(row.typeId),
        issuer: people.get(row.issuerId),
        attachments: row.attachmentIds.map((id) => files.find((file) => file.id === id)),
        settings: plant.settings,
        inForce: inForce?.content,
      });
    const latest = numbered(row.version) ?? { version: row.version, content, contentHash: hashOf(content) };
    const shape = {
      inForce: inForce ? versionOf(inForce) : null,
      proposed: latest === inForce ? null : versionOf(latest),
    };
    const governing = contentInForce(shape);
    const demands = demandsOf(governing);

    return {
      ...row,
      ...shape,
      content,
      contentHash: latest.contentHash,
      gasTestAsked: row.gasTestRequired,
      gasTestRequired: content.gasTestRequired,
      demands,
      statements: statementsFor(content),
      versions,
      place,
      crew,
      shortfalls: UNFINISHED_STATES.includes(row.state)
        ? permitShortfalls({ content, demands: demandsOf(content), place, crew }, scope)
        : [],
      signatures: signaturesOf(row.id).filter(({ version }) => version === row.version),
      checkIns: checkInsOf(row.id).map((checkIn) => ({
        ...checkIn,
        leftBehind: isLeftBehind(numbered(checkIn.version)?.content, governing),
      })),
      gasTests: gasTestsOf(row.id).filter(({ locationId }) => locationId === row.locationId),
      ...gasAround({ place, demands }, testsAt(place), plant.settings),
    };
  });
}

export const permitsOf = async (scope, rows) => withConflicts(scope, await completePermits(scope, rows));

/** One permit with its conflicts, whoever it belongs to. */
export async function findPermit(scope, id) {
  const [permit] = await permitsOf(scope, await scope.db('permits').where({ id }));
  return permit;
}

export const loadPermit = async (scope, id) => visible(scope.user, await findPermit(scope, id), 'permit');

/** Marks a change to something that the unfinished permits matching `where` rely on. */
export async function touchPermits(tx, where) {
  tx.touch(...(await unfinishedPermits(tx.db).modify(where).distinct().pluck('locationId')));
}

export const touchPermitsOfPeople = (tx, userIds) =>
  touchPermits(tx, (query) =>
    query.whereExists(
      tx.db('permitPerformers').whereIn('userId', userIds).where('permitId', tx.db.ref('permits.id')),
    ),
  );
