import { permitTypeSchema } from '#rules';
import { found } from '../access/visibility.js';
import { whereGiven } from '../db/paging.js';
import { archivedFilter, registryRoutes } from '../http/registry.js';
import { createPermitType, updatePermitType } from './permitTypes.js';

export default function permitTypeRoutes(route, core) {
  registryRoutes(route, core, {
    path: '/permit-types',
    noun: 'a permit type',
    schema: permitTypeSchema,
    keepers: ['administrator'],
    filters: archivedFilter,
    order: { table: 'permitTypes', by: 'searchText' },
    list: ({ db }, { archived = false }) => db('permitTypes').modify(whereGiven, { archived }),
    find: async ({ db }, id) => found(await db('permitTypes').where({ id }).first(), 'permit type'),
    present: (_scope, rows) => rows.map(({ searchText, ...type }) => type),
    create: createPermitType,
    update: updatePermitType,
  });
}
