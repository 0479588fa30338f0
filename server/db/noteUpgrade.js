import { appendEvents, headOf } from '../core/audit.js';

/** A migration that rewrites rows which the audit chain speaks of says so there. A new database has none. */
export async function noteUpgrade(db, details) {
  const plant = await db('plant').first();
  if (!plant) return;
  const event = { type: 'plant.upgraded', subjectId: plant.id, ...details };
  await appendEvents({ db, now: Date.now() }, headOf(plant), [event]);
}
