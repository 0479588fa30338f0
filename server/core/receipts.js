import { Refusal, toIso } from '#rules';
import { insertRecord, updateRecord } from '../db/rows.js';
import { hashOf } from './hashes.js';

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
 * that now stands for the request, if there is one, and is not called again after that.
 */
export async function writeOnce(core, user, { kind, request, apply, onRefused }) {
  const requestHash = hashOf({ kind, ...request, queued: undefined });

  const { refused, answer } = await core.write(user, async (tx) => {
    const earlier = await tx.db('receipts').where({ id: request.id }).first();
    if (earlier && (earlier.userId !== user.id || earlier.requestHash !== requestHash)) {
      throw new Refusal('id_reused', 'This id was already used for something else. The first record stands.');
    }
    const receipt =
      earlier ??
      (await insertRecord(tx.db, 'receipts', {
        id: request.id,
        userId: user.id,
        requestHash,
        createdAt: toIso(tx.now),
        ...(await judge(tx, { apply })),
      }));

    if (receipt.refused && !receipt.recordId) {
      const recordId = await onRefused?.(tx, receipt.answer, { isRepeat: Boolean(earlier) });
      if (recordId) await updateRecord(tx.db, 'receipts', receipt.id, { recordId });
    }
    return receipt;
  });

  if (refused) throw new Refusal(answer.code, answer.message, answer.details);
  return answer;
}

/** The record that a device's id stands for, which is an earlier one if the request added nothing. */
export async function recordIdFor(db, requestId) {
  const receipt = await db('receipts').where({ id: requestId }).first('recordId');
  return receipt?.recordId;
}
