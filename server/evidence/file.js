import { toIso } from '#rules';
import { found } from '../access/visibility.js';
import { columnOf, indexById, rowsWhereIn } from '../db/rows.js';
import { gasTestIdsIn } from '../gas/load.js';
import {
  BadRecord,
  checkEventHash,
  checkFollowsInPermit,
  checkSeal,
  checkSignatures,
  checkVersions,
  eventName,
  expectThat,
} from './checks.js';
import { kindOf, SEALED_RECORDS, sealedParts } from './seals.js';

const FORMAT = 'work-permit-evidence';
const FORMAT_VERSION = 2;

/** A permit with all that is needed to check it without a server. */
export async function evidenceOf({ db, plant, now }, permitId) {
  const ofPermit = (kind) => sealedParts(db, kind).where({ permitId });
  const permit = found(await sealedParts(db, 'permit').where({ id: permitId }).first(), 'permit');
  const signatures = await ofPermit('signature').orderBy('receivedAt');
  const keys = await sealedParts(db, 'signing_key').whereIn('id', columnOf(signatures, 'keyId'));
  const events = await db('events')
    .where({ permitId })
    .orWhereIn('subjectId', columnOf(keys, 'id'))
    .orderBy('seq');
  return {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    plant: { id: plant.id, name: plant.name, timeZone: plant.timeZone },
    exportedAt: toIso(now),
    permit,
    versions: await db('permitVersions').where({ permitId }).orderBy('version'),
    signatures,
    signingKeys: keys,
    checkIns: await ofPermit('check_in').orderBy('inAt'),
    gasTests: await sealedParts(db, 'gas_test').whereIn('id', gasTestIdsIn(events)).orderBy('testedAt'),
    alerts: await ofPermit('alert').orderBy('createdAt'),
    conflictOverrides: await ofPermit('conflict_override')
      .orWhere({ otherPermitId: permitId })
      .orderBy('createdAt'),
    events,
    people: await rowsWhereIn(
      db('users').select('id', 'name'),
      'id',
      events.flatMap(({ actorId, data }) => [actorId, data.userId]),
    ),
  };
}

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
  for (const [kind, { table }] of Object.entries(SEALED_RECORDS)) {
    const records = indexById(kind === 'permit' ? [evidence.permit] : (evidence[table] ?? []));
    const lastEvents = new Map(
      evidence.events.filter((event) => kindOf(event) === kind).map((event) => [event.subjectId, event]),
    );
    for (const record of records.values()) checkSeal(kind, record, lastEvents.get(record.id));
    for (const [id, event] of lastEvents)
      expectThat(records.has(id), `The record ${id} of ${eventName(event)} is missing.`);
  }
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
    return { permit, signatures, events };
  } catch (error) {
    throw error instanceof BadRecord
      ? error
      : new BadRecord('This is not an evidence file, or a part of it is missing.');
  }
}
