import { columnOf, groupBy, indexById, rowsWhereIn } from '../db/rows.js';
import { checkSeal, checkSignatures, checkVersions, eventName, expectThat, recordName } from './checks.js';
import { eventsOfKind, isSealing, SEALED_RECORDS, sealedRows, sealingEvents } from './seals.js';

/** Until its upgrade, a plant of the first release has sealed only some kinds, and only some of their columns. */
export const isWhollySealed = async (db) =>
  Boolean(await sealingEvents(db, 'plant').whereIn('subjectId', db('plant').select('id')).first('seq'));

function checkCrew(permit, rows) {
  const listed = (ids) => [ids].flat().sort().join();
  expectThat(
    listed(columnOf(rows, 'userId')) === listed(permit.performerIds),
    `${recordName('permit', permit)} was changed: its performers are not those in permitPerformers.`,
  );
}

async function checkPermits(db, permits) {
  const ofPermits = async (query) =>
    groupBy(await rowsWhereIn(query, 'permitId', columnOf(permits, 'id')), 'permitId');
  const versionsOf = await ofPermits(db('permitVersions'));
  const eventsOf = await ofPermits(
    eventsOfKind(db, 'permit').select('permitId', 'type', 'at', 'data').orderBy('seq'),
  );
  const crewOf = await ofPermits(db('permitPerformers'));
  for (const permit of permits) {
    checkVersions(permit, versionsOf(permit.id), eventsOf(permit.id));
    checkCrew(permit, crewOf(permit.id));
  }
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
  const events = page.filter((event) => event.type.startsWith(`${kind}.`) && isSealing(event));
  const lastEvents = new Map(events.map((event) => [event.subjectId, event]));
  const newIds = new Set(lastEvents.keys());
  const [first, last] = [page[0].seq, page.at(-1).seq];
  const elsewhere = sealingEvents(db, kind).whereNotBetween('seq', [first, last]).select('subjectId', 'seq');
  for (const { subjectId, seq } of await rowsWhereIn(elsewhere, 'subjectId', newIds))
    (seq < first ? newIds : lastEvents).delete(subjectId);
  return { lastEvents, newCount: newIds.size };
}

/** Checks the records of one kind whose last event is in this page, and returns how many have their first in it. */
export async function checkRecordsOf(db, kind, page, fits) {
  const { lastEvents, newCount } = await subjectsOf(db, kind, page);
  const records = await rowsWhereIn(sealedRows(db, kind), 'id', lastEvents.keys());
  await CHECKS_BESIDES_THE_SEAL[kind]?.(db, records);

  const present = indexById(records);
  for (const [id, event] of lastEvents) {
    if (present.has(id)) checkSeal(kind, present.get(id), event, fits);
    else expectThat(!event.data.seal, `${recordName(kind, { id })} of ${eventName(event)} was removed.`);
  }
  return newCount;
}

/** The chain names `named` records of this kind. Any further one was put there behind its back. */
export async function checkNoneIsUnsealed(db, kind, named) {
  const { table, isRemovable } = SEALED_RECORDS[kind];
  const count = Number((await db(table).count({ count: '*' }).first()).count);
  if (count === named && !isRemovable) return;
  const stray = await sealedRows(db, kind)
    .whereNotExists(sealingEvents(db, kind).where('subjectId', db.ref(`${table}.id`)))
    .first();
  if (stray) checkSeal(kind, stray, undefined);
  expectThat(count <= named, `The table ${table} holds a record twice.`);
}

/** These rows are checked with their permit, so one without a permit would pass unseen. */
export async function checkNoneIsOrphaned(db) {
  for (const table of ['permitVersions', 'permitPerformers']) {
    const orphan = await db(table)
      .whereNotExists(
        db('permits')
          .where('permits.id', db.ref(`${table}.permitId`))
          .select('id'),
      )
      .first('permitId');
    expectThat(!orphan, `The table ${table} has a row for ${orphan?.permitId}, which is no permit.`);
  }
}
