import { invite } from '../auth/codes.js';
import { OperatorError } from '../core/operatorError.js';
import { migrationsOf } from '../db/prepare.js';
import { activeHoldersOf } from '../people/load.js';
import { alter } from './alter.js';
import { chosenDatabase } from './dataFolder.js';
import { inspect } from './inspect.js';

async function findAdministrator(db, email) {
  if ((await migrationsOf(db)).pending.length > 0)
    throw new OperatorError('This plant is from an earlier release. Start the server once to upgrade it.');
  const administrators = await activeHoldersOf(db, 'administrator').select('email', 'active');
  const found = administrators.find((person) => person.email === email);
  if (found) return found;
  const known = administrators.map((person) => person.email).filter(Boolean);
  throw new OperatorError(
    known.length > 0
      ? `${email} is not an active administrator. These are: ${known.join(', ')}.`
      : 'This plant is not set up yet. Start the server and use the link that it prints.',
  );
}

/** Whoever can write to the database needs no further proof. The invitation still enters the audit trail. */
export async function recover(typedEmail, _options, command) {
  const email = typedEmail.trim().toLowerCase();
  const database = chosenDatabase(command);
  const administrator = await inspect(database, (db) => findAdministrator(db, email));

  const { code } = await alter(database, (doors) => invite(doors, null, () => administrator));
  console.log(`Sign in as ${email} with the invitation code ${code}`);
  console.log('It works once. Then set a new password under More.');
}
