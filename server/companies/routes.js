import {
  COMPANY_STATUSES,
  companySchema,
  companyShortfalls,
  field,
  ORGANISER_ROLES,
  REGISTRAR_ROLES,
  toPlantTime,
} from '#rules';
import { companyFor, seesCompany, visible, visibleRows } from '../access/visibility.js';
import { filter, whereGiven } from '../db/paging.js';
import { columnOf, indexById } from '../db/rows.js';
import { activeUnless, archivedFilter, registryRoutes } from '../http/registry.js';
import { contactsOf } from '../people/load.js';
import { createCompany, updateCompany } from './companies.js';
import { overviewOf } from './overview.js';
import { loadStandings } from './standing.js';

/** Companies with what keeps each from working today, if anything. */
async function present({ db, user, plant, now }, rows) {
  const standings = await loadStandings(db, columnOf(rows, 'id'));
  const sponsors = indexById(await contactsOf(db, columnOf(rows, 'sponsorId')));
  const lastDay = toPlantTime(now, plant.utcOffsets).date;
  return rows.map(({ nameKey, searchText, ...row }) => {
    const { company, parents } = standings.get(row.id);
    const shortfalls = companyShortfalls(company, { parents, lastDay, settings: plant.settings });
    return companyFor(user, {
      ...row,
      parentName: row.parentId && seesCompany(user, row.parentId) ? parents[0].name : null,
      sponsor: sponsors.get(row.sponsorId) ?? null,
      shortfalls,
      ready: shortfalls.length === 0,
    });
  });
}

const find = async ({ db, user }, id) =>
  visible(user, await db('companies').where({ id }).first(), 'company', 'id');

export default function companyRoutes(route, core) {
  registryRoutes(route, core, {
    path: '/companies',
    noun: 'a company',
    schema: companySchema,
    creators: ['administrator'],
    keepers: REGISTRAR_ROLES,
    filters: {
      ...archivedFilter,
      type: field.choice('type', ['internal', 'external']).optional(),
      status: field.choice('status', COMPANY_STATUSES).optional(),
      parentId: filter.id('main contractor'),
    },
    order: { table: 'companies', by: 'searchText' },
    list: ({ db, user }, { type, status, parentId, archived = false }) =>
      db('companies')
        .modify(visibleRows, user, 'id')
        .modify(whereGiven, { type, status, parentId, active: activeUnless(archived) }),
    find,
    present,
    create: createCompany,
    update: updateCompany,
    stopsWork: ({ status }) => status === 'suspended',
  });

  route.get(
    '/companies/:id/overview',
    {
      summary: 'What a company has expiring, who it has on site, and its hours and alerts by week',
      roles: ORGANISER_ROLES,
    },
    ({ user, params }) =>
      core.read(user, async (scope) => overviewOf(scope, await find(scope, params.id), core.mirror)),
  );
}
