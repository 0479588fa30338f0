import { boxAround } from '#rules';
import { columnOf, groupBy } from '../db/rows.js';
import { subtreesOf } from '../locations/places.js';
import { busyAmong } from '../permits/live.js';

const isBetween = (value, [least, most]) => value >= least && value <= most;

const spanOf = (ranges) => [Math.min(...ranges.flat()), Math.max(...ranges.flat())];

/** For each of these places, by id, the ids of the locations that could be near it, its own among them. */
export async function neighboursOf({ db, plant }, places) {
  const boxes = places.map((place) => boxAround(place, plant.settings.conflictDistanceM));
  const around = await db('locations')
    .whereBetween('lat', spanOf(columnOf(boxes, 'lat')))
    .whereBetween('lng', spanOf(columnOf(boxes, 'lng')))
    .select('id', 'lat', 'lng');
  const within = (box) => around.filter(({ lat, lng }) => isBetween(lat, box.lat) && isBetween(lng, box.lng));
  const rootsOf = ({ id, linkedIds }) => [id, ...linkedIds];
  const below = groupBy(await subtreesOf(db, [...new Set(places.flatMap(rootsOf))]), 'rootId');

  return new Map(
    places.map((place, index) => [
      place.id,
      [
        ...new Set(
          columnOf([...within(boxes[index]), ...rootsOf(place).flatMap(below), ...place.ancestors], 'id'),
        ),
      ],
    ]),
  );
}

/** The ids of the locations that could be near these places and have live work. */
export const busyNear = async (scope, places) =>
  places.length === 0 ? [] : busyAmong(scope.db, [...(await neighboursOf(scope, places)).values()].flat());
