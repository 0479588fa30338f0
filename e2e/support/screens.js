import { readFileSync } from 'node:fs';
import { plantAt } from '../../server/test/support/plant.js';

const ROUTE_TABLES = ['routes', 'registerRoutes', 'tabs'];

/** The paths in the app's route tables, read as text because the tables import native code. */
export const routePaths = () =>
  ROUTE_TABLES.flatMap((name) => {
    const source = readFileSync(new URL(`../../app/src/navigators/${name}.js`, import.meta.url), 'utf8');
    return [...source.matchAll(/path: '([^']+)'/g)].map(([, path]) => path);
  });

/** Records of the demo plant that give its screens something to show. */
export async function demoRecords(url) {
  const plant = await plantAt(url);
  const { admin } = plant;
  const first = async (path, query) => (await admin.get(path, query)).items[0];
  const permit = (state) => first('/permits', { state });
  const [overdue] = await admin.list('/alerts', { state: 'unresolved' });
  const location = await admin.get(`/locations/${overdue.locationId}`);
  return {
    plant,
    location,
    area: { id: location.areaId },
    active: { id: overdue.permitId },
    pending: await permit('pending_signatures'),
    closed: await permit('closed'),
    company: await first('/companies', { q: 'Example Welding' }),
    person: await first('/users', { q: 'Leo Fictional' }),
  };
}

/** Who opens which routes. A route with an `:id` names the demo record that it is opened on. */
export const TOURS = {
  Administrator: [
    ['more'],
    ['profile'],
    ['password'],
    ['devices'],
    ['queue'],
    ['admin/locations'],
    ['admin/location/:id?', 'location'],
    ['import/locations'],
    ['admin/areas'],
    ['admin/area/:id', 'area'],
    ['admin/companies'],
    ['admin/company/:id?', 'company'],
    ['admin/permit-types'],
    ['admin/permit-type/:id?'],
    ['admin/settings'],
    ['admin/people'],
    ['admin/person/:id?', 'person'],
    ['import/people/:id?'],
  ],
  'Safety officer': [
    ['board'],
    ['locations/:id', 'location'],
    ['permits/:id', 'active'],
    ['areas'],
    ['areas/:id', 'area'],
    ['roll-call'],
    ['alerts'],
    ['notices'],
    ['contractors'],
    ['contractors/:id', 'company'],
    ['contractors/:id/roster', 'company'],
    ['people/:id', 'person'],
    ['review'],
    ['register'],
    ['admin/qualifications'],
    ['admin/qualification/:id?'],
    ['admin/paper/:id?'],
    ['admin/conflicts'],
  ],
  Issuer: [['permits'], ['permit-editor/:id?'], ['permits/:id', 'pending'], ['permits/:id', 'closed']],
  Performer: [['my-work']],
  'Contractor supervisor': [['my-company'], ['permit-editor/:id?']],
};

export const addressOf = (route, record) => route.replace(/\/:id\??/, record ? `/${record.id}` : '');
