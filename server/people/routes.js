import { field, reasonSchema, REGISTRAR_ROLES, ROLES, userSchema } from '#rules';
import { colleagueIdsOf } from '../access/colleagues.js';
import { personFor, visible, visibleRows } from '../access/visibility.js';
import { invite } from '../auth/codes.js';
import { filter, whereGiven } from '../db/paging.js';
import { columnOf } from '../db/rows.js';
import { activeUnless, archivedFilter, registryRoutes } from '../http/registry.js';
import { STOPS_WORK } from '../http/routeTable.js';
import { qualificationsOf, userOf, usersQuery, withRole } from './load.js';
import { createUser, cutOffDevices, ROSTER_KEEPERS, storeUserChanges, updateUser } from './people.js';
import { soleAuthorityOf } from './soleAuthority.js';

const find = async ({ db, user }, id) =>
  visible(user, await usersQuery(db).where('users.id', id).first(), 'person');

async function present({ db, user }, rows) {
  const held = await qualificationsOf(db, columnOf(rows, 'id'));
  return rows.map((row) => personFor(user, { ...userOf(row), qualifications: held(row.id) }));
}

function list({ db, user }, { role, companyId, external, archived = false }) {
  const query = usersQuery(db)
    .modify(visibleRows, user, 'users.companyId')
    .modify(whereGiven, { 'users.companyId': companyId, 'users.active': activeUnless(archived) });
  if (external != null) query.where('companies.type', external ? 'external' : 'internal');
  return role ? withRole(query, role) : query;
}

export default function peopleRoutes(route, core) {
  const show = registryRoutes(route, core, {
    path: '/users',
    noun: 'a person',
    schema: userSchema,
    keepers: ROSTER_KEEPERS,
    filters: {
      ...archivedFilter,
      role: field.choice('role', ROLES).optional(),
      companyId: filter.id('company'),
      external: filter.flag('External'),
    },
    order: { table: 'users', by: 'searchText' },
    onlyIds: colleagueIdsOf,
    list,
    find,
    present,
    create: createUser,
    update: updateUser,
    judged: ['barred', 'barredReason'],
    stopsWork: ({ active }) => active === false,
  });

  const actOnPerson = ({ user, params }, command) =>
    core.write(
      user,
      async (tx) => command(tx, await find(tx, params.id)),
      (tx) => show(tx, params.id),
    );

  route.post(
    '/users/:id/bar',
    { summary: 'Bar a person from working', roles: REGISTRAR_ROLES, body: reasonSchema, ...STOPS_WORK },
    (request) =>
      actOnPerson(request, (tx, person) =>
        storeUserChanges(tx, person, { barred: true, barredReason: request.body.reason }),
      ),
  );

  route.post('/users/:id/unbar', { summary: 'Lift a bar', roles: REGISTRAR_ROLES }, (request) =>
    actOnPerson(request, (tx, person) => storeUserChanges(tx, person, { barred: false, barredReason: null })),
  );

  route.post(
    '/users/:id/cut-off',
    {
      summary: "End a person's access until they use a new invitation",
      roles: ['administrator'],
      ...STOPS_WORK,
    },
    (request) => actOnPerson(request, cutOffDevices),
  );

  route.get(
    '/users/:id/sole-authority',
    {
      summary: 'The locations that have no authority but this person, and their unfinished permits',
      roles: ['administrator'],
    },
    ({ user, params }) =>
      core.read(user, async (scope) => soleAuthorityOf(scope.db, await find(scope, params.id))),
  );

  route.post(
    '/users/:id/invitation',
    {
      summary: 'Make a one-time invitation code',
      roles: ['administrator'],
      status: 201,
      answersSecret: true,
    },
    ({ user, params }) => invite(core, user, (tx) => find(tx, params.id)),
  );
}
