import { field, OVERSEER_ROLES, record, toIso } from '#rules';
import { filter } from '../db/paging.js';
import { countPerson, restartRollCall, rollCallFor } from './count.js';

const inOneArea = record({ areaId: filter.id('area') });
const countSchema = record({
  checkInId: field.id('check-in'),
  counted: field.flag('counted').default(true),
  at: field.optional(field.instant('at')),
});

export default function rollCallRoutes(route, core) {
  route.get(
    '/muster',
    { summary: 'Everyone who is checked in, and who checked out during a stop', query: inOneArea },
    ({ user, query }) => ({
      at: toIso(core.clock.now()),
      ...rollCallFor(core.mirror, user, query),
    }),
  );

  route.post(
    '/muster/count',
    { summary: 'Tick a person off at the muster point', body: countSchema },
    ({ user, body }) => core.write(user, (tx) => countPerson(tx, body)),
  );

  route.post(
    '/muster/restart',
    { summary: 'Clear the ticks for a new roll call', roles: OVERSEER_ROLES, body: inOneArea },
    ({ user, body }) => core.write(user, (tx) => restartRollCall(tx, body.areaId)),
  );
}
