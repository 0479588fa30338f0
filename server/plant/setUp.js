import { companySchema, Refusal, toIso } from '#rules';
import { hashSecret, newToken } from '../auth/secrets.js';
import { openSession } from '../auth/sessions.js';
import { createCompany } from '../companies/companies.js';
import { sha256 } from '../core/hashes.js';
import { updateRecord } from '../db/rows.js';
import { insertUser } from '../people/people.js';
import { addStarterTypes } from '../permitTypes/starterTypes.js';
import { isTimeZone } from './utcOffsets.js';

/** A token for the set-up link, in place of any earlier one, or null if the plant is set up. */
export const offerSetUp = (core) =>
  core.write(null, async ({ db, plant }) => {
    if (plant.setUp) return null;
    const token = newToken();
    await updateRecord(db, 'plant', plant.id, { setUpTokenHash: sha256(token) });
    return token;
  });

/** Names the plant and gives it its own company and its first administrator. */
export async function foundPlant(tx, { plantName, timeZone, browserSigning, administrator }) {
  await updateRecord(tx.db, 'plant', tx.plant.id, {
    name: plantName,
    timeZone,
    settings: { browserSigning },
    settingsRevision: tx.revision,
    setUpAt: toIso(tx.now),
    setUpTokenHash: null,
  });
  tx.audit('plant.set_up', { subjectId: tx.plant.id, name: plantName, timeZone, browserSigning });
  const companyId = await createCompany(tx, companySchema.parse({ name: plantName, type: 'internal' }));
  return insertUser(tx, { ...administrator, companyId, roles: ['administrator'], active: true });
}

export async function setUpPlant(core, { token, name, email, password, starterTypes, ...plant }) {
  if (!isTimeZone(plant.timeZone)) {
    throw Refusal.ofField('malformed', 'timeZone', 'Time zone must be a name like Europe/Warsaw.');
  }
  const requireToken = async ({ db }) => {
    if (
      await db('plant')
        .where({ setUpTokenHash: sha256(token) })
        .first()
    )
      return;
    throw new Refusal(
      'forbidden',
      'This set-up link has been used or replaced. Use the one that the server printed last, or sign in.',
    );
  };

  await core.read(null, requireToken);
  const passwordHash = await hashSecret(password);
  return core.write(null, async (tx) => {
    await requireToken(tx);
    const administratorId = await foundPlant(tx, { ...plant, administrator: { name, email, passwordHash } });
    if (starterTypes) await addStarterTypes(tx);
    return openSession(tx, administratorId);
  });
}
