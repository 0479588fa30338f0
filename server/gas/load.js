import { columnOf, groupBy, rowsWhereIn } from '../db/rows.js';
import { loadPlaces } from '../locations/places.js';

export const gasTestsQuery = (db) =>
  db('gasTests')
    .join('locations', 'locations.id', 'gasTests.locationId')
    .select('gasTests.*', 'locations.name as locationName')
    .orderBy('gasTests.revision', 'desc');

function latestTests(db) {
  const latest = db('gasTests as later').max('revision').where('later.locationId', db.ref('locations.id'));
  return db('locations')
    .join('gasTests', (on) => on.on('gasTests.locationId', 'locations.id').on('gasTests.revision', latest))
    .select('gasTests.*', 'locations.name as locationName');
}

/** The failed tests that no later test of their location has followed, each with its `place`. */
export async function standingFailures(db) {
  const everFailed = db('gasTests').where({ passed: false }).distinct('locationId');
  const tests = (await latestTests(db).whereIn('locations.id', everFailed)).filter(({ passed }) => !passed);
  const places = await loadPlaces(db, columnOf(tests, 'locationId'));
  return tests.map((test) => ({ ...test, place: places.get(test.locationId) }));
}

/** Gives, for each of these places, the latest tests that could bear on work there, newest first. */
export async function testsBearingOn(db, places, failures) {
  const lineageOf = (place) => columnOf([place, ...place.ancestors], 'id');
  const latest = await rowsWhereIn(latestTests(db), 'locations.id', places.flatMap(lineageOf));
  const passesAt = groupBy(
    latest.filter(({ passed }) => passed),
    'locationId',
  );
  return (place) =>
    [...lineageOf(place).flatMap(passesAt), ...failures].sort((a, b) => b.revision - a.revision);
}

/** The tests that a permit's events speak of: its own, and those that stopped it. */
export const gasTestIdsIn = (events) =>
  columnOf(
    events.filter(({ type }) => type.startsWith('gas_test.')),
    'subjectId',
  );
