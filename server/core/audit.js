import { toIso } from '#rules';
import { insertRows } from '../db/rows.js';
import { hashOf } from './hashes.js';
import { eachInTurn } from './turns.js';

const CHAIN_START = { seq: 0, hash: '0'.repeat(64) };

export const eventHash = ({ seq, at, type, actorId, subjectId, permitId, data, previousHash }) =>
  hashOf({ seq, at, type, actorId, subjectId, permitId, data, previousHash });

/** Adds a transaction's events to the chain, in which each holds the hash of the one before. */
export async function appendEvents({ db, now, user }, events) {
  if (events.length === 0) return;
  let previous = (await db('events').orderBy('seq', 'desc').first('seq', 'hash')) ?? CHAIN_START;
  const rows = [];
  await eachInTurn(
    events,
    ({ type, subjectId = null, permitId = null, actorId = user?.id ?? null, ...data }) => {
      const event = {
        seq: previous.seq + 1,
        at: toIso(now),
        type,
        actorId,
        subjectId,
        permitId,
        data,
        previousHash: previous.hash,
      };
      previous = { ...event, hash: eventHash(event) };
      rows.push(previous);
    },
  );
  await insertRows(db, 'events', rows);
}

/** The fields of `changes` that differ from `before`, as { field: { from, to } }. */
export const differences = (before, changes) =>
  Object.fromEntries(
    Object.entries(changes)
      .filter(
        ([name, value]) =>
          value !== undefined && JSON.stringify(value) !== JSON.stringify(before[name] ?? null),
      )
      .map(([name, value]) => [name, { from: before[name] ?? null, to: value }]),
  );
