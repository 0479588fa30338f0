import { CHAIN_START, headOf } from '../core/audit.js';
import { sha256 } from '../core/hashes.js';
import { columnOf, groupBy, recordsById } from '../db/rows.js';
import {
  BadRecord,
  checkFollows,
  checkSeal,
  checkSignature,
  checkVersions,
  eventName,
  expectThat,
  recordName,
} from './checks.js';
import { SEALED_RECORDS, sealedRows } from './seals.js';

const PAGE = 500;

/** A table's rows a page at a time, so that memory stays flat however long the history is. */
async function* pagesOf(query, column, size = PAGE) {
  for (let after; ;) {
    const page = query.clone().orderBy(column).limit(size);
    const rows = await (after === undefined ? page : page.where(column, '>', after));
    if (rows.length === 0) return;
    yield rows;
    after = rows.at(-1)[column];
  }
}

async function checkChain(db, earlierHead) {
  let head = CHAIN_START;
  let passedEarlierHead = !earlierHead;
  for await (const events of pagesOf(db('events'), 'seq')) {
    for (const event of events) {
      checkFollows(event, head);
      passedEarlierHead ||= event.hash === earlierHead;
      head = event;
    }
  }
  expectThat(
    head.hash === headOf(await db('plant').first()).hash,
    `Event ${head.seq + 1} is missing: the chain ends too soon.`,
  );
  expectThat(
    passedEarlierHead,
    `The chain does not pass through ${earlierHead}: it was rewritten or cut short since then.`,
  );
  return head;
}

async function checkPermits(db) {
  const counts = { permits: 0, signatures: 0 };
  for await (const permits of pagesOf(db('permits').select('id', 'number'), 'id', PAGE / 5)) {
    const ofPage = (table) => db(table).whereIn('permitId', columnOf(permits, 'id'));
    const signatures = await ofPage('signatures');
    const keys = await recordsById(db, 'signingKeys', columnOf(signatures, 'keyId'));
    const signaturesOf = groupBy(signatures, 'permitId');
    const versionsOf = groupBy(await ofPage('permitVersions'), 'permitId');
    const eventsOf = groupBy(
      await ofPage('events').where('type', 'like', 'permit.%').orderBy('seq'),
      'permitId',
    );

    for (const permit of permits) {
      const versions = versionsOf(permit.id);
      checkVersions(permit, versions, eventsOf(permit.id));
      for (const signature of signaturesOf(permit.id))
        await checkSignature(signature, { key: keys.get(signature.keyId), permit, versions });
    }
    counts.permits += permits.length;
    counts.signatures += signatures.length;
  }
  return counts;
}

async function checkSeals(db, kind) {
  const eventsOfKind = () => db('events').whereRaw('substr(type, 1, ?) = ?', [kind.length + 1, `${kind}.`]);
  for await (const records of pagesOf(sealedRows(db, kind), 'id')) {
    const eventsOf = groupBy(
      await eventsOfKind().whereIn('subjectId', columnOf(records, 'id')).orderBy('seq'),
      'subjectId',
    );
    for (const record of records) checkSeal(kind, record, eventsOf(record.id).at(-1));
  }
  const orphan = await eventsOfKind()
    .whereNotExists(db(SEALED_RECORDS[kind].table).where('id', db.ref('events.subjectId')))
    .first();
  if (orphan)
    throw new BadRecord(`${recordName(kind, { id: orphan.subjectId })} of ${eventName(orphan)} was removed.`);
}

async function checkFiles(db) {
  for await (const [file] of pagesOf(db('files'), 'id', 1)) {
    expectThat(sha256(file.bytes) === file.sha256, `${recordName('file', file)} (${file.name}) was changed.`);
  }
}

/** One record with broken JSON fails its whole page, so this reads them singly to name it. */
async function checkReadable(db) {
  const keys = { events: 'seq', permitVersions: 'permitId' };
  for (const table of [...Object.keys(keys), ...columnOf(Object.values(SEALED_RECORDS), 'table')]) {
    const key = keys[table] ?? 'id';
    for await (const page of pagesOf(db(table).select(key), key)) {
      for (const row of page) {
        const isReadable = await db(table)
          .where(row)
          .then(
            () => true,
            () => false,
          );
        expectThat(isReadable, `The record with ${key} ${row[key]} in ${table} is not readable JSON.`);
      }
    }
  }
}

async function checkEverything(db, earlierHead) {
  const head = await checkChain(db, earlierHead);
  const counts = await checkPermits(db);
  for (const kind of Object.keys(SEALED_RECORDS)) await checkSeals(db, kind);
  await checkFiles(db);
  return { ...counts, head };
}

/** Checks a whole plant in one snapshot. `earlierHead` is a hash that an earlier check printed. */
export const verifyPlant = (db, { earlierHead } = {}) =>
  checkEverything(db, earlierHead).catch(async (error) => {
    if (error instanceof SyntaxError) await checkReadable(db);
    throw error;
  });
