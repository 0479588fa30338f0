import assert from 'node:assert/strict';
import { Refused } from './client.js';

// The published statuses, kept apart from the server's own table. Any other code is a broken rule, 422.
const STATUSES = {
  malformed: 400,
  not_signed_in: 401,
  bad_credentials: 401,
  forbidden: 403,
  not_found: 404,
  permit_changed: 409,
  locked: 409,
  id_reused: 409,
  wrong_state: 409,
  already_signed: 409,
  stale: 412,
  too_large: 413,
  too_many: 429,
};

export function assertSentence(message) {
  assert.match(message, /^[\p{Lu}\d"].* .*[.?]$/su, `"${message}" is not a sentence.`);
  assert.doesNotMatch(message, /undefined|\bnull\b|\bNaN\b|\[object|Invalid input/);
}

/** The refusal that a call ends in, or null if it goes through. */
export const refusalOf = (call) =>
  call.then(
    () => null,
    (error) => (error instanceof Refused ? error : Promise.reject(error)),
  );

/** Asserts that a call is refused with this code, its status and a sentence, and returns the refusal. */
export async function refused(call, code, saying) {
  const refusal = await refusalOf(call);
  assert.ok(refusal, `Expected the refusal ${code}, but the call went through.`);
  assert.equal(
    refusal.code,
    code,
    `${refusal.call}: expected ${code}, got ${refusal.code}: ${refusal.message}`,
  );
  assert.equal(refusal.status, STATUSES[code] ?? 422);
  assertSentence(refusal.message);
  if (saying) assert.match(refusal.message, saying);
  return refusal;
}
