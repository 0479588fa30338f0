import { toIso } from '#rules';
import { chunksOf, columnOf, insertRows } from '../db/rows.js';
import { hashOf } from './hashes.js';
import { eachInTurn } from './turns.js';

const EVENTS_PER_BATCH = 200;

export const CHAIN_START = { seq: 0, hash: '0'.repeat(64) };

export const eventHash = ({ seq, at, type, actorId, subjectId, permitId, data, previousHash }) =>
  hashOf({ seq, at, type, actorId, subjectId, permitId, data, previousHash });

async function lastHashesOfPermits(db, events) {
  const hashes = new Map();
  for (const permitId of new Set(columnOf(events, 'permitId').filter(Boolean))) {
    const last = await db('events').where({ permitId }).orderBy('seq', 'desc').first('hash');
    hashes.set(permitId, last?.hash ?? CHAIN_START.hash);
  }
  return hashes;
}

/** Stores events after `head`, and returns the last of them. */
async function appendBatch({ db, now, user }, head, events) {
  const lastOfPermit = await lastHashesOfPermits(db, events);
  let previous = head;

  const rows = events.map(
    ({ type, subjectId = null, permitId = null, actorId = user?.id ?? null, ...details }) => {
      const data = { ...details, previousOfPermit: lastOfPermit.get(permitId) };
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
      if (permitId) lastOfPermit.set(permitId, previous.hash);
      return previous;
    },
  );
  await insertRows(db, 'events', rows);
  return previous;
}

/**
 * Adds a transaction's events to the chain, in which each holds the hash of the one before. A permit's events
 * also form a chain of their own, so that its evidence file shows that none is missing.
 */
export async function appendEvents(tx, head, events) {
  if (events.length === 0) return;
  let last = head;
  await eachInTurn(chunksOf(events, EVENTS_PER_BATCH), async (batch) => {
    last = await appendBatch(tx, last, batch);
  });
  await tx.db('plant').update({ headSeq: last.seq, headHash: last.hash });
}

export const headOf = ({ headSeq, headHash }) => (headSeq ? { seq: headSeq, hash: headHash } : CHAIN_START);

// Nothing can be erased from the chain, so it says only that these changed.
const CONTACT_FIELDS = ['email', 'phone', 'contactEmail', 'contactPhone'];

/** The fields of `changes` that differ from `before`, as { field: { from, to } }. */
export const differences = (before, changes) =>
  Object.fromEntries(
    Object.entries(changes)
      .filter(
        ([name, value]) =>
          value !== undefined && JSON.stringify(value) !== JSON.stringify(before[name] ?? null),
      )
      .map(([name, value]) => [
        name,
        CONTACT_FIELDS.includes(name) ? {} : { from: before[name] ?? null, to: value },
      ]),
  );
