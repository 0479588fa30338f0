import { randomUUID } from 'node:crypto';
import { obstaclesOf, toIso } from '#rules';
import { chunksOf, columnOf, insertRows, rowsWhereIn } from '../db/rows.js';

const OBSTACLES_PER_UPDATE = 5000;

const keyOf = ({ permitId, code, userId }) => [permitId, code, userId].join(' ');

const lackedBy = (obstacles) => {
  const keys = new Set(obstacles.map(keyOf));
  return (obstacle) => !keys.has(keyOf(obstacle));
};

/** Notes the obstacles to work that have come or gone at these sites, for check-ins that are still in a queue. */
export async function noteObstacles({ db, now, late }, sites) {
  const permits = sites.flatMap((site) => site.permits).filter(({ leftBehind }) => !leftBehind);
  const standing = permits.flatMap((permit) =>
    obstaclesOf(permit).map((each) => ({ ...each, permitId: permit.id })),
  );
  const noted = await rowsWhereIn(db('obstacles').whereNull('until'), 'permitId', columnOf(permits, 'id'));
  const at = toIso(late?.at ?? now);

  for (const gone of chunksOf(noted.filter(lackedBy(standing)), OBSTACLES_PER_UPDATE))
    await db('obstacles').whereIn('id', columnOf(gone, 'id')).update({ until: at });
  await insertRows(
    db,
    'obstacles',
    standing.filter(lackedBy(noted)).map((obstacle) => ({ ...obstacle, id: randomUUID(), since: at })),
  );
}

/** What a queued attempt by a person is judged by, beside the permit as it is now. */
export async function pastOf(db, { id: permitId, version }, forUserId) {
  const events = await db('events').where({ permitId }).where('type', 'like', 'permit.%').orderBy('seq');
  const acceptance = await db('signatures')
    .where({ permitId, version, step: 'accept', forUserId })
    .first('at');
  return {
    moves: events.filter(({ data }) => data.from).map(({ at, data }) => ({ ...data, at })),
    obstacles: await db('obstacles').where({ permitId }),
    acceptedAt: acceptance?.at,
  };
}
