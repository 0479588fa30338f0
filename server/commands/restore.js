import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { OperatorError } from '../core/operatorError.js';
import { copyDatabase } from '../db/copy.js';
import { settleRestore } from '../plant/afterRestore.js';
import { alter } from './alter.js';
import { chosenDatabase, databaseFileIn, databasePathIn } from './dataFolder.js';
import { checkDatabase, inspect } from './inspect.js';

/** Returns what the operator is to be told. */
async function settle(database, { cutOff = [] }) {
  const emails = cutOff.map((email) => email.trim().toLowerCase());
  const { skipped } = await alter(database, async ({ write }, db) => {
    await db.migrate.latest();
    return write(null, (tx) => settleRestore(tx, emails));
  });
  return [
    'Every session, sign-in code and invitation has ended, so everyone must sign in again.',
    `${skipped} permit numbers are skipped, so that none is given twice.`,
    ...emails.map((email) => `${email} is cut off.`),
    'Anyone else who was cut off or deactivated after the backup must be so again.',
  ].join('\n');
}

export async function restore(file, { data, unverified, ...options }) {
  // SQLite would replay a write-ahead log that was left behind onto the restored file.
  if (['', '-wal'].some((suffix) => existsSync(databasePathIn(data) + suffix))) {
    throw new OperatorError(`${data} holds a plant already. Restore into another folder.`);
  }
  if (!unverified) console.log(await inspect({ file }, checkDatabase));
  // No server may find the plant while its old sessions still work.
  const unsettled = await inspect({ file }, async (db) => {
    const copy = `${databaseFileIn(data)}.restoring`;
    await copyDatabase(db, copy);
    return copy;
  });
  try {
    const report = await settle({ file: unsettled }, options);
    await rename(unsettled, databasePathIn(data));
    console.log(`Restored to ${data}\n${report}`);
  } finally {
    await rm(unsettled, { force: true });
  }
}

export async function afterRestore(options, command) {
  const database = chosenDatabase(command);
  console.log(await inspect(database, checkDatabase));
  console.log(await settle(database, options));
}
