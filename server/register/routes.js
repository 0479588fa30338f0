import { field, ORGANISER_ROLES, PERMIT_STATES, record } from '#rules';
import { filter } from '../db/paging.js';
import { sendDownload } from '../http/download.js';
import { MEDIA_TYPES } from '../imports/sheets/sheets.js';
import { registerPages } from './entries.js';
import { FORMATS } from './formats.js';

const registerFilters = record({
  from: field.optional(field.date('from')),
  to: field.optional(field.date('to')),
  areaId: filter.id('area'),
  typeId: filter.id('permit type'),
  companyId: filter.id('company'),
  state: filter.anyOf('state', PERMIT_STATES),
});

export default function registerRoutes(route, core) {
  for (const [format, streamOf] of Object.entries(FORMATS)) {
    const name = `register.${format}`;
    route.get(
      `/${name}`,
      {
        summary: 'The register of permits, oldest first, in plant time',
        roles: ORGANISER_ROLES,
        query: registerFilters,
      },
      ({ user, query }, reply) =>
        sendDownload(reply, {
          name,
          mediaType: MEDIA_TYPES[format],
          bytes: streamOf(registerPages(core, user, query)),
        }),
    );
  }
}
