import { DEFAULT_SETTINGS, toIso } from '#rules';
import { utcOffsetsOf } from './utcOffsets.js';

const YEARS_AHEAD = 5;

/** The plant as the rules see it. */
export function describePlant(row, now) {
  const years = [row.createdAt, now].map((instant) => new Date(instant).getUTCFullYear());
  return {
    id: row.id,
    name: row.name,
    timeZone: row.timeZone,
    utcOffsets: utcOffsetsOf(row.timeZone, Math.min(...years) - 1, Math.max(...years) + YEARS_AHEAD),
    settings: { ...DEFAULT_SETTINGS, ...row.settings },
    setUp: Boolean(row.setUpAt),
    expiryNoteDate: row.expiryNoteDate,
    generation: row.generation,
    settingsRevision: row.settingsRevision,
  };
}

/** What an app needs to know before anyone has signed in. */
export const publicPlant = (core, plant) => ({
  id: plant.id,
  name: plant.name,
  timeZone: plant.timeZone,
  utcOffsets: plant.utcOffsets,
  setUp: plant.setUp,
  standIn: core.standIn,
  emailCodes: core.standIn || Boolean(core.mailer),
  browserSigning: plant.settings.browserSigning,
  serverTime: toIso(core.clock.now()),
});
