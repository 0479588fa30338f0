import { CHAIN_START } from '../core/audit.js';
import { connectToRead, snapshotOf } from '../db/connect.js';
import { pagesOf } from '../db/paging.js';
import { checkFollows, expectThat, foundChangedIn } from './checks.js';
import { checkRecordsOf, isWhollySealed } from './plantRecords.js';
import { fitsOwnVersion, fitsSeal, SEALED_RECORDS } from './seals.js';

/**
 * Follows the chain from just `after` one event `upTo` another, or to its end, and checks each record on reaching
 * its last event. `newRecords` counts by kind the records that have their first event here.
 */
export async function checkStretch(db, { after, upTo, earlierHead }) {
  const query = db('events');
  if (after) query.where('seq', '>', after);
  if (upTo) query.where('seq', '<=', upTo);
  let head = after ? await db('events').where({ seq: after }).first() : CHAIN_START;
  expectThat(head, `Event ${after} is missing.`);

  const newRecords = Object.fromEntries(Object.keys(SEALED_RECORDS).map((kind) => [kind, 0]));
  const fits = (await isWhollySealed(db)) ? fitsSeal : fitsOwnVersion;
  const foundChanged = [];
  let earlierEvent;
  for await (const events of pagesOf(query, 'seq')) {
    for (const event of events) {
      checkFollows(event, head);
      if (event.hash === earlierHead) earlierEvent = event;
      head = event;
    }
    for (const kind of Object.keys(newRecords))
      newRecords[kind] += await checkRecordsOf(db, kind, events, fits);
    foundChanged.push(...foundChangedIn(events));
  }
  return { newRecords, foundChanged, earlierEvent };
}

/** The same for a thread, which needs a connection of its own. */
export default async function connectAndCheck({ database, stretch }) {
  const db = connectToRead(database);
  return db
    .transaction((snapshot) => checkStretch(snapshot, stretch), snapshotOf(db))
    .finally(() => db.destroy());
}
