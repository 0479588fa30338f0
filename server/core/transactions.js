import { Refusal } from '#rules';
import { reviewSites } from '../board/review.js';
import { snapshotOf } from '../db/connect.js';
import { watchRows } from '../db/formerRows.js';
import { chunksOf, insertRows } from '../db/rows.js';
import { indexRenames } from '../permits/search.js';
import { describePlant } from '../plant/describe.js';
import { appendEvents, headOf } from './audit.js';
import { sealEvents } from './sealing.js';

const LOCATIONS_PER_UPDATE = 5000;

const WRAPPER = Symbol('wrapper');

/** The same user, each of whose writes runs as `wrapper(tx, carryOut)`, inside its transaction. */
export const writingThrough = (user, wrapper) => ({ ...user, [WRAPPER]: wrapper });

async function insertByTable(db, inserts) {
  for (const name of new Set(inserts.map(({ table }) => table))) {
    const rowsOf = ({ table, rows }) => (table === name ? rows : []);
    await insertRows(db, name, inserts.flatMap(rowsOf));
  }
}

async function markChanged({ db, revision }, locationIds) {
  for (const ids of chunksOf(locationIds, LOCATIONS_PER_UPDATE))
    await db('locations').whereIn('id', ids).update({ revision });
}

/**
 * The only two doors to the database. Both hand their work a scope, { db, plant, user, now }, which is also
 * the context that the rules take.
 */
export function createTransactions({ db: database, clock, sendsMail, onCommit }) {
  const snapshot = snapshotOf(database);

  function scopeOf(db, plantRow, user) {
    const now = clock.now();
    return { db, plant: describePlant(plantRow, now), user, now, revision: plantRow.revision };
  }

  // What a Knex transaction resolves with is freed only by a full collection, so the answer goes round it.
  async function inTransaction(work, options) {
    const answers = [];
    await database.transaction(async (db) => void answers.push(await work(db)), options);
    return answers.pop();
  }

  const read = (user, work) =>
    inTransaction(async (db) => work(scopeOf(db, await db('plant').first(), user)), snapshot);

  /**
   * A write's scope adds `audit(type, details)`, and `touch(...locationIds)` for the locations that it affects.
   * Those are reviewed before the commit, and go out with the next poll. `insertLater(table, rows)` gathers rows
   * that the command won't read, to store them together. `noteLate({ at, userId })` tells the review that this
   * happened earlier and waited in a queue. `present`, if given, makes the answer from the command's result once
   * all that has happened. A refusal that is returned as the answer is thrown after the commit.
   */
  async function write(user, command, present = (_tx, result) => result) {
    let sites = [];
    const answer = await inTransaction(async (db) => {
      // This puts writers in single file on either engine, so revisions commit in order and can be a cursor.
      const [plantRow] = await db('plant').increment('revision', 1).returning('*');
      const formerRows = await watchRows(db);
      const events = [];
      const touched = new Set();
      const inserts = [];
      const tx = {
        ...scopeOf(db, plantRow, user),
        sendsMail,
        audit: (type, details) => void events.push({ type, ...details }),
        touch: (...locationIds) => locationIds.forEach((id) => touched.add(id)),
        insertLater: (table, rows) => void inserts.push({ table, rows }),
        noteLate: (fact) => void (tx.late = fact),
        /** Runs `work`, and undoes all of it if it throws, without ending the transaction. */
        async attempt(work) {
          const [eventCount, insertCount] = [events.length, inserts.length];
          try {
            return await db.transaction((savepoint) => work({ ...tx, db: savepoint }));
          } catch (error) {
            events.length = eventCount;
            inserts.length = insertCount;
            throw error;
          }
        },
      };

      async function carryOut() {
        const result = await command(tx);
        const reviewedIds = [...touched];
        await markChanged(tx, reviewedIds);
        sites = await reviewSites(tx, reviewedIds);
        await markChanged(tx, [...touched].slice(reviewedIds.length));
        await insertByTable(db, inserts);
        await indexRenames(db, events);
        await appendEvents(tx, headOf(plantRow), await sealEvents(db, events, await formerRows()));
        return present(tx, result);
      }
      return user?.[WRAPPER] ? user[WRAPPER](tx, carryOut) : carryOut();
    });
    onCommit(sites);
    if (answer instanceof Refusal) throw answer;
    return answer;
  }

  return { read, write };
}
