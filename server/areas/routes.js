import {
  allClearRefusal,
  areaSchema,
  enforce,
  field,
  reasonSchema,
  record,
  Refusal,
  stopRefusal,
} from '#rules';
import { authoritiesFor } from '../access/colleagues.js';
import { areaFor, found } from '../access/visibility.js';
import { staleRefusal } from '../core/tags.js';
import { eachInTurn } from '../core/turns.js';
import { whereGiven } from '../db/paging.js';
import { archivedFilter, registryRoutes } from '../http/registry.js';
import { STOPS_WORK } from '../http/routeTable.js';
import { updateArea } from './areas.js';
import { dayPlanOf } from './dayPlan.js';
import { clearArea, clearPlant, stopArea, stopPlant } from './stop.js';

const find = async ({ db }, id) => found(await db('areas').where({ id }).first(), 'area');

const present = ({ user }, rows) => rows.map(({ nameKey, searchText, ...area }) => areaFor(user, area));

const MOST_STOPS = 10_000;

const plantAllClearSchema = reasonSchema.extend({
  stops: field
    .list('stops', record({ id: field.id('area'), etag: field.text('etag', 100) }), MOST_STOPS)
    .optional(),
});

export default function areaRoutes(route, core) {
  const show = registryRoutes(route, core, {
    path: '/areas',
    noun: 'an area',
    schema: areaSchema,
    keepers: ['administrator'],
    filters: archivedFilter,
    order: { table: 'areas', by: 'searchText' },
    list: ({ db }, { archived = false }) => db('areas').modify(whereGiven, { archived }),
    find,
    present,
    detail: async (scope, area) => ({ authorities: await authoritiesFor(scope, area) }),
    update: updateArea,
    judged: ['stop'],
  });

  route.get(
    '/areas/:id/plan',
    { summary: "Today's and tomorrow's permits in an area, with their conflicts" },
    ({ user, params }) =>
      core.read(user, async (scope) =>
        dayPlanOf(scope, await find(scope, params.id), [...core.mirror.busySites()]),
      ),
  );

  const actOnArea =
    (refusalOf, command) =>
    ({ user, params, body }) =>
      core.write(user, async (tx) => {
        const area = await find(tx, params.id);
        enforce(refusalOf(user, area));
        await command(tx, area, body.reason);
        return show(tx, area.id);
      });

  route.post(
    '/areas/:id/stop',
    { summary: 'Stop all work in an area', body: reasonSchema, ...STOPS_WORK },
    actOnArea(stopRefusal, stopArea),
  );

  route.post(
    '/areas/:id/all-clear',
    { summary: "Lift an area's stop. It resumes nothing", body: reasonSchema },
    actOnArea(allClearRefusal, clearArea),
  );

  /** An archived area is stopped with the plant, but no list shows it. */
  async function enforceSeen(tx, stops) {
    const seenTags = new Map(stops.map(({ id, etag }) => [id, etag]));
    const stopped = await tx.db('areas').where({ archived: false }).whereNotNull('stop').pluck('id');
    await eachInTurn([...new Set([...stopped, ...seenTags.keys()])], async (id) => {
      const area = await show(tx, id);
      if (!seenTags.has(id) || staleRefusal(seenTags.get(id), area))
        throw new Refusal(
          'stale',
          `The stop in ${area.name} has changed, so nothing was lifted. Read it first.`,
          { current: area },
        );
    });
  }

  const actOnPlant =
    (command) =>
    ({ user, body }) =>
      core.write(user, async (tx) => {
        if (body.stops) await enforceSeen(tx, body.stops);
        await command(tx, body.reason);
        return {
          items: present(tx, await tx.db('areas').where({ archived: false }).orderBy('searchText')),
          next: null,
        };
      });
  const bySafety = { roles: ['safety_officer'], body: reasonSchema };

  route.post('/plant/stop', { summary: 'Stop all work in every area', ...bySafety }, actOnPlant(stopPlant));

  route.post(
    '/plant/all-clear',
    { summary: "Lift every area's stop. It resumes nothing", ...bySafety, body: plantAllClearSchema },
    actOnPlant(clearPlant),
  );
}
