import { changesTo, instructionChanges, settingsSchema, setUpSchema } from '#rules';
import { reviewConflicts } from '../conflicts/announce.js';
import { differences } from '../core/audit.js';
import { taggedBy } from '../core/tags.js';
import { updateRecord } from '../db/rows.js';
import { kindsNamed } from '../documents/kinds.js';
import { notify } from '../notices/notify.js';
import { crewsOf } from '../permits/crews.js';
import { unfinishedPermits } from '../permits/load.js';
import { demoPeople } from '../standIn/demoPeople.js';
import { VERSION } from '../version.js';
import { publicPlant } from './describe.js';
import { readinessOf } from './readiness.js';
import { setUpPlant } from './setUp.js';
import { timeZoneNames } from './timeZones.js';

const settingsOf = ({ name, timeZone, settings }) => ({ name, timeZone, ...settings });

const showSettings = ({ plant }) => taggedBy(settingsOf(plant), Object.keys(settingsSchema.shape));

async function tellCrews(tx, message) {
  const permits = await unfinishedPermits(tx.db).whereNotNull('approvedVersion');
  const crewOf = await crewsOf(tx.db, permits);
  const userIds = permits.flatMap((permit) => [permit.issuerId, ...crewOf(permit)]);
  notify(tx, userIds, { message, mailed: true });
}

async function changeSettings(tx, changes) {
  const { db, plant } = tx;
  const { name = plant.name, ...changed } = changes;
  const settings = { ...plant.settings, ...changed };
  await kindsNamed(tx, settings.externalQualificationKinds);
  await updateRecord(db, 'plant', plant.id, { name, settings, settingsRevision: tx.revision });
  tx.audit('plant.changed', { subjectId: plant.id, changes: differences(settingsOf(plant), changes) });
  for (const message of instructionChanges(plant.settings, settings)) await tellCrews(tx, message);

  // The rest of this write judges every open permit anew, and must do so by the new settings.
  Object.assign(plant, { name, settings });
  await reviewConflicts(tx, () => {});
}

export default function plantRoutes(route, core) {
  route.get('/health', { summary: 'Whether the server and its database answer', isPublic: true }, () =>
    core.read(null, () => ({ status: 'ok', version: VERSION })),
  );

  route.get('/plant', { summary: 'What an app needs before sign-in', isPublic: true }, () =>
    core.read(null, async ({ db, plant }) => ({
      ...publicPlant(core, plant),
      ...(core.standIn && { demoPeople: await demoPeople(db) }),
    })),
  );

  route.get('/time-zones', { summary: 'The names of time zones', isPublic: true }, () => ({
    items: timeZoneNames(),
    next: null,
  }));

  route.post(
    '/setup',
    {
      summary: 'Set up a new plant with the token from its set-up link',
      isPublic: true,
      body: setUpSchema,
      status: 201,
    },
    ({ body }) => setUpPlant(core, body),
  );

  route.get(
    '/readiness',
    { summary: 'What the plant still lacks for a first permit', roles: ['administrator'] },
    ({ user }) => core.read(user, readinessOf),
  );

  route.record('/settings', { summary: "The plant's settings" }, showSettings);

  route.patch(
    '/settings',
    { summary: "Change the plant's settings", roles: ['administrator'], body: changesTo(settingsSchema) },
    ({ user, body }) => core.write(user, (tx) => changeSettings(tx, body), showSettings),
  );
}
