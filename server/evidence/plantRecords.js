import { columnOf, groupBy, indexById, rowsWhereIn } from '../db/rows.js';
import {
  BadRecord,
  checkSeal,
  checkSignatures,
  checkVersions,
  eventName,
  expectThat,
  recordName,
} from './checks.js';
import { SEALED_RECORDS, sealedRows } from './seals.js';

const eventsOfKind = (db, kind) =>
  db('events').whereRaw('substr(type, 1, ?) = ?', [kind.length + 1, `${kind}.`]);

async function checkPermits(db, permits) {
  const ofPermits = async (query) =>
    groupBy(await rowsWhereIn(query, 'permitId', columnOf(permits, 'id')), 'permitId');
  const versionsOf = await ofPermits(db('permitVersions'));
  const eventsOf = await ofPermits(
    eventsOfKind(db, 'permit').select('permitId', 'type', 'at', 'data').orderBy('seq'),
  );
  for (const permit of permits) checkVersions(permit, versionsOf(permit.id), eventsOf(permit.id));
}

async function checkProofs(db, signatures) {
  const named = (query, column, link) => rowsWhereIn(query, column, columnOf(signatures, link));
  await checkSignatures(signatures, {
    keys: await named(
      db('signingKeys').select('id', 'userId', 'method', 'publicKey', 'origin'),
      'id',
      'keyId',
    ),
    permits: await named(db('permits').select('id', 'number'), 'id', 'permitId'),
    versions: await named(db('permitVersions').select('permitId', 'contentHash'), 'permitId', 'permitId'),
  });
}

const CHECKS_BESIDES_THE_SEAL = { permit: checkPermits, signature: checkProofs };

/** Of the records that a page of the chain is about: the events that are their last, and how many are new. */
async function subjectsOf(db, kind, page) {
  const events = page.filter(({ type }) => type.startsWith(`${kind}.`));
  const lastEvents = new Map(events.map((event) => [event.subjectId, event]));
  const newIds = new Set(lastEvents.keys());
  const [first, last] = [page[0].seq, page.at(-1).seq];
  const elsewhere = eventsOfKind(db, kind).whereNotBetween('seq', [first, last]).select('subjectId', 'seq');
  for (const { subjectId, seq } of await rowsWhereIn(elsewhere, 'subjectId', newIds))
    (seq < first ? newIds : lastEvents).delete(subjectId);
  return { lastEvents, newCount: newIds.size };
}

/** Checks the records of one kind whose last event is in this page, and returns how many have their first in it. */
export async function checkRecordsOf(db, kind, page) {
  const { lastEvents, newCount } = await subjectsOf(db, kind, page);
  const records = await rowsWhereIn(sealedRows(db, kind), 'id', lastEvents.keys());
  await CHECKS_BESIDES_THE_SEAL[kind]?.(db, records);

  const present = indexById(records);
  for (const [id, event] of lastEvents) {
    expectThat(present.has(id), `${recordName(kind, { id })} of ${eventName(event)} was removed.`);
    checkSeal(kind, present.get(id), event);
  }
  return newCount;
}

/** The chain names `named` records of this kind. Any further one was put there behind its back. */
export async function checkNoneIsUnsealed(db, kind, named) {
  const { table } = SEALED_RECORDS[kind];
  const { count } = await db(table).count({ count: '*' }).first();
  if (Number(count) === named) return;
  const stray = await sealedRows(db, kind)
    .whereNotExists(eventsOfKind(db, kind).where('subjectId', db.ref(`${table}.id`)))
    .first();
  if (stray) checkSeal(kind, stray, undefined);
  throw new BadRecord(`The table ${table} holds a record twice.`);
}
