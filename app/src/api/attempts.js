import { newId } from '../libs/crypto';
import { isNoAnswer } from './errors';

const keysToRepeat = new Map();

/** Sends a write under a new `Idempotency-Key`, or under the one that an attempt is repeating for this `address`. */
export async function underKey(address, send) {
  const key = keysToRepeat.get(address) ?? newId();
  try {
    return await send(key);
  } catch (failure) {
    throw Object.assign(failure, { write: { address, key } });
  }
}

/**
 * Runs `call` as another attempt at one thing, such as saving one form. `unanswered` is a Map that lasts from one attempt
 * to the next. It holds the keys of writes that got no answer, so that none of them is done twice.
 */
export async function attempt(unanswered, call) {
  const repeated = [...unanswered];
  for (const [address, key] of repeated) keysToRepeat.set(address, key);
  try {
    const answer = await call();
    unanswered.clear();
    return answer;
  } catch (failure) {
    const { write } = failure;
    if (write && isNoAnswer(failure)) unanswered.set(write.address, write.key);
    // The earlier attempt did arrive, and this one says something else.
    if (failure.code !== 'id_reused' || !unanswered.delete(write?.address)) throw failure;
  } finally {
    for (const [address] of repeated) keysToRepeat.delete(address);
  }
  return attempt(unanswered, call);
}

/** Adds a record. If an unanswered attempt has added it already, and it `isOurs`, that one is corrected instead. */
export async function createOrCorrect(api, input, isOurs) {
  try {
    return await api.create(input);
  } catch (failure) {
    const earlier = failure.code === 'id_reused' && (await api.get(failure.details.recordId));
    if (!earlier || !isOurs(earlier, failure.write.key)) throw failure;
    return api.update(earlier, input);
  }
}
