import { isDeepStrictEqual } from 'node:util';
import { chunksOf, columnOf, groupBy, indexById } from '../db/rows.js';
import {
  fitsSeal,
  kindOf,
  SEALED_RECORDS,
  sealedColumns,
  sealedParts,
  sealingEvents,
  sealOf,
} from '../evidence/seals.js';
import { eachInTurn } from './turns.js';

const RECORDS_PER_BATCH = 200;
const NEVER_STORED = { seal: null };

/** Gives what the chain last said of each of these records. */
export async function lastSealsOf(db, kind, ids) {
  const last = sealingEvents(db, kind).whereIn('subjectId', ids).groupBy('subjectId').max('seq');
  const events = await db('events').whereIn('seq', last).select('subjectId', 'data');
  const seals = new Map(events.map(({ subjectId, data }) => [subjectId, data]));
  return (id) => seals.get(id) ?? NEVER_STORED;
}

/** A new seal would hide what was done to a record behind the chain's back, so its event says so. */
export const markUnless = (fits) => !fits && { foundChanged: true };

/** The event for a change that no command has spoken of, if there was one. It names columns, and never a value. */
function eventFor(kind, id, was, row) {
  const event = { type: `${kind}.sealed`, subjectId: id };
  if (!was || !row) return was || row ? [event] : [];
  const changed = sealedColumns(kind).filter((column) => !isDeepStrictEqual(was[column], row[column]));
  return changed.length > 0 ? [{ ...event, changed }] : [];
}

async function sealKind(db, kind, events, formerRows = new Map()) {
  const eventsAbout = groupBy(events, 'subjectId');
  const subjectIds = [...new Set([...columnOf(events, 'subjectId'), ...formerRows.keys()])];
  const added = [];
  await eachInTurn(chunksOf(subjectIds, RECORDS_PER_BATCH), async (ids) => {
    const rows = indexById(await sealedParts(db, kind).whereIn('id', ids));
    const lastSealOf = await lastSealsOf(db, kind, ids);
    for (const id of ids) {
      const row = rows.get(id);
      const was = formerRows.has(id) ? formerRows.get(id) : row;
      const own = eventsAbout(id);
      const missing = own.length === 0 ? eventFor(kind, id, was, row) : [];
      const seal = { ...sealOf(kind, row), ...markUnless(fitsSeal(kind, was, lastSealOf(id))) };
      for (const event of [...own, ...missing]) Object.assign(event, seal);
      added.push(...missing);
    }
  });
  return added;
}

/** Puts its record's seal in each event of a write, and adds an event for each changed record that has none. */
export async function sealEvents(db, events, formerRows) {
  const ofKind = groupBy(
    events.map((event) => ({ event, kind: kindOf(event) })),
    'kind',
  );
  const added = [];
  for (const kind of Object.keys(SEALED_RECORDS))
    added.push(await sealKind(db, kind, columnOf(ofKind(kind), 'event'), formerRows.get(kind)));
  return [...events, ...added.flat()];
}
