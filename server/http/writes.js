import { enforce, Refusal } from '#rules';
import { sha256 } from '../core/hashes.js';
import { earlierAnswer, hasReceipt, keepAnswer, keyedRequest } from '../core/receipts.js';
import { staleRefusal } from '../core/tags.js';
import { writingThrough } from '../core/transactions.js';

const LONGEST_KEY = 255;

function keyedRequestOf({ user, method, url, body, headers }, { holdsSecret }) {
  const key = headers['idempotency-key'];
  if (!key) return null;
  if (key.length > LONGEST_KEY)
    throw new Refusal('malformed', `The Idempotency-Key must be at most ${LONGEST_KEY} characters long.`);
  return keyedRequest(user, key, {
    method,
    url,
    body: Buffer.isBuffer(body) ? sha256(body) : body,
    // The database doesn't hold the token, so nobody can test guesses at a password against the receipt.
    salt: holdsSecret ? headers.authorization : null,
  });
}

/**
 * Gives a write's handler the meaning of `Idempotency-Key` and `If-Match`. Both are settled inside the transaction
 * that the handler opens for its user, whose answer must be the route's. `show` gives the record that it writes on.
 */
export const guardedWrite = (core, { show, takesKey, holdsSecret, ignoresTag }, handler) =>
  async function guarded(request, reply) {
    const { user, params, body, headers } = request;
    const keyed = takesKey && keyedRequestOf(request, { holdsSecret });
    const seenTag = show && !body?.queued && !ignoresTag?.(body) && headers['if-match'];
    if (!keyed && !seenTag) return handler(request, reply);

    async function replay(scope) {
      const answer = keyed && (await earlierAnswer(scope, keyed));
      // This throws if the record is no longer the user's to see.
      if (answer) await show?.(scope, params.id);
      return answer;
    }
    const repeated = keyed && (await core.read(user, replay));
    if (repeated) return repeated;

    let hasWritten = false;
    request.user = writingThrough(user, async (tx, carryOut) => {
      hasWritten = true;
      // A copy that was sent at the same moment may have got here first.
      const overtaken = await replay(tx);
      if (overtaken) return overtaken;
      if (seenTag && !(await hasReceipt(tx.db, body?.id)))
        enforce(staleRefusal(seenTag, await show(tx, params.id)));

      const answer = await carryOut();
      if (keyed && !(answer instanceof Refusal)) await keepAnswer(tx, keyed, answer);
      return answer;
    });
    const answer = await handler(request, reply);
    // A preview changes nothing, so its receipt is all that there is to write.
    return hasWritten ? answer : core.write(request.user, () => answer);
  };
