import { toIso } from '#rules';
import { found } from '../access/visibility.js';
import { hashOf } from '../core/hashes.js';
import { columnOf, indexById, rowsWhereIn } from '../db/rows.js';
import { gasTestIdsIn } from '../gas/load.js';
import {
  BadRecord,
  checkEventHash,
  checkFollowsInPermit,
  checkNoneWasFoundChanged,
  checkSeal,
  checkSignatures,
  checkVersions,
  eventName,
  expectThat,
  foundChangedIn,
} from './checks.js';
import { nameAt, renamesOf } from './names.js';
import { FIRST_SEALED_KINDS, isSealing, kindOf, SEALED_RECORDS, sealedParts } from './seals.js';

const FORMAT = 'work-permit-evidence';
const FORMAT_VERSION = 2;

export const EXPORTED = 'evidence.exported';

/** Everybody whom the permit's events name, under each name that they had at one of them. */
async function peopleIn(db, events) {
  const mentions = events.flatMap(({ seq, actorId, data }) =>
    [actorId, data.userId].filter(Boolean).map((id) => ({ id, seq })),
  );
  const ids = columnOf(mentions, 'id');
  const people = indexById(await rowsWhereIn(db('users').select('id', 'name'), 'id', ids));
  const renames = await renamesOf(db, ids);
  const named = new Map();
  for (const { id, seq } of mentions) {
    const name = nameAt(seq, renames(id), people.get(id)?.name);
    if (!named.has(`${id} ${name}`)) named.set(`${id} ${name}`, { id, name, fromSeq: seq });
  }
  return [...named.values()];
}

async function recordsOf(db, permitId) {
  const ofPermit = (kind) => sealedParts(db, kind).where({ permitId });
  const signatures = await ofPermit('signature').orderBy('receivedAt');
  const testIds = gasTestIdsIn(await db('events').where({ permitId }).select('type', 'subjectId'));
  return {
    permit: found(await sealedParts(db, 'permit').where({ id: permitId }).first(), 'permit'),
    signatures,
    signingKeys: await sealedParts(db, 'signing_key').whereIn('id', columnOf(signatures, 'keyId')),
    checkIns: await ofPermit('check_in').orderBy('inAt'),
    gasTests: await sealedParts(db, 'gas_test').whereIn('id', testIds).orderBy('testedAt'),
    alerts: await ofPermit('alert').orderBy('createdAt'),
    conflictOverrides: await ofPermit('conflict_override')
      .orWhere({ otherPermitId: permitId })
      .orderBy('createdAt'),
  };
}

/** The permit's own events, and those that sealed its records outside its story, as a roll call's tick does. */
async function eventsAbout(db, permitId, records) {
  const ids = columnOf(Object.values(records).flat(), 'id');
  const others = await rowsWhereIn(db('events'), 'subjectId', ids);
  return [
    ...(await db('events').where({ permitId })),
    ...others.filter((event) => !event.permitId && isSealing(event)),
  ].sort((a, b) => a.seq - b.seq);
}

async function evidenceOf({ db, plant, now }, permitId) {
  const records = await recordsOf(db, permitId);
  const events = await eventsAbout(db, permitId, records);
  const own = events.filter((event) => event.permitId === permitId);
  const name = nameAt(own.at(-1)?.seq, (await renamesOf(db, [plant.id]))(plant.id), plant.name);
  return {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    plant: { id: plant.id, name, timeZone: plant.timeZone },
    exportedAt: toIso(now),
    ...records,
    versions: await db('permitVersions').where({ permitId }).orderBy('version'),
    events,
    people: await peopleIn(db, events),
  };
}

const hashesOf = (parts) =>
  Object.fromEntries(Object.entries(parts).map(([name, part]) => [name, hashOf(part)]));

/** A permit with all that is needed to check it without a server. Its `export` is an event that covers the rest. */
export const exportEvidence = (core, user, permitId) =>
  core.write(
    user,
    async (tx) => {
      const evidence = await evidenceOf(tx, permitId);
      tx.audit(EXPORTED, { subjectId: permitId, parts: hashesOf(evidence) });
      return evidence;
    },
    async ({ db }, evidence) => ({
      ...evidence,
      export: await db('events')
        .where({ subjectId: permitId, type: EXPORTED })
        .orderBy('seq', 'desc')
        .first(),
    }),
  );

function checkEvents({ permit, events }) {
  events.forEach((event, index) => {
    checkEventHash(event);
    expectThat(index === 0 || events[index - 1].seq < event.seq, `${eventName(event)} is out of order.`);
  });
  const own = events.filter(({ permitId }) => permitId === permit.id);
  own.forEach((event, index) => checkFollowsInPermit(event, own[index - 1]));
  return own;
}

function checkRecords(evidence) {
  for (const kind of FIRST_SEALED_KINDS) {
    const { table } = SEALED_RECORDS[kind];
    const records = indexById(kind === 'permit' ? [evidence.permit] : (evidence[table] ?? []));
    const lastEvents = new Map(
      evidence.events.filter((event) => kindOf(event) === kind).map((event) => [event.subjectId, event]),
    );
    for (const record of records.values()) checkSeal(kind, record, lastEvents.get(record.id));
    for (const [id, event] of lastEvents)
      expectThat(records.has(id), `The record ${id} of ${eventName(event)} is missing.`);
  }
}

/** The first format had no export event, and no seal of a later version. */
function checkExport({ export: event, ...parts }) {
  if (!event && parts.formatVersion === 1 && !parts.events.some(({ data }) => data.sealVersion)) return;
  expectThat(event?.type === EXPORTED, 'The event of its export is missing.');
  checkEventHash(event);
  const hashes = hashesOf(parts);
  for (const name of Object.keys({ ...hashes, ...event.data.parts }))
    expectThat(hashes[name] === event.data.parts[name], `Its part "${name}" was changed after its export.`);
}

/** Checks an evidence file's text, and returns what it holds. */
export async function verifyEvidence(text) {
  try {
    const evidence = JSON.parse(text);
    expectThat(evidence.format === FORMAT, 'This is not an evidence file.');
    expectThat(
      evidence.formatVersion <= FORMAT_VERSION,
      'This evidence file is from a newer release. Check it with that one.',
    );

    const { permit, versions, signatures } = evidence;
    const events = checkEvents(evidence);
    checkVersions(permit, versions, events);
    await checkSignatures(signatures, { keys: evidence.signingKeys, permits: [permit], versions });
    checkRecords(evidence);
    checkExport(evidence);
    checkNoneWasFoundChanged(foundChangedIn(evidence.events));
    return { permit, signatures, events, exportEvent: evidence.export };
  } catch (error) {
    throw error instanceof BadRecord
      ? error
      : new BadRecord('This is not an evidence file, or a part of it is missing.');
  }
}
