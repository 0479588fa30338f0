import { randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// No 0, O, 1, I or L, because an invitation is read aloud and copied by hand.
const INVITATION_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const newToken = () => randomBytes(32).toString('base64url');

export const newMailedCode = () => String(randomInt(1_000_000)).padStart(6, '0');

export function newInvitationCode() {
  const group = () =>
    Array.from({ length: 4 }, () => INVITATION_LETTERS[randomInt(INVITATION_LETTERS.length)]).join('');
  return [group(), group(), group()].join('-');
}

export const plainCode = (code) => code.toUpperCase().replace(/[\s-]/g, '');

export const hashSecret = (secret) => hash(secret.normalize('NFKC'));

/** Takes as long with no hash as with one, so that the time doesn't reveal who has an account. */
export const matchesHash = (secret, hashed) =>
  hashed ? verify(hashed, secret.normalize('NFKC')) : hashSecret(secret).then(() => false);
