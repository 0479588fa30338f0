import { HOUR, Refusal, toIso } from '#rules';
import { insertRecord, updateRecord } from '../db/rows.js';
import { restoreStrokes, withoutStrokes } from '../signatures/strokes.js';
import { hashOf } from './hashes.js';

// A receipt is the answer to a request that may arrive again, stored in the transaction that carried it out. A request
// from the field names itself with an id, whose receipt stays. Any other may bring a key, whose receipt expires.

const KEY_LIFE_MS = 48 * HOUR;

/** Throws if the receipt under this id was given for another request. */
async function findReceipt({ db, user }, { id, requestHash }, detailsOf = () => undefined) {
  const receipt = await db('receipts').where({ id }).first();
  if (receipt && (receipt.userId !== user.id || receipt.requestHash !== requestHash)) {
    const message = 'This id was already used for something else. The first record stands.';
    throw new Refusal('id_reused', message, receipt.userId === user.id ? detailsOf(receipt) : undefined);
  }
  return receipt;
}

const storeReceipt = ({ db, user, now }, receipt) =>
  insertRecord(db, 'receipts', { ...receipt, userId: user.id, createdAt: toIso(now) });

async function judge(tx, { apply }) {
  try {
    const answer = await tx.attempt(apply);
    return { refused: false, answer, recordId: answer.id };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refused: true, answer: error.toJSON() };
  }
}

/**
 * Writes a request that got its id on the device and may therefore arrive many times. It is judged once, and
 * every copy gets that first answer.
 *
 * `onRefused(tx, refusal, { isRepeat })` stores what must outlive a refusal. It returns the id of the record
 * that now stands for the request, if there is one, and is not called again after that. `present(tx, answer)` makes
 * what the user is sent from what was stored.
 */
export function writeOnce(
  core,
  user,
  { kind, request, apply, onRefused, present = (_tx, answer) => answer },
) {
  const named = { id: request.id, requestHash: hashOf({ kind, ...request, queued: undefined }) };

  async function settle(tx) {
    const earlier = await findReceipt(tx, named);
    const receipt = earlier ?? (await storeReceipt(tx, { ...named, ...(await judge(tx, { apply })) }));

    if (receipt.refused && !receipt.recordId) {
      const recordId = await onRefused?.(tx, receipt.answer, { isRepeat: Boolean(earlier) });
      if (recordId) await updateRecord(tx.db, 'receipts', receipt.id, { recordId });
    }
    return receipt;
  }

  return core.write(user, settle, (tx, { refused, answer }) =>
    refused ? new Refusal(answer.code, answer.message, answer.details) : present(tx, answer),
  );
}

export const hasReceipt = async (db, id) =>
  typeof id === 'string' && Boolean(await db('receipts').where({ id }).first('id'));

/** The record that a device's id stands for, which is an earlier one if the request added nothing. */
export async function recordIdFor(db, requestId) {
  const receipt = await db('receipts').where({ id: requestId }).first('recordId');
  return receipt?.recordId;
}

/** Each user has keys of their own. */
export const keyedRequest = (user, key, request) => ({
  id: hashOf([user.id, key]),
  requestHash: hashOf(request),
});

export async function keepAnswer(tx, keyed, answer) {
  const { db, user, now } = tx;
  await db('receipts').where('expiresAt', '<', toIso(now)).delete();
  await storeReceipt(tx, {
    ...keyed,
    answer: {
      body: withoutStrokes(answer),
      roles: user.roles,
      companyId: user.companyId,
      external: user.external,
    },
    recordId: answer.id,
    expiresAt: toIso(now + KEY_LIFE_MS),
  });
}

/** What this request was answered before, if it was. That answer was made for what the user could see then. */
export async function earlierAnswer(scope, keyed) {
  const receipt = await findReceipt(scope, keyed, ({ recordId }) => ({ recordId }));
  if (!receipt) return null;
  const { user } = scope;
  const { body, roles, companyId, external } = receipt.answer;
  const seesAsMuch =
    companyId === user.companyId &&
    external === user.external &&
    roles.every((role) => user.roles.includes(role));
  if (!seesAsMuch)
    throw new Refusal('forbidden', 'This was done already, and your roles have changed since.');
  return restoreStrokes(scope.db, body);
}
