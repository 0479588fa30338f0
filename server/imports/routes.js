import { z } from 'zod';
import { field } from '#rules';
import { found } from '../access/visibility.js';
import { filter } from '../db/paging.js';
import { sendDownload } from '../http/download.js';
import { ROSTER_KEEPERS } from '../people/people.js';
import { runImport } from './importer.js';
import { exportedLocations } from './locations/known.js';
import { planLocations } from './locations/plan.js';
import { storeLocations } from './locations/store.js';
import { knownKinds, planPeople } from './people/plan.js';
import { storePeople } from './people/store.js';
import { MEDIA_TYPES, writeSheetOf } from './sheets/sheets.js';

const TEMPLATE_ROWS = { csv: 0, xlsx: 1000 };

function isEncoding(label) {
  try {
    return Boolean(new TextDecoder(label));
  } catch {
    return false;
  }
}

const commonOptions = {
  commit: filter.flag('Commit'),
  skipInvalid: filter.flag('Skip invalid'),
  encoding: field
    .text('encoding')
    .refine(isEncoding, 'Encoding must be a name like utf-8, windows-1250 or utf-16le.')
    .default('utf-8'),
};

const IMPORTS = [
  { subject: 'locations', roles: ['administrator'], plan: planLocations, store: storeLocations },
  {
    subject: 'people',
    roles: ROSTER_KEEPERS,
    prepare: knownKinds,
    plan: planPeople,
    store: storePeople,
    options: {
      companyId: filter.id('company'),
      dateOrder: field.optional(field.choice('date order', ['day-first', 'month-first'])),
    },
  },
];

export default function importRoutes(route, core) {
  for (const kind of IMPORTS) {
    route.post(
      `/imports/${kind.subject}`,
      {
        summary: `Preview a CSV or xlsx file of ${kind.subject}, or with commit store it`,
        roles: kind.roles,
        query: z.object({ ...commonOptions, ...kind.options }),
        upload: Object.values(MEDIA_TYPES),
        checksTag: true,
      },
      ({ user, query, body, headers }) =>
        runImport(core, user, kind, body ?? Buffer.alloc(0), { ...query, ifMatch: headers['if-match'] }),
    );
  }

  for (const [format, mediaType] of Object.entries(MEDIA_TYPES)) {
    const sendSheet = async (reply, subject, title, records) =>
      sendDownload(reply, {
        name: `${title}.${format}`,
        mediaType,
        bytes: await writeSheetOf(subject, format, records),
      });

    for (const { subject, roles } of IMPORTS) {
      route.get(
        `/imports/${subject}/template.${format}`,
        { summary: `An empty sheet of ${subject} to fill in`, roles },
        (_request, reply) =>
          sendSheet(reply, subject, `${subject}-template`, Array(TEMPLATE_ROWS[format]).fill({})),
      );
    }

    route.get(
      `/locations.${format}`,
      {
        summary: 'The locations in use, as a sheet that imports back unchanged',
        roles: ['administrator'],
        query: z.object({ areaId: filter.id('area') }),
      },
      async ({ user, query: { areaId } }, reply) => {
        const records = await core.read(user, async ({ db }) => {
          if (areaId) found(await db('areas').where({ id: areaId }).first(), 'area');
          return exportedLocations(db, areaId);
        });
        return sendSheet(reply, 'locations', 'locations', records);
      },
    );
  }
}
