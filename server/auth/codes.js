import { DAY, MINUTE, Refusal, toIso } from '#rules';
import { insertRecord } from '../db/rows.js';
import { hashSecret, newInvitationCode, newMailedCode, plainCode } from './secrets.js';
import { countTry, forgetTries } from './tries.js';

const MAILED_MINUTES = 10;
const INVITATION_DAYS = 7;
const TRIES_PER_CODE = 5;

export const activeAccount = (db, email) => db('users').where({ email, active: true }).first();

async function replaceCode({ db, now }, userId, { kind, codeHash, lifeMs }) {
  await db('signInCodes').where({ userId, kind }).delete();
  return insertRecord(db, 'signInCodes', { userId, kind, codeHash, expiresAt: toIso(now + lifeMs) });
}

/** Uses up one try of the user's live code of the kind that was typed, and returns that code's row. */
export async function tryCode({ db, now }, userId, typed) {
  const [code] = await db('signInCodes')
    .where({ userId, kind: /^\d{6}$/.test(plainCode(typed)) ? 'mailed' : 'invitation' })
    .where('expiresAt', '>', toIso(now))
    .where('tries', '<', TRIES_PER_CODE)
    .increment('tries', 1)
    .returning('*');
  return code;
}

export async function mailCode(core, email) {
  if (core.standIn || !core.mailer) return;
  const code = newMailedCode();
  const codeHash = await hashSecret(code);
  const { user, plant } = await core.write(null, async (tx) => {
    await countTry(tx, 'codeRequest', email);
    const account = await activeAccount(tx.db, email).whereNull('cutOffAt');
    if (account)
      await replaceCode(tx, account.id, { kind: 'mailed', codeHash, lifeMs: MAILED_MINUTES * MINUTE });
    return { user: account, plant: tx.plant };
  });
  if (!user) return;
  // Nobody waits for it, so that the answer doesn't reveal whether one was sent.
  core.mailer.sendSecret({
    to: user,
    subject: `Your sign-in code for ${plant.name}`,
    text: `Your code is ${code}\n\nIt works once, for ${MAILED_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
  });
}

/**
 * A one-time code with which a person signs in and sets a password. It also serves when one is forgotten. After a
 * cut-off it is not mailed, since the lost phone may read their mail.
 */
export async function invite(core, inviter, findInvitee) {
  const code = newInvitationCode();
  const codeHash = await hashSecret(plainCode(code));
  const { user, plant, expiresAt } = await core.write(inviter, async (tx) => {
    const invitee = await findInvitee(tx);
    if (!invitee.email || !invitee.active) {
      throw new Refusal('incomplete', 'Only an active person with an e-mail address can be invited.');
    }
    const stored = await replaceCode(tx, invitee.id, {
      kind: 'invitation',
      codeHash,
      lifeMs: INVITATION_DAYS * DAY,
    });
    await forgetTries(tx, invitee.email);
    tx.audit('user.invited', { subjectId: invitee.id });
    return { user: invitee, plant: tx.plant, expiresAt: stored.expiresAt };
  });
  const where = core.publicUrl ? ` at ${new URL('/app/', core.publicUrl)}` : '';
  const mail = {
    to: user,
    subject: `Your invitation to ${plant.name}`,
    text: `Sign in to Work Permit${where} with this e-mail address and the invitation code ${code}\n\nIt works once, for ${INVITATION_DAYS} days.\n`,
  };
  return { code, expiresAt, mailed: Boolean(!user.cutOffAt && (await core.mailer?.sendSecret(mail))) };
}
