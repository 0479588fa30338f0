import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { CHAIN_START, headOf } from '../core/audit.js';
import { sha256 } from '../core/hashes.js';
import { snapshotOf } from '../db/connect.js';
import { pagesOf } from '../db/paging.js';
import { columnOf } from '../db/rows.js';
import { checkEventHash, checkNoneWasFoundChanged, expectThat, recordName } from './checks.js';
import { EXPORTED } from './file.js';
import { checkNoneIsOrphaned, checkNoneIsUnsealed, isWhollySealed } from './plantRecords.js';
import { FIRST_SEALED_KINDS, SEALED_RECORDS } from './seals.js';
import { checkStretch } from './stretch.js';
import { checkTriggers } from './triggers.js';

const EVENTS_PER_STRETCH = 5000;
const MOST_THREADS = 4;

const inSnapshot = (db, check, options) =>
  db.transaction((snapshot) => check(snapshot, options), snapshotOf(db));

async function checkedHeadOf(db) {
  const last = await db('events').orderBy('seq', 'desc').first();
  if (last) checkEventHash(last);
  const { seq, hash } = last ?? CHAIN_START;
  const [plant, other] = await db('plant');
  expectThat(plant && !other, 'The table plant must hold exactly one row.');
  const head = headOf(plant);
  expectThat(
    head.seq === seq && head.hash === hash,
    `Event ${seq + 1} is missing: the chain ends too soon, or the head in the table plant was changed.`,
  );
  return head;
}

/** Gas tests are ordered by the plant's revision, so after it is set back a failure would count as an old one. */
async function checkRevision(db) {
  const ahead = await db('gasTests').where('revision', '>', db('plant').select('revision')).first('id');
  expectThat(!ahead, `The revision in the table plant was set back behind the gas test ${ahead?.id}.`);
}

async function checkFiles(db) {
  for await (const [file] of pagesOf(db('files'), 'id', 1)) {
    expectThat(sha256(file.bytes) === file.sha256, `${recordName('file', file)} was changed.`);
  }
}

/** One record with broken JSON fails its whole page, so this reads them singly to name it. */
async function checkReadable(db) {
  const keys = { events: 'seq', permitVersions: 'permitId' };
  for (const table of [...Object.keys(keys), ...columnOf(Object.values(SEALED_RECORDS), 'table')]) {
    if (!(await db.schema.hasTable(table))) continue;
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

/** Checks the stretches side by side, each as it stands when its turn comes. One core is left to the server. */
async function checkStretches(db, stretches) {
  const { connectionString: url, filename: file } = db.client.config.connection;
  const threads = new Piscina({
    filename: new URL('stretch.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(1, Math.min(availableParallelism() - 1, MOST_THREADS)),
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 256 },
  });
  try {
    const runs = stretches.map((stretch) =>
      threads.run({ database: { url, file }, stretch }).catch((error) => ({ error, stretch })),
    );
    for (const run of runs) {
      const { error, stretch } = await run;
      if (!error) continue;
      // An error loses its class and code between threads, so it is brought about again in this one.
      await inSnapshot(db, checkStretch, stretch);
      throw error;
    }
    return await Promise.all(runs);
  } finally {
    await threads.destroy();
  }
}

/** An evidence file can't show that it reaches the end of its permit's story. The plant can. */
async function sequelOf(db, { type, subjectId, seq, ...event }) {
  const permitId = type === EXPORTED ? subjectId : event.permitId;
  if (!permitId) return null;
  const { number } = await db('permits').where({ id: permitId }).first('number');
  return {
    number,
    events: await db('events').where({ permitId }).where('seq', '>', seq).orderBy('seq').select('type', 'at'),
  };
}

/** What has changed since the stretches were checked has an event in the rest of the chain, and is checked there. */
async function checkRest(db, { after, earlierHead, outcomes }) {
  const head = await checkedHeadOf(db);
  const all = [...outcomes, await checkStretch(db, { after, earlierHead })];
  const earlierEvent = columnOf(all, 'earlierEvent').find(Boolean);
  expectThat(
    !earlierHead || earlierEvent,
    `The chain does not pass through ${earlierHead}: it was rewritten or cut short since then.`,
  );
  const countOf = (kind) => all.reduce((sum, { newRecords }) => sum + newRecords[kind], 0);
  const isUpgraded = await isWhollySealed(db);
  for (const kind of isUpgraded ? Object.keys(SEALED_RECORDS) : FIRST_SEALED_KINDS)
    await checkNoneIsUnsealed(db, kind, countOf(kind));
  await checkNoneIsOrphaned(db);
  await checkRevision(db);
  await checkFiles(db);
  await checkTriggers(db, { isUpgraded });
  checkNoneWasFoundChanged(columnOf(all, 'foundChanged').flat());
  return {
    permits: countOf('permit'),
    signatures: countOf('signature'),
    head,
    sequel: earlierEvent && (await sequelOf(db, earlierEvent)),
  };
}

/** Checks a whole plant, running or not. `earlierHead` is a hash that an earlier check printed. */
export async function verifyPlant(db, { earlierHead, stretchLength = EVENTS_PER_STRETCH } = {}) {
  const { count } = await db('events').count({ count: '*' }).first();
  const stretches = Array.from({ length: Math.floor(count / stretchLength) }, (_, index) => ({
    after: index * stretchLength,
    upTo: (index + 1) * stretchLength,
    earlierHead,
  }));
  try {
    const outcomes = await checkStretches(db, stretches);
    return await inSnapshot(db, checkRest, { after: stretches.at(-1)?.upTo, earlierHead, outcomes });
  } catch (error) {
    if (error instanceof SyntaxError) await inSnapshot(db, checkReadable);
    throw error;
  }
}
