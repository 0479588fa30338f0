import { CHAIN_START, headOf } from '../core/audit.js';
import { sha256 } from '../core/hashes.js';
import { pagesOf } from '../db/paging.js';
import { columnOf } from '../db/rows.js';
import { checkEventHash, checkFollows, expectThat, recordName } from './checks.js';
import { checkNoneIsUnsealed, checkRecordsOf } from './plantRecords.js';
import { SEALED_RECORDS } from './seals.js';

async function checkChainEnd(db) {
  const last = await db('events').orderBy('seq', 'desc').first();
  if (last) checkEventHash(last);
  const { seq, hash } = last ?? CHAIN_START;
  expectThat(
    hash === headOf(await db('plant').first()).hash,
    `Event ${seq + 1} is missing: the chain ends too soon.`,
  );
}

/** Follows the chain once, and checks each record on reaching its last event. That is the order they lie in on disk. */
async function checkChain(db, earlierHead) {
  const counts = Object.fromEntries(Object.keys(SEALED_RECORDS).map((kind) => [kind, 0]));
  let head = CHAIN_START;
  let passedEarlierHead = !earlierHead;
  for await (const events of pagesOf(db('events'), 'seq')) {
    for (const event of events) {
      checkFollows(event, head);
      passedEarlierHead ||= event.hash === earlierHead;
      head = event;
    }
    for (const kind of Object.keys(counts)) counts[kind] += await checkRecordsOf(db, kind, events);
  }
  expectThat(
    passedEarlierHead,
    `The chain does not pass through ${earlierHead}: it was rewritten or cut short since then.`,
  );
  return { head, counts };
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
  await checkChainEnd(db);
  const { head, counts } = await checkChain(db, earlierHead);
  for (const [kind, count] of Object.entries(counts)) await checkNoneIsUnsealed(db, kind, count);
  await checkFiles(db);
  return { permits: counts.permit, signatures: counts.signature, head };
}

/** Checks a whole plant in one snapshot. `earlierHead` is a hash that an earlier check printed. */
export const verifyPlant = (db, { earlierHead } = {}) =>
  checkEverything(db, earlierHead).catch(async (error) => {
    if (error instanceof SyntaxError) await checkReadable(db);
    throw error;
  });
